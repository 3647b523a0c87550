import { nightMeasures } from '../limits/timeBelow';
import { PARAMETERS, roundTo } from '../parameters';
import { offsetAt } from '../text/time';
import { LINE_END, joinFigures, separatorOf, textCell, timeCells } from './csvStyle';

// Without it, Excel reads UTF-8 as some other encoding.
const BYTE_ORDER_MARK = '\ufeff';
// A spreadsheet in the wrong language would take 95.121 for a whole number, and not say so.
const DECIMALS = 2;
const SESSIONS_TO_JUDGE_SIZE_BY = 30;

// A column is its name, and a function that gives a session's cell.

const timeColumn = (name, end, spelling) => [
  name,
  (session) => timeCells(session[end], offsetAt(session, session[end]))[spelling],
];

const FIGURE_COLUMNS = [
  ['session_id', ({ id }) => id],
  ['session_type', ({ type }) => type],
  ['long', ({ isLong }) => isLong],
  ['date', ({ localDate }) => localDate],
  timeColumn('start', 'startedAt', 'exact'),
  timeColumn('end', 'endedAt', 'exact'),
  ['duration_s', ({ seconds }) => seconds],
  ['samples', ({ sampleCount }) => sampleCount],
  ...PARAMETERS.flatMap(({ key }) =>
    ['min', 'avg', 'max', 'count'].map((figure) => [
      `${key}_${figure}`,
      ({ summary }) => summary[key] && roundTo(summary[key][figure], DECIMALS),
    ]),
  ),
];
const RECOVERY_COLUMNS = [
  ['recovery_peak_pr', ({ recovery }) => recovery?.peakPr],
  ['recovery_pr60', ({ recovery }) => recovery?.pr60],
  ['recovery_drop', ({ recovery }) => recovery?.drop],
];
const TAGS_COLUMN = ['tags', ({ tags }) => tags.join(', ')];
const NOTE_COLUMN = ['note', ({ note }) => note];

function laterColumns(limits, regionFeaturesDisabled) {
  const ofNight = (cellOf) => (session) => (session.kind === 'night' ? cellOf(nightMeasures(session, limits)) : null);
  const byLimit = [
    ['night_spo2_limit', ofNight(() => limits.spo2?.low)],
    ['night_time_below_s', ofNight(({ timeBelow }) => timeBelow)],
    ['night_times_below', ofNight(({ timesBelow }) => timesBelow)],
  ];
  return [
    ['kind', ({ kind }) => kind],
    ['trimmed', ({ isTrimmed }) => isTrimmed],
    timeColumn('local_start', 'startedAt', 'local'),
    timeColumn('local_end', 'endedAt', 'local'),
    timeColumn('local_start_iso', 'startedAt', 'localIso'),
    timeColumn('local_end_iso', 'endedAt', 'localIso'),
    ['night_lowest_spo2', ofNight(({ lowest }) => lowest)],
    ...(regionFeaturesDisabled ? [] : byLimit),
  ];
}

/**
 * The `header` of a CSV with one row for each session, and a function that gives the `rows` of some. `options` has the
 * `limits` in force, `regionFeaturesDisabled`, `withTags`, `withNote` and `decimalComma`.
 */
export function sessionsCsv(options) {
  const { limits, regionFeaturesDisabled, withTags, withNote } = options;
  const first = [...FIGURE_COLUMNS, ...(regionFeaturesDisabled ? [] : RECOVERY_COLUMNS)];
  const typed = [withTags && TAGS_COLUMN, withNote && NOTE_COLUMN].filter(Boolean);
  const later = laterColumns(limits, regionFeaturesDisabled);
  const line = (cells) => cells.join(separatorOf(options)) + LINE_END;

  function row(session) {
    const cellsOf = (columns) => columns.map(([, cellOf]) => cellOf(session));
    const [before, after] = [first, later].map((columns) => joinFigures(cellsOf(columns), options));
    return line([before, ...cellsOf(typed).map(textCell), after]);
  }

  return {
    header: (typed.length > 0 ? BYTE_ORDER_MARK : '') + line([...first, ...typed, ...later].map(([name]) => name)),
    rows: (sessions) => sessions.map(row).join(''),
  };
}

/** About how large the file will be, judged by the newest sessions. */
export function sessionsCsvBytes(sessions, options) {
  const { header, rows } = sessionsCsv(options);
  const some = sessions.slice(-SESSIONS_TO_JUDGE_SIZE_BY);
  return header.length + (sessions.length * new TextEncoder().encode(rows(some)).length) / some.length;
}
