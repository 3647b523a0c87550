// Each of these is a step within a transaction on the app's file.
import { mendTrack } from '../../../rules/samples/mending';
import { writePieces } from '../pieces';
import { keptPart, readTrack } from '../samples';
import { findSession, insertSession, updateSession } from '../sessionRows';
import { addSession, keepPart } from '../sessionWrites';
import { markOutdated } from '../syncChanges';

/** A row that is there already, or that breaks one of the table's rules, is left out. */
export async function insertValues(db, table, columns, rows) {
  if (rows.length === 0) return { changes: 0 };
  const cells = columns.map((_, at) => `value ->> ${at}`);
  const sql = `INSERT OR IGNORE INTO ${table} (${columns}) SELECT ${cells} FROM json_each(?)`;
  return db.runAsync(sql, [JSON.stringify(rows)]);
}

export const insertRows = (db, table, rows) =>
  insertValues(db, table, Object.keys(rows[0] ?? {}), rows.map(Object.values));

/** `table` names two columns: that of the owner, and that of each of its `names`. */
async function addNames(db, table, owner, names) {
  if (names.length === 0) return;
  await db.runAsync(`INSERT OR IGNORE INTO ${table} SELECT ?, value FROM json_each(?)`, [owner, JSON.stringify(names)]);
}

/** Makes the profile, or brings it up to date. With `thresholds` of null, it keeps those that it has. */
export async function writeProfile(db, profile) {
  const { id, name, birthYear, healthSync, createdAt, lastSync, thresholds, tags } = profile;
  await db.runAsync(
    `INSERT INTO profiles (id, name, birth_year, health_sync, created_at, last_sync) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, birth_year = excluded.birth_year`,
    [id, name, birthYear, healthSync, createdAt, lastSync],
  );
  await addNames(db, 'tags (profile_id, name)', id, tags);
  await addNames(db, 'profile_joins (profile_id, other_id)', id, profile.joinedIds);
  if (!thresholds) return;
  const rows = thresholds.map((threshold) => ({ profile_id: id, ...threshold }));
  await db.runAsync('DELETE FROM thresholds WHERE profile_id = ?', [id]);
  await insertRows(db, 'thresholds', rows);
}

async function writeNoteAndTags(db, key, { note, tags }) {
  if (note) await db.runAsync('REPLACE INTO notes VALUES (?, ?)', [key, note]);
  await addNames(db, 'session_tags (session, tag)', key, tags);
}

async function addWithItsFigures(db, { row: { key, changed_at, ...row }, id, profileId, health }, track) {
  const changed = { ...row, ...health, profile_id: profileId };
  // Not `insertRows`, since a figure could lose its last digit on the way through JSON.
  const { changes, lastInsertRowId } = await insertSession(db, changed, { orIgnore: true });
  if (changes === 0) return null;
  await writePieces(db, { key: lastInsertRowId, id }, track);
  return lastInsertRowId;
}

async function addFromSamples(db, session, track) {
  const { id, recordedAt, recordedOffset, kept, health } = session;
  const facts = { ...session, startedAt: recordedAt, utcOffset: recordedOffset, note: null, tags: [] };
  const key = await addSession(db, facts, track);
  await updateSession(db, key, health);
  if (kept.to - kept.from < track.seconds) await keepPart(db, await findSession(db, id), track, kept);
  return key;
}

export async function copySession(db, session, track) {
  const key =
    (session.row && (await addWithItsFigures(db, session, track))) ?? (await addFromSamples(db, session, track));
  await writeNoteAndTags(db, key, session);
}

/** Fills what a session here has lost from the `track` of another copy. */
export async function mendSession(db, { id }, track) {
  const ours = await findSession(db, id);
  const mended = mendTrack(await readTrack(db, ours, { whole: true }), track);
  if (!mended) return;
  await writePieces(db, ours, mended);
  if (mended.damaged.length > 0) return;
  await keepPart(db, ours, mended, keptPart(ours));
  if ((await findSession(db, id)).validCount !== ours.validCount) await markOutdated(db, id);
}
