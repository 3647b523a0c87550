export const DOUBLE_TAP = { ms: 500, points: 40 };

const holds = ({ left, right, top, bottom }, { x, y }) => x >= left && x <= right && y >= top && y <= bottom;

/**
 * Tells a stray tap from a quick one. The second tap of a double tap is stray if it lands on a control that was not in
 * that place when the first one landed: it was not aimed at what has come there since.
 *
 * A control is `{ meaning, box() }`, and its box is null while its screen is not the one on top.
 */
export function createTapJudge() {
  const controls = new Set();
  let first = null;

  const isSecond = ({ at, x, y }) =>
    first !== null &&
    Math.abs(at - first.at) < DOUBLE_TAP.ms &&
    Math.hypot(x - first.x, y - first.y) < DOUBLE_TAP.points;

  function wasThere(control, tap) {
    const then = first.scene.get(control);
    if (!then || then.meaning !== control.meaning) return false;
    if (control === first.control) return true;
    // If the control that was tapped first has gone, as a dialog does, it may have been covering this one.
    return controls.has(first.control) && Boolean(then.box) && holds(then.box, tap);
  }

  return {
    add(control) {
      controls.add(control);
      return () => void controls.delete(control);
    },

    /** A `tap` is `{ at, x, y }`. */
    isStray(control, tap) {
      if (isSecond(tap) && !wasThere(control, tap)) {
        first.at = tap.at;
        return true;
      }
      const scene = new Map([...controls].map((each) => [each, { meaning: each.meaning, box: each.box() }]));
      first = { ...tap, control, scene };
      return false;
    },
  };
}
