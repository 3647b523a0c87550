import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { textWidth } from '../charts/labels';
import { layOutChart } from '../charts/layout';
import { legendOf } from './accountParts';
import { linesOf, openingOf } from './text';

/** The image is laid out this wide, and each of those units is `PIXELS_PER_UNIT` pixels. */
export const IMAGE_WIDTH = 400;
export const PIXELS_PER_UNIT = 3;

const MARGIN = 18;
const INNER_WIDTH = IMAGE_WIDTH - 2 * MARGIN;
const CHART = { width: INNER_WIDTH, height: 112, fontSize: 10.5 };
const STYLES = {
  title: { size: 16, bold: true, tone: 'value' },
  heading: { size: 14, bold: true, tone: 'accent' },
  strong: { size: 12, bold: true, tone: 'value' },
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

/** Places an account from top to bottom: its `texts`, its `charts`, the `rules` between its parts, and its `height`. */
export function layOutImage(account) {
  const { title, when, summaries, findings, footer } = account;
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

  // A date has a line of its own, so that it is never broken.
  say([title], 'title');
  say(when, 'strong');
  say(openingOf(account), 'body');
  for (const part of [...summaries, ...findings]) {
    rule();
    if (part.heading) say([part.heading], 'heading');
    say(linesOf(part), 'body');
  }
  for (const chart of account.charts()) {
    const layout = layOutChart({ ...chart, ...CHART });
    rule();
    say([chart.heading], 'heading');
    charts.push({ x: MARGIN, y: y + 8, layout });
    y += CHART.height + 2;
    say([legendOf(chart, layout)].filter(Boolean), 'small');
  }
  rule();
  say([['Pulse Oximeter Companion.', ...footer].join(' ')], 'small');
  return { texts, charts, rules: rules.join(''), height: Math.ceil(y + MARGIN) };
}
