import fs from 'node:fs';
import path from 'node:path';
import { openAppFile } from '../../services/database/appFile';
import { disk } from '../fakes/disk';
import { life } from '../fakes/life';
import { NAME, NOTE, START } from '../fixtures/releasedData';
import { damagePage, pagesOf } from '../support/damage';
import { DATABASE } from '../support/phone';
import {
  databaseFile,
  filesHolding,
  installFormat1,
  phoneWith,
  repeatSessions,
  upkeepDone,
} from '../support/storedSessions';

const LONG_GONE = 'deleted by the first release';
let bytes;
let phone;
const isRewritten = () => phone.query('PRAGMA auto_vacuum')[0].auto_vacuum === 2;
const fileNames = () => disk.files().map((file) => path.basename(file));
const savedIds = () => phone.query("SELECT id FROM sessions WHERE state = 'saved' ORDER BY key").map(({ id }) => id);

/** Every row of every table, but for those that a launch adds to. */
function contents() {
  const tables = phone.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('link_events', 'devices')",
  );
  const rowsOf = (name) =>
    phone.query(
      name === 'samples'
        ? 'SELECT session, count(*), sum(second * pr + flags) FROM samples GROUP BY session'
        : `SELECT * FROM ${name}`,
    );
  return JSON.stringify(tables.map(({ name }) => [name, rowsOf(name)]));
}

function oldPhone(change = '') {
  phone = phoneWith({ bytes, start: START + 3_600_000 });
  disk.open(DATABASE).exec(change).close();
}

/** Launches, with the rewrite held back by a disk that has no room for it. */
async function launchWithoutRoom() {
  disk.fill(3e6);
  await phone.launch();
  await upkeepDone(phone);
  disk.capacity = Infinity;
}

beforeAll(() => {
  phoneWith();
  const db = installFormat1();
  db.exec("DELETE FROM sessions WHERE state = 'recording'; UPDATE sessions SET sync_state = 'off'");
  repeatSessions(db, 41);
  disk
    .open(DATABASE)
    .exec(`REPLACE INTO config VALUES ('old', replace(hex(zeroblob(5000)), '0', '${LONG_GONE}'))`)
    .exec("DELETE FROM config WHERE name = 'old'")
    .close();
  bytes = fs.readFileSync(databaseFile());
});

describe('the rewrite of a file from format 1', () => {
  test('waits for room, keeps every row, and drops what was deleted before', async () => {
    oldPhone();
    await launchWithoutRoom();
    expect([isRewritten(), filesHolding(LONG_GONE)]).toEqual([false, [DATABASE]]);
    const [id] = savedIds();
    await phone.database.tags.attach(id, ['Morning', 'My own']);
    const before = contents();

    phone.setForeground(false);
    phone.setForeground(true);
    await phone.advance(0);
    expect([isRewritten(), filesHolding(LONG_GONE)]).toEqual([true, []]);
    expect(contents()).toEqual(before);
    expect(fileNames().filter((name) => /draft/.test(name))).toEqual([]);
  });

  test('lets a later delete erase and shrink', async () => {
    oldPhone();
    await phone.launch();
    const [sam, second] = phone.state('profiles').profiles;
    const third = await phone.state('profiles').add({ name: 'Third' });
    await phone.commands.switchProfile(third);
    for (const { id } of [sam, second]) await phone.commands.deleteProfile(id);
    await upkeepDone(phone);
    expect([NAME, NOTE].flatMap(filesHolding)).toEqual([]);
    expect(fs.statSync(databaseFile()).size).toBeLessThan(bytes.length / 5);
  });

  test('holds up neither the launch nor a recording, and takes in what changes meanwhile', async () => {
    oldPhone();
    life.latency = (name) => (name === 'statement' ? 100 : 0);
    await phone.launch();
    const untilCopying = async () => {
      while (!fileNames().includes(`${DATABASE}.draft`)) await phone.advance(100);
      await phone.advance(600);
    };
    await untilCopying();
    await phone.until(phone.state('recorder').start());
    await phone.stream(10);
    expect([isRewritten(), fileNames().includes(`${DATABASE}.draft`)]).toEqual([false, false]);
    await phone.until(phone.state('recorder').stop());

    await untilCopying();
    const [first, second, ...rest] = savedIds();
    await phone.until(
      Promise.all([phone.database.erasure.removeSession(first), phone.database.notes.save(second, 'new')]),
    );
    expect(isRewritten()).toBe(false);
    await phone.advance(30_000);
    expect([isRewritten(), savedIds()]).toEqual([true, [second, ...rest]]);
    expect(await phone.until(phone.database.sessions.get(second))).toMatchObject({ note: 'new' });
    expect(await phone.samplesOf(rest.at(-1))).toHaveLength(10);
    expect(phone.query('SELECT count(*) AS n FROM samples')).toEqual(
      phone.query('SELECT sum(sample_count) AS n FROM sessions'),
    );
  });

  test.each([1, 2])('loses nothing when moving the new file into place fails %d times', async (times) => {
    oldPhone();
    const before = savedIds();
    let failures = 0;
    life.onCall = (name, when) => {
      if (name === 'move' && when === 'before' && failures++ < times) throw new Error('Unable to move');
    };
    await phone.launch();
    await upkeepDone(phone);
    expect(failures).toBeGreaterThan(times);
    await phone.relaunch();
    expect([isRewritten(), savedIds()]).toEqual([true, before]);
  });

  test('loses nothing to a kill at any call, and is tried again', async () => {
    oldPhone('DELETE FROM sessions WHERE key > 3');
    await launchWithoutRoom();
    const before = contents();
    phone.kill();
    const migrated = fs.readFileSync(databaseFile());

    const killedAt = new Set();
    for (let at = 0, finished = false; !finished; at++) {
      phone = phoneWith({ bytes: migrated });
      let calls = 0;
      life.onCall = (name, when) => {
        // Each call that is not a plain statement, and some of those.
        if (!disk.files().some((file) => file.endsWith('draft')) || (name === 'statement' && when === 'after')) return;
        if ((calls += name === 'statement' ? 0.2 : 1) <= at) return;
        killedAt.add(name);
        phone.kill();
      };
      await phone.launch();
      await phone.advance(0);
      finished = life.alive;
      life.onCall = null;
      await phone.relaunch();
      await upkeepDone(phone);
      expect([isRewritten(), contents()]).toEqual([true, before]);
    }
    expect([...killedAt]).toEqual(expect.arrayContaining(['statement', 'close', 'move']));
  });
});

describe('the migration to format 2', () => {
  const NIGHT = "UPDATE sessions SET utc_offset = -300, local_date = '2027-01-05', started_at = 1799210700000,";
  const migrated = async () => {
    await (await openAppFile(DATABASE)).close();
    return phone.query('SELECT is_long AS isLong, local_date AS date FROM sessions WHERE key = 1')[0];
  };
  // The first session now begins at 23:45 by its own clock, and lasts 30 minutes. Its last sample is flagged.
  const atNight = (change = '') => oldPhone(`${NIGHT} ended_at = 1799210700000 + 1800000 WHERE key = 1; ${change}`);
  const lastSample = (values) => `UPDATE samples SET ${values} WHERE session = 1 AND second = 1799`;

  test.each([
    ['a valid sample in its 30th minute’s last second', 'flags = 1', { isLong: 1, date: '2027-01-06' }],
    ['only a pulse there', 'flags = 1, spo2 = NULL', { isLong: 1, date: '2027-01-06' }],
    ['a flagged one', 'flags = 0', { isLong: 0, date: '2027-01-05' }],
    ['one with no values', 'flags = 1, spo2 = NULL, pr = NULL', { isLong: 0, date: '2027-01-05' }],
  ])('dates a session that ends with %s', async (_, values, expected) => {
    atNight(lastSample(values));
    expect(await migrated()).toEqual(expected);
  });

  test('goes by a session’s length where its samples are damaged', async () => {
    atNight();
    damagePage(databaseFile(), pagesOf(databaseFile())[0].page);
    expect(await migrated()).toEqual({ isLong: 1, date: '2027-01-06' });
  });

  test('gets round damaged summaries, and the rewrite brings them back', async () => {
    const stored = () => [phone.query('SELECT * FROM summaries'), phone.query('SELECT name FROM sqlite_schema')];
    oldPhone();
    await phone.launch();
    await upkeepDone(phone);
    const whole = stored();

    oldPhone();
    damagePage(databaseFile(), pagesOf(databaseFile(), 'summaries').at(-1).page);
    await phone.launch();
    await upkeepDone(phone);
    expect([stored(), phone.query('SELECT id FROM sessions WHERE is_damaged')]).toEqual([whole, []]);
  });

  test('keeps the profiles’ counts right through a move and a delete', async () => {
    oldPhone();
    await migrated();
    const counts = () => phone.query('SELECT session_count AS n FROM profiles ORDER BY key').map(({ n }) => n);
    const db = disk.open(DATABASE);
    db.exec('UPDATE sessions SET profile_id = (SELECT id FROM profiles WHERE key = 2) WHERE key <= 3');
    expect(counts()).toEqual([41, 2]);
    db.exec('DELETE FROM sessions WHERE key = 1');
    expect(counts()).toEqual([41, 1]);
  });
});
