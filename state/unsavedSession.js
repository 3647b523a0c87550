import { MIN_VALID_SAMPLES, isValidSample } from '../rules/readings';
import { LAST_TEST_SECOND } from '../rules/recovery';
import { createSampler } from '../rules/sampling';
import { createSummariser } from '../rules/summariser';

const LAST_SECOND = { spot: 24 * 3600 - 1, recovery: LAST_TEST_SECOND };
const RETRY_MS = 1000;

// The data of one unsaved session: `finish()` gives `{ results, samples, testSamples }`, where `samples` are those
// that may not be written yet, `release()` ends its writing, and `resume()` takes it up again.

/** A session that is being recorded. Each sample is written as it comes, and held until that has succeeded. */
export function startUnsavedSession({ session, writer, clock, onWrite }) {
  const origin = clock.steady();
  const lastSecond = LAST_SECOND[session.type];
  const summariser = createSummariser();
  const testSamples = [];
  // The database is behind from the second `unwrittenFrom` on. Settled samples are `held` until it has them.
  let unwrittenFrom = Infinity;
  let held = [];
  let writing = false;
  let released = false;
  let retryAt = 0;
  let cancelRetry = null;

  const elapsed = () => clock.steady() - origin;

  const sampler = createSampler((sample) => {
    if (sample.second > lastSecond) return;
    summariser.add(sample);
    held.push(sample);
    if (session.type === 'recovery') testSamples.push(sample);
  });

  async function write() {
    if (writing || released || unwrittenFrom === Infinity) return;
    cancelRetry?.();
    writing = true;
    const from = unwrittenFrom;
    unwrittenFrom = Infinity;
    let failure = null;
    try {
      await writer.append([...held, ...sampler.movable()].filter(({ second }) => second >= from));
      // More may have come, or moved, meanwhile.
      held = held.filter(({ second }) => second >= unwrittenFrom);
    } catch (error) {
      unwrittenFrom = Math.min(unwrittenFrom, from);
      failure = error;
    }
    writing = false;
    if (released) return;
    onWrite(failure);
    if (!failure) return write();
    // The wait grows with the backlog, so that hours of a full disk cost no more each second than minutes do.
    const wait = RETRY_MS + held.length;
    retryAt = clock.steady() + wait;
    cancelRetry = clock.after(wait, write);
  }

  return {
    elapsed,
    lastSecond,
    isComplete: () => sampler.settledThrough() >= lastSecond && elapsed() >= lastSecond * 1000,
    startLink: () => sampler.startLink(elapsed()),

    add(reading) {
      unwrittenFrom = Math.min(unwrittenFrom, sampler.place(reading, elapsed()));
      if (clock.steady() >= retryAt) write();
    },

    finish() {
      sampler.settleAll();
      return { results: summariser.result(), samples: held, testSamples };
    },

    release() {
      released = true;
      cancelRetry?.();
    },

    resume() {
      released = false;
      write();
    },
  };
}

/** Reads a stored session only as far as it takes to know whether it has enough valid samples to be saved. */
export async function countValidSamples(database, sessionId) {
  let count = 0;
  await database.samples.readPages(sessionId, (samples) => {
    count += samples.filter(isValidSample).length;
    return count < MIN_VALID_SAMPLES;
  });
  return count;
}

/** The results of a session's stored samples. A killed one may hold some from past the limit, which are left out. */
export async function summariseStoredSamples(database, sessionId) {
  const summariser = createSummariser();
  await database.samples.readPages(sessionId, (samples) => {
    for (const sample of samples) if (sample.second <= LAST_SECOND.spot) summariser.add(sample);
  });
  return summariser.result();
}

/** A session that a killed app left in the database. */
export function reopenUnsavedSession({ session, database }) {
  return {
    finish: async () => ({ results: await summariseStoredSamples(database, session.id), samples: [] }),
    release() {},
    resume() {},
  };
}
