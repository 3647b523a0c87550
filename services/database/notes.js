import { findSession } from './sessionRows';
import { wipeOldCopies } from './wiping';

export function noteTable(connection, { erase }) {
  /** A note of null clears it, which erases the old one. */
  const write = (transaction) => (sessionId, note) =>
    (note === null ? erase : transaction)(async (db) => {
      const { key, note: before } = await findSession(db, sessionId);
      if (note === before) return false;
      if (note === null) {
        await db.runAsync('DELETE FROM notes WHERE session = ?', [key]);
        await wipeOldCopies(db, ['notes']);
      } else await db.runAsync('REPLACE INTO notes VALUES (?, ?)', [key, note]);
      return true;
    });

  return {
    save: write(connection.transaction),

    /** Unannounced, so that the screen does not read all that it shows again for each letter. */
    keepWhileTyping: write(connection.unannounced.transaction),
  };
}
