import { secondsInDay } from 'date-fns/constants';

// Dates as files spell them. A `day` is counted from 1970.

// ViHealth names the month in the phone's language. A name is looked for in English, then in this phone's language,
// and then in all of the others, which must agree.
const OTHER_LANGUAGES = 'bg ca cs da de de-AT el es fi fr hr hu id it nb nl pl pt ro ru sk sl sv tr uk'.split(' ');
const LANGUAGES = [['en'], [undefined], OTHER_LANGUAGES];
const MONTH_STYLES = [{ month: 'short', day: 'numeric' }, { month: 'long', day: 'numeric' }, { month: 'long' }];
const monthNames = new Map();

/** The words for each of the twelve months. Making a formatter is slow, so that waits until it is needed. */
function monthsIn(languages) {
  if (!monthNames.has(languages)) {
    const formats = languages.flatMap((language) =>
      MONTH_STYLES.map((style) => new Intl.DateTimeFormat(language, { ...style, calendar: 'gregory' })),
    );
    const wordsOf = (_, month) =>
      formats.flatMap((one) => wordsIn(one.format(Date.UTC(2001, month, 15)).toLowerCase()));
    monthNames.set(languages, Array.from({ length: 12 }, wordsOf));
  }
  return monthNames.get(languages);
}

const wordsIn = (text) => text.match(/\d+|\p{L}+/gu) ?? [];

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

/** A name may be cut short. 0 if it fits no month, or several. */
function monthOf(part) {
  if (/^\d/.test(part)) return Number(part);
  // A German spreadsheet's March.
  if (part === 'mrz') return 3;
  for (const languages of LANGUAGES) {
    const fits = monthsIn(languages).map((words) => words.some((word) => word.startsWith(part)));
    if (fits.filter(Boolean).length === 1) return fits.indexOf(true) + 1;
  }
  return 0;
}

/** Null if there is no such date. A year of two digits is read as a computer's clock would give it. */
export function dayOf(year, month, day) {
  const fullYear = year >= 100 ? year : year + (year < 70 ? 2000 : 1900);
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.getTime() / 1000 / secondsInDay : null;
}

/** `{ dmy, mdy, text }`: the day in each order, or null in one that makes no date. Null if neither does. */
function readDate(text) {
  const parts = wordsIn(text.replace(WEEKDAY, '').replace(/[年月日]/g, ' '));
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
