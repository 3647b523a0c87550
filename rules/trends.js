import { PARAMETER, PARAMETERS } from './parameters';
import { localDate } from './time';

const DAY_MS = 86_400_000;

export const RANGES = [
  { key: '7', label: '7 days', days: 7 },
  { key: '30', label: '30 days', days: 30 },
  { key: '90', label: '90 days', days: 90 },
  { key: 'all', label: 'All' },
];

const RECOVERY_DROP = {
  key: 'drop',
  label: 'Recovery drop',
  name: 'Recovery drop',
  units: PARAMETER.pr.units,
  range: [-Infinity, Infinity],
  decimals: 0,
  chartSpan: 10,
};

export const MEASURES = [...PARAMETERS, RECOVERY_DROP];

/** What Trends can show. */
export const trendMeasures = ({ regionFeaturesDisabled }) => (regionFeaturesDisabled ? PARAMETERS : MEASURES);

/** Days are counted from 1970. */
const dayOfDate = (date) => Date.parse(date) / DAY_MS;

export const dateOfDay = (day) => localDate(day * DAY_MS, 0);

const ALL_DATES = { from: '0000-01-01', to: '9999-12-31' };

/** The local dates that a range takes in. They run to tomorrow, since after flying west a session can be dated then. */
export function rangeDates(rangeKey, today) {
  const { days } = RANGES.find(({ key }) => key === rangeKey);
  if (!days) return { ...ALL_DATES, today };
  return { from: dateOfDay(dayOfDate(today) - days + 1), to: dateOfDay(dayOfDate(today) + 1), today };
}

/** Puts daily values, each `{ day, value }`, on a range's calendar. */
export function buildTrend(days, dates) {
  const today = dayOfDate(dates.today);
  const firstDay = dates.from === ALL_DATES.from ? Math.min(days[0]?.day ?? today, today - 6) : dayOfDate(dates.from);
  const lastDay = Math.max(today, days.at(-1)?.day ?? today);
  return { days, firstDay, dayCount: lastDay - firstDay + 1, figures: days.length > 0 ? figuresOf(days) : null };
}

/** Each day has the same weight, so that one night does not outweigh a month of mornings. */
function figuresOf(days) {
  let [min, max, total] = [Infinity, -Infinity, 0];
  for (const { value } of days) {
    if (value < min) min = value;
    if (value > max) max = value;
    total += value;
  }
  return { min, avg: total / days.length, max };
}
