import { SELECT_SESSIONS, toSession } from './sessionRows';
import { addSession } from './sessionWrites';

const OF_LAST_IMPORT = 'WHERE profile_id = ? AND in_last_import';

export const importQueries = (connection) => ({
  /** When each of a profile's sessions was recorded, before any trim: `{ startedAt, seconds }`. */
  spansOf: (profileId) =>
    connection.all(
      'SELECT recorded_at AS startedAt, recorded_seconds AS seconds FROM sessions WHERE profile_id = ?',
      profileId,
    ),

  /** Adds sessions, each with its `track`, in one transaction. An import's first ones end the undo of the one before. */
  add: (profileId, sessions, { isFirst }) =>
    connection.transaction(async (db) => {
      if (isFirst) await db.runAsync(`UPDATE sessions SET in_last_import = 0 ${OF_LAST_IMPORT}`, [profileId]);
      const now = connection.clock.now();
      for (const { track, ...facts } of sessions) {
        const key = await addSession(db, { ...facts, profileId, deviceId: 'imported', type: 'spot' }, track);
        await db.runAsync('UPDATE sessions SET imported_at = ?, in_last_import = 1 WHERE key = ?', [now, key]);
      }
    }),

  /** The sessions of a profile's last import that have been neither moved nor deleted. */
  last: async (profileId) => (await connection.all(`${SELECT_SESSIONS} ${OF_LAST_IMPORT}`, profileId)).map(toSession),
});
