// A batch is one step in the queue, so it is what a recording's write may have to wait for.
const SAMPLES_PER_BATCH = 20_000;
const SESSIONS_PER_BATCH = 100;

export const keysOf = (sessions) => JSON.stringify(sessions.map(({ key }) => key));

export const countSamples = (sessions) => sessions.reduce((sum, { sampleCount }) => sum + sampleCount, 0);

/** Hands whole sessions to `task`, a few at a time. `onProgress(share)` comes before each batch, and may throw. */
export async function inBatches(sessions, { onProgress, samplesPerBatch = SAMPLES_PER_BATCH }, task) {
  const total = countSamples(sessions);
  let done = 0;
  for (let next = 0; next < sessions.length;) {
    onProgress(done / total);
    const batch = [];
    const limit = done + samplesPerBatch;
    while (next < sessions.length && done < limit && batch.length < SESSIONS_PER_BATCH) {
      done += sessions[next].sampleCount;
      batch.push(sessions[next++]);
    }
    await task(batch);
  }
}
