export const WAITING = "sync_state IN ('pending', 'failed')";

const WAITING_SESSIONS = `sessions INDEXED BY sessions_waiting WHERE ${WAITING}`;

export const syncQueue = (connection) => ({
  /** Those tried least come first, so a session that keeps failing holds up no other. */
  async waiting() {
    const rows = await connection.all(`SELECT id FROM ${WAITING_SESSIONS} ORDER BY sync_attempts, key`);
    return rows.map(({ id }) => id);
  },

  count: () =>
    connection.first(`SELECT count(*) AS waiting, total(sync_state = 'failed') AS failed FROM ${WAITING_SESSIONS}`),

  /** Counts an attempt before it is made, and gives its number; null if the session no longer waits. */
  beginAttempt: (id) =>
    connection.unseen.transaction(async (db) => {
      await db.runAsync(`UPDATE sessions SET sync_attempts = sync_attempts + 1 WHERE id = ? AND ${WAITING}`, [id]);
      const row = await db.getFirstAsync(`SELECT sync_attempts FROM sessions WHERE id = ? AND ${WAITING}`, [id]);
      return row?.sync_attempts ?? null;
    }),

  settle: (id, state) => connection.run(`UPDATE sessions SET sync_state = ? WHERE id = ? AND ${WAITING}`, state, id),

  /** Puts a session that was left out back in the queue, if its profile syncs. */
  requeue: (id) =>
    connection.run(
      `UPDATE sessions SET sync_state = 'pending' WHERE id = ? AND state = 'saved' AND sync_state = 'off'
         AND (SELECT health_sync FROM profiles WHERE id = profile_id)`,
      id,
    ),
});
