import fs from 'node:fs';
import { disk } from '../fakes/disk';
import { fileSystem } from '../fakes/fileSystem';
import { life } from '../fakes/life';
import { backUpTo, previewOf, restoreFrom } from '../support/backups';
import { changeFile, damageOldSamples, damagePage, damagePiece, pagesOf } from '../support/damage';
import {
  HOUR,
  contentsOf,
  countRightSamples,
  namesOn,
  phoneOf,
  sessionsOn,
  withCarriedFiles,
} from '../support/household';
import { writeFixture } from '../support/oldFiles';

const carried = withCarriedFiles();
const SESSIONS = [
  { id: 'first', note: 'A note', tags: ['Sauna'] },
  { id: 'night', seconds: 8 * HOUR },
  { id: 'test', type: 'recovery', seconds: 63 },
  ...Array.from({ length: 18 }, (_, n) => ({ id: `session ${n}`, daysAgo: n })),
];
const OF_NIGHT = "WHERE session = (SELECT key FROM sessions WHERE id = 'night')";

let bytes, before, phone, file;
const change = (sql) => changeFile(file, sql);
const write = (content) => fs.writeFileSync(file, content);

async function restore() {
  const picked = fs.readFileSync(file);
  const result = await restoreFrom(phone, file);
  await phone.advance(10);
  expect([fs.readFileSync(file).equals(picked), fileSystem.cachedFiles()]).toEqual([true, []]);
  return result;
}

async function restoreGoodCopy() {
  write(bytes);
  return (await restore()).outcome;
}

beforeEach(async () => {
  file = carried('picked');
  if (!bytes) {
    phone = await phoneOf([
      { name: 'Sam', birthYear: 1980, thresholds: { pr: { low: 50, high: 99, enabled: true } }, sessions: SESSIONS },
    ]);
    await backUpTo(phone, file);
    [bytes, before] = [fs.readFileSync(file), contentsOf(phone)];
  }
  write(bytes);
  phone = await phoneOf([]);
});

test.each([
  ['is empty', () => write(''), 'empty'],
  ['is text', () => write('time,spo2\r\n'.repeat(50)), 'not a backup'],
  ['is three letters', () => write('abc'), 'not a backup'],
  ['ends in its header', () => write(bytes.subarray(0, 60)), 'incomplete'],
  ['lacks its last byte', () => write(bytes.subarray(0, -1)), 'incomplete'],
  ['is another app’s', () => change('PRAGMA application_id = 7'), 'not a backup'],
  ['has other tables', () => change('PRAGMA application_id = 0; DROP TABLE pieces'), 'not a backup'],
  ['is newer', () => change('DROP TABLE pieces; PRAGMA user_version = 99'), 'newer version'],
  ['is the demo’s', () => change(`PRAGMA application_id = ${0x4f584944}`), 'demo'],
  ['holds the demo’s readings', () => change("UPDATE sessions SET device_id = 'demo-basic'"), 'demo'],
  ['has lost its list of tables', () => write(Buffer.from(bytes).fill(0, 100, 4096)), 'too damaged'],
  ['has a garbled header', () => write(Buffer.from(bytes).fill(0, 16, 24)), 'too damaged'],
])('a file that %s is refused, and nothing changes', async (_, spoil, cause) => {
  const untouched = contentsOf(phone);
  spoil();
  expect(await restore()).toMatchObject({ added: 0, problem: expect.stringMatching(cause) });
  expect(contentsOf(phone)).toEqual(untouched);
  expect((await restoreGoodCopy()).sessionCount).toBe(SESSIONS.length);
});

test.each([false, true])(
  'a video is refused before it is copied, from a provider that streams: %s',
  async (streams) => {
    fs.writeFileSync(carried('film.mp4'), Buffer.alloc(100_000, 7));
    fileSystem.streams = streams;
    const calls = [];
    life.onCall = (name) => calls.push(name);
    expect((await restoreFrom(phone, carried('film.mp4'))).problem).toMatch('not a backup');
    expect(calls.filter((name) => /copy/i.test(name))).toEqual([]);
    expect((await restore()).added).toBe(SESSIONS.length);
  },
);

test('a CSV is kept for Import, and a backup that is named as one is restored', async () => {
  fs.writeFileSync(carried('night.csv'), 'time,spo2,pulse\r\n'.repeat(50));
  await previewOf(phone, carried('night.csv'));
  expect(phone.state('restore').takeReadings().name).toBe('night.csv');
  fs.copyFileSync(file, carried('backup.txt'));
  expect([(await restoreFrom(phone, carried('backup.txt'))).added, phone.state('restore').readings]).toEqual([
    SESSIONS.length,
    null,
  ]);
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
  const view = "DROP TABLE notes; CREATE VIEW notes AS SELECT 1 AS session, 'From a view' AS note";
  change(`${traps.join(';')}; ${view}; PRAGMA journal_mode = WAL`);
  expect((await restore()).outcome.lostParts).toEqual(['notes']);
  expect(sessionsOn(phone).first.note).toBeNull();
  expect([Object.keys(sessionsOn(phone)).length, phone.query('SELECT sql FROM sqlite_schema')]).toEqual([
    SESSIONS.length,
    schema,
  ]);
});

test.each([
  ['a damaged page', () => damagePiece(file, 'night', 9)],
  [
    'a changed byte',
    () => change(`UPDATE pieces SET bytes = unhex('09' || substr(hex(bytes), 3)) ${OF_NIGHT} AND position = 3`),
  ],
  ['a missing piece', () => change(`DELETE FROM pieces ${OF_NIGHT} AND position = 15`)],
  ['text for its bytes', () => change(`UPDATE pieces SET bytes = 'high' ${OF_NIGHT} AND position = 0`)],
])('a night with %s is named and lacks half an hour, until a good copy mends it', async (_, spoil) => {
  spoil();
  expect((await restore()).outcome.unreadable).toMatchObject([{ id: 'night', name: 'Sam', isPartial: true }]);
  expect(await countRightSamples(phone, 'night')).toBe(7.5 * HOUR);
  expect((await phone.database.samples.read('night')).damaged).toHaveLength(1);
  expect(await restoreGoodCopy()).toMatchObject({ sessionCount: 0, mendedCount: 1 });
  expect(contentsOf(phone)).toEqual(before);
});

test('two copies that are damaged in different places make a whole one', async () => {
  for (const position of [2, 11]) {
    write(bytes);
    damagePiece(file, 'night', position);
    await restore();
  }
  expect(contentsOf(phone)).toEqual(before);
});

test.each([
  ['an impossible time', 'started_at = 1e30'],
  ['times that do not fit', 'recorded_at = recorded_at + 4096'],
])('a session with %s is named, and the rest arrive', async (_, damage) => {
  change(`UPDATE sessions SET ${damage} WHERE id = 'night'`);
  const { night, ...others } = before.sessions;
  expect((await restore()).outcome.unreadable).toMatchObject([{ id: 'night', name: 'Sam' }]);
  expect(sessionsOn(phone)).toEqual(others);
});

test.each([
  'spo2_avg = 140',
  "spo2_below = '[[1'",
  "local_date = '2O27-01-05'",
  'seconds = seconds - 4',
  "kind = 'nighd'",
  'pr_drop = pr_drop + 1',
  'valid_count = NULL',
])('figures are worked out again after %s', async (damage) => {
  change(
    `PRAGMA writable_schema = ON; UPDATE sqlite_schema SET sql = replace(sql, 'valid_count INTEGER NOT NULL', 'valid_count');
     PRAGMA writable_schema = RESET; UPDATE sessions SET ${damage} WHERE id IN ('night', 'test')`,
  );
  await restore();
  expect(contentsOf(phone)).toEqual(before);
});

test.each([
  ['profiles', 'profiles', () => expect(namesOn(phone)).toEqual(['Restored profile'])],
  ['thresholds', 'limits', () => expect(contentsOf(phone).thresholds).toEqual([])],
  ['notes', 'notes', () => expect(sessionsOn(phone).first.note).toBeNull()],
  ['session_tags', 'tags', () => expect(sessionsOn(phone).first.tags).toBe('[]')],
])('damage in %s is named and costs no session, and a good copy brings it back', async (table, part, check) => {
  damagePage(file, pagesOf(file, table)[0].page);
  expect(await restore()).toMatchObject({ added: SESSIONS.length, outcome: { lostParts: [part], unreadable: [] } });
  check();
  await restoreGoodCopy();
  const withoutAge = ({ profiles, ...rest }) => ({ ...rest, profiles: profiles.map(({ created_at, ...row }) => row) });
  expect(withoutAge(contentsOf(phone))).toEqual(withoutAge(before));
});

test('names, limits, tags and notes that the app would refuse are not taken', async () => {
  change(`UPDATE profiles SET name = 'a' || replace(hex(zeroblob(5000)), '0', char(769));
    UPDATE thresholds SET high = 900; UPDATE tags SET name = ' '; UPDATE session_tags SET tag = x'00';
    UPDATE notes SET note = hex(zeroblob(300))`);
  expect(await restore()).toMatchObject({ added: SESSIONS.length, outcome: { beyondLimits: 2 } });
  expect(contentsOf(phone)).toMatchObject({ profiles: [{ name: 'Restored profile' }], thresholds: [], tags: [] });
});

test('of a flood of tags a hundred are taken, those in use first, and the rest are counted', async () => {
  change(`
    WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 20000)
    INSERT INTO tags SELECT id, 'A tag ' || n FROM profiles, numbers;
    INSERT INTO session_tags SELECT 2, name FROM tags WHERE name != 'Sauna'`);
  disk.statements = [];
  expect((await restore()).outcome.beyondLimits).toBe(20_001 - 100);
  expect([contentsOf(phone).tags.length, sessionsOn(phone).first.tags]).toEqual([100, '["Sauna"]']);
  expect(disk.statements.length).toBeLessThan(500);
});

test('whichever page of the sessions or their pieces is damaged, each session arrives whole or is named', async () => {
  let costly = 0;
  // The pages that hold the rest of a long piece are all alike, and have their own test.
  const names = phone.query("SELECT name FROM sqlite_schema WHERE tbl_name IN ('sessions', 'pieces')");
  for (const { page } of names.flatMap(({ name }) => pagesOf(file, name))) {
    write(bytes);
    damagePage(file, page, Buffer.alloc(4096, page % 2 ? 0xa5 : 0));
    phone = await phoneOf([]);
    const { outcome, problem } = await restoreFrom(phone, file);
    const arrived = sessionsOn(phone);
    const lacking = SESSIONS.filter(({ id }) => arrived[id]?.pieces !== before.sessions[id].pieces);
    expect([page, problem, outcome.unreadable.length]).toEqual([page, null, lacking.length]);
    if (lacking.length > 0) costly += 1;
  }
  expect(costly).toBeGreaterThan(5);
});

describe('a backup of format 2', () => {
  const OF_OLD_NIGHT = "WHERE second = 9 AND session = (SELECT key FROM sessions WHERE id = 'night 0')";
  let oldBytes;

  beforeEach(() => {
    oldBytes ??= writeFixture(':memory:', 2, [8 * HOUR]).serialize();
    write(oldBytes);
  });

  test.each([
    ['a missing sample', `DELETE FROM samples ${OF_OLD_NIGHT}`],
    ['an impossible value', `UPDATE samples SET spo2 = 140 ${OF_OLD_NIGHT}`],
    ['half a beat', `UPDATE samples SET pr = 60.5 ${OF_OLD_NIGHT}`],
    ['half a second', `UPDATE samples SET second = 9.5 ${OF_OLD_NIGHT}`],
    ['text for a number', `UPDATE samples SET pr = 'high' ${OF_OLD_NIGHT}`],
    ['unknown flags', `UPDATE samples SET flags = 65 ${OF_OLD_NIGHT}`],
  ])('%s costs only that sample', async (_, damage) => {
    change(damage);
    expect((await restore()).outcome.unreadable).toMatchObject([{ id: 'night 0', isPartial: true }]);
    expect(await countRightSamples(phone, 'night 0')).toBe(8 * HOUR - 1);
  });

  test('a sample whose second has become another’s does not take its place', async () => {
    // Second 1000 of the night, whose key is 6, followed by its SpO2 and pulse.
    const at = oldBytes.indexOf(Buffer.from([6, 3, 232, 90, 115]));
    write(Buffer.from(oldBytes).fill(1, at + 1, at + 2));
    expect((await restore()).outcome.unreadable).toMatchObject([{ id: 'night 0', isPartial: true }]);
    expect(await countRightSamples(phone, 'night 0')).toBe(8 * HOUR - 1);
  });

  test('a damaged page costs only its samples, which a good copy then brings', async () => {
    damageOldSamples(file, 'night 0');
    await restore();
    expect(await countRightSamples(phone, 'night 0')).toBeGreaterThan(28_550);
    phone.query("UPDATE sessions SET sync_state = 'synced' WHERE id = 'night 0' RETURNING id");
    write(oldBytes);
    expect((await restore()).outcome.mendedCount).toBe(1);
    // What was sent meanwhile were the averages without those samples.
    expect(await phone.database.sessions.get('night 0')).toMatchObject({
      sampleCount: 8 * HOUR,
      syncCaveat: 'outdated',
    });
  });

  test.each([0, 0xa5])('a note whose page is filled with %d is never taken for the user’s words', async (fill) => {
    damagePage(file, Math.floor(oldBytes.indexOf('after a run') / 4096) + 1, Buffer.alloc(4096, fill));
    expect(await restore()).toMatchObject({ added: 3, outcome: { lostParts: ['notes'] } });
    expect(phone.query('SELECT * FROM notes')).toEqual([]);
  });
});
