import { startTransition, useEffect, useState } from 'react';

/**
 * `value`, once the frame that it came with is on screen; until then the one before, or `initial`. What is rendered for
 * it gives way to a touch. With `useDeferredValue` that work begins at once, and in a browser holds up the frame.
 */
export function useAfterPaint(value, initial = value) {
  const [shown, setShown] = useState(initial);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setShown(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return shown;
}
