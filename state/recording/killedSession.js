import { isDamage } from '../../rules/errors';
import { LAST_SECOND, createTrimmingSummariser } from '../../rules/sessionEnd';

async function summarise(database, { id }) {
  const summariser = createTrimmingSummariser();
  await database.samples.readPages(id, (samples) => {
    for (const sample of samples) if (sample.second <= LAST_SECOND.spot) summariser.add(sample);
  });
  return summariser.result();
}

const unlessDamaged = (reading) => reading.catch((error) => (isDamage(error) ? null : Promise.reject(error)));

/**
 * A recording that a killed app left in the database, up to its last valid sample. Where some of it is damaged,
 * its `results` are null, and saving it keeps what can still be read.
 */
export async function reopenSession({ session, database }) {
  const known = await unlessDamaged(summarise(database, session));
  return {
    session: { ...session, seconds: known?.seconds, isDamaged: !known },
    results: known,
    elapsed: () => 0,
    stop() {},
    release() {},
    resume() {},

    async finish() {
      const results = known ?? (await database.erasure.despiteDamage(() => summarise(database, session)));
      const save = () => database.recordings.writerFor(session).save({ samples: [], results });
      return { results, recovery: null, save };
    },
  };
}
