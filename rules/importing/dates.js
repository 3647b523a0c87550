import { secondsInDay } from 'date-fns/constants';

// Dates as files spell them. A `day` is counted from 1970.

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

/** `readDate`, with its last answer remembered, since thousands of rows in a row have the same date. */
export function parseDate(text) {
  if (text !== last.text) last = { text, date: readDate(text) };
  return last.date;
}
