import { useEffect, useMemo } from 'react';
import { Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { PAUSE_MS } from './ChartGroup';

function isInSight(view) {
  const box = view?.getBoundingClientRect();
  return !box || (box.bottom > 0 && box.top < Dimensions.get('window').height);
}

/**
 * One chart's copy of the session's `store`. It follows at once while the chart is in sight, or after a jump to one
 * chart, if it is that one. Otherwise it waits until all is still, so a finger pays only for what can be seen.
 * `holder` is a ref to the chart's View.
 */
export function useShownState(store, key, holder) {
  const shown = useMemo(() => createStore(store.getState), [store]);
  useEffect(() => {
    let wait;
    const catchUp = () => shown.setState(store.getState(), true);
    const stop = store.subscribe((now, before) => {
      const isNew = now.drawn !== before.drawn || now.cursor !== before.cursor;
      const target = now.jumps !== before.jumps && now.jumpedTo;
      clearTimeout(wait);
      if (isNew && (target ? target === key : isInSight(holder.current))) catchUp();
      else wait = setTimeout(catchUp, 1.5 * PAUSE_MS);
    });
    catchUp();
    return () => {
      clearTimeout(wait);
      stop();
    };
  }, [store, shown, key, holder]);
  return shown;
}
