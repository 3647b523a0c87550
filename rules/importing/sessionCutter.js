import { MIN_VALID_SAMPLES } from '../readings';
import { setSample } from '../samples/track';
import { LAST_SECOND, breakSecondsAfter } from '../sessionEnd';
import { findClockChange } from '../time';
import { createInstantFinder } from './instants';
import { DAY_SECONDS } from './stamps';

/**
 * Cuts a file's runs into sessions, by the rules that end a recording. Each goes to `onSession` as `{ place, startedAt,
 * seconds, utcOffset, clockChange, isRecovery, has, track }`, where `place` counts the file's sessions.
 * `trackFor(place)` gives the track to fill, or nothing if only the outline is wanted.
 */
export function createSessionCutter({ step, order, zoneOffsetAt, trackFor, onSession }) {
  const instantOf = createInstantFinder(zoneOffsetAt);
  const leftOut = { backwardRows: 0, shortSessions: 0 };
  let [open, place] = [null, 0];
  // A row waits for the next, which says how long it stands.
  let [heldAt, heldReading, heldRun] = [-Infinity, null, null];
  let sessionCell = null;

  function close() {
    if (!open) return;
    const { start, lastValid, validCount, fileOffset, fileChange, ...facts } = open;
    open = null;
    if (validCount < MIN_VALID_SAMPLES) {
      leftOut.shortSessions += 1;
      return;
    }
    const startedAt = start * 1000;
    const span = { startedAt, seconds: lastValid + 1, utcOffset: fileOffset ?? zoneOffsetAt(startedAt) };
    onSession({ ...facts, ...span, clockChange: fileChange ?? findClockChange(span, zoneOffsetAt) });
  }

  function begin(start, { offset, isRecovery }) {
    close();
    const session = { place, track: trackFor(place), isRecovery, has: { rrp: false, pvi: false } };
    open = { ...session, start, lastValid: 0, validCount: 0, fileOffset: offset, fileChange: null };
    place += 1;
  }

  function fill(from, to, reading, run) {
    if (reading.isValid) {
      const lastJoining = open && Math.min(LAST_SECOND.spot, open.lastValid + breakSecondsAfter(open.lastValid));
      if (!open || from - open.start > lastJoining) begin(from, run);
      const cut = open.start + LAST_SECOND.spot + 1;
      if (to > cut) {
        fill(from, cut, reading, run);
        return fill(cut, to, reading, run);
      }
      open.lastValid = to - 1 - open.start;
      open.validCount += to - from;
      open.has.rrp ||= reading.rrp !== null;
      open.has.pvi ||= reading.pvi !== null;
    }
    if (!open) return;
    if (run.offset !== open.fileOffset && run.offset !== null)
      open.fileChange ??= { at: from * 1000, offset: run.offset };
    const { track, start } = open;
    // The track ends at the last valid sample, and flagged ones after that are dropped.
    if (track)
      for (let second = from - start; second < to - start && second < track.seconds; second++)
        setSample(track, second, reading);
  }

  function release(nextAt) {
    if (heldReading) fill(heldAt, Math.min(nextAt, heldAt + step), heldReading, heldRun);
    heldReading = null;
  }

  return {
    add(run) {
      const { date, offset, clocks, readings } = run;
      const midnight = date[order] * DAY_SECONDS;
      // Sessions, and files that were joined, can come in any order.
      let isAnother = run.session !== sessionCell;
      let mayGoBack = run.followsHeading;
      sessionCell = run.session;

      for (let i = 0; i < clocks.length; i++) {
        const at = offset === null ? instantOf(midnight + clocks[i]) : midnight + clocks[i] - offset * 60;
        if (at > heldAt) release(at);
        else if (isAnother || (mayGoBack && at < heldAt)) {
          release(Infinity);
          isAnother = true;
        } else {
          leftOut.backwardRows += 1;
          continue;
        }
        if (isAnother) close();
        isAnother = mayGoBack = false;
        heldAt = at;
        heldReading = readings[i];
        heldRun = run;
      }
    },

    /** Gives what was left out: `{ backwardRows, shortSessions }`. */
    finish() {
      release(Infinity);
      close();
      return leftOut;
    },
  };
}
