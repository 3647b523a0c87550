import { sessionChart } from '../charts/chartData';
import { trendChart } from '../charts/trendChart';
import { wholeView } from '../charts/view';
import { MISSING, withUnit } from '../parameters';
import { capitalised } from '../text/wording';
import { MEASURE, formatMeasure, fullNameOf, limitOf, nameOf } from '../trends/measures';
import { describeDaily } from '../trends/trendWords';

// What the reports of a session and of a range have in common. A chart is `{ heading, chart, measure, limit }`,
// and a trend's also says what its `daily` value is. A column is its heading, and a function that gives a session's cell.

const orMissing = (value, inWords) => (value == null ? MISSING : inWords(value));

export const measureColumn = (measure, { limits, units }, heading = nameOf(measure, limits)) => [
  heading,
  (session) => orMissing(measure.valueIn(session, limits), (value) => formatMeasure(measure, value, units)),
];

export const pulseColumn = (heading, valueOf, units) => [
  heading,
  (session) => orMissing(valueOf(session), (pulse) => withUnit(String(pulse), MEASURE.pr, units)),
];

export const testColumns = (units) => [
  pulseColumn('Peak pulse', ({ recovery }) => recovery.peakPr, units),
  pulseColumn('Pulse at 60 s', ({ recovery }) => recovery.pr60, units),
  measureColumn(MEASURE.drop, { units }),
];

const headingOf = (measure, limits, units) =>
  [fullNameOf(measure, limits), measure.axisUnit(units)].filter(Boolean).join(', ');

export const chartOfSession = ({ session, track, limits, units }, measure, ...options) => ({
  heading: headingOf(measure, limits, units),
  chart: sessionChart(session, track, measure.key, ...options),
  measure,
  limit: limits[measure.key],
});

/** For paper: a session's `measures` on one time axis, `height` tall together. SpO2 gets twice the room of another. */
export function stackedCharts(subject, measures, height, view = wholeView(subject.track)) {
  const each = height / (measures.length + 1);
  return measures.map((measure) => ({
    ...chartOfSession(subject, measure, view, { isWide: true }),
    height: Math.round(measure === MEASURE.spo2 ? 2 * each : each),
    isStacked: measure !== measures.at(-1),
  }));
}

export const chartOfTrend = ({ trends, limits, units }, measure) => ({
  heading: headingOf(measure, limits, units),
  daily: describeDaily(measure),
  chart: trendChart(trends[measure.key], measure),
  measure,
  limit: limitOf(measure, limits),
});

const hasTone = (wanted) => (layout) => layout.lines.some(({ tone }) => tone === wanted);
const KEYS = [
  [hasTone('bold'), 'Bold line: the average of the last seven days.'],
  [({ hasBand }) => hasBand, 'Light band: lowest to highest, around the line of the average.'],
  [({ limitLines }) => limitLines, 'Dashed line: a limit.'],
  [({ outside }) => outside.dots, 'Dark, with a dot: outside it.'],
  [hasTone('low'), 'Thin grey line: low confidence, not counted.'],
  [({ gaps }) => gaps, 'Grey bar: no reading.'],
];

/** Names what some charts draw, once they have been laid out. */
export const legendOf = (layouts) => KEYS.flatMap(([draws, words]) => (layouts.some(draws) ? words : [])).join(' ');

/** A table without the columns that no row fills. */
export function tableOf(columns, rows) {
  const filled = (cells) => cells.filter((_, place) => rows.some((row) => row.cells[place]));
  return { columns: filled(columns), rows: rows.map((row) => ({ ...row, cells: filled(row.cells) })) };
}

export const headingsOf = ({ corner = '', columns }) => [corner, ...columns.map(capitalised)];
