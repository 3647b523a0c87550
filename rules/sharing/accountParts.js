import { sessionChart } from '../charts/chartData';
import { hasLowConfidence } from '../charts/thinning';
import { trendChart } from '../charts/trendChart';
import { limitOf, nameOf } from '../measures';
import { describeDaily } from '../trendWords';

// What the accounts of a session and of a range have in common. A chart is `{ heading, legend, chart, measure, limit }`.

/** For a reader who has never seen the app: "Blood oxygen (SpO2)". */
const fullName = (measure, limits) =>
  measure.name === measure.label ? nameOf(measure, limits) : `${measure.name} (${measure.label})`;

export const measureRow = (measure, limits, cells) => ({
  label: measure.name === measure.label ? nameOf(measure, limits) : measure.label,
  name: fullName(measure, limits),
  cells,
});

const headingOf = (measure, limits, units) =>
  [fullName(measure, limits), measure.axisUnit(units)].filter(Boolean).join(', ');

export const chartOfSession = ({ session, track, limits }, measure, units) => ({
  heading: headingOf(measure, limits, units),
  legend: hasLowConfidence(track, measure) ? ['Thin grey line: low confidence, not counted.'] : [],
  chart: sessionChart(session, track, measure.key),
  measure,
  limit: limits[measure.key],
});

export function chartOfTrend({ trends, limits }, measure, units) {
  const trend = trends[measure.key];
  return {
    heading: headingOf(measure, limits, units),
    legend: [`${describeDaily(measure)}.`, ...(trend.weekly ? ['Bold: the average of seven days.'] : [])],
    chart: trendChart(trend, measure),
    measure,
    limit: limitOf(measure, limits),
  };
}

/** Names what a chart draws, once it has been laid out. */
export const legendOf = ({ legend }, { limitLines, gaps }) =>
  [...legend, limitLines && 'Dashed: limit.', gaps && 'Shaded: no reading.'].filter(Boolean).join(' ');
