import { trackOf } from '../../rules/samples/track';
import { findClockChange } from '../../rules/time';
import { addSession } from './sessionWrites';

const KEY = '(SELECT key FROM recordings WHERE id = ?)';

async function samplesOf(db, id) {
  const rows = await db.getAllAsync(`SELECT json FROM readings WHERE recording = ${KEY} ORDER BY second`, [id]);
  return rows.map(({ json }) => JSON.parse(json));
}

async function replaceFrom(db, { id, profileId, deviceId, type, startedAt, utcOffset }, from, samples) {
  await db.runAsync(
    `INSERT INTO recordings (id, profile_id, device_id, type, started_at, utc_offset)
     VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
    [id, profileId, deviceId, type, startedAt, utcOffset],
  );
  await db.runAsync(`DELETE FROM readings WHERE recording = ${KEY} AND second >= ?`, [id, Math.min(from, 1e6)]);
  await db.runAsync(`REPLACE INTO readings SELECT ${KEY}, value ->> 'second', value FROM json_each(?)`, [
    id,
    JSON.stringify(samples),
  ]);
}

/** Sessions while they are being made. Every write can be repeated without harm. */
export const recordingTable = (connection) => ({
  writerFor: (session) => ({
    replaceFrom: (from, samples) => connection.unseen.transaction((db) => replaceFrom(db, session, from, samples)),

    /** Samples, figures and the wish to sync are stored together or not at all. */
    save: ({ from = Infinity, samples, results: { seconds }, sync = true }) =>
      connection.transaction(async (db) => {
        await replaceFrom(db, session, from, samples);
        const track = trackOf((await samplesOf(db, session.id)).filter(({ second }) => second < seconds));
        const profile = await db.getFirstAsync('SELECT health_sync FROM profiles WHERE id = ?', [session.profileId]);
        const clockChange = findClockChange({ ...session, seconds }, connection.clock.utcOffset);
        const syncState = sync && profile.health_sync ? 'pending' : 'off';
        await db.runAsync('DELETE FROM recordings WHERE id = ?', [session.id]);
        await addSession(db, { ...session, clockChange, syncState }, track);
      }),
  }),

  samplesOf: (id) => connection.enqueue((db) => samplesOf(db, id)),

  /** What a killed app left behind, oldest first. */
  unfinished: () =>
    connection.all(`
      SELECT id, profile_id AS profileId, device_id AS deviceId, type, started_at AS startedAt, utc_offset AS utcOffset
      FROM recordings ORDER BY key`),
});
