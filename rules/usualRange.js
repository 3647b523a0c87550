import { formatAverage } from './parameters';

/** A usual range comes from the last 30 earlier sessions of the same kind within 90 days, and needs 7 averages. */
export const USUAL = { sessions: 30, withinMs: 90 * 86_400_000, needs: 7 };

const nearestRank = (sorted, percent) => sorted[Math.ceil((sorted.length * percent) / 100) - 1];

/** `{ low, high }`, or how many averages are still `missing`. */
export function usualRange(averages) {
  if (averages.length < USUAL.needs) return { missing: USUAL.needs - averages.length };
  const sorted = [...averages].sort((a, b) => a - b);
  return { low: nearestRank(sorted, 10), high: nearestRank(sorted, 90), missing: 0 };
}

/** 'within', 'above' or 'below', decided on the numbers as they are shown. */
export function placeInRange(parameter, value, { low, high }) {
  const shown = (number) => Number(formatAverage(parameter, number));
  if (shown(value) < shown(low)) return 'below';
  return shown(value) > shown(high) ? 'above' : 'within';
}

export function formatRange(parameter, { low, high }) {
  const [from, to] = [low, high].map((value) => formatAverage(parameter, value));
  return from === to ? from : `${from} to ${to}`;
}
