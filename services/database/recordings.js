import { dateOf } from '../../rules/sessionKinds';
import { localDate } from '../../rules/time';
import { OVERVIEW_FROM_SAMPLES } from './sampleExcerpts';
import { writeSamples } from './samples';

const removeFrom = (db, key, second) =>
  db.runAsync('DELETE FROM samples WHERE session = ? AND second >= ?', [key, second]);

async function ensureSession(db, { id, profileId, deviceId, type, startedAt, utcOffset }) {
  await db.runAsync(
    `INSERT INTO sessions (id, profile_id, device_id, type, started_at, utc_offset, local_date)
     VALUES (?, ?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
    [id, profileId, deviceId, type, startedAt, utcOffset, localDate(startedAt, utcOffset)],
  );
  return (await db.getFirstAsync('SELECT key FROM sessions WHERE id = ?', [id])).key;
}

export async function writeResults(db, key, { summary, overview, sampleCount }, recovery) {
  for (const [parameter, figures] of Object.entries(summary)) {
    if (!figures) continue;
    const { min, avg, max, count } = figures;
    await db.runAsync('REPLACE INTO summaries VALUES (?, ?, ?, ?, ?, ?)', [key, parameter, min, avg, max, count]);
  }
  if (sampleCount >= OVERVIEW_FROM_SAMPLES) {
    await db.runAsync('REPLACE INTO overviews VALUES (?, ?)', [key, JSON.stringify(overview)]);
  }
  if (recovery) {
    const { peakPr, pr60, drop } = recovery;
    await db.runAsync('REPLACE INTO recoveries VALUES (?, ?, ?, ?)', [key, peakPr, pr60, drop]);
  }
}

/** Sessions while they are being made. Every write can be repeated without harm. */
export const recordingTable = (connection) => ({
  /** The session's row is made with its first write, so a recording can begin on a full disk. */
  writerFor(session) {
    let key = null;
    let lastWritten = -1;
    return {
      /** Makes `samples` all that the session holds from the second `from` on. */
      async replaceFrom(from, samples) {
        // One statement is atomic by itself, and that is the write of almost every second.
        if (key !== null && samples.length === 1 && from > lastWritten) {
          await connection.enqueue((db) => writeSamples(db, key, samples));
        } else {
          key = await connection.unseen.transaction(async (db) => {
            const sessionKey = await ensureSession(db, session);
            await removeFrom(db, sessionKey, from);
            await writeSamples(db, sessionKey, samples);
            return sessionKey;
          });
        }
        lastWritten = samples.at(-1)?.second ?? from - 1;
      },

      /** Samples, summary, state and the wish to sync are stored together or not at all. */
      save: ({ from = Infinity, samples, results, recovery, sync = true }) =>
        connection.transaction(async (db) => {
          const sessionKey = await ensureSession(db, session);
          await removeFrom(db, sessionKey, Math.min(from, results.seconds));
          await writeSamples(
            db,
            sessionKey,
            samples.filter(({ second }) => second < results.seconds),
          );
          await writeResults(db, sessionKey, results, recovery);
          await db.runAsync(
            `UPDATE sessions SET state = 'saved', ended_at = started_at + ?, sample_count = ?, is_long = ?,
               local_date = ?,
               sync_state = (SELECT iif(health_sync AND ?, 'pending', 'off') FROM profiles WHERE id = profile_id)
             WHERE key = ?`,
            [
              results.seconds * 1000,
              results.sampleCount,
              results.isLong,
              dateOf({ ...session, ...results }),
              sync,
              sessionKey,
            ],
          );
        }),
    };
  },

  /** What a killed app left behind, oldest first. */
  unfinished: () =>
    connection.all(`
      SELECT id, profile_id AS profileId, device_id AS deviceId, type, started_at AS startedAt, utc_offset AS utcOffset
      FROM sessions INDEXED BY sessions_unfinished WHERE state = 'recording' ORDER BY key`),
});
