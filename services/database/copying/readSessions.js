import { SYNCED_PARAMETERS } from '../../../rules/parameters';
import { findClockChange } from '../../../rules/text/time';
import { NOTE_LIMIT, characterCount } from '../../../rules/text/typedInput';
import {
  ALL_COLUMNS,
  DETAILS,
  FIGURES,
  HAS_RESULT,
  PLACE,
  SYNCED_KEYS_SQL,
  ifPossible,
  passes,
} from '../sessionChecks';
import { ONCE_A_ROW, describeLost, ifReadable, isText, readForEach, readRows } from './salvage';

// Ten times what a profile can have, so that a file with a million tags is still read quickly.
export const MOST_TAGS_READ = 1000;

// What stands in for a column that the file's format lacks. Any other is null. Formats 1 and 2 keep unsaved recordings
// among the sessions, and tell them apart by `state`.
const OLD_SECONDS = 'CAST(round((ended_at - started_at) / 1000.0) AS INTEGER)';
const IF_ABSENT = {
  recorded_at: 'started_at',
  recorded_offset: 'utc_offset',
  recorded_seconds: OLD_SECONDS,
  seconds: OLD_SECONDS,
  in_last_import: 0,
};

// JSON would round an average to 15 digits. As a quoted text it keeps them all, and its column makes it a number again.
const exactly = (column) => (column.endsWith('_avg') ? `nullif(quote(${column}), 'NULL')` : column);

// A sound row is carried as one text, `cells`, since an object of its fifty columns takes ten times the memory and time.
// Of any other row, the `details` that are possible are kept.
const CELLS = `iif(isPlaced AND isSound, json_array(${Object.keys(ALL_COLUMNS).map(exactly)}), NULL)`;
const SESSION = `json_object(
  'key', key, 'id', id || '', 'profileId', profile_id || '', 'deviceId', device_id, 'type', type, 'isPlaced', isPlaced,
  'startedAt', ${ifPossible('started_at')}, 'utcOffset', ${ifPossible('utc_offset')}, 'seconds', seconds,
  'recordedAt', recorded_at, 'recordedOffset', recorded_offset, 'recordedSeconds', recorded_seconds,
  'sampleCount', sample_count + 0, 'source', source || '', 'kind', kind || '', 'isKindChosen', is_kind_chosen = 1,
  'details', json(iif(isSound, NULL, json_object(${Object.keys(DETAILS).map((name) => `'${name}', ${ifPossible(name)}`)}))))`;

async function readSessionRows(db) {
  const present = (await ifReadable(db.getAllAsync("SELECT name FROM pragma_table_info('sessions')"))) ?? [];
  const columns = ['key', 'state', ...Object.keys(ALL_COLUMNS)].map((column) =>
    present.some(({ name }) => name === column) ? column : `${IF_ABSENT[column] ?? null} AS ${column}`,
  );
  const select = (range) => `
    SELECT ${SESSION} AS json, ${CELLS} AS cells FROM (
      SELECT *, iif(${passes(PLACE)}, 1, 0) AS isPlaced, iif(${passes({ ...FIGURES, ...DETAILS })}, 1, 0) AS isSound
      FROM (SELECT ${columns} FROM ${range}) ${ONCE_A_ROW})
    WHERE state IS NOT 'recording'`;
  const parse = ({ json, cells }) => Object.assign(JSON.parse(json), { cells });
  return readRows(db, 'sessions', async (range) => (await db.getAllAsync(select(range))).map(parse));
}

// A note that is not text is damaged. In format 2, its padding shows that a page of it was overwritten.
const TEXT = "iif(typeof(note) = 'blob' OR instr(CAST(note AS BLOB), x'00'), 0, note)";
const NOTE = `(SELECT ${TEXT} FROM notes WHERE session = owner.value)`;
const OLD_NOTE = {
  1: `(SELECT ${TEXT} FROM sessions WHERE key = owner.value)`,
  2: `(SELECT iif(note NOTNULL AND note_padding != zeroblob(4096), 0, ${TEXT}) FROM sessions WHERE key = owner.value)`,
};
const TAGS = `json((
  SELECT json_group_array(tag) FROM (
    SELECT tag FROM session_tags WHERE session = owner.value AND typeof(tag) = 'text' LIMIT ${MOST_TAGS_READ})))`;
const RESULT = `json((
  SELECT json_object('peak_pr', peak_pr, 'pr60', pr60, 'pr_drop', pr_drop)
  FROM recoveries WHERE session = owner.value AND ${HAS_RESULT}))`;
const SYNCED_AVERAGES = `json((
  SELECT json_group_array(parameter) FROM summaries WHERE session = owner.value AND parameter IN (${SYNCED_KEYS_SQL})))`;

/** Adds the details that formats 1 and 2 keep in other tables, or do not keep. */
async function completeOld({ db, format }, sessions, clock) {
  const results = await readForEach(db, sessions, RESULT);
  // Format 1 does not note which records it wrote, so each that it could have written may be in the store.
  const averages = format === 1 && (await readForEach(db, sessions, SYNCED_AVERAGES));
  const all = SYNCED_PARAMETERS.map(({ key }) => key);
  for (const session of sessions) {
    const { key, details } = session;
    const { at = null, offset = null } = findClockChange(session, clock.utcOffset) ?? {};
    Object.assign(details, results.get(key), { clock_changed_at: at, offset_after_change: offset });
    if (averages && details.sync_attempts > 0) details.tried_parameters = JSON.stringify(averages.get(key) ?? all);
  }
}

async function readNotesAndTags({ db, format }, sessions, loss) {
  const notes = await readForEach(db, sessions, OLD_NOTE[format] ?? NOTE);
  const tags = format > 1 && (await readForEach(db, sessions, TAGS));
  for (const session of sessions) {
    const note = notes.get(session.key);
    const names = tags ? tags.get(session.key) : [];
    const isTooLong = isText(note) && note.length > NOTE_LIMIT && characterCount(note) > NOTE_LIMIT;
    session.note = isText(note) && !isTooLong ? note : null;
    session.tags = names ?? [];
    if (note !== null && !isText(note)) loss.parts.add('notes');
    if (!names) loss.parts.add('tags');
    if (isTooLong) loss.beyondLimits += 1;
  }
}

/** For sessions whose rows are lost, an index may still say whose they were and when they began. */
async function findLostRows({ db, isPacked }, rows) {
  const sql = `SELECT key, profile_id AS profileId, ${ifPossible('started_at')} AS startedAt FROM sessions`;
  const indexed = await ifReadable(
    db.getAllAsync(
      `${sql} WHERE +key NOT IN (SELECT value FROM json_each(?)) ${isPacked ? '' : "AND state = 'saved'"}`,
      [JSON.stringify(rows.map(({ key }) => key))],
    ),
  );
  return indexed ?? [];
}

/** The saved sessions of a source that pass `isWanted`. What cannot be taken goes into `loss`. */
export async function readSessions(source, loss, { clock, isWanted }) {
  const { rows, isWhole } = await readSessionRows(source.db);
  const lost = await findLostRows(source, rows);
  if (!isWhole && lost.length === 0) loss.parts.add('sessions');
  const byId = new Map();
  for (const session of [...rows, ...lost].filter(({ profileId }) => isWanted(profileId))) {
    if (session.isPlaced && !byId.has(session.id)) byId.set(session.id, session);
    else loss.sessions.push(describeLost(session));
  }
  const sessions = [...byId.values()];
  if (!source.isPacked) await completeOld(source, sessions, clock);
  await readNotesAndTags(source, sessions, loss);
  return sessions;
}
