import { Platform, Vibration } from 'react-native';

const LONGEST_TOUCH_FEEDBACK_MS = 1000;

const lengthOf = (pattern = 400) => [pattern].flat().reduce((total, ms) => total + ms);

/** How many of the vibrations that were asked for are felt on a phone whose touch feedback is turned off. */
export const feltVibrations = () =>
  Vibration.vibrate.mock.calls.filter(
    ([pattern]) => Platform.OS === 'ios' || lengthOf(pattern) > LONGEST_TOUCH_FEEDBACK_MS,
  ).length;
