import { secondsInDay } from 'date-fns/constants';
import { LAST_SECOND, breakSecondsAfter } from '../recording/sessionEnd';
import { MIN_VALID_SAMPLES } from '../samples/readings';
import { COLUMNS, hasSampleAt } from '../samples/track';
import { findClockChange } from '../text/time';
import { createInstantFinder } from './timeline';

/** Whether a valid sample still belongs to a session. Both are seconds from its start. */
const joinsRecording = (second, lastValid) =>
  second <= Math.min(LAST_SECOND.spot, lastValid + breakSecondsAfter(lastValid));

const columnsOf = (track) => COLUMNS.map((name) => track[name]);

/**
 * Cuts a file's runs into sessions, by the rules that end a recording. Each goes to `onSession` as `{ place, startedAt,
 * seconds, utcOffset, clockChange, isRecovery, track }`, where `place` counts the file's sessions. `trackFor(place)`
 * gives the track to fill, or nothing if only the outline is wanted.
 */
export function createSessionCutter({ step, order, zoneOffsetAt, trackFor, onSession }) {
  const instantOf = createInstantFinder(zoneOffsetAt);
  const leftOut = { backwardRows: 0, shortSessions: 0 };
  // Each row is held until the next one shows how many seconds it stands for. Times are Unix seconds.
  const held = { at: -Infinity, run: null, index: 0, columns: null };
  let [open, nextPlace] = [null, 0];

  function close() {
    if (open?.validCount >= MIN_VALID_SAMPLES) {
      const { place, track, start, lastValid, run, clockChange } = open;
      const startedAt = start * 1000;
      const span = { startedAt, seconds: lastValid + 1, utcOffset: run.offset ?? zoneOffsetAt(startedAt) };
      const facts = { place, track, isRecovery: run.isRecovery };
      const isChangedInFile = clockChange?.at <= startedAt + lastValid * 1000;
      onSession({
        ...facts,
        ...span,
        clockChange: isChangedInFile ? clockChange : findClockChange(span, zoneOffsetAt),
      });
    } else if (open) {
      leftOut.shortSessions += 1;
    }
    open = null;
  }

  function begin(start) {
    close();
    const [place, track] = [nextPlace, trackFor(nextPlace)];
    const columns = track && columnsOf(track);
    open = { place, track, columns, start, run: held.run, lastValid: 0, validCount: 0, clockChange: null };
    nextPlace += 1;
  }

  /** Copies the held row into the track. The track ends at the last valid sample, so any later ones are not copied. */
  function copyHeld(from, to) {
    const end = Math.min(to, open.track.seconds);
    for (let i = 0; i < COLUMNS.length; i++) {
      const column = open.columns[i];
      const value = held.columns[i][held.index];
      for (let second = from; second < end; second++) column[second] = value;
    }
  }

  function fill(from, to) {
    const { table, offset } = held.run;
    if (table.isValid[held.index]) {
      if (!open || !joinsRecording(from - open.start, open.lastValid)) begin(from);
      // A session's 24 hours can end within a row.
      if (to - from > 1 && !joinsRecording(to - 1 - open.start, from - open.start)) {
        fill(from, to - 1);
        return fill(to - 1, to);
      }
      open.lastValid = to - 1 - open.start;
      open.validCount += to - from;
    }
    if (!open) return;
    if (offset !== open.run.offset && offset !== null) open.clockChange ??= { at: from * 1000, offset };
    if (open.track && hasSampleAt(table.track, held.index)) copyHeld(from - open.start, to - open.start);
  }

  return {
    add(run) {
      const { date, offset, table } = run;
      const midnight = date[order] * secondsInDay;
      const columns = columnsOf(table.track);

      for (let index = run.from; index < run.to; index++) {
        const shown = midnight + table.clocks[index];
        const at = offset === null ? instantOf(shown) : shown - offset * 60;
        // Sessions, and files that were joined, can come in any order.
        const isAnother =
          index === run.from && held.run && (run.session !== held.run.session || (run.followsHeading && at < held.at));
        if (at <= held.at && !isAnother) {
          leftOut.backwardRows += 1;
          continue;
        }
        if (held.run) fill(held.at, at > held.at && at < held.at + step ? at : held.at + step);
        if (isAnother) close();
        held.at = at;
        held.run = run;
        held.index = index;
        held.columns = columns;
      }
    },

    /** Gives what was left out: `{ backwardRows, shortSessions }`. */
    finish() {
      fill(held.at, held.at + step);
      close();
      return leftOut;
    },
  };
}
