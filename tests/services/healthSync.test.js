import { Linking, Platform } from 'react-native';
import { accessProblem } from '../../rules/healthSync';
import { healthStore } from '../fakes/healthStore';
import { life } from '../fakes/life';
import { createPhone } from '../support/phone';

let phone;
const sync = () => phone.state('healthSync');
const states = () => phone.query('SELECT sync_state FROM sessions ORDER BY key').map((row) => row.sync_state);
const written = () => healthStore.records.map(({ key }) => key);
const setSync = (healthSync) => phone.until(phone.commands.updateProfile(phone.profileId, { name: 'Sam', healthSync }));

async function record(change) {
  const id = await phone.record(5, change);
  await phone.advance(10);
  return id;
}

beforeEach(async () => {
  phone = await createPhone().setUp({ healthSync: true });
  healthStore.grant('spo2', 'pr', 'rrp');
});

afterEach(() => expect([healthStore.crashes, healthStore.prompts]).toEqual([[], 0]));

test('a saved session’s averages are written, but never a low-confidence one, PI or PVI', async () => {
  await record((second) => ({ spo2: 95 + second, rrpConf: 'low' }));
  expect(healthStore.records).toMatchObject([
    { key: 'spo2', value: 97 },
    { key: 'pr', value: 64 },
  ]);
  expect([states(), phone.state('preferences').lastSync.at > 0]).toEqual([['synced'], true]);
});

test.each([
  ['only some types are granted', () => healthStore.grant('pr'), 'synced', ['pr']],
  ['none of the session’s types is granted', () => healthStore.grant('rrp'), 'off', []],
  ['there is no store', () => (healthStore.state = 'missing'), 'off', []],
  ['the store declines', () => (healthStore.faultFor = () => 'decline'), 'failed', []],
  ['one write throws', () => (healthStore.faultFor = (key) => key === 'spo2' && 'throw'), 'failed', ['pr']],
  ['permission goes during the write', () => (healthStore.onWrite = () => healthStore.grant()), 'off', []],
])('when %s', async (_, arrange, state, keys) => {
  arrange();
  await record({ rrp: null });
  expect([states(), written()]).toEqual([[state], keys]);
});

test.each([
  ['at launch', () => phone.relaunch()],
  ['on returning to the foreground', () => [false, true].forEach(phone.setForeground)],
  ['by the button', () => sync().run()],
])('a partial write is finished %s, with no duplicate', async (_, retry) => {
  healthStore.faultFor = (key) => key === 'pr' && 'throw';
  await record();
  healthStore.faultFor = () => null;
  await retry();
  await phone.advance(10);
  expect([states(), written().sort()]).toEqual([['synced'], ['pr', 'rrp', 'spo2']]);
});

test('a write that never answers holds up neither saving nor launch, fails after 30 seconds, and blocks no other', async () => {
  healthStore.faultFor = () => 'hang';
  await record();
  expect([phone.state('recorder').outcome.kind, states()]).toEqual(['saved', ['pending']]);
  const before = phone.time.awake;
  await phone.relaunch();
  expect(phone.time.awake - before).toBeLessThan(100);
  await phone.advance(1000);

  const id = await record();
  let writing;
  healthStore.onWrite = (one) => (writing = one);
  healthStore.faultFor = () => !writing.id.startsWith(id) && 'hang';
  await phone.advance(22_000);
  expect(states()).toEqual(['pending', 'pending']);
  await phone.advance(2000);
  expect(states()).toEqual(['failed', 'synced']);
});

test('a kill between the write and the change of state does not duplicate', async () => {
  life.onCall = (name, when) => when === 'after' && written().length === 3 && phone.kill();
  await record();
  life.onCall = null;
  expect(states()).toEqual(['pending']);
  await phone.launch();
  await phone.advance(10);
  expect([states(), healthStore.records.map(({ version }) => version)]).toEqual([['synced'], [2, 2, 2]]);
});

test('turning sync off stops a write between its records; turning it on sends nothing until asked', async () => {
  healthStore.faultFor = () => 1000;
  const id = await record();
  await setSync(false);
  await phone.advance(5000);
  await sync().send(id);
  expect([states(), written()]).toEqual([['off'], ['spo2']]);

  await setSync(true);
  await phone.relaunch();
  await phone.advance(5000);
  expect(states()).toEqual(['off']);
  await phone.until(sync().send(id));
  expect([states(), written()]).toEqual([['synced'], ['spo2', 'pr', 'rrp']]);
});

test('deleting a session leaves the health store alone', async () => {
  await phone.commands.deleteSession(await record());
  expect([states(), written().length]).toEqual([[], 3]);
});

test('each obstacle has its own message, and its button leads to the right place', async () => {
  const problem = async () => accessProblem(await sync().readAccess(), 'X');
  expect(await problem()).toBeNull();
  healthStore.grant('pr');
  expect(await problem()).toEqual({
    message: 'This app is not allowed to write SpO2 or RRp to X.',
    action: 'settings',
  });
  await sync().openSettings();

  if (Platform.OS === 'ios') {
    expect(Linking.openURL).toHaveBeenLastCalledWith('x-apple-health://');
    healthStore.reset();
    expect((await problem()).action).toBe('ask');
  } else {
    expect(healthStore.settingsOpened).toBe(1);
    healthStore.state = 'needsUpdate';
    expect((await problem()).action).toBe('install');
    await sync().openSettings();
    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^market:.*healthdata$/));
  }
  healthStore.state = 'missing';
  expect(await problem()).toEqual({ message: 'X is not available on this phone.' });
});
