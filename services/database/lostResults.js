import { unlessDamaged } from '../../rules/errors';
import { recoveryResult } from '../../rules/recovery';
import { summariseSamples } from '../../rules/summariser';
import { writeResults } from './recordings';
import { sampleTable } from './samples';

const WITH_ALL_SAMPLES = `
  SELECT key, id, type FROM sessions
  WHERE is_damaged AND sample_count = (SELECT count(*) FROM samples WHERE session = key)`;

/** Works a session's figures out again from its samples. It is one transaction's task. */
export async function rebuildResults(db, key, { id, type, hasRecovery }) {
  const samples = [];
  const inTransaction = { first: (sql, ...values) => db.getFirstAsync(sql, values) };
  await sampleTable(inTransaction).readPages(id, (page) => samples.push(...page));
  const recovery = type === 'recovery' && !hasRecovery && recoveryResult(samples);
  await writeResults(db, key, summariseSamples(samples), recovery && !recovery.problem && recovery);
}

/** Makes whole again, one at a time, the damaged sessions that lost only their figures. */
export async function mendSessions(connection) {
  const sessions = (await connection.enqueue((db) => unlessDamaged(db.getAllAsync(WITH_ALL_SAMPLES)))) ?? [];
  for (const session of sessions) {
    await connection.transaction(async (db) => {
      const { changes } = await db.runAsync('UPDATE sessions SET is_damaged = 0 WHERE key = ?', [session.key]);
      if (changes > 0) await rebuildResults(db, session.key, session);
    });
  }
}
