import { millisecondsInDay } from 'date-fns/constants';
import { roundTo } from '../parameters';
import { formatDayAndMonth, formatElapsed, formatMonthAndYear, formatTime, formatter } from '../time';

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

const startOfSecond = ({ startedAt }, second) => (Math.floor(startedAt / 1000) + second) * 1000;

/** A second of a session: by the clock in a long one, and from the start in a short one. */
export const formatMoment = (session, second) =>
  session.isLong ? formatTimeToSecond(startOfSecond(session, second), session.utcOffset) : formatElapsed(second);

function clockLabel(session, second, step) {
  if (step < 60) return formatMoment(session, second);
  const moment = [startOfSecond(session, second), session.utcOffset];
  // "2 AM" is a time, but a bare "02" is not.
  const hour = step >= 3600 && formatHour(...moment);
  return hour && /\p{L}/u.test(hour) ? hour : formatTime(...moment);
}

function once(make) {
  let made;
  return () => (made ??= make());
}

export function sessionTicks(session, first, last) {
  const zero = session.isLong ? startOfSecond(session, 0) / 1000 + session.utcOffset * 60 : 0;
  const tick = (x, step) => ({ x, label: session.isLong ? clockLabel(session, x, step) : formatElapsed(x) });
  return TIME_STEPS.filter((step) => (last - first) / step < MAX_TICKS).map((step) =>
    once(() => multiples(step, zero + first, zero + last).map((time) => tick(time - zero, step))),
  );
}

/** Each set ends on the last day. */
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
