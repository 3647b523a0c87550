import { withFile } from '../connection';
import { readPieces, toTrack } from '../pieces';
import { FIRST_PACKED, FORMAT, formatOfTables, readSchema, soundSchema } from '../schema';
import { PLACE, passes } from '../sessionChecks';
import { readOldTrack } from './oldSamples';
import { ifReadable, readRows } from './salvage';

/** The file's list of tables, read even where some of it makes no sense. Empty if there is none to read. */
export async function readAnySchema(db) {
  return (await ifReadable(db.execAsync('PRAGMA writable_schema = ON').then(() => readSchema(db)))) ?? [];
}

/**
 * Replaces the file's table definitions with the app's own. So damaged definitions cost nothing, and no view of the
 * file's ever runs. Every file of a packed format is made the same way, so a table that is missing from the list starts
 * on the same page as in a new file.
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
  await db.execAsync('SAVEPOINT definitions; DELETE FROM sqlite_schema');
  await db.runAsync(
    'INSERT INTO sqlite_schema SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)',
    [JSON.stringify(rows)],
  );
  await db.execAsync('RELEASE definitions; PRAGMA writable_schema = RESET; PRAGMA writable_schema = ON');
}

/** Puts a view in front of `pieces` that finds each piece without the file's index, which may be what is damaged. */
async function findPieces(db) {
  await db.execAsync(`
    PRAGMA temp_store = MEMORY; PRAGMA cache_size = -500;
    CREATE TEMP TABLE places (session, position, at, PRIMARY KEY (session, position, at)) WITHOUT ROWID`);
  const note = (range) => db.getAllAsync(`INSERT OR IGNORE INTO places SELECT session, position, rowid FROM ${range}`);
  await readRows(db, 'pieces', note);
  await db.execAsync(`
    CREATE TEMP VIEW pieces AS SELECT places.session, places.position, checksum, bytes
    FROM places CROSS JOIN main.pieces AS stored ON stored.rowid = at`);
}

/** For a file that has lost its list of tables: the format by whose columns its sessions make sense. */
async function formatOfRows(db) {
  const findSession = () => db.getFirstAsync(`SELECT 1 FROM sessions NOT INDEXED WHERE ${passes(PLACE)} LIMIT 1`);
  for (let format = FIRST_PACKED; format < FORMAT; format++) {
    await db.execAsync('BEGIN');
    const makesSense = await ifReadable(replaceDefinitions(db, format, []).then(findSession));
    await db.execAsync('ROLLBACK');
    if (makesSense) return format;
  }
  return FORMAT;
}

async function readPackedSamples(db, sessions) {
  return (await readPieces(db, sessions)).map((pieces, place) => {
    const session = sessions[place];
    return { session, pieces, isWhole: !pieces.includes(null), track: () => toTrack(session, pieces) };
  });
}

async function readOldSamples(db, sessions) {
  const batch = [];
  for (const session of sessions) {
    const track = await readOldTrack(db, session);
    batch.push({ session, isWhole: track.isWhole, track: () => track });
  }
  return batch;
}

/**
 * Opens a backup, or the app's own file once that is set aside, as the *source* that `task` copies from. No row of it
 * is written. `file.checkTables` gets what `formatOfTables` gives, and may throw.
 */
export const withSourceFile = (file, task) =>
  withFile(file, async (db) => {
    const schema = await readAnySchema(db);
    const ofTables = await formatOfTables(schema);
    file.checkTables?.(ofTables);
    const format = ofTables ?? (await formatOfRows(db));
    const isPacked = format >= FIRST_PACKED;
    await ifReadable(replaceDefinitions(db, format, schema));
    if (isPacked) await ifReadable(findPieces(db));
    /** For each `session`: whether it `isWhole`, its `track()`, and its `pieces` if the file has such. */
    const readSamples = (sessions) => (isPacked ? readPackedSamples : readOldSamples)(db, sessions);
    return task({ db, format, isPacked, readSamples });
  });
