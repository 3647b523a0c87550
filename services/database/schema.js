import { withFile } from './connection';
import { FORMAT_1 } from './formats/format1';
import { FORMAT_2 } from './formats/format2';
import { FORMAT_3 } from './formats/format3';
import { FORMAT_4 } from './formats/format4';

const STEPS = [FORMAT_1, FORMAT_2, FORMAT_3, FORMAT_4];

export const FORMAT = STEPS.length;

/** The format that packed the samples, in a new file. Each later one is a step on the file before it. */
export const FIRST_PACKED = 3;

/** The SQL that takes a file's tables from one format to a later one. */
export const stepsBetween = (from, to) => STEPS.slice(from, to).join('');

const tablesOf = (format) => stepsBetween(format < FIRST_PACKED ? 0 : FIRST_PACKED - 1, format);

export const formatOf = async (db) => (await db.getFirstAsync('PRAGMA user_version')).user_version;

export const readSchema = (db) =>
  db.getAllAsync('SELECT type, name, tbl_name AS "table", rootpage, sql FROM sqlite_schema ORDER BY rowid');

/** Only a file with no pages yet can be made one that gives space back. */
export const createTables = (db, format = FORMAT) =>
  db.execAsync(`PRAGMA auto_vacuum = FULL; BEGIN; ${tablesOf(format)}; PRAGMA user_version = ${format}; COMMIT`);

const soundSchemas = {};

/** What `readSchema` gives for an undamaged file of a format. */
export async function soundSchema(format) {
  const make = (db) => createTables(db, format).then(() => readSchema(db));
  return (soundSchemas[format] ??= await withFile({ name: ':memory:' }, make));
}

// Versions of SQLite may lay out and quote an altered table's definition differently.
const definitionOf = ({ type, name, table, sql }) => [type, name, table, sql].join().replace(/--.*|[\s"]/g, '');

/** How many of a format's tables, indexes and triggers `schema` lacks, or defines otherwise. */
export async function countDifferences(schema, format) {
  const found = new Set(schema.map(definitionOf));
  return (await soundSchema(format)).filter((entry) => !found.has(definitionOf(entry))).length;
}

/** The tables tell the format, even where the header's number is damaged. Null if they are not the app's. */
export async function formatOfTables(schema) {
  const has = (table) => schema.some(({ name, type, rootpage }) => name === table && type === 'table' && rootpage > 0);
  if (!has('profiles') || !has('sessions')) return null;
  if (has('samples')) return has('session_tags') ? 2 : 1;
  if (!has('pieces')) return null;
  const differences = [];
  for (let format = FIRST_PACKED; format <= FORMAT; format++) differences.push(await countDifferences(schema, format));
  return FIRST_PACKED + differences.lastIndexOf(Math.min(...differences));
}

/**
 * What each connection to the app's file needs before its first transaction. The size check finds damage sooner, and
 * the cache holds what Trends reads of ten years.
 */
export const configure = (db) =>
  db.execAsync(`
    PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cell_size_check = ON;
    PRAGMA checkpoint_fullfsync = ON; PRAGMA cache_size = -6000; PRAGMA journal_mode = WAL`);
