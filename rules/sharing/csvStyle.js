import { formatOffset, localTimestamp } from '../text/time';

/** Where a comma is the decimal mark, a spreadsheet expects a semicolon between cells. */
export const separatorOf = ({ decimalComma }) => (decimalComma ? ';' : ',');

export const LINE_END = '\r\n';

/** The cells' numbers have a point, and nothing else in them has one. A null joins as an empty cell. */
export function joinFigures(cells, style) {
  const text = cells.join(separatorOf(style));
  return style.decimalComma ? text.replaceAll('.', ',') : text;
}

/**
 * A moment's three spellings: `exact` for a program, `local` for Excel, which takes no T for a time, and `localIso`
 * for LibreOffice, which by default takes nothing else.
 */
export function timeCells(at, offset) {
  const localIso = localTimestamp(at, offset);
  return { exact: localIso + formatOffset(offset), local: localIso.replace('T', ' '), localIso };
}

const TRUTH_WORDS = `true false wahr falsch vrai faux verdadero verdadeiro vero falso waar onwaar sant falskt sann usann
  sand falsk tosi epätosi prawda fałsz pravda nepravda igaz hamis doğru yanliş yanlış истина ложь`.split(/\s+/);

// A formula, an error and an amount begin with a sign. A number or a date, in any language, has a digit.
const isPlainWords = (text) => /^\p{L}\P{N}*$/u.test(text) && !TRUTH_WORDS.includes(text.trim().toLowerCase());

/** What the user typed. An apostrophe in front keeps a spreadsheet from taking it for anything but text. */
export const textCell = (text) => (text ? `"${isPlainWords(text) ? '' : "'"}${text.replaceAll('"', '""')}"` : '');
