import { runsOf } from './thinning';
import { dayTicks } from './ticks';

const FROM_ZERO = { low: 0, high: 0 };

/** A value as the chart's axis has it. */
export const onAxis = (measure, value) => value / (measure.axis?.per ?? 1);

/** A column for each day, so that a day without data ends a run. */
const lineOf = (days, measure) =>
  runsOf(
    days.map(({ day, value }) => {
      const y = onAxis(measure, value);
      return { from: day, to: day + 1, x: day, lowest: y, highest: y, count: 1 };
    }),
  );

/** A trend as a chart (see chartData.js): a dot for each day, or in a long range a faint line under its weekly average. */
export function trendChart({ days, weekly, firstDay, dayCount }, measure) {
  const [first, last] = [firstDay, firstDay + dayCount - 1];
  const daily = lineOf(days, measure);
  const lines = weekly ? { faint: daily, bold: lineOf(weekly, measure) } : { good: daily };
  const takesIn = measure.ofDay === 'sum' ? FROM_ZERO : null;
  return { first, last, lines, gaps: [], tickSets: dayTicks(first, last), dotted: !weekly, takesIn };
}
