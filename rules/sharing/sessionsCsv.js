import { PARAMETERS, roundTo } from '../parameters';
import { formatOffset, localTimestamp } from '../time';

// A spreadsheet runs a cell that begins as a formula does, and turns one with no letters into a number or a date.
const NOT_TAKEN_AS_TEXT = /^\s*[=+\-@＝＋－＠]|^\P{L}+$/u;
// Without it, Excel reads UTF-8 as some other encoding.
const BYTE_ORDER_MARK = '\ufeff';

const asText = (text) => (text ? `"${NOT_TAKEN_AS_TEXT.test(text) ? "'" : ''}${text.replaceAll('"', '""')}"` : '');

const moment = (at, offset) => localTimestamp(at, offset) + formatOffset(offset);

const FIGURE_COLUMNS = [
  ['session_id', ({ id }) => id],
  ['session_type', ({ type }) => type],
  ['long', ({ isLong }) => isLong],
  ['date', ({ localDate }) => localDate],
  ['start', ({ startedAt, utcOffset }) => moment(startedAt, utcOffset)],
  ['end', ({ endedAt, utcOffset }) => moment(endedAt, utcOffset)],
  ['duration_s', ({ seconds }) => seconds],
  ['samples', ({ sampleCount }) => sampleCount],
  ...PARAMETERS.flatMap(({ key }) =>
    ['min', 'avg', 'max', 'count'].map((figure) => [
      `${key}_${figure}`,
      ({ summary }) => summary[key] && roundTo(summary[key][figure], 3),
    ]),
  ),
];
const RECOVERY_COLUMNS = [
  ['recovery_peak_pr', ({ recovery }) => recovery?.peakPr],
  ['recovery_pr60', ({ recovery }) => recovery?.pr60],
  ['recovery_drop', ({ recovery }) => recovery?.drop],
];
const TAGS_COLUMN = ['tags', ({ tags }) => asText(tags.join(', '))];
const NOTE_COLUMN = ['note', ({ note }) => asText(note)];

/** The `header` of a CSV with one row for each session, and a function that gives the `rows` of some. */
export function sessionsCsv({ withRecovery, withTags, withNote }) {
  const columns = [
    ...FIGURE_COLUMNS,
    ...(withRecovery ? RECOVERY_COLUMNS : []),
    withTags && TAGS_COLUMN,
    withNote && NOTE_COLUMN,
  ].filter(Boolean);
  return {
    header: `${withTags || withNote ? BYTE_ORDER_MARK : ''}${columns.map(([name]) => name)}\r\n`,
    // A null joins as an empty cell.
    rows: (sessions) => sessions.map((session) => `${columns.map(([, cellOf]) => cellOf(session))}\r\n`).join(''),
  };
}

/** About how large the file of `count` sessions will be, judged by `some` of them. */
export function sessionsCsvBytes({ count, some }, options) {
  const { header, rows } = sessionsCsv(options);
  return header.length + (count * new TextEncoder().encode(rows(some)).length) / some.length;
}
