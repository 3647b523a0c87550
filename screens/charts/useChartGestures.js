import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { dragGesture, tapGesture } from '../../components/charts/gestures';
import { useChartSize } from '../../components/charts/useChartSize';
import { plotEdges, xScale } from '../../rules/charts/layout';
import { holds, spanOf, viewAround } from '../../rules/charts/view';
import { TOUCH } from '../../theme/spacing';

const TWO_FINGER_SLOP = 6;

function createGestures(store, session, plot) {
  const { show, heading, pointAt } = store.getState();
  const shareAt = (pixel) => (pixel - plot.left) / (plot.right - plot.left);
  const scaleOf = ({ from, to }) => xScale({ first: from, last: to - 1 }, plot);

  /** The second under `pixel` stays under it, wherever that goes and whatever the span becomes. */
  function grip(pixel) {
    const view = heading();
    const second = view.from + shareAt(pixel) * spanOf(view);
    return (nowAt, scale = 1) => show(viewAround(session, second, spanOf(view) / scale, shareAt(nowAt)));
  }

  // Two fingers, which may lie on two charts: a pinch gives their spread, and a pan their middle.
  let both = null;
  const activeOfBoth = new Set();
  const ofTwoFingers = (gesture, changeOf) =>
    gesture
      .runOnJS(true)
      .onStart((event) => {
        const pixel = event.focalX ?? event.x;
        if (activeOfBoth.size === 0) both = { move: grip(pixel), pixel, scale: 1 };
        activeOfBoth.add(gesture);
      })
      .onChange((event) => {
        // As one finger lifts, the middle leaps to the other.
        if (event.numberOfPointers !== 2) return;
        Object.assign(both, changeOf(event));
        both.move(both.pixel, both.scale);
      })
      .onFinalize(() => activeOfBoth.delete(gesture));
  const pinch = ofTwoFingers(Gesture.Pinch(), ({ focalX, scaleChange }) => ({
    pixel: focalX,
    scale: both.scale * scaleChange,
  }));
  const slide = ofTwoFingers(
    Gesture.Pan().minPointers(2).averageTouches(true).activeOffsetX([-TWO_FINGER_SLOP, TWO_FINGER_SLOP]),
    ({ x }) => ({ pixel: x }),
  );

  /** One finger moves the cursor. On a zoomed chart it moves the chart, unless it took hold of the cursor. */
  function forChart(key) {
    const point = (pixel) => pointAt(scaleOf(store.getState().view).xAt(pixel), key);
    let move = null;
    const drag = dragGesture()
      .simultaneousWithExternalGesture(pinch, slide)
      .onBegin(({ x }) => {
        const { view, cursor } = store.getState();
        const onCursor = holds(view, cursor?.second) && Math.abs(scaleOf(view).toX(cursor.second) - x) < TOUCH / 2;
        move = onCursor || spanOf(view) === session.seconds ? point : grip(x);
      })
      .onUpdate(({ x }) => {
        if (activeOfBoth.size > 0) move = null;
        move?.(x);
      });
    return Gesture.Race(drag, tapGesture(point));
  }

  return { forAll: Gesture.Simultaneous(pinch, slide), forChart };
}

/** `forAll` goes around a session's charts, and `forChart(key)` around each. */
export function useChartGestures(store, session) {
  const { width, fontSize } = useChartSize(0);
  return useMemo(() => createGestures(store, session, plotEdges(width, fontSize)), [store, session, width, fontSize]);
}
