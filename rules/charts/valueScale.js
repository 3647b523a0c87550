import { formatValue } from '../parameters';
import { multiples } from './ticks';

// Heights, in font sizes.
const EDGE_ROW = 1.5;
const LABEL_ROOM = 1.2;
const TICK_ROOM = 1.5;

/** The limits that a value can pass, as `{ side, value }`. No value can be above an SpO2 of 100 or below a PVI of 0. */
export const passableLimits = ({ range }, limit) =>
  [limit?.low > range[0] && 'low', limit?.high < range[1] && 'high']
    .filter(Boolean)
    .map((side) => ({ side, value: limit[side] }));

/** From the lowest to the highest of what is shown, but at least `chartSpan`, and within the valid range. */
function valueSpan({ lines, first, last, takesIn }, { range, chartSpan }) {
  let min = takesIn?.low ?? Infinity;
  let max = takesIn?.high ?? -Infinity;
  for (const runs of Object.values(lines)) {
    for (const run of runs) {
      for (const { x, lowest, highest } of run) {
        if (x < first || x > last) continue;
        if (lowest < min) min = lowest;
        if (highest > max) max = highest;
      }
    }
  }
  if (min > max) return null;
  const padding = Math.max((chartSpan - (max - min)) / 2, (max - min) * 0.04);
  const from = Math.max(range[0], Math.min(min - padding, range[1] - chartSpan));
  return { from, to: Math.min(range[1], Math.max(max + padding, from + chartSpan)) };
}

/** Round values that are at least `least` apart. One tick alone shows no scale, so then two near the ends are used. */
function tickValues({ from, to }, least) {
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const step = [1, 2, 5, 10].map((factor) => factor * magnitude).find((size) => size >= least);
  const values = multiples(step, from, to);
  if (values.length > 1) return values;
  const finer = multiples(magnitude, from, to);
  return finer.at(-1) - finer[0] >= least ? [finer[0], finer.at(-1)] : values;
}

/**
 * The y axis of a plot from `top` to `bottom`. The axis fits the data. A limit outside the data gets a row of its own
 * at the edge, behind a break in the axis. Ticks and limits are `{ y, label, labelY }`; a tick that is too close to a
 * limit has no label. Null if there is nothing to draw.
 */
export function valueScale({ chart, measure, limit, top, bottom, fontSize }) {
  const span = valueSpan(chart, measure);
  if (!span) return null;
  const passable = passableLimits(measure, limit);
  const under = passable.filter(({ value }) => value < span.from);
  const over = passable.filter(({ value }) => value > span.to).reverse();
  const row = fontSize * EDGE_ROW;
  const [ceiling, floor] = [top + over.length * row, bottom - under.length * row];
  const perUnit = (floor - ceiling) / (span.to - span.from);
  const toY = (value) => Math.round((floor - (value - span.from) * perUnit) * 10) / 10;

  function yOfLimit(one) {
    if (under.includes(one)) return bottom - under.indexOf(one) * row;
    return over.includes(one) ? top + over.indexOf(one) * row : toY(one.value);
  }
  const room = fontSize * LABEL_ROOM;
  const limits = passable.map((one) => {
    const y = yOfLimit(one);
    return { ...one, y, labelY: y, label: formatValue(measure, one.value) };
  });
  if (limits.length === 2 && limits[0].y - limits[1].y < room) {
    limits[0].labelY = Math.min(bottom, limits[1].y + room);
    limits[1].labelY = limits[0].labelY - room;
  }

  const leastStep = Math.max((fontSize * TICK_ROOM) / perUnit, (span.to - span.from) / 6);
  const ticks = tickValues(span, leastStep).map((value) => {
    const y = toY(value);
    const isCrowded = limits.some(({ labelY }) => Math.abs(labelY - y) < room);
    return { y, labelY: y, label: isCrowded ? null : String(value) };
  });
  const breaks = [over.length > 0 && ceiling - row / 2, under.length > 0 && floor + row / 2].filter(Boolean);
  return { ...span, toY, ticks, limits, breaks };
}
