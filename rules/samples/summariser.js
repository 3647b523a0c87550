import { belowEachLimit } from '../limits/timeBelow';
import { PARAMETER, mapParameters } from '../parameters';
import { FAST_PULSE } from '../sessions/sessionKinds';
import { figuresOf, forEachValue, hasSampleAt, isValidAt } from './track';

/** `validSeconds` is the span up to the last valid sample. */
export function countSamples(track) {
  let [sampleCount, validCount, validSeconds] = [0, 0, 0];
  for (let second = 0; second < track.seconds; second++) {
    if (isValidAt(track, second)) {
      sampleCount += 1;
      validCount += 1;
      validSeconds = second + 1;
    } else if (hasSampleAt(track, second)) sampleCount += 1;
  }
  return { sampleCount, validCount, validSeconds };
}

function fastShareOf(track, pulse) {
  if (!pulse || pulse.max <= FAST_PULSE) return 0;
  let fast = 0;
  forEachValue(track, PARAMETER.pr, 'good', (_, value) => (fast += value > FAST_PULSE ? 1 : 0));
  return fast / pulse.count;
}

/** All that is known of a session without reading its samples again. `fastShare` is of its usable pulses. */
export function summarise(track) {
  const summary = mapParameters((parameter) => figuresOf(track, parameter));
  return {
    seconds: track.seconds,
    ...countSamples(track),
    summary,
    spo2Below: belowEachLimit(track),
    fastShare: fastShareOf(track, summary.pr),
  };
}
