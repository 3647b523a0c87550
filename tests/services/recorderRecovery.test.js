import { bluetooth } from '../fakes/blePlx';
import { healthStore } from '../fakes/healthStore';
import { display } from '../fakes/keepAwake';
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
