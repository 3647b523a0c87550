import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { connect, openFile } from '../../services/database/connection';
import { FORMAT } from '../../services/database/schema';
import { ALL_COLUMNS } from '../../services/database/sessionChecks';
import { disk } from '../fakes/sqliteNative';
import { DATABASE, createPhone } from '../support/phone';
import { storeSession } from '../support/storedSessions';

const TABLES = ['sessions', 'pieces', 'notes', 'session_tags', 'tags', 'thresholds'];
const LIMIT = { low: 50, high: 99, enabled: true };
let phone;
const profiles = () => phone.state('profiles');

beforeEach(async () => {
  jest.clearAllMocks();
  phone = await createPhone().setUp();
});

test('only iOS marks the database’s folder as not for backup', () => {
  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(Platform.OS === 'ios' ? [['/Documents/SQLite']] : []);
});

if (Platform.OS === 'ios') {
  test('a folder that cannot be marked stops a first launch, but locks nobody out of their data', async () => {
    BlobUtil.ios.excludeFromBackupKey
      .mockRejectedValueOnce(new Error('Not marked'))
      .mockRejectedValueOnce(new Error('Not marked'));
    await phone.relaunch();
    expect(profiles().profiles).toHaveLength(1);
    await expect(createPhone().launch()).rejects.toThrow('Not marked');
  });
}

test('a database from a newer release is refused and left untouched', async () => {
  disk.open(DATABASE).pragma(`user_version = ${FORMAT + 1}`);
  const before = disk.open(DATABASE).serialize();
  await expect(phone.relaunch()).rejects.toThrow('newer version of this app');
  expect(disk.open(DATABASE).serialize().equals(before)).toBe(true);
});

test('a really full database keeps its own error, and a failed transaction takes no other write with it', async () => {
  const connection = connect(await openFile({ name: DATABASE }), {});
  const [{ page_count: pages }] = phone.query('PRAGMA page_count');
  await connection.first(`PRAGMA max_page_count = ${pages}`);
  const failing = connection.transaction((db) =>
    db.runAsync("REPLACE INTO config VALUES ('a', json_quote(hex(zeroblob(99999))))"),
  );
  await connection.run("REPLACE INTO config VALUES ('b', '1')");
  await expect(failing).rejects.toThrow('database or disk is full');
  expect(phone.query("SELECT name FROM config WHERE name IN ('a', 'b')")).toEqual([{ name: 'b' }]);
});

test('each column of a session has a check, without which a restore and a repair would not copy it', () => {
  const columns = phone.query('PRAGMA table_info(sessions)').map(({ name }) => name);
  expect(['key', ...Object.keys(ALL_COLUMNS)].sort()).toEqual(columns.sort());
});

test('a sample takes at most 8 bytes', async () => {
  const size = () => phone.query('PRAGMA page_count')[0].page_count * 4096;
  const empty = size();
  for (let n = 0; n < 3; n++) await storeSession(phone, { seconds: 28_000 });
  expect((size() - empty) / (3 * 28_000)).toBeLessThanOrEqual(8);
});

describe('a piece that is not as it was stored is a gap that is named, and costs no other', () => {
  test.each([
    ['one bit', "UPDATE pieces SET bytes = unhex('01' || substr(hex(bytes), 3)) WHERE session = 1 AND position = 1"],
    ['its end', 'UPDATE pieces SET bytes = substr(bytes, 8) WHERE session = 1 AND position = 1'],
    ['all of it', 'DELETE FROM pieces WHERE session = 1 AND position = 1'],
    ['its position', 'REPLACE INTO pieces SELECT 1, 1, checksum, bytes FROM pieces WHERE session = 1 AND position = 0'],
    ['its session', 'REPLACE INTO pieces SELECT 1, 1, checksum, bytes FROM pieces WHERE session = 2 AND position = 1'],
  ])('%s', async (_, damage) => {
    const id = await storeSession(phone, { seconds: 5000 });
    await storeSession(phone, { seconds: 5000 });
    const before = await phone.samplesOf(id);
    disk.open(DATABASE).exec(damage);
    expect((await phone.database.samples.read(id)).damaged).toEqual([{ from: 1800, to: 3600 }]);
    expect(await phone.samplesOf(id)).toEqual([...before.slice(0, 1800), ...before.slice(3600)]);
  });
});

test('a session whose times do not fit together gives no sample at a wrong time', async () => {
  const id = await storeSession(phone, { seconds: 60 });
  disk.open(DATABASE).exec('UPDATE sessions SET started_at = started_at + 4096');
  await expect(phone.database.samples.read(id)).rejects.toThrow();
  expect(phone.query('SELECT id FROM sessions')).toEqual([]);
});

test('a build with the region flag shows a test as a workout with no result, and loses nothing of it', async () => {
  const id = await storeSession(phone, { seconds: 63, type: 'recovery' });
  const { sessions } = phone.database;
  const before = await sessions.get(id);
  await sessions.applyRegionFlag({ regionFeaturesDisabled: true });
  expect(await sessions.get(id)).toMatchObject({ kind: 'workout', recovery: null });
  await expect(sessions.setKind(id, 'night')).rejects.toThrow('cannot be changed');
  await phone.relaunch();
  expect([await phone.database.sessions.get(id), before.recovery.drop]).toEqual([before, -56]);
});

test('deleting the active profile takes all that is its own, and activates the oldest that remains', async () => {
  const second = await profiles().add({ name: 'Second' });
  await profiles().add({ name: 'Third' });
  await phone.state('thresholds').save(phone.profileId, 'pr', LIMIT);
  await storeSession(phone, { seconds: 60, note: 'A note', tags: ['Sauna'] });
  expect(TABLES.filter((table) => phone.query(`SELECT 1 FROM ${table}`).length === 0)).toEqual([]);

  await phone.commands.deleteProfile(phone.profileId);
  expect(TABLES.filter((table) => phone.query(`SELECT 1 FROM ${table}`).length > 0)).toEqual([]);
  expect(profiles().activeId).toBe(second);
});

test('a profile whose erasing keeps failing is gone all the same, and is erased once the disk answers', async () => {
  const other = await profiles().add({ name: 'Other' });
  await storeSession(phone, { seconds: 60 });
  disk.fails = (sql) => sql.startsWith('DELETE FROM sessions');
  await phone.commands.deleteProfile(phone.profileId);
  expect([profiles().activeId, profiles().profiles.length]).toEqual([other, 1]);
  disk.fails = null;
  await phone.advance(2000);
  expect(phone.query('SELECT id FROM profiles UNION SELECT id FROM sessions')).toEqual([{ id: other }]);
});

test('two deletes at once cannot take the last profile, and an unknown active id becomes the oldest', async () => {
  const other = await profiles().add({ name: 'Other' });
  const results = await Promise.allSettled([
    phone.commands.deleteProfile(phone.profileId),
    phone.commands.deleteProfile(other),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  await profiles().add({ name: 'Newer' });
  phone.storedActiveId = 'gone';
  await phone.relaunch();
  expect([profiles().activeId, phone.storedActiveId]).toEqual([other, other]);
});

test('no invalid threshold or name can be stored', async () => {
  for (const pair of [
    { low: 60, high: 60 },
    { low: 10, high: 60 },
    { low: '50', high: 60 },
  ]) {
    await expect(phone.database.thresholds.save(phone.profileId, 'pr', { ...pair, enabled: true })).rejects.toThrow();
  }
  await expect(profiles().add({ name: ' ' })).rejects.toThrow('Enter a name.');
  expect(phone.query('SELECT * FROM thresholds')).toEqual([]);
});

test('History pages through sessions that began in the same millisecond', async () => {
  const { wallBase } = phone.time;
  const ids = [];
  for (let n = 0; n < 15; n++) {
    phone.time.wallBase = wallBase - phone.time.awake;
    ids.unshift(await phone.record(5));
  }
  await phone.state('history').refresh(phone.profileId);
  await phone.state('history').loadMore();
  expect(phone.state('history').sessions.map(({ id }) => id)).toEqual(ids);
});

test('no query at launch or for History scans the sessions or touches a sample', async () => {
  await phone.record(5);
  phone.kill();
  disk.statements = [];
  await phone.launch();
  await phone.state('history').refresh(phone.profileId);

  const reads = disk.statements.filter(({ sql }) => /^\s*SELECT/.test(sql));
  const steps = reads.flatMap(({ sql, values }) =>
    phone.query(`EXPLAIN QUERY PLAN ${sql}`, ...values).map(({ detail }) => detail),
  );
  expect(steps.filter((step) => /SCAN sessions(?!.*waiting)|TEMP B-TREE/.test(step))).toEqual([]);
  expect(reads.filter(({ sql }) => /pieces/.test(sql))).toEqual([]);
});
