import { MIN_VALID_SAMPLES, isValidSample } from './readings';
import { LAST_TEST_SECOND } from './recovery';
import { LONG_SECONDS } from './sessionKinds';

export const LAST_SECOND = { spot: 24 * 3600 - 1, recovery: LAST_TEST_SECOND };
const SHORT_BREAK_SECONDS = 5 * 60;
const LONG_BREAK_SECONDS = 60 * 60;

/**
 * How long a recording waits after a valid sample for the next. The next finger may be someone else's, but a walk to
 * the bathroom must not end a night.
 */
export const breakSecondsAfter = (lastValid) =>
  lastValid + 1 >= LONG_SECONDS ? LONG_BREAK_SECONDS : SHORT_BREAK_SECONDS;

export const canBeSaved = ({ results, recovery }) =>
  recovery ? !recovery.problem : results.validCount >= MIN_VALID_SAMPLES;

/** A summariser that holds back the samples since the last valid one. They count only after `keepTail`. */
export function createTrimmingSummariser() {
  const results = { seconds: 0, validCount: 0 };
  const tail = [];
  const keepTail = () =>
    tail.splice(0).forEach((sample) => {
      results.seconds = sample.second + 1;
      if (isValidSample(sample)) results.validCount += 1;
    });

  function add(sample) {
    tail.push(sample);
    if (isValidSample(sample)) keepTail();
  }

  return { add, keepTail, result: () => results };
}
