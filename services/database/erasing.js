import { refuseIf } from '../../rules/errors';
import { createEmitter } from '../emitter';
import { files } from './files';
import { withRoom } from './reserve';
import { removeRecords } from './syncChanges';
import { wipeOldCopies } from './wiping';

// A profile's sessions are deleted in steps of about this many recorded seconds. That lets a recording's writes get in
// between, and keeps the journal small enough for the reserve. Each session's own row counts as half an hour.
const STEP = { seconds: 100_000, secondsForRow: 1800 };

/** Gives whether there was any. */
async function deleteSomeSessions(db, profileId) {
  const newest = await db.getAllAsync(
    'SELECT key, recorded_seconds AS seconds FROM sessions WHERE profile_id = ? ORDER BY started_at DESC LIMIT ?',
    [profileId, Math.ceil(STEP.seconds / STEP.secondsForRow)],
  );
  const keys = [];
  for (let left = STEP.seconds; left > 0 && keys.length < newest.length;) {
    const { key, seconds } = newest[keys.length];
    keys.push(key);
    left -= seconds + STEP.secondsForRow;
  }
  await db.runAsync('DELETE FROM sessions WHERE key IN (SELECT value FROM json_each(?))', [JSON.stringify(keys)]);
  return keys.length > 0;
}

/** Deleting, so that nothing of what is deleted stays in the app's files. It works on a full disk too. */
export function erasing(connection) {
  const erased = createEmitter();

  /** The journal holds earlier copies of the pages. If it cannot be emptied now, the next launch does that. */
  const emptyJournal = () => withRoom(() => connection.first('PRAGMA main.wal_checkpoint(TRUNCATE)')).catch(() => {});

  async function step(transaction, task) {
    const result = await withRoom(() => transaction(task));
    await emptyJournal();
    return result;
  }

  /**
   * Runs a transaction that deletes something, and tells `onErase`, since exports may hold a copy. If `task` gives
   * false, nothing that could have been exported was deleted.
   */
  async function erase(task) {
    if ((await step(connection.transaction, task)) !== false) erased.emit();
    await files.keepReserve().catch(() => {});
  }

  async function finishDeleting(id) {
    while (await step(connection.unannounced.transaction, (db) => deleteSomeSessions(db, id)));
    await erase(async (db) => {
      await db.runAsync('DELETE FROM profiles WHERE id = ?', [id]);
      await wipeOldCopies(db);
    });
  }

  return {
    erase,
    onErase: erased.on,

    /** Also discards a recording. With `fromHealthStore`, its records are taken out of the health store too. */
    removeSession: (id, { fromHealthStore } = {}) =>
      erase(async (db) => {
        if (fromHealthStore) await removeRecords(db, id, connection.clock.now());
        await db.runAsync('DELETE FROM recordings WHERE id = ?', [id]);
        const hasNote = await db.getFirstAsync('SELECT 1 FROM sessions JOIN notes ON session = key WHERE id = ?', [id]);
        const { changes } = await db.runAsync('DELETE FROM sessions WHERE id = ?', [id]);
        if (hasNote) await wipeOldCopies(db, ['notes']);
        return changes > 0;
      }),

    /** Takes the profile away at once. `resume` then erases what it had. */
    removeProfile: (id) =>
      step(connection.unannounced.transaction, async (db) => {
        const other = await db.getFirstAsync('SELECT 1 FROM profiles WHERE id != ? AND NOT is_being_deleted', [id]);
        refuseIf(!other && 'The last profile cannot be deleted.');
        await db.runAsync("UPDATE profiles SET is_being_deleted = 1, name = '', health_sync = 0 WHERE id = ?", [id]);
        await db.runAsync('DELETE FROM recordings WHERE profile_id = ?', [id]);
      }),

    /** Erases what deleted profiles still have, finishes what a kill cut off, and sets the reserve aside. */
    async resume() {
      for (const { id } of await connection.all('SELECT id FROM profiles WHERE is_being_deleted')) {
        await finishDeleting(id);
      }
      await emptyJournal();
      await files.keepReserve().catch(() => {});
    },
  };
}
