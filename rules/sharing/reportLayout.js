import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { textWidth } from '../charts/labels';
import { layOutChart } from '../charts/layout';

/** The image is laid out this wide, and each of those units is `PIXELS_PER_UNIT` pixels. */
export const REPORT_WIDTH = 400;
export const PIXELS_PER_UNIT = 3;

const MARGIN = 18;
const INNER_WIDTH = REPORT_WIDTH - 2 * MARGIN;
const CHART = { width: INNER_WIDTH, height: 124, fontSize: 10.5 };
const STYLES = {
  title: { size: 16, bold: true, tone: 'value' },
  heading: { size: 14, bold: true, tone: 'accent' },
  body: { size: 12, tone: 'value' },
  small: { size: 10.5, tone: 'label' },
};

/** SVG text does not wrap, and XML cannot hold control characters. A word longer than a line is cut anywhere. */
function wrap(text, size) {
  const fits = (line) => textWidth(line.trimEnd(), size) <= INNER_WIDTH;
  const words = text.replace(/[\s\p{Cc}\p{Cs}\ufffe\uffff]+/gu, ' ').split(/(?<= )/);
  const lines = [''];
  for (const piece of words.flatMap((word) => (fits(word) ? word : [...splitGraphemes(word)]))) {
    if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }
  return lines.map((line) => line.trimEnd());
}

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** Places a report from top to bottom: its `texts`, its `charts`, the `rules` between its parts, and its `height`. */
export function layOutReport({ title, facts, sections, footer }, units) {
  const [texts, charts, rules] = [[], [], []];
  let y = MARGIN;

  function say(paragraphs, styleName) {
    const style = STYLES[styleName];
    for (const text of paragraphs.flatMap((paragraph) => wrap(paragraph, style.size))) {
      y += style.size * 1.4;
      texts.push({ ...style, text, x: MARGIN, y, width: INNER_WIDTH });
    }
  }

  function rule() {
    y += 12;
    rules.push(`M${MARGIN} ${y}h${INNER_WIDTH}`);
    y += 2;
  }

  say([title], 'title');
  say(facts, 'body');
  for (const { measure, figures, remarks, chart, limit, legend } of sections) {
    const name = measure.name === measure.label ? measure.name : `${measure.name} (${measure.label})`;
    rule();
    say([`${name}, ${measure.units[units]}`], 'heading');
    say([capitalised(figures), ...remarks], 'body');
    if (!chart) continue;
    const layout = layOutChart({ ...CHART, chart: chart(), measure, limit });
    charts.push({ x: MARGIN, y: y + 8, layout });
    y += CHART.height + 2;
    const keys = [...legend, ...(layout.gaps ? ['Shaded: no reading.'] : [])];
    if (keys.length > 0) say([keys.join(' ')], 'small');
  }
  rule();
  say([['Pulse Oximeter Companion.', ...footer].join(' ')], 'small');
  return { texts, charts, rules: rules.join(''), height: Math.ceil(y + MARGIN) };
}
