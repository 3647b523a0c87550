import { Linking, Platform } from 'react-native';
import { accessProblem } from '../../rules/health/healthAccess';
import { isWorthSending } from '../../rules/health/healthSync';
import { healthStore } from '../fakes/healthStore';
import { life } from '../fakes/life';
import { disk } from '../fakes/sqliteNative';
import { DATABASE, createPhone } from '../support/phone';

let phone;
const sync = () => phone.state('healthSync');
const states = () => phone.query('SELECT sync_state FROM sessions ORDER BY key').map((row) => row.sync_state);
const written = () => healthStore.records.map(({ key }) => key);
const setSync = (healthSync) => phone.until(phone.commands.updateProfile(phone.profileId, { name: 'Sam', healthSync }));
const figures = (profileId = phone.profileId) => sync().readFigures(profileId);
const read = (id) => phone.stores.sessions.readSession(id);
const notice = () => phone.state('notices').latest;
const testOnAndroid = Platform.OS === 'android' ? test : () => {};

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
  expect([states(), (await figures()).lastSync.at > 0]).toEqual([['synced'], true]);
});

test('a record is dated when its session was measured, however much later it is synced', async () => {
  healthStore.faultFor = () => 'throw';
  const before = healthStore.now();
  await record();
  const measured = healthStore.now();
  await phone.advance(3600_000);
  healthStore.faultFor = () => null;
  await phone.until(sync().run());
  expect(healthStore.records.map(({ at }) => at >= before && at <= measured - 5000)).toEqual([true, true, true]);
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
  const [{ version: first }] = healthStore.records;
  await phone.launch();
  await phone.advance(10);
  expect([states(), healthStore.records.map(({ version }) => version > first)]).toEqual([
    ['synced'],
    [true, true, true],
  ]);
});

test.each([
  ['the clock is set back', () => (phone.time.wallBase -= 2000)],
  [
    'a restore rewinds what the app remembers',
    () => disk.open(DATABASE).exec('UPDATE sessions SET sync_version = 0, sync_attempts = 0'),
  ],
])('a later write has a higher version though %s', async (_, rewind) => {
  const id = await record();
  const [{ version: first }] = healthStore.records;
  rewind();
  await phone.until(sync().send(id));
  expect(healthStore.records[0].version).toBeGreaterThan(first);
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

test('a session remembers what was left out, and sends the rest once that is allowed', async () => {
  healthStore.grant('pr');
  const id = await record({ rrp: null });
  const isOffered = async () => isWorthSending(await read(id), await sync().readAccess());
  await phone.relaunch();
  expect([(await read(id)).syncedParameters, await figures()]).toMatchObject([
    ['pr'],
    { partly: 1, lacking: ['spo2'] },
  ]);
  healthStore.grant('pr', 'rrp');
  expect(await isOffered()).toBe(false);

  healthStore.grant('spo2');
  await phone.relaunch();
  expect([await isOffered(), written()]).toEqual([true, ['pr']]);
  await phone.until(sync().send(id));
  expect([await isOffered(), written(), await figures()]).toMatchObject([false, ['pr', 'spo2'], { partly: 0, off: 0 }]);
});

test('sending all takes the unsent and partly sent sessions of one profile, and no others', async () => {
  await record();
  healthStore.grant('pr');
  const partly = await record();
  healthStore.grant();
  const [unsent, theirs] = [await record(), await record()];
  const alex = await phone.state('profiles').add({ name: 'Alex', healthSync: true });
  await phone.commands.moveSession(theirs, alex);
  await phone.advance(10);
  healthStore.grant('spo2', 'pr', 'rrp');
  expect([await figures(), await figures(alex)]).toMatchObject([
    { off: 1, partly: 1 },
    { off: 1, partly: 0 },
  ]);

  const sent = new Set();
  healthStore.onWrite = ({ id }) => sent.add(id.replace(/-\w+$/, ''));
  await phone.until(sync().sendAll(phone.profileId));
  expect([sent, states(), written().length]).toEqual([
    new Set([partly, unsent]),
    ['synced', 'synced', 'synced', 'off'],
    9,
  ]);
});

test('the figures are one profile’s own, its last sync included', async () => {
  const alex = await phone.state('profiles').add({ name: 'Alex', healthSync: true });
  await record();
  healthStore.faultFor = () => 'decline';
  await record();
  expect(await figures()).toMatchObject({ waiting: 1, failed: 1, lastSync: { at: expect.any(Number) } });
  expect(await figures(alex)).toMatchObject({ waiting: 0, failed: 0, lastSync: null, lacking: [] });
});

test.each([
  ['in Settings', () => sync().retry(phone.profileId)],
  ['on a session', (id) => sync().send(id)],
])('a Retry %s that fails again says so and why, and one that works says nothing', async (_, retry) => {
  healthStore.faultFor = () => 'decline';
  const id = await record();
  expect(notice()).toBeNull();
  await phone.until(retry(id));
  const said = notice();
  expect(said).toMatchObject({ title: 'Still not sent', detail: `${sync().storeName} declined it.` });
  healthStore.faultFor = () => null;
  await phone.until(retry(id));
  expect([notice() === said, states()]).toEqual([true, ['synced']]);
});

testOnAndroid('a store that needs an update leaves sessions failed, and in the queue', async () => {
  healthStore.faultFor = () => 'throw';
  await record();
  healthStore.state = 'needsUpdate';
  await record();
  await phone.until(sync().retry(phone.profileId));
  expect([states(), notice().detail]).toEqual([['failed', 'failed'], expect.stringContaining('installed or updated')]);

  Object.assign(healthStore, { state: 'available', faultFor: () => null });
  await phone.relaunch();
  await phone.advance(10);
  expect(states()).toEqual(['synced', 'synced']);
});

testOnAndroid('a store that goes out of date during a write leaves the session failed', async () => {
  healthStore.onWrite = () => (healthStore.state = 'needsUpdate');
  await record();
  expect(states()).toEqual(['failed']);
});

test('the cause of each failure goes into the sensor report, as a code', async () => {
  healthStore.faultFor = (key) => ({ spo2: 'throw', pr: 'decline', rrp: 'hang' })[key];
  await record();
  await phone.advance(31_000);
  const events = (await phone.stores.eventLog.read()).filter(({ what }) => what === 'health write failed');
  expect(events.map(({ code }) => code)).toEqual(
    Platform.OS === 'ios'
      ? ['no code', 'refused', 'timeout']
      : ['IO_EXCEPTION', 'ARGUMENT_VALIDATION_ERROR', 'timeout'],
  );
});

test('each obstacle has its own message, and its button leads to the right place', async () => {
  jest.spyOn(Linking, 'openURL');
  const problem = async () => accessProblem(await sync().readAccess(), 'X');
  expect(await problem()).toBeNull();
  healthStore.grant('pr');
  expect(await problem()).toEqual({
    message: 'This app is not allowed to write SpO2 or RRp to X.',
    actions: Platform.OS === 'ios' ? ['settings'] : ['ask', 'settings'],
  });
  await sync().openSettings();

  if (Platform.OS === 'ios') {
    expect(Linking.openURL).toHaveBeenLastCalledWith('x-apple-health://');
    healthStore.reset();
    expect((await problem()).actions).toEqual(['ask']);
  } else {
    expect(healthStore.settingsOpened).toBe(1);
    healthStore.state = 'needsUpdate';
    expect((await problem()).actions).toEqual(['install']);
    await sync().openSettings();
    expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^market:.*healthdata$/));
  }
  healthStore.state = 'missing';
  expect(await problem()).toEqual({ message: 'X is not available on this phone.', actions: [] });
});
