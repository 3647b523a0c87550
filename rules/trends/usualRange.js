import { nounOfKind, pluralOfKind } from '../sessions/sessionKinds';
import { capitalised, plural } from '../text/wording';
import { measuresOf } from './measures';
import { median, predictionInterval } from './statistics';

/** What is usual comes from the last 30 earlier sessions of the same kind within 90 days, and needs 7 of them. */
export const USUAL = { sessions: 30, days: 90, needs: 7 };

/** One effort is not like the next, so workouts and tests have none. */
export const hasUsual = (kind) => kind === 'reading' || kind === 'night';

const asItIs = (value) => value;

/**
 * The interval outside which an average gets a remark. For SpO2 and pulse, which people watch, it `isShown` as the usual
 * range. For the rest it is far wider. PI and PVI vary by a share of their level, so they are judged on a log scale.
 */
const INTERVALS = {
  spo2: { scale: asItIs, chance: 0.004, minSpread: 0.65, isShown: true },
  pr: { scale: asItIs, chance: 0.008, minSpread: 3.5, isShown: true },
  pi: { scale: Math.log, chance: 0.00005, minSpread: 0.3 },
  rrp: { scale: asItIs, chance: 0.00005, minSpread: 1.3 },
  pvi: { scale: Math.log1p, chance: 0.00005, minSpread: 0.18 },
};

export const hasUsualRange = ({ key }) => Boolean(INTERVALS[key]?.isShown);

/**
 * From a measure's `earlier` values, some of them null: their `median`, the `interval` on its own scale, and the usual
 * range as a `band`. Each is null if the measure has none, or while it `needs` more values.
 */
export function usualOf(measure, earlier) {
  const values = earlier.filter((value) => value !== null);
  const needs = Math.max(0, USUAL.needs - values.length);
  if (needs > 0) return { needs, median: null, interval: null, band: null };
  const how = INTERVALS[measure.key];
  const interval = how ? predictionInterval(values.map(how.scale), how) : null;
  const [lowest, highest] = measure.range;
  const band = how?.isShown ? { low: Math.max(lowest, interval.low), high: Math.min(highest, interval.high) } : null;
  return { needs, median: median(values), interval, band };
}

const sideOf = ({ low, high }, value) => (value < low ? 'below' : value > high ? 'above' : null);

/** For each measure that a session has: its `value`, the `band` and `median` of its `earlier` values, and a `remark`. */
export function besideUsual(session, earlier, limits) {
  const usual = {};
  for (const measure of measuresOf(session.kind, limits)) {
    const value = measure.valueIn(session, limits);
    if (value === null) continue;
    const { needs, interval, ...shown } = usualOf(measure, earlier[measure.key]);
    usual[measure.key] = { value, ...shown, remark: interval && sideOf(interval, INTERVALS[measure.key].scale(value)) };
  }
  return usual;
}

export const describeRemark = (measure, remark) => `${capitalised(measure.noun)} is well ${remark} your usual`;

export const describeNeeds = (kind, needs) => `Your usual range needs ${plural(needs, `more ${nounOfKind(kind)}`)}`;

/**
 * Why a session has no usual range. How many more sessions are needed is counted as of today, so that it agrees with
 * Trends.
 */
export function describeNoRange(kind, earlierCount, recentCount) {
  if (recentCount < USUAL.needs) return describeNeeds(kind, USUAL.needs - recentCount);
  if (earlierCount === USUAL.needs - 1) return `Your usual range begins after this ${nounOfKind(kind)}`;
  return `Too few earlier ${pluralOfKind(kind)} for a usual range`;
}
