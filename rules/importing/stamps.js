import { secondsInDay } from 'date-fns/constants';
import { twoDigits } from '../text/time';
import { quoted, tidy } from './columns';
import { parseDate } from './dates';

// A row's *stamp* is its date and time, as `{ date, clock, offset }`. A `clock` is the seconds since midnight. The offset is
// null where the file gives none.

const FARTHEST_OFFSET = 14 * 60;
const MORNING = /a\.? ?m\.?(?!\p{L})|上午|午前|오전/u;
const AFTERNOON = /p\.? ?m\.?(?!\p{L})|下午|午後|오후/u;
const CLOCK = /(?:t|\b)(\d\d?):(\d\d):(\d\d)(?:\.\d+)?/;
const OFFSET = /^\s*(?:z|utc|gmt|(?:utc|gmt)?([+-])(\d\d?):?([0-5]\d)?)\s*$/;

const isUnixTime = (cell) => cell !== '' && !cell.includes(':');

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

/** Reads a time's cell, and the date's if the first has no date. Null if they make no stamp. */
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
export function whyNoStamp(timeCell, dateCell, unixCell = '') {
  if (isUnixTime(unixCell)) return whyNoStamp(unixCell, '');
  const text = [...new Set([dateCell.trim(), timeCell.trim()])].join(' ').trim();
  if (text === '') return 'has no time.';
  // A spreadsheet shows a time with a fraction as minutes and seconds.
  const lacksSeconds = readToMinute(timeCell, dateCell) || /^\s*\d\d:\d\d[.,]\d\s*$/.test(timeCell);
  if (lacksSeconds) return `has the time ${quoted(text)}. ${LOST_SECONDS}`;
  const isNumber = [timeCell, dateCell].some((cell) => /^\s*\d+([.,]\d+)?(e\+?\d+)?\s*$/i.test(cell));
  if (isNumber) return `has a plain number for its date or time, ${quoted(text)}. Use the file as it was exported.`;
  return `has ${quoted(text)}, which is not a whole date and time.`;
}

/** Unix seconds or milliseconds, as seconds. NaN for anything else, such as a spreadsheet's count of days. */
function unixSecondsOf(cell) {
  const number = Number(cell);
  if (number >= 1e11 && number < 1e13) return Math.floor(number / 1000);
  return (number >= 1e6 && number < 1e10) || cell === '0' ? Math.floor(number) : NaN;
}

/** The time and date beside a Unix time give only its offset, in whichever order of day and month makes that possible. */
function stampOfUnix(unix, shown, zoneOffsetAt) {
  const offsetOn = (day) => Math.round((day * secondsInDay + shown.clock - unix) / 900) * 15 + 0;
  const offsets = shown ? [shown.date.dmy, shown.date.mdy].map(offsetOn) : [];
  const offset = offsets.find((one) => Math.abs(one) <= FARTHEST_OFFSET) ?? zoneOffsetAt(unix * 1000);
  const day = Math.floor((unix + offset * 60) / secondsInDay);
  return { date: { dmy: day, mdy: day }, clock: unix + offset * 60 - day * secondsInDay, offset };
}

const SECONDS = new Map(Array.from({ length: 60 }, (_, second) => [`:${twoDigits(second)}`, second]));

/**
 * Gives a function from a row's cells to its stamp, or to null. If the row has a Unix time, only that counts, even if it
 * cannot be read. It is called for every row, so within a minute it only moves the last stamp's clock.
 */
export function createStampReader(zoneOffsetAt) {
  let [stamp, lastMinute] = [null, null];

  return (timeCell, dateCell, unixCell) => {
    const unix = isUnixTime(unixCell) ? unixSecondsOf(unixCell) : null;
    if (Number.isNaN(unix)) return null;
    const place = timeCell.indexOf(':') + 3;
    const second = unix === null ? SECONDS.get(timeCell.slice(place, place + 3)) : unix % 60;
    if (second === undefined) return readStamp(timeCell, dateCell);

    const minute = unix === null ? timeCell.slice(0, place) + timeCell.slice(place + 3) + dateCell : unix - second;
    if (stamp && minute === lastMinute) stamp.clock += second - (stamp.clock % 60);
    else if (unix === null) stamp = readStamp(timeCell, dateCell);
    else stamp = stampOfUnix(unix, readToMinute(timeCell, dateCell), zoneOffsetAt);
    lastMinute = minute;
    return stamp;
  };
}
