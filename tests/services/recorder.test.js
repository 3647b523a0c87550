import { describeRecorder } from '../../screens/recording/recorderWords';
import { bluetooth } from '../fakes/blePlx';
import { display } from '../fakes/keepAwake';
import { life } from '../fakes/life';
import { disk } from '../fakes/sqliteNative';
import { DATABASE, RESTING, createPhone } from '../support/phone';
import { HOUR, recorderOf, upTo } from '../support/recording';

let phone;
const { recorder, start, saved, secondsStored, stopAndList } = recorderOf(() => phone);

const storedCount = () => phone.query('SELECT count(*) AS count FROM readings')[0].count;

beforeEach(async () => {
  phone = await createPhone().setUp();
});

test('each reading is written as it comes, flagged or partly missing, and the screen is kept awake', async () => {
  const id = await start();
  await phone.stream(7, (second) => [{ signalOk: false }, { pr: 241, pviConf: 'low', pi: 0.07 }][second]);
  expect([storedCount(), display.keptOn]).toEqual([7, true]);
  await recorder().stop();
  await phone.stream(2);
  const [flagged, partial] = await phone.samplesOf(id);
  expect(flagged).toMatchObject({ second: 0, spo2: 97, signalOk: false });
  expect(partial).toEqual({
    second: 1,
    spo2: 97,
    pr: null,
    pi: 0.07,
    rrp: 15,
    rrpConfidence: 'high',
    pvi: 12,
    pviConfidence: 'low',
    signalOk: true,
  });
  expect(await saved()).toMatchObject({
    sampleCount: 7,
    seconds: 7,
    summary: { spo2: { count: 6 }, pr: { count: 5 }, pvi: { count: 5 } },
  });
  expect([display.keptOn, (await secondsStored()).length]).toEqual([false, 7]);
});

test('too few valid samples, or Discard, leave nothing behind', async () => {
  await phone.record(9, (second) => ({ signalOk: second < 4 }));
  expect(recorder().outcome).toMatchObject({ kind: 'invalid', validCount: 4 });
  await phone.advance(600);
  life.latency = () => 700;
  await start();
  await phone.stream(8);
  await phone.until(recorder().discard());
  await phone.stream(60);
  expect(['sessions', 'recordings', 'readings'].flatMap((table) => phone.query(`SELECT * FROM ${table}`))).toEqual([]);
});

test('a double press does the thing once', async () => {
  await start();
  await Promise.all([recorder().start(), recorder().stop()]);
  await phone.stream(5);
  await Promise.all([recorder().stop(), recorder().stop()]);
  await recorder().start();
  expect([recorder().phase, phone.query('SELECT seconds FROM sessions')]).toEqual(['idle', [{ seconds: 5 }]]);
});

test.each([
  ['set back', () => (phone.time.wallBase -= HOUR), upTo(10)],
  ['in a new zone', () => (phone.time.utcOffset = 780), upTo(10)],
  ['set forward, or asleep', () => (phone.time.wallBase += 200_000), [...upTo(5), ...upTo(5, 205)]],
])('a clock %s does not bend the session', async (_, change, expected) => {
  await start();
  const { startedAt } = recorder().session;
  await phone.stream(5);
  change();
  await phone.stream(5);
  expect(await stopAndList()).toEqual(expected);
  expect(await saved()).toMatchObject({ startedAt, utcOffset: 0, seconds: expected.at(-1) + 1 });
});

test('a reading from before a sleep is not shown, even if a clock that was set back hides the sleep', async () => {
  phone.sensor.send(RESTING);
  await phone.advance(2999);
  expect(phone.state('live').reading).not.toBeNull();
  phone.setForeground(false);
  phone.time.wallBase += 60_000 - HOUR;
  phone.setForeground(true);
  expect(phone.state('live').reading).toBeNull();
});

test('a disconnect clears Live and offers to save; on return the same session goes on, with a gap', async () => {
  await start();
  await phone.stream(5, { spo2: 80 });
  bluetooth.leave(phone.sensor);
  expect([recorder().phase, phone.state('live').reading, phone.state('alarms').alarms]).toEqual([
    'interrupted',
    null,
    [],
  ]);
  await phone.advance(60_000);
  bluetooth.comeBack(phone.sensor);
  await phone.advance(5000);
  await phone.stream(2);
  expect(recorder().phase).toBe('recording');
  expect(await stopAndList()).toEqual([...upTo(5), 70, 71]);
});

test('a killed session is offered until it is answered, and goes to the profile that made it', async () => {
  const other = await phone.state('profiles').add({ name: 'Alex' });
  await start();
  await phone.stream(230, (second) => ({ signalOk: second < 200 }));
  await phone.relaunch();
  await expect(phone.commands.switchProfile(other)).rejects.toThrow('Save or discard');
  await expect(phone.commands.deleteProfile(phone.profileId)).rejects.toThrow('Save or discard');
  await phone.relaunch();
  expect(recorder()).toMatchObject({ phase: 'ended', because: 'killed', session: { seconds: 200 } });
  expect(await stopAndList()).toEqual(upTo(200));
  expect(await saved()).toMatchObject({ profileId: phone.profileId, seconds: 200 });
});

test.each([
  ['spot', 4, 'invalid'],
  ['recovery', 30, 'killed'],
])('a killed %s session of %d seconds is discarded, and that is told', async (type, seconds, kind) => {
  await phone.stream(1);
  await start(type);
  await phone.stream(seconds);
  await phone.relaunch();
  await phone.advance(5000);
  expect(recorder()).toMatchObject({ phase: 'idle', outcome: { type, kind } });
  expect(storedCount()).toBe(0);
});

test('a full disk is shown at once, and nothing is dropped', async () => {
  disk.full = true;
  await start();
  await phone.stream(1);
  expect(recorder().problem).toMatch(/storage is full/);
  await phone.stream(1200);
  disk.full = false;
  await phone.stream(4);
  expect([recorder().problem, storedCount()]).toEqual([null, 1205]);

  disk.full = true;
  await phone.stream(3);
  await recorder().stop();
  expect(recorder()).toMatchObject({
    phase: 'ended',
    because: 'unsaved',
    problem: expect.stringMatching(/storage is full/),
  });
  disk.full = false;
  await phone.advance(6000);
  expect([recorder().outcome.kind, (await saved()).sampleCount, await secondsStored()]).toEqual([
    'saved',
    1208,
    upTo(1208),
  ]);
});

test.each(['Stop', 'a kill'])('a disk that fills up early in a recording costs nothing before %s', async (end) => {
  await phone.until(phone.database.erasing.resume());
  await start();
  await phone.stream(60);
  disk.fill();
  await phone.stream(1800);
  expect(recorder().problem).toBeNull();
  if (end === 'a kill') await phone.relaunch();
  expect(await stopAndList()).toEqual(upTo(1860));
});

test('the drive is made to write at least once a minute, and after a save', async () => {
  const flushes = () => disk.statements.filter(({ sql }) => /wal_checkpoint/.test(sql)).length;
  await start();
  for (let minute = 0; minute < 3; minute++) {
    disk.statements = [];
    await phone.stream(60);
    expect(flushes()).toBeGreaterThan(0);
  }
  disk.statements = [];
  await stopAndList();
  expect(flushes()).toBe(1);
});

test.each(['number = 1000', 'at = at + 1', 'flags = 0', 'spo2 = 71', 'pi = NULL', "pr = 'x'", 'recording = 9'])(
  'a stored reading that was damaged to %s costs only itself, and the offer says so',
  async (damage) => {
    await start();
    await phone.stream(30);
    phone.kill();
    disk.open(DATABASE).exec(`PRAGMA foreign_keys = OFF; UPDATE readings SET ${damage} WHERE number = 12`);
    await phone.launch();
    expect(describeRecorder(recorder(), 'Sam')).toMatch(/Part of it is damaged/);
    expect(await stopAndList()).toEqual([...upTo(12), ...upTo(17, 13)]);
    expect((await saved()).summary.spo2.min).toBe(97);
  },
);

test('Bluetooth that is off is named, and not the finger', async () => {
  phone = await createPhone().setUp({ model: 'basic' });
  await start();
  await phone.stream(5);
  bluetooth.setPower(false);
  await phone.advance(1000);
  expect(describeRecorder(recorder(), 'Sam')).toMatch(/^Bluetooth is off\. Turn it on/);
  bluetooth.leave(phone.sensor);
  bluetooth.setPower(true);
  await phone.advance(1000);
  expect(describeRecorder(recorder(), 'Sam')).toMatch(/^The sensor disconnected\. Save/);

  phone.setForeground(false);
  bluetooth.permitted = false;
  phone.setForeground(true);
  await phone.advance(1000);
  expect(describeRecorder(recorder(), 'Sam')).toMatch(/may not use Bluetooth/);
});

test('a Discard that cannot be written leaves the recording there to be saved', async () => {
  await start();
  await phone.stream(5);
  disk.full = true;
  await phone.stream(2);
  await expect(recorder().discard()).rejects.toThrow(/disk is full/);
  disk.full = false;
  await phone.advance(2000);
  await phone.relaunch();
  expect(await stopAndList()).toEqual(upTo(7));
});

test('a save that is being tried again waits while Discard is asked', async () => {
  await start();
  await phone.stream(5);
  disk.full = true;
  await recorder().stop();
  const release = recorder().holdSave();
  disk.full = false;
  await phone.advance(20_000);
  expect([recorder().phase, await saved()]).toEqual(['ended', null]);
  release();
  await phone.advance(0);
  expect(await saved()).toMatchObject({ sampleCount: 5 });
});

test.each([
  ['basic', 'turnedOff'],
  ['extended', 'disconnected'],
])('the offer says what became of a %s sensor', async (model, because) => {
  phone = await createPhone().setUp({ model });
  await start();
  await phone.stream(5);
  bluetooth.leave(phone.sensor);
  expect(recorder().because).toBe(because);
  bluetooth.comeBack(phone.sensor);
  await phone.advance(5000);
  await phone.stream(1);
  await phone.advance(20_000);
  expect(recorder()).toMatchObject({ phase: 'interrupted', because: 'silent' });
});

test('a recording locks the profile and the sensor', async () => {
  const other = await phone.state('profiles').add({ name: 'Alex' });
  await start();
  await phone.stream(1);
  await expect(phone.commands.switchProfile(other)).rejects.toThrow('Stop the recording');
  await expect(phone.commands.deleteProfile(phone.profileId)).rejects.toThrow('Save or discard');
  await expect(phone.commands.forgetSensor()).rejects.toThrow('Stop the recording');
  await expect(phone.commands.pairSensor('another')).rejects.toThrow('Stop the recording');
});

test('the notice of a saved session goes with the session, and with a change of profile', async () => {
  await phone.commands.deleteSession(await phone.record(5));
  expect(recorder().outcome).toBeNull();
  await phone.record(5);
  await phone.commands.switchProfile(await phone.state('profiles').add({ name: 'Alex' }));
  expect(recorder().outcome).toBeNull();
});

test('a threshold applies at once, to its own profile only', async () => {
  const other = await phone.state('profiles').add({ name: 'Alex' });
  await phone.stream(1);
  await phone.state('thresholds').save(phone.profileId, 'pr', { low: 70, high: 90, enabled: true });
  expect(phone.state('alarms').alarms).toMatchObject([{ value: 64, side: 'low', limit: 70 }]);
  await phone.commands.switchProfile(other);
  expect(phone.state('alarms').alarms).toEqual([]);
});
