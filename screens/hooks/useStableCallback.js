import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that always calls the latest `callback`. React 19.2's `useEffectEvent` goes stale inside a `memo`. */
export function useStableCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
