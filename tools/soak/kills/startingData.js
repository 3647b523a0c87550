import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { disk } from '../../../tests/fakes/disk';
import { backUpTo } from '../../../tests/support/backups';
import { damagePage, pagesOf } from '../../../tests/support/damage';
import { writeFixture } from '../../../tests/support/oldFiles';
import { DATABASE, createPhone } from '../../../tests/support/phone';
import { databaseFile, phoneWith, storeSession } from '../../../tests/support/storedSessions';

export const GUEST = 'Guest of the house';
export const GUEST_NOTE = 'A note of the guest';
export const LATE_NAME = 'Renamed last';

const OLD_LENGTHS = [28_800, ...Array(30).fill(60), 20_000, 28_800, 9000];

/** Each session with its owner, and the checksums of its pieces. */
export const sessionsOf = (phone) =>
  phone.query(`
    SELECT sessions.id, name, sample_count AS samples, spo2_avg, (SELECT note FROM notes WHERE session = sessions.key) AS note,
      (SELECT group_concat(hex(checksum) ORDER BY position) FROM pieces WHERE session = sessions.key) AS pieces
    FROM sessions JOIN profiles ON profiles.id = profile_id ORDER BY sessions.id`);

export const profileNamed = (phone, name) => phone.state('profiles').profiles.find((profile) => profile.name === name);

/** Copies a database, and its WAL if it has one. */
export function copyDatabase(from, to) {
  for (const suffix of ['', '-wal']) if (fs.existsSync(from + suffix)) fs.copyFileSync(from + suffix, to + suffix);
}

/** Makes the files that the jobs start from, and gives the sessions that the app finds in each. */
export async function makeStartingData(folder) {
  const sessions = { nothing: [] };
  const keep = (phone, name) => {
    phone.kill();
    sessions[name] = sessionsOf(phone);
    copyDatabase(databaseFile(), path.join(folder, name));
  };

  /** It is kept as a kill leaves it, with a commit in the WAL. A launch that is not killed shows what it should give. */
  async function keepWithWal(name, sampleCounts) {
    const db = disk.open(DATABASE).exec('PRAGMA journal_mode = WAL');
    db.prepare("UPDATE profiles SET name = ? WHERE name = 'Sam'").run(LATE_NAME);
    copyDatabase(databaseFile(), path.join(folder, name));
    const phone = phoneWith();
    copyDatabase(path.join(folder, name), databaseFile());
    await phone.launch();
    sessions[name] = sessionsOf(phone);
    assert.deepEqual(sessions[name].map(({ samples }) => samples).sort(), [...sampleCounts].sort());
  }

  const phone = await createPhone().setUp();
  const profileId = await phone.state('profiles').add({ name: GUEST });
  for (const seconds of [28_800, 86_400, ...Array(15).fill(60), 46_800, 28_800]) {
    await storeSession(phone, { seconds, profileId, note: GUEST_NOTE });
    await storeSession(phone, { seconds: 200 });
  }
  await backUpTo(phone, path.join(folder, 'backup'));
  keep(phone, 'history');

  await phone.launch();
  await storeSession(phone, { seconds: 2000, unfinished: true });
  keep(phone, 'unfinished');

  damagePage(databaseFile(), pagesOf(databaseFile(), 'thresholds')[0].page);
  const sampleCounts = sessions.history.map(({ samples }) => samples);
  await keepWithWal('damaged', sampleCounts);

  for (const format of [1, 2]) {
    phoneWith();
    writeFixture(databaseFile(), format, OLD_LENGTHS).close();
    await keepWithWal(`format${format}`, [1800, 63, ...OLD_LENGTHS]);
  }
  return sessions;
}
