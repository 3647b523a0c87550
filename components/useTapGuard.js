import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useLayoutEffect, useRef } from 'react';
import { createTapJudge } from './doubleTap';

const judge = createTapJudge();

/**
 * Gives a function that says whether a touch on `view` is a stray second tap. It uses the touches' own times, so two
 * quick taps still count as quick when the thread is busy. A press from a keyboard or a screen reader has no place, and
 * always acts.
 */
export function useTapGuard(view, meaning) {
  const screen = useContext(NavigationContext);
  const control = useRef({});

  useLayoutEffect(() => {
    const box = () => (screen?.isFocused() === false ? null : view.current?.getBoundingClientRect());
    return judge.add(Object.assign(control.current, { meaning, box }));
  }, [view, meaning, screen]);

  return (event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    return Boolean(x || y) && judge.isStray(control.current, { at: event.timeStamp, x, y });
  };
}

/** The same for a View that takes its taps through gestures. It gets `viewProps`, and a gesture asks `isStray()`. */
export function useGestureGuard() {
  const view = useRef(null);
  const stray = useRef(false);
  const judgeTouch = useTapGuard(view);

  function onStartShouldSetResponder(event) {
    stray.current = judgeTouch(event);
    return false;
  }

  const isStray = useCallback(() => stray.current, []);
  return { viewProps: { ref: view, collapsable: false, onStartShouldSetResponder }, isStray };
}
