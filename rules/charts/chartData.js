import { COLUMN_SIZE, columnWidthFor, widenColumn } from './thinning';
import { dayTicks, sessionTicks } from './ticks';

// What a chart shows, with no size yet: `{ first, last, lines, gaps, tickSets }`. Along x it runs from `first` to
// `last`, in seconds or days. `lines` maps a tone to its runs, a run is an unbroken list of columns, and a column is
// `{ x, lowest, highest }`. A gap is `{ from, to }`. With `dotted`, each column is marked. `spans`, if there are any,
// are parts of x to point out, each `{ from, to, label }`.

const MAX_DOTTED_DAYS = 31;

/** Adds what lies between `from` and `to` to the chart. A column that lacks a value ends its run. */
function trace(chart, source, tones, { from, to }) {
  const { width } = source;
  const firstIndex = Math.floor(source.from / width);
  const openRuns = {};
  const names = Object.keys(tones);
  for (let index = Math.floor(from / width); index * width < to; index++) {
    const at = (index - firstIndex) * COLUMN_SIZE;
    const whole = Math.min(source.to, (index + 1) * width) - Math.max(source.from, index * width);
    const start = Math.max(from, index * width);
    const end = Math.min(to, (index + 1) * width);
    let missing = whole;
    for (const tone of names) {
      const columns = tones[tone];
      const count = columns[at + 2] ?? 0;
      if (count > 0) {
        if (!openRuns[tone]) chart.lines[tone].push((openRuns[tone] = []));
        openRuns[tone].push({ x: (start + end - 1) / 2, lowest: columns[at], highest: columns[at + 1] });
      }
      if (count < whole) openRuns[tone] = null;
      missing -= count;
    }
    if (missing === 0) continue;
    const latest = chart.gaps.at(-1);
    if (latest?.to === start) latest.to = end;
    else chart.gaps.push({ from: start, to: end });
  }
}

/** Traces `view` from the first of `excerpts`, and what that does not reach from the others. */
function traceExcerpts(chart, key, { from, to }, [excerpt, ...others]) {
  if (!excerpt || from >= to) return;
  const within = (second) => Math.max(from, Math.min(to, second));
  const part = { from: within(excerpt.from), to: within(excerpt.to) };
  traceExcerpts(chart, key, { from, to: part.from }, others);
  if (part.from < part.to) trace(chart, { ...excerpt, width: excerpt.columnSeconds }, excerpt.series[key], part);
  traceExcerpts(chart, key, { from: part.to, to }, others);
}

// A session's charts share their view, and so the work of wording its times.
const ticksByView = new WeakMap();

/** One parameter of a session, over the seconds of `view`. */
export function excerptChart(session, key, view, excerpts) {
  const [first, last] = [view.from, view.to - 1];
  if (ticksByView.get(view)?.session !== session)
    ticksByView.set(view, { session, tickSets: sessionTicks(session, first, last) });
  const chart = { first, last, lines: { low: [], good: [] }, gaps: [], tickSets: ticksByView.get(view).tickSets };
  traceExcerpts(chart, key, view, excerpts);
  return chart;
}

export const sessionChart = (session, overview, key) => excerptChart(session, key, overview, [overview]);

export const shadesMissingDays = ({ days, dayCount }) =>
  dayCount > MAX_DOTTED_DAYS && days.at(-1).day - days[0].day >= days.length;

/** `days` are `{ day, value }` in order, with `day` counted from 1970. */
export function trendChart({ days, firstDay, dayCount, isOccasional }) {
  const [first, last] = [firstDay, firstDay + dayCount - 1];
  const dotted = isOccasional || dayCount <= MAX_DOTTED_DAYS;
  const chart = { first, last, lines: { good: [] }, gaps: [], tickSets: dayTicks(first, last), dotted };
  if (days.length === 0) return chart;

  const source = { from: days[0].day, to: days.at(-1).day + 1, width: columnWidthFor(dayCount) };
  const indexOf = (day) => Math.floor(day / source.width) - Math.floor(source.from / source.width);
  const good = [];
  for (const { day, value } of days) widenColumn(good, indexOf(day), value, value, 1);
  trace(chart, source, { good }, source);
  // Between dots, a missing day is plain to see.
  return dotted ? { ...chart, gaps: [] } : chart;
}
