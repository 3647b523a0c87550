// All that a chart draws, from its layout and a palette. A shape is `{ name, d, ...style }` for a path and
// `{ name, text, ...style }` for a label, with SVG's attributes as React spells them. The screen and the printed page
// both draw these, and add nothing.

const PENS = {
  good: { color: 'accent', width: 2 },
  low: { color: 'dim', width: 1 },
  earlier: { color: 'dim', width: 1.5 },
  faint: { color: 'accent', width: 1, opacity: 0.4 },
  bold: { color: 'accent', width: 2.5 },
};
const DENSE_WIDTH = 1.2;
const ROUND = { strokeLinecap: 'round', strokeLinejoin: 'round' };

const drawn = (shapes) => shapes.filter(({ d }) => d !== '');

/** The value axis, with the limits and a band. It stays where it is while the chart is moved. */
export function frameShapes({ plot, fontSize, band, grid, axis, limitLines, yLabels }, colors) {
  return drawn([
    { name: 'band', d: band, fill: colors.accent, fillOpacity: 0.15 },
    { name: 'grid', d: grid, stroke: colors.divider },
    { name: 'axis', d: axis, stroke: colors.dim },
    { name: 'limit-lines', d: limitLines, stroke: colors.alarm, strokeDasharray: '5 4' },
    ...yLabels.map(({ label, labelY, side }, place) => ({
      name: `value-${place}`,
      text: label,
      x: plot.left - 6,
      y: labelY + fontSize * 0.35,
      fill: side ? colors.alarm : colors.label,
      textAnchor: 'end',
    })),
  ]);
}

/** The lines, over their gaps and spans. */
export function dataShapes({ lines, gaps, highlights, pastLimits, isDense, dotted }, colors) {
  const widthOf = (tone) => (isDense && tone !== 'bold' ? Math.min(DENSE_WIDTH, PENS[tone].width) : PENS[tone].width);
  return drawn([
    { name: 'gaps', d: gaps, fill: colors.dim, fillOpacity: 0.25 },
    { name: 'spans', d: highlights, fill: colors.accent, fillOpacity: 0.15 },
    ...lines.flatMap(({ tone, path, dots }) => {
      const pen = { stroke: colors[PENS[tone].color], strokeOpacity: PENS[tone].opacity ?? 1, ...ROUND };
      return [
        { name: `line-${tone}`, d: path, strokeWidth: widthOf(tone), ...pen },
        { name: `dots-${tone}`, d: dots, strokeWidth: dotted && tone === 'good' ? 7 : widthOf(tone) + 2, ...pen },
      ];
    }),
    // Heavier as well as red, so that it shows in black and white.
    { name: 'line-outside', d: pastLimits, stroke: colors.alarm, strokeWidth: widthOf('good') + 0.8, ...ROUND },
  ]);
}

/** The times or dates under the plot, and the names of its spans above it. */
export function timeShapes({ plot, fontSize, xLabels, spanLabels }, colors) {
  const centred = (labels, row, y) =>
    labels.map(({ middle, label }, place) => ({
      name: `${row}-${place}`,
      text: label,
      x: middle,
      y,
      fill: colors.label,
      textAnchor: 'middle',
    }));
  return drawn([
    { name: 'ticks', d: xLabels.map(({ at }) => `M${at} ${plot.bottom}v4`).join(''), stroke: colors.dim },
    ...centred(xLabels, 'time', plot.bottom + fontSize * 1.6),
    ...centred(spanLabels, 'span', plot.top - fontSize * 0.5),
  ]);
}

export const chartShapes = (layout, colors) =>
  [frameShapes, dataShapes, timeShapes].flatMap((shapesOf) => shapesOf(layout, colors));
