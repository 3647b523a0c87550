import { PARAMETER } from '../parameters';
import { columnWidthFor, columnsOf, gapsOf, runsOf } from './thinning';
import { sessionTicks } from './ticks';
import { spanOf, wholeView } from './view';

// What a chart shows, with no size yet: `{ first, last, lines, gaps, tickSets }`. Along x it runs from `first` to
// `last`, in seconds or days. `lines` maps a tone to its runs, and a run is an unbroken list of columns (see
// thinning.js). A gap is `{ from, to }`. It may also have:
// - `dotted`, to mark each column.
// - `spans`, parts of x to point out, each `{ from, to, label }`.
// - `takesIn`, `{ low, high }`: values that the y axis holds whatever the data.
// - `reach`, `{ from, to }`: how far the lines, gaps and ticks go on beyond what is shown, for a chart that can be
//   moved.

// A night's SpO2 axis always covers this range, so that nights can be compared by eye.
const NIGHT_SPO2 = { low: 85, high: 100 };

/**
 * One parameter of a session, over the seconds of `view`, and in front of an `earlier` track if there is one. A chart
 * that `isWide`, for a page, has twice the detail.
 */
export function sessionChart(session, track, key, view = wholeView(track), { reach = view, earlier, isWide } = {}) {
  const span = spanOf(view) / (isWide ? 2 : 1);
  const width = columnWidthFor(span);
  // No column lies across an edge of the view, so what is shown depends on the view's own seconds alone.
  const parts = [{ from: reach.from, to: view.from }, view, { from: view.to, to: reach.to }];
  const columns = (source, grade) => parts.flatMap((part) => columnsOf(source, PARAMETER[key], grade, part, width));
  const [low, good] = [columns(track, 'low'), columns(track, 'good')];
  return {
    first: view.from,
    last: view.to - 1,
    reach,
    lines: { ...(earlier && { earlier: runsOf(columns(earlier, 'good')) }), low: runsOf(low), good: runsOf(good) },
    gaps: gapsOf([...low, ...good], reach),
    tickSets: sessionTicks(session, span, reach),
    takesIn: session.kind === 'night' && key === 'spo2' ? NIGHT_SPO2 : null,
  };
}
