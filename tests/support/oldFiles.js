// Databases as each release left them.
import fs from 'node:fs';
import Database from 'better-sqlite3';
import { FORMAT_3 } from '../../services/database/formats/format3';
import { START } from '../fixtures/releasedData';

const DAY_MS = 86_400_000;

/** Each format that has a fixture. Today's gets one at its release, from `npm run fixture`. */
export const RELEASED_FORMATS = fs
  .readdirSync('tests/fixtures')
  .filter((name) => name.endsWith('.sql'))
  .map((_, index) => index + 1);

// The readings of `frameAt` in the fixtures.
const ADD_SAMPLES = `
  WITH RECURSIVE seconds (s) AS (SELECT 0 UNION ALL SELECT s + 1 FROM seconds WHERE s + 1 < :seconds)
  INSERT INTO samples SELECT :key, s, 90 + s % 10, 170 - s % 63, 5 + s % 300, iif(s % 11, 14, NULL), s % 30,
    (s % 50 != 49) + 2 * (s % 11 AND s % 4 = 0) + 4 * (s % 3 = 0) FROM seconds`;

/**
 * Writes a format's fixture to `file`, and gives it open. Sam gains a session for each of `lengths`, a day apart, with
 * the ids 'night 0' and on.
 */
export function writeFixture(file, format, lengths = []) {
  const db = new Database(file).exec(fs.readFileSync(`tests/fixtures/format-${format}.sql`, 'utf8'));
  db.transaction(() =>
    lengths.forEach((seconds, n) => {
      const startedAt = START - (n + 1) * DAY_MS;
      const { lastInsertRowid: key } = db
        .prepare(
          `INSERT INTO sessions (id, profile_id, device_id, type, state, started_at, utc_offset, local_date, ended_at, sample_count)
           SELECT ?, id, 'AA', 'spot', 'saved', ?, 60, '2027-01-01', ?, ? FROM profiles WHERE name = 'Sam'`,
        )
        .run(`night ${n}`, startedAt, startedAt + seconds * 1000, seconds);
      db.prepare(ADD_SAMPLES).run({ key, seconds });
    }),
  )();
  return db;
}

/** Writes the profiles and sessions of today's file `from` to a new `file` of format 3, and gives that open. */
export function writeAsFormat3(file, from) {
  const db = new Database(file).exec(`PRAGMA auto_vacuum = FULL; ${FORMAT_3}; PRAGMA user_version = 3`);
  db.prepare('ATTACH ? AS today').run(from);
  const inBoth = db.prepare(
    "SELECT name FROM pragma_table_info(:table, 'main') JOIN pragma_table_info(:table, 'today') USING (name)",
  );
  for (const table of ['profiles', 'tags', 'sessions', 'pieces', 'notes', 'session_tags']) {
    const columns = inBoth.pluck().all({ table });
    const [more, values] = table === 'sessions' ? [', changed_at', ', started_at'] : ['', ''];
    db.exec(`INSERT INTO main.${table} (${columns}${more}) SELECT ${columns}${values} FROM today.${table}`);
  }
  return db.exec('DETACH today');
}
