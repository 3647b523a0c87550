import { FORMAT_3 } from './formats/format3';

export const FORMAT = 3;

export const formatOf = async (db) => (await db.getFirstAsync('PRAGMA user_version')).user_version;

export const readSchema = (db) =>
  db.getAllAsync('SELECT type, name, tbl_name AS "table", rootpage, sql FROM sqlite_schema ORDER BY rowid');

/** Whether every table, index and trigger is there, word for word. */
export const isFormat3 = (schema) =>
  schema.filter(({ sql }) => FORMAT_3.includes(`${sql};`)).length === FORMAT_3.match(/CREATE /g).length;

/** Only a file with no pages yet can be made one that gives space back. */
export const createFormat3 = (db) =>
  db.execAsync(`PRAGMA auto_vacuum = FULL; BEGIN; ${FORMAT_3}; PRAGMA user_version = ${FORMAT}; COMMIT`);

/**
 * What each connection to the app's file needs before its first transaction. The size check finds damage sooner, and
 * the cache holds what Trends reads of ten years.
 */
export const configure = (db) =>
  db.execAsync(`
    PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cell_size_check = ON;
    PRAGMA checkpoint_fullfsync = ON; PRAGMA cache_size = -6000; PRAGMA journal_mode = WAL`);
