import { roundTo } from './parameters';
import { MAX_COLUMNS, widenColumn } from './thinning';
import { formatDayAndMonth, formatElapsed, formatMonthAndYear } from './time';

// A chart is `{ span, ticks, lines }`. Along x it runs from 0 to `span`; each tick is `{ x, label }`. A line is
// `{ tone, runs }`, a run is an unbroken stretch of columns, and a column is `{ x, lowest, highest }`.

const DAY_MS = 86_400_000;
const TIME_STEPS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10_800, 21_600, 43_200];

const multiples = (step, from, to) =>
  Array.from({ length: Math.floor(roundTo((to - from) / step, 6)) + 1 }, (_, i) => roundTo(from + i * step, 6));

/** The unbroken runs of thinned columns. `xOf` places a column by its index. */
function toRuns(columns, xOf) {
  const runs = [];
  for (let at = 0; at < columns.length; at += 2) {
    if (columns[at] == null) continue;
    if (columns[at - 2] == null) runs.push([]);
    runs.at(-1).push({ x: xOf(at / 2), lowest: columns[at], highest: columns[at + 1] });
  }
  return runs;
}

export function sessionChart({ columnSeconds, series }, key, seconds, maxTicks) {
  const xOf = (index) => Math.min(seconds, (index + 0.5) * columnSeconds);
  const step = TIME_STEPS.find((size) => seconds / size < maxTicks) ?? TIME_STEPS.at(-1);
  const label = (x) => (step >= 3600 ? `${x / 3600} h` : formatElapsed(x));
  return {
    span: seconds,
    ticks: multiples(step, 0, seconds).map((x) => ({ x, label: label(x) })),
    lines: ['low', 'good'].map((tone) => ({ tone, runs: toRuns(series[key][tone], xOf) })),
  };
}

export function trendChart({ days, firstDay, dayCount }, maxTicks) {
  const span = dayCount - 1;
  const step = Math.ceil(span / (maxTicks - 1));
  const format = step > 45 ? formatMonthAndYear : formatDayAndMonth;
  const columnDays = Math.ceil(dayCount / MAX_COLUMNS);
  const columns = [];
  for (const { day, value } of days) widenColumn(columns, Math.floor((day - firstDay) / columnDays), value, value);
  return {
    span,
    ticks: multiples(step, span % step, span).map((x) => ({ x, label: format((firstDay + x) * DAY_MS) })),
    lines: [{ tone: 'good', runs: toRuns(columns, (index) => index * columnDays) }],
    markEveryColumn: dayCount <= 31,
  };
}

/** A value axis with round ticks that holds the lines and the given limits. */
export function valueAxis({ lines }, { range, chartSpan }, limits) {
  let min = Math.min(...limits);
  let max = Math.max(...limits);
  for (const { lowest, highest } of lines.flatMap(({ runs }) => runs.flat())) {
    min = Math.min(min, lowest);
    max = Math.max(max, highest);
  }
  const padding = Math.max(0, chartSpan - (max - min)) / 2;
  max = Math.min(range[1], max + padding);
  min = Math.max(range[0], Math.min(min, max - chartSpan));

  const rough = (max - min) / 5;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = [1, 2, 5, 10].map((factor) => factor * magnitude).find((size) => size >= rough);
  const from = Math.floor(roundTo(min / step, 6)) * step;
  const to = Math.ceil(roundTo(max / step, 6)) * step;
  return { from, to, ticks: multiples(step, from, to) };
}

/** An SVG path through each column's lowest and highest value, lifted between runs. */
export function linePath(runs, toX, toY) {
  let path = '';
  for (const run of runs) {
    let previous = run[0].highest;
    run.forEach(({ x, lowest, highest }, i) => {
      const [near, far] = previous - lowest < highest - previous ? [lowest, highest] : [highest, lowest];
      path += `${i === 0 ? 'M' : 'L'}${toX(x)} ${toY(near)}${far === near ? '' : `V${toY(far)}`}`;
      previous = far;
    });
  }
  return path;
}
