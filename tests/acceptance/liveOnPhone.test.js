// What Live, History and dialogs do that only a phone's build shows: the app's state, the native animation and the screen reader.
import { act, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { SHEET_MS } from '../../rules/live/plethTrace';
import { foregroundHost } from '../fakes/notifyKit';
import { addDays, getLive, send, stream } from './flows';
import { createPhoneApp, withPhoneApp } from './phoneApp';
import { startTest } from './recoveryFlows';

withPhoneApp();

const app = createPhoneApp();
const PLETH = Array.from({ length: 50 }, (_, at) => at % 20);

/** The props of every mounted view. Whatever renders gets new ones. */
const propsOnScreen = (isWanted = () => true) =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && isWanted(node.props)).map(({ props }) => props);

function expectUnchanged(before, after) {
  expect(after).toHaveLength(before.length);
  expect(after.filter((props, at) => props !== before[at]).map(({ testID }) => testID)).toEqual([]);
}

test.each([
  ['background', 'Live'],
  ['inactive', 'Live'],
  ['background', 'Settings'],
])('while the app is %s, a recording on %s draws nothing, and keeps every reading', async (state, tab) => {
  await getLive(app, { scenario: 'desaturation' });
  await app.press('Start Recording');
  await app.tab(tab);
  await app.wait(3000);
  await app.setAppState(state);
  await app.wait(500);
  const before = propsOnScreen();
  const frames = jest.spyOn(globalThis, 'requestAnimationFrame');

  for (const [scenario, seconds] of [
    ['desaturation', 20],
    ['disconnect', 2],
    ['steady', 20],
  ]) {
    await app.demo('play', scenario);
    await app.wait(seconds * 1000);
    expectUnchanged(before, propsOnScreen());
  }
  expect(frames).not.toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  frames.mockRestore();

  await app.setAppState('active');
  app.shows('elapsed', /^0:45$/);
  await app.tab('Live');
  await app.wait(1000);
  app.shows('value-spo2', /^9\d$/);
  await app.press('Stop Recording');
  app.sees(/^Saved: 4[5-7] s/);
});

test('an app that can be seen but is not in front shows no value that would go stale', async () => {
  await getLive(app);
  await send(app, { spo2: 85, pleth: PLETH });
  await app.setAppState('inactive');
  app.shows('value-spo2', /^--$/);
  app.has('alarm-banner', 0);
  app.has('pleth', 0);
  app.doesNotSee(/Put your finger/);
});

test('the native driver moves the pleth, which has no dash, and a redraw renders nothing else', async () => {
  await getLive(app);
  const timing = jest.spyOn(Animated, 'timing');
  await send(app, { pleth: PLETH });
  await app.wait(1000);
  const paths = () => screen.getAllByTestId('pleth').map(({ props }) => props.d);
  const others = () => propsOnScreen(({ testID }) => /^(value|card|connection|recording)/.test(testID));
  const [wave, before] = [paths(), others()];
  await app.demo('send', { pleth: PLETH });
  expect(paths()).not.toEqual(wave);
  expectUnchanged(before, others());
  expect(screen.getAllByTestId('pleth').map(({ props }) => props.strokeDasharray)).toEqual(
    paths().map(() => undefined),
  );

  // One animation for each sheet, however often it is drawn.
  await stream(app, (2 * SHEET_MS) / 1000, { pleth: PLETH });
  expect(timing.mock.calls.length).toBeLessThanOrEqual(4);
  expect(new Set(timing.mock.calls.map(([, { useNativeDriver }]) => useNativeDriver))).toEqual(new Set([true]));
  timing.mockRestore();

  await app.wait(3000);
  screen.getByLabelText('No pulse wave');
});

test('pulse alarms are muted on the Recovery screen, and not on a screen above it', async () => {
  await getLive(app);
  await app.press('Recovery Test');
  await send(app, { pr: 160 });
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  await app.press('Demo');
  await send(app, { pr: 160, rrp: 40 });
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Pulse 160 beats a minute, above your limit of 120'],
    ['RRp 40 breaths a minute, above your limit of 25'],
  ]);
});

test.each([
  ['a recording', () => app.press('Start Recording')],
  ['a recovery test', () => startTest(app)],
])('%s says to keep the screen on only where Android’s service did not start', async (_, start) => {
  await getLive(app);
  foregroundHost.manifestHasType = false;
  await start();
  await stream(app, 6);
  expect(screen.queryAllByText(/^Keep the screen on/)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('the dimmed screen hides the navigation bar, and leaves one behind that shows it again', async () => {
  const hidden = () => screen.UNSAFE_getAllByType(NavigationBar).map(({ props }) => props.hidden);
  await getLive(app);
  await app.press('Start Recording');
  await app.press('Dim the screen');
  expect(hidden()).toEqual([false, true]);
  await app.press('Brighten the screen');
  expect(hidden()).toEqual([false]);
});

test('a layout event for a row of History that is gone does not throw', async () => {
  await getLive(app);
  await addDays(app, [1, 2, 3]);
  await app.tab('History');
  let cell = screen.getAllByTestId('session-row').at(-1);
  while (cell.type !== 'View' || cell.props.style?.position !== 'absolute') cell = cell.parent;
  const { onLayout } = cell.props;
  await app.press('Tag: Any tag');
  await app.press('Stress');
  app.has('session-row', 0);
  expect(() => act(() => void onLayout({ nativeEvent: { layout: { width: 360, height: 80 } } }))).not.toThrow();
});
