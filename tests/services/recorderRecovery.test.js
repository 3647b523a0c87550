import { bluetooth } from '../fakes/blePlx';
import { healthStore } from '../fakes/healthStore';
import { display } from '../fakes/keepAwake';
import { life } from '../fakes/life';
import { foregroundHost } from '../fakes/notifyKit';
import { disk } from '../fakes/sqliteNative';
import { RESTING, createPhone } from '../support/phone';
import { recorderOf, upTo } from '../support/recording';

let phone;
const { recorder, start, saved, secondsStored, sleep } = recorderOf(() => phone);

const falling = (second) => ({ pr: 170 - second });

beforeEach(async () => {
  phone = await createPhone().setUp({ healthSync: true });
  await phone.until(phone.state('healthSync').requestAccess());
  await phone.stream(1);
});

test('a recovery test needs a valid pulse to start', async () => {
  await phone.stream(1, { signalOk: false });
  await expect(recorder().start('recovery')).rejects.toThrow('Wait until your pulse shows.');
});

test('it ends with the reading of its last second', async () => {
  await start('recovery');
  await phone.stream(62, falling);
  phone.sensor.send({ ...RESTING, ...falling(62) });
  await phone.advance(0);
  expect(recorder().outcome).toMatchObject({ kind: 'saved', recovery: { peakPr: 170, pr60: 110, drop: 60 } });
  expect(phone.vibrations).toBe(1);
});

test('it runs on through a disconnect, and needs only its two windows', async () => {
  await start('recovery');
  await phone.stream(1, { pr: 170 });
  bluetooth.leave(phone.sensor);
  await phone.advance(50_000);
  expect([recorder().phase, display.keptOn]).toEqual(['recording', true]);
  bluetooth.comeBack(phone.sensor);
  await phone.advance(9000);
  await phone.stream(1, { pr: 131 });
  bluetooth.leave(phone.sensor);
  await phone.advance(3000);
  expect(await saved()).toMatchObject({ type: 'recovery', sampleCount: 2, recovery: { pr60: 131, drop: 39 } });
});

test.each([
  ['at once', 1, 0],
  ['in three parts', 3, 350],
  ['a reading a second', 12, 1000],
  ['slower than they were measured', 4, 5000],
])('it waits for readings that were held up past its end, and come %s', async (_, parts, apartMs) => {
  await start('recovery');
  await phone.stream(55, falling);
  await phone.advance(11_000);
  for (let second = 55; second < 67 + ((parts - 1) * apartMs) / 1000; second++) {
    if (second > 55 && second < 67 && (second - 55) % (12 / parts) === 0) await phone.advance(apartMs);
    phone.sensor.send({ ...RESTING, ...falling(second) });
  }
  await phone.advance(16_000);
  expect(await saved()).toMatchObject({ recovery: { drop: 60 } });
  expect(await secondsStored()).toEqual(upTo(63));
});

test.each(
  [61_900, 62_300, 63_900, 64_000, 64_200, 64_500, 64_600].flatMap((ms) => [
    [ms, true],
    [ms, false],
  ]),
)('a phone that wakes %d ms after Start takes its backlog in first (stayed in front: %s)', async (wakeAt, inFront) => {
  await start('recovery');
  await phone.stream(20, falling);
  phone.setForeground(inFront);
  await sleep(wakeAt - 20_000);
  phone.setForeground(true);
  await phone.advance(400);
  for (let second = 20; second * 1000 <= wakeAt + 400; second++) phone.sensor.send({ ...RESTING, ...falling(second) });
  await phone.stream(20, { pr: 108 });
  expect(recorder().outcome).toMatchObject({ kind: 'saved', recovery: { peakPr: 170, pr60: 110 } });
});

describe('while Cancel is being asked', () => {
  let release;

  beforeEach(async () => {
    await start('recovery');
    await phone.stream(56, falling);
    release = recorder().holdSave();
    await phone.stream(30, (second) => falling(56 + second));
  });

  test('a test that has ended is neither saved nor synced, and a yes removes it', async () => {
    expect([recorder().because, display.keptOn, await saved()]).toEqual(['asked', false, null]);
    await phone.until(recorder().discard());
    release();
    await phone.advance(10_000);
    expect(recorder().outcome).toMatchObject({ type: 'recovery', kind: 'discarded' });
    expect([phone.query('SELECT * FROM sessions'), healthStore.records]).toEqual([[], []]);
  });

  test('a no saves and syncs it, once', async () => {
    release();
    release();
    await phone.advance(10_000);
    expect(await saved()).toMatchObject({ sampleCount: 63, recovery: { drop: 60 }, syncState: 'synced' });
    expect(healthStore.records).toHaveLength(3);
  });

  test('a yes on a full disk still never saves it', async () => {
    disk.full = true;
    await phone.until(recorder().discard());
    release();
    disk.full = false;
    await phone.advance(10_000);
    await phone.relaunch();
    expect([recorder().phase, phone.query('SELECT * FROM sessions')]).toEqual(['idle', []]);
  });
});

describe('begun from a recording', () => {
  const stored = () => phone.query('SELECT type, seconds, peak_pr AS peak, pr60 FROM sessions ORDER BY key');
  const WORKOUT = { type: 'spot', seconds: 10, peak: null, pr60: null };

  beforeEach(async () => {
    await start();
    await phone.stream(10, { pr: 180 });
  });

  test.each([0, 150])('it saves that, and counts from the tap, with %d ms for each native call', async (ms) => {
    life.latency = () => ms;
    const tappedAt = phone.time.forApp.wall();
    recorder().start('recovery');
    await phone.stream(1, falling);
    recorder().start('recovery');
    await phone.stream(9, (second) => falling(second + 1));
    expect(recorder()).toMatchObject({ session: { startedAt: tappedAt }, outcome: { type: 'spot', kind: 'saved' } });
    await phone.stream(60, (second) => falling(second + 10));
    expect(stored()).toEqual([WORKOUT, { type: 'recovery', seconds: 63, peak: 170, pr60: 110 }]);
  });

  test('Android’s service goes on, under the test’s name, in a phone that is locked at once', async () => {
    recorder().start('recovery');
    phone.setForeground(false);
    await phone.stream(7);
    expect([foregroundHost.notification?.title, recorder().screenMustStayOn]).toEqual(['Recovery test', false]);
    await phone.stream(57);
    expect([stored().length, foregroundHost.running, foregroundHost.misuse]).toEqual([2, false, []]);
  });

  test('a link that is lost during the save still lets it end on time', async () => {
    recorder().start('recovery');
    bluetooth.leave(phone.sensor);
    await phone.advance(65_000);
    expect([recorder().outcome, stored()]).toMatchObject([{ type: 'recovery', kind: 'invalid' }, [WORKOUT]]);
  });

  test('if the save fails, the recording is kept, and no test begins then or later', async () => {
    disk.full = true;
    await expect(phone.until(recorder().start('recovery'))).rejects.toThrow(/test did not start.*storage is full/);
    await phone.stream(1);
    await expect(recorder().start('recovery')).rejects.toThrow('Save or discard');
    disk.full = false;
    await phone.stream(5);
    expect([recorder().phase, stored()]).toEqual(['idle', [WORKOUT]]);
  });
});
