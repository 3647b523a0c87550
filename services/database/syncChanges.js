// What a change to a session means for the health store. Each is a step for the transaction that makes the change, so
// that a kill cannot come between the two.
import { WAITING, queueRemoval } from './healthRemovals';
import { PROFILE_SYNCS } from './syncQueue';

/**
 * The session is deleted along with its records, or goes to someone who does not sync. A restored session does not know
 * of its last write, so that counts as made `now`.
 */
export async function removeRecords(db, id, now) {
  const row = await db.getFirstAsync('SELECT tried_parameters FROM sessions WHERE id = ?', [id]);
  if (!row) return;
  await queueRemoval(db, id, { keys: JSON.parse(row.tried_parameters), lastWriteAt: now, isWhole: true });
  await db.runAsync(
    `UPDATE sessions SET sync_state = 'off', sync_caveat = NULL, synced_parameters = '[]', tried_parameters = '[]'
     WHERE id = ?`,
    [id],
  );
}

/** Whatever the store holds of the session is no longer its averages. `state` is the SQL for its new state. */
const outdate = (db, id, state) =>
  db.runAsync(
    `UPDATE sessions SET sync_state = ${state}, synced_parameters = '[]',
       sync_caveat = iif(sync_state = 'synced' OR tried_parameters != '[]', 'outdated', NULL)
     WHERE id = ?`,
    [id],
  );

/** A trim, or its undo, has changed the session's averages. */
export const followTrim = (db, id) =>
  outdate(db, id, `iif(sync_state = 'synced' AND ${PROFILE_SYNCS}, 'pending', sync_state)`);

/** A restore, which sends nothing, has changed the session's averages, by mending it. */
export const markOutdated = (db, id) => outdate(db, id, `iif(${WAITING}, 'off', sync_state)`);

/**
 * A restore has added the sessions from `firstKey` on, as the backup had them. This phone's store may lack them, and
 * none was imported here.
 */
export async function noteRestored(db, firstKey, now) {
  await db.runAsync(
    `UPDATE sessions SET sync_state = iif(sync_state = 'synced', 'synced', 'off'),
       sync_caveat = iif(sync_state = 'synced', coalesce(sync_caveat, 'restored'), nullif(sync_caveat, 'restored')),
       synced_parameters = iif(sync_state = 'synced', synced_parameters, '[]'), imported_at = NULL, in_last_import = 0
     WHERE key >= ?`,
    [firstKey],
  );
  const beingRemoved = 'SELECT id FROM health_removals JOIN sessions ON id = session_id WHERE is_whole AND key >= ?';
  for (const { id } of await db.getAllAsync(beingRemoved, [firstKey])) await removeRecords(db, id, now);
}
