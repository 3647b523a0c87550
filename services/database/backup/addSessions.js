import { DATE_LONG_SESSIONS, NOTE_TRIED_PARAMETERS } from '../formats/format2';
import { rebuildResults } from '../lostResults';
import { NOTE_PADDING } from '../notes';
import { attachTags } from '../tags';

const AS_THEY_ARE =
  'id, profile_id, device_id, type, state, started_at, utc_offset, local_date, ended_at, sample_count, note';

/** A restore sends nothing. It keeps what the health store may hold, so that a later write or removal can find it. */
const reworkedColumns = (format) => ({
  note_padding: `iif(note IS NULL, NULL, ${NOTE_PADDING})`,
  sync_state: "iif(sync_state = 'synced', 'synced', 'off')",
  sync_attempts: 'coalesce(CAST(sync_attempts AS INTEGER), 0)',
  ...(format > 1 && {
    sync_version: 'coalesce(CAST(sync_version AS INTEGER), 0)',
    tried_parameters: "iif(json_valid(tried_parameters) AND tried_parameters LIKE '[%', tried_parameters, '[]')",
  }),
});

const SAMPLES = { table: 'samples', columns: 'second, spo2, pr, pi, rrp, pvi, flags', has: () => true };
const RESULTS = [
  { table: 'summaries', columns: 'parameter, min, avg, max, count', has: ({ hasSummary }) => hasSummary },
  { table: 'overviews', columns: 'json', has: ({ hasOverview }) => hasOverview },
  { table: 'recoveries', columns: 'peak_pr, pr60, pr_drop', has: ({ hasRecovery }) => hasRecovery },
];

// Bound as a JSON object, which has the key that each session gets for the one that it had.
const KEYS = 'json_each(?) AS moved';
const [NEW_KEY, OLD_KEY] = ['moved.value', 'CAST(moved.key AS INTEGER)'];
const IS_ADDED = 'key IN (SELECT value FROM json_each(?))';

async function freeKeys(db, count) {
  const used = await db.getFirstAsync("SELECT seq FROM main.sqlite_sequence WHERE name = 'sessions'");
  return Array.from({ length: count }, (_, place) => (used?.seq ?? 0) + 1 + place);
}

/**
 * Copies a batch of surveyed sessions from the attached backup. It is one transaction's task. They get new keys, unless
 * their samples are `preloaded` under the old ones.
 */
export async function addSessions(db, { format, preloaded }, sessions) {
  const keys = preloaded ? sessions.map(({ key }) => key) : await freeKeys(db, sessions.length);
  const keysIf = (has) => [
    JSON.stringify(Object.fromEntries(sessions.flatMap((one, place) => (has(one) ? [[one.key, keys[place]]] : [])))),
  ];
  const added = keysIf(() => true);
  const fromOld = (columns) => columns.replace(/\w+/g, 'old.$&');

  const reworked = reworkedColumns(format);
  await db.runAsync(
    `INSERT INTO main.sessions (key, ${AS_THEY_ARE}, ${Object.keys(reworked)})
     SELECT ${NEW_KEY}, ${fromOld(AS_THEY_ARE)}, ${Object.values(reworked)}
     FROM ${KEYS} CROSS JOIN backup.sessions AS old ON old.key = ${OLD_KEY}`,
    added,
  );
  if (preloaded) await db.runAsync('DELETE FROM erasures WHERE session IN (SELECT value FROM json_each(?))', added);

  for (const { table, columns, has } of preloaded ? RESULTS : [SAMPLES, ...RESULTS]) {
    if (!sessions.some(has)) continue;
    await db.runAsync(
      `INSERT OR IGNORE INTO main.${table} (session, ${columns}) SELECT ${NEW_KEY}, ${fromOld(columns)}
       FROM ${KEYS} CROSS JOIN backup.${table} AS old ON old.session = ${OLD_KEY}`,
      keysIf(has),
    );
  }

  for (const [place, session] of sessions.entries()) {
    const { hasSummary, hasRecovery, type, profileId, tags } = session;
    if (!hasSummary || (type === 'recovery' && !hasRecovery)) await rebuildResults(db, keys[place], session);
    await attachTags(db, keys[place], profileId, tags);
  }

  await db.runAsync(`${DATE_LONG_SESSIONS} AND ${IS_ADDED}`, added);
  if (format === 1) await db.runAsync(`${NOTE_TRIED_PARAMETERS} AND ${IS_ADDED}`, added);
  await db.runAsync(
    `UPDATE profiles SET session_count = session_count + gained.count
     FROM (SELECT profile_id, count(*) AS count FROM sessions WHERE ${IS_ADDED} GROUP BY profile_id) AS gained
     WHERE id = gained.profile_id`,
    added,
  );
}
