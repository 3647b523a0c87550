import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { dragGesture, tapGesture } from '../../components/charts/gestures';
import { useChartSize } from '../../components/charts/useChartSize';
import { plotEdges, xScale } from '../../rules/charts/layout';
import { holds, spanOf, viewAround } from '../../rules/charts/view';
import { TOUCH } from '../../theme/spacing';

const middleOf = ([a, b]) => (a.x + b.x) / 2;
const spreadOf = ([a, b]) => Math.max(1, Math.hypot(a.x - b.x, a.y - b.y));

function createGestures(store, session, plot) {
  const { show, heading, pointAt } = store.getState();
  const shareAt = (pixel) => (pixel - plot.left) / (plot.right - plot.left);
  const scaleOf = ({ from, to }) => xScale({ first: from, last: to - 1 }, plot);

  let frame;

  /** The second under `pixel` stays under it, wherever that goes and whatever the span becomes. */
  function grip(pixel) {
    const view = heading();
    const second = view.from + shareAt(pixel) * spanOf(view);
    return (nowAt, scale = 1) => {
      // Each finger reports for itself, and some screens more than once a frame.
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(() => show(viewAround(session, second, spanOf(view) / scale, shareAt(nowAt))));
    };
  }

  // Two fingers, which may lie on two charts, zoom and move at once. This goes by the touches themselves, as a pinch's
  // own events ignore fingers that only slide, and in a browser give their middle in other coordinates.
  let held = null;
  const letGo = () => {
    held = null;
  };
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesDown(({ allTouches }) => {
      held = allTouches.length === 2 ? { move: grip(middleOf(allTouches)), spread: spreadOf(allTouches) } : null;
    })
    .onTouchesMove(({ allTouches }) => {
      if (allTouches.length === 2) held?.move(middleOf(allTouches), spreadOf(allTouches) / held.spread);
    })
    .onTouchesUp(letGo)
    .onFinalize(letGo);

  /** One finger moves the cursor. On a zoomed chart it moves the chart, unless it took hold of the cursor. */
  function forChart(key) {
    const point = (pixel) => pointAt(scaleOf(store.getState().view).xAt(pixel), key);
    let move = null;
    const drag = dragGesture()
      .simultaneousWithExternalGesture(pinch)
      .onBegin(({ x }) => {
        const { view, cursor } = store.getState();
        const onCursor = holds(view, cursor?.second) && Math.abs(scaleOf(view).toX(cursor.second) - x) < TOUCH / 2;
        move = onCursor || spanOf(view) === session.seconds ? point : grip(x);
      })
      .onUpdate(({ x }) => {
        if (held) move = null;
        move?.(x);
      });
    return Gesture.Race(drag, tapGesture(point));
  }

  return { forAll: pinch, forChart };
}

/** `forAll` goes around a session's charts, and `forChart(key)` around each. */
export function useChartGestures(store, session) {
  const { width, fontSize } = useChartSize(0);
  return useMemo(() => createGestures(store, session, plotEdges(width, fontSize)), [store, session, width, fontSize]);
}
