// Getting the sensor back, and letting it go: after a reboot or a toggle, in the background, and without timers.
import * as fc from 'fast-check';
import { Platform } from 'react-native';
import { createClock } from '../../services/clock';
import { createBleRadio } from '../../services/sensor/bleRadio';
import { createSensorSource } from '../../services/sensor/sensorSource';
import { bluetooth } from '../fakes/blePlx';
import { WIRE } from '../fakes/wire';
import { RESTING, createWorld } from '../support/phone';

const isAndroid = Platform.OS === 'android';
const NOTHING_HELD = { scans: 0, links: 0, monitors: 0, disconnectListeners: 0 };
let time, source, sensor, events;
const status = () => source.getStatus();

/** A launch with a remembered sensor. */
async function launch({ model = 'basic', before, apiLevel } = {}) {
  time = createWorld({ apiLevel });
  sensor = bluetooth.add({ name: WIRE[model].name });
  before?.();
  const clock = createClock(time.forApp);
  source = createSensorSource({ radio: createBleRadio({ clock }), clock });
  events = [];
  source.onEvent((event) => events.push(event));
  source.follow({ id: sensor.id, name: sensor.name, model });
  await time.advance(1000);
  sensor.send(RESTING);
}

function lock({ timers, screenOff = true }) {
  bluetooth.screenOff = screenOff;
  time.appTimersStopped = !timers;
  source.setForeground(false);
}

function unlock() {
  bluetooth.screenOff = time.appTimersStopped = false;
  source.setForeground(true);
}

async function toggleBluetooth() {
  bluetooth.setPower(false);
  await time.advance(500);
  bluetooth.setPower(true);
}

async function streamsWithin(ms) {
  for (let waited = 0; waited < ms && !sensor.isStreaming(); waited += 100) await time.advance(100);
  return sensor.isStreaming();
}

afterEach(() => {
  expect(bluetooth.misuse).toEqual([]);
  expect(bluetooth.scanStarts.filter(({ error }) => error === 600)).toEqual([]);
});

describe('a sensor whose address the phone has forgotten', () => {
  const forget = () => Object.assign(sensor, { knownToPhone: false });

  test('is connected at launch', async () => {
    await launch({ before: forget });
    expect([status().link, status().scan, bluetooth.held().scans]).toEqual(['connected', 'idle', 0]);
  });

  test('is connected when it is switched on minutes later', async () => {
    await launch({ before: () => bluetooth.leave(forget()) });
    await time.advance(200_000);
    bluetooth.comeBack(sensor);
    expect(await streamsWithin(1000)).toBe(true);
  });

  test('is connected after each of many Bluetooth toggles, which leave the user a search', async () => {
    await launch();
    for (let toggles = 0; toggles < 8; toggles++) {
      await toggleBluetooth();
      await time.advance(1000);
    }
    expect(await streamsWithin(31_000)).toBe(true);
    source.scan();
    await time.advance(1000);
    expect(status().scan).toBe('scanning');
  });

  test('is connected at once when Bluetooth comes on under a search', async () => {
    await launch();
    bluetooth.setPower(false);
    source.scan();
    await time.advance(1000);
    bluetooth.setPower(true);
    expect(await streamsWithin(1000)).toBe(true);
  });

  test('is found with the screen off if it advertises its service', async () => {
    await launch({ before: () => bluetooth.leave(forget()) });
    source.setNeeded(true);
    lock({ timers: false });
    await time.advance(600_000);
    bluetooth.comeBack(Object.assign(sensor, { advertisesService: true }));
    expect(await streamsWithin(1000)).toBe(true);
  });

  if (!isAndroid) return;

  test('is found after a toggle while a recording goes on behind another app, with no timer', async () => {
    await launch();
    source.setNeeded(true);
    lock({ timers: false, screenOff: false });
    await toggleBluetooth();
    expect(await streamsWithin(1000)).toBe(true);
  });

  test('is otherwise found once the screen is on, and a connect is pending until then', async () => {
    await launch();
    source.setNeeded(true);
    lock({ timers: true });
    await toggleBluetooth();
    await time.advance(600_000);
    expect([sensor.isStreaming(), bluetooth.isConnectPending()]).toEqual([false, true]);
    bluetooth.screenOff = false;
    expect(await streamsWithin(25_000)).toBe(true);
  });

  test('needs no scan if its address is a public one', async () => {
    await launch({ model: 'extended', apiLevel: 30, before: () => Object.assign(bluetooth, { locationOn: false }) });
    expect([status().link, bluetooth.held().scans]).toEqual(['connected', 0]);
  });
});

// On iOS timers run whenever Bluetooth has woken the app.
describe.each(isAndroid ? [true, false] : [true])('in the background, with timers running: %s', (timers) => {
  async function recordLocked(model) {
    await launch({ model });
    source.setNeeded(true);
    lock({ timers });
  }

  test.each([4, 300])('a connect is pending after each of %d failures', async (failures) => {
    await recordLocked();
    sensor.connectsToFail = failures;
    bluetooth.leave(sensor);
    bluetooth.comeBack(sensor);
    while (sensor.connectsToFail > 0) {
      await time.advance(50);
      expect(bluetooth.isConnectPending()).toBe(true);
    }
    bluetooth.leave(sensor);
    await time.advance(3_000_000);
    bluetooth.comeBack(sensor);
    expect(await streamsWithin(500)).toBe(true);
  });

  test.each(['query', 'start'])('a MightySat that misses its %s command is sent it again', async (command) => {
    await recordLocked('extended');
    let misses = 3;
    sensor.misses = (hex) => hex === WIRE.extended[command] && misses-- > 0;
    bluetooth.leave(sensor);
    bluetooth.comeBack(sensor);
    expect(await streamsWithin(4000)).toBe(true);
  });

  test.each(['basic', 'extended'])('a new link to a %s sensor that stays silent is made again', async (model) => {
    await recordLocked(model);
    sensor.subscribeMs = 3_600_000;
    bluetooth.leave(sensor);
    bluetooth.comeBack(sensor);
    await time.advance(1000);
    sensor.subscribeMs = 0;
    expect(await streamsWithin(16_000)).toBe(true);
  });

  test('a discovery that hangs is given up, as often as it does', async () => {
    await recordLocked('extended');
    sensor.discoveryHangs = true;
    bluetooth.leave(sensor);
    bluetooth.comeBack(sensor);
    await time.advance(400_000);
    sensor.discoveryHangs = false;
    expect(await streamsWithin(21_000)).toBe(true);
  });

  test('connects that fail the moment they are made are not repeated at full speed', async () => {
    await recordLocked();
    Object.assign(bluetooth, { connectMs: 0, connects: [] });
    sensor.connectsToFail = Infinity;
    bluetooth.leave(sensor);
    bluetooth.comeBack(sensor);
    await time.advance(60_000);
    expect(bluetooth.connects.length).toBeLessThan(130);
    sensor.connectsToFail = 0;
    unlock();
    expect(await streamsWithin(500)).toBe(true);
  });
});

describe('an idle app in the background', () => {
  test.each([
    ['connected', () => {}],
    ['reconnecting', () => bluetooth.leave(sensor)],
    ['searching for its sensor', () => toggleBluetooth().then(() => bluetooth.leave(sensor))],
  ])('holds nothing after it was %s, and takes the sensor again on return', async (_, prepare) => {
    await launch();
    await prepare();
    await time.advance(300);
    lock({ timers: false });
    await time.advance(100);
    bluetooth.comeBack(sensor);
    await toggleBluetooth();
    await time.advance(60_000);
    expect(bluetooth.held()).toMatchObject(NOTHING_HELD);
    expect(time.appTimerCount()).toBe(0);
    unlock();
    expect(await streamsWithin(1000)).toBe(true);
  });

  test('lets go when the recording ends', async () => {
    await launch();
    source.setNeeded(true);
    lock({ timers: false });
    await time.advance(5000);
    expect(sensor.isStreaming()).toBe(true);
    source.setNeeded(false);
    await time.advance(100);
    expect(bluetooth.held()).toMatchObject(NOTHING_HELD);
  });

  test('gives up a pairing that was under way', async () => {
    await launch();
    const other = bluetooth.add({ name: 'MightySat' });
    source.scan();
    await time.advance(1000);
    bluetooth.leave(other);
    const outcome = source.connect(other.id);
    await time.advance(100);
    lock({ timers: false });
    await time.advance(100);
    expect(await outcome).toBe('cancelled');
    expect(bluetooth.held()).toMatchObject(NOTHING_HELD);
  });
});

test('retries go on for as long as a recording waits', async () => {
  await launch();
  source.setNeeded(true);
  bluetooth.leave(sensor);
  await time.advance(3_600_000);
  expect(status().link).toBe('reconnecting');
  source.setNeeded(false);
  await time.advance(15_000);
  expect([status().link, bluetooth.held().links]).toEqual(['lost', 0]);
});

test.each([0, 4000, 14_000])(
  'a phone that slept %d ms after a reading takes its backlog on the same link',
  async (ms) => {
    await launch();
    source.setNeeded(true);
    lock({ timers: true });
    await time.advance(ms);
    const { link } = sensor;
    time.appTimersStopped = true;
    await time.advance(600_000);
    time.appTimersStopped = false;
    await time.advance(350);
    sensor.send(RESTING);
    await time.advance(4000);
    expect(sensor.link).toBe(link);
    expect(status()).toMatchObject({ link: 'connected', silent: false });
  },
);

test('whatever happened, a wanted sensor comes back, an unwanted one is left alone, and the library is used rightly', async () => {
  const STEPS = {
    leave: () => bluetooth.leave(sensor),
    comeBack: () => bluetooth.comeBack(sensor),
    off: () => bluetooth.setPower(false),
    on: () => bluetooth.setPower(true),
    lock: () => lock({ timers: !isAndroid }),
    unlock,
    need: () => source.setNeeded(true),
    needNot: () => source.setNeeded(false),
    refuse: () => Object.assign(sensor, { connectsToFail: 5 }),
    send: () => sensor.send(RESTING),
    search: () => bluetooth.screenOff || source.scan(),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.constantFrom(0, 1, 60, 110, 700, 16_000));
  const history = fc.array(step, { maxLength: 25, size: 'max' });
  const holds = fc.asyncProperty(fc.constantFrom('basic', 'extended'), history, async (model, steps) => {
    await launch({ model });
    for (const [name, ms] of steps) {
      STEPS[name]();
      await time.advance(ms);
    }
    STEPS.on();
    STEPS.comeBack();
    STEPS.needNot();
    STEPS.lock();
    await time.advance(100);
    expect(bluetooth.held()).toMatchObject(NOTHING_HELD);
    unlock();
    expect(await streamsWithin(50_000)).toBe(true);
    expect(bluetooth.misuse).toEqual([]);
    // The user's own searches may be refused.
    bluetooth.scanStarts = [];
  });
  await fc.assert(holds, { seed: 10, numRuns: Number(process.env.RUNS ?? 40) });
});
