import { recoveryResult } from '../../../rules/recovery';
import { summariseSamples } from '../../../rules/summariser';
import { DATE_LONG_SESSIONS, NOTE_TRIED_PARAMETERS } from '../formats/format2';
import { NOTE_PADDING } from '../notes';
import { writeResults } from '../recordings';
import { sampleTable } from '../samples';
import { attachTags } from '../tags';
import { PICKED, keysOf } from './batches';

const AS_THEY_ARE =
  'id, profile_id, device_id, type, state, started_at, utc_offset, local_date, ended_at, sample_count, note';

/** A restore sends nothing. It keeps what the health store may hold, so that a later write or removal can find it. */
const reworkedColumns = (format) => ({
  note_padding: `iif(note IS NULL, NULL, ${NOTE_PADDING})`,
  sync_state: "iif(sync_state = 'synced', 'synced', 'off')",
  sync_attempts: 'coalesce(CAST(sync_attempts AS INTEGER), 0)',
  ...(format > 1 && {
    sync_version: 'coalesce(CAST(sync_version AS INTEGER), 0)',
    tried_parameters: "iif(json_valid(tried_parameters), tried_parameters, '[]')",
  }),
});

const PARTS = [
  { table: 'samples', columns: 'second, spo2, pr, pi, rrp, pvi, flags', has: () => true },
  { table: 'summaries', columns: 'parameter, min, avg, max, count', has: ({ hasSummary }) => hasSummary },
  { table: 'overviews', columns: 'json', has: ({ hasOverview }) => hasOverview },
  { table: 'recoveries', columns: 'peak_pr, pr60, pr_drop', has: ({ hasRecovery }) => hasRecovery },
];

/** Figures that were lost are worked out again from the samples. */
async function rebuildResults(db, key, { id, type, hasRecovery }) {
  const samples = [];
  const inTransaction = { first: (sql, ...values) => db.getFirstAsync(sql, values) };
  await sampleTable(inTransaction).readPages(id, (page) => samples.push(...page));
  const recovery = type === 'recovery' && !hasRecovery && recoveryResult(samples);
  await writeResults(db, key, summariseSamples(samples), recovery && !recovery.problem && recovery);
}

/** Copies a batch of surveyed sessions from the attached backup, under new keys. It is one transaction's task. */
export async function addSessions(db, format, sessions) {
  const { firstKey } = await db.getFirstAsync(
    "SELECT coalesce(max(seq), 0) + 1 AS firstKey FROM main.sqlite_sequence WHERE name = 'sessions'",
  );
  const newKey = `${firstKey} + picked.key`;
  const reworked = reworkedColumns(format);
  await db.runAsync(
    `INSERT INTO main.sessions (key, ${AS_THEY_ARE}, ${Object.keys(reworked)})
     SELECT ${newKey}, ${AS_THEY_ARE.replace(/\w+/g, 'old.$&')}, ${Object.values(reworked)}
     FROM ${PICKED} CROSS JOIN backup.sessions AS old ON old.key = picked.value`,
    [keysOf(sessions)],
  );

  for (const { table, columns, has } of PARTS.filter((part) => sessions.some(part.has))) {
    await db.runAsync(
      `INSERT OR IGNORE INTO main.${table} (session, ${columns}) SELECT ${newKey}, ${columns.replace(/\w+/g, 'old.$&')}
       FROM ${PICKED} CROSS JOIN backup.${table} AS old ON old.session = picked.value`,
      [keysOf(sessions.map((session) => (has(session) ? session : { key: null })))],
    );
  }

  for (const [place, session] of sessions.entries()) {
    const { hasSummary, hasRecovery, type, profileId, tags } = session;
    if (!hasSummary || (type === 'recovery' && !hasRecovery)) await rebuildResults(db, firstKey + place, session);
    await attachTags(db, firstKey + place, profileId, tags);
  }

  const isAdded = `key >= ${firstKey}`;
  await db.execAsync(`
    ${DATE_LONG_SESSIONS} AND ${isAdded};
    ${format > 1 ? '' : `${NOTE_TRIED_PARAMETERS} AND ${isAdded};`}
    UPDATE profiles SET session_count = session_count + added.count
    FROM (SELECT profile_id, count(*) AS count FROM sessions NOT INDEXED WHERE ${isAdded} GROUP BY profile_id) AS added
    WHERE id = added.profile_id`);
}
