import { PARAMETER } from '../parameters';
import { counts, hasRrpOrPvi, isValidSample } from '../samples/readings';
import { createTrack, samplesOf, setSample, sliceTrack } from '../samples/track';
import { SECOND_MS } from './pace';
import { recoveryResult } from './recovery';
import { createSampler } from './sampler';
import { KEPT_TAIL_SECONDS, endOf } from './sessionEnd';

// PVI has settled once a session holds this many samples of it with high confidence.
const SETTLED_PVI_SAMPLES = 15;

/**
 * Turns what arrived during a session into its samples. An *arrival* is `{ at, reading }`, in whole milliseconds from
 * the start, and one with no reading marks where a link was lost or made. The samples follow from the arrivals alone,
 * so those that were stored before a kill give the same as a Stop would have.
 */
export function createTrackBuilder(session) {
  // The tally of the samples whose seconds are certain. Its first four are seconds, or -1 until there is one.
  const settled = {
    firstValid: -1,
    lastValid: -1,
    lastKept: -1,
    pviSettled: -1,
    validCount: 0,
    pviCount: 0,
    expectsPvi: session.expectsPvi,
    isOver: false,
  };
  const track = createTrack(endOf(session, settled).lastSecond + 1);
  let linkChangedAt = -Infinity;

  /** Counts a sample into `tally`, and gives whether it belongs to the session. */
  function take(tally, reading, second) {
    const { lastSecond, breakSeconds } = endOf(session, tally);
    tally.isOver = second > Math.min(lastSecond, tally.lastValid + breakSeconds);
    if (tally.isOver) return false;
    tally.lastKept = second;
    if (isValidSample(reading)) {
      if (tally.firstValid < 0) tally.firstValid = second;
      tally.lastValid = second;
      tally.validCount += 1;
    }
    tally.expectsPvi ||= hasRrpOrPvi(reading);
    if (counts(reading, PARAMETER.pvi) && ++tally.pviCount === SETTLED_PVI_SAMPLES) tally.pviSettled = second;
    // This sample may have moved the end.
    tally.isOver = second === endOf(session, tally).lastSecond;
    return true;
  }

  function whyNoMore({ lastValid, lastKept }) {
    // A sample's second can lie a little after its arrival.
    if (linkChangedAt > (lastValid - 1) * SECOND_MS) return 'disconnected';
    return lastKept > lastValid ? 'poorSignal' : 'silent';
  }

  const keep = (tally, reading, second) => take(tally, reading, second) && setSample(track, second, reading);
  const sampler = createSampler({
    onSettled: (reading, second) => keep(settled, reading, second),
    breakMs: () => endOf(session, settled).breakSeconds * SECOND_MS,
  });

  return {
    unaccountedFor: sampler.unaccountedFor,

    add({ at, reading }) {
      if (reading) return sampler.add(reading, at);
      linkChangedAt = at;
      sampler.changeLink(at);
    },

    /** Whether the end is certain, whatever may still arrive. */
    isOver: () => settled.isOver,

    /** How the session would stand if nothing more arrived: its tally, and where it must end. */
    outlook() {
      const tally = { ...settled };
      for (const { reading, second } of sampler.rest()) take(tally, reading, second);
      return { ...tally, ...endOf(session, tally) };
    },

    /**
     * Nothing is added after this. Gives the session's `track`, the moment at which that `startedAt`, its tally, a
     * test's `recovery`, and as `gapCause` why no valid sample followed the last. With `keepsTail`, a few flagged
     * samples can follow that one.
     */
    finish({ keepsTail }) {
      const tally = { ...settled };
      for (const { reading, second } of sampler.rest()) keep(tally, reading, second);
      const { firstValid, lastValid, lastKept } = tally;
      const first = session.isTimed ? Math.max(0, firstValid) : 0;
      const last = keepsTail && lastKept - lastValid <= KEPT_TAIL_SECONDS ? lastKept : lastValid;
      const kept = sliceTrack(track, first, last + 1);
      const recovery = session.type === 'recovery' ? recoveryResult(samplesOf(kept)) : null;
      const startedAt = session.startedAt + first * SECOND_MS;
      return { ...tally, track: kept, startedAt, recovery, gapCause: whyNoMore(tally) };
    },
  };
}
