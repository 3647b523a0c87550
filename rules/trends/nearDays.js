import { mean, sum } from './statistics';

// A person's level wanders over weeks, so a tagged session is compared only with its *neighbours*: the untagged sessions
// near it in time. An *occasion* is a run of tagged sessions. docs/conclusions.md has the method and its measured rates.

export const NEAR_DAYS = 7;
export const NEEDED_OCCASIONS = 5;
const NEEDED_NEIGHBOURS = 2;

/** A few occasions say little about their own spread. That of the untagged sessions counts as up to this many more. */
const MOST_BORROWED = 30;

/** For each of the days, which ascend, the place where those near it `start`, and the one after they `end`. */
function nearPlaces(days) {
  const [start, end] = [new Int32Array(days.length), new Int32Array(days.length)];
  for (let place = 0, from = 0, to = 0; place < days.length; place++) {
    while (days[from] < days[place] - NEAR_DAYS) from++;
    while (to < days.length && days[to] <= days[place] + NEAR_DAYS) to++;
    start[place] = from;
    end[place] = to;
  }
  return { start, end };
}

/**
 * The untagged sessions that have a value, numbered in order: how many lie `before` each place, and the running `totals`
 * of their values. So any session's neighbours are found and summed in one step, and a comparison's cost is linear.
 */
function countUntagged(values, hasTag) {
  const before = new Int32Array(values.length + 1);
  const totals = new Float64Array(values.length + 1);
  for (let place = 0, count = 0; place < values.length; place++) {
    if (!hasTag[place] && !Number.isNaN(values[place])) totals[count + 1] = totals[count++] + values[place];
    before[place + 1] = count;
  }
  return { before, totals };
}

/**
 * Takes each session less the mean of its neighbours. Gives the `occasions`, each with its sessions' `places` and the
 * `total` of their differences, and for the untagged sessions the `count` and the `squares` of theirs.
 */
function differencesOf({ days, values, start, end }, hasTag, { before, totals }) {
  const occasions = [];
  let occasion = null;
  let squares = 0;
  let count = 0;
  for (let place = 0, lastTagged = 0; place < days.length; place++) {
    const value = values[place];
    const near = before[end[place]] - before[start[place]];
    if (Number.isNaN(value) || near < NEEDED_NEIGHBOURS) continue;
    const nearTotal = totals[before[end[place]]] - totals[before[start[place]]];
    if (hasTag[place]) {
      const goesOn = occasion && (before[place] === before[lastTagged] || days[place] === days[lastTagged]);
      if (!goesOn) occasions.push((occasion = { places: [], total: 0 }));
      occasion.places.push((lastTagged = place));
      occasion.total += value - nearTotal / near;
    } else if (near > NEEDED_NEIGHBOURS) {
      const difference = value - (nearTotal - value) / (near - 1);
      squares += difference * difference;
      count += 1;
    }
  }
  return { occasions, squares, count };
}

/**
 * Occasions that share neighbours share their error too, most of all when few sessions lack the tag. This is how many
 * times larger that makes the variance of their mean, from the weight that each neighbour has in it.
 */
function sharingFactor(occasions, { start, end }, { before }) {
  const steps = new Float64Array(before.length);
  let apart = 0;
  for (const { places } of occasions) {
    for (let n = 0; n < places.length; n++) {
      const from = before[start[places[n]]];
      const to = before[end[places[n]]];
      const weight = 1 / (places.length * (to - from));
      steps[from] += weight;
      steps[to] -= weight;
      apart += weight;
    }
  }
  let together = 0;
  for (let place = 0, weight = 0; place < steps.length; place++) together += (weight += steps[place]) * weight;
  return Math.max(1, (occasions.length + together) / (occasions.length + apart));
}

/**
 * Takes sessions in time order, as their days and their values or null. Gives `compare(hasTag)`, which takes a mark for
 * each, and gives the mean `difference` over the occasions, its standard `error` and degrees of `freedom`, and the
 * `count` of the sessions in those `occasions`. With too few it gives null.
 */
export function nearDayComparer(days, values, minSpread) {
  const series = { days, values: new Float64Array(values.map((value) => value ?? NaN)), ...nearPlaces(days) };

  return function compare(hasTag) {
    const untagged = countUntagged(series.values, hasTag);
    const { occasions, ...plain } = differencesOf(series, hasTag, untagged);
    if (occasions.length < NEEDED_OCCASIONS) return null;

    const differences = occasions.map(({ total, places }) => total / places.length);
    const difference = mean(differences);
    const borrowed = Math.min(MOST_BORROWED, plain.count);
    const freedom = occasions.length - 1 + borrowed;
    const ownSquares = sum(differences.map((one) => (one - difference) ** 2));
    const pooled = (ownSquares + (borrowed && (plain.squares / plain.count) * borrowed)) / freedom;
    const variance = Math.max(minSpread ** 2, pooled) * sharingFactor(occasions, series, untagged);
    const count = sum(occasions.map(({ places }) => places.length));
    return { difference, error: Math.sqrt(variance / occasions.length), freedom, count, occasions: occasions.length };
  };
}
