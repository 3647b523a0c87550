import { withFile } from '../connection';
import { readTrack } from '../samples';
import { FIRST_PACKED, formatOfTables, readSchema, soundSchema } from '../schema';
import { readOldTrack } from './oldSamples';
import { ifReadable, readRowRanges, rowRange } from './salvage';

/** The file's list of tables, read even where some of it makes no sense. Empty if there is none to read. */
export async function readAnySchema(db) {
  return (await ifReadable(db.execAsync('PRAGMA writable_schema = ON').then(() => readSchema(db)))) ?? [];
}

/**
 * Replaces the file's table definitions with the app's own. So damaged definitions cost nothing, and no view of the
 * file's ever runs. Every file of format 3 is created the same way, so a table that is missing from the list starts on
 * the same page as in a new file.
 */
async function replaceDefinitions(db, format, schema) {
  const withoutTriggers = (entries) => entries.filter(({ type }) => type !== 'trigger');
  const ours = await soundSchema(format);
  const theirs = new Map(withoutTriggers(schema).map((entry) => [entry.name, entry]));
  const wanted = withoutTriggers(ours).filter(({ name }) => theirs.has(name) || format >= FIRST_PACKED);
  const isSame = ({ name, table, sql }) => theirs.get(name)?.sql === sql && theirs.get(name).table === table;
  if (wanted.length === theirs.size && wanted.every(isSame)) return;

  const rows = wanted.map(({ type, name, table, rootpage, sql }) => {
    return [type, name, table, theirs.get(name)?.rootpage ?? rootpage, sql];
  });
  await db.execAsync('BEGIN; DELETE FROM sqlite_schema');
  await db.runAsync(
    'INSERT INTO sqlite_schema SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)',
    [JSON.stringify(rows)],
  );
  await db.execAsync('COMMIT; PRAGMA writable_schema = RESET; PRAGMA writable_schema = ON');
}

/** Puts a view in front of `pieces` that finds each piece without the file's index, which may be what is damaged. */
async function findPieces(db) {
  await db.execAsync(`
    PRAGMA temp_store = MEMORY;
    CREATE TEMP TABLE places (session, position, at, PRIMARY KEY (session, position, at)) WITHOUT ROWID`);
  await readRowRanges((from, to) =>
    db.runAsync(`INSERT OR IGNORE INTO places SELECT session, position, rowid FROM ${rowRange('pieces', from, to)}`),
  );
  await db.execAsync(`
    CREATE TEMP VIEW pieces AS SELECT places.session, places.position, checksum, bytes
    FROM places CROSS JOIN main.pieces AS stored ON stored.rowid = at`);
}

/**
 * Opens a backup, or the app's own file once that is set aside, for `task({ db, format, readTrack })`. No row of it is
 * written. `chooseFormat` gets what its tables say, and may throw.
 */
export const withSourceFile = (file, chooseFormat, task) =>
  withFile(file, async (db) => {
    const schema = await readAnySchema(db);
    const format = chooseFormat(await formatOfTables(schema));
    await ifReadable(replaceDefinitions(db, format, schema));
    if (format >= FIRST_PACKED) await ifReadable(findPieces(db));
    return task({
      db,
      format,
      /** All that was recorded. It `isWhole` unless damage has cost some of it. */
      async readTrack(session) {
        if (format < 3) return readOldTrack(db, session);
        const track = await readTrack(db, session, { whole: true });
        return { ...track, isWhole: track.damaged.length === 0 };
      },
    });
  });
