/** A value further than this many spreads from the median is an outlier. */
const ODD_SPREADS = 2.5;
const SPREAD_PER_MEDIAN_DEVIATION = 1.4826;

export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const mean = (values) => sum(values) / values.length;

export function median(values) {
  const sorted = [...values].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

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
export function predictionInterval(values, { chance, minSpread }) {
  const middle = median(values);
  const distance = (value) => Math.abs(value - middle);
  const roughSpread = Math.max(minSpread, SPREAD_PER_MEDIAN_DEVIATION * median(values.map(distance)));
  const kept = values.filter((value) => distance(value) <= ODD_SPREADS * roughSpread);

  const centre = mean(kept);
  const freedom = kept.length - 1;
  const spread = Math.max(minSpread, Math.sqrt(sum(kept.map((value) => (value - centre) ** 2)) / freedom));
  const reach = criticalT(chance, freedom) * spread * Math.sqrt(1 + 1 / kept.length);
  return { low: centre - reach, high: centre + reach };
}
