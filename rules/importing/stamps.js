import { secondsInDay } from 'date-fns/constants';

// Dates and times as files spell them. A `day` counts from 1970, and a `clock` is the seconds since its midnight.

const LONGEST_STAMP = 80;
const FARTHEST_OFFSET = 14 * 60;

// In English, Spanish, German, French, Italian, Portuguese, Dutch and Russian. A name may be cut to three letters.
const MONTHS = [
  'january enero januar jänner janvier gennaio janeiro januari января январь',
  'february febrero februar février febbraio fevereiro februari февраля февраль',
  'march marzo märz mrz mars março maart mrt марта',
  'april abril avril aprile апреля апрель',
  'may mayo mai maggio maio mei мая май',
  'june junio juni juin giugno junho июня июнь',
  'july julio juli juillet luglio julho июля июль',
  'august agosto août augustus августа',
  'september septiembre septembre settembre setembro сентября сентябрь',
  'october octubre oktober octobre ottobre outubro октября октябрь',
  'november noviembre novembre novembro ноября ноябрь',
  'december diciembre dezember décembre dicembre dezembro декабря декабрь',
].map((names) => names.split(' '));

const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?\b/;
const MORNING = /a\.? ?m\.?(?!\p{L})|上午|午前|오전/u;
const AFTERNOON = /p\.? ?m\.?(?!\p{L})|下午|午後|오후/u;
const CLOCK = /(?:t|\b)(\d\d?):(\d\d):(\d\d)(?:\.\d+)?/;
const OFFSET = /^\s*(?:z|utc|gmt|(?:utc|gmt)?([+-])(\d\d?):?([0-5]\d)?)\s*$/;

/**
 * How a date can be spelled, once all between its three parts is one space. Each gives the places of the year, month and
 * day: for the day first, and for the month first where that could be meant too.
 */
const SPELLINGS = [
  { pattern: /^\d{4} (\d\d?|\p{L}{3,}) \d\d?$/u, dmy: [0, 1, 2] },
  { pattern: /^\p{L}{3,} \d\d? (\d\d){1,2}$/u, dmy: [2, 0, 1] },
  { pattern: /^\d\d? \p{L}{3,} (\d\d){1,2}$/u, dmy: [2, 1, 0] },
  { pattern: /^\d\d? \d\d? (\d\d){1,2}$/, dmy: [2, 1, 0], mdy: [2, 0, 1] },
];

function monthOf(part) {
  if (/^\d/.test(part)) return Number(part);
  const fitting = MONTHS.filter((names) => names.some((name) => name.startsWith(part)));
  return fitting.length === 1 ? MONTHS.indexOf(fitting[0]) + 1 : 0;
}

/** Null if there is no such date. A year of two digits is read as a computer's clock would give it. */
export function dayOf(year, month, day) {
  const fullYear = year >= 100 ? year : year + (year < 70 ? 2000 : 1900);
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.getTime() / 1000 / secondsInDay : null;
}

const partsOf = (text) =>
  text
    .replace(WEEKDAY, '')
    .replace(/[年月日]/g, ' ')
    .match(/\d+|\p{L}+/gu) ?? [];

/** `{ dmy, mdy, text }`: the day in each order, or null in one that makes no date. Null if neither does. */
function readDate(text) {
  const parts = partsOf(text);
  const spelling = SPELLINGS.find(({ pattern }) => pattern.test(parts.join(' ')));
  if (!spelling) return null;
  const dayAt = ([year, month, day]) => dayOf(Number(parts[year]), monthOf(parts[month]), Number(parts[day]));
  const [dmy, mdy] = [dayAt(spelling.dmy), dayAt(spelling.mdy ?? spelling.dmy)];
  return dmy === null && mdy === null ? null : { dmy, mdy, text: text.trim() };
}

let last = { text: '', date: null };

/** Thousands of rows in turn have the same date. */
function dateOf(text) {
  if (text !== last.text) last = { text, date: readDate(text) };
  return last.date;
}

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
  const date = dateOf(/[\d\p{L}]/u.test(time.dateText) ? time.dateText : dateAlone());
  return date && { date, clock: time.clock, offset: time.offset };
}

const readToMinute = (timeCell, dateCell) => readStamp(timeCell, dateCell, /(?:t|\b)(\d\d?):(\d\d)(?::(\d\d))?/);

export const LOST_SECONDS =
  'Its times have lost their seconds, as a spreadsheet can do. Use the file as it was exported.';

/** Why a row's time cannot be read, as the end of a sentence that begins with the row. */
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

// Both readers below are called for every row, so they fill in and give one object, and spell out only a new minute.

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
export function unixSecondsOf(cell) {
  const number = Number(cell);
  if (number >= 1e11 && number < 1e13) return Math.floor(number / 1000);
  return (number >= 1e6 && number < 1e10) || cell === '0' ? Math.floor(number) : null;
}

/** The distance from a Unix time to the clock beside it, in whichever order of its date makes that an offset. */
function offsetBetween(unix, { date, clock }) {
  const offsets = [date.dmy, date.mdy].map((day) => Math.round((day * secondsInDay + clock - unix) / 900) * 15 + 0);
  return offsets.find((offset) => Math.abs(offset) <= FARTHEST_OFFSET);
}

/** The same for rows with a Unix time. Their time and date give only the offset, which is otherwise the phone's. */
export function createUnixReader(zoneOffsetAt) {
  let stamp = null;
  let [minute, midnight] = [null, 0];

  return (unix, timeCell, dateCell) => {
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
