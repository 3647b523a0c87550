import { countSamples } from '../../../rules/samples/summariser';

// A batch is one transaction, so it is what a recording's write may have to wait for.
const SECONDS_A_BATCH = 25_000;
const SECONDS_FOR_ROW = 400;

const costOf = ({ recordedSeconds }) => recordedSeconds + SECONDS_FOR_ROW;

/**
 * Describes a damaged session. `isPartial` means that some samples are left. With none, it is kept only if it
 * `hasFigures`.
 */
const lossOf = ({ id, profileId, startedAt, utcOffset, row }, track) => ({
  id,
  profileId,
  startedAt,
  utcOffset,
  isPartial: countSamples(track).validCount > 0,
  hasFigures: row !== null,
});

/**
 * Reads the tracks of another file's sessions, and hands `task` a few `[session, track]` at a time. Gives the losses of
 * those that are not whole. `onProgress(share)` comes before each session, and may throw to stop.
 */
export async function forEachBatch(source, sessions, onProgress, task) {
  const total = sessions.reduce((sum, session) => sum + costOf(session), 0);
  const losses = [];
  for (let [next, done] = [0, 0]; next < sessions.length;) {
    const batch = [];
    for (const limit = done + SECONDS_A_BATCH; next < sessions.length && done < limit; next++) {
      onProgress(done / total);
      const session = sessions[next];
      const track = await source.readTrack(session);
      const loss = !track.isWhole && lossOf(session, track);
      if (loss) losses.push(loss);
      if (!loss || loss.isPartial || loss.hasFigures) batch.push([session, track]);
      done += costOf(session);
    }
    await task(batch);
  }
  return losses;
}
