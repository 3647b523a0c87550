import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export const NAME_LIMIT = 30;
export const NOTE_LIMIT = 500;
const OLDEST_AGE = 120;

const DIGIT = /\p{Nd}/u;

/** Unicode lays out each script's digits from 0 to 9 in a row. */
function toAsciiDigit(digit) {
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0) - before - 1))) before += 1;
  return String(before % 10);
}

/** A number as people type it: digits of any script, a decimal comma or point, stray spaces. Otherwise NaN. */
export function parseNumber(text) {
  const plain = text
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/[,٫，．。]/g, '.');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

// The longest emoji takes 15 code units. A letter under a heap of marks can take any number.
const LONGEST_CHARACTER = 16;

/** Characters as a reader counts them: a family emoji or an accented letter is one. */
export const characterCount = (text) => Math.max(countGraphemes(text), Math.ceil(text.length / LONGEST_CHARACTER));

export const cleanName = (text) => text.replace(/\p{Cc}+/gu, ' ').trim();

// SQLite ends a text at a NUL.
export const cleanNote = (text) => text.replaceAll('\0', '').trim();

export function lengthProblem(what, text, limit) {
  const count = characterCount(text);
  return count > limit ? `A ${what} can have ${limit} characters. This one has ${count}.` : null;
}

// Some of these count as letters or symbols, such as the Hangul filler U+3164 and the empty Braille cell U+2800.
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;

export const isBlank = (text) => text.replace(INVISIBLE, '').trim() === '';

/** A text as it reads, whatever its case, its Unicode form, its spacing and what cannot be seen in it. */
export const asRead = (text) =>
  cleanName(text)
    .replace(INVISIBLE, '')
    .normalize('NFKD')
    // Lower case and then upper case, since only that makes ẞ, ß and SS the same.
    .toLowerCase()
    .toUpperCase()
    .normalize('NFKD')
    .replace(/\s+/g, ' ')
    .trim();

export function nameProblem(text) {
  const name = cleanName(text);
  return isBlank(name) ? 'Enter a name.' : lengthProblem('name', name, NAME_LIMIT);
}

/** What a note's field takes of `typed`. Only what is new is cut, so no word of the text `before` is pushed out. */
export function fitNote(typed, before) {
  if (characterCount(typed) <= NOTE_LIMIT) return typed;
  const [now, old] = [typed, before].map((text) => [...splitGraphemes(text)]);
  let [head, tail] = [0, 0];
  while (head < old.length && now[head] === old[head]) head += 1;
  while (head + tail < old.length && now.at(-1 - tail) === old.at(-1 - tail)) tail += 1;
  const cut = [...now.slice(0, NOTE_LIMIT - tail), ...old.slice(old.length - tail)].join('');
  return characterCount(cut) <= NOTE_LIMIT ? cut : before;
}

export const parseBirthYear = (text) => (text.trim() === '' ? null : parseNumber(text));

export function birthYearProblem(year, thisYear) {
  const earliest = thisYear - OLDEST_AGE;
  const valid = year === null || (Number.isInteger(year) && year >= earliest && year <= thisYear);
  return valid ? null : `Enter a year from ${earliest} to ${thisYear}, or leave it empty.`;
}
