import { describeRecorder } from '../../screens/recording/recorderWords';
import { bluetooth } from '../fakes/blePlx';
import { RESTING, createPhone } from '../support/phone';
import { HOUR, MINUTE, recorderOf, upTo } from '../support/recording';

let phone;
const { recorder, start, saved, samples, secondsStored, stopAndList, sleep } = recorderOf(() => phone);

const NO_FINGER = { signalOk: false };
const OTHER_FINGER = { spo2: 88 };

async function sendBacklog(count, change = () => ({})) {
  for (let n = 0; n < count; n++) {
    phone.sensor.send({ ...RESTING, ...change(n) });
    if (n % 50 === 49) await phone.advance(20);
  }
}

async function awayFor(ms) {
  bluetooth.leave(phone.sensor);
  await phone.advance(ms);
  bluetooth.comeBack(phone.sensor);
  await phone.advance(5000);
}

/** Each passes `seconds` with no valid sample. */
const BREAKS = {
  'no finger': (seconds) => phone.stream(seconds, NO_FINGER),
  'no link': (seconds) => awayFor(seconds * 1000 - 5000),
  'a silent link': (seconds) => phone.advance(seconds * 1000),
  'a silent link while the phone sleeps': (seconds) => sleep(seconds * 1000),
  'a clock set forward': async (seconds) => (phone.time.wallBase += seconds * 1000),

  async 'no finger, then no link'(seconds) {
    await phone.stream(120, NO_FINGER);
    await awayFor((seconds - 125) * 1000);
  },

  async 'no link while the phone dozes'(seconds) {
    phone.dozes = true;
    phone.setForeground(false);
    await awayFor(seconds * 1000 - 5000);
  },
};

beforeEach(async () => {
  phone = await createPhone().setUp();
  await start();
});

describe.each(Object.keys(BREAKS))('%s', (cause) => {
  test('for under five minutes leaves a gap', async () => {
    await phone.stream(60);
    await BREAKS[cause](290);
    await phone.stream(30);
    expect(recorder().phase).toBe('recording');
    expect((await stopAndList()).slice(-25)).toEqual(upTo(25, 355));
  });

  test('for longer ends the recording at its last valid sample, and the next finger does not join it', async () => {
    await phone.stream(60);
    await BREAKS[cause](310);
    await phone.stream(20, OTHER_FINGER);
    expect(describeRecorder(recorder(), 'Sam')).toMatch(/none came for 5 minutes\. Save it for Sam\?$/);
    await expect(recorder().start()).rejects.toThrow('Save or discard the open recording first.');
    expect(await stopAndList()).toEqual(upTo(60));
    expect(await saved()).toMatchObject({ seconds: 60, sampleCount: 60, summary: { spo2: { min: 97 } } });
  });
});

test.each([
  ['no finger', () => phone.stream(301, NO_FINGER)],
  ['no link', () => Promise.resolve(bluetooth.leave(phone.sensor)).then(() => phone.advance(300_000))],
  ['a silent link, once no backlog can come', () => phone.advance(316_000)],
])('it ends by itself with %s', async (_, pass) => {
  await phone.stream(10);
  await pass();
  expect(recorder()).toMatchObject({ phase: 'ended', because: 'break' });
});

test.each([
  ['Stop', () => phone.until(recorder().stop())],
  ['a kill', () => phone.relaunch().then(() => phone.until(recorder().stop()))],
])('%s before the break has been judged does not let the next finger in', async (_, end) => {
  await phone.stream(60);
  await sleep(3 * HOUR);
  await phone.stream(8, OTHER_FINGER);
  expect(recorder().phase).toBe('recording');
  await end();
  expect(await secondsStored()).toEqual(upTo(60));
});

test('a recording that spans ten minutes waits an hour', async () => {
  await phone.stream(600);
  await awayFor(59 * MINUTE);
  await phone.stream(10);
  expect(recorder().phase).toBe('recording');
  await awayFor(HOUR);
  expect(describeRecorder(recorder(), 'Sam')).toMatch(/60 minutes/);
  expect(await stopAndList()).toHaveLength(610);
});

test('flagged samples do not count towards those ten minutes', async () => {
  await phone.stream(599);
  await phone.stream(302, NO_FINGER);
  expect(recorder().because).toBe('break');
  await stopAndList();
  expect(await saved()).toMatchObject({ seconds: 599 });
});

test.each([
  [60, 70],
  [61, 10],
])('Stop after %d flagged seconds saves %d in all', async (flagged, seconds) => {
  await phone.stream(10);
  await phone.stream(flagged, NO_FINGER);
  expect(await stopAndList()).toEqual(upTo(seconds));
});

test('a break with too little before it is not offered, and says why', async () => {
  await phone.stream(4);
  await phone.stream(302, NO_FINGER);
  expect(recorder()).toMatchObject({ phase: 'idle', outcome: { kind: 'invalid', validCount: 4 } });
});

describe('a phone that wakes after twenty minutes', () => {
  beforeEach(async () => {
    await phone.stream(60);
    phone.setForeground(false);
    await sleep(20 * MINUTE - 500);
    phone.setForeground(true);
    await phone.advance(400);
  });

  test('takes its backlog in first, even one in parts that begins with no finger', async () => {
    await sendBacklog(100, () => NO_FINGER);
    await phone.advance(10_000);
    await sendBacklog(1110, (n) => ({ pr: 40 + (n % 100) }));
    await phone.stream(30);
    expect(await stopAndList()).toEqual(upTo(1300));
    expect((await samples())[700].pr).toBe(80);
  });

  test('ends at a break that lies within the backlog', async () => {
    await sendBacklog(1200, (n) => (n >= 500 ? OTHER_FINGER : n >= 100 && NO_FINGER));
    await phone.stream(3, OTHER_FINGER);
    expect(recorder().because).toBe('break');
    expect(await stopAndList()).toEqual(upTo(160));
  });

  test('leaves out readings that do not fill the break, on disk too', async () => {
    await sendBacklog(100, () => OTHER_FINGER);
    await phone.stream(20, OTHER_FINGER);
    expect(recorder().because).toBe('break');
    await phone.relaunch();
    expect(await stopAndList()).toEqual(upTo(60));
  });

  test('ends when no backlog comes', async () => {
    await phone.advance(3000);
    expect(recorder().because).toBe('break');
  });
});

describe('at 24 hours', () => {
  /** Makes it long, and then keeps it going with a reading every 50 minutes. */
  async function runUntil(second) {
    await phone.stream(600);
    for (let left; (left = second * 1000 - recorder().elapsedMs()) > 0;) {
      phone.sensor.send(RESTING);
      await sleep(Math.min(left, 50 * MINUTE));
    }
  }

  test.each([true, false])('it stops and saves itself (foreground: %s)', async (foreground) => {
    phone.setForeground(foreground);
    await runUntil(86_370);
    await phone.stream(32);
    expect(recorder()).toMatchObject({ phase: 'idle', outcome: { kind: 'saved', atLimit: true, seconds: 86_400 } });
    expect((await secondsStored()).slice(-30)).toEqual(upTo(30, 86_370));
  });

  test('it waits for the answer while Discard is asked', async () => {
    await runUntil(86_370);
    const release = recorder().holdSave();
    await phone.stream(60);
    expect([recorder().because, await saved()]).toEqual(['asked', null]);
    release();
    await phone.advance(0);
    expect(recorder().outcome).toMatchObject({ kind: 'saved', atLimit: true, seconds: 86_400 });
  });
});

test('a clock that is set forward while there is no link ends the recording within a minute', async () => {
  await phone.stream(10);
  bluetooth.leave(phone.sensor);
  await phone.advance(1000);
  phone.time.wallBase += 300_000;
  await phone.advance(60_000);
  expect(recorder()).toMatchObject({ phase: 'ended', because: 'break' });
});
