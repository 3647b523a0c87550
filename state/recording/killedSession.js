import { canBeSaved } from '../../rules/recording/sessionEnd';
import { createTrackBuilder } from '../../rules/recording/trackBuilder';

const NOTHING_TO_WRITE = { isEmpty: () => true, pause() {}, resume() {} };

/** A recording that a killed app left in the database, up to its last valid sample. */
async function reopenSession(database, session) {
  const { arrivals, isDamaged } = await database.recordings.read(session.id);
  const builder = createTrackBuilder(session);
  arrivals.forEach(builder.add);
  const finished = builder.finish({ keepsTail: false });
  return {
    session: { ...session, seconds: finished.track.seconds, isDamaged },
    queue: NOTHING_TO_WRITE,
    elapsed: () => 0,
    finish: () => ({ ...finished, isBroken: finished.isOver }),
  };
}

/** A session that can never be saved is also removed at the next launch, so a failure here loses nothing. */
export const removeUnusable = (database, { id }) => database.erasing.removeSession(id).catch(() => {});

/** Gives the `leftovers` to offer. Tests, and recordings that are too short, are removed, and `outcome` says so. */
export async function recoverKilledSessions(database) {
  const leftovers = [];
  let outcome = null;
  for (const session of await database.recordings.unfinished()) {
    const leftover = session.type !== 'recovery' && (await reopenSession(database, session));
    if (leftover && canBeSaved(leftover.finish())) {
      leftovers.push(leftover);
    } else {
      await removeUnusable(database, session);
      outcome = leftover
        ? { type: 'spot', kind: 'invalid', validCount: leftover.finish().validCount }
        : { type: 'recovery', kind: 'killed' };
    }
  }
  return { leftovers, outcome };
}
