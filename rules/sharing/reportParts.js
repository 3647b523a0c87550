import { sessionChart } from '../charts/chartData';
import { trendChart } from '../charts/trendChart';
import { MISSING, PARAMETER, withUnit } from '../parameters';
import { MEASURE, formatMeasure, fullNameOf, limitOf, nameOf } from '../trends/measures';
import { describeDaily } from '../trends/trendWords';

// What the reports of a session and of a range have in common. A chart is `{ heading, chart, measure, limit }`,
// and a trend's also says what its `daily` value is.

/** A session's `measures` in words, by their names. */
export function measureCells(session, measures, { limits, units }) {
  const cells = measures.map((measure) => {
    const value = measure.valueIn(session, limits);
    const name = PARAMETER[measure.key] ? `Average ${measure.noun}` : nameOf(measure, limits);
    return [name, value === null ? MISSING : formatMeasure(measure, value, units)];
  });
  return Object.fromEntries(cells);
}

export const pulseInWords = (pulse, { units }) => (pulse ? withUnit(pulse, MEASURE.pr, units) : MISSING);

export const testCells = (test, context) => ({
  'Peak pulse': pulseInWords(test.recovery.peakPr, context),
  'Pulse at 60 s': pulseInWords(test.recovery.pr60, context),
  ...measureCells(test, [MEASURE.drop], context),
});

const headingOf = (measure, limits, units) =>
  [fullNameOf(measure, limits), measure.axisUnit(units)].filter(Boolean).join(', ');

export const chartOfSession = ({ session, track, limits, units }, measure, ...options) => ({
  heading: headingOf(measure, limits, units),
  chart: sessionChart(session, track, measure.key, ...options),
  measure,
  limit: limits[measure.key],
});

// Its times and two far-off limits take 51 of this.
const LEAST_CHART_HEIGHT = 72;

/** For paper: a session's `measures` on one time axis, `height` tall together. SpO2 gets the most room. */
export function stackedCharts(subject, measures, height, view) {
  const each = Math.max(LEAST_CHART_HEIGHT, height / (measures.length + 0.5));
  return measures.map((measure) => ({
    ...chartOfSession(subject, measure, view, { isWide: true }),
    height: Math.round(measure === MEASURE.spo2 ? 1.5 * each : each),
    isStacked: measure !== measures.at(-1),
  }));
}

export const chartOfTrend = ({ kind, trends, limits, units }, measure) => ({
  heading: headingOf(measure, limits, units),
  daily: describeDaily(measure, kind),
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
