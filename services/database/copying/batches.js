import { countSamples } from '../../../rules/samples/summariser';
import { describeLost } from './salvage';

// A batch is one transaction, so it is what a recording's write may have to wait for.
const SECONDS_A_BATCH = 25_000;
const SECONDS_FOR_ROW = 60;

const costOf = ({ recordedSeconds }) => recordedSeconds + SECONDS_FOR_ROW;

/**
 * Hands `task` what `source.readSamples` gives for a few of `sessions` at a time. Gives those that are damaged. One
 * `isPartial` if some of its samples are left. With none, `task` gets it only if it `hasFigures`.
 * `onProgress(share)` comes before each batch, and may throw to stop.
 */
export async function forEachBatch(source, sessions, onProgress, task) {
  const total = sessions.reduce((sum, session) => sum + costOf(session), 0);
  const damaged = [];

  function isWorthKeeping({ session, isWhole, track }) {
    if (isWhole) return true;
    const [isPartial, hasFigures] = [countSamples(track()).validCount > 0, session.cells !== null];
    damaged.push({ ...describeLost(session), isPartial, hasFigures });
    return isPartial || hasFigures;
  }

  for (let [from, to, done] = [0, 0, 0]; from < sessions.length; from = to) {
    onProgress(done / total);
    for (const limit = done + SECONDS_A_BATCH; to < sessions.length && done < limit; to++) done += costOf(sessions[to]);
    await task((await source.readSamples(sessions.slice(from, to))).filter(isWorthKeeping));
  }
  return damaged;
}
