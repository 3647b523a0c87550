import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Linking, Platform, StyleSheet } from 'react-native';
import { bluetooth } from '../fakes/blePlx';
import { disk } from '../fakes/disk';
import { EventType, foregroundHost } from '../fakes/notifyKit';
import { feltVibrations } from '../fakes/vibrator';
import { EMPTY_HISTORY, FRAME, getLive, onboard, record, stream } from './flows';
import { createPhoneApp, withPhoneApp } from './phoneApp';
import { startTest } from './recoveryFlows';

withPhoneApp();

const app = createPhoneApp();
const onAndroid = Platform.OS === 'android' ? test : test.skip;

test('a test is not held for ever when the screens are rebuilt while its Cancel is being asked', async () => {
  await getLive(app);
  await startTest(app);
  await stream(app, 51, { pr: 120 });
  await app.press('Cancel');
  await stream(app, 12, { pr: 120 });
  await app.rebuildScreens();
  await app.tab('History');
  app.doesNotSee(EMPTY_HISTORY);
  app.has('session-row', 1);
});

test('a test says why it did not start when the recording before it cannot be saved', async () => {
  await getLive(app);
  await app.press('Start Recording');
  await app.press('Recovery Test');
  await stream(app, 5);
  disk.full = true;
  await app.press('Start');
  app.sees(/so the test did not start\. The phone’s storage is full/);
  app.has('countdown', 0);
});

test('the end of a timed reading is felt with touch feedback turned off', async () => {
  await getLive(app);
  await app.press('Timed Reading');
  await stream(app, 5);
  await app.wait(20_000);
  expect(feltVibrations()).toBe(1);
});

test('the result ends above the keyboard on Android, and on iOS keeps the size that was measured', async () => {
  await getLive(app);
  await record(app, [5]);
  await app.press('Note');
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View').props;
  const layout = { x: 0, y: 20, width: 360, height: 460 };
  const endCoordinates = { screenX: 0, screenY: 340, width: 360, height: 300 };
  await app.perform(() => frame().onLayout({ persist() {}, nativeEvent: { layout } }));
  for (const event of ['keyboardWillShow', 'keyboardDidShow'])
    await app.perform(() => DeviceEventEmitter.emit(event, { endCoordinates }));
  expect(StyleSheet.flatten(frame().style).paddingBottom).toBe(Platform.OS === 'android' ? 140 : 0);
  app.offers('Start Recording');
  await app.perform(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
});

test('yesterday’s result does not hide this morning’s values', async () => {
  await getLive(app);
  await record(app, [5]);
  await app.setAppState('background');
  jest.setSystemTime(app.now() + 86_400_000);
  await app.setAppState('active');
  app.has('card-spo2', 1);
});

onAndroid('a tap on the notification leads to Live', async () => {
  await getLive(app);
  await app.press('Start Recording');
  await stream(app, 2);
  app.doesNotSee(/^Keep the screen on/);
  await app.tab('Settings');
  await app.press('Demo');
  await app.perform(() => foregroundHost.emit(EventType.PRESS));
  app.offers('Stop Recording');
  app.has('recording-bar', 0);
});

onAndroid('Live says to keep the screen on when the service cannot start', async () => {
  await getLive(app);
  bluetooth.permitted = false;
  await app.press('Start Recording');
  await stream(app, 6);
  app.sees(/^Keep the screen on/);
  await app.press('Stop Recording');
  app.doesNotSee(/^Keep the screen on/);
});

test('on Android, the offer after a kill leads to the battery setting', async () => {
  await app.launch({ demo: false });
  const sensor = bluetooth.add({ name: 'OxySmart 1234' });
  await onboard(app);
  await app.wait(1000);
  await app.press(/^OxySmart 1234/);
  await app.wait(500);
  await app.press('Start Recording');
  for (let second = 0; second < 6; second++) {
    await app.perform(() => sensor.send(FRAME));
    await app.wait(1000);
  }
  await app.relaunch();
  app.sees(/The app closed during a recording/);
  if (Platform.OS !== 'android') return app.doesNotSee(/Restricted/);
  app.sees(/battery use is not set to Restricted/);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await app.press('Open app settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});
