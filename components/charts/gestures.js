import { Gesture } from 'react-native-gesture-handler';
import { areTapsPaused } from '../useTapGuard';

const SIDEWAYS = 6;
const UPRIGHT = 12;

/** For a GestureDetector, so that a browser still scrolls the page. */
export const TOUCH_ACTION = 'pan-y';

export const tapGesture = (onTap) =>
  Gesture.Tap()
    .runOnJS(true)
    .maxDistance(UPRIGHT)
    .maxDuration(10_000)
    .onEnd(({ x }, finished) => finished && !areTapsPaused() && onTap(x));

/** One finger that moves sideways. One that moves up or down is left to the page. Its callbacks are worklets. */
export const sidewaysGesture = () =>
  Gesture.Pan().maxPointers(1).activeOffsetX([-SIDEWAYS, SIDEWAYS]).failOffsetY([-UPRIGHT, UPRIGHT]);
