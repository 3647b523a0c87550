import { isDamage } from '../../../rules/errors';
import { openConnection } from '../connection';
import { mendSessions } from '../lostResults';
import { copyReadable } from '../upkeep/readableCopy';
import { usedBytes } from '../upkeep/rewrite';
import { applicationId } from './fileFormat';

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

/** The quick way, which takes every row and stops at a damaged page. Gives whether it worked. */
const copyWhole = (connection, { path }) =>
  beside(connection, (reader) => reader.unseen.run('VACUUM main INTO ?', path)).then(
    () => true,
    (error) => (isDamage(error) ? false : Promise.reject(error)),
  );

/** Marks the copy as a backup, and gives the sessions in it that could not be read. */
async function finish({ name, directory }, { demo }) {
  const copy = await openConnection(name, directory);
  try {
    await copy.unseen.run(`PRAGMA application_id = ${applicationId({ demo })}`);
    await mendSessions(copy);
    return await copy.all(`
      SELECT name, started_at AS startedAt, utc_offset AS utcOffset
      FROM sessions JOIN profiles ON profiles.id = profile_id WHERE is_damaged ORDER BY started_at`);
  } finally {
    await copy.close();
  }
}

export const backups = (connection) => ({
  expectedBytes: () => usedBytes(connection),

  /**
   * Writes the database to `file`, and gives the sessions that were left out. Unless all that was deleted `isErased`,
   * and no page is damaged, it goes session by session, and `onProgress` may throw to stop it.
   */
  async write(file, { demo, isErased, onProgress }) {
    if (isErased && (await copyWhole(connection, file))) return finish(file, { demo });
    await file.empty();
    const { lostCount } = await copyReadable(connection, file, { onProgress });
    return [...(await finish(file, { demo })), ...Array(lostCount).fill({ startedAt: null })];
  },

  hasSessions: async () => Boolean(await connection.first('SELECT 1 FROM sessions LIMIT 1')),

  async hasSessionBetween(profileId, from, to) {
    const sql =
      "SELECT 1 FROM sessions WHERE profile_id = ? AND state = 'saved' AND started_at BETWEEN ? AND ? LIMIT 1";
    return Boolean(await connection.first(sql, profileId, from, to));
  },
});
