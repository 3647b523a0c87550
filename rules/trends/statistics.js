// The two tests behind all that the app concludes. docs/conclusions.md has the method and its measured rates.

export const NEEDED_ON_EACH_SIDE = 5;

/**
 * The chance of a false finding that is allowed for one view of a range. It is divided among that view's comparisons.
 */
const CHANCE_OF_A_LOOK = 0.07;
const CHANCE_OUTSIDE_LIKELY = 0.05;

/**
 * The *lean* is how closely each value follows the one before. A short series cannot show it, so it is assumed high.
 */
const ASSUMED_LEAN = { lean: 0.9, weight: 20 };

/** A value further than this many spreads from the median is an outlier. */
const ODD_SPREADS = 2.5;
const SPREAD_PER_MEDIAN_DEVIATION = 1.4826;

const ascending = (values) => [...values].sort((a, b) => a - b);

export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const mean = (values) => sum(values) / values.length;

export function median(values) {
  const sorted = ascending(values);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** By nearest rank. */
export const percentile = (values, percent) => ascending(values)[Math.ceil((values.length * percent) / 100) - 1];

/**
 * The number of standard errors that Student's t exceeds, either way, with this `chance`. The normal quantile is
 * Abramowitz and Stegun's 26.2.22, and the step from it to t is Wallace's. It errs on the high side.
 */
export function criticalT(chance, freedom) {
  const root = Math.sqrt(-2 * Math.log(chance / 2));
  const normal = root - (2.30753 + 0.27061 * root) / (1 + 0.99229 * root + 0.04481 * root ** 2);
  const stretched = (normal * (8 * freedom + 3)) / (8 * freedom + 1);
  return Math.sqrt(freedom * Math.expm1(stretched ** 2 / freedom));
}

/**
 * The interval that the next value misses only with the given `chance`. Outliers are left out, so that a few odd days
 * do not widen it and hide the next one.
 */
export function predictionInterval(values, { chance, leastSpread }) {
  const middle = median(values);
  const distance = (value) => Math.abs(value - middle);
  const roughSpread = Math.max(leastSpread, SPREAD_PER_MEDIAN_DEVIATION * median(values.map(distance)));
  const kept = values.filter((value) => distance(value) <= ODD_SPREADS * roughSpread);

  const centre = mean(kept);
  const freedom = kept.length - 1;
  const spread = Math.max(leastSpread, Math.sqrt(sum(kept.map((value) => (value - centre) ** 2)) / freedom));
  const reach = criticalT(chance, freedom) * spread * Math.sqrt(1 + 1 / kept.length);
  return { low: centre - reach, high: centre + reach };
}

/**
 * Takes values in time order, and gives `compare(group)`: a t-test of those at the ascending places in `group` against
 * the rest, or null if a side has too few. A comparison costs only as much as its group is long.
 */
export function comparer(values, leastSpread) {
  const count = values.length;
  const centre = mean(values);
  const allSquares = sum(values.map((value) => (value - centre) ** 2));
  const allSteps = sum(values.slice(1).map((value, before) => (value - values[before]) ** 2));

  return function compare(group) {
    const [inside, outside] = [group.length, count - group.length];
    if (Math.min(inside, outside) < NEEDED_ON_EACH_SIDE) return null;

    // An edge is where a member of the group lies next to one of the rest.
    let [total, squares, edges, stepsAtEdges] = [0, 0, 0, 0];
    const edge = (member, other) => {
      edges += 1;
      stepsAtEdges += values[member] - values[other];
    };
    group.forEach((place, n) => {
      total += values[place] - centre;
      squares += (values[place] - centre) ** 2;
      if (place > 0 && group[n - 1] !== place - 1) edge(place, place - 1);
      if (place < count - 1 && group[n + 1] !== place + 1) edge(place, place + 1);
    });
    const size = 1 / inside + 1 / outside;
    const difference = total * size;

    // With skewed values, the pooled variance misleads in one direction and Welch's in the other. The larger is used.
    const squaresInside = squares - total ** 2 / inside;
    const squaresOutside = allSquares - squares - total ** 2 / outside;
    const residualSquares = Math.max(squaresInside + squaresOutside, leastSpread ** 2 * count);
    const pooled = (residualSquares / (count - 2)) * size;
    const welch = squaresInside / (inside - 1) / inside + squaresOutside / (outside - 1) / outside;

    // When each value follows the one before, and the group's members come in runs, the data says less than its size
    // suggests. So the error is widened. Both leans are lag-one autocorrelations, found from the squared steps as
    // Durbin and Watson do.
    const residualSteps = allSteps - 2 * difference * stepsAtEdges + difference ** 2 * edges;
    const seenLean = 1 - residualSteps / (2 * residualSquares);
    const { lean, weight } = ASSUMED_LEAN;
    const valueLean = Math.max(0, (seenLean * count + lean * weight) / (count + weight));
    const groupLean = Math.max(0, 1 - (edges * size) / 2);
    const widening = (1 + valueLean * groupLean) / (1 - valueLean * groupLean);

    const error = Math.sqrt(Math.max(pooled, welch) * widening);
    return { difference, error, freedom: Math.max(3, (count - 2) / widening) };
  };
}

/**
 * A comparison's `difference` with its likely range from `low` to `high`, if it is too large to be chance, given that
 * `tries` comparisons were made. Otherwise null. Its `strength` is in standard errors.
 */
export function clearDifference({ difference, error, freedom }, tries) {
  const strength = Math.abs(difference) / error;
  if (strength <= criticalT(CHANCE_OF_A_LOOK / tries, freedom)) return null;
  const reach = criticalT(CHANCE_OUTSIDE_LIKELY, freedom) * error;
  return { difference, low: difference - reach, high: difference + reach, strength };
}
