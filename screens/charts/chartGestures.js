import { Gesture } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { sidewaysGesture, tapGesture } from '../../components/charts/gestures';
import { xScale } from '../../rules/charts/layout';
import { canZoom, roundView, slideView, spanOf } from '../../rules/charts/view';
import { TOUCH } from '../../theme/spacing';

// How far from a dip a finger may be, in points, and still mean it.
const SLACK = { tap: 10, drag: 3 };

function middleOf([a, b]) {
  'worklet';
  return (a.x + b.x) / 2;
}

function spreadOf([a, b]) {
  'worklet';
  return Math.max(1, Math.hypot(a.x - b.x, a.y - b.y));
}

/**
 * `pinch` goes around a session's charts, and `forChart(parameter)` around each. What moves the charts runs on
 * the UI thread, and so works on shared values: the `live` view, the second of the `cursor`, and the `grip` of the
 * fingers that are down. With `exact`, the cursor is not drawn to a dip.
 */
export function createChartGestures({ store, session, plot, live, cursor, exact }) {
  const { left, right } = plot;
  const { seconds } = session;
  const grip = makeMutable(null);
  const { follow } = store.getState();

  function shareAt(pixel) {
    'worklet';
    return (pixel - left) / (right - left);
  }

  function takeHold(fingers, pixel, spread) {
    'worklet';
    const { from, to } = live.get();
    grip.set({ fingers, second: from + shareAt(pixel) * (to - from), span: to - from, spread });
  }

  /** The second that was taken hold of stays under the fingers, wherever they go and however they spread. */
  function moveTo(pixel, spread) {
    'worklet';
    const held = grip.get();
    const view = slideView(seconds, held.second, (held.span * held.spread) / spread, shareAt(pixel));
    live.set(view);
    scheduleOnRN(follow, roundView(view));
  }

  const letGo = (fingers) => () => {
    'worklet';
    if (grip.get()?.fingers !== fingers) return;
    grip.set(null);
    live.set(roundView(live.get()));
  };

  // Two fingers, which may lie on two charts, zoom and move at once. This goes by the touches themselves, as a pinch's
  // own events ignore fingers that only slide, and in a browser give their middle in other coordinates.
  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .enabled(canZoom(session))
    .onTouchesDown(({ allTouches }) => {
      'worklet';
      if (allTouches.length === 2) takeHold(2, middleOf(allTouches), spreadOf(allTouches));
    })
    .onTouchesMove(({ allTouches }) => {
      'worklet';
      if (allTouches.length === 2 && grip.get()?.fingers === 2) moveTo(middleOf(allTouches), spreadOf(allTouches));
    })
    .onTouchesUp(letGo(2))
    .onTouchesCancelled(letGo(2))
    .onFinalize(letGo(2));

  /** One finger moves the cursor. On a zoomed chart it moves the chart, unless it took hold of the cursor. */
  function forChart(parameter) {
    function point(pixel, slack) {
      const { view, pointAt } = store.getState();
      const second = xScale({ first: view.from, last: view.to - 1 }, plot).xAt(pixel);
      pointAt(parameter, second, exact ? 0 : Math.floor((slack * spanOf(view)) / (right - left)));
    }

    const drag = sidewaysGesture()
      .withTestId(`drag-${parameter.key}`)
      .simultaneousWithExternalGesture(pinch)
      .onBegin(({ x }) => {
        'worklet';
        if (grip.get()?.fingers === 2) return;
        const { from, to } = live.get();
        const cursorShare = ((cursor.get() ?? Infinity) - from) / (to - from - 1);
        const isOnCursor = Math.abs(cursorShare - shareAt(x)) * (right - left) < TOUCH / 2;
        if (isOnCursor || to - from === seconds) grip.set({ fingers: 1, movesCursor: true });
        else takeHold(1, x, 1);
      })
      .onUpdate(({ x }) => {
        'worklet';
        const held = grip.get();
        if (held?.movesCursor) scheduleOnRN(point, x, SLACK.drag);
        else if (held?.fingers === 1) moveTo(x, 1);
      })
      .onFinalize(letGo(1));
    const tap = tapGesture((x) => point(x, SLACK.tap)).withTestId(`tap-${parameter.key}`);
    return Gesture.Race(drag, tap);
  }

  return { pinch, forChart };
}
