// A batch is one transaction, so it is what a recording's write may have to wait for. A row costs as much as a piece.
const SECONDS_A_BATCH = 100_000;
const SECONDS_FOR_ROW = 1800;

const costOf = ({ recordedSeconds }) => recordedSeconds + SECONDS_FOR_ROW;

/**
 * Reads the tracks of another file's sessions, and hands `task` a few `[session, track]` at a time.
 * `onProgress(share)` comes before each session, and may throw to stop.
 */
export async function forEachBatch(source, sessions, onProgress, task) {
  const total = sessions.reduce((sum, session) => sum + costOf(session), 0);
  for (let [next, done] = [0, 0]; next < sessions.length;) {
    const batch = [];
    for (const limit = done + SECONDS_A_BATCH; next < sessions.length && done < limit; next++) {
      onProgress(done / total);
      batch.push([sessions[next], await source.readTrack(sessions[next])]);
      done += costOf(sessions[next]);
    }
    await task(batch);
  }
}
