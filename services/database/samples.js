import { partOf } from '../../rules/sessions/trim';
import { readTrack } from './pieces';
import { findSession } from './sessionRows';

const TOUCH_PIECES =
  'SELECT total(length(hex(bytes))) FROM pieces WHERE session = (SELECT key FROM sessions WHERE id = ?)';

/** The one way to a saved session's samples. */
export const sampleReader = (connection) => ({
  /** The track of the part that the session keeps, or of the `whole` recording. */
  async read(sessionId, { whole } = {}) {
    const track = await connection.enqueue(async (db) => {
      const session = await findSession(db, sessionId);
      return readTrack(db, session, whole ? undefined : partOf(session));
    });
    // If SQLite itself cannot read the pieces, this meets that and starts a repair, which may find more of them.
    if (track.damaged.length > 0) connection.first(TOUCH_PIECES, sessionId).catch(() => {});
    return track;
  },
});
