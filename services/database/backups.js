import { deleteDatabaseAsync } from 'expo-sqlite';
import { isDamage, refuseIf } from '../../rules/errors';
import { inTransaction, withFile } from './connection';
import { forEachBatch } from './copying/batches';
import { readContents, withDamaged } from './copying/readContents';
import { withSourceFile } from './copying/sourceFile';
import { TOO_DAMAGED, applicationId } from './fileHeader';
import { wipeOldCopies } from './wiping';

/** With a WAL, a second connection can read for as long as it takes while the first goes on writing. */
async function beside(connection, task) {
  const { journal_mode: mode } = await connection.first('PRAGMA main.journal_mode');
  return mode === 'wal' ? withFile({ name: connection.name }, task) : connection.enqueue(task);
}

/** What is being erased, or was never saved, is never backed up. */
async function finish(db, { demo }) {
  await db.execAsync(`
    PRAGMA application_id = ${applicationId({ demo })}; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON`);
  await inTransaction(db, async () => {
    await db.runAsync('DELETE FROM recordings');
    if ((await db.runAsync('DELETE FROM profiles WHERE is_being_deleted')).changes > 0) await wipeOldCopies(db);
  });
}

/** All that a restore of a backup would lack, or null. Each of its `sessions` has its owner's `name`. */
const lossesOf = (file, { clock, onProgress }) =>
  withSourceFile({ ...file, checkTables: (format) => refuseIf(!format && TOO_DAMAGED) }, async (source) => {
    const { profiles, sessions, loss } = await readContents(source, clock);
    const losses = withDamaged(loss, await forEachBatch(source, sessions, onProgress, () => {}));
    const named = (lost) => ({ ...lost, name: profiles.find(({ id }) => id === lost.profileId)?.name });
    return losses.hasLoss ? { ...losses, sessions: losses.sessions.map(named) } : null;
  });

export const backups = (connection) => ({
  expectedBytes: async () =>
    (await connection.first('SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size')).bytes,

  /** Writes the database to `file`, and gives what a restore of it would lack, or null. */
  async write(file, { demo, onProgress }) {
    async function copy() {
      await beside(connection, async (db) => {
        // An earlier try may have left some of it.
        await deleteDatabaseAsync(file.name, file.directory).catch(() => {});
        await db.runAsync('VACUUM main INTO ?', [file.path]);
      });
      await withFile(file, (db) => finish(db, { demo }));
    }
    await copy().catch((error) => {
      // A delete takes the copy away, which looks like damage. It also ends the job, and this then throws.
      onProgress(0);
      return isDamage(error) ? connection.repair().then(copy) : Promise.reject(error);
    });
    return lossesOf(file, { clock: connection.clock, onProgress });
  },

  hasSessions: async () => Boolean(await connection.first('SELECT 1 FROM sessions LIMIT 1')),

  /** Whether a session came to this phone between two times. An imported one counts from its import. */
  async hasSessionBetween(profileId, from, to) {
    const sql = `
      SELECT 1 FROM sessions WHERE profile_id = ? AND imported_at BETWEEN ? AND ? UNION ALL
      SELECT 1 FROM sessions WHERE profile_id = ? AND started_at BETWEEN ? AND ? AND imported_at ISNULL LIMIT 1`;
    return Boolean(await connection.first(sql, profileId, from, to, profileId, from, to));
  },
});
