import { healthStore } from '../fakes/healthStore';
import { life } from '../fakes/life';
import { backUpTo, restoreFrom } from '../support/backups';
import { withCarriedFiles } from '../support/household';
import { createPhone } from '../support/phone';

const ALL = ['spo2', 'pr', 'rrp'];
const MINUTE = 60_000;
const carried = withCarriedFiles();

let phone, alex;
const sync = () => phone.state('healthSync');
const inStore = (sessionId) => healthStore.records.filter(({ id }) => id.startsWith(sessionId)).map(({ key }) => key);
const stateOf = async (id) => (await phone.stores.sessions.readSession(id)).syncState;
const outstanding = async () => (await sync().readFigures(alex)).removals;
const queued = () => phone.query('SELECT 1 FROM health_removals').length;

async function settled(action) {
  const result = await phone.until(action);
  await phone.advance(10);
  return result;
}

const record = () => phone.record(5).then(settled);
const move = (id, profileId) => settled(phone.commands.moveSession(id, profileId));
const removeEverywhere = (id) => settled(phone.commands.deleteSession(id, { fromHealthStore: true }));

beforeEach(async () => {
  phone = await createPhone().setUp({ healthSync: true });
  alex = await phone.state('profiles').add({ name: 'Alex' });
  healthStore.grant(...ALL);
});

afterEach(() => expect([healthStore.crashes, healthStore.prompts]).toEqual([[], 0]));

test('deleting takes a session’s records out only when asked to, and a profile’s never', async () => {
  const ids = [await record(), await record(), await record()];
  await settled(phone.commands.deleteSession(ids[0]));
  await removeEverywhere(ids[1]);
  await settled(phone.commands.deleteProfile(phone.profileId));
  expect([ids.map(inStore), await outstanding()]).toEqual([[ALL, [], ALL], 0]);
  await phone.advance(3 * MINUTE);
  expect(queued()).toBe(0);
});

test('a move to a profile that does not sync removes the records, and one to a profile that does sends them', async () => {
  const id = await record();
  await move(id, alex);
  expect([await stateOf(id), inStore(id)]).toEqual(['off', []]);
  await move(id, phone.profileId);
  await phone.advance(5 * MINUTE);
  expect([await stateOf(id), inStore(id), queued()]).toEqual(['synced', ALL, 0]);
});

test('a removal that fails outlives its session, its profile and the app, and a Retry that fails says so', async () => {
  const id = await record();
  healthStore.removalFaultFor = (key) => key === 'pr' && 'throw';
  await removeEverywhere(id);
  await settled(phone.commands.deleteProfile(phone.profileId));
  await phone.until(sync().retry(alex));
  expect([inStore(id), await outstanding(), phone.state('notices').latest.title]).toEqual([
    ['pr'],
    1,
    'Still not removed',
  ]);

  healthStore.removalFaultFor = () => null;
  await phone.relaunch();
  await phone.advance(10);
  expect([inStore(id), await outstanding()]).toEqual([[], 0]);
});

test('a removal waits for the permission of a type that was written, and not of one that never was', async () => {
  const whole = await record();
  healthStore.grant('pr');
  const pulseOnly = await record();
  for (const id of [whole, pulseOnly]) await removeEverywhere(id);
  await phone.advance(3 * MINUTE);
  expect([inStore(whole), inStore(pulseOnly), queued()]).toEqual([['spo2', 'rrp'], [], 1]);

  healthStore.grant(...ALL);
  await phone.until(sync().run());
  expect([inStore(whole), queued()]).toEqual([[], 0]);
});

test('a later write cancels a removal that still waits', async () => {
  const id = await record();
  healthStore.removalFaultFor = () => 'throw';
  await move(id, alex);
  await move(id, phone.profileId);
  healthStore.removalFaultFor = () => null;
  await phone.relaunch();
  await phone.advance(5 * MINUTE);
  expect([await stateOf(id), inStore(id), queued()]).toEqual(['synced', ALL, 0]);
});

test.each([
  ['ten minutes late', 10 * MINUTE, async () => {}],
  ['after the app was killed', MINUTE, () => phone.relaunch()],
])('a write that lands %s is removed too', async (_, delay, meanwhile) => {
  healthStore.faultFor = () => delay;
  const id = await record();
  await move(id, alex);
  await phone.advance(31_000);
  await meanwhile();
  const landed = jest.spyOn(healthStore, 'keep');
  await phone.advance(delay + 2 * MINUTE);
  expect([landed.mock.calls.length, inStore(id), queued()]).toEqual([1, [], 0]);
  landed.mockRestore();
});

test('a late write is removed too when the session came back from a backup that was made before it', async () => {
  healthStore.grant();
  const id = await record();
  await backUpTo(phone, carried('backup'));
  await phone.advance(5 * MINUTE);
  healthStore.grant(...ALL);
  healthStore.faultFor = () => MINUTE;
  sync().send(id);
  await phone.advance(1000);
  await settled(phone.commands.deleteSession(id));
  await phone.relaunch();
  await restoreFrom(phone, carried('backup'));
  await removeEverywhere(id);
  const landed = jest.spyOn(healthStore, 'keep');
  await phone.advance(5 * MINUTE);
  expect([landed.mock.calls.length, inStore(id), queued()]).toEqual([1, [], 0]);
  landed.mockRestore();
});

test.each([1, 10])('a removal that lands %i minutes late does not undo a later write', async (minutes) => {
  const id = await record();
  healthStore.removalFaultFor = () => minutes * MINUTE;
  await move(id, alex);
  await move(id, phone.profileId);
  await phone.advance((minutes + 3) * MINUTE);
  expect([await stateOf(id), inStore(id).sort()]).toEqual(['synced', [...ALL].sort()]);
});

test('a slow removal, a move back and a kill leave the session with its records', async () => {
  const id = await record();
  healthStore.removalFaultFor = () => 45_000;
  await move(id, alex);
  await move(id, phone.profileId);
  await phone.relaunch();
  await phone.advance(MINUTE);
  expect([await stateOf(id), inStore(id)]).toEqual(['pending', ['pr', 'rrp']]);
  await phone.advance(2 * MINUTE);
  expect([await stateOf(id), inStore(id).sort(), queued()]).toEqual(['synced', [...ALL].sort(), 0]);
});

test('a kill at any step leaves either the session, or nothing of it in the store', async () => {
  let wasKilled = true;
  for (let step = 1; wasKilled; step++) {
    await phone.until(phone.commands.switchProfile(phone.profileId));
    await phone.advance(2000);
    const id = await record();
    let calls = step;
    life.onCall = () => life.alive && --calls === 0 && phone.kill();
    await removeEverywhere(id);
    wasKilled = !life.alive;
    life.onCall = null;
    await phone.relaunch();
    await phone.advance(10);
    const isKept = phone.query('SELECT 1 FROM sessions WHERE id = ?', id).length > 0;
    expect([step, inStore(id)]).toEqual([step, isKept ? ALL : []]);
    step += Math.floor(step / 20);
  }
}, 60_000);
