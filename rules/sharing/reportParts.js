import { sessionChart } from '../charts/chartData';
import { trendChart } from '../charts/trendChart';
import { MISSING, withUnit } from '../parameters';
import { capitalised } from '../text/wording';
import { MEASURE, formatMeasure, fullNameOf, limitOf, nameOf } from '../trends/measures';
import { describeDaily } from '../trends/trendWords';

// What the reports of a session and of a range have in common. A chart is `{ heading, chart, measure, limit }`,
// and a trend's also says what its `daily` value is.

export const measureRow = (measure, limits, cells) => ({
  label: measure.name === measure.label ? nameOf(measure, limits) : measure.label,
  name: fullNameOf(measure, limits),
  cells,
});

// A column is its heading, and a function that gives a session's cell.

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
  pulseColumn('peak pulse', ({ recovery }) => recovery.peakPr, units),
  pulseColumn('pulse at 60 s', ({ recovery }) => recovery.pr60, units),
  measureColumn(MEASURE.drop, { units }),
];

const headingOf = (measure, limits, units) =>
  [fullNameOf(measure, limits), measure.axisUnit(units)].filter(Boolean).join(', ');

export const chartOfSession = ({ session, track, limits }, measure, units) => ({
  heading: headingOf(measure, limits, units),
  chart: sessionChart(session, track, measure.key),
  measure,
  limit: limits[measure.key],
});

export const chartOfTrend = ({ trends, limits }, measure, units) => ({
  heading: headingOf(measure, limits, units),
  daily: describeDaily(measure),
  chart: trendChart(trends[measure.key], measure),
  measure,
  limit: limitOf(measure, limits),
});

const hasTone = (wanted) => (layout) => layout.lines.some(({ tone }) => tone === wanted);
const KEYS = [
  [hasTone('bold'), 'Bold line: the average of the last seven days.'],
  [({ limitLines }) => limitLines, 'Dashed line: a limit.'],
  [hasTone('low'), 'Thin grey line: low confidence, not counted.'],
  [({ gaps }) => gaps, 'Shaded: no reading.'],
];

/** Names what some charts draw, once they have been laid out. */
export const legendOf = (layouts) => KEYS.flatMap(([draws, words]) => (layouts.some(draws) ? words : [])).join(' ');

/** A table's headings. A column that no row fills has none. */
export const headingsOf = ({ corner = '', columns, rows }) =>
  [corner, ...columns.map((words, place) => (rows.some(({ cells }) => cells[place]) ? words : ''))].map(
    (words) => words && capitalised(words),
  );
