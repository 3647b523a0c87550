import { useEffect, useMemo } from 'react';
import { Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { PAUSE_MS } from './ChartGroup';

const FRAME_MS = 16;

function isInSight(view) {
  const box = view?.getBoundingClientRect();
  return !box || (box.bottom > 0 && box.top < Dimensions.get('window').height);
}

/**
 * One chart's copy of the session's `store`. It follows at once while the chart is in sight, or is the one that a jump
 * leads to. Otherwise it waits until all is still, so a finger pays only for what can be seen. `holder` is a ref to the
 * chart's View.
 */
export function useShownState(store, key, holder) {
  const shown = useMemo(() => createStore(store.getState), [store]);
  useEffect(() => {
    let wait;
    const catchUp = () => shown.setState(store.getState(), true);
    const stop = store.subscribe((now, before) => {
      const isNew = now.drawn !== before.drawn || now.cursor !== before.cursor;
      clearTimeout(wait);
      if (isNew && (now.jumpedTo === key || isInSight(holder.current))) catchUp();
      // A jump may scroll this chart into sight.
      else wait = setTimeout(catchUp, isNew && now.jumps !== before.jumps ? FRAME_MS : 1.5 * PAUSE_MS);
    });
    catchUp();
    return () => {
      clearTimeout(wait);
      stop();
    };
  }, [store, shown, key, holder]);
  return shown;
}
