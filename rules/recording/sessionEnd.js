import { MIN_VALID_SAMPLES } from '../samples/readings';
import { LAST_TEST_SECOND } from './recovery';

export const LAST_SECOND = { spot: 24 * 3600 - 1, recovery: LAST_TEST_SECOND };
/** A timed reading lasts its `least`, and then up to its `most` while it waits for PVI. */
export const TIMED_SECONDS = { least: 60, most: 180 };
/** Stop keeps the flagged samples after the last valid one only if they reach no further than this. */
export const KEPT_TAIL_SECONDS = 60;

const FIRST_SAMPLE_WAIT_SECONDS = 60;
const TIMED_BREAK_SECONDS = 5;
const SHORT_BREAK_SECONDS = 5 * 60;
const LONG_BREAK_SECONDS = 60 * 60;
const LONG_BREAK_FROM_SECONDS = 10 * 60;

/**
 * How long a recording waits after a valid sample for the next. The next finger may be someone else's, but a walk to
 * the bathroom must not end a night.
 */
export const breakSecondsAfter = (lastValid) =>
  lastValid + 1 >= LONG_BREAK_FROM_SECONDS ? LONG_BREAK_SECONDS : SHORT_BREAK_SECONDS;

/**
 * Where a session must end, given the tally of its samples so far: at its `lastSecond`, or once `breakSeconds` have
 * passed since the last valid one. A timed reading counts from its first valid sample.
 */
export function endOf({ type, isTimed }, { firstValid, lastValid, expectsPvi, pviSettled }) {
  if (!isTimed) return { lastSecond: LAST_SECOND[type], breakSeconds: breakSecondsAfter(lastValid) };
  const { least, most } = TIMED_SECONDS;
  if (firstValid < 0) return { lastSecond: FIRST_SAMPLE_WAIT_SECONDS + most, breakSeconds: FIRST_SAMPLE_WAIT_SECONDS };
  const seconds = expectsPvi && pviSettled < 0 ? most : least;
  return { lastSecond: Math.max(firstValid + seconds - 1, pviSettled), breakSeconds: TIMED_BREAK_SECONDS };
}

/**
 * From the recorder's state and a finished session: whether a recording stopped `atLimit`, why a timed reading was
 * `cutShort` if not by the user, whether it `gaveUp` with no valid sample, and whether its sensor gives PVI.
 */
export function howItEnded({ phase, because, session }, { track, expectsPvi, isBroken, ...finished }) {
  if (!session.isTimed) return { expectsPvi, atLimit: finished.isComplete };
  const cause = isBroken && phase !== 'interrupted' ? finished.gapCause : because;
  const cutShort = track.seconds < TIMED_SECONDS.least ? cause : null;
  return { expectsPvi, cutShort, gaveUp: isBroken && finished.validCount === 0 };
}

export const canBeSaved = ({ validCount, recovery }) =>
  recovery ? !recovery.problem : validCount >= MIN_VALID_SAMPLES;
