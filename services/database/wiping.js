const refill = (table) => `
  CREATE TEMP TABLE kept AS SELECT * FROM ${table};
  DELETE FROM ${table};
  INSERT INTO ${table} SELECT * FROM kept;
  DROP TABLE kept;`;

/**
 * SQLite wipes a deleted row, but not a copy that it left behind when it moved that row between pages. Emptying the
 * table wipes those pages too.
 */
export const wipeOldCopies = (db, tables = ['notes', 'tags', 'session_tags']) =>
  db.execAsync(tables.map(refill).join(''));
