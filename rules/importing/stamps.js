import { secondsInDay } from 'date-fns/constants';
import { parseDate } from './dates';

// A row's *stamp* is its date and time, as the file spells them. A `clock` is the seconds since midnight.

const LONGEST_STAMP = 80;
const FARTHEST_OFFSET = 14 * 60;
const MORNING = /a\.? ?m\.?(?!\p{L})|上午|午前|오전/u;
const AFTERNOON = /p\.? ?m\.?(?!\p{L})|下午|午後|오후/u;
const CLOCK = /(?:t|\b)(\d\d?):(\d\d):(\d\d)(?:\.\d+)?/;
const OFFSET = /^\s*(?:z|utc|gmt|(?:utc|gmt)?([+-])(\d\d?):?([0-5]\d)?)\s*$/;

const tidy = (cell) => cell.slice(0, LONGEST_STAMP).normalize('NFKC').toLowerCase();

function hourOf(hour, text) {
  if (AFTERNOON.test(text)) return hour < 12 ? hour + 12 : hour;
  if (MORNING.test(text)) return hour <= 12 ? hour % 12 : NaN;
  return hour;
}

const withoutHalf = (text) => text.replace(MORNING, ' ').replace(AFTERNOON, ' ');

/** `{ clock, offset, dateText }`, where the last is all that is not the time of day. Null if there is none. */
function readClock(text, pattern = CLOCK) {
  const found = pattern.exec(text);
  if (!found) return null;
  const [hour, minute, second] = [hourOf(Number(found[1]), text), Number(found[2]), Number(found[3] ?? 0)];
  const before = withoutHalf(text.slice(0, found.index));
  const after = withoutHalf(text.slice(found.index + found[0].length));
  if (!(hour < 24 && minute < 60 && second < 60) || /^\d/.test(after)) return null;

  const [zone, sign, hours = 0, minutes = 0] = OFFSET.exec(after) ?? [];
  const east = Number(hours) * 60 + Number(minutes);
  if (east > FARTHEST_OFFSET) return null;
  return {
    clock: hour * 3600 + minute * 60 + second,
    offset: zone ? (sign === '-' ? 0 - east : east) : null,
    dateText: zone ? before : `${before} ${after}`,
  };
}

/** Reads a time's cell, and the date's if the first has no date. Gives `{ date, clock, offset }`, or null. */
function readStamp(timeCell, dateCell, pattern) {
  const time = readClock(tidy(timeCell), pattern);
  if (!time) return null;
  // A spreadsheet may write a date with its midnight.
  const dateAlone = () => readClock(tidy(dateCell))?.dateText ?? tidy(dateCell);
  const date = parseDate(/[\d\p{L}]/u.test(time.dateText) ? time.dateText : dateAlone());
  return date && { date, clock: time.clock, offset: time.offset };
}

const readToMinute = (timeCell, dateCell) => readStamp(timeCell, dateCell, /(?:t|\b)(\d\d?):(\d\d)(?::(\d\d))?/);

export const LOST_SECONDS =
  'Its times have lost their seconds, as a spreadsheet can do. Use the file as it was exported.';

/** Why a row's time cannot be read, as the rest of a sentence that starts "Row 12". */
export function whyNoStamp(timeCell, dateCell) {
  const text = [...new Set([dateCell.trim(), timeCell.trim()])].join(' ').trim();
  if (text === '') return 'has no time.';
  const quoted = `“${text.slice(0, LONGEST_STAMP)}”`;
  if (readToMinute(timeCell, dateCell) || /^\s*\d\d:\d\d[.,]\d\s*$/.test(timeCell)) {
    return `has the time ${quoted}. ${LOST_SECONDS}`;
  }
  if ([timeCell, dateCell].some((cell) => /^\s*\d+([.,]\d+)?(e\+?\d+)?\s*$/i.test(cell))) {
    return `has a plain number for its date or time, ${quoted}. Use the file as it was exported.`;
  }
  return `has ${quoted}, which is not a whole date and time.`;
}

// Both readers below are called for every row, so each reuses one object, and parses the whole text only when the
// minute changes.

/** Gives a function from a row's time and date to `{ date, clock, offset }`, or null. The offset may be null. */
export function createStampReader() {
  let stamp = null;
  let [start, end, lastDateCell, minute] = ['', '', null, 0];

  return (timeCell, dateCell) => {
    const place = start.length;
    const fits = timeCell.length === place + 2 + end.length && timeCell.startsWith(start) && timeCell.endsWith(end);
    if (stamp && fits && dateCell === lastDateCell) {
      const tens = timeCell.charCodeAt(place) - 48;
      const ones = timeCell.charCodeAt(place + 1) - 48;
      if (tens >= 0 && tens < 6 && ones >= 0 && ones < 10) {
        stamp.clock = minute + tens * 10 + ones;
        return stamp;
      }
    }
    stamp = readStamp(timeCell, dateCell);
    const seconds = timeCell.search(/:\d\d:\d\d/) + 4;
    [start, end] = [timeCell.slice(0, seconds), timeCell.slice(seconds + 2)];
    lastDateCell = seconds > 3 ? dateCell : null;
    minute = stamp && stamp.clock - (stamp.clock % 60);
    return stamp;
  };
}

/** Unix seconds or milliseconds, as seconds. Null for anything else, such as a spreadsheet's count of days. */
function unixSecondsOf(cell) {
  const number = Number(cell);
  if (number >= 1e11 && number < 1e13) return Math.floor(number / 1000);
  return (number >= 1e6 && number < 1e10) || cell === '0' ? Math.floor(number) : null;
}

/**
 * A row's UTC offset, from its Unix time and the clock time beside it. Of the two ways to read the date, it takes the
 * one that gives a possible offset.
 */
function offsetBetween(unix, { date, clock }) {
  const offsets = [date.dmy, date.mdy].map((day) => Math.round((day * secondsInDay + clock - unix) / 900) * 15 + 0);
  return offsets.find((offset) => Math.abs(offset) <= FARTHEST_OFFSET);
}

/** The same for rows with a Unix time. Their time and date give only the offset, which is otherwise the phone's. */
export function createUnixReader(zoneOffsetAt) {
  let stamp = null;
  let [minute, midnight] = [null, 0];

  return (unixCell, timeCell, dateCell) => {
    const unix = unixSecondsOf(unixCell);
    if (unix === null) return null;
    if (Math.floor(unix / 60) !== minute) {
      minute = Math.floor(unix / 60);
      const shown = readToMinute(timeCell, dateCell);
      const offset = (shown && offsetBetween(unix, shown)) ?? zoneOffsetAt(unix * 1000);
      const day = Math.floor((unix + offset * 60) / secondsInDay);
      midnight = day * secondsInDay - offset * 60;
      stamp = { date: { dmy: day, mdy: day }, offset };
    }
    stamp.clock = unix - midnight;
    return stamp;
  };
}
