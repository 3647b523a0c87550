import { refuseIf } from '../errors';
import { LAST_SECOND, breakSecondsAfter } from '../recording/sessionEnd';
import { COLUMNS, createTrack, isValidAt, sampleAt } from '../samples/track';
import { findClockChange } from '../text/time';
import { THIS_APP } from './columns';

// A row stands for a *step*: the usual seconds between its session's rows.
const LONGEST_STEP = 5;
// So many rows at another pace change the step, as where two files were joined. Fewer are just rows that are missing.
const ROWS_FOR_STEP = 10;

export function stepOf(rows) {
  const distances = new Int32Array(rows.slice(1).map(({ shown }, i) => shown - rows[i].shown));
  return distances.sort()[(distances.length - 1) >> 1] ?? 1;
}

export const whyTooSlow = (step) =>
  step > LONGEST_STEP &&
  `Its rows are ${step} seconds apart. The app reads rows that are up to ${LONGEST_STEP} seconds apart.`;

const isValidRow = ({ run, index }) => isValidAt(run.track, index);
const isFlaggedRow = ({ run, index }) => !sampleAt(run.track, index).signalOk;

/** The row that stands for each of a session's seconds, with none in a gap. No row reaches past `until`. */
function rowsBySecond(rows, start, until, longestStep) {
  const usual = longestStep > 1 ? stepOf(rows) : 1;
  refuseIf(rows.length >= ROWS_FOR_STEP && whyTooSlow(usual));
  let step = usual >= 1 && usual <= longestStep ? usual : 1;
  const bySecond = [];
  rows.forEach((row, i) => {
    const distance = (rows[i + 1]?.at ?? until) - row.at;
    if (distance <= longestStep && rows[i + ROWS_FOR_STEP]?.at === row.at + distance * ROWS_FOR_STEP) step = distance;
    if (!isValidRow(row) && !isFlaggedRow(row)) return;
    for (let held = 0; held < step && held < distance; held++) bySecond[row.at - start + held] = row;
  });
  return bySecond;
}

function trackOfRows(bySecond, { places }) {
  const track = createTrack(bySecond.length);
  for (const name of COLUMNS.filter((one) => one === 'flags' || one in places)) {
    const column = track[name];
    bySecond.forEach((row, second) => (column[second] = row.run.track[name][row.index]));
  }
  return track;
}

/** The file's own offsets win. UTC is no local time, so a column that is named for it is shown by the phone's zone. */
function timesOf(rows, { startedAt, seconds }, { isUtc }, zoneOffsetAt) {
  const offsetOf = ({ run }) => (isUtc ? null : run.offset);
  const span = { startedAt, seconds, utcOffset: offsetOf(rows[0]) ?? zoneOffsetAt(startedAt) };
  const changed = rows.find((row) => (offsetOf(row) ?? span.utcOffset) !== span.utcOffset);
  const inFile = changed?.at < startedAt / 1000 + seconds && { at: changed.at * 1000, offset: changed.run.offset };
  return { ...span, clockChange: inFile || findClockChange(span, zoneOffsetAt) };
}

/** A recording can begin with a gap. One too long to have been waited for means that rows were cut from the file. */
const gapBefore = ({ run, index }) =>
  index === run.from && run.elapsed > 0 && run.elapsed < breakSecondsAfter(0) ? Math.floor(run.elapsed) : 0;

/**
 * Cuts the rows that it is given into sessions, as `{ startedAt, seconds, utcOffset, clockChange, kind, track }`. Our own
 * keep their gaps and flagged ends. Others also end where a recording would, and have a valid sample at each end.
 */
export function createSessionCutter(layout, zoneOffsetAt) {
  const isOwn = layout.source === THIS_APP;
  const longestStep = isOwn ? 1 : LONGEST_STEP;
  const sessions = [];
  // Until a session's end shows its step, `pace` stands in for that.
  let [rows, pace, lastValid] = [[], 1, 0];

  function joins({ at, run }) {
    const second = at - rows[0].at;
    const distance = at - rows[rows.length - 1].at;
    if (distance < 0 || run.session !== rows[0].run.session) return false;
    if (distance <= longestStep) pace = distance;
    return second + pace - 1 <= LAST_SECOND.spot && (isOwn || second <= lastValid + breakSecondsAfter(lastValid));
  }

  function close(nextAt) {
    const start = rows[0].at - (isOwn ? gapBefore(rows[0]) : 0);
    const until = Math.min(nextAt > rows.at(-1).at ? nextAt : Infinity, start + LAST_SECOND.spot + 1);
    const bySecond = rowsBySecond(rows, start, until, longestStep);
    if (!isOwn) bySecond.length = bySecond.findLastIndex((row) => row && isValidRow(row)) + 1;
    const track = trackOfRows(bySecond, layout);
    const times = timesOf(rows, { startedAt: start * 1000, seconds: track.seconds }, layout, zoneOffsetAt);
    sessions.push({ ...times, kind: rows[0].run.kind, track });
    rows = [];
  }

  return {
    add(row) {
      if (rows.length > 0 && !joins(row)) close(row.at);
      const isValid = isValidRow(row);
      if (isValid || isOwn || rows.length > 0) rows.push(row);
      if (isValid) lastValid = row.at - rows[0].at + pace - 1;
    },

    finish() {
      if (rows.length > 0) close(Infinity);
      return sessions;
    },
  };
}
