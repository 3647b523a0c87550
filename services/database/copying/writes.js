// Each of these is a step within a transaction on the app's file. None of them overwrites what is there.
import { mendTrack } from '../../../rules/samples/mending';
import { partOf } from '../../../rules/sessions/trim';
import { upgradeSessions } from '../migrations';
import { insertPieces, readTrack, writePieces } from '../pieces';
import { ALL_COLUMNS } from '../sessionChecks';
import { findSession, updateSession } from '../sessionRows';
import { addSession, keepPart } from '../sessionWrites';
import { markOutdated } from '../syncChanges';
import { ONCE_A_ROW } from './salvage';

const cellsOf = (columns) => columns.map((_, at) => `value ->> ${at}`);

/** A row that is there already, or that breaks one of the table's rules, is left out. */
export async function insertValues(db, table, columns, rows) {
  if (rows.length === 0) return { changes: 0 };
  const sql = `INSERT OR IGNORE INTO ${table} (${columns}) SELECT ${cellsOf(columns)} FROM json_each(?)`;
  return db.runAsync(sql, [JSON.stringify(rows)]);
}

export const insertRows = (db, table, rows) =>
  insertValues(db, table, Object.keys(rows[0] ?? {}), rows.map(Object.values));

/** For a table of two `columns`: each of `owners` is `[owner, names]`. */
function insertNames(db, table, columns, owners) {
  const rows = owners.flatMap(([owner, names]) => names.map((name) => [owner, name]));
  return insertValues(db, table, columns, rows);
}

/** `ownTags` has `[profile's id, names]`. A profile that is here can get back a name that it lost to damage. */
export async function addProfiles(db, profiles, ownTags) {
  for (const { id, name, birthYear, healthSync, createdAt, lastSync, thresholds, joinedIds } of profiles) {
    await db.runAsync(
      `INSERT INTO profiles (id, name, birth_year, health_sync, created_at, last_sync) VALUES (?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET name = excluded.name, birth_year = ifnull(birth_year, excluded.birth_year)`,
      [id, name, birthYear, healthSync, createdAt, lastSync],
    );
    const limits = thresholds.map((threshold) => ({ profile_id: id, ...threshold }));
    await insertRows(db, 'thresholds', limits);
    await insertNames(db, 'profile_joins', ['profile_id', 'other_id'], [[id, joinedIds]]);
  }
  await insertNames(db, 'tags', ['profile_id', 'name'], ownTags);
}

/** Each of `sessions` has its `key` here, and the `note` and `tags` to add. */
export async function addNotesAndTags(db, sessions) {
  const notes = sessions.filter(({ note }) => note).map(({ key, note }) => [key, note]);
  const tags = sessions.map((session) => [session.key, session.tags]);
  await insertValues(db, 'notes', ['session', 'note'], notes);
  await insertNames(db, 'session_tags', ['session', 'tag'], tags);
}

const COLUMNS = Object.keys(ALL_COLUMNS);
// The first column is the owner, who may have another id here.
const COPY_ROWS = `
  INSERT INTO sessions (${COLUMNS}) SELECT ? ->> key, ${cellsOf(COLUMNS).slice(1)}
  FROM (SELECT key, jsonb(value) AS value FROM json_each(?) ${ONCE_A_ROW})`;

/** Copies rows and their sound pieces as they are, and gives their keys here. */
async function copyAsStored(db, batch) {
  if (batch.length === 0) return [];
  const owners = JSON.stringify(batch.map(({ session }) => session.profileId));
  const { lastInsertRowId } = await db.runAsync(COPY_ROWS, [owners, `[${batch.map(({ session }) => session.cells)}]`]);
  const keys = batch.map((_, place) => lastInsertRowId - batch.length + 1 + place);
  const rowsOf = ({ pieces }, place) =>
    pieces.filter(Boolean).map(({ position, checksum, bytes }) => [keys[place], position, checksum, bytes]);
  await insertPieces(db, batch.flatMap(rowsOf));
  return keys;
}

/** For a session of format 1 or 2, or one whose row is damaged. Gives its key. */
async function addFromSamples(db, session, track) {
  const { id, profileId, deviceId, type, recordedAt: startedAt, recordedOffset: utcOffset } = session;
  const { kind, is_kind_chosen: isChosen, peak_pr: peakPr, pr60, pr_drop: drop, ...others } = session.details;
  const { clock_changed_at: at, offset_after_change: offset, ...asTheyAre } = others;
  const facts = { id, profileId, deviceId, type, startedAt, utcOffset };
  if (kind) facts[isChosen ? 'chosenKind' : 'guessedKind'] = kind;
  if (peakPr) facts.recovery = { peakPr, pr60, drop };
  if (at !== null && offset !== null) facts.clockChange = { at, offset };
  const key = await addSession(db, facts, track);
  await updateSession(db, key, Object.fromEntries(Object.entries({ id, ...asTheyAre }).filter(([, cell]) => cell)));

  const kept = partOf(session);
  // More samples than seconds: this is no trim, but a damaged length.
  if (session.sampleCount > session.seconds) kept.to = track.seconds;
  if (kept.to - kept.from < track.seconds) await keepPart(db, await findSession(db, id), track, kept);
  return key;
}

/** Adds a batch of a source's sessions, in today's format. Gives the first of their keys. */
export async function copySessions(db, { format }, batch) {
  const sound = batch.filter(({ session }) => session.cells);
  const others = batch.filter(({ session }) => !session.cells);
  const keys = await copyAsStored(db, sound);
  for (const { session, track } of others) keys.push(await addFromSamples(db, session, track()));
  const added = [...sound, ...others].map(({ session: { note, tags } }, place) => ({ key: keys[place], note, tags }));
  await addNotesAndTags(db, added);
  const firstKey = keys[0] ?? Number.MAX_SAFE_INTEGER;
  await upgradeSessions(db, format, firstKey);
  return firstKey;
}

/** Fills what a session here has lost from the `track` of another copy. */
export async function mendSession(db, id, track) {
  const ours = await findSession(db, id);
  const mended = mendTrack(await readTrack(db, ours), track);
  if (!mended) return;
  await writePieces(db, ours, mended);
  if (mended.damaged.length > 0) return;
  await keepPart(db, ours, mended, partOf(ours));
  if ((await findSession(db, id)).validCount !== ours.validCount) await markOutdated(db, id);
}
