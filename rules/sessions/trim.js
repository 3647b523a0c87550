import { MIN_VALID_SAMPLES } from '../samples/readings';
import { isValidAt } from '../samples/track';
import { LONG_SECONDS } from './sessionKinds';

// A *part* is the seconds of a recording from `from` to just before `to`. A trim keeps one, and hides the rest.

/**
 * A recovery test's result depends on its exact seconds, and a session with only five valid samples has none to spare.
 */
export const canTrim = ({ type, isTrimmed, validCount }) =>
  type !== 'recovery' && (isTrimmed || validCount > MIN_VALID_SAMPLES);

export function partOf({ startedAt, recordedAt, seconds }) {
  const from = (startedAt - recordedAt) / 1000;
  return { from, to: from + seconds };
}

/** The session with the times that it had before any trim. */
export const recordingOf = (session) => ({
  ...session,
  startedAt: session.recordedAt,
  utcOffset: session.recordedOffset,
  seconds: session.recordedSeconds,
  isLong: session.isLong || session.recordedSeconds >= LONG_SECONDS,
});

/** The part that a trim will really keep. Each end that is cut moves inwards to the nearest valid sample. */
export function keepablePart(track, wanted) {
  let [from, to] = [Math.max(0, wanted.from), Math.min(track.seconds, wanted.to)];
  if (from > 0) while (from < to && !isValidAt(track, from)) from++;
  if (to < track.seconds) while (to > from && !isValidAt(track, to - 1)) to--;
  return { from, to };
}

/** Why a part cannot be a session, or null. */
export function trimProblem(track, { from, to }) {
  // The stored figures still count the damaged part. New ones could not, and an undo would not bring them back.
  if (track.damaged.length > 0 && to - from < track.seconds) {
    return 'Part of this session is damaged, so it cannot be trimmed. Restoring a backup can mend it.';
  }
  let valid = 0;
  for (let second = from; second < to && valid < MIN_VALID_SAMPLES; second++) if (isValidAt(track, second)) valid++;
  return valid < MIN_VALID_SAMPLES ? `Keep at least ${MIN_VALID_SAMPLES} seconds with a good signal.` : null;
}
