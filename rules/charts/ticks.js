import { millisecondsInDay } from 'date-fns/constants';
import { roundTo } from '../parameters';
import { formatDayAndMonth, formatElapsed, formatMonthAndYear, formatTime, formatter, offsetAt } from '../text/time';

// `tickSets` are the ways to label an x axis, fullest first. Each is a function that gives a list of `{ x, label }`.

const MAX_TICKS = 6;
const TIME_STEPS = [1, 2, 5, 10, 15, 20, 30, 60, 120, 300, 600, 900, 1200, 1800].concat(
  [1, 2, 3, 4, 6, 8, 12].map((hours) => hours * 3600),
);

const formatHour = formatter({ hour: 'numeric' });
const formatTimeToSecond = formatter({ hour: 'numeric', minute: '2-digit', second: '2-digit' });

/** The multiples of `step` from `from` to `to`. */
export function multiples(step, from, to) {
  const first = Math.ceil(roundTo(from / step, 6));
  const length = Math.floor(roundTo(to / step, 6)) - first + 1;
  return Array.from({ length }, (_, i) => roundTo((first + i) * step, 6) + 0);
}

/** `[at, offset]` of a second of a session. */
function momentOf(session, second) {
  const at = (Math.floor(session.startedAt / 1000) + second) * 1000;
  return [at, offsetAt(session, at)];
}

/** A second of a session: by the clock in a long one, and from the start in a short one. */
export const formatMoment = (session, second) =>
  session.isLong ? formatTimeToSecond(...momentOf(session, second)) : formatElapsed(second);

function clockLabel(session, second, step) {
  if (step < 60) return formatMoment(session, second);
  const moment = momentOf(session, second);
  // "2 AM" is a time, but a bare "02" is not.
  const hour = step >= 3600 && formatHour(...moment);
  return hour && /\p{L}/u.test(hour) ? hour : formatTime(...moment);
}

/** The seconds at which the clock showed a multiple of `step`. This allows for a clock change during the session. */
function clockTicks(session, step, { from, to }) {
  const [start] = momentOf(session, 0);
  const offsets = new Set([from, to - 1].map((second) => momentOf(session, second)[1]));
  return [...offsets].flatMap((offset) => {
    const zero = start / 1000 + offset * 60;
    return multiples(step, zero + from, zero + to - 1)
      .map((time) => time - zero)
      .filter((x) => momentOf(session, x)[1] === offset)
      .map((x) => ({ x, label: clockLabel(session, x, step) }));
  });
}

const elapsedTicks = (session, step, { from, to }) =>
  multiples(step, from, to - 1).map((x) => ({ x, label: formatElapsed(x) }));

/** A session's tick sets. The ticks are spaced to suit a chart of `span` seconds, and cover all of `reach`. */
export function sessionTicks(session, span, reach) {
  const ticksOf = session.isLong ? clockTicks : elapsedTicks;
  const steps = TIME_STEPS.filter((step) => (span - 1) / step < MAX_TICKS);
  return steps.map((step) => () => ticksOf(session, step, reach));
}

/** The tick sets for a range of days. Each has a tick on the last day. */
export function dayTicks(first, last) {
  const span = last - first;
  return Array.from({ length: MAX_TICKS - 1 }, (_, fewer) => () => {
    const step = Math.max(1, Math.floor(span / (MAX_TICKS - 1 - fewer)));
    const format = step > 45 && span > 180 ? formatMonthAndYear : formatDayAndMonth;
    return multiples(step, -span, 0).map((back) => ({
      x: last + back,
      label: format((last + back) * millisecondsInDay),
    }));
  });
}
