import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { toReading } from '../../rules/readings';
import { trackOf } from '../../rules/samples/track';
import { bluetooth } from '../fakes/blePlx';
import { disk } from '../fakes/disk';
import { WIRE } from '../fakes/wire';
import { DATABASE, RESTING, createPhone } from './phone';

const DAY_MS = 86_400_000;

export const databaseFile = () => path.join(disk.folder, DATABASE);

/** The names of the app's files in which `text` can be read. */
export const filesHolding = (text) =>
  disk
    .files()
    .filter((file) => fs.readFileSync(file).includes(text))
    .map((file) => path.basename(file));

export const pulseAt = (second) => ({ pr: 50 + (second % 100) });

/** Stores a session without playing it through a sensor, and gives its id. `unfinished` is as a kill leaves one. */
export async function storeSession(
  phone,
  { seconds, profileId = phone.profileId, unfinished, frameAt = pulseAt, ...facts },
) {
  const samples = Array.from({ length: seconds }, (_, second) => ({
    ...toReading({ ...RESTING, ...frameAt(second) }),
    second,
  }));
  const startedAt = phone.time.forApp.wall() - seconds * 1000;
  const session = { id: randomUUID(), profileId, deviceId: 'sensor', type: 'spot', startedAt, utcOffset: 0 };
  if (unfinished)
    await phone.database.recordings.appenderFor(session)(
      samples.map((reading) => ({ at: reading.second * 1000 + 300, reading })),
    );
  else await phone.database.sessions.add([{ facts: { ...session, ...facts }, track: trackOf(samples) }]);
  return session.id;
}

/** Adds `count` copies of the saved sessions in a database of any format, each a day before the last, and closes it. */
export function repeatSessions(db, count) {
  const copy = (table, keyColumn, changes) => {
    const values = db.pragma(`table_info(${table})`).map(({ name }) => changes[name] ?? name);
    return db.prepare(`INSERT INTO ${table} SELECT ${values} FROM ${table} WHERE ${keyColumn} = :original`);
  };
  const copySession = copy('sessions', 'key', {
    key: 'NULL',
    id: ':id',
    started_at: `started_at - :days * ${DAY_MS}`,
    ended_at: `ended_at - :days * ${DAY_MS}`,
    local_date: "date(local_date, -:days || ' days')",
  });
  const copyRest = ['samples', 'summaries', 'overviews', 'recoveries'].map((table) =>
    copy(table, 'session', { session: ':key' }),
  );
  const originals = db.prepare("SELECT key FROM sessions WHERE state = 'saved'").pluck().all();
  db.transaction(() => {
    for (let n = 0; n < count; n++) {
      const original = originals[n % originals.length];
      const days = originals.length * (1 + Math.floor(n / originals.length));
      const key = copySession.run({ original, id: randomUUID(), days }).lastInsertRowid;
      for (const statement of copyRest) statement.run({ original, key });
    }
    db.exec(`UPDATE profiles SET session_count = (
      SELECT count(*) FROM sessions WHERE profile_id = profiles.id AND state = 'saved')`);
  })();
  db.close();
}

/** A phone that is not launched yet, with its sensor in reach. `bytes` is its database. */
export function phoneWith({ bytes, ...options } = {}) {
  const phone = createPhone(options);
  phone.sensor = bluetooth.add({ name: WIRE.extended.name });
  if (bytes) fs.writeFileSync(databaseFile(), bytes);
  return phone;
}

/** Writes the database of the first release, as it left it. */
export const installFormat1 = () =>
  disk.open(DATABASE).exec(fs.readFileSync('tests/fixtures/format-1.sql', 'utf8')).exec('PRAGMA journal_mode = WAL');

/** Waits for the work behind a launch or a delete. */
export const upkeepDone = (phone) => phone.until(phone.database.erasing.resume());
