import { millisecondsInDay } from 'date-fns/constants';
import { nounOfKind, pluralOfKind } from '../sessions/sessionKinds';
import { capitalised, plural } from '../text/wording';
import { measuresOf } from './measures';
import { median, percentile, predictionInterval } from './statistics';

/** What is usual comes from the last 30 earlier sessions of the same kind within 90 days. A range needs 7 of them. */
export const USUAL = { sessions: 30, withinMs: 90 * millisecondsInDay, needs: 7 };

const asItIs = (value) => value;

/**
 * When an average is far enough out for a remark. PI and PVI vary by a share of their level, so they are judged on a
 * log scale. The test is far more sensitive for SpO2 and pulse than for the rest, since those are what people watch.
 */
const FAR = {
  spo2: { scale: asItIs, chance: 0.004, leastSpread: 0.65 },
  pr: { scale: asItIs, chance: 0.008, leastSpread: 3.5 },
  pi: { scale: Math.log, chance: 0.00005, leastSpread: 0.3 },
  rrp: { scale: asItIs, chance: 0.00005, leastSpread: 1.3 },
  pvi: { scale: Math.log1p, chance: 0.00005, leastSpread: 0.18 },
};

const valuesIn = (sessions, measure, limits) =>
  sessions.map((session) => measure.valueIn(session, limits)).filter((value) => value !== null);

const bandOf = (values) =>
  values.length < USUAL.needs ? null : { low: percentile(values, 10), high: percentile(values, 90) };

/** The `band` of a measure over the `earlier` sessions, or null and how many more it `needs`. */
export function usualRange(earlier, measure, limits) {
  const values = valuesIn(earlier, measure, limits);
  return { band: bandOf(values), needs: Math.max(0, USUAL.needs - values.length) };
}

function remarkOn(value, earlierValues, { scale, ...test }) {
  const { low, high } = predictionInterval(earlierValues.map(scale), test);
  if (scale(value) < low) return 'below';
  return scale(value) > high ? 'above' : null;
}

/** For each measure that a session has: its `value`, the `band` and `median` of the earlier ones, and a `remark`. */
export function besideUsual(session, earlier, limits) {
  const usual = {};
  for (const measure of measuresOf(session.kind, limits)) {
    const value = measure.valueIn(session, limits);
    if (value === null) continue;
    const values = valuesIn(earlier, measure, limits);
    const band = bandOf(values);
    const far = band && session.kind !== 'workout' && FAR[measure.key];
    const remark = far ? remarkOn(value, values, far) : null;
    usual[measure.key] = { value, band, median: values.length > 0 ? median(values) : null, remark };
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

export function formatBand({ format }, { low, high }) {
  const [from, to] = [format(low), format(high)];
  return from === to ? from : `${from} to ${to}`;
}
