import { ARRIVAL_COLUMNS, arrivalRows } from '../../rules/samples/arrivalRows';
import { findClockChange } from '../../rules/text/time';
import { flush } from './connection';
import { withRoom } from './reserve';
import { addSession } from './sessionWrites';

// Under a minute's worth, which is the most that a loss of power may cost.
const FLUSH_EVERY_ROWS = 50;

const ADD_ROWS = `
  REPLACE INTO readings (recording, ${ARRIVAL_COLUMNS})
  SELECT ?, ${ARRIVAL_COLUMNS.map((_, index) => `value ->> ${index}`)} FROM json_each(?)`;

/** Gives the recording's key. */
async function ensureRecording(db, session) {
  const { id, profileId, deviceId, type, isTimed = false, expectsPvi = false, startedAt, utcOffset } = session;
  await db.runAsync(
    `INSERT INTO recordings (id, profile_id, device_id, type, is_timed, expects_pvi, started_at, utc_offset)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO NOTHING`,
    [id, profileId, deviceId, type, isTimed, expectsPvi, startedAt, utcOffset],
  );
  return (await db.getFirstAsync('SELECT key FROM recordings WHERE id = ?', [id])).key;
}

const addRows = (db, key, rows) => db.runAsync(ADD_ROWS, [key, JSON.stringify(rows)]);

/** Sessions that are not saved yet, with what has arrived for each. They may use up the reserve. */
export const recordingTable = (connection) => ({
  /**
   * Gives a function that appends arrivals. After a failure, call it with the same ones again. The recording's own row
   * is made with the first of them, so a recording can begin on a full disk.
   */
  appenderFor(session) {
    const { toRow } = arrivalRows(session.id);
    let key = null;
    let stored = 0;
    let flushed = 0;

    async function write(db, rows) {
      const known = key ?? (await ensureRecording(db, session));
      // A failure may mean that a repair has lost that row.
      key = null;
      await addRows(db, known, rows);
      key = known;
    }

    // `withRoom` tries again within this turn of the queue. A later turn could follow a Discard, and bring the
    // recording back.
    return (arrivals) =>
      connection.enqueue(async (db) => {
        const rows = arrivals.map((arrival, index) => toRow(arrival, stored + index));
        await withRoom(() => write(db, rows));
        stored += rows.length;
        if (stored - flushed < FLUSH_EVERY_ROWS) return;
        flushed = stored;
        await flush(db);
      });
  },

  /** The session, its samples and the wish to sync take the recording's place together or not at all. */
  async save(session, track) {
    const clockChange = findClockChange({ ...session, seconds: track.seconds }, connection.clock.utcOffset);
    await withRoom(() =>
      connection.transaction(async (db) => {
        const syncs = await db.getFirstAsync('SELECT 1 FROM profiles WHERE id = ? AND health_sync', [
          session.profileId,
        ]);
        await db.runAsync('DELETE FROM recordings WHERE id = ?', [session.id]);
        await addSession(db, { ...session, clockChange, syncState: syncs ? 'pending' : 'off' }, track);
      }),
    );
    await connection.enqueue(flush);
  },

  /** What a killed app left behind, oldest first. */
  async unfinished() {
    const rows = await connection.all(`
      SELECT id, profile_id AS profileId, device_id AS deviceId, type, is_timed AS isTimed, expects_pvi AS expectsPvi,
        started_at AS startedAt, utc_offset AS utcOffset
      FROM recordings ORDER BY key`);
    return rows.map((row) => ({ ...row, isTimed: row.isTimed === 1, expectsPvi: row.expectsPvi === 1 }));
  },

  /** A recording's sound `arrivals` in order, and whether it `isDamaged`: others failed their check or are missing. */
  async read(id) {
    // The plus makes it a scan of every row. A search would end at the first one whose key is damaged.
    const rows = await connection.all(
      `SELECT ${ARRIVAL_COLUMNS} FROM readings WHERE +recording = (SELECT key FROM recordings WHERE id = ?)`,
      id,
    );
    const arrivals = rows.map(arrivalRows(id).fromRow).filter(Boolean);
    return { arrivals, isDamaged: arrivals.length !== Math.max(rows.length, (rows.at(-1)?.number ?? -1) + 1) };
  },
});
