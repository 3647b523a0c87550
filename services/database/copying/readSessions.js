import { SYNCED_PARAMETERS } from '../../../rules/parameters';
import { findClockChange } from '../../../rules/text/time';
import { noteProblem } from '../../../rules/text/typedInput';
import { ifReadable, readForEach, readRows } from './salvage';
import { hasIdentity, identityOf, isMoment, isOffset, isText, recoveryOf, sessionFrom } from './sessionFacts';

// Ten times what a profile can have, so that a file with a million tags is still read quickly.
export const MOST_TAGS_READ = 1000;

// An older row, under the names of format 3. Its note can reach into other pages, and is read apart.
const OLD_SECONDS = 'CAST(round((ended_at - started_at) / 1000.0) AS INTEGER)';
const OLD_COLUMNS = `
  key, id, profile_id, device_id, type, state, started_at, utc_offset, sample_count, sync_state, sync_attempts,
  started_at AS recorded_at, utc_offset AS recorded_offset, ${OLD_SECONDS} AS seconds, ${OLD_SECONDS} AS recorded_seconds`;
const COLUMNS = {
  1: OLD_COLUMNS,
  2: `${OLD_COLUMNS}, sync_version, synced_parameters, partly_synced, tried_parameters`,
  3: '*',
};

// A note that is not text is damaged. In format 2, its padding shows that a page of it was overwritten.
const TEXT = "iif(instr(CAST(note AS BLOB), x'00'), 0, note)";
const NOTE = {
  1: `SELECT ${TEXT} FROM sessions WHERE key = owner.value`,
  2: `SELECT iif(note NOTNULL AND note_padding != zeroblob(4096), 0, ${TEXT}) FROM sessions WHERE key = owner.value`,
  3: `SELECT ${TEXT} FROM notes WHERE session = owner.value`,
};
const TAGS = `
  SELECT json_group_array(tag) FROM (
    SELECT tag FROM session_tags WHERE session = owner.value AND typeof(tag) = 'text' LIMIT ${MOST_TAGS_READ})`;
const RECOVERY = `
  SELECT json_object('peak_pr', peak_pr + 0, 'pr60', pr60 + 0, 'pr_drop', pr_drop + 0)
  FROM recoveries WHERE session = owner.value`;
const SYNCED_AVERAGES = `
  SELECT json_group_array(parameter) FROM summaries
  WHERE session = owner.value AND parameter IN (${SYNCED_PARAMETERS.map(({ key }) => `'${key}'`)})`;

const keysOf = (sessions) => sessions.map(({ key }) => key);

/** What formats 1 and 2 keep in other tables, or do not keep. */
async function completeOld({ db, format }, sessions, { clock }) {
  const tests = sessions.filter(({ type }) => type === 'recovery');
  const results = await readForEach(db, keysOf(tests), RECOVERY);
  for (const test of tests) test.recovery = recoveryOf(JSON.parse(results.get(test.key) ?? '{}'));

  // Format 1 does not note which records it wrote, so each that it could have written may be in the store.
  const tried = format === 1 ? sessions.filter(({ health }) => health.sync_attempts > 0) : [];
  const averages = await readForEach(db, keysOf(tried), SYNCED_AVERAGES);
  const all = JSON.stringify(SYNCED_PARAMETERS.map(({ key }) => key));
  for (const { key, health } of tried) health.tried_parameters = averages.get(key) ?? all;

  for (const session of sessions) {
    session.clockChange = findClockChange(session, clock.utcOffset);
  }
}

async function addNotesAndTags({ db, format }, sessions, loss) {
  const notes = await readForEach(db, keysOf(sessions), NOTE[Math.min(format, 3)]);
  const tags = format > 1 && (await readForEach(db, keysOf(sessions), TAGS));
  for (const session of sessions) {
    const [note, names] = [notes.get(session.key), tags ? tags.get(session.key) : '[]'];
    const hasLostNote = note !== null && !isText(note);
    const isTooLong = isText(note) && Boolean(noteProblem(note));
    session.note = hasLostNote || isTooLong ? null : note;
    session.tags = JSON.parse(names ?? '[]');
    if (hasLostNote) loss.parts.add('notes');
    if (!names) loss.parts.add('tags');
    if (isTooLong) loss.beyondLimits += 1;
  }
}

const nameOf = (row) => ({
  id: row.id,
  profileId: row.profile_id,
  startedAt: isMoment(row.started_at) ? row.started_at : null,
  utcOffset: isOffset(row.utc_offset) ? row.utc_offset : null,
});

/** For sessions whose rows are lost, an index may still say whose they were and when they began. */
async function findLostRows({ db, format }, rows) {
  const saved = format < 3 ? "WHERE state = 'saved'" : '';
  const indexed = await ifReadable(db.getAllAsync(`SELECT key, profile_id, started_at FROM sessions ${saved}`));
  const read = new Set(keysOf(rows));
  return (indexed ?? []).filter(({ key }) => !read.has(key));
}

/**
 * The `sessions` of another file, and its `unsaved` recordings. What cannot be taken goes into `loss`.
 */
export async function readSessions(source, loss, { clock, deletedProfiles }) {
  const { rows, isWhole } = await readRows(source.db, 'sessions', COLUMNS[Math.min(source.format, 3)]);
  const isKept = (row) => !deletedProfiles.has(row.profile_id);
  const byId = new Map();
  const unsaved = [];
  for (const row of rows.filter(isKept)) {
    const session = row.state !== 'recording' && !byId.has(row.id) && sessionFrom(row);
    if (session) byId.set(row.id, session);
    else if (row.state === 'recording' && hasIdentity(row)) unsaved.push(identityOf(row));
    else loss.sessions.push(nameOf(row));
  }
  if (source.format >= 3) {
    const recordings = await readRows(source.db, 'recordings');
    const known = recordings.rows.filter(hasIdentity);
    if (!recordings.isWhole || known.length < recordings.rows.length) loss.parts.add('recording');
    unsaved.push(...known.filter(isKept).map((row) => ({ ...identityOf(row), row })));
  }
  const lost = await findLostRows(source, rows);
  if (!isWhole && lost.length === 0) loss.parts.add('sessions');
  for (const row of lost.filter(isKept)) loss.sessions.push(nameOf(row));

  const sessions = [...byId.values()];
  if (source.format < 3) await completeOld(source, sessions, { clock });
  await addNotesAndTags(source, sessions, loss);
  return { sessions, unsaved };
}
