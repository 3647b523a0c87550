// What the charts do that only a phone's build shows: gestures on the UI thread, and a damaged file.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DOUBLE_TAP_MS } from '../../components/useTapGuard';
import { onUiRuntime } from '../fakes/reanimated';
import { disk } from '../fakes/sqliteNative';
import { getLive } from './flows';
import { openStored, samplesOf } from './nights';
import { createPhoneApp, withPhoneApp } from './phoneApp';

withPhoneApp();

const app = createPhoneApp();
// The pulse tells the minute. The plot runs from 42 to 284 points.
const NIGHT = { samples: samplesOf(7200, (second) => ({ pr: 50 + Math.floor(second / 60) })) };

const fire = (id, name, event) => app.perform(() => onUiRuntime(getByGestureTestId(id).handlers[name])(event));
const fingers = (...xs) => ({ allTouches: xs.map((x) => ({ x, y: 0 })) });
const motion = () =>
  Object.assign({}, ...StyleSheet.flatten(screen.getAllByTestId('moving-lines')[1].props.style).transform);
const pulseLine = () => screen.getAllByTestId('line-good')[1].props.d;

async function tapPulse(x) {
  await app.wait(DOUBLE_TAP_MS);
  await app.perform(() => getByGestureTestId('tap-pr').handlers.onEnd({ x }, true));
}

test('a session and its samples are read before all else, and a tag reads no sample and draws no chart', async () => {
  await getLive(app);
  await openStored(app, NIGHT);
  await app.press('Back');
  const readsOfSamples = () => disk.statements.flatMap(({ sql }, place) => (sql.includes('FROM pieces') ? place : []));
  disk.statements = [];
  await app.press(/Night · /);
  const drawing = screen.getByTestId('chart-spo2').props;
  await app.toggle('Morning');
  expect(readsOfSamples()).toEqual([1]);
  expect(screen.getByTestId('chart-spo2').props === drawing).toBe(true);
});

test('a pinch and a pan move the picture on the UI thread, and a pause draws it again', async () => {
  await getLive(app);
  await openStored(app, NIGHT);
  const whole = pulseLine();

  await fire('pinch', 'onTouchesDown', fingers(143, 183));
  await fire('pinch', 'onTouchesMove', fingers(83, 243));
  await fire('pinch', 'onTouchesUp', fingers(83));
  expect(screen.getByTestId('chart-span').props.children).toBe('30\u00a0min');
  expect([pulseLine(), Math.round(motion().scaleX)]).toEqual([whole, 4]);
  await app.wait(150);
  const zoomed = pulseLine();
  expect(zoomed).not.toBe(whole);
  expect(motion()).toEqual({ translateX: 0, scaleX: 1 });

  await fire('drag-pr', 'onBegin', { x: 284 });
  await fire('drag-pr', 'onUpdate', { x: 163 });
  expect([pulseLine(), Math.round(motion().translateX)]).toEqual([zoomed, -121]);
  await fire('drag-pr', 'onFinalize', {});
  await app.wait(150);

  await tapPulse(164);
  app.shows('readout-pr', /125 bpm/);
  await fire('drag-pr', 'onBegin', { x: 170 });
  await fire('drag-pr', 'onUpdate', { x: 284 });
  await app.wait(20);
  app.shows('readout-pr', /139 bpm/);
  expect(motion()).toEqual({ translateX: 0, scaleX: 1 });
});

test('a jump is drawn at its own zoom from the first frame, and a cancelled pinch lets go', async () => {
  await getLive(app);
  await openStored(app, NIGHT);
  await app.press(/^Min 50/);
  expect(motion()).toEqual({ translateX: 0, scaleX: 1 });

  await fire('pinch', 'onTouchesDown', fingers(143, 183));
  await fire('pinch', 'onTouchesCancelled', fingers());
  await fire('drag-pr', 'onBegin', { x: 284 });
  await fire('drag-pr', 'onUpdate', { x: 163 });
  expect(Math.round(motion().translateX)).toBe(-121);
});

test('a damaged half hour is named and is a gap, and the rest of the night is there', async () => {
  await getLive(app);
  await openStored(app, NIGHT);
  app.has('gaps', 0);
  await app.press('Back');
  disk.open('demo.db').exec('UPDATE pieces SET bytes = zeroblob(length(bytes)) WHERE position = 1');

  await app.press(/Night · /);
  app.sees(/^The samples of 11:20:00.PM – 11:50:00.PM are damaged/);
  app.shows('series-pr', /Min50Average109\.5Max169/);
  expect(
    app
      .pathOf('gaps')
      .match(/[\d.]+/g)
      .filter((_, at) => at === 0 || at === 2)
      .map(Math.round),
  ).toEqual([102, 164]);
  app.has('gaps', 5);
  await tapPulse(130);
  app.shows('readout-pr', /damaged$/);
});

test('a session whose samples cannot be read keeps its figures, and can be read again', async () => {
  await getLive(app);
  await openStored(app, NIGHT);
  await app.press('Back');
  const db = disk.open('demo.db').exec('ALTER TABLE pieces RENAME TO out_of_reach');

  await app.press(/Night · /);
  app.sees('Could not read the charts');
  app.sees('169');
  db.exec('ALTER TABLE out_of_reach RENAME TO pieces');
  await app.press('Try again');
  app.has('chart-pr', 1);
});
