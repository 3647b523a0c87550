import { startTransition, useEffect, useState } from 'react';

/**
 * False until the first frame is on screen. What is rendered then gives way to a touch. With `useDeferredValue` that
 * work begins at once, and in a browser holds up the frame.
 */
export function useAfterPaint() {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted;
}
