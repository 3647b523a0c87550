import { unlessDamaged } from '../../rules/errors';
import { LAST_SECOND, canBeSaved, createTrimmingSummariser } from '../../rules/sessionEnd';

async function summarise(database, { id }) {
  const summariser = createTrimmingSummariser();
  for (const sample of await database.recordings.samplesOf(id))
    if (sample.second <= LAST_SECOND.spot) summariser.add(sample);
  return summariser.result();
}

/**
 * A recording that a killed app left in the database, up to its last valid sample. Where some of it is damaged,
 * its `results` are null, and saving it keeps what can still be read.
 */
async function reopenSession(database, session) {
  const known = await unlessDamaged(summarise(database, session));
  return {
    session: { ...session, seconds: known?.seconds, isDamaged: !known },
    results: known,
    elapsed: () => 0,
    stop() {},
    release() {},
    resume() {},

    async finish() {
      const results = known ?? (await summarise(database, session));
      const save = () => database.recordings.writerFor(session).save({ samples: [], results });
      return { results, recovery: null, save };
    },
  };
}

/** A session that can never be saved is also removed at the next launch, so a failure here loses nothing. */
export const removeUnusable = (database, { id }) => database.erasing.removeSession(id).catch(() => {});

/** Gives the `leftovers` to offer. Tests, and recordings that are too short, are removed, and `outcome` says so. */
export async function recoverKilledSessions(database) {
  const leftovers = [];
  let outcome = null;
  for (const session of await database.recordings.unfinished()) {
    const { type } = session;
    const leftover = type === 'spot' && (await reopenSession(database, session));
    if (leftover && (!leftover.results || canBeSaved(leftover))) {
      leftovers.push(leftover);
    } else {
      await removeUnusable(database, session);
      outcome = leftover
        ? { type, kind: 'invalid', validCount: leftover.results.validCount }
        : { type, kind: 'killed' };
    }
  }
  return { leftovers, outcome };
}
