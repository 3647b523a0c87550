import { textWidth } from '../charts/labels';
import { layOutChart } from '../charts/layout';
import { chartSvg, escaped } from '../charts/svg';
import { capitalised, keepTogether } from '../text/wording';
import { sum } from '../trends/statistics';
import { PAPER_MARGIN } from './paper';
import { legendOf } from './reportParts';
import { GAP, PAGE_WIDTH, PREVIEW_WIDTH, reportStyle } from './reportStyle';
import { openingOf } from './text';

/** What the words of the first page mean, to someone who has never seen the app. */
const MEANINGS = {
  spo2: 'SpO2 is a fingertip estimate of how much of the blood’s haemoglobin carries oxygen.',
  timeBelow:
    'Time below is a night’s total under the SpO2 limit; dips within 10 seconds of each other count as one time.',
  pi: 'PI is how strong the blood flow at the finger is.',
  rrp: 'RRp is inferred from the pulse wave.',
  pvi: 'PVI is how much PI varies over a breath.',
  drop: 'The recovery drop is how far the pulse falls in the first minute after an effort.',
};

const CHART_FONT_SIZE = 9;
// A session's page as an iPhone prints it, whose text is the largest: a `line` of words, and all `else` but the charts.
const HEIGHT = { line: 17, else: 435 };

/** The height that is left for a session's charts, so that they fill the page and a long note does not overfill it. */
function roomForCharts(report, { width, height }) {
  const paragraphs = [...openingOf(report), ...report.summaries.flatMap(({ lines = [] }) => lines)];
  const lineCount = sum(paragraphs.map((words) => Math.ceil(textWidth(words, 11) / PAGE_WIDTH)));
  const pageHeight = (PAGE_WIDTH * (height - 2 * PAPER_MARGIN)) / (width - 2 * PAPER_MARGIN);
  return pageHeight - HEIGHT.else - lineCount * HEIGHT.line;
}

// All text goes through `text`. `element` takes only what is already HTML.
const element = (name, children, attributes = '') =>
  `<${name}${attributes && ` ${attributes}`}>${[children].flat(3).filter(Boolean).join('')}</${name}>`;
const text = (name, words, attributes) => element(name, escaped(keepTogether(words)), attributes);

const barHtml = (share) =>
  element('td', element('div', '', `style="width: ${(share * 100).toFixed(1)}%"`), 'class="bar"');

const rowHtml = ({ label, name = label, cells, bar }) =>
  element('tr', [text('th', name), cells.map((cell) => text('td', cell)), bar !== undefined && barHtml(bar)]);

function tableHtml({ corner = '', columns, rows, isList }) {
  const headings = [corner, ...columns.map(capitalised), ...(rows.some((row) => 'bar' in row) ? [''] : [])];
  const head = headings.map((words) => text(words ? 'th' : 'td', words));
  const children = [element('thead', element('tr', head)), element('tbody', rows.map(rowHtml))];
  return element('table', children, `class="${isList ? 'list' : 'summary'}"`);
}

const figureHtml = ({ label, value, usual = '', when = '' }) =>
  element('div', [text('div', label), text('strong', value), text('span', usual), text('div', when)]);

/** A part as a section, with one legend for all its charts. */
function sectionHtml(section, colors) {
  const layouts = [];

  function chartHtml(chart, width) {
    layouts.push(layOutChart({ ...chart, width, fontSize: CHART_FONT_SIZE }));
    const caption = [text('b', chart.heading), chart.daily && text('small', chart.daily)];
    return element('figure', [element('figcaption', caption), chartSvg(layouts.at(-1), colors)]);
  }

  function besideHtml(parts) {
    const width = Math.floor((PAGE_WIDTH + GAP) / parts.length - GAP);
    const columns = parts.map((part) => element('div', partHtml(part, width)));
    return element('div', columns, 'class="row"');
  }

  const partHtml = ({ heading, subheading, figures, table, charts, rows, lines }, width) => [
    heading && text('h2', heading),
    subheading && text('h3', subheading),
    figures && element('div', figures.map(figureHtml), 'class="figures"'),
    table && tableHtml(table),
    lines?.map((line) => text('p', line)),
    charts?.map((chart) => chartHtml(chart, width)),
    rows?.map(besideHtml),
  ];

  // A list may run on for pages. All else is kept in one piece.
  const style = section.startsPage ? 'break-before: page' : section.table?.isList ? '' : 'break-inside: avoid';
  return element('section', [partHtml(section, PAGE_WIDTH), text('small', legendOf(layouts))], `style="${style}"`);
}

/** A draft's report as one HTML document that needs nothing from outside itself, in the palette `colors`. */
export function reportPage({ report, paper }, colors) {
  const { title, when, facts, caveats, terms, footer } = report;
  const { opening, details = [] } = report.printed(roomForCharts(report, paper));
  const sections = (parts) => parts.map((part) => sectionHtml(part, colors));
  const meanings = Object.keys(MEANINGS).flatMap((key) => (terms.includes(key) ? MEANINGS[key] : []));
  const factsHtml = facts.map(([label, words]) => element('div', [text('dt', label), element('dd', escaped(words))]));

  const head = [
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    `<meta name="viewport" content="width=${PREVIEW_WIDTH}">`,
    text('title', [title, when[0]].join(', ')),
    element('style', reportStyle(colors)),
  ];
  const body = [
    element('header', [text('h1', title), text('p', when.join(', '))]),
    element('dl', factsHtml),
    text('p', caveats.join(' ')),
    sections(opening),
    element('footer', [
      text('p', meanings.join(' ')),
      element('p', [text('b', footer.join(' ')), ' Made with Pulse Oximeter Companion.']),
    ]),
    sections(details),
  ];
  return `<!DOCTYPE html>${element('html', [element('head', head), element('body', body)], 'lang="en"')}`;
}
