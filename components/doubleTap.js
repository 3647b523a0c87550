export const DOUBLE_TAP = { ms: 500, points: 40 };

let first = null;

/**
 * Whether `event` is the second tap of a double tap that began on another control, or on this one while it meant
 * something else. That tap was not aimed at what now lies under the finger. The times are the touches' own, so a
 * busy thread does not part them. A press from a keyboard or a screen reader has no place, and always acts.
 */
export function isStrayTap(event, control, meaning) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x && !y) return false;
  const at = event.timeStamp;
  const isSecond =
    first !== null &&
    Math.abs(at - first.at) < DOUBLE_TAP.ms &&
    Math.hypot(x - first.x, y - first.y) < DOUBLE_TAP.points;
  const isStray = isSecond && (control !== first.control || meaning !== first.meaning);
  first = isStray ? { ...first, at } : { at, x, y, control, meaning };
  return isStray;
}
