import { partOf } from '../../rules/sessions/trim';
import { readTrack } from './pieces';
import { findSession } from './sessionRows';

const TOUCH_PIECES =
  'SELECT total(length(hex(bytes))) FROM pieces WHERE session = (SELECT key FROM sessions WHERE id = ?)';

/** The one way to a saved session's samples. */
export function sampleReader(connection) {
  /** A `session`, with the `track` of the part that it keeps, or of the `whole` recording. */
  async function readWithSession(sessionId, { whole } = {}) {
    const found = await connection.enqueue(async (db) => {
      const session = await findSession(db, sessionId);
      return { session, track: await readTrack(db, session, whole ? undefined : partOf(session)) };
    });
    // If SQLite itself cannot read the pieces, this meets that and starts a repair, which may find more of them.
    if (found.track.damaged.length > 0) connection.first(TOUCH_PIECES, sessionId).catch(() => {});
    return found;
  }

  return { readWithSession, read: async (sessionId, options) => (await readWithSession(sessionId, options)).track };
}
