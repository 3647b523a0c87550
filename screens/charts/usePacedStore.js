import { useEffect, useMemo } from 'react';
import { createStore } from 'zustand/vanilla';

const SHARPEN_AFTER_MS = 100;
const OFF_SCREEN_AFTER_MS = 300;

/**
 * A copy of a session's view for the chart at `name` among `places`, so that a move of the finger draws only what can
 * be seen, and that once. Finer data waits for the next move or a pause, and so does a chart that is off screen.
 */
export function usePacedStore(store, places, name) {
  const paced = useMemo(() => createStore(store.getState), [store]);
  useEffect(() => {
    let timer;
    function catchUp() {
      clearTimeout(timer);
      paced.setState(store.getState(), true);
    }
    function follow(now, before) {
      const isSeen = places.isInView(name);
      if (isSeen && (now.view !== before.view || now.cursor !== before.cursor)) return catchUp();
      clearTimeout(timer);
      timer = setTimeout(catchUp, isSeen ? SHARPEN_AFTER_MS : OFF_SCREEN_AFTER_MS);
    }
    catchUp();
    const stops = [store.subscribe(follow), places.onScroll(() => places.isInView(name) && catchUp())];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [store, paced, places, name]);
  return paced;
}
