import { useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useChartSize } from '../../components/charts/useChartSize';
import { plotEdges } from '../../rules/charts/layout';
import { createChartGestures } from './chartGestures';

const PAUSE_MS = 100;

/**
 * Makes the charts of `store` follow fingers and buttons at once, and has them drawn again at the first pause. Gives the
 * `live` view, and the gestures.
 */
export function useChartMotion({ store, session: { seconds } }, { exact = false } = {}) {
  const { width, fontSize } = useChartSize(0);
  const live = useSharedValue(store.getState().view);
  const cursor = useSharedValue(null);
  const grip = useSharedValue(null);

  useEffect(() => {
    let pause;
    live.set(store.getState().view);
    cursor.set(store.getState().cursor?.second);
    const stop = store.subscribe((now, before) => {
      if (now.cursor !== before.cursor) cursor.set(now.cursor?.second);
      if (now.view === before.view) return;
      // A finger has moved the charts itself, and may be further on by now.
      if (!now.byFinger) live.set(now.view);
      clearTimeout(pause);
      pause = setTimeout(now.redraw, PAUSE_MS);
    });
    return () => {
      clearTimeout(pause);
      stop();
    };
  }, [store, live, cursor]);

  return useMemo(() => {
    const plot = plotEdges(width, fontSize);
    return { live, ...createChartGestures({ store, seconds, plot, live, cursor, grip, exact }) };
  }, [store, seconds, width, fontSize, live, cursor, grip, exact]);
}
