import { refuseIf } from '../../../rules/errors';
import { createEmitter } from '../../emitter';
import { withRoom } from './reserve';
import { createUpkeep } from './upkeep';

/** Deleting. What is deleted is gone from every query at once, and is then erased from the file in the background. */
export function erasure(connection) {
  const upkeep = createUpkeep(connection);
  const deletions = createEmitter();

  async function remove(task) {
    const wasSaved = await upkeep.despiteDamage(() => withRoom(() => connection.transaction(task)));
    if (wasSaved) deletions.emit();
    upkeep.resume();
  }

  return {
    ...upkeep,

    /** Tells of each delete of something that may have been exported. */
    onErase: deletions.on,

    /** Also discards a recording. `first(db)` runs in the same transaction. */
    removeSession: (id, first) =>
      remove(async (db) => {
        await first?.(db);
        const [session] = await db.getAllAsync('DELETE FROM sessions WHERE id = ? RETURNING state', [id]);
        return session?.state === 'saved';
      }),

    /** Its row stays, blank, for as long as it has sessions. */
    removeProfile: (id) =>
      remove(async (db) => {
        const other = await db.getFirstAsync('SELECT 1 FROM profiles WHERE id != ? AND NOT is_erased', [id]);
        refuseIf(!other && 'The last profile cannot be deleted.');
        await db.runAsync(
          "UPDATE profiles SET is_erased = 1, name = '', birth_year = NULL, health_sync = 0 WHERE id = ?",
          [id],
        );
        await db.runAsync("DELETE FROM sessions WHERE profile_id = ? AND state = 'recording'", [id]);
        return true;
      }),
  };
}
