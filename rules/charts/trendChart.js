import { columnWidthFor, runsOf } from './thinning';
import { dayTicks } from './ticks';

const PIXELS_PER_COLUMN = 2;
const FROM_ZERO = { low: 0, high: 0 };

/** A value as the chart's axis has it. */
export const onAxis = (measure, value) => value / (measure.axis?.per ?? 1);

/** Days as columns (see thinning.js) that are `width` days wide. */
function dayColumns(days, measure, width) {
  const columns = [];
  let column = null;
  for (const { day, value } of days) {
    const y = onAxis(measure, value);
    if (!column || Math.floor(day / width) > Math.floor(column.from / width)) {
      columns.push((column = { from: day, lowest: y, highest: y, mean: 0, count: 0 }));
    }
    column.to = day + 1;
    column.x = (column.from + day) / 2;
    column.lowest = Math.min(column.lowest, y);
    column.highest = Math.max(column.highest, y);
    column.count += 1;
    column.mean += (y - column.mean) / column.count;
  }
  return columns;
}

/**
 * The line of the average, with one point for each column. Over years a column holds many days, and the line breaks
 * only where a whole column is empty.
 */
function averageLine(weekly, measure, width) {
  const points = dayColumns(weekly, measure, width).map(({ from, x, mean }) => {
    const place = Math.floor(from / width);
    return { from: place, to: place + 1, count: 1, x, lowest: mean, mean, highest: mean };
  });
  return runsOf(points);
}

/**
 * A trend as a chart (see chartData.js): a dot for each day, or in a long range a faint line under its weekly average.
 */
export function trendChart({ days, weekly, firstDay, dayCount }, measure) {
  const [first, last] = [firstDay, firstDay + dayCount - 1];
  const width = weekly ? columnWidthFor(dayCount * PIXELS_PER_COLUMN) : 1;
  // Every day without data is a gap.
  const daily = runsOf(dayColumns(days, measure, width), 0);
  const lines = weekly ? { faint: daily, bold: averageLine(weekly, measure, width) } : { good: daily };
  const takesIn = measure.ofDay === 'sum' ? FROM_ZERO : null;
  return { first, last, lines, gaps: [], tickSets: dayTicks(first, last), dotted: !weekly, takesIn };
}
