import { formatDayAndMonth, formatter, localDate } from './time';

const formatWeekday = formatter({ weekday: 'short', month: 'short', day: 'numeric' });
const formatFullDay = formatter({ weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' });
const formatMonth = formatter({ year: 'numeric', month: 'long' });

// A `date` is a local one, as 2027-01-06.

export const dateInWords = (date) => formatFullDay(Date.parse(date));

export const monthInWords = (date) => formatMonth(Date.parse(date));

/** The weekday and date on which a session began, and the date that it belongs to if that is another. */
export function sessionDates({ startedAt, utcOffset, localDate: date }) {
  const start = formatWeekday(startedAt, utcOffset);
  return date === localDate(startedAt, utcOffset) ? start : `${start} – ${formatDayAndMonth(Date.parse(date))}`;
}
