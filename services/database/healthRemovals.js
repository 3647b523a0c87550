export const WAITING = "sync_state IN ('pending', 'failed')";

// A removal is not due while its session is waiting to be written again, since that write will cancel it.
const DUE = `health_removals WHERE NOT EXISTS (SELECT 1 FROM sessions WHERE id = session_id AND ${WAITING})`;
// Those that may still have records there.
const OUTSTANDING = `${DUE} AND NOT cleared AND tried_parameters != '[]'`;

/**
 * Adds the records for `keys` to the session's removal. They were last written at `lastWriteAt`. One that `isWhole`
 * removes all of the session's records, known or not. A restored session may have records that were written after its
 * backup was made.
 */
export async function queueRemoval(db, id, { keys, lastWriteAt, isWhole }) {
  const row = await db.getFirstAsync('SELECT tried_parameters AS tried FROM health_removals WHERE session_id = ?', [
    id,
  ]);
  const tried = new Set([...JSON.parse(row?.tried ?? '[]'), ...keys]);
  await db.runAsync(
    `INSERT INTO health_removals (session_id, tried_parameters, last_write_at, is_whole) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET tried_parameters = excluded.tried_parameters, cleared = 0,
       is_whole = is_whole OR excluded.is_whole, last_write_at = max(last_write_at, excluded.last_write_at)`,
    [id, JSON.stringify([...tried]), lastWriteAt, isWhole],
  );
}

/** Cancels the session's removal, and gives the keys that it had. */
export async function dropRemoval(db, id) {
  const [row] = await db.getAllAsync('DELETE FROM health_removals WHERE session_id = ? RETURNING tried_parameters', [
    id,
  ]);
  return JSON.parse(row?.tried_parameters ?? '[]');
}

/**
 * Records that wait to be taken out of the health store. A `cleared` removal has worked, and stays in the queue to be
 * repeated in case a write lands late.
 */
export const healthRemovals = (connection) => ({
  waiting: () => connection.all(`SELECT session_id AS id, attempts FROM ${DUE}`),

  count: async () => (await connection.first(`SELECT count(*) AS count FROM ${OUTSTANDING}`)).count,

  has: async (id) => Boolean(await connection.first(`SELECT 1 FROM ${OUTSTANDING} AND session_id = ?`, id)),

  /** When the store was last handed a removal for this session that it did not answer. */
  calledAt: async (id) =>
    (await connection.first('SELECT called_at FROM health_removals WHERE session_id = ?', id))?.called_at,

  /** Notes a call before it is made. Gives the removal as it stood. */
  begin: (id, now) =>
    connection.unannounced.transaction(async (db) => {
      const row = await db.getFirstAsync(
        `SELECT tried_parameters AS tried, last_write_at AS lastWriteAt, called_at AS calledAt, is_whole AS isWhole
         FROM ${DUE} AND session_id = ?`,
        [id],
      );
      if (!row) return null;
      await db.runAsync('UPDATE health_removals SET called_at = ?, attempts = attempts + 1 WHERE session_id = ?', [
        now,
        id,
      ]);
      return { ...row, tried: JSON.parse(row.tried) };
    }),

  /** The removal stays in the queue, whether or not it `isCleared`. */
  noteTry: (id, { isCleared, calledAt }) =>
    connection.run(
      'UPDATE health_removals SET cleared = cleared OR ?, called_at = ? WHERE session_id = ?',
      isCleared,
      calledAt,
      id,
    ),

  finish: (id) => connection.transaction((db) => dropRemoval(db, id)),
});
