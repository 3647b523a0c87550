import { SYNCED_PARAMETERS } from '../../rules/parameters';
import { WAITING, dropRemoval, queueRemoval } from './healthRemovals';

/** Sessions of which the health store lacks something, or may. The index `sessions_unsent` has these very words. */
export const UNSENT = "(sync_state != 'synced' OR partly_synced OR sync_caveat IS NOT NULL)";

export const PROFILE_SYNCS = '(SELECT health_sync FROM profiles WHERE profiles.id = profile_id)';

const QUEUED = `${WAITING} AND ${PROFILE_SYNCS}`;
const UNSENT_OF_PROFILE = `sessions INDEXED BY sessions_unsent WHERE profile_id = ? AND ${UNSENT}`;

// An unsent session's status, as `syncStatusOf` has it.
const STATUS = "iif(sync_state = 'synced', coalesce(sync_caveat, 'partly'), sync_state)";

/** Whether sending a session that is not waiting would add its average for the parameter `key`. */
const lacks = (key) =>
  `(${key}_count > 0 AND (${STATUS} IN ('off', 'restored') OR NOT instr(synced_parameters, '"${key}"')))`;

const KEYS = SYNCED_PARAMETERS.map(({ key }) => key);

export const syncQueue = (connection) => ({
  waiting: () =>
    connection.all(`
      SELECT id, sync_attempts AS attempts FROM sessions INDEXED BY sessions_waiting WHERE ${QUEUED}
      ORDER BY sync_attempts, key`),

  /**
   * One profile's `lastSync`, and how many of its sessions have each status. `lacking` has the keys of the parameters
   * for which `sendAll` would find a session.
   */
  async figures(profileId) {
    const groups = await connection.all(
      `SELECT ${STATUS} AS status, count(*) AS count, ${KEYS.map((key) => `max(${lacks(key)}) AS ${key}`)}
       FROM ${UNSENT_OF_PROFILE} GROUP BY status`,
      profileId,
    );
    const profile = await connection.first('SELECT last_sync FROM profiles WHERE id = ?', profileId);
    const counts = { pending: 0, failed: 0, off: 0, partly: 0, outdated: 0, restored: 0 };
    for (const { status, count } of groups) counts[status] = count;
    const sendable = groups.filter(({ status }) => ['off', 'partly', 'outdated'].includes(status));
    const lacking = KEYS.filter((key) => sendable.some((group) => group[key]));
    return { ...counts, lacking, lastSync: JSON.parse(profile?.last_sync ?? null) };
  },

  /**
   * Notes a write of `keys` before it is made. That cancels a waiting removal, except for the records of averages that
   * are no longer `present`. Gives the write's `version`, and whether the session still `hasRemoval`; null if it no
   * longer waits. The version is the time, since a restore would rewind a counter and the store ignores a lower one.
   */
  beginWrite: (id, { keys, present, now }) =>
    connection.unannounced.transaction(async (db) => {
      const row = await db.getFirstAsync(
        `SELECT tried_parameters AS tried, sync_version AS version FROM sessions WHERE id = ? AND ${QUEUED}`,
        [id],
      );
      if (!row) return null;
      const mayBeHeld = [...JSON.parse(row.tried), ...(await dropRemoval(db, id)), ...keys];
      const stale = mayBeHeld.filter((key) => !present.includes(key));
      if (stale.length > 0) await queueRemoval(db, id, { keys: stale, lastWriteAt: row.version, isWhole: false });
      const version = Math.max(Math.floor(now), row.version + 1);
      await db.runAsync(
        'UPDATE sessions SET sync_attempts = sync_attempts + 1, sync_version = ?, tried_parameters = ? WHERE id = ?',
        [version, JSON.stringify(present.filter((key) => mayBeHeld.includes(key))), id],
      );
      return { version, hasRemoval: stale.length > 0 };
    }),

  /** The store now holds the averages `held`. `when` is `{ at, offset }`. */
  settleSynced: ({ id, profileId }, { held, isPartial, caveat, when }) =>
    connection.transaction(async (db) => {
      const { changes } = await db.runAsync(
        `UPDATE sessions SET sync_state = 'synced', synced_parameters = ?, partly_synced = ?, sync_caveat = ?
         WHERE id = ? AND ${WAITING}`,
        [JSON.stringify(held), isPartial, caveat, id],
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

  /** A removal that landed very late may have taken the records of a write that came after it. */
  sendAgain: (id) =>
    connection.run(
      `UPDATE sessions SET synced_parameters = '[]',
         sync_state = iif(sync_state != 'off' AND ${PROFILE_SYNCS}, 'pending', 'off')
       WHERE id = ? AND sync_caveat IS NOT 'restored'`,
      id,
    ),

  /** Queues the sessions that lack a `granted` type: those that are `restored`, or all the others. */
  sendAll: (profileId, granted, restored) =>
    connection.run(
      `UPDATE sessions SET sync_state = 'pending' WHERE ${PROFILE_SYNCS} AND key IN (
         SELECT key FROM ${UNSENT_OF_PROFILE} AND NOT ${WAITING} AND (${STATUS} = 'restored') = ?
           AND (${granted.map(lacks).join(' OR ') || 'false'}))`,
      profileId,
      restored,
    ),
});
