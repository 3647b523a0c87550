/**
 * SQLite wipes a deleted row, but not a copy that it left behind when it moved that row between pages. Emptying the
 * table wipes those pages too.
 */
async function refill(db, table) {
  await db.execAsync(`
    CREATE TEMP TABLE kept AS SELECT * FROM ${table};
    DELETE FROM ${table};
    INSERT INTO ${table} SELECT * FROM kept;
    DROP TABLE kept`);
}

export const wipeOldNotes = (db) => refill(db, 'notes');

export async function wipeOldTags(db) {
  for (const table of ['tags', 'session_tags']) await refill(db, table);
}
