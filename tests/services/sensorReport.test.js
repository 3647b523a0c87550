import * as fc from 'fast-check';
import Share from 'react-native-share';
import { withScratchFolder } from '../../tools/node/scratch';
import { playTrace } from '../../tools/replay/playTrace';
import { readTrace } from '../../tools/replay/readTrace';
import { bluetooth } from '../fakes/blePlx';
import { readFile } from '../fakes/fileSystem';
import { disk } from '../fakes/sqliteNative';
import { WIRE } from '../fakes/wire';
import { RESTING, createPhone } from '../support/phone';

const SERIAL = '774411';
const NAMES = [`PC-60F_SN${SERIAL}`, `OxySmart ${SERIAL}`, `Kim’s MightySat ${SERIAL}`];
let phone;

async function report(withRaw) {
  await phone.until(phone.state('sensorReport').share({ app: '1.0.0', system: 'test', withRaw }));
  return String(readFile(Share.open.mock.lastCall[0].url));
}

const logOf = async () => (await report(false)).replace(/\d{4}-[\d-]+T[\d:.]+Z/g, 'TIME');

async function replay(text) {
  phone.kill();
  const { samples } = await withScratchFolder((folder) => playTrace(readTrace(text), folder));
  return samples.map(({ t, ...values }) => values);
}

function watchLive() {
  const shown = [];
  phone.stores.live.subscribe(({ reading }, before) => reading && reading !== before.reading && shown.push(reading));
  return shown;
}

async function drop(ms) {
  bluetooth.leave(phone.sensor);
  await phone.advance(ms);
  bluetooth.comeBack(phone.sensor);
  while (!phone.sensor.isStreaming()) await phone.advance(50);
}

test('with raw data, a replay gives the values that Live showed, through drops and split frames', async () => {
  const second = fc.record({
    spo2: fc.integer({ min: 80, max: 100 }),
    pr: fc.integer({ min: 40, max: 200 }),
    cut: fc.integer({ min: 1, max: 11 }),
    awayMs: fc.option(fc.constantFrom(0, 3000, 17_000), { freq: 2 }),
  });
  const seconds = fc.array(second, { minLength: 5, maxLength: 6 });
  const holds = fc.asyncProperty(fc.constantFrom(...NAMES), seconds, async (name, readings) => {
    phone = await createPhone().setUp({ name });
    const shown = watchLive();
    for (const { cut, awayMs, ...values } of readings) {
      const bytes = phone.sensor.wire.values({ ...RESTING, ...values });
      phone.sensor.notify(bytes.slice(0, cut));
      phone.sensor.notify(bytes.slice(cut));
      await phone.advance(1000);
      if (awayMs === null) continue;
      // Halves that come on two links are no frame.
      phone.sensor.notify(bytes.slice(0, cut));
      await drop(awayMs);
      phone.sensor.notify(bytes.slice(cut));
    }
    const text = await report(true);
    expect(text).not.toMatch(new RegExp(`${SERIAL}|Kim|Sam`));
    expect(shown).toHaveLength(readings.length);
    expect(await replay(text)).toEqual(shown);
  });
  await fc.assert(holds, { seed: 10, numRuns: 12 });
});

test('raw data is the two minutes up to the last notification, and is never written', async () => {
  phone = await createPhone().setUp({ model: 'basic' });
  const shown = watchLive();
  await phone.stream(400, (second) => ({ pr: 40 + (second % 150) }));
  bluetooth.leave(phone.sensor);
  await phone.advance(600_000);
  const text = await report(true);
  await phone.relaunch();
  expect(await report(true)).not.toMatch(/hex/);
  expect(await replay(text)).toEqual(shown.slice(-121));
});

test('raw data does not pass to the next profile', async () => {
  phone = await createPhone().setUp();
  await phone.stream(3);
  const id = await phone.until(phone.state('profiles').add({ name: 'Alex', healthSync: false }));
  await phone.until(phone.commands.switchProfile(id));
  expect(await report(true)).not.toMatch(/hex/);
});

test('without raw data it has each cause, from earlier launches too, and no reading, name or address', async () => {
  phone = createPhone();
  phone.sensor = bluetooth.add({ name: NAMES[0], id: 'C4:7F:51:0A:9B:E2', firmware: 'v7' });
  await phone.launch();
  phone.profileId = await phone.until(phone.state('profiles').add({ name: 'Sam', healthSync: false }));
  await phone.pair(phone.sensor);
  await phone.record(6, { spo2: 93, pr: 177, pi: 6.6 });
  phone.sensor.notify(WIRE.basic.mode('spotCheck', 2));
  phone.sensor.connectsToFail = 3;
  await drop(0);
  await phone.advance(16_000);
  phone.stores.eventLog.note('health write failed', Object.assign(new Error('Sam 177'), { code: 'IO_EXCEPTION' }));
  phone.stores.eventLog.note('health write failed', Object.assign(new Error('Sam'), { code: 'Sam has 177' }));
  await phone.advance(1);
  await phone.relaunch();

  const log = await logOf();
  const expected = [
    'app: 1.0.0',
    'system: test',
    'sensor: Wellue PC-60FW',
    'firmware: v7',
    'TIME launch',
    'link: connected',
    'spotCheck: true',
    'notifications ended: ble 201',
    'connect failed: ble (201, android 133|200, ios 10) \\(3 times',
    'given up: silent',
    'health write failed: IO_EXCEPTION',
    'health write failed: no code',
    'TIME launch',
  ];
  expect(log).toMatch(new RegExp(expected.join('.*'), 's'));
  expect(log).not.toMatch(new RegExp(`${SERIAL}|PC-60F_|C4:7F|Sam|93|177|6\\.6|hex`));
});

test('only the last 500 events are kept, and writing them announces nothing', async () => {
  phone = await createPhone().setUp();
  await phone.advance(100);
  const changed = jest.fn();
  phone.database.onChange(changed);
  for (let event = 1; event <= 700; event++) phone.stores.eventLog.note(`event ${event}`);
  await phone.advance(100);
  const rows = phone.query('SELECT what FROM link_events ORDER BY key');
  expect([rows.length, rows[0].what, rows.at(-1).what]).toEqual([500, 'event 201', 'event 700']);
  expect(changed).not.toHaveBeenCalled();
});

test('events that a full disk refused are in the report, and are written once there is room', async () => {
  phone = await createPhone().setUp();
  await phone.advance(100);
  disk.full = true;
  phone.stores.eventLog.note('while full');
  await phone.advance(100);
  disk.full = false;
  expect(phone.query(`SELECT 1 FROM link_events WHERE what = 'while full'`)).toEqual([]);
  expect(await logOf()).toMatch(/while full/);
  phone.stores.eventLog.note('with room');
  await phone.advance(100);
  await phone.relaunch();
  expect((await logOf()).match(/while full|with room/g)).toEqual(['while full', 'with room']);
});

test('its heading names the sensor that is paired, and each pairing is an event that outlives a launch', async () => {
  phone = await createPhone().setUp({ model: 'basic' });
  const other = Object.assign(bluetooth.add({ name: 'MightySat' }), { connectsToFail: 2 });
  expect(await phone.pair(other)).toBe('failed');
  await phone.stream(3);
  expect(await logOf()).toMatch(/"sensor: Wellue PC-60FW".*TIME pairing Masimo MightySat: failed/s);
  expect(await phone.pair(other)).toBe('connected');
  await phone.advance(100);
  await phone.relaunch();
  expect(await logOf()).toMatch(/"sensor: Masimo MightySat".*MightySat: failed.*MightySat: connected/s);
  await phone.until(phone.commands.forgetSensor());
  expect(await logOf()).toContain('"sensor: none paired"');
});
