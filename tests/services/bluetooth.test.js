// The real adapter, against each habit of ble-plx.
import { Platform } from 'react-native';
import { bluetooth } from '../fakes/blePlx';
import { life } from '../fakes/life';
import { WIRE, pc60Frame } from '../fakes/wire';
import { RESTING, createPhone } from '../support/phone';

const { query, start } = WIRE.extended;
let phone;
const sensorState = () => phone.state('sensor');

async function launchWith(sensor, options) {
  phone = createPhone(options);
  phone.sensor = Object.assign(bluetooth.add({ name: 'MightySat', ...sensor }), sensor);
  await phone.launch();
}

async function scan() {
  phone.commands.searchForSensors();
  await phone.advance(1000);
}

afterEach(() => expect(bluetooth.misuse).toEqual([]));

test('no manager is made, and no prompt shown, before Bluetooth is needed', async () => {
  await launchWith();
  phone.setForeground(false);
  phone.setForeground(true);
  await phone.advance(1000);
  expect([bluetooth.manager, bluetooth.prompts]).toEqual([null, []]);
});

test('a scan has no filter, asks for duplicates, and merges sightings with and without a name', async () => {
  await launchWith();
  await scan();
  phone.sensor.rssi = -80;
  await phone.advance(200);
  expect(bluetooth.scanStarts).toMatchObject([{ services: null, options: { scanMode: 2, allowDuplicates: true } }]);
  expect(sensorState().found).toEqual([{ id: phone.sensor.id, name: 'MightySat', model: 'extended', rssi: -80 }]);
});

test('a scan ends with the foreground, and one that was stopped during the prompt never starts', async () => {
  await launchWith();
  phone.commands.searchForSensors();
  sensorState().stopScan();
  await phone.advance(1000);
  expect(bluetooth.scanStarts).toEqual([]);
  await scan();
  phone.setForeground(false);
  expect(bluetooth.held().scans).toBe(0);
});

test('the MightySat is asked until it answers, then started once, on every connection', async () => {
  await launchWith({ subscribeMs: 1500 });
  expect(await phone.pair(phone.sensor)).toBe('connected');
  expect(phone.sensor.written).toEqual([query, query, query, start]);

  Object.assign(phone.sensor, { written: [], subscribeMs: 0 });
  await phone.stream(1);
  bluetooth.leave(phone.sensor);
  bluetooth.comeBack(phone.sensor);
  await phone.advance(1000);
  await phone.stream(5);
  expect(phone.sensor.written).toEqual([query, start]);
});

test('a MightySat that takes only acknowledged writes is started', async () => {
  await launchWith({ writableWithoutResponse: false });
  expect([await phone.pair(phone.sensor), phone.sensor.isStreaming()]).toEqual(['connected', true]);
});

test('where the radio cannot pace the start-up, a timer does', async () => {
  await launchWith({ descriptorIsReadable: false, subscribeMs: 1500 });
  expect(await phone.pair(phone.sensor)).toBe('connected');
  expect(phone.sensor.written).toEqual([query, query, query, start]);
});

test('the firmware is read where it exists, and the battery is reported', async () => {
  await launchWith({ name: 'KS-60FW 1', firmware: '1.2.3' });
  await phone.pair(phone.sensor);
  phone.sensor.notify(pc60Frame(0xf0, 3, [3]));
  await phone.advance(100);
  expect(phone.sensor.written).toEqual([]);
  expect(sensorState()).toMatchObject({ battery: 1, device: { model: 'basic', firmware: '1.2.3' } });
});

test('a peripheral with the right name and the wrong service is refused, and the old sensor is kept', async () => {
  phone = await createPhone().setUp();
  expect(await phone.pair(bluetooth.add({ name: 'PC-60F fake', services: ['180d'] }))).toBe('wrongService');
  await phone.advance(1000);
  expect(sensorState()).toMatchObject({ link: 'connected', device: { id: phone.sensor.id } });
});

test('a discovery that never ends does not hold the link for ever', async () => {
  await launchWith({ discoveryHangs: true });
  expect(await phone.pair(phone.sensor)).toBe('failed');
  await phone.advance(100);
  expect(bluetooth.held()).toMatchObject({ links: 0, disconnectListeners: 0 });
});

test('one loss, however often it is reported, is one retry, and the old link’s leftovers are ignored', async () => {
  phone = await createPhone().setUp();
  const frames = [];
  phone.source.onFrame((frame) => frames.push(frame.spo2));
  phone.sensor.send(RESTING);
  phone.sensor.notify(WIRE.extended.values(RESTING).slice(0, 9));
  bluetooth.connects = [];
  bluetooth.leave(phone.sensor);
  bluetooth.comeBack(phone.sensor);
  await phone.advance(1000);
  phone.sensor.send({ ...RESTING, spo2: 95 });

  expect(frames).toEqual([97, 95]);
  expect(bluetooth.connects).toHaveLength(1);
  expect(bluetooth.held()).toEqual({ scans: 0, links: 1, monitors: 1, disconnectListeners: 1, stateListeners: 1 });
});

test('retries come at once, then back off, and are never more than five seconds apart', async () => {
  phone = await createPhone().setUp();
  await phone.stream(1);
  Object.assign(bluetooth, { failsFast: true, connects: [] });
  const lostAt = phone.time.awake;
  bluetooth.leave(phone.sensor);
  await phone.advance(400_000);

  const times = bluetooth.connects.map(({ at }) => at - lostAt);
  expect(times.slice(0, 5)).toEqual([0, 500, 1500, 3500, 7500]);
  expect(Math.max(...times.map((at, n) => at - (times[n - 1] ?? 0)))).toBeLessThanOrEqual(5000);
  expect(Math.round(times.at(-1) / 10_000)).toBe(30);
  expect(sensorState().link).toBe('lost');
});

test('in the background one connect is left pending, and the start-up needs no timer', async () => {
  await launchWith({ firmware: '1', subscribeMs: 300 });
  await phone.pair(phone.sensor);
  await phone.stream(1);
  phone.source.setNeeded(true);
  phone.setForeground(false);
  bluetooth.connects = [];
  bluetooth.leave(phone.sensor);
  await phone.advance(3_600_000);
  expect(bluetooth.connects.map(({ timeout }) => timeout)).toEqual([undefined]);

  phone.time.appTimersStopped = true;
  bluetooth.comeBack(phone.sensor);
  await phone.advance(1500);
  expect(phone.sensor.isStreaming()).toBe(true);
});

test('the remembered sensor is connected at launch, and a forgotten one is not', async () => {
  phone = await createPhone().setUp();
  await phone.relaunch();
  await phone.advance(1000);
  expect(sensorState().link).toBe('connected');
  await phone.commands.forgetSensor();
  await phone.relaunch();
  await phone.advance(1000);
  expect([sensorState().link, bluetooth.held().links]).toEqual(['idle', 0]);
});

test.each([0, 5, 15, 25, 110, 135])('a link that is closed %d ms into its making leaves nothing open', async (ms) => {
  phone = await createPhone().setUp();
  const { sensor } = sensorState();
  phone.source.disconnect();
  await phone.advance(100);
  life.latency = () => 10;
  phone.source.follow(sensor);
  await phone.advance(ms);
  phone.source.disconnect();
  await phone.advance(30_000);
  expect(bluetooth.held()).toMatchObject({ links: 0, monitors: 0, disconnectListeners: 0 });
  expect(phone.time.appTimerCount()).toBe(0);
});

if (Platform.OS === 'ios') {
  test('a slow answer of "Unknown" does not undo the event that settled the state', async () => {
    await launchWith();
    life.latency = () => 50;
    await scan();
    expect(sensorState()).toMatchObject({ radio: 'on', scan: 'scanning' });
  });

  test('a sensor that iOS no longer knows is scanned for', async () => {
    phone = await createPhone().setUp();
    phone.sensor.knownToPhone = false;
    await phone.relaunch();
    await phone.advance(2000);
    expect([sensorState().link, bluetooth.held().scans]).toEqual(['connected', 0]);
  });
} else {
  test.each([
    [30, ['location']],
    [31, ['scan', 'connect']],
  ])('API %d asks for %j before it scans', async (apiLevel, permissions) => {
    await launchWith({}, { apiLevel });
    bluetooth.permitted = false;
    await scan();
    expect([bluetooth.prompts, sensorState().found.length]).toEqual([[permissions], 1]);
  });

  test('a permission that is given in Settings is noticed on return, with no prompt', async () => {
    phone = await createPhone().setUp();
    bluetooth.permitted = false;
    await phone.relaunch();
    await phone.advance(1000);
    expect(sensorState().radio).toBe('denied');
    phone.setForeground(false);
    bluetooth.permitted = true;
    phone.setForeground(true);
    await phone.advance(1000);
    expect([sensorState().link, bluetooth.prompts]).toEqual(['connected', []]);
  });

  test('location that is off, and a sixth scan in 30 seconds, each say so', async () => {
    await launchWith({}, { apiLevel: 30 });
    bluetooth.locationOn = false;
    await scan();
    expect(sensorState().scan).toBe('locationOff');
    bluetooth.locationOn = true;
    for (let again = 0; again < 6; again++) {
      sensorState().stopScan();
      await scan();
    }
    expect([sensorState().scan, bluetooth.held().scans]).toEqual(['tooOften', 0]);
  });
}
