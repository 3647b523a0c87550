import { fitTicks, placeLabels } from './labels';
import { boxPath, dotsPath, linePath, pathPast, strokesOf } from './paths';
import { valueScale } from './valueScale';

const MIN_GAP_WIDTH = 1.5;
const DOT_ROOM = 4;

/** Where the plot lies across a chart. It is the same for every measure, so that charts line up. */
export const plotEdges = (width, fontSize) => ({ left: Math.round(fontSize * 2.9) + 7, right: width - DOT_ROOM });

/** Between a chart's seconds or days and its pixels. */
export function xScale({ first, last }, { left, right }) {
  const perUnit = (right - left) / Math.max(1, last - first);
  const origin = first === last ? (left + right) / 2 : left;
  return {
    toX: (x) => Math.round((origin + (x - first) * perUnit) * 10) / 10,
    xAt: (pixel) => Math.max(first, Math.min(last, Math.round(first + (pixel - origin) / perUnit))),
  };
}

function drawLine(tone, strokes, dotted) {
  const dots = dotsPath(dotted ? strokes : strokes.filter((points) => points.length === 2));
  return { tone, strokes, path: linePath(strokes), dots };
}

/**
 * Gives a chart (see chartData.js) its size: all that is drawn, as paths and placed labels.
 * `measure` is a parameter or the like; `limit` and `band` are `{ low, high }`, and may be left out.
 */
export function layOutChart({ chart, measure, limit, band, width, height, fontSize }) {
  const { left, right } = plotEdges(width, fontSize);
  const { toX, xAt } = xScale(chart, { left, right });
  const spans = chart.spans ?? [];
  const top = Math.round(fontSize * (spans.length > 0 ? 1.6 : 0.7));
  const bottom = Math.round(height - fontSize * 2);
  const scale = valueScale({ chart, measure, limit, band, top, bottom, fontSize });
  const { toY, ticks = [], limits = [], breaks = [] } = scale ?? {};

  const reach = chart.reach ? { left: toX(chart.reach.from), right: toX(chart.reach.to - 1) } : { left, right };

  function edgesOf({ from, to }) {
    const [start, end] = [Math.max(reach.left, toX(from - 0.5)), Math.min(reach.right, toX(to - 0.5))];
    const extra = Math.max(0, MIN_GAP_WIDTH - (end - start)) / 2;
    return [start - extra, end + extra];
  }
  const shade = (parts) => parts.map((part) => boxPath(...edgesOf(part), top, bottom)).join('');
  const across = (rows) => rows.map(({ y }) => `M${left} ${y}H${right}`).join('');

  const room = { left: 0, right: width, fontSize };
  const xLabels = fitTicks(chart, toX, room);
  const spanLabels = spans.map(({ from, to, label }) => ({ at: toX((from + to - 1) / 2), label }));
  const lines = Object.entries(chart.lines)
    .filter(([, runs]) => scale && runs.length > 0)
    .map(([tone, runs]) => drawLine(tone, strokesOf(runs, toX, toY), chart.dotted && tone === 'good'));
  const good = lines.find(({ tone }) => tone === 'good')?.strokes ?? [];

  return {
    fontSize,
    width,
    height,
    plot: { left, right, top, bottom },
    reach,
    toX,
    xAt,
    toY,
    dotted: chart.dotted,
    // A line of many columns is drawn thin, or it would be a solid band.
    isDense: chart.last - chart.first > right - left,
    grid: across(ticks),
    axis: `M${left} ${top}${breaks.map((y) => `V${y - 5}l-4 2.5l8 5l-4 2.5`).join('')}V${bottom}`,
    gaps: shade(chart.gaps),
    highlights: shade(spans),
    band: band && scale ? boxPath(left, right, toY(band.high) - 1, toY(band.low) + 1) : '',
    limitLines: across(limits),
    lines,
    pastLimits: chart.dotted ? '' : limits.map((one) => pathPast(good, one)).join(''),
    xLabels,
    yLabels: [...ticks.filter(({ label }) => label), ...limits],
    spanLabels: placeLabels(spanLabels, { ...room, left }) ?? [],
  };
}
