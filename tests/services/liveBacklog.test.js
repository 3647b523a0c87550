import { bluetooth } from '../fakes/blePlx';
import { RESTING, createPhone } from '../support/phone';
import { MINUTE, recorderOf } from '../support/recording';

let phone;
let shown;
const { start, sleep, stopAndList } = recorderOf(() => phone);

const send = (change) => phone.sensor.send({ ...RESTING, ...change });
const current = () => phone.state('live').reading;

beforeEach(async () => {
  phone = await createPhone().setUp();
  await start();
  shown = [];
  phone.stores.live.subscribe(({ reading }) => reading && shown.push(reading));
});

test.each([
  ['at once', 1, 1000, 0],
  ['in parts', 1, 40, 4000],
  ['a reading at a time', 1, 1, 310],
  ['from a fast sensor', 4, 100, 2000],
])('a backlog that comes %s is recorded, but is not shown as current', async (_, perSecond, partSize, apartMs) => {
  const periodMs = 1000 / perSecond;
  let measuredAt = phone.time.awake;
  async function sendNext(change) {
    await phone.advance(Math.max(0, measuredAt - phone.time.awake));
    send(change);
    measuredAt += periodMs;
  }
  for (let n = 0; n < 40; n++) await sendNext();
  await sleep(2 * MINUTE);
  const onAlarm = jest.fn();
  phone.stores.alarms.subscribe(onAlarm);

  // Until a few more have come, the first cannot be told from a reading that is on time.
  for (let n = 1; phone.time.awake - measuredAt > 4000; n++) {
    await sendNext({ spo2: n > 3 ? 80 : 97 });
    if (n % partSize === 0) await phone.advance(apartMs);
  }
  expect(shown.filter(({ spo2 }) => spo2 === 80)).toEqual([]);
  expect(onAlarm).not.toHaveBeenCalled();

  const caughtUpAt = phone.time.awake + 1000;
  while (measuredAt < caughtUpAt) await sendNext({ spo2: 95 });
  expect(current().spo2).toBe(95);
  const seconds = await stopAndList();
  expect(seconds.length).toBe(seconds.at(-1) + 1);
});

test('after a backlog that lost readings, values are back within three seconds', async () => {
  await phone.stream(10);
  await sleep(MINUTE);
  for (let n = 0; n < 20; n++) send();
  expect(current()).toBeNull();
  await phone.advance(1000);
  await phone.stream(3, { spo2: 95 });
  expect(current().spo2).toBe(95);
});

test.each([250, 1000, 2000])('after a pause, each reading of one every %d ms shows, jitter or not', async (ms) => {
  for (let n = 0; n < 80; n++) {
    send();
    await phone.advance(n === 40 ? 12_000 : ms * (n % 2 ? 1.5 : 0.5));
  }
  expect(shown).toHaveLength(80);
});

test('a new link has no backlog', async () => {
  await phone.stream(10);
  bluetooth.leave(phone.sensor);
  await phone.advance(MINUTE);
  bluetooth.comeBack(phone.sensor);
  await phone.advance(5000);
  for (const spo2 of [96, 95, 94]) send({ spo2 });
  expect(current().spo2).toBe(94);
});
