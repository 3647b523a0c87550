import { rewrite } from '../upkeep/rewrite';
import { keysOf } from './batches';

// Fewer are copied row by row in less time than it takes to replace the file.
const WORTH_IT_FROM = 100_000;
const HIGHEST_KEY = 2 ** 31;

// Figures that must be worked out again would make the batches that follow too long.
const isPlain = ({ key, hasSummary }) => key > 0 && key < HIGHEST_KEY && hasSummary;

const DEFINITION = (schema) => `(SELECT sql FROM ${schema}.sqlite_schema WHERE name = 'samples')`;

/** Whether the attached backup's table of samples is laid out as ours is, and holds those of `sessions` and no others. */
export async function canPreload(connection, sessions) {
  const wanted = sessions.reduce((sum, { soundSamples }) => sum + soundSamples, 0);
  if (wanted < WORTH_IT_FROM || !sessions.every(isPlain)) return false;
  const { fits } = await connection.first(
    `SELECT NOT EXISTS (SELECT 1 FROM main.sessions) AND ${DEFINITION('main')} = ${DEFINITION('backup')}
       AND (SELECT count(*) FROM backup.samples) = ? AS fits`,
    wanted,
  );
  return fits === 1;
}

/** Keeps the backup's keys from a recording that starts meanwhile. Gives false if the phone has taken one already. */
const claimKeys = (connection, sessions) =>
  connection.unseen.transaction(async (db) => {
    if (await db.getFirstAsync('SELECT 1 FROM sessions UNION ALL SELECT 1 FROM erasures')) return false;
    const used = await db.getFirstAsync("DELETE FROM sqlite_sequence WHERE name = 'sessions' RETURNING seq");
    const highest = sessions.reduce((most, { key }) => Math.max(most, key), used?.seq ?? 0);
    await db.runAsync("INSERT INTO sqlite_sequence VALUES ('sessions', CAST(? AS INTEGER))", [highest]);
    return true;
  });

/**
 * The quick way onto a phone with no sessions. SQLite copies a whole table into an empty one three times as fast as it
 * copies rows, but in one long statement. So that is done in a new file, which then takes the place of the app's.
 *
 * The samples keep their keys, and are marked to be erased until their sessions follow. Gives whether it was done.
 */
export async function preloadSamples(connection, { path }, sessions, beforeStep) {
  if (!(await claimKeys(connection, sessions))) return false;
  await rewrite(connection, beforeStep, async (draft) => {
    await draft.first('PRAGMA journal_mode = MEMORY');
    await draft.unseen.run('ATTACH ? AS backup', path);
    await draft.unseen.run('INSERT INTO main.samples SELECT * FROM backup.samples');
    await draft.unseen.run('INSERT INTO main.erasures SELECT value FROM json_each(?)', keysOf(sessions));
  });
  return true;
}
