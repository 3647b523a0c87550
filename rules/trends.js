import { differenceInCalendarDays, formatISO, parseISO, subDays } from 'date-fns';
import { PARAMETER, PARAMETERS } from './parameters';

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

/** What Trends can show. */
export const trendMeasures = ({ regionFeaturesDisabled }) =>
  regionFeaturesDisabled ? PARAMETERS : [...PARAMETERS, RECOVERY_DROP];

/** The first and last local date of a range. "All" is open at both ends: after travel a session can be dated tomorrow. */
export function rangeDates(rangeKey, today) {
  const { days } = RANGES.find(({ key }) => key === rangeKey);
  if (!days) return { from: '0000-01-01', to: '9999-12-31', open: true };
  return { from: formatISO(subDays(parseISO(today), days - 1), { representation: 'date' }), to: today };
}

const dayNumber = (date) => differenceInCalendarDays(parseISO(date), new Date(1970, 0, 1));

/** Puts daily averages, each `{ day, value, count }` with `day` counted from 1970, on a range's calendar. */
export function buildTrend(days, dates, today) {
  const todayNumber = dayNumber(today);
  const firstDay = dates.open ? Math.min(days[0]?.day ?? todayNumber, todayNumber - 6) : dayNumber(dates.from);
  const lastDay = Math.max(todayNumber, days.at(-1)?.day ?? todayNumber);
  return { days, firstDay, dayCount: lastDay - firstDay + 1, figures: days.length > 0 ? figuresOf(days) : null };
}

function figuresOf(days) {
  const figures = { min: Infinity, max: -Infinity };
  let total = 0;
  let weight = 0;
  for (const { value, count } of days) {
    figures.min = Math.min(figures.min, value);
    figures.max = Math.max(figures.max, value);
    total += value * count;
    weight += count;
  }
  return { ...figures, avg: total / weight };
}
