import { MIN_VALID_SAMPLES } from '../samples/readings';
import { LAST_TEST_SECOND } from './recovery';

export const LAST_SECOND = { spot: 24 * 3600 - 1, recovery: LAST_TEST_SECOND };
export const MINUTE_SECONDS = 60;
export const TIMED_BREAK_SECONDS = 5;
/** Stop keeps the flagged samples after the last valid one only if they reach no further than this. */
export const KEPT_TAIL_SECONDS = 60;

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
 * Where a session must end, given the seconds of its first and last valid sample so far, or -1 for none: at its
 * `lastSecond`, or once `breakSeconds` have passed since the last valid one.
 */
export function endOf({ type, isTimed }, { firstValid, lastValid }) {
  if (!isTimed) return { lastSecond: LAST_SECOND[type], breakSeconds: breakSecondsAfter(lastValid) };
  // A timed reading waits up to a minute for its first valid sample, and counts from there.
  if (firstValid < 0) return { lastSecond: 2 * MINUTE_SECONDS, breakSeconds: MINUTE_SECONDS };
  return { lastSecond: firstValid + MINUTE_SECONDS - 1, breakSeconds: TIMED_BREAK_SECONDS };
}

export const canBeSaved = ({ validCount, recovery }) =>
  recovery ? !recovery.problem : validCount >= MIN_VALID_SAMPLES;
