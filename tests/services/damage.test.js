import fs from 'node:fs';
import path from 'node:path';
import Share from 'react-native-share';
import { disk } from '../fakes/disk';
import { fileSystem, readFile } from '../fakes/fileSystem';
import { life } from '../fakes/life';
import { backUpTo, restoreFrom } from '../support/backups';
import { PAGE_BYTES, changeFile, damagePage, damagePiece, pagesOf } from '../support/damage';
import { flipBytes } from '../support/flippedFile';
import {
  HOUR,
  contentsOf,
  countRightSamples,
  namesOn,
  phoneOf,
  sessionsOn,
  withCarriedFiles,
} from '../support/household';
import { killAtCall } from '../support/killing';
import { databaseFile, filesHolding, phoneWith, pulseAt, storeSession } from '../support/storedSessions';

const carried = withCarriedFiles();
const NOTE = 'a restless night';
const SESSIONS = [
  { id: 'night', seconds: 8 * HOUR, note: NOTE, tags: ['Sauna'] },
  { id: 'day', seconds: 24 * HOUR, daysAgo: 3 },
  ...Array.from({ length: 40 }, (_, n) => ({ id: `reading ${n}`, seconds: 60, daysAgo: 5 + n })),
];
let bytes, before, phone;

const lastRepair = () => phone.state('preferences').lastRepair;
const keptFiles = () => phone.state('damage').kept;
const spoilTable =
  (table, place = 0) =>
  (file) =>
    damagePage(file, pagesOf(file, table).at(place).page);
const overwrite = (from, to, value) => (file) => fs.writeFileSync(file, fs.readFileSync(file).fill(value, from, to));
const expectSoundFile = () => expect(phone.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
const readHistory = () => phone.until(phone.database.history.page(phone.state('profiles').activeId, 100));

beforeAll(async () => {
  phone = await phoneOf([
    { name: 'Sam', thresholds: { pr: { low: 50, high: 99, enabled: true } }, sessions: SESSIONS },
  ]);
  await phone.state('preferences').save('units', 'perMinute');
  phone.kill();
  [before, bytes] = [contentsOf(phone), fs.readFileSync(databaseFile())];
});

/** `damage(file)` is done while the app is not running. */
async function launchWith(damage, earlier) {
  phone = phoneWith({ bytes });
  if (earlier) {
    await phone.launch();
    phone.profileId = phone.state('profiles').activeId;
    await earlier();
    phone.kill();
  }
  damage(databaseFile());
  await phone.launch();
}

test.each([
  ['the header', overwrite(0, 100, 0xa5)],
  ['the header’s page size', overwrite(16, 17, 32)],
  ['the header’s write version', overwrite(18, 19, 6)],
  ['the header’s format', overwrite(63, 64, 2)],
  ['the whole first page', overwrite(0, 4096, 0)],
  ['a page of the schema', spoilTable('sqlite_schema', -1)],
  // SQLite itself overlooks a letter's case in the list of tables.
  ...[
    "sql = replace(sql, 'spo2_avg', 'spo2_avf')",
    "type = 'tAble' WHERE name = 'sessions'",
    "name = 'pieCes' WHERE name = 'pieces'",
    "name = 'sqliTe_sequence' WHERE name = 'sqlite_sequence'",
  ].map((change) => [
    `the list of tables, ${change},`,
    (file) => changeFile(file, `PRAGMA writable_schema = ON; UPDATE sqlite_schema SET ${change}`),
  ]),
  ['the index of profiles', spoilTable('sqlite_autoindex_profiles_1')],
  ['History’s index', spoilTable('sessions_by_start')],
  ['the index of pieces', spoilTable('sqlite_autoindex_pieces_1')],
  ...["spo2_below = '[['", 'spo2_avg = 386', "kind = 'nighd'", "local_date = '2027-01-4'", "sync_state = 'of'"].map(
    (cell) => [
      `a session’s row, ${cell},`,
      (file) => changeFile(file, `UPDATE sessions SET ${cell} WHERE id = 'night'`),
    ],
  ),
])('damage in %s is repaired, and nothing is lost', async (_, damage) => {
  await launchWith(damage);
  await readHistory();
  await phone.database.samples.read('night');
  await phone.database.notes.save('night', NOTE);
  await phone.state('preferences').save('units', 'perMinute');
  await phone.advance(100);
  expect([contentsOf(phone), keptFiles()]).toEqual([before, []]);
  expect(phone.state('preferences')).toMatchObject({ units: 'perMinute', lastRepair: { hasLoss: false } });
  expect([await countRightSamples(phone, 'night'), await countRightSamples(phone, 'day')]).toEqual([
    8 * HOUR,
    24 * HOUR,
  ]);
  expectSoundFile();
});

test.each([
  ['profiles', 'profiles'],
  ['thresholds', 'limits'],
  ['config', 'settings'],
  ['notes', 'notes'],
])('damage in %s locks nobody out: it is named, costs no session, and the file is kept', async (table, part) => {
  await launchWith(spoilTable(table));
  expect(await readHistory()).toHaveLength(SESSIONS.length);
  await phone.advance(100);
  expect([lastRepair(), keptFiles().length]).toMatchObject([{ hasLoss: true, parts: [part], sessions: [] }, 1]);
  expect(namesOn(phone)).toEqual([table === 'profiles' ? 'Restored profile' : 'Sam']);
  expect(await countRightSamples(phone, 'day')).toBe(24 * HOUR);
});

test('sessions whose rows are lost are named, and a backup brings them back', async () => {
  await launchWith(spoilTable('sessions', -1), () => backUpTo(phone, carried('backup')));
  const left = await readHistory();
  await phone.advance(100);
  const lost = Object.values(before.sessions).filter(({ id }) => !left.some((session) => session.id === id));
  expect([lost.length > 0, left.length > 20]).toEqual([true, true]);
  expect(new Set(lastRepair().sessions.map(({ startedAt }) => startedAt))).toEqual(
    new Set(lost.map((row) => row.started_at)),
  );
  await restoreFrom(phone, carried('backup'));
  expect(contentsOf(phone)).toEqual(before);
});

test.each([
  ['its figures', (id) => phone.stores.sessions.readSession(id)],
  ['its samples', (id) => phone.database.samples.read(id)],
])('a session that a damaged index hides is not taken for deleted when %s are read', async (_, read) => {
  await launchWith((file) => {
    const [{ page }] = pagesOf(file, 'sqlite_autoindex_sessions_1');
    const at = fs.readFileSync(file).indexOf('night', (page - 1) * PAGE_BYTES);
    overwrite(at + 1, at + 2, 'o')(file);
  });
  expect((await phone.until(read('night'))).seconds).toBe(8 * HOUR);
  expect(contentsOf(phone)).toEqual(before);
  expectSoundFile();
});

test('a session whose id is no longer valid text is named as lost, and not listed', async () => {
  await launchWith((file) => changeFile(file, "UPDATE sessions SET id = CAST(x'6e8167' AS TEXT) WHERE id = 'night'"));
  expect(await readHistory()).toHaveLength(SESSIONS.length - 1);
  await phone.advance(100);
  expect(lastRepair().sessions).toMatchObject([{ startedAt: before.sessions.night.started_at }]);
});

test('a number that says the file is newer can be overruled, if its tables are today’s', async () => {
  await expect(launchWith(overwrite(63, 64, 7))).rejects.toMatchObject({ mayBeDamage: true });
  await phone.launch({ isDamaged: true });
  expect(contentsOf(phone)).toEqual(before);
  const newer = (file) => changeFile(file, 'ALTER TABLE notes ADD COLUMN mood; PRAGMA user_version = 99');
  await expect(launchWith(newer)).rejects.toMatchObject({ mayBeDamage: false });
});

test('a mark that a profile is being deleted is not believed on one bit', async () => {
  await launchWith((file) => changeFile(file, 'UPDATE profiles SET is_being_deleted = 1'));
  await phone.advance(100);
  expect(contentsOf(phone)).toEqual(before);
});

describe('a damaged page of a night', () => {
  const spoilNight = (file) => damagePiece(file, 'night', 12);
  const spoilItsFirstRows = spoilTable('pieces', 1);

  test('is a gap of half an hour, which is named', async () => {
    await launchWith(spoilNight);
    expect((await phone.database.samples.read('night')).damaged).toEqual([{ from: 6 * HOUR, to: 6.5 * HOUR }]);
    await phone.advance(100);
    expect(lastRepair().sessions).toMatchObject([{ startedAt: before.sessions.night.started_at, isPartial: true }]);
    expect([await countRightSamples(phone, 'night'), await countRightSamples(phone, 'day')]).toEqual([
      7.5 * HOUR,
      24 * HOUR,
    ]);
  });

  test('is named by a backup, which has the rest', async () => {
    await launchWith(spoilNight);
    const { losses } = await backUpTo(phone, carried('backup'));
    expect(losses.sessions).toMatchObject([{ id: 'night', name: 'Sam', isPartial: true }]);
    phone = await phoneOf([]);
    const { added, outcome } = await restoreFrom(phone, carried('backup'));
    expect([added, outcome.unreadable, await countRightSamples(phone, 'night')]).toEqual([
      SESSIONS.length,
      losses.sessions,
      7.5 * HOUR,
    ]);
  });

  test('can be deleted, and is then only in the damaged file until that goes too', async () => {
    await launchWith(spoilItsFirstRows);
    await phone.until(phone.commands.deleteSession('night'));
    await phone.advance(100);
    expectSoundFile();
    expect([Object.keys(sessionsOn(phone)).length, filesHolding(NOTE)]).toEqual([41, ['oximeter.db.damaged-1']]);
    await phone.until(phone.state('damage').share(keptFiles()[0]));
    expect(readFile(Share.open.mock.calls.at(-1)[0].url).includes(NOTE)).toBe(true);
    await phone.until(phone.state('damage').removeKept());
    await phone.advance(100);
    expect([keptFiles(), filesHolding(NOTE), fileSystem.cachedFiles()]).toEqual([[], [], []]);
  });

  test('with no room for a repair, can still be read round, and says how much is needed', async () => {
    await launchWith(spoilItsFirstRows);
    disk.fill(1_000_000);
    expect(await countRightSamples(phone, 'night')).toBeGreaterThanOrEqual(4 * HOUR);
    await expect(phone.commands.deleteSession('night')).rejects.toThrow(/Free \d MB/);
    expect(await readHistory()).toHaveLength(SESSIONS.length);
  });
});

test('a byte that changes inside a piece is named by a backup', async () => {
  await launchWith((file) =>
    changeFile(file, "UPDATE pieces SET bytes = unhex('0A' || substr(hex(bytes), 3)) WHERE rowid = 3"),
  );
  expect((await backUpTo(phone, carried('backup'))).losses.sessions).toMatchObject([{ id: 'night' }]);
});

test('a second damaged file does not replace the first', async () => {
  await launchWith(spoilTable('config'));
  phone.kill();
  spoilTable('thresholds')(databaseFile());
  await phone.launch();
  expect(keptFiles().map(({ name }) => name)).toEqual(['oximeter.db.damaged-1', 'oximeter.db.damaged-2']);
});

test('a disk that does not answer is not damage', async () => {
  await launchWith(() => {});
  disk.unreadable = true;
  await expect(readHistory()).rejects.toThrow('I/O error');
  await expect(phone.relaunch()).rejects.toThrow('I/O error');
  disk.unreadable = false;
  await phone.relaunch();
  expect([contentsOf(phone), lastRepair()]).toEqual([before, undefined]);
});

test('a recording that runs into damage goes on, and loses nothing', async () => {
  await launchWith(spoilTable('sessions_by_date'));
  await phone.pair(phone.sensor);
  await phone.advance(600);
  await phone.state('recorder').start();
  const { id } = phone.state('recorder').session;
  await phone.stream(10, pulseAt);
  life.latency = (name) => (name === 'statement' ? 20 : 0);
  const repairing = phone.state('profiles').readActivity();
  await phone.stream(20, (second) => pulseAt(10 + second));
  await phone.until(repairing);
  await phone.until(phone.state('recorder').stop());
  expect((await phone.samplesOf(id)).map(({ pr }) => pr)).toEqual(
    Array.from({ length: 30 }, (_, at) => pulseAt(at).pr),
  );
  expect(lastRepair()).toMatchObject({ hasLoss: false });
  expectSoundFile();
});

test('a killed recording with a damaged page is saved with all the rest', async () => {
  let id;
  await launchWith(
    spoilTable('readings', 5),
    async () => (id = await storeSession(phone, { seconds: 3000, unfinished: true })),
  );
  await phone.until(phone.state('recorder').stop());
  const samples = await phone.samplesOf(id);
  expect([samples.length > 2800 && samples.length < 3000, lastRepair().parts]).toEqual([true, ['recording']]);
  expect(samples.filter(({ second, pr }) => pr !== pulseAt(second).pr)).toEqual([]);
});

test('a repair loses nothing more to a kill at any call', async () => {
  phone = await phoneOf([{ name: 'Sam', sessions: [{ id: 'one', seconds: 2000, note: NOTE }] }]);
  phone.kill();
  const sessions = sessionsOn(phone);
  spoilTable('config')(databaseFile());
  const damaged = fs.readFileSync(databaseFile());
  for (let killAt = 1, killed = true; killed; killAt += 9) {
    phone = phoneWith({ bytes: damaged });
    killed = await killAtCall(phone, killAt, () => phone.launch());
    const others = disk
      .files()
      .map((file) => path.basename(file))
      .filter((name) => /aside|damaged/.test(name));
    expect([killAt, sessionsOn(phone), others, lastRepair().parts]).toEqual([
      killAt,
      sessions,
      ['oximeter.db.damaged-1'],
      ['settings'],
    ]);
  }
});

test('whichever byte is flipped, the app has a way on and gives no wrong sample', async () => {
  expect(Math.min(...Object.values(await flipBytes(20, 1)))).toBeGreaterThan(0);
});
