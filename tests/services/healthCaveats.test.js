// What a trim or a restore means for the health store.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { syncStatusOf } from '../../rules/health/healthSync';
import { healthStore } from '../fakes/healthStore';
import { backUpTo, restoreFrom } from '../support/backups';
import { createPhone } from '../support/phone';
import { storeSession } from '../support/storedSessions';

const ALL = ['spo2', 'pr', 'rrp'];
const SECOND_HALF = { from: 5, to: 10 };

let phone, folder, file;
const sync = () => phone.state('healthSync');
const figures = () => sync().readFigures(phone.profileId);
const read = (id) => phone.stores.sessions.readSession(id);
const status = async (id) => syncStatusOf(await read(id), await sync().isBeingRemoved(id));
const inStore = () => Object.fromEntries(healthStore.records.map(({ key, value }) => [key, value]));
const setSync = (healthSync) => phone.until(phone.commands.updateProfile(phone.profileId, { name: 'Sam', healthSync }));

async function settled(action) {
  await phone.until(action);
  await phone.advance(10);
}

const trim = (id, part) => settled(phone.commands.trimSession(id, part));

/** Only its first half has an RRp, and its second half has the lower SpO2. */
async function addSynced() {
  const frameAt = (second) => (second < 5 ? { spo2: 98 } : { spo2: 94, rrp: null });
  const id = await storeSession(phone, { seconds: 10, frameAt, syncState: 'pending' });
  await settled(sync().run());
  return id;
}

beforeEach(async () => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'health-'));
  file = path.join(folder, 'backup.db');
  phone = await createPhone().setUp({ healthSync: true });
  healthStore.grant(...ALL);
});

afterEach(() => fs.rmSync(folder, { recursive: true }));

test('a trim rewrites the records and removes one with no average left, and its undo brings that back', async () => {
  const id = await addSynced();
  await trim(id, SECOND_HALF);
  expect([await status(id), inStore()]).toEqual(['synced', { spo2: 94, pr: 64 }]);
  await trim(id, null);
  await phone.advance(5 * 60_000);
  expect([await status(id), inStore()]).toEqual(['synced', { spo2: 96, pr: 64, rrp: 15 }]);
});

test('deleting a session just after a trim leaves the records that it still has', async () => {
  const id = await addSynced();
  await trim(id, SECOND_HALF);
  await settled(phone.commands.deleteSession(id));
  await phone.advance(5 * 60_000);
  expect(inStore()).toEqual({ spo2: 94, pr: 64 });
});

test('with sync off, a trimmed session says that the store holds the earlier averages, until it is sent', async () => {
  const id = await addSynced();
  await setSync(false);
  await trim(id, SECOND_HALF);
  await setSync(true);
  await phone.relaunch();
  expect([await status(id), inStore(), (await figures()).outdated]).toEqual([
    'outdated',
    { spo2: 96, pr: 64, rrp: 15 },
    1,
  ]);
  await settled(sync().sendAll(phone.profileId));
  expect([await status(id), inStore()]).toEqual(['synced', { spo2: 94, pr: 64 }]);
});

test('it goes on saying so while one of the earlier averages may not be rewritten', async () => {
  const id = await addSynced();
  healthStore.grant('pr', 'rrp');
  await trim(id, SECOND_HALF);
  expect([await status(id), inStore()]).toEqual(['outdated', { spo2: 96, pr: 64 }]);
});

test('a backup with another trim changes neither the session nor the store', async () => {
  const id = await addSynced();
  const older = path.join(folder, 'older.db');
  await backUpTo(phone, older);
  await trim(id, SECOND_HALF);
  await backUpTo(phone, file);
  await settled(phone.commands.deleteSession(id));
  await restoreFrom(phone, older);
  await settled(sync().send(id));
  await restoreFrom(phone, file);
  await phone.relaunch();
  await phone.advance(10);
  expect([(await read(id)).isTrimmed, await status(id), inStore().spo2]).toEqual([false, 'synced', 96]);
});

test('a restored session was sent before the backup, keeps what was left out, and is sent again when asked', async () => {
  healthStore.grant('pr');
  const [id, unsent] = [await addSynced(), await storeSession(phone, { seconds: 5 })];
  await backUpTo(phone, file);
  await settled(phone.commands.deleteSession(id, { fromHealthStore: true }));
  await phone.advance(3 * 60_000);
  await restoreFrom(phone, file);
  healthStore.grant(...ALL);
  await phone.relaunch();
  expect([await status(id), (await read(id)).syncedParameters, inStore()]).toEqual(['restored', ['pr'], {}]);
  expect(await figures()).toMatchObject({ restored: 1, off: 1 });

  await settled(sync().sendAll(phone.profileId, { restored: true }));
  expect([await status(id), await status(unsent), healthStore.records.length]).toEqual(['synced', 'off', 3]);
});

test('a session that is restored while its removal waits is not called sent, and the removal goes on', async () => {
  const id = await addSynced();
  await backUpTo(phone, file);
  healthStore.removalFaultFor = () => 'throw';
  await settled(phone.commands.deleteSession(id, { fromHealthStore: true }));
  await restoreFrom(phone, file);
  expect(await status(id)).toBe('removing');
  healthStore.removalFaultFor = () => null;
  await settled(sync().run());
  expect([await status(id), inStore()]).toEqual(['off', {}]);
});
