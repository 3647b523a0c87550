import { isValidSample } from '../samples/readings';
import { createTrack, samplesOf, setSample, sliceTrack } from '../samples/track';
import { SECOND_MS } from './pace';
import { recoveryResult } from './recovery';
import { createSampler } from './sampler';
import { KEPT_TAIL_SECONDS, endOf } from './sessionEnd';

/**
 * Turns what arrived during a session into its samples. An *arrival* is `{ at, reading }`, in whole milliseconds from
 * the start, and one with no reading marks where a link was lost or made. The samples follow from the arrivals alone,
 * so those that were stored before a kill give the same as a Stop would have.
 */
export function createTrackBuilder(session) {
  const settled = { firstValid: -1, lastValid: -1, lastKept: -1, validCount: 0, isOver: false };
  const track = createTrack(endOf(session, settled).lastSecond + 1);

  /** Counts a sample into `tally`, and gives whether it belongs to the session. */
  function take(tally, reading, second) {
    const { lastSecond, breakSeconds } = endOf(session, tally);
    const belongs = second <= lastSecond && second <= tally.lastValid + breakSeconds;
    if (!belongs || second === lastSecond) tally.isOver = true;
    if (!belongs) return false;
    tally.lastKept = second;
    if (isValidSample(reading)) {
      if (tally.firstValid < 0) tally.firstValid = second;
      tally.lastValid = second;
      tally.validCount += 1;
    }
    return true;
  }

  const keep = (tally) => (reading, second) => take(tally, reading, second) && setSample(track, second, reading);
  const sampler = createSampler({
    onSettled: keep(settled),
    breakMs: () => endOf(session, settled).breakSeconds * SECOND_MS,
  });

  return {
    add: ({ at, reading }) => (reading ? sampler.add(reading, at) : sampler.changeLink(at)),
    unaccountedFor: sampler.unaccountedFor,

    /** Whether the end is certain, whatever may still arrive. */
    isOver: () => settled.isOver,

    /** How the session would stand if nothing more arrived: its tally, and where it must end. */
    outlook() {
      const tally = { ...settled };
      for (const { reading, second } of sampler.rest()) take(tally, reading, second);
      return { ...tally, ...endOf(session, tally) };
    },

    /**
     * Nothing is added after this. Gives the session's `track`, the moment at which that `startedAt`, its `validCount`
     * and a test's `recovery`. With `keepsTail`, a few flagged samples can follow the last valid one.
     */
    finish({ keepsTail }) {
      const tally = { ...settled };
      for (const { reading, second } of sampler.rest()) keep(tally)(reading, second);
      const { firstValid, lastValid, lastKept, validCount } = tally;
      const first = session.isTimed ? Math.max(0, firstValid) : 0;
      const last = keepsTail && lastKept - lastValid <= KEPT_TAIL_SECONDS ? lastKept : lastValid;
      const kept = sliceTrack(track, first, last + 1);
      const recovery = session.type === 'recovery' ? recoveryResult(samplesOf(kept)) : null;
      return { track: kept, startedAt: session.startedAt + first * SECOND_MS, validCount, recovery };
    },
  };
}
