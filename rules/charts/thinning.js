import { figuresOf } from '../samples/track';

// A line is thinned to columns. A column is `{ from, to, x, lowest, mean, highest, count }`, so that a short dip and a
// short gap both show. Columns begin at multiples of their width, so they keep their shape while a chart is moved.

export const MAX_COLUMNS = 320;

/** How many seconds or days a column holds. Two are too few for a band, so ten minutes are still a plain line. */
export function columnWidthFor(span) {
  const width = 2 ** Math.ceil(Math.log2(span / MAX_COLUMNS));
  return width > 2 ? width : 1;
}

/** The columns of a parameter's values whose quality is `grade`, from second `from` to just before `to`. */
export function columnsOf(track, parameter, grade, { from, to }, width) {
  const columns = [];
  if (grade === 'low' && !parameter.confidence) return columns;
  for (let start = from, end; start < to; start = end) {
    end = Math.min(to, start - (start % width) + width);
    const figures = figuresOf(track, parameter, grade, start, end);
    if (!figures) continue;
    const { min, avg, max, count } = figures;
    columns.push({ from: start, to: end, x: (start + end - 1) / 2, lowest: min, mean: avg, highest: max, count });
  }
  return columns;
}

// Real sensors skip a second now and then, so a wide column may lack a tenth of its seconds, up to this many. A gap of
// 20 seconds then shows at any zoom, even if two columns share it, and every gap shows in the plain line.
const MAX_SKIPPED = 9;

const isWhole = ({ from, to }, count, maxSkipped = MAX_SKIPPED) =>
  to - from - count <= Math.min(maxSkipped, Math.ceil((to - from - 1) / 10));

/** The unbroken runs of `columns`. A column that is not whole ends its run. */
export function runsOf(columns, maxSkipped) {
  const runs = [];
  let previous = null;
  for (const column of columns) {
    if (previous?.to === column.from && isWhole(previous, previous.count, maxSkipped)) runs.at(-1).push(column);
    else runs.push([column]);
    previous = column;
  }
  return runs;
}

/** The parts of a range that `columns`, of any grades and in any order, do not fill. Each is `{ from, to }`. */
export function gapsOf(columns, range) {
  const counts = new Map();
  for (const { from, count } of columns) counts.set(from, (counts.get(from) ?? 0) + count);
  const full = columns.filter((column) => isWhole(column, counts.get(column.from))).sort((a, b) => a.from - b.from);
  return [...full, { from: range.to }]
    .map(({ from }, at) => ({ from: full[at - 1]?.to ?? range.from, to: from }))
    .filter(({ from, to }) => from < to);
}

export const hasLowConfidence = (track, parameter) =>
  Boolean(parameter.confidence && figuresOf(track, parameter, 'low'));

export const hasLine = (track, parameter) => figuresOf(track, parameter) !== null || hasLowConfidence(track, parameter);
