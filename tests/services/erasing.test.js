import fs from 'node:fs';
import { files } from '../../services/database/files.native';
import { shareSheet } from '../../services/sharing/shareSheet.native';
import { disk } from '../fakes/disk';
import { life } from '../fakes/life';
import { DATABASE, createPhone } from '../support/phone';
import { createRandom } from '../support/random';
import {
  databaseFile,
  filesHolding,
  phoneWith,
  repeatSessions,
  storeSession,
  upkeepDone,
} from '../support/storedSessions';

const NAME = 'Ottoline Quince';
const NOTE = 'dizzy after the climb';
// Values that no other session has, and the bytes that they make in a row of samples.
const MARKED = { spo2: 77, pr: 111, pi: 1.13, rrp: 66, pvi: 99 };
const MARK = Buffer.from([77, 111, 113, 66, 99]);

let bytes;
let phone;
let kept;
let other;
const count = (table) => phone.query(`SELECT count(*) AS n FROM ${table}`)[0].n;
const fileSize = () => fs.statSync(databaseFile()).size;
const traces = () => [NAME, NOTE, MARK].flatMap(filesHolding);
const names = () => phone.state('profiles').profiles.map(({ name }) => name);

// Sam's sessions lie before and after the other profile's.
beforeAll(async () => {
  phone = await createPhone().setUp();
  const profileId = await phone.state('profiles').add({ name: NAME });
  kept = [await storeSession(phone, { seconds: 300, note: 'stays' })];
  const store = (seconds) => storeSession(phone, { seconds, profileId, note: NOTE, frameAt: () => MARKED });
  other = { profileId, night: await store(20_000) };
  for (let n = 0; n < 12; n++) await store(30);
  kept.push(await storeSession(phone, { seconds: 2000 }));
  phone.kill();
  bytes = fs.readFileSync(databaseFile());
});

async function setUp() {
  phone = phoneWith({ bytes });
  await phone.launch();
  await phone.advance(3000);
  await upkeepDone(phone);
}

async function expectOnlySamsData() {
  expect(traces()).toEqual([]);
  expect([count('profiles'), count('sessions'), count('samples'), count('erasures')]).toEqual([1, 2, 2300, 0]);
  expect(await phone.samplesOf(kept[1])).toHaveLength(2000);
  expect(phone.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
}

test('a deleted profile leaves no trace in any file, its space goes back, and the exports are cleared', async () => {
  await setUp();
  const before = disk.usedBytes();
  expect(traces()).toEqual([DATABASE, DATABASE, DATABASE]);
  shareSheet.createFile({ id: 'export', name: 'sessions.csv' }).append(NOTE);
  // Enough writes that the erasing would not happen to write over them all.
  for (let n = 0; n < 100; n++) await phone.database.notes.save(other.night, `${NOTE} ${n}`);
  expect(filesHolding(NOTE).sort()).toEqual([DATABASE, `${DATABASE}-wal`, 'sessions.csv']);

  await phone.commands.deleteProfile(other.profileId);
  await phone.advance(0);
  await expectOnlySamsData();
  expect(before - disk.usedBytes()).toBeGreaterThan(20_000 * 18);
  expect(phone.query('PRAGMA freelist_count')).toEqual([{ freelist_count: 0 }]);
});

test('a profile vanishes at once, and a recording’s writes go in between the steps of erasing it', async () => {
  await setUp();
  await phone.state('recorder').start();
  life.latency = (name) => (/statement|exec/.test(name) ? 100 : 0);
  await phone.until(phone.commands.deleteProfile(other.profileId));
  expect(names()).toEqual(['Sam']);
  expect(Object.keys(await phone.until(phone.state('profiles').readActivity()))).toHaveLength(1);

  const written = () => count("samples JOIN sessions ON key = session WHERE state = 'recording'");
  await phone.stream(4);
  expect(written()).toBeGreaterThanOrEqual(2);
  expect(count('erasures')).toBeGreaterThan(0);
});

test('erasing goes on after a kill at any call, and the profile is never half there', async () => {
  let kills = 0;
  for (let finished = false; !finished; kills++) {
    await setUp();
    let calls = 0;
    life.onCall = () => calls++ === kills * 5 && phone.kill();
    await phone.until(phone.commands.deleteProfile(other.profileId));
    await phone.advance(0);
    finished = life.alive;
    life.onCall = null;
    await phone.relaunch();
    await phone.advance(0);
    if (names().includes(NAME)) expect([count('sessions'), count('samples')]).toEqual([15, 22_660]);
    else await expectOnlySamsData();
  }
  expect(kills).toBeGreaterThan(15);
});

test('no deleted note can be found, however its row was moved about', async () => {
  phone = await createPhone().setUp();
  await storeSession(phone, { seconds: 5 });
  repeatSessions(disk.open(DATABASE), 400);
  const ids = phone.query('SELECT id FROM sessions').map(({ id }) => id);
  const random = createRandom(1);
  while (ids.length > 0) {
    for (let n = 0; n < 3; n++) {
      const id = random.pick(ids);
      await phone.database.notes.save(id, `note of ${id} ${'.'.repeat(random.int(0, 400))}`);
    }
    const [id] = ids.splice(random.int(0, ids.length - 1), 1);
    await phone.commands.deleteSession(id);
    await upkeepDone(phone);
    expect(fs.readFileSync(databaseFile()).includes(`note of ${id}`)).toBe(false);
  }
});

describe('on a full disk', () => {
  beforeEach(setUp);

  test('deleting works, and makes room for a recording', async () => {
    const before = fileSize();
    disk.fill();
    await expect(phone.database.notes.save(kept[0], 'more')).rejects.toThrow('disk is full');
    await phone.commands.deleteSession(other.night);
    await upkeepDone(phone);
    expect(before - fileSize()).toBeGreaterThan(20_000 * 18);
    expect(await phone.samplesOf(await phone.record(10))).toHaveLength(10);
  });

  test('the app launches and can still delete, and with no reserve it names the cause', async () => {
    phone.kill();
    disk.fill();
    await phone.launch();
    await upkeepDone(phone);
    disk.fill();
    await phone.commands.deleteProfile(other.profileId);
    expect(names()).toEqual(['Sam']);
    await upkeepDone(phone);
    phone.kill();
    files.releaseReserve();
    disk.fill();
    await expect(phone.launch()).rejects.toThrow('disk is full');
  });

  test('the reserve comes back once there is room', async () => {
    disk.fill();
    await phone.commands.deleteSession(kept[0]);
    await upkeepDone(phone);
    disk.fill(10e6);
    phone.setForeground(false);
    phone.setForeground(true);
    await phone.advance(0);
    disk.fill();
    await phone.commands.deleteProfile(other.profileId);
    await upkeepDone(phone);
    expect(traces()).toEqual([]);
  });
});

test('a task that needs the file still begins only when nothing deleted is left in it', async () => {
  await setUp();
  life.latency = () => 1;
  await phone.until(phone.commands.deleteProfile(other.profileId));
  expect(traces()).not.toEqual([]);
  const seen = await phone.until(phone.database.erasure.whileSettled(({ isErased }) => [isErased, traces()]));
  expect(seen).toEqual([true, []]);
});

test.each(['samples', 'sessions', 'profiles'])('erasing ends though %s can be read and not deleted', async (table) => {
  await setUp();
  // A page that is out of order does the same.
  disk.open(DATABASE).exec(`CREATE TRIGGER stuck BEFORE DELETE ON ${table} BEGIN SELECT RAISE(IGNORE); END`).close();
  let calls = 0;
  life.onCall = () => ++calls === 5000 && phone.kill();
  await phone.commands.deleteProfile(other.profileId);
  await upkeepDone(phone);
  expect(life.alive).toBe(true);
  await expectOnlySamsData();
});
