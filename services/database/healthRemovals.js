import { WAITING } from './syncQueue';

// A session that waits to be written again has its removal held back, as that write will cancel it.
const DUE = `health_removals WHERE NOT EXISTS (SELECT 1 FROM sessions WHERE id = session_id AND ${WAITING})`;
// Those that may still have records there.
const OUTSTANDING = `${DUE} AND NOT cleared AND tried_parameters != '[]'`;

/** From here on the session answers for no record in the store. One that a restore brought back as synced is not. */
const disown = (db, sessionId) =>
  db.runAsync(
    `UPDATE sessions SET sync_state = iif(${WAITING}, sync_state, 'off'), synced_parameters = '[]', tried_parameters = '[]'
     WHERE id = ?`,
    [sessionId],
  );

/** A step for the transaction that deletes or moves the session, so that a kill cannot come between the two. */
export const removalOf = (sessionId) => async (db) => {
  await db.runAsync(
    `INSERT OR IGNORE INTO health_removals (session_id, tried_parameters, last_write_at)
     SELECT id, tried_parameters, sync_version FROM sessions WHERE id = ?`,
    [sessionId],
  );
  await disown(db, sessionId);
};

/** Records that wait to be taken out of the health store. One that is `cleared` only waits for a last look. */
export const healthRemovals = (connection) => ({
  removalOf,

  async waiting() {
    const rows = await connection.all(
      `SELECT session_id AS id, tried_parameters AS tried, last_write_at AS lastWriteAt, attempts FROM ${DUE}`,
    );
    return rows.map((row) => ({ ...row, tried: JSON.parse(row.tried) }));
  },

  count: async () => (await connection.first(`SELECT count(*) AS count FROM ${OUTSTANDING}`)).count,

  has: async (id) => Boolean(await connection.first(`SELECT 1 FROM ${OUTSTANDING} AND session_id = ?`, id)),

  noteFailure: (id) =>
    connection.unseen.run('UPDATE health_removals SET attempts = attempts + 1 WHERE session_id = ?', id),

  /** The records are gone. Unless that is `final`, the removal stays in the queue. */
  settle: (id, { final }) =>
    connection.transaction(async (db) => {
      await db.runAsync(
        final
          ? 'DELETE FROM health_removals WHERE session_id = ?'
          : 'UPDATE health_removals SET cleared = 1, attempts = attempts + 1 WHERE session_id = ?',
        [id],
      );
      await disown(db, id);
    }),
});
