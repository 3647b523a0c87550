import { chartShapes } from './shapes';

export const escaped = (value) => String(value).replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

const attributes = (style) =>
  Object.entries(style)
    .map(([name, value]) => ` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${escaped(value)}"`)
    .join('');

/** A chart as SVG text, in the palette `colors`. It takes the font of the page that holds it. */
export function chartSvg(layout, colors) {
  const { width, height, fontSize } = layout;
  const shapes = chartShapes(layout, colors).map(({ name, text, ...style }) =>
    text === undefined ? `<path${attributes(style)}/>` : `<text${attributes(style)}>${escaped(text)}</text>`,
  );
  const frame = attributes({ width, height, fontSize, fill: 'none', direction: 'ltr' });
  return `<svg viewBox="0 0 ${width} ${height}"${frame}>${shapes.join('')}</svg>`;
}
