import { millisecondsInDay } from 'date-fns/constants';
import { localDate } from '../text/time';

// A date is a local one, as 2027-01-06, and a day is a date counted from 1970. `dates` are `{ from, to }`, including
// both, with `from` null for All. A range is what the user picks: `{ days, lastDate }`, with `days` null for All and
// `lastDate` null for one that ends today, whenever that is.

export const RANGES = [
  { key: 7, label: '7 days' },
  { key: 30, label: '30 days' },
  { key: 90, label: '90 days' },
  { key: null, label: 'All' },
];

const EARLIEST = '1970-01-01';

export const dayOfDate = (date) => Date.parse(date) / millisecondsInDay;

export const dateOfDay = (day) => localDate(day * millisecondsInDay, 0);

export const addDays = (date, days) => dateOfDay(dayOfDate(date) + days);

const countDays = ({ from, to }) => dayOfDate(to) - dayOfDate(from) + 1;

export function datesOfRange({ days, lastDate }, today) {
  const to = lastDate ?? today;
  return { from: days && addDays(to, 1 - days), to };
}

export const rangeEndingOn = (days, date, today) => ({ days, lastDate: date < today ? date : null });

/** The range between two dates, in either order. It is kept between 1970 and today. */
export function rangeBetween(dates, today) {
  const [from, to] = dates.map((date) => (date < EARLIEST ? EARLIEST : date < today ? date : today)).sort();
  return rangeEndingOn(countDays({ from, to }), to, today);
}

/** The range before (-1) or after (1), or null where there is none. */
export function stepRange({ days, lastDate }, direction, today) {
  if (!days || (direction > 0 && !lastDate)) return null;
  const last = addDays(lastDate ?? today, direction * days);
  return last < EARLIEST ? null : rangeEndingOn(days, last, today);
}

/**
 * The dates to select sessions by. After flying west a session can be dated tomorrow, so a range that ends today
 * includes tomorrow.
 */
export const queryDatesOf = ({ from, to }, today) => ({
  from: from ?? '0000-01-01',
  to: to < today ? to : addDays(today, 1),
});

/** The range of the same length that ends just before `dates`. Null for All. */
export const datesBefore = (dates) =>
  dates.from && { from: addDays(dates.from, -countDays(dates)), to: addDays(dates.from, -1) };
