import { nightMeasures } from '../limits/timeBelow';
import { PARAMETERS, roundTo } from '../parameters';
import { offsetAt } from '../text/time';
import { LINE_END, joinFigures, separatorOf, textCell, timeCells } from './csvStyle';

// Without it, Excel reads UTF-8 as some other encoding.
const BYTE_ORDER_MARK = '\ufeff';
// A spreadsheet in the wrong language would take 95.121 for a whole number, and not say so.
const DECIMALS = 2;
const SESSIONS_TO_JUDGE_SIZE_BY = 30;

const timeOf = (end, spelling) => (session) => timeCells(session[end], offsetAt(session, session[end]))[spelling];

const FIGURE_COLUMNS = PARAMETERS.flatMap(({ key }) =>
  ['min', 'avg', 'max', 'count'].map((figure) => [
    `${key}_${figure}`,
    ({ summary }) => summary[key] && roundTo(summary[key][figure], DECIMALS),
  ]),
);

/**
 * The `header` of a CSV with one row for each session, and a function that gives the `rows` of some. `options` has the
 * `limits` in force, `regionFeaturesDisabled`, `withTags`, `withNote` and `decimalComma`.
 */
export function sessionsCsv(options) {
  const { limits, regionFeaturesDisabled, withTags, withNote } = options;
  const ofNight = (cellOf) => (session) => (session.kind === 'night' ? cellOf(nightMeasures(session, limits)) : null);
  // Each is its name, a function that gives a session's cell, and whether it is left out.
  const columns = [
    ['session_id', ({ id }) => id],
    ['session_type', ({ type }) => type],
    ['long', ({ isLong }) => isLong],
    ['date', ({ localDate }) => localDate],
    ['start', timeOf('startedAt', 'exact')],
    ['end', timeOf('endedAt', 'exact')],
    ['duration_s', ({ seconds }) => seconds],
    ['samples', ({ sampleCount }) => sampleCount],
    ...FIGURE_COLUMNS,
    ['recovery_peak_pr', ({ recovery }) => recovery?.peakPr, regionFeaturesDisabled],
    ['recovery_pr60', ({ recovery }) => recovery?.pr60, regionFeaturesDisabled],
    ['recovery_drop', ({ recovery }) => recovery?.drop, regionFeaturesDisabled],
    ['tags', ({ tags }) => textCell(tags.join(', ')), !withTags],
    ['note', ({ note }) => textCell(note), !withNote],
    ['kind', ({ kind }) => kind],
    ['trimmed', ({ isTrimmed }) => isTrimmed],
    ['local_start', timeOf('startedAt', 'local')],
    ['local_end', timeOf('endedAt', 'local')],
    ['local_start_iso', timeOf('startedAt', 'localIso')],
    ['local_end_iso', timeOf('endedAt', 'localIso')],
    ['night_lowest_spo2', ofNight(({ lowest }) => lowest)],
    ['night_spo2_limit', ofNight(() => limits.spo2?.low), regionFeaturesDisabled],
    ['night_time_below_s', ofNight(({ timeBelow }) => timeBelow), regionFeaturesDisabled],
    ['night_times_below', ofNight(({ timesBelow }) => timesBelow), regionFeaturesDisabled],
  ].filter(([, , isLeftOut]) => !isLeftOut);

  const spelt = (cell) => (typeof cell === 'number' ? joinFigures([cell], options) : cell);
  const line = (cells) => cells.map(spelt).join(separatorOf(options)) + LINE_END;
  return {
    header: (withTags || withNote ? BYTE_ORDER_MARK : '') + line(columns.map(([name]) => name)),
    rows: (sessions) => sessions.map((session) => line(columns.map(([, cellOf]) => cellOf(session)))).join(''),
  };
}

/** About how large the file will be, judged by the newest sessions. */
export function sessionsCsvBytes(sessions, options) {
  const { header, rows } = sessionsCsv(options);
  const some = sessions.slice(-SESSIONS_TO_JUDGE_SIZE_BY);
  return header.length + (sessions.length * new TextEncoder().encode(rows(some)).length) / some.length;
}
