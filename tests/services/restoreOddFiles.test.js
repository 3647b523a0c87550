import fs from 'node:fs';
import Database from 'better-sqlite3';
import { fileSystem } from '../fakes/fileSystem';
import { backUpTo, restoreFrom } from '../support/backups';
import { damagePage, damageSession, pagesOf } from '../support/damage';
import { contentsOf, namesOn, phoneOf, sessionsOn, withCarriedFiles } from '../support/household';

const carried = withCarriedFiles();
const SESSIONS = [
  { id: 'first', note: 'A note', tags: ['Sauna'] },
  { id: 'night', seconds: 2000 },
  { id: 'test', type: 'recovery', seconds: 63 },
  ...Array.from({ length: 60 }, (_, n) => ({ id: `session ${n}`, daysAgo: n })),
];

let bytes, before, phone, file;
const change = (sql) => new Database(file).exec(`PRAGMA foreign_keys = OFF; ${sql}`).close();
const write = (content) => fs.writeFileSync(file, content);

async function restore() {
  const picked = fs.readFileSync(file);
  const result = await restoreFrom(phone, file);
  await phone.advance(10);
  expect([fs.readFileSync(file).equals(picked), fileSystem.cachedFiles()]).toEqual([true, []]);
  return result;
}

beforeEach(async () => {
  file = carried('picked');
  if (!bytes) {
    phone = await phoneOf([
      { name: 'Sam', thresholds: { pr: { low: 50, high: 99, enabled: true } }, sessions: SESSIONS },
    ]);
    await backUpTo(phone, file);
    [bytes, before] = [fs.readFileSync(file), contentsOf(phone)];
  }
  write(bytes);
  phone = await phoneOf([]);
});

test.each([
  ['is empty', () => write(''), 'empty'],
  ['is a CSV', () => write('time,spo2\r\n'.repeat(50)), 'not a backup'],
  ['is three letters', () => write('abc'), 'not a backup'],
  ['ends in its header', () => write(bytes.subarray(0, 60)), 'incomplete'],
  ['lacks its last byte', () => write(bytes.subarray(0, -1)), 'incomplete'],
  ['is another app’s', () => change('PRAGMA application_id = 7'), 'not a backup'],
  ['lacks a table', () => change('DROP TABLE recoveries'), 'not a backup'],
  [
    'has a view for a table',
    () => change('ALTER TABLE samples RENAME TO s; CREATE VIEW samples AS SELECT * FROM s'),
    'not a backup',
  ],
  ['is newer', () => change('DROP TABLE samples; PRAGMA user_version = 3'), 'newer version'],
  ['is the demo’s', () => change(`PRAGMA application_id = ${0x4f584944}`), 'demo'],
  ['holds the demo’s readings', () => change("UPDATE sessions SET device_id = 'demo-basic'"), 'demo'],
  ['has lost its list of tables', () => write(Buffer.from(bytes).fill(0, 100, 4096)), 'too damaged'],
  ['has a garbled header', () => write(Buffer.from(bytes).fill(0, 16, 24)), 'too damaged'],
])('a file that %s is refused, and nothing changes', async (_, spoil, cause) => {
  const untouched = contentsOf(phone);
  spoil();
  expect(await restore()).toMatchObject({ added: 0, problem: expect.stringMatching(cause) });
  expect(contentsOf(phone)).toEqual(untouched);
  write(bytes);
  expect((await restore()).added).toBe(SESSIONS.length);
});

test('closing the picker is no error', async () => {
  expect(await restoreFrom(phone, null)).toEqual({ added: 0, outcome: null, problem: null });
});

test('a file’s triggers and views are neither run nor taken', async () => {
  const schema = phone.query('SELECT sql FROM sqlite_schema');
  const traps = ['INSERT', 'UPDATE', 'DELETE'].flatMap((event) =>
    ['sessions', 'profiles'].map(
      (table) => `CREATE TRIGGER ${event}_${table} BEFORE ${event} ON ${table} BEGIN SELECT raise(ABORT, 'ran'); END`,
    ),
  );
  change(`${traps.join(';')}; CREATE VIEW extra AS SELECT abs(-9223372036854775807 - 1); PRAGMA journal_mode = WAL`);
  await restore();
  expect([contentsOf(phone), phone.query('SELECT sql FROM sqlite_schema')]).toEqual([before, schema]);
});

const OF_NIGHT = "WHERE session = (SELECT key FROM sessions WHERE id = 'night')";

test.each([
  ['a damaged page', () => damageSession(file, 'night')],
  ['a missing sample', () => change(`DELETE FROM samples ${OF_NIGHT} AND second = 9`)],
  ['an impossible value', () => change(`UPDATE samples SET spo2 = 140 ${OF_NIGHT} AND second = 9`)],
  ['half a second', () => change(`UPDATE samples SET second = 9.5 ${OF_NIGHT} AND second = 9`)],
  ['text for a number', () => change(`UPDATE samples SET pr = 'high' ${OF_NIGHT} AND second = 9`)],
  ['an impossible time', () => change("UPDATE sessions SET started_at = 1e30 WHERE id = 'night'")],
])('a session with %s is named, and the rest arrive', async (_, spoil) => {
  spoil();
  const { night, ...others } = before.sessions;
  expect((await restore()).outcome.unreadable).toMatchObject([{ id: 'night', name: 'Sam' }]);
  expect(sessionsOn(phone)).toEqual(others);
});

test.each([0, 0xa5])('a note whose page is filled with %d is never taken for the user’s words', async (fill) => {
  damagePage(file, Math.floor(bytes.indexOf('A note') / 4096) + 1, Buffer.alloc(4096, fill));
  expect((await restore()).outcome.unreadable).toMatchObject([{ id: 'first' }]);
});

test.each(['summaries', 'recoveries'])('damaged %s are worked out again', async (table) => {
  damagePage(file, pagesOf(file, table).at(-1).page);
  await restore();
  expect(contentsOf(phone)).toEqual(before);
});

test('sessions whose profile is lost arrive under a name that can be changed', async () => {
  damagePage(file, pagesOf(file, 'profiles')[0].page);
  await restore();
  expect([namesOn(phone), sessionsOn(phone)]).toEqual([['Restored profile'], before.sessions]);
});

test('names, limits and tags that the app would refuse are not taken', async () => {
  change(`UPDATE profiles SET name = 'a' || replace(hex(zeroblob(5000)), '0', char(769));
    UPDATE thresholds SET high = 900; UPDATE tags SET name = ' '; UPDATE session_tags SET tag = x'00'`);
  expect((await restore()).added).toBe(SESSIONS.length);
  expect(contentsOf(phone)).toMatchObject({ profiles: [{ name: 'Restored profile' }], thresholds: [], tags: [] });
});

test('whichever page is damaged, each session arrives whole or is named', async () => {
  const schemaPages = pagesOf(file, 'sqlite_schema').map(({ page }) => page);
  let costly = 0;
  for (let page = 1; page <= bytes.length / 4096; page++) {
    if (schemaPages.includes(page)) continue;
    write(bytes);
    damagePage(file, page, Buffer.alloc(4096, page % 2 ? 0xa5 : 0));
    phone = await phoneOf([]);
    const { added, outcome, problem } = await restoreFrom(phone, file);
    expect([page, problem, added + outcome.unreadable.length]).toEqual([page, null, SESSIONS.length]);
    for (const session of await phone.database.history.page(before.profiles[0].id, 99)) {
      const { note, sample_count, session_tags } = before.sessions[session.id];
      expect([page, session.note, session.sampleCount]).toEqual([page, note, sample_count]);
      expect(outcome.lostTags || session.tags.length === JSON.parse(session_tags).length).toBe(true);
    }
    const [{ stored, promised }] = phone.query(
      'SELECT count(*) AS stored, (SELECT total(sample_count) FROM sessions) AS promised FROM samples',
    );
    expect(stored).toBe(promised);
    if (added < SESSIONS.length) costly += 1;
  }
  expect(costly).toBeGreaterThan(10);
});
