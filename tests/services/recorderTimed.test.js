import { describeOutcome } from '../../screens/recording/recorderWords';
import { bluetooth } from '../fakes/blePlx';
import { RESTING, createPhone } from '../support/phone';
import { recorderOf, upTo } from '../support/recording';

let phone;
const { recorder, start, saved, secondsStored, stopAndList, sleep } = recorderOf(() => phone);

const NO_FINGER = { signalOk: false };
const pulses = async () => (await saved()).summary.pr;

beforeEach(async () => {
  phone = await createPhone().setUp();
  await start('timed');
  await phone.advance(300);
});

test('it waits for a valid sample, starts there, counts down, saves itself and vibrates', async () => {
  const pressedAt = recorder().session.startedAt;
  await phone.stream(12, NO_FINGER);
  expect(recorder().minuteLeftMs()).toBeNull();
  await phone.stream(20);
  expect([recorder().minuteLeftMs(), phone.vibrations]).toEqual([39_700, 0]);
  await phone.stream(40);
  expect(recorder().outcome).toMatchObject({ kind: 'saved', isTimed: true, cutShort: false });
  expect(await saved()).toMatchObject({ kind: 'reading', type: 'spot', startedAt: pressedAt + 12_000, seconds: 60 });
  expect([await secondsStored(), phone.vibrations]).toEqual([upTo(60), 1]);
});

test('valid samples five seconds apart are one reading', async () => {
  await phone.stream(60, (second) => second >= 20 && second < 24 && NO_FINGER);
  expect(recorder().outcome).toMatchObject({ cutShort: false, seconds: 60 });
});

test.each([
  ['flagged readings', () => phone.stream(5, NO_FINGER)],
  ['silence', () => phone.advance(5000)],
])('a sensor that is handed on, with %s between, never mixes two people', async (_, handOn) => {
  await phone.stream(30, { pr: 60 });
  await handOn();
  await phone.stream(20, { pr: 84 });
  expect(describeOutcome(recorder().outcome)).toMatch(/cut short at 30 s/);
  expect([await pulses(), phone.vibrations]).toMatchObject([{ max: 60, count: 30 }, 1]);
});

test('a backlog is no gap', async () => {
  await phone.stream(20);
  await sleep(12_000);
  for (let n = 0; n < 12; n++) phone.sensor.send(RESTING);
  await phone.stream(30);
  expect([recorder().outcome.cutShort, await secondsStored()]).toEqual([false, upTo(60)]);
});

test('a disconnect offers Save, and once the gap is certain it saves itself', async () => {
  await phone.stream(10);
  bluetooth.leave(phone.sensor);
  await phone.advance(4000);
  expect(recorder().phase).toBe('interrupted');
  await phone.advance(1000);
  expect(recorder().outcome).toMatchObject({ kind: 'saved', cutShort: true, seconds: 10 });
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
