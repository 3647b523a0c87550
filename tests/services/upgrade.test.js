import fs from 'node:fs';
import path from 'node:path';
import { summarise } from '../../rules/samples/summariser';
import { FORMAT } from '../../services/database/schema';
import { bluetooth } from '../fakes/blePlx';
import { disk } from '../fakes/disk';
import { healthStore } from '../fakes/healthStore';
import { life } from '../fakes/life';
import { NAME, NOTE, SECONDS, START, TAGS, THRESHOLD } from '../fixtures/releasedData';
import { restoreFrom } from '../support/backups';
import { changeFile, damageOldSamples, damagePage, pagesOf } from '../support/damage';
import {
  HOUR,
  contentsOf,
  countRightSamples,
  namesOn,
  phoneOf,
  sessionsOn,
  trackFor,
  withCarriedFiles,
} from '../support/household';
import { killAtCall } from '../support/killing';
import { RELEASED_FORMATS, writeAsFormat3, writeFixture } from '../support/oldFiles';
import { createPhone } from '../support/phone';
import { databaseFile, filesHolding, storeSession, upkeepDone } from '../support/storedSessions';

const NOW = START + 3_600_000;
let phone;

function phoneWithFormat(format, { lengths, sql = '' } = {}) {
  phone = createPhone({ start: NOW });
  writeFixture(databaseFile(), format, lengths).exec(`${sql}; PRAGMA journal_mode = WAL`).close();
}

const fileNames = () => disk.files().map((file) => path.basename(file));
const lastRepair = () => phone.state('preferences').lastRepair;

test('every format before today’s has its fixture', () => expect(RELEASED_FORMATS).toContain(FORMAT - 1));

test.each(RELEASED_FORMATS)('a database of format %d opens whole', async (format) => {
  phoneWithFormat(format);
  healthStore.grant('spo2', 'pr', 'rrp');
  bluetooth.add({ name: 'MightySat' });
  await phone.launch();

  const { profiles } = phone.state('profiles');
  expect(profiles).toMatchObject([
    { name: 'Sam', birthYear: null, healthSync: true },
    { name: NAME, birthYear: 1984, healthSync: false },
  ]);
  expect(phone.state('thresholds').byProfile[profiles[1].id].pi).toEqual(THRESHOLD);
  expect(phone.state('sensor').device).toMatchObject({ name: 'MightySat', model: 'extended', reportsRrpOrPvi: true });
  expect(phone.state('preferences').units).toBe('perMinute');
  expect(phone.state('recorder').because).toBe('killed');
  await phone.until(phone.state('recorder').stop());
  await phone.advance(100);

  const [recovery, long] = await phone.database.history.page(profiles[0].id, 10);
  const [unfinished] = await phone.database.history.page(profiles[1].id, 10);
  expect(long).toMatchObject({ type: 'spot', note: NOTE, utcOffset: 780, syncState: 'synced', syncCaveat: null });
  // Its last sample is flagged, which leaves it a second short of being long.
  expect([long.isLong, new Set(long.tags)]).toEqual([false, new Set(format < 2 ? [] : TAGS)]);
  expect(new Set(long.triedParameters)).toEqual(new Set(['spo2', 'pr', 'rrp']));
  expect(recovery).toMatchObject({
    kind: 'recovery',
    recovery: { peakPr: 170, pr60: 110, drop: 60 },
    syncState: 'synced',
  });
  expect(new Set(healthStore.records.map(({ id }) => id.slice(0, 36)))).toEqual(new Set([recovery.id]));

  for (const [name, session] of Object.entries({ long, recovery, unfinished })) {
    const { summary, spo2Below } = summarise(trackFor(SECONDS[name]));
    expect(await countRightSamples(phone, session.id)).toBe(SECONDS[name]);
    expect(session).toMatchObject({ seconds: SECONDS[name], sampleCount: SECONDS[name], summary, spo2Below });
  }
  expect(await phone.state('profiles').readActivity()).toMatchObject({
    [profiles[0].id]: { sessionCount: 2, lastDate: '2027-01-07' },
  });
  expect([lastRepair(), fileNames().filter((name) => /aside|damaged/.test(name))]).toEqual([undefined, []]);
});

test('nights of any length arrive whole, with a kind and a clock change', async () => {
  const lengths = [8 * HOUR, 13 * HOUR, 24 * HOUR];
  const autumn = Date.UTC(2026, 9, 24, 21);
  const sql = `UPDATE sessions SET ended_at = ended_at - started_at + ${autumn}, started_at = ${autumn}, utc_offset = 120 WHERE id = 'night 0'`;
  phoneWithFormat(2, { lengths, sql });
  phone.time.zone = 'Europe/Berlin';
  await phone.launch();
  for (const [n, seconds] of lengths.entries()) expect(await countRightSamples(phone, `night ${n}`)).toBe(seconds);
  expect(await phone.database.sessions.get('night 0')).toMatchObject({
    kind: 'night',
    localDate: '2026-10-25',
    clockChange: { at: Date.UTC(2026, 9, 25, 1), offset: 60 },
  });
});

test('it keeps the health queue, the sensor report’s events, the last sync and two profiles of one name', async () => {
  const removal = `INSERT INTO health_removals VALUES ('gone', '["pr"]', 5, 2, 0)`;
  phoneWithFormat(2, {
    sql: `${removal}; UPDATE profiles SET name = 'Sam'; UPDATE sessions SET partly_synced = 1 WHERE key = 1`,
  });
  const kept = () => [
    phone.query('SELECT id, name, last_sync FROM profiles'),
    phone.query('SELECT session_id, tried_parameters, last_write_at FROM health_removals'),
    phone.query('SELECT * FROM link_events ORDER BY key LIMIT 2'),
    phone.query('SELECT sync_state, synced_parameters, partly_synced, sync_version FROM sessions WHERE key = 1'),
  ];
  const before = kept();
  healthStore.faultFor = () => 'hang';
  await phone.launch();
  expect(kept()).toEqual(before);
  expect(before.map(({ length }) => length)).toEqual([2, 1, 2, 1]);

  phoneWithFormat(1, { sql: `REPLACE INTO config VALUES ('lastSync', '{"at":5,"offset":60}')` });
  await phone.launch();
  expect(phone.query('SELECT last_sync FROM profiles').map(Object.values)).toEqual([['{"at":5,"offset":60}'], [null]]);
});

test('what release 2.0 was still erasing does not come back', async () => {
  phoneWithFormat(2, { sql: "UPDATE profiles SET is_erased = 1, name = '' WHERE name = 'Sam'" });
  await phone.launch();
  await upkeepDone(phone);
  expect([namesOn(phone), sessionsOn(phone), filesHolding(NOTE), lastRepair()]).toEqual([[NAME], {}, [], undefined]);
});

test('a file that release 2.0 was killed in the middle of replacing is found', async () => {
  phoneWithFormat(2);
  fs.renameSync(databaseFile(), `${databaseFile()}.draft`);
  await phone.launch();
  expect([namesOn(phone), fileNames().filter((name) => /draft/.test(name))]).toEqual([['Sam', NAME], []]);
});

test('it takes in what is still in the old file’s journal', async () => {
  phoneWithFormat(2);
  const old = disk.open(path.basename(databaseFile())).exec("UPDATE profiles SET name = 'Late' WHERE name = 'Sam'");
  const left = ['', '-wal'].map((suffix) => [databaseFile() + suffix, fs.readFileSync(databaseFile() + suffix)]);
  old.close();
  for (const [file, bytes] of left) fs.writeFileSync(file, bytes);
  await phone.launch();
  expect(namesOn(phone)).toEqual(['Late', NAME]);
});

test('with too little room it changes nothing, and says how much it needs', async () => {
  phoneWithFormat(2, { lengths: Array(5).fill(8 * HOUR) });
  const before = fs.readFileSync(databaseFile());
  disk.fill(4_500_000);
  await expect(phone.launch()).rejects.toThrow('There is not enough space on this phone. Free 2 MB and try again.');
  expect([fileNames(), fs.readFileSync(databaseFile()).equals(before)]).toEqual([['oximeter.db'], true]);
  disk.fill(6_500_000);
  await phone.relaunch();
  expect(Object.keys(sessionsOn(phone))).toHaveLength(7);
});

test('a disk that fills up or stops answering halfway costs nothing, and is not taken for damage', async () => {
  for (const fault of ['full', 'unreadable']) {
    phoneWithFormat(2, { lengths: [HOUR] });
    disk.statements = [];
    life.onCall = () => (disk[fault] ||= disk.statements.some(({ sql }) => sql.includes('INTO pieces')));
    await expect(phone.launch()).rejects.toThrow(/disk is full|I\/O error/);
    Object.assign(disk, { full: false, unreadable: false });
    life.onCall = null;
    await phone.relaunch();
    expect([Object.keys(sessionsOn(phone)).length, lastRepair()]).toEqual([3, undefined]);
  }
});

test('it loses nothing to a kill at any call', async () => {
  phoneWithFormat(2);
  const bytes = fs.readFileSync(databaseFile());
  await phone.launch();
  const look = () => [
    Object.values(sessionsOn(phone)).map(({ pieces }) => pieces),
    contentsOf(phone).tags,
    phone.state('recorder').because,
  ];
  const expected = look();
  for (let killAt = 1, killed = true; killed; killAt += 11) {
    phone = createPhone({ start: NOW });
    fs.writeFileSync(databaseFile(), bytes);
    killed = await killAtCall(phone, killAt, () => phone.launch());
    expect([killAt, ...look(), fileNames().filter((name) => /aside/.test(name))]).toEqual([killAt, ...expected, []]);
  }
});

describe('a file of format 3', () => {
  const carried = withCarriedFiles();
  // Release 3.0 called each of these a Night of the 2nd: its start, hours and pulse, and then what it is today.
  const NIGHTS = [
    ['a night', '00:30', 2, 150, 'night', '02'],
    ['a nap', '09:00', 2, 60, 'reading', '02'],
    ['a ride', '12:00', 2, 150, 'workout', '02'],
    ['a chosen one', '15:00', 2, 150, 'night', '02'],
    ['an early part', '20:30', 2, 60, 'night', '03'],
  ];
  const EXPECTED = NIGHTS.map(([note, , , , kind, day]) => ({ note, kind, date: `2027-01-${day}`, pieces: 4 }));
  const nightsOn = () =>
    phone.query(`SELECT note, kind, local_date AS date, (SELECT count(*) FROM pieces WHERE session = key) AS pieces
      FROM sessions JOIN notes ON notes.session = key ORDER BY started_at`);
  let bytes;

  beforeAll(async () => {
    phone = await phoneOf([{ name: 'Sam' }]);
    phone.profileId = phone.state('profiles').activeId;
    for (const [note, time, hours, pr] of NIGHTS) {
      const facts = {
        note,
        startedAt: Date.parse(`2027-01-02T${time}Z`),
        chosenKind: /chosen/.test(note) ? 'night' : null,
      };
      await storeSession(phone, { ...facts, seconds: hours * HOUR, frameAt: () => ({ pr }) });
    }
    const asIn3 = "UPDATE sessions SET kind = 'night', local_date = '2027-01-02'";
    bytes = writeAsFormat3(':memory:', databaseFile()).exec(asIn3).serialize();
  });

  function install(content = bytes) {
    phone = createPhone({ start: NOW });
    fs.writeFileSync(databaseFile(), content);
  }

  test('is changed where it lies: its nights are dated and guessed again, with the samples of the ride alone', async () => {
    install();
    disk.statements = [];
    await phone.launch();
    const ofPieces = disk.statements.filter(({ sql }) => /pieces/.test(sql)).map(({ values }) => values);
    expect([nightsOn(), ofPieces, lastRepair()]).toEqual([EXPECTED, [['[3]']], undefined]);
    await phone.relaunch();
    expect(lastRepair()).toBeUndefined();
  });

  test('gives the same by a restore, and by a repair that has to tell its format from its rows', async () => {
    fs.writeFileSync(carried('backup'), bytes);
    phone = await phoneOf([]);
    await restoreFrom(phone, carried('backup'));
    expect(nightsOn()).toEqual(EXPECTED);
    install(Buffer.from(bytes).fill(0, 0, 4096));
    await phone.launch();
    expect([nightsOn(), namesOn(phone), lastRepair().hasLoss]).toEqual([EXPECTED, ['Sam'], false]);
  });

  test('stays of format 3 if there is too little room, and loses nothing to a kill', async () => {
    install();
    disk.fill(4_500_000);
    await expect(phone.launch()).rejects.toThrow(/Free 5\d\d kB/);
    expect(phone.query('PRAGMA user_version')).toEqual([{ user_version: 3 }]);
    for (let killAt = 1, killed = true; killed; killAt += 7) {
      install();
      killed = await killAtCall(phone, killAt, () => phone.launch());
      expect([killAt, nightsOn(), lastRepair()]).toEqual([killAt, EXPECTED, undefined]);
    }
  });
});

describe('an old file that is damaged', () => {
  test('an impossible sample costs only itself, and a damaged page only its own', async () => {
    const sql =
      "UPDATE samples SET spo2 = 140 WHERE second = 9 AND session = (SELECT key FROM sessions WHERE id = 'night 1')";
    phoneWithFormat(2, { lengths: [8 * HOUR, 8 * HOUR], sql });
    damageOldSamples(databaseFile(), 'night 0');
    await phone.launch();
    const counts = [await countRightSamples(phone, 'night 0'), await countRightSamples(phone, 'night 1')];
    expect([counts[0] > 28_550 && counts[0] < 28_800, counts[1]]).toEqual([true, 28_799]);
    expect(lastRepair()).toMatchObject({ hasLoss: true, sessions: [{ isPartial: true }, { isPartial: true }] });
    expect(phone.state('damage').kept).toHaveLength(1);
  });

  const garble = (text) =>
    changeFile(
      databaseFile(),
      `PRAGMA writable_schema = ON; UPDATE sqlite_schema SET sql = ${text} WHERE name = 'sessions'`,
    );

  test.each([
    ['its header', () => fs.writeFileSync(databaseFile(), fs.readFileSync(databaseFile()).fill(0xa5, 0, 100))],
    ['a table’s definition', () => garble("replace(sql, 'CREATE', 'CRATE')")],
    ['a column’s name', () => garble("replace(sql, 'utc_offset', 'utc_offsed')")],
    ...['summaries', 'overviews', 'recoveries', 'sessions_by_start'].map((table) => [
      table,
      () => damagePage(databaseFile(), pagesOf(databaseFile(), table)[0].page),
    ]),
  ])('in %s loses nothing', async (_, spoil) => {
    phoneWithFormat(2);
    await phone.launch();
    const before = contentsOf(phone);
    phoneWithFormat(2);
    spoil();
    await phone.launch();
    expect([contentsOf(phone), lastRepair()]).toEqual([before, undefined]);
  });
});

test('names and tags that 2.0 accepted, and that could not be typed today, are kept and are no damage', async () => {
  const tags = ['\u3164', 'm2', 'm²'];
  phoneWithFormat(2, {
    sql: `INSERT INTO tags SELECT profiles.id, value FROM profiles, json_each('${JSON.stringify(tags)}') WHERE name = 'Sam';
      UPDATE profiles SET name = char(0x3164) WHERE name = 'Sam'`,
  });
  await phone.launch();
  const [profile] = phone.state('profiles').profiles;
  expect([profile, lastRepair()]).toMatchObject([{ name: '\u3164', healthSync: true }, undefined]);

  const [{ id }] = await phone.database.history.page(profile.id, 1);
  await phone.database.tags.attach(id, tags);
  expect((await phone.database.sessions.get(id)).tags).toEqual(expect.arrayContaining(tags));
});
