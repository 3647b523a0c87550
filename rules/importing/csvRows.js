import Papa from 'papaparse';
import { Refusal, refuseIf } from '../errors';
import { isListOfSessions, layoutOf } from './columns';

const TITLE_LINES = 40;
const LINES_FOR_SHAPE = 200;
const LONGEST_HEADER = 2000;
const LONGEST_ROW = 100_000;
const ADVICE = 'Export a CSV from the oximeter’s app, and choose that.';

const withPlainLineEnds = (text) => text.replace(/\r\n?/g, '\n');
const split = (text, delimiter) => Papa.parse(text, { delimiter, newline: '\n' });

function whyNoHeader(text, layouts) {
  if (text.trim() === '') return 'The file is empty.';
  if (/^\ufffd{2}[^\0]\0/.test(text)) return 'It is saved as Unicode text (UTF-16). Save it as CSV UTF-8.';
  if (text.includes('\0')) return `It is not a CSV file. ${ADVICE}`;
  if (layouts.some(isListOfSessions))
    return 'It has one row for each session. Only the CSV of samples can be imported.';
  const { lacking } = layouts.reduce((best, layout) => (layout.lacking.length < best.lacking.length ? layout : best));
  if (lacking.length > 2) return `It has no header that names the time, SpO2 and pulse. ${ADVICE}`;
  return `It has no column for ${lacking.join(' or ')}.`;
}

/**
 * Gives `{ layout, delimiter, line }` of the first line that names the columns, or `{ problem }`. The separator is
 * found in that line alone, since a title or decimal commas would mislead the library.
 */
function findHeader(text) {
  const lines = text.split('\n', TITLE_LINES + LINES_FOR_SHAPE);
  const layouts = [];
  for (let line = 0; line < Math.min(lines.length, TITLE_LINES); line++) {
    const { data, meta } = split(lines[line].slice(0, LONGEST_HEADER));
    const layout = layoutOf(data[0] ?? [], () => split(lines.slice(line + 1).join('\n'), meta.delimiter).data);
    if (layout.lacking.length === 0 && !lines[line].includes('\0')) return { layout, delimiter: meta.delimiter, line };
    layouts.push(layout);
  }
  return { problem: whyNoHeader(text, layouts) };
}

/**
 * Splits a file that comes in chunks. The function that it gives takes the next chunk, and gives the file's `layout`,
 * the `rows` below the header that are now whole, and the `number` that a spreadsheet shows beside the first of them.
 */
export function createSplitter() {
  const decoder = new TextDecoder();
  let header = null;
  let rest = '';
  let rowCount = 0;

  return (bytes, isLast) => {
    const all = rest + decoder.decode(bytes, { stream: !isLast });
    // A CR at the very end may be half of a line end.
    const end = isLast ? all.length : all.lastIndexOf('\n') + 1 || all.lastIndexOf('\r', all.length - 2) + 1;
    const text = withPlainLineEnds(all.slice(0, end));
    header ??= findHeader(end > 0 ? text : all);
    refuseIf(header.problem);

    const { data, errors } = split(isLast ? text : text.slice(0, -1), header.delimiter);
    const badQuote = errors.find(({ row }) => rowCount + row > header.line);
    // A quoted cell can hold a line end, and go on in the next chunk.
    const goesOn = !isLast && (end === 0 || badQuote?.code === 'MissingQuotes');
    if (goesOn && all.length <= LONGEST_ROW) {
      rest = all;
      return { layout: header.layout, rows: [], number: rowCount + 1 };
    }
    if (badQuote) throw new Refusal(`Row ${rowCount + badQuote.row + 1} has a quotation mark out of place.`);
    refuseIf(goesOn && `Row ${rowCount + 1} is too long to be a reading.`);

    const above = Math.max(0, header.line + 1 - rowCount);
    const number = rowCount + above + 1;
    rest = all.slice(end);
    rowCount += data.length;
    return { layout: header.layout, rows: data.slice(above), number };
  };
}
