import { useLayoutEffect, useRef } from 'react';

export const DOUBLE_TAP_MS = 350;

// Touches carry times of their own, but nothing promises that a phone counts those from the same start as this clock.
const isRecent = (at) => performance.now() - at < DOUBLE_TAP_MS;

let pausedAt = -Infinity;

/** To be called when something else may have come under the finger, which the second tap of a double tap would hit. */
export function pauseTaps() {
  pausedAt = performance.now();
}

export const areTapsPaused = () => isRecent(pausedAt);

/**
 * Gives a function that says whether a control should ignore a press: while taps are paused, and just after it has
 * appeared or taken on another `meaning`. One that was pressed and then goes or changes pauses them all, since another
 * may move into its place. A press from a keyboard or a screen reader has no place, and always acts.
 */
export function useTapGuard(meaning) {
  const control = useRef(null);

  useLayoutEffect(() => {
    const shown = { at: performance.now(), wasPressed: false };
    control.current = shown;
    return () => void (shown.wasPressed && pauseTaps());
  }, [meaning]);

  return (event) => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if ((pageX || pageY) && (areTapsPaused() || isRecent(control.current.at))) return true;
    control.current.wasPressed = true;
    return false;
  };
}
