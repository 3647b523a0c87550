import { DAY, DIMMED, GRADIENT, NIGHT } from '../../theme/palettes';

const channels = (hex) =>
  hex
    .slice(1)
    .match(/../g)
    .map((pair) => parseInt(pair, 16) / 255);

function over(hex, ground) {
  const [red, green, blue, alpha = 1] = channels(hex);
  return [red, green, blue].map((value, at) => value * alpha + channels(ground)[at] * (1 - alpha));
}

function luminance(colour) {
  const [red, green, blue] = colour.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** [ink, ground, least contrast]. 3 is for text of 24 points and up, and for lines and icons. */
const PAIRS = [
  ['onPage', 'page', 4.5],
  ...['card', 'solidCard'].flatMap((ground) => [
    ...['value', 'label', 'accent', 'alarm'].map((ink) => [ink, ground, 4.5]),
    ...['dim', 'connected'].map((ink) => [ink, ground, 3]),
  ]),
  ['value', 'inset', 4.5],
  ...['button', 'headerBar', 'recording'].map((fill) => ['onButton', fill, 4.5]),
  ['onNotice', 'notice', 4.5],
  ...['accent', 'alarm', 'connected', 'disconnected', 'value'].map((fill) => ['onFill', fill, 4.5]),
];

describe.each([
  ['day', DAY, GRADIENT],
  ['night', NIGHT, [NIGHT.page]],
  ['bed', DIMMED, [DIMMED.page]],
])('by %s', (_, palette, pages) => {
  test.each(PAIRS)('%s on %s reaches %d', (ink, ground, least) => {
    for (const page of pages) {
      const pair = [palette[ink], ground === 'page' ? page : palette[ground]].map(
        (hex) => luminance(over(hex, page)) + 0.05,
      );
      expect(Math.max(...pair) / Math.min(...pair)).toBeGreaterThanOrEqual(least);
    }
  });
});
