import { applicationId } from './backup/fileFormat';
import { openConnection } from './connection';
import { wipeOldNotes, wipeOldTags } from './erasing';

/** With a WAL, a second connection can read for as long as it takes while the first goes on writing. */
async function beside(connection, task) {
  const { journal_mode: mode } = await connection.first('PRAGMA main.journal_mode');
  if (mode !== 'wal') return task(connection);
  const reader = await openConnection(connection.name);
  try {
    return await task(reader);
  } finally {
    await reader.close();
  }
}

export const backups = (connection) => ({
  expectedBytes: async () =>
    (await connection.first('SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size')).bytes,

  /** Writes the database to `file`, and gives what a restore of it would lack, or null. */
  async write({ path, name, directory }, { demo }) {
    await beside(connection, (reader) => reader.unseen.run('VACUUM main INTO ?', path));
    const copy = await openConnection(name, { directory });
    try {
      await copy.unseen.run(`PRAGMA application_id = ${applicationId({ demo })}`);
      // What is being erased, or was never saved, is never backed up.
      await copy.enqueue((db) => db.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON'));
      await copy.transaction(async (db) => {
        await db.runAsync('DELETE FROM recordings');
        if ((await db.runAsync('DELETE FROM profiles WHERE is_being_deleted')).changes === 0) return;
        await wipeOldNotes(db);
        await wipeOldTags(db);
      });
      return null;
    } finally {
      await copy.close();
    }
  },

  hasSessions: async () => Boolean(await connection.first('SELECT 1 FROM sessions LIMIT 1')),

  async hasSessionBetween(profileId, from, to) {
    const sql = 'SELECT 1 FROM sessions WHERE profile_id = ? AND started_at BETWEEN ? AND ? LIMIT 1';
    return Boolean(await connection.first(sql, profileId, from, to));
  },
});
