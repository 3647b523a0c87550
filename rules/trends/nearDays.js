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
 * Occasions that share neighbours share their error too, most of all when few sessions lack the tag. This is how many
 * times larger that makes the variance of their mean, from the weight that each neighbour has in it.
 */
function sharingFactor(occasions, untaggedCount) {
  const steps = new Float64Array(untaggedCount + 1);
  let apart = 0;
  for (const sessions of occasions) {
    for (const { from, to } of sessions) {
      const weight = 1 / (sessions.length * (to - from));
      steps[from] += weight;
      steps[to] -= weight;
      apart += weight;
    }
  }
  let [weight, together] = [0, 0];
  for (let place = 0; place < untaggedCount; place++) together += (weight += steps[place]) ** 2;
  return Math.max(1, (occasions.length + together) / (occasions.length + apart));
}

/**
 * Takes sessions in time order, as their days and their values or null. Gives `compare(hasTag)`, which takes a mark for
 * each, and gives the mean `difference` over the occasions, its standard `error` and degrees of `freedom`, and the
 * `count` of the sessions in those `occasions`. With too few it gives null. Running totals keep its cost linear.
 */
export function nearDayComparer(days, valuesOrNull, minSpread) {
  const values = new Float64Array(valuesOrNull.map((value) => value ?? NaN));
  const { start, end } = nearPlaces(days);
  const untaggedBefore = new Int32Array(days.length + 1);
  const totalOfFirst = new Float64Array(days.length + 1);

  return function compare(hasTag) {
    let untagged = 0;
    for (let place = 0; place < days.length; place++) {
      if (!hasTag[place] && !Number.isNaN(values[place]))
        totalOfFirst[untagged + 1] = totalOfFirst[untagged++] + values[place];
      untaggedBefore[place + 1] = untagged;
    }

    const occasions = [];
    let [plainSquares, plainCount, lastTagged] = [0, 0, 0];
    for (let place = 0; place < days.length; place++) {
      const value = values[place];
      const from = untaggedBefore[start[place]];
      const to = untaggedBefore[end[place]];
      if (Number.isNaN(value) || to - from < NEEDED_NEIGHBOURS) continue;
      const total = totalOfFirst[to] - totalOfFirst[from];
      if (hasTag[place]) {
        const goesOn = untaggedBefore[place] === untaggedBefore[lastTagged] || days[place] === days[lastTagged];
        if (!goesOn || occasions.length === 0) occasions.push([]);
        occasions[occasions.length - 1].push({ difference: value - total / (to - from), from, to });
        lastTagged = place;
      } else if (to - from > NEEDED_NEIGHBOURS) {
        plainSquares += (value - (total - value) / (to - from - 1)) ** 2;
        plainCount += 1;
      }
    }
    if (occasions.length < NEEDED_OCCASIONS) return null;

    const differences = occasions.map((sessions) => mean(sessions.map(({ difference }) => difference)));
    const difference = mean(differences);
    const borrowed = Math.min(MOST_BORROWED, plainCount);
    const freedom = occasions.length - 1 + borrowed;
    const squares =
      sum(differences.map((one) => (one - difference) ** 2)) + (plainSquares * borrowed) / (plainCount || 1);
    const variance = Math.max(minSpread ** 2, squares / freedom) * sharingFactor(occasions, untagged);
    const count = sum(occasions.map(({ length }) => length));
    return { difference, error: Math.sqrt(variance / occasions.length), freedom, count, occasions: occasions.length };
  };
}
