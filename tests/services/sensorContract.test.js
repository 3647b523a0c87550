// On both platforms.
// What every SensorSource does, the real one and the stand-in alike.
import { createClock } from '../../services/clock';
import { createBleRadio } from '../../services/sensor/bleRadio';
import { createSensorSource } from '../../services/sensor/sensorSource';
import { createStandInRadio } from '../../services/sensor/standInRadio';
import { bluetooth } from '../fakes/blePlx';
import { WIRE } from '../fakes/wire';
import { RESTING, createWorld } from '../support/phone';

const RIGS = {
  real(clock) {
    const sensors = Object.values(WIRE).map(({ name }) => bluetooth.add({ name }));
    bluetooth.add({ name: 'Kitchen scale' });
    return {
      radio: createBleRadio({ clock }),
      send: (frame) => sensors.forEach((sensor) => sensor.send(frame)),
      setPower: (on) => bluetooth.setPower(on),
      deny: () => Object.assign(bluetooth, { permitted: false, answersPromptWith: false }),
      setInReach: (near) => sensors.forEach((sensor) => (near ? bluetooth.comeBack(sensor) : bluetooth.leave(sensor))),
    };
  },

  'stand-in'(clock) {
    const radio = createStandInRadio({ clock });
    const { play, send } = radio.controls;
    play('silent');
    return {
      radio,
      send,
      setPower: (on) => play(on ? 'silent' : 'bluetoothOff'),
      deny: () => play('denied'),
      setInReach: (near) => play(near ? 'silent' : 'emptyScan'),
    };
  },
};

describe.each(Object.keys(RIGS))('the %s source', (kind) => {
  let time, rig, source, frames;
  const status = () => source.getStatus();

  beforeEach(() => {
    time = createWorld();
    const clock = createClock(time.forApp);
    rig = RIGS[kind](clock);
    source = createSensorSource({ radio: rig.radio, clock });
    frames = [];
    source.onFrame((frame) => frames.push(frame));
  });

  afterEach(async () => {
    source.disconnect();
    source.stopScan();
    await time.advance(100);
    expect(time.appTimerCount()).toBe(0);
    expect(bluetooth.held()).toMatchObject({ scans: 0, links: 0, monitors: 0, disconnectListeners: 0 });
    expect(bluetooth.misuse).toEqual([]);
  });

  async function scan(ms = 1000) {
    source.scan();
    await time.advance(ms);
  }

  async function connect(model, meanwhile) {
    await scan();
    meanwhile?.();
    const outcome = source.connect(status().found.find((sensor) => sensor.model === model).id);
    await time.advance(meanwhile ? 25_000 : 1000);
    return outcome;
  }

  test('lists the two sensors as they are found, and stops after 15 seconds', async () => {
    await scan();
    expect(status()).toMatchObject({
      scan: 'scanning',
      found: [{ model: 'basic', rssi: expect.any(Number) }, { model: 'extended' }],
    });
    await time.advance(13_900);
    expect(status().scan).toBe('scanning');
    await time.advance(200);
    expect([status().scan, status().found.length]).toEqual(['done', 2]);
  });

  test('finds nothing in an empty room', async () => {
    rig.setInReach(false);
    await scan(15_100);
    expect(status()).toMatchObject({ scan: 'done', found: [] });
  });

  test('starts no scan while Bluetooth is off, and starts it when that comes on', async () => {
    rig.setPower(false);
    await scan();
    expect(status()).toMatchObject({ radio: 'off', scan: 'waiting', found: [] });
    expect(bluetooth.scanStarts).toEqual([]);
    rig.setPower(true);
    await time.advance(1000);
    expect(status().found).toHaveLength(2);
  });

  test('reports a denied permission', async () => {
    rig.deny();
    await scan();
    expect(status()).toMatchObject({ radio: 'denied', found: [] });
  });

  test.each(['basic', 'extended'])(
    'connects to the %s model and gives its frames, until told to stop',
    async (model) => {
      expect(await connect(model)).toBe('connected');
      rig.send(RESTING);
      source.disconnect();
      rig.send(RESTING);
      await time.advance(5000);
      expect(frames).toMatchObject([{ t: expect.any(Number), spo2: 97, pr: 64, pi: 3.2, signalOk: true }]);
      expect(status()).toMatchObject({ link: 'idle', sensor: null });
    },
  );

  test('gives up pairing with a sensor that has gone', async () => {
    expect(await connect('basic', () => rig.setInReach(false))).toBe('failed');
    expect(status().link).toBe('idle');
  });

  test('holds one link at a time', async () => {
    await connect('basic');
    await connect('extended');
    rig.send(RESTING);
    expect(frames).toMatchObject([{ pvi: 12 }]);
    expect(status().sensor.model).toBe('extended');
  });

  test.each(['setInReach', 'setPower'])('reports a drop at once, and reconnects (%s)', async (change) => {
    await connect('extended');
    rig[change](false);
    expect(status().link).toBe('reconnecting');
    await time.advance(60_000);
    rig[change](true);
    await time.advance(5000);
    rig.send(RESTING);
    expect([status().link, frames.length]).toEqual(['connected', 1]);
  });

  test('stops trying after five minutes, until asked or brought to the foreground', async () => {
    await connect('basic');
    rig.send(RESTING);
    rig.setInReach(false);
    await time.advance(299_000);
    expect(status().link).toBe('reconnecting');
    await time.advance(20_000);
    rig.setInReach(true);
    await time.advance(20_000);
    expect(status().link).toBe('lost');

    source.setForeground(false);
    source.setForeground(true);
    await time.advance(1000);
    expect(status().link).toBe('connected');
  });

  test('drops a link that is silent for 15 seconds, and makes it again', async () => {
    await connect('basic');
    const links = [];
    source.onStatus(({ link }) => link !== (links.at(-1) ?? 'connected') && links.push(link));
    await time.advance(10_000);
    rig.send(RESTING);
    await time.advance(14_900);
    expect(links).toEqual([]);
    await time.advance(1000);
    expect(links).toEqual(['reconnecting', 'connected']);
  });
});

test('the stand-in sends a frame a second, with a pleth that beats at the pulse rate', async () => {
  const time = createWorld();
  const clock = createClock(time.forApp);
  const radio = createStandInRadio({ clock });
  const source = createSensorSource({ radio, clock });
  const frames = [];
  source.onFrame((frame) => frames.push(frame));
  source.follow(radio.controls.sensors[0]);
  await time.advance(60_000);

  expect(frames.map(({ t }) => t)).toEqual([...Array(60).keys()].map((second) => second * 1000));
  expect(frames[0]).toMatchObject({ rrp: null, pvi: null, signalOk: true });
  const beats = frames
    .flatMap(({ pleth }) => pleth)
    .filter((point, at, all) => point >= 640 && all[at - 1] < 640).length;
  expect(Math.abs(beats - frames.reduce((sum, { pr }) => sum + pr, 0) / 60)).toBeLessThan(1.5);
});
