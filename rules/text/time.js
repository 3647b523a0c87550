import { isolate } from './textDirection';

// A moment is `at` (UTC milliseconds) and `offset` (minutes east of UTC where it happened). It is always shown as
// the clock read there, so travel and clock changes move nothing.

const wallClock = (at, offset) => new Date(at + offset * 60_000);

/** The offset by which a moment of a session is shown. The phone's clock may have changed in the middle of it. */
export const offsetAt = ({ utcOffset, clockChange }, at) =>
  clockChange && at >= clockChange.at ? clockChange.offset : utcOffset;

/**
 * `{ at, offset }` of the change that the phone's zone made during a session, or null. If the zone's offset at the
 * start is not the session's, the session was recorded in another zone, and this gives null too.
 */
export function findClockChange({ startedAt, utcOffset, seconds }, zoneOffsetAt) {
  let [before, after] = [Math.floor(startedAt), Math.floor(startedAt) + seconds * 1000];
  if (zoneOffsetAt(before) !== utcOffset || zoneOffsetAt(after) === utcOffset) return null;
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (zoneOffsetAt(middle) === utcOffset) before = middle;
    else after = middle;
  }
  return { at: after, offset: zoneOffsetAt(after) };
}

export const twoDigits = (number) => (number < 10 ? `0${number}` : String(number));

/** As 2027-01-06T08:30:00, with no zone. */
export const localTimestamp = (at, offset) => wallClock(at, offset).toISOString().slice(0, 19);

/** As 2027-01-06-083000, for a file's name. */
export const fileStamp = (at, offset) => localTimestamp(at, offset).replace('T', '-').replaceAll(':', '');

export const localDate = (at, offset) => localTimestamp(at, offset).slice(0, 10);

export function formatOffset(offset) {
  const minutes = Math.abs(offset);
  return `${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

let hourCycle;
export const getHourCycle = () => hourCycle;

/** The phone's Intl ignores its 24-hour switch, so it is told. Null leaves the choice to the language. */
export function setUses24HourClock(uses24) {
  hourCycle = { true: 'h23', false: 'h12' }[uses24];
}

/** In the phone's own language and style. Making a formatter is slow, so each is made once, on first use. */
export function formatter(options) {
  const formats = {};
  return (at, offset = 0) => {
    formats[hourCycle] ??= new Intl.DateTimeFormat(undefined, { ...options, hourCycle, timeZone: 'UTC' });
    return isolate(formats[hourCycle].format(wallClock(at, offset)));
  };
}

export const formatDate = formatter({ year: 'numeric', month: 'short', day: 'numeric' });
export const formatDayAndMonth = formatter({ month: 'short', day: 'numeric' });
export const formatMonthAndYear = formatter({ year: 'numeric', month: 'short' });
export const formatTime = formatter({ hour: 'numeric', minute: '2-digit' });
export const formatDateAndTime = (at, offset) => `${formatDate(at, offset)}, ${formatTime(at, offset)}`;

/** From one `[at, offset]` to another. A year that both share is given once, at the end where the language has it. */
export function formatDateRange(start, end) {
  const [first, last] = [formatDate(...start), formatDate(...end)];
  if (first === last) return last;
  const [firstDay, lastDay] = [formatDayAndMonth(...start), formatDayAndMonth(...end)];
  if (first.replace(firstDay, '') !== last.replace(lastDay, '')) return `${first} – ${last}`;
  return last.endsWith(lastDay) ? `${first} – ${lastDay}` : `${firstDay} – ${last}`;
}

const split = (seconds) => [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, Math.floor(seconds) % 60];

/** As a stopwatch: 4:05, or 1:04:05. */
export function formatElapsed(total) {
  const [hours, minutes, seconds] = split(total);
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

/** In words: 45 s, 4 min 5 s, 1 h 4 min. */
export function formatDuration(total) {
  const [hours, minutes, seconds] = split(total);
  const parts = [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`, !hours && seconds > 0 && `${seconds} s`];
  return parts.filter(Boolean).join(' ') || '0 s';
}
