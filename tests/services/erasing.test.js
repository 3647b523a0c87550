import fs from 'node:fs';
import { files } from '../../services/database/files.native';
import { shareSheet } from '../../services/sharing/shareSheet.native';
import { disk } from '../fakes/disk';
import { life } from '../fakes/life';
import { DATABASE, createPhone } from '../support/phone';
import { createRandom } from '../support/random';
import { databaseFile, filesHolding, phoneWith, storeSession, upkeepDone } from '../support/storedSessions';

const NAME = 'Ottoline Quince';
const NOTE = 'dizzy after the climb';
const TAG = 'Glacier hut';
const NIGHT = 28_800;
// A pulse that no other session has, and the bytes that it makes in a piece.
const MARKED = { pr: 222 };
const MARK = Buffer.alloc(20, MARKED.pr);

let bytes;
let phone;
let kept;
let other;
const count = (table) => phone.query(`SELECT count(*) AS n FROM ${table}`)[0].n;
const fileSize = () => fs.statSync(databaseFile()).size;
const traces = () => [NAME, NOTE, TAG, MARK].flatMap(filesHolding);
const names = () => phone.state('profiles').profiles.map(({ name }) => name);

// Sam's sessions lie before, among and after the other profile's.
beforeAll(async () => {
  phone = await createPhone().setUp();
  const profileId = await phone.state('profiles').add({ name: NAME });
  const store = (seconds) =>
    storeSession(phone, { seconds, profileId, note: NOTE, tags: [TAG], frameAt: () => MARKED });
  kept = [await storeSession(phone, { seconds: 300, note: 'stays', tags: ['Sauna'] })];
  other = { profileId, nights: [await store(NIGHT)] };
  kept.push(await storeSession(phone, { seconds: NIGHT }));
  for (let n = 0; n < 5; n++) other.nights.push(await store(NIGHT));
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

async function expectSamsDataWhole() {
  const sessions = await Promise.all(kept.map(phone.stores.sessions.readSession));
  const tracks = await Promise.all(kept.map((id) => phone.database.samples.read(id)));
  expect(tracks.map(({ seconds, damaged }) => [seconds, ...damaged])).toEqual([[300], [NIGHT], [2000]]);
  expect(sessions[0]).toMatchObject({ note: 'stays', tags: ['Sauna'] });
  expect(phone.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
}

async function expectOnlySamsData() {
  expect([traces(), count('profiles'), count('sessions'), count('pieces')]).toEqual([[], 1, 3, 19]);
  await expectSamsDataWhole();
}

test('a deleted profile leaves no trace in any file, its space goes back, and the exports are cleared', async () => {
  await setUp();
  const before = disk.usedBytes();
  expect(traces()).toEqual([DATABASE, DATABASE, DATABASE, DATABASE]);
  shareSheet.createFile({ id: 'export', name: 'sessions.csv' }).append(NOTE);
  // Enough writes that the erasing would not happen to write over them all.
  for (let n = 0; n < 100; n++) await phone.database.notes.save(other.nights[0], `${NOTE} ${n}`);
  expect(filesHolding(NOTE).sort()).toEqual([DATABASE, `${DATABASE}-wal`, 'sessions.csv']);

  await phone.commands.deleteProfile(other.profileId);
  await phone.advance(0);
  await expectOnlySamsData();
  expect(before - disk.usedBytes()).toBeGreaterThan(6 * NIGHT * 7);
});

test('a night between two that are deleted stays whole', async () => {
  await setUp();
  await Promise.all(other.nights.slice(0, 2).map((id) => phone.commands.deleteSession(id)));
  expect(count('sessions')).toBe(19);
  await expectSamsDataWhole();
});

test('a recording’s writes go in between the steps of deleting a profile', async () => {
  await setUp();
  await phone.state('recorder').start();
  life.latency = (name) => (/statement|exec/.test(name) ? 300 : 0);
  const deleting = phone.commands.deleteProfile(other.profileId);
  await phone.stream(8);
  expect([count('readings') > 0, count('profiles')]).toEqual([true, 2]);
  await phone.until(deleting);
});

test('deleting goes on after a kill at any call, and the profile is never half there', async () => {
  let kills = 0;
  for (let finished = false; !finished; kills++) {
    await setUp();
    let calls = 0;
    life.onCall = () => calls++ === kills * 5 && phone.kill();
    await phone.until(phone.commands.deleteProfile(other.profileId));
    finished = life.alive;
    life.onCall = null;
    await phone.relaunch();
    await phone.advance(0);
    if (names().includes(NAME)) expect([count('sessions'), count('pieces')]).toEqual([21, 127]);
    else await expectOnlySamsData();
  }
  expect(kills).toBeGreaterThan(10);
});

describe('however its row was moved about, nothing can be found of', () => {
  let ids;
  const random = createRandom(1);
  const takeOne = (list) => list.splice(random.int(0, list.length - 1), 1)[0];

  beforeEach(async () => {
    phone = await createPhone().setUp();
    ids = [];
    for (let n = 0; n < 150; n++) ids.push(await storeSession(phone, { seconds: 5 }));
  });

  test('a note that was cleared, or whose session was deleted', async () => {
    while (ids.length > 0) {
      for (let n = 0; n < 6; n++) {
        const id = random.pick(ids);
        await phone.database.notes.save(id, `note of ${id} ${'.'.repeat(random.int(0, 400))}`);
      }
      const id = takeOne(ids);
      await (ids.length % 2 ? phone.commands.deleteSession(id) : phone.state('notes').type(id, ''));
      expect(filesHolding(`note of ${id}`)).toEqual([]);
    }
  });

  test('a tag that was deleted or renamed', async () => {
    const { attach, remove, rename } = phone.stores.tags;
    const tags = Array.from({ length: 24 }, (_, n) => `Own tag number ${n} here`);
    for (let n = 0; n < 900; n++) await attach(random.pick(ids), tags[n % tags.length]);
    while (tags.length > 0) {
      const tag = takeOne(tags);
      await (tags.length % 2 ? remove(phone.profileId, tag) : rename(phone.profileId, tag, `New ${tags.length}`));
      expect(filesHolding(tag)).toEqual([]);
    }
  });
});

describe('on a full disk', () => {
  beforeEach(setUp);

  test('deleting works, and makes room for a recording', async () => {
    const before = fileSize();
    disk.fill();
    await expect(phone.database.notes.save(kept[0], 'more')).rejects.toThrow('disk is full');
    await phone.commands.deleteSession(other.nights[0]);
    expect(before - fileSize()).toBeGreaterThan(NIGHT * 6.9);
    expect(await phone.samplesOf(await phone.record(10))).toHaveLength(10);
  });

  test('the app launches and can still delete, and with no reserve it names the cause', async () => {
    phone.kill();
    disk.fill();
    await phone.launch();
    await upkeepDone(phone);
    await phone.commands.deleteProfile(other.profileId);
    expect(names()).toEqual(['Sam']);
    phone.kill();
    files.releaseReserve();
    disk.fill();
    await expect(phone.launch()).rejects.toThrow('disk is full');
  });

  test('the reserve comes back once there is room', async () => {
    disk.fill();
    await phone.commands.deleteSession(kept[0]);
    disk.fill(50e6);
    phone.setForeground(false);
    phone.setForeground(true);
    await phone.advance(0);
    disk.fill();
    await phone.commands.deleteProfile(other.profileId);
    expect(traces()).toEqual([]);
  });
});
