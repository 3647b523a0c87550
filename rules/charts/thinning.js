import { mapParameters } from '../parameters';
import { forEachValue, sliceTrack } from '../samples/track';
import { countSamples } from '../summariser';

// A line is thinned to columns. The array holds each column's lowest value, highest value and number of values in
// turn, so that a short dip and a short gap both show. An empty column holds nothing or null.
//
// An *excerpt* is a session's samples from second `from` to just before `to`, thinned:
// `{ from, to, columnSeconds, validCount, series }`. For each parameter, `series` has the columns of the values that
// count (`good`) and of the low-confidence ones (`low`). Columns begin at multiples of `columnSeconds`, so they keep
// their shape while a chart is moved. The *overview* is the excerpt of a whole session.

export const MAX_COLUMNS = 320;
export const COLUMN_SIZE = 3;

export function columnWidthFor(span) {
  let width = 1;
  while (span > width * MAX_COLUMNS) width *= 2;
  return width;
}

export function widenColumn(columns, index, lowest, highest, count) {
  const at = index * COLUMN_SIZE;
  if (columns[at] == null || lowest < columns[at]) columns[at] = lowest;
  if (columns[at + 1] == null || highest > columns[at + 1]) columns[at + 1] = highest;
  columns[at + 2] = (columns[at + 2] ?? 0) + count;
}

export function excerptOf(track, { from, to }) {
  const columnSeconds = columnWidthFor(to - from);
  const first = Math.floor(from / columnSeconds);
  const lineOf = (parameter, grade) => {
    const columns = [];
    const add = (second, value) => widenColumn(columns, Math.floor(second / columnSeconds) - first, value, value, 1);
    if (grade === 'good' || parameter.confidence) forEachValue(track, parameter, grade, add, from, to);
    return columns;
  };
  const series = mapParameters((parameter) => ({ good: lineOf(parameter, 'good'), low: lineOf(parameter, 'low') }));
  return { from, to, columnSeconds, validCount: countSamples(sliceTrack(track, from, to)).validCount, series };
}

export const hasLowConfidence = ({ series }, { key }) => series[key].low.length > 0;

export const hasLine = (excerpt, parameter) =>
  excerpt.series[parameter.key].good.length > 0 || hasLowConfidence(excerpt, parameter);
