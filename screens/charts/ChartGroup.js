import { createContext, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { TOUCH_ACTION } from '../../components/charts/gestures';
import { useChartSize } from '../../components/charts/useChartSize';
import { plotEdges } from '../../rules/charts/layout';
import { createChartGestures } from './chartGestures';

export const PAUSE_MS = 100;

/** `{ live, jumps, forChart }`: the view and the count of jumps as the UI thread has them, and each chart's gestures. */
export const MotionContext = createContext(null);

/** The charts inside it follow fingers and buttons together and at once, and are drawn again at the first pause. */
export default function ChartGroup({ charts: { store, session }, exact, gap, children }) {
  const { width, fontSize } = useChartSize(0);
  const motion = useMemo(() => {
    const { view, jumps, cursor } = store.getState();
    const shared = { live: makeMutable(view), jumps: makeMutable(jumps), cursor: makeMutable(cursor?.second) };
    return {
      ...shared,
      ...createChartGestures({ store, session, plot: plotEdges(width, fontSize), exact, ...shared }),
    };
  }, [store, session, width, fontSize, exact]);
  const { live, jumps, cursor } = motion;

  useEffect(() => {
    let pause;
    const stop = store.subscribe((now, before) => {
      if (now.cursor !== before.cursor) cursor.set(now.cursor?.second);
      // Otherwise a finger has moved the charts itself, and may be further on by now.
      if (now.jumps !== before.jumps) {
        live.set(now.view);
        jumps.set(now.jumps);
      }
      if (now.view === before.view) return;
      clearTimeout(pause);
      pause = setTimeout(now.redraw, PAUSE_MS);
    });
    return () => {
      clearTimeout(pause);
      stop();
    };
  }, [store, live, jumps, cursor]);

  return (
    <GestureDetector gesture={motion.pinch} touchAction={TOUCH_ACTION}>
      <View collapsable={false} style={{ gap }}>
        <MotionContext value={motion}>{children}</MotionContext>
      </View>
    </GestureDetector>
  );
}
