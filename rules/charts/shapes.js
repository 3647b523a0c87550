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
// A line over a band is thinner, or it would hide it.
const OVER_A_BAND = 0.75;
const ROUND = { strokeLinecap: 'round', strokeLinejoin: 'round' };

const drawn = (shapes) => shapes.filter(({ d }) => d !== '');

const centred = (row, labels, y, fill) =>
  labels.map(({ middle: x, label: text }, at) => ({ name: `${row}-${at}`, text, x, y, fill, textAnchor: 'middle' }));

/** What stays where it is while a chart is moved: the value axis, the limits, the usual range and the spans' names. */
export function frameShapes({ plot, fontSize, usual, grid, axis, limitLines, yLabels, spanLabels }, colors) {
  return drawn([
    { name: 'usual-range', d: usual, fill: colors.accent, fillOpacity: 0.15 },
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
    ...centred('span', spanLabels, plot.top - fontSize * 0.5, colors.label),
  ]);
}

/** The lines over their bands, with the gaps as a bar along the time axis. */
export function dataShapes({ lines, timeGrid, gaps, spans, outside, hasBand, dotted }, colors) {
  const widthOf = (tone) => PENS[tone].width * (hasBand && tone === 'good' ? OVER_A_BAND : 1);
  return drawn([
    { name: 'time-grid', d: timeGrid, stroke: colors.divider },
    { name: 'gaps', d: gaps, fill: colors.dim },
    { name: 'spans', d: spans, fill: colors.accent, fillOpacity: 0.15 },
    ...lines.flatMap(({ tone, path, band, dots }) => {
      const { color, opacity = 1 } = PENS[tone];
      const [stroke, light] = [colors[color], opacity * 0.22];
      const pen = { stroke, strokeOpacity: opacity, ...ROUND };
      return [
        // Its outline keeps a dip of one column in sight.
        { name: `band-${tone}`, d: band, fill: stroke, fillOpacity: light, stroke, strokeOpacity: light },
        { name: `line-${tone}`, d: path, strokeWidth: widthOf(tone), ...pen },
        { name: `dots-${tone}`, d: dots, strokeWidth: dotted ? 7 : widthOf(tone) + (hasBand ? 0.5 : 2), ...pen },
      ];
    }),
    // Darker, heavier and dotted as well as red, so that it shows in black and white.
    { name: 'band-outside', d: outside.band, fill: colors.alarm, fillOpacity: 0.55 },
    { name: 'line-outside', d: outside.line, stroke: colors.alarm, strokeWidth: widthOf('good') + 0.8, ...ROUND },
    { name: 'dots-outside', d: outside.dots, stroke: colors.alarm, strokeWidth: 5.5, ...ROUND },
  ]);
}

/** The times or dates under the plot. */
export const timeShapes = ({ plot, fontSize, xLabels }, colors) =>
  centred('time', xLabels, plot.bottom + fontSize * 1.6, colors.label);

export const chartShapes = (layout, colors) =>
  [frameShapes, dataShapes, timeShapes].flatMap((shapesOf) => shapesOf(layout, colors));
