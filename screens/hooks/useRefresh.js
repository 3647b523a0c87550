import { useRef } from 'react';
import { useStores } from '../../state/storesContext';
import { useEffectInView } from './useEffectInView';
import { useStableCallback } from './useStableCallback';

/**
 * Calls `refresh` for each `key`, and again once stored data or today's date has moved, but only while the screen is in
 * view. A `fixed` one is called once for each key, wherever the screen is. `refresh(isWanted)` resolves to whether it
 * worked, and one that did not is called again when the screen comes back. Changes that come while it runs cost one
 * more call in all. None of this renders anything.
 */
export function useRefresh(refresh, key, { fixed = false } = {}) {
  const { revision } = useStores();
  const run = useStableCallback(refresh);
  const latest = useRef(null);

  function watch() {
    if (latest.current?.key !== key) latest.current = { key };
    const job = latest.current;

    job.follow = async () => {
      const stamp = revision.getState().stamp();
      if (job.isRunning || job.stamp === stamp) return;
      job.isRunning = true;
      // The screen that is being left hears of it last, and must first save what was typed there.
      await Promise.resolve();
      job.stamp = (await run(() => latest.current === job)) && stamp;
      job.isRunning = false;
      if (!fixed && stamp !== revision.getState().stamp()) job.follow?.();
    };
    job.follow();
    if (fixed) return undefined;

    const stop = revision.subscribe(job.follow);
    return () => {
      job.follow = null;
      stop();
    };
  }
  useEffectInView(watch, key, { always: fixed });
}
