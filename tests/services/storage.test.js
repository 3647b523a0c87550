import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { openConnection } from '../../services/database/connection';
import { MIGRATIONS, migrate } from '../../services/database/migrations';
import { disk } from '../fakes/sqliteNative';
import { DATABASE, createPhone } from '../support/phone';

const TABLES = ['sessions', 'samples', 'summaries', 'overviews', 'recoveries', 'thresholds'];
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
  disk.open(DATABASE).pragma(`user_version = ${MIGRATIONS.length + 1}`);
  const before = disk.open(DATABASE).serialize();
  await expect(phone.relaunch()).rejects.toThrow('newer version of this app');
  expect(disk.open(DATABASE).serialize().equals(before)).toBe(true);
});

test('a migration that fails leaves the format before it', async () => {
  const broken = [...MIGRATIONS, 'CREATE TABLE kept (a)', 'DROP TABLE profiles; SELECT * FROM nowhere'];
  await expect(migrate(await openConnection(DATABASE), broken)).rejects.toThrow('no such table');
  expect(phone.query('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length + 1 }]);
  expect(phone.query('SELECT name FROM profiles')).toEqual([{ name: 'Sam' }]);
});

test('a really full database keeps its own error, and a failed transaction takes no other write with it', async () => {
  const connection = await openConnection(DATABASE);
  const [{ page_count: pages }] = phone.query('PRAGMA page_count');
  await connection.first(`PRAGMA max_page_count = ${pages}`);
  const failing = connection.transaction((db) => db.runAsync("REPLACE INTO config VALUES ('a', hex(zeroblob(99999)))"));
  await connection.run("REPLACE INTO config VALUES ('b', '1')");
  await expect(failing).rejects.toThrow('database or disk is full');
  expect(phone.query("SELECT name FROM config WHERE name IN ('a', 'b')")).toEqual([{ name: 'b' }]);
});

test('a sample takes at most 30 bytes, its session’s overview included, and both kinds of overview agree', async () => {
  const size = () => phone.query('PRAGMA page_count')[0].page_count * 4096;
  const empty = size();
  const id = await phone.record(7200, (second) => ({ pr: 60 + (second % 90), pi: (100 + ((second * 7) % 400)) / 100 }));
  expect((size() - empty) / 7200).toBeLessThanOrEqual(30);

  const stored = await phone.database.samples.overview(id);
  disk.open(DATABASE).exec('DELETE FROM overviews');
  expect(JSON.stringify(await phone.stores.charts.readOverview(id))).toBe(JSON.stringify(stored));
});

test('deleting the active profile takes all that is its own, and activates the oldest that remains', async () => {
  const second = await profiles().add({ name: 'Second' });
  await profiles().add({ name: 'Third' });
  await phone.state('thresholds').save(phone.profileId, 'pr', LIMIT);
  await phone.record(1800);
  await phone.advance(600);
  await phone.state('recorder').start('recovery');
  await phone.stream(65);
  expect(TABLES.filter((table) => phone.query(`SELECT 1 FROM ${table}`).length === 0)).toEqual([]);

  await phone.commands.deleteProfile(phone.profileId);
  await phone.database.erasure.resume();
  expect(TABLES.filter((table) => phone.query(`SELECT 1 FROM ${table}`).length > 0)).toEqual([]);
  expect(profiles().activeId).toBe(second);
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

test('no invalid threshold, name or note can be stored', async () => {
  for (const pair of [
    { low: 60, high: 60 },
    { low: 10, high: 60 },
    { low: '50', high: 60 },
  ]) {
    await expect(phone.database.thresholds.save(phone.profileId, 'pr', { ...pair, enabled: true })).rejects.toThrow();
  }
  await expect(profiles().add({ name: ' ' })).rejects.toThrow('Enter a name.');
  expect(await phone.state('notes').type('any', 'x'.repeat(501))).toMatch('500 characters');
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

test('no query at launch, or for History or Trends, scans the sessions or touches a sample', async () => {
  await phone.record(5);
  phone.kill();
  disk.statements = [];
  await phone.launch();
  // Behind the launch, the upkeep looks at the last few pages of samples.
  disk.statements = disk.statements.filter(({ sql }) => !/ORDER BY session DESC, second DESC LIMIT/.test(sql));
  await phone.state('history').refresh(phone.profileId);
  for (const key of ['spo2', 'drop']) await phone.stores.trends.readView(phone.profileId, key, 'all');

  const reads = disk.statements.filter(({ sql }) => /^\s*SELECT/.test(sql));
  const steps = reads.flatMap(({ sql, values }) =>
    phone.query(`EXPLAIN QUERY PLAN ${sql}`, ...values).map(({ detail }) => detail),
  );
  expect(
    steps.filter((step) =>
      /SCAN (samples|summaries|sessions(?!.*(unfinished|waiting|damaged)))|TEMP B-TREE/.test(step),
    ),
  ).toEqual([]);
  expect(reads.filter(({ sql }) => /samples/.test(sql) && !/unfinished|WHERE is_damaged/.test(sql))).toEqual([]);
});
