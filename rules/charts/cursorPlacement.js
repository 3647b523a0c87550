import { forEachValue } from '../samples/track';
import { columnWidthFor } from './thinning';
import { spanOf, wholeView } from './view';

// A dip or a peak pulls the cursor to itself only if it stands out by this share of the parameter's `chartSpan`.
const STANDS_OUT = 1 / 4;

/** `{ second, distance }` of the first value that counts and lies furthest from `level`, or null. */
function furthestFrom(level, track, parameter, { from, to }) {
  let best = null;
  function consider(second, value) {
    const distance = Math.abs(value - level);
    if (best === null || distance > best.distance) best = { second, distance };
  }
  forEachValue(track, parameter, 'good', consider, from, to);
  return best;
}

/** The first second at which a parameter has the lowest (`figure` is 'min') or the highest ('max') of its `figures`. */
export const secondOfExtreme = (track, parameter, figures, figure) =>
  furthestFrom(figures[figure === 'min' ? 'max' : 'min'], track, parameter, wholeView(track))?.second ?? null;

/**
 * Where a touch on `second` puts the cursor. A column holds many seconds, and stands for the one that lies furthest
 * from the `average`. A finger is wider than a column, so a dip or a peak within `slack` seconds draws the cursor to
 * itself.
 */
export function touchedSecond(track, parameter, { view, second, slack, average }) {
  const extremeIn = (from, to) =>
    furthestFrom(average, track, parameter, { from: Math.max(view.from, from), to: Math.min(view.to, to) });
  const width = columnWidthFor(spanOf(view));
  const start = second - (second % width);
  const own = extremeIn(start, start + width) ?? { second, distance: 0 };
  const near = extremeIn(second - slack, second + slack + 1);
  return near?.distance >= own.distance + parameter.chartSpan * STANDS_OUT ? near.second : own.second;
}
