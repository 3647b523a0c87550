import { startTransition, useEffect, useState } from 'react';

/**
 * False until the first frame with this `key` is on screen. What is rendered then gives way to a touch. With
 * `useDeferredValue` that work begins at once, and in a browser holds up the frame.
 */
export function useAfterPaint(key = true) {
  const [painted, setPainted] = useState(null);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(key)));
    return () => cancelAnimationFrame(frame);
  }, [key]);
  return painted === key;
}
