import { fitTicks, placeLabels } from './labels';
import { bandPath, boxPath, dotsPath, linePath, outsidePaths } from './paths';
import { valueScale } from './valueScale';

const MIN_GAP_WIDTH = 1.5;
const GAP_HEIGHT = 4;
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

/**
 * Gives a chart (see chartData.js) its size: all that is drawn, as paths and placed labels. `measure` is a parameter or
 * the like. `limit` and the `usual` range are `{ low, high }`, and may be left out. A chart that `isStacked` stands on
 * another of the same width and seconds, and leaves the times to that one.
 */
export function layOutChart({ chart, measure, limit, usual, width, height, fontSize, isStacked }) {
  const { left, right } = plotEdges(width, fontSize);
  const { toX, xAt } = xScale(chart, { left, right });
  const spans = chart.spans ?? [];
  const top = Math.round(fontSize * (spans.length > 0 ? 1.6 : 0.7));
  const bottom = Math.round(height - fontSize * (isStacked ? 0.7 : 2));
  const scale = valueScale({ chart, measure, limit, top, bottom, fontSize });
  const { toY, ticks = [], limits = [], breaks = [] } = scale ?? {};

  const reach = chart.reach ? { left: toX(chart.reach.from), right: toX(chart.reach.to - 1) } : { left, right };

  function edgesOf({ from, to }) {
    const [start, end] = [Math.max(reach.left, toX(from - 0.5)), Math.min(reach.right, toX(to - 0.5))];
    const extra = Math.max(0, MIN_GAP_WIDTH - (end - start)) / 2;
    return [start - extra, end + extra];
  }
  const boxes = (parts, ...heights) => parts.map((part) => boxPath(...edgesOf(part), ...heights)).join('');
  const across = (rows) => rows.map(({ y }) => `M${left} ${y}H${right}`).join('');

  const room = { left: 0, right: width, fontSize };
  const xLabels = fitTicks(chart, toX, room);
  const spanLabels = spans.map(({ from, to, label }) => ({ at: toX((from + to - 1) / 2), label }));

  const pointOf = ({ from, to, x, lowest, mean, highest }) => ({
    x: toX(x),
    y: toY(mean),
    left: toX(from - 0.5),
    right: toX(to - 0.5),
    top: toY(highest),
    bottom: toY(lowest),
  });
  function lineOf([tone, columns]) {
    const runs = columns.map((run) => run.map(pointOf));
    const dots = dotsPath(runs.filter((run) => chart.dotted || run.length === 1).flat());
    return { tone, runs, path: linePath(runs), band: bandPath(runs), dots };
  }
  const lines = Object.entries(chart.lines)
    .filter(([, runs]) => scale && runs.length > 0)
    .map(lineOf);
  const counted = lines.find(({ tone }) => tone === 'good' && !chart.dotted)?.runs ?? [];
  const [low, high] = usual && scale ? [Math.max(usual.low, scale.from), Math.min(usual.high, scale.to)] : [];
  // A usual range that is cut reaches into the axis's break, or it would seem to end at the cut.
  const usualY = (end, cut) => (end !== cut && breaks.find((y) => Math.abs(y - toY(cut)) < fontSize)) || toY(cut);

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
    hasBand: lines.some(({ band }) => band),
    grid: across(ticks),
    axis: `M${left} ${top}${breaks.map((y) => `V${y - 5}l-4 2.5l8 5l-4 2.5`).join('')}V${bottom}`,
    timeGrid: xLabels.map(({ at }) => `M${at} ${top}V${bottom + GAP_HEIGHT}`).join(''),
    gaps: boxes(chart.gaps, bottom, bottom + GAP_HEIGHT),
    spans: boxes(spans, top, bottom),
    usual: low <= high ? boxPath(left, right, usualY(usual.high, high) - 1, usualY(usual.low, low) + 1) : '',
    limitLines: across(limits),
    lines,
    outside: outsidePaths(counted, limits),
    xLabels: isStacked ? [] : xLabels,
    yLabels: [...ticks.filter(({ label }) => label), ...limits],
    spanLabels: placeLabels(spanLabels, { ...room, left }) ?? [],
  };
}
