import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { textWidth } from '../charts/labels';
import { layOutChart } from '../charts/layout';
import { capitalised, keepTogether } from '../text/wording';
import { sum } from '../trends/statistics';
import { legendOf } from './reportParts';
import { figureInWords, openingOf } from './text';

/** The image is laid out this wide, and each of those units is `PIXELS_PER_UNIT` pixels. */
export const IMAGE_WIDTH = 400;
export const PIXELS_PER_UNIT = 3;

const MARGIN = 18;
const INNER_WIDTH = IMAGE_WIDTH - 2 * MARGIN;
const CHART = { width: INNER_WIDTH, height: 124, fontSize: 10.5 };
const NARROWEST_COLUMN = 50;
const STYLES = {
  title: { size: 16, bold: true, tone: 'value' },
  heading: { size: 14, bold: true, tone: 'accent' },
  strong: { size: 12, bold: true, tone: 'value' },
  body: { size: 12, tone: 'value' },
  cell: { size: 10.5, tone: 'value' },
  small: { size: 10.5, tone: 'label' },
};

/** SVG text does not wrap, and XML cannot hold control characters. A word longer than a line is cut anywhere. */
function wrap(text, size) {
  const fits = (line) => textWidth(line.trimEnd(), size) <= INNER_WIDTH;
  const words = keepTogether(text.replace(/[\s\p{Cc}\p{Cs}\ufffe\uffff]+/gu, ' ')).split(/(?<= )/);
  const lines = [''];
  for (const piece of words.flatMap((word) => (fits(word) ? word : [...splitGraphemes(word)]))) {
    if (fits(lines.at(-1) + piece)) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }
  return lines.map((line) => line.trimEnd());
}

/** Places a report from top to bottom: its `texts`, its `charts`, the `rules` between its parts, and its `height`. */
export function layOutImage(report) {
  const { title, when, summaries, footer } = report;
  const [texts, charts, rules] = [[], [], []];
  let y = MARGIN;

  function say(paragraphs, styleName) {
    const style = STYLES[styleName];
    for (const text of paragraphs.flatMap((paragraph) => wrap(paragraph, style.size))) {
      y += style.size * 1.4;
      texts.push({ ...style, text, x: MARGIN, y, width: INNER_WIDTH });
    }
  }

  /** A row's label is at the left, and each cell ends its column. A heading's last word has a line of its own. */
  function tabulate(table) {
    const words = ['', ...table.columns.map(capitalised)].map((heading) => heading.split(' '));
    const head = [words.map((some) => some.slice(0, -1).join(' ')), words.map((some) => some.at(-1))];
    const rows = [...head, ...table.rows.map(({ label, cells }) => [label, ...cells])];
    const widthOf = (place) =>
      Math.max(NARROWEST_COLUMN, ...rows.map((row) => textWidth(row[place], STYLES.cell.size)));
    const widths = table.columns.map((_, place) => widthOf(place + 1));
    for (const row of rows.filter((cells) => cells.some(Boolean))) {
      const style = head.includes(row) ? STYLES.small : STYLES.cell;
      y += style.size * 1.5;
      texts.push({ ...style, text: row[0], x: MARGIN, y, width: INNER_WIDTH });
      widths.forEach((width, place) => {
        const x = MARGIN + INNER_WIDTH - sum(widths.slice(place + 1));
        texts.push({ ...style, text: row[place + 1], x, y, width, anchor: 'end' });
      });
    }
    y += 3;
  }

  function rule() {
    y += 12;
    rules.push(`M${MARGIN} ${y}h${INNER_WIDTH}`);
    y += 2;
  }

  // A date has a line of its own, so that it is never broken.
  say([title], 'title');
  say(when, 'strong');
  say(openingOf(report), 'body');
  for (const { heading, figures = [], table, lines = [] } of summaries) {
    rule();
    if (heading) say([heading], 'heading');
    say(figures.map(figureInWords), 'strong');
    if (table) tabulate(table);
    say(lines, 'body');
  }
  for (const chart of report.charts()) {
    rule();
    say([chart.heading], 'heading');
    if (chart.daily) say([chart.daily], 'small');
    charts.push({ x: MARGIN, y: y + 8, layout: layOutChart({ ...chart, ...CHART }) });
    y += CHART.height + 6;
  }
  say([legendOf(charts.map(({ layout }) => layout))], 'small');
  rule();
  say([['Pulse Oximeter Companion.', ...footer].join(' ')], 'small');
  return { texts: texts.filter(({ text }) => text), charts, rules: rules.join(''), height: Math.ceil(y + MARGIN) };
}
