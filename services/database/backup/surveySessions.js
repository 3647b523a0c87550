import { unlessDamaged } from '../../../rules/errors';
import { PARAMETERS } from '../../../rules/parameters';
import { NOTE_PADDING } from '../notes';
import { inBatches, keysOf } from './batches';
import { tooDamaged } from './fileFormat';

const SESSIONS_PER_READ = 2000;

// Text and blobs sort after every number, so a range also tests the type.
const IS_A_TIME = 'BETWEEN 0 AND 253402214400000';

// A note reaches into pages of its own. If one was wiped, the note has a NUL, and if overwritten, its padding shows it.
const isSoundSession = (format) => `
  typeof(id) = 'text' AND typeof(profile_id) = 'text' AND typeof(device_id) = 'text'
  AND (note IS NULL OR typeof(note) = 'text' AND NOT instr(CAST(note AS BLOB), x'00'))
  AND state = 'saved' AND type IN ('spot', 'recovery') AND started_at ${IS_A_TIME} AND utc_offset BETWEEN -1440 AND 1440
  AND local_date = date(local_date) AND ended_at - started_at BETWEEN 1 AND 864e5 * 2 AND sample_count BETWEEN 1 AND 1e6
  ${format > 1 ? `AND NOT is_damaged AND (note IS NULL OR note_padding = ${NOTE_PADDING})` : ''}`;

const NAMED_BY = `key, profile_id AS profileId, iif(started_at ${IS_A_TIME}, started_at, NULL) AS startedAt`;

const selectSessions = (format) => `
  SELECT ${NAMED_BY}, iif(utc_offset BETWEEN -1440 AND 1440, utc_offset, NULL) AS utcOffset, id, type,
    sample_count AS sampleCount, device_id AS deviceId, ${isSoundSession(format)} AS isSound
  FROM backup.sessions NOT INDEXED WHERE state IS NOT 'recording'`;

async function readInPages(connection, format) {
  const sessions = [];
  for (;;) {
    const sql = `${selectSessions(format)} AND key > ? ORDER BY key LIMIT ${SESSIONS_PER_READ}`;
    const page = await connection.all(sql, sessions.at(-1)?.key ?? Number.MIN_SAFE_INTEGER);
    sessions.push(...page);
    if (page.length < SESSIONS_PER_READ) return sessions;
  }
}

/** Where the table is damaged, an index still says which sessions there were, whose and when. */
async function readOneByOne(connection, format) {
  const indexed = await connection
    .all(`SELECT ${NAMED_BY} FROM backup.sessions INDEXED BY sessions_by_start WHERE state = 'saved'`)
    .catch(() => Promise.reject(tooDamaged()));
  const sessions = [];
  for (const known of indexed.sort((a, b) => a.key - b.key)) {
    sessions.push((await unlessDamaged(connection.first(`${selectSessions(format)} AND key = ?`, known.key))) ?? known);
  }
  return sessions;
}

/** Every saved session of the attached backup. One whose own row is damaged is not `isSound`. */
export const listSessions = async (connection, format) =>
  (await unlessDamaged(readInPages(connection, format))) ?? readOneByOne(connection, format);

const IS_SOUND_SAMPLE = PARAMETERS.map(({ key, range, decimals }) => {
  const [low, high] = range.map((limit) => Math.round(limit * 10 ** decimals));
  return `(${key} ISNULL OR ${key} BETWEEN ${low} AND ${high})`;
})
  .concat(
    ...Object.entries({ second: 17, flags: 3 }).map(([column, bits]) => `${column} & ${2 ** bits - 1} = ${column}`),
  )
  .join(' AND ');

const IS_SOUND_SUMMARY = PARAMETERS.map(
  ({ key, range: [low, high] }) =>
    `parameter = '${key}' AND min >= ${low} AND avg BETWEEN min AND max AND max <= ${high}`,
).join(' OR ');

const part = (value, table) => `(SELECT ${value} FROM backup.${table} WHERE session = picked.value)`;
const countIfAll = (isSound) => `iif(count(*) FILTER (WHERE (${isSound}) IS NOT TRUE), 0, count(*))`;

const PARTS = {
  soundSamples: part(countIfAll(IS_SOUND_SAMPLE), 'samples'),
  hasSummary: part(countIfAll(`(${IS_SOUND_SUMMARY}) AND count BETWEEN 1 AND 1e6`), 'summaries'),
  hasRecovery: part('peak_pr BETWEEN 1 AND 999 AND pr60 BETWEEN 1 AND 999 AND pr_drop = peak_pr - pr60', 'recoveries'),
  hasOverview: part("iif(json_valid(json), json_type(json, '$.series') = 'object', 0)", 'overviews'),
};
const TAGS = part("json_group_array(tag) FILTER (WHERE typeof(tag) = 'text')", 'session_tags');

/** For each session, what it has of each part. A part that is damaged is null. */
async function readParts(connection, sessions, parts) {
  const columns = Object.entries(parts).map(([name, value]) => `${value} AS ${name}`);
  const rows = await unlessDamaged(connection.all(`SELECT ${columns} FROM json_each(?) AS picked`, keysOf(sessions)));
  if (rows) return rows;
  if (sessions.length > 1)
    return (await Promise.all(sessions.map((one) => readParts(connection, [one], parts)))).flat();
  if (columns.length === 1) return [{ [Object.keys(parts)[0]]: null }];
  const found = {};
  for (const [name, value] of Object.entries(parts)) {
    Object.assign(found, ...(await readParts(connection, sessions, { [name]: value })));
  }
  return [found];
}

/**
 * Reads every sample of `sessions`, so that what the user is promised can be added, and marks those that are not whole.
 * Each gains its count of `soundSamples`, `hasSummary`, `hasRecovery`, `hasOverview` and its `tags`, which are null if they cannot be read.
 */
export async function examineSessions(connection, format, sessions, onProgress) {
  const parts = { ...PARTS, tags: format > 1 ? TAGS : "'[]'" };
  await inBatches(sessions, { onProgress }, async (batch) => {
    (await readParts(connection, batch, parts)).forEach(({ tags, ...has }, place) => {
      const session = batch[place];
      Object.assign(session, has, { tags: JSON.parse(tags), isSound: has.soundSamples >= session.sampleCount });
    });
  });
}
