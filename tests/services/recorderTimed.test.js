import { describeOutcome } from '../../screens/recording/recorderWords';
import { bluetooth } from '../fakes/blePlx';
import { disk } from '../fakes/disk';
import { RESTING, createPhone } from '../support/phone';
import { recorderOf, upTo } from '../support/recording';

let phone;
const { recorder, start, saved, secondsStored, stopAndList, sleep } = recorderOf(() => phone);

const NO_FINGER = { signalOk: false };
const UNSETTLED = { pviConf: 'low' };
const NEITHER = { rrp: null, pvi: null };
const pulses = async () => (await saved()).summary.pr;

/** Starts a reading on a new phone, whose sensor may have sent something `before`. */
async function startOn(model, before) {
  phone = await createPhone().setUp({ model });
  if (before) await phone.stream(1, before);
  await start('timed');
  await phone.advance(300);
}

beforeEach(() => startOn('extended'));

test('it waits for a valid sample, starts there, counts down, saves itself and vibrates', async () => {
  const pressedAt = recorder().session.startedAt;
  await phone.stream(12, NO_FINGER);
  expect(recorder().countsDownTo).toBeNull();
  await phone.stream(20);
  expect([recorder().countsDownTo, phone.vibrations]).toEqual([72, 0]);
  await phone.stream(40);
  expect(recorder().outcome).toMatchObject({ kind: 'saved', cutShort: null });
  expect(await saved()).toMatchObject({ kind: 'reading', type: 'spot', startedAt: pressedAt + 12_000, seconds: 60 });
  expect([await secondsStored(), phone.vibrations]).toEqual([upTo(60), 1]);
});

test('valid samples five seconds apart are one reading', async () => {
  await phone.stream(60, (second) => second >= 20 && second < 24 && NO_FINGER);
  expect(recorder().outcome).toMatchObject({ cutShort: null, seconds: 60 });
});

test.each([
  ['flagged readings', () => phone.stream(5, NO_FINGER)],
  ['silence', () => phone.advance(5000)],
])('a sensor that is handed on, with %s between, never mixes two people', async (_, handOn) => {
  await phone.stream(30, { pr: 60 });
  await handOn();
  await phone.stream(20, { pr: 84 });
  expect(describeOutcome(recorder().outcome)).toMatch(/30 s. Cut short/);
  expect([await pulses(), phone.vibrations]).toMatchObject([{ max: 60, count: 30 }, 1]);
});

test('a backlog is no gap', async () => {
  await phone.stream(20);
  await sleep(12_000);
  for (let n = 0; n < 12; n++) phone.sensor.send(RESTING);
  await phone.stream(30);
  expect([recorder().outcome.cutShort, await secondsStored()]).toEqual([null, upTo(60)]);
});

test('a disconnect offers Save, and once the gap is certain it saves itself', async () => {
  await phone.stream(10);
  bluetooth.leave(phone.sensor);
  await phone.advance(4000);
  expect(recorder().phase).toBe('interrupted');
  await phone.advance(1000);
  expect(recorder().outcome).toMatchObject({ kind: 'saved', cutShort: 'disconnected', seconds: 10 });
});

test('with under five valid samples it saves nothing, and says how many it had', async () => {
  await phone.stream(4);
  await phone.stream(6, NO_FINGER);
  expect(describeOutcome(recorder().outcome)).toMatch(/this one had 4/);
  expect(await saved()).toBeNull();
});

test('it gives up after a minute with no valid sample', async () => {
  await phone.stream(60, NO_FINGER);
  expect(recorder().phase).toBe('recording');
  await phone.stream(1, NO_FINGER);
  expect(recorder().outcome).toMatchObject({ kind: 'invalid', gaveUp: true });
  expect(phone.query('SELECT * FROM recordings')).toEqual([]);
});

test.each([
  ['Stop', async () => {}],
  ['a kill', () => phone.relaunch()],
])('%s keeps it from its first valid sample, and not the next finger', async (_, before) => {
  await phone.stream(3, NO_FINGER);
  await phone.stream(10, { pr: 60 });
  await phone.advance(8000);
  await phone.stream(1, { pr: 84 });
  await before();
  expect([await stopAndList(), (await pulses()).max, phone.vibrations]).toEqual([upTo(10), 60, 0]);
});

describe('the wait for PVI', () => {
  const progress = () => [recorder().isWaitingForPvi, recorder().countsDownTo];

  test('begins with the minute’s end, and ends with the fifteenth sample of high confidence', async () => {
    await phone.stream(59, (second) => second >= 10 && UNSETTLED);
    expect(progress()).toEqual([false, 60]);
    await phone.stream(1, UNSETTLED);
    expect(progress()).toEqual([true, 180]);
    await phone.stream(24, (second) => second < 20 && UNSETTLED);
    expect([recorder().phase, phone.vibrations]).toEqual(['recording', 0]);
    await phone.stream(1);
    expect(await saved()).toMatchObject({ seconds: 85, summary: { pvi: { count: 15 } } });
    expect([progress(), phone.vibrations]).toEqual([[false, null], 1]);
  });

  test.each([
    ['a PC-60FW', 'basic', RESTING, () => NEITHER, 60],
    ['a sensor that has never shown RRp or PVI', 'extended', NEITHER, () => NEITHER, 60],
    ['one that has, before the reading', 'extended', RESTING, () => NEITHER, 180],
    ['one that first does in the last second', 'extended', null, (second) => (second < 59 ? NEITHER : UNSETTLED), 180],
  ])('with %s', async (_, model, before, change, seconds) => {
    await startOn(model, before);
    await phone.stream(seconds, change);
    expect(recorder().outcome).toMatchObject({ kind: 'saved', cutShort: null, seconds, expectsPvi: seconds > 60 });
  });

  test.each([
    ['Finish', async () => {}],
    ['a kill', () => phone.relaunch()],
    ['a finger taken out', () => phone.stream(6, NO_FINGER)],
  ])('is ended by %s with the same seconds, and nothing was cut short', async (_, end) => {
    await startOn('extended', RESTING);
    await phone.stream(70, NEITHER);
    await end();
    expect([await stopAndList(), recorder().outcome.cutShort]).toEqual([upTo(70), null]);
  });
});

describe('a reading that is cut short names the cause', () => {
  const leave = () => bluetooth.leave(phone.sensor);
  const stop = () => phone.until(recorder().stop());
  const wait = (ms) => () => phone.advance(ms);
  const fingerOut = () => phone.stream(6, NO_FINGER);
  const fillDisk = (full) => () => (disk.full = full);

  test.each([
    ['a finger taken out', 20, [fingerOut], 'poorSignal'],
    ['silence', 20, [wait(20_000)], 'silent'],
    ['silence, and then Stop', 20, [wait(8000), stop], 'silent'],
    ['a disconnect, and then Save', 20, [leave, wait(1000), stop], 'disconnected'],
    ['a disconnect in its last seconds', 57, [leave, wait(7000)], 'disconnected'],
    [
      'a link that came back in vain',
      20,
      [leave, () => bluetooth.comeBack(phone.sensor), wait(8000), stop],
      'disconnected',
    ],
    ['Bluetooth turned off', 20, [() => bluetooth.setPower(false), wait(7000)], 'bluetoothOff'],
    ['a kill', 20, [() => phone.relaunch(), stop], 'killed'],
    ['Save after a full disk', 20, [fillDisk(true), fingerOut, fillDisk(false), stop], 'poorSignal'],
    ['but not the user’s own Stop', 20, [() => phone.stream(1, NO_FINGER), stop], null],
  ])('%s', async (_, seconds, steps, cutShort) => {
    await phone.stream(seconds);
    for (const step of steps) await step();
    expect(recorder().outcome).toMatchObject({ kind: 'saved', cutShort });
  });
});

test('a Stop that lands on Start, just after it saved itself, starts nothing', async () => {
  await phone.stream(60);
  await recorder().start('timed');
  await recorder().start('spot');
  expect(recorder()).toMatchObject({ phase: 'idle', outcome: { kind: 'saved' } });
  await phone.advance(600);
  await recorder().start('timed');
  expect(recorder().phase).toBe('recording');
});
