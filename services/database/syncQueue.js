import { SYNCED_PARAMETERS } from '../../rules/healthSync';

export const WAITING = "sync_state IN ('pending', 'failed')";

/** Sessions of which the health store lacks something. The index `sessions_unsent` has these very words. */
export const UNSENT = "(sync_state != 'synced' OR partly_synced)";

const PROFILE_SYNCS = '(SELECT health_sync FROM profiles WHERE profiles.id = profile_id)';
const QUEUED = `${WAITING} AND ${PROFILE_SYNCS}`;
const unsentOf = (profile) => `sessions INDEXED BY sessions_unsent WHERE profile_id = ${profile} AND ${UNSENT}`;

/** A session that is not waiting has an average, of one of the parameters `keys`, which sending would add. */
function lacks(keys) {
  const lacking = keys.map(
    (key) => `${key}_count AND (sync_state = 'off' OR NOT instr(synced_parameters, '"${key}"'))`,
  );
  return `NOT ${WAITING} AND (${[0, ...lacking].join(' OR ')})`;
}

const LACKING = SYNCED_PARAMETERS.map(
  ({ key }) => `EXISTS (SELECT 1 FROM ${unsentOf('profiles.id')} AND ${lacks([key])}) AS ${key}`,
);

export const syncQueue = (connection) => ({
  waiting: () =>
    connection.all(`
      SELECT id, sync_attempts AS attempts FROM sessions INDEXED BY sessions_waiting WHERE ${QUEUED}
      ORDER BY sync_attempts, key`),

  /** One profile's figures. `lacking` has the keys of the parameters for which `sendAll` would find a session. */
  async figures(profileId) {
    const row = await connection.first(
      `SELECT counts.*, last_sync AS lastSync, (SELECT count(*) FROM sessions WHERE profile_id = profiles.id) - waiting - off AS synced, ${LACKING.join(', ')}
       FROM (
         SELECT total(${WAITING}) AS waiting, total(sync_state = 'failed') AS failed, total(sync_state = 'off') AS off,
           total(sync_state = 'synced') AS partly
         FROM ${unsentOf('?')}) AS counts
       LEFT JOIN profiles ON id = ?`,
      profileId,
      profileId,
    );
    const { waiting, failed, off, partly, synced, lastSync } = row;
    const lacking = SYNCED_PARAMETERS.map(({ key }) => key).filter((key) => row[key]);
    return { waiting, failed, off, partly, synced, lacking, lastSync: JSON.parse(lastSync) };
  },

  /**
   * Notes a write before it is made, which cancels a removal, and gives its version; null if the session no longer
   * waits. The version is the time, since a restore would rewind a counter and the store ignores a lower one.
   */
  beginWrite: (id, keys, now) =>
    connection.unseen.transaction(async (db) => {
      const row = await db.getFirstAsync(
        `SELECT tried_parameters AS tried, sync_version AS version FROM sessions WHERE id = ? AND ${QUEUED}`,
        [id],
      );
      if (!row) return null;
      const [removal] = await db.getAllAsync(
        'DELETE FROM health_removals WHERE session_id = ? RETURNING tried_parameters AS tried',
        [id],
      );
      const tried = new Set([...JSON.parse(row.tried), ...JSON.parse(removal?.tried ?? '[]'), ...keys]);
      const version = Math.max(Math.floor(now), row.version + 1);
      await db.runAsync(
        'UPDATE sessions SET sync_attempts = sync_attempts + 1, sync_version = ?, tried_parameters = ? WHERE id = ?',
        [version, JSON.stringify([...tried]), id],
      );
      return version;
    }),

  /** The store now holds the averages `held`. `when` is `{ at, offset }`. */
  settleSynced: ({ id, profileId }, { held, isPartial, when }) =>
    connection.transaction(async (db) => {
      const { changes } = await db.runAsync(
        `UPDATE sessions SET sync_state = 'synced', synced_parameters = ?, partly_synced = ? WHERE id = ? AND ${WAITING}`,
        [JSON.stringify(held), isPartial, id],
      );
      if (changes)
        await db.runAsync('UPDATE profiles SET last_sync = ? WHERE id = ?', [JSON.stringify(when), profileId]);
    }),

  /** `state` is 'failed' or 'off'. */
  settle: (id, state) => connection.run(`UPDATE sessions SET sync_state = ? WHERE id = ? AND ${WAITING}`, state, id),

  failAll: () =>
    connection.run(
      `UPDATE sessions INDEXED BY sessions_waiting SET sync_state = 'failed' WHERE ${WAITING} AND sync_state = 'pending'`,
    ),

  /** Puts a session in the queue, if its profile syncs. */
  send: (id) => connection.run(`UPDATE sessions SET sync_state = 'pending' WHERE id = ? AND ${PROFILE_SYNCS}`, id),

  /**
   * A removal that landed late may have taken the records of a write that came after it. A session that a restore
   * brought back as synced had no such write, and is not sent.
   */
  sendAgain: (id) =>
    connection.run(
      `UPDATE sessions SET synced_parameters = '[]',
         sync_state = iif(${PROFILE_SYNCS} AND (${WAITING} OR synced_parameters IS NOT NULL), 'pending', 'off')
       WHERE id = ? AND sync_state != 'off'`,
      id,
    ),

  sendAll: (profileId, granted) =>
    connection.run(
      `UPDATE sessions SET sync_state = 'pending'
       WHERE key IN (SELECT key FROM ${unsentOf('?')} AND ${lacks(granted)}) AND ${PROFILE_SYNCS}`,
      profileId,
    ),
});
