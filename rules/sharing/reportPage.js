import { layOutChart } from '../charts/layout';
import { chartSvg, escaped } from '../charts/svg';
import { headingsOf, legendOf } from './reportParts';
import { PAGE_WIDTH, PREVIEW_WIDTH, reportStyle } from './reportStyle';

/** What the words of the first page mean, to someone who has never seen the app. */
const MEANINGS = {
  spo2: 'SpO2 is a fingertip estimate of how much of the blood’s haemoglobin carries oxygen.',
  timeBelow:
    'Time below is a night’s total under the SpO2 limit; dips within 10 seconds of each other count as one time.',
  pi: 'PI is how strong the blood flow at the finger is.',
  rrp: 'RRp is inferred from the pulse wave.',
  pvi: 'PVI is how much PI varies over a breath.',
  drop: 'The recovery drop is how far the pulse falls in the first minute after an effort.',
  before: '“Range before” is the average over the same number of days just before these dates.',
};

/** How many charts stand in each row, by how many there are. A session's line needs more width than a trend. */
const SESSION_ROWS = { 1: [1], 2: [1, 1], 3: [1, 1, 1], 4: [1, 1, 2], 5: [1, 1, 3] };
const TREND_ROWS = { 1: [1], 2: [2], 3: [3], 4: [2, 2], 5: [2, 3] };
const CHART = { gap: 14, firstHeight: 112, height: 92, fontSize: 9 };

// All text goes through `text`. `element` takes only what is already HTML.
const element = (name, children, attributes = '') =>
  `<${name}${attributes && ` ${attributes}`}>${[children].flat(2).filter(Boolean).join('')}</${name}>`;
const text = (name, words, attributes) => element(name, escaped(words), attributes);

const barHtml = (share) =>
  element('td', element('div', '', `style="width: ${(share * 100).toFixed(1)}%"`), 'class="bar"');

const rowHtml = ({ label, name = label, cells, bar }) =>
  element('tr', [text('th', name), cells.map((cell) => text('td', cell)), bar !== undefined && barHtml(bar)]);

function tableHtml(table) {
  const headings = [...headingsOf(table), ...(table.rows.some((row) => 'bar' in row) ? [''] : [])];
  const head = element(
    'tr',
    headings.map((words) => text(words ? 'th' : 'td', words)),
  );
  return element(
    'table',
    [element('thead', head), element('tbody', table.rows.map(rowHtml))],
    table.isList ? 'class="list"' : '',
  );
}

function chartsHtml(charts, colors) {
  const layouts = [];
  const rows = (charts[0].daily ? TREND_ROWS : SESSION_ROWS)[charts.length].map((count, row) => {
    const width = Math.floor((PAGE_WIDTH - (count - 1) * CHART.gap) / count);
    const size = { width, height: row === 0 ? CHART.firstHeight : CHART.height, fontSize: CHART.fontSize };
    const figures = charts.slice(layouts.length, layouts.length + count).map((chart) => {
      layouts.push(layOutChart({ ...chart, ...size }));
      const caption = [text('b', chart.heading), chart.daily && text('small', chart.daily)];
      return element('figure', [element('figcaption', caption), chartSvg(layouts.at(-1), colors)]);
    });
    return element('div', figures, 'class="row"');
  });
  return [...rows, text('small', legendOf(layouts))];
}

function partHtml({ heading, subheading, table, aside, lines = [], charts = [] }, colors) {
  const title = [heading && text('h2', heading), subheading && text('h3', subheading)];
  const tables = table && (aside ? element('div', [table, aside].map(tableHtml), 'class="row"') : tableHtml(table));
  const [words, pictures] = [lines.map((line) => text('p', line)), charts.length > 0 && chartsHtml(charts, colors)];
  // A table under charts may run on for pages. All else is kept in one piece.
  if (table && pictures) return element('section', [title, pictures]) + tables;
  return element('section', [title, tables, words, pictures]);
}

/** A report as one HTML document that needs nothing from outside itself, in the palette `colors`. */
export function reportPage(report, colors) {
  const { title, when, facts, caveats, summaries, findings, terms, isOnePage, footer } = report;
  const parts = (some) => some.map((part) => partHtml(part, colors));
  const meanings = Object.keys(MEANINGS).flatMap((key) => (terms.includes(key) ? MEANINGS[key] : []));
  const details = parts([...report.details(), ...findings]);

  const first = [
    element('header', [text('h1', title), text('p', when.join(', '))]),
    element(
      'dl',
      facts.map(([label, words]) => element('div', [text('dt', label), text('dd', words)])),
    ),
    text('p', caveats.join(' '), 'class="caveats"'),
    parts(summaries),
    isOnePage && details,
    element('footer', [
      text('p', meanings.join(' ')),
      element('p', [text('b', footer.join(' ')), ' Made with Pulse Oximeter Companion.']),
    ]),
  ];
  const head = [
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    `<meta name="viewport" content="width=${PREVIEW_WIDTH}">`,
    text('title', [title, when[0]].join(', ')),
    element('style', reportStyle(colors)),
  ];
  const body = [...first, !isOnePage && element('div', details, 'class="later-pages"')];
  return `<!DOCTYPE html>${element('html', [element('head', head), element('body', body, isOnePage ? '' : 'class="roomy"')], 'lang="en"')}`;
}
