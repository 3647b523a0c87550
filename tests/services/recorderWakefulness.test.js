import { Platform } from 'react-native';
import { recordNightInBackground } from '../../tools/soak/backgroundNight';
import { bluetooth } from '../fakes/blePlx';
import { disk } from '../fakes/disk';
import { display } from '../fakes/keepAwake';
import { EventType, foregroundHost } from '../fakes/notifyKit';
import { createPhone } from '../support/phone';
import { HOUR, MINUTE, recorderOf, upTo } from '../support/recording';

let phone;
const { recorder, start, stopAndList } = recorderOf(() => phone);
const service = () => [foregroundHost.running, foregroundHost.pendingRunners];
const onAndroid = Platform.OS === 'android' ? describe : describe.skip;

beforeEach(async () => {
  phone = await createPhone().setUp();
});

afterEach(() => expect(foregroundHost.misuse).toEqual([]));

test.each(['basic', 'extended'])(
  'two hours with no timer on a %s sensor, with drops, missed commands and a break, keep every reading',
  async (model) => {
    const { samples, drops } = await recordNightInBackground(1, { model, frozen: true, seconds: 7200 });
    expect(samples).toBeGreaterThan(5500);
    expect(drops).toBeGreaterThan(2);
  },
);

test('the screen is kept on again when Android rebuilds the Activity', async () => {
  await start();
  await phone.stream(1);
  phone.setForeground(false);
  display.loseActivity();
  display.buildActivity();
  phone.setForeground(true);
  await phone.stream(1);
  expect([display.keptOn, recorder().screenMustStayOn]).toEqual([true, false]);
});

test('a recording that ended with no Activity does not stop the next from keeping the screen on', async () => {
  await start();
  await phone.stream(1);
  display.loseActivity();
  await phone.until(recorder().stop());
  display.buildActivity();
  await phone.stream(1);
  await start();
  await phone.stream(1);
  expect(display.keptOn).toBe(true);
});

onAndroid('the foreground service', () => {
  test.each([
    ['Stop', 'spot', () => recorder().stop()],
    ['Discard', 'spot', () => recorder().discard()],
    ['a break', 'spot', () => phone.stream(301, { signalOk: false })],
    ['the end of a test', 'recovery', () => phone.stream(60)],
  ])('runs, and keeps timers going, until %s', async (_, type, end) => {
    await phone.stream(1);
    expect(service()).toEqual([false, 0]);
    await start(type);
    phone.setForeground(true);
    await phone.stream(6);
    phone.setForeground(false);
    expect([...service(), phone.time.appTimersRun(), recorder().screenMustStayOn]).toEqual([true, 1, true, false]);
    await end();
    await phone.advance(100);
    expect([...service(), phone.time.appTimersRun()]).toEqual([false, 0, false]);
  });

  test('runs on after a break until the readings are stored', async () => {
    await start();
    await phone.stream(6);
    disk.full = true;
    await phone.stream(302, { signalOk: false });
    expect([recorder().because, display.keptOn, ...service()]).toEqual(['break', false, true, 1]);
    disk.full = false;
    await phone.advance(2000);
    expect(service()).toEqual([false, 0]);
  });

  describe('on a phone that runs no timer with the screen off', () => {
    beforeEach(async () => {
      await start();
      await phone.stream(600);
      phone.setForeground(false);
      phone.time.appTimersStopped = true;
      bluetooth.leave(phone.sensor);
      await phone.advance(50 * MINUTE);
    });

    const leftBehind = () => [...foregroundHost.alarms.keys(), ...foregroundHost.shown];

    test('ends by an alarm when the sensor is gone for good', async () => {
      expect(service()).toEqual([true, 1]);
      await phone.advance(20 * MINUTE);
      expect([recorder().because, ...service(), bluetooth.held().links]).toEqual(['break', false, 0, 0]);
      expect(leftBehind()).toEqual([]);
    });

    test.each([
      ['the sensor comes back', () => bluetooth.comeBack(phone.sensor)],
      ['the app is killed and opened again', () => phone.relaunch()],
    ])('leaves no alarm when %s', async (_, happen) => {
      await happen();
      await phone.advance(2000);
      expect(leftBehind()).toEqual([]);
    });

    test('ends when the app is opened, if notifications are refused', async () => {
      foregroundHost.notificationsAllowed = false;
      await phone.advance(3 * HOUR);
      phone.setForeground(true);
      await phone.advance(100);
      expect([recorder().because, ...service()]).toEqual(['break', false, 0]);
    });
  });

  test('stops when the recording is discarded before its runner has begun', async () => {
    await start();
    await phone.advance(10);
    await recorder().discard();
    await phone.advance(10_000);
    expect([...service(), recorder().screenMustStayOn]).toEqual([false, 0, false]);
  });

  test('shows the elapsed time and nothing personal, and tells of a tap', async () => {
    const tapped = jest.fn();
    recorder().onNotificationTap(tapped);
    await start();
    await phone.stream(2);
    const { title, body, android } = foregroundHost.notification;
    expect([title, body]).toEqual(['Recording', 'Tap to open']);
    expect(android).toMatchObject({ showChronometer: true, timestamp: recorder().session.startedAt });
    expect(JSON.stringify(foregroundHost.notification)).not.toContain('Sam');

    await foregroundHost.emit(EventType.DISMISSED);
    await foregroundHost.emit(EventType.PRESS);
    phone.setForeground(false);
    await foregroundHost.emit(EventType.PRESS);
    expect(tapped).toHaveBeenCalledTimes(2);
  });

  test('runs with notifications refused, which are asked for once, and never over a test', async () => {
    foregroundHost.answersPromptWith = false;
    await phone.stream(1);
    await start('recovery');
    await phone.stream(64);
    expect(foregroundHost.prompts).toBe(0);
    await phone.record(5);
    await phone.stream(1);
    await start();
    await phone.stream(1);
    expect([...service(), foregroundHost.prompts, recorder().screenMustStayOn]).toEqual([true, 1, 1, false]);
  });

  test.each([
    ['its type is missing from the manifest', () => (foregroundHost.manifestHasType = false)],
    ['Bluetooth is not permitted', () => (bluetooth.permitted = false)],
    ['the system refuses', () => (foregroundHost.inBackground = () => true)],
  ])('cannot start when %s: the recording goes on, and the screen must stay on', async (_, prevent) => {
    prevent();
    await start();
    await phone.stream(6);
    expect([...service(), recorder().screenMustStayOn, display.keptOn]).toEqual([false, 0, true, true]);
    expect(await stopAndList()).toEqual(upTo(6));
    await phone.advance(100);
    expect(recorder().screenMustStayOn).toBe(false);
  });

  test('is started on return, if the app had left before it could be', async () => {
    await start();
    phone.setForeground(false);
    await phone.stream(3);
    expect(recorder().screenMustStayOn).toBe(true);
    phone.setForeground(true);
    await phone.stream(1);
    expect([...service(), recorder().screenMustStayOn]).toEqual([true, 1, false]);
  });
});
