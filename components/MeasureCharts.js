import { sessionChart, trendChart } from '../rules/chartGeometry';
import { formatAverage, formatValue } from '../rules/parameters';
import { formatDuration } from '../rules/time';
import { plural } from '../rules/wording';
import LineChart from './LineChart';

export const hasLine = ({ series }, { key }) => series[key].tally.length > 0 || series[key].lowCount > 0;

export function SessionChart({ session, overview, parameter, ...props }) {
  const figures = session.summary[parameter.key];
  const course = figures
    ? `from ${formatValue(parameter, figures.min)} to ${formatValue(parameter, figures.max)} ${parameter.units.spoken}`
    : 'low-confidence values only';
  return (
    <LineChart
      testID={`chart-${parameter.key}`}
      measure={parameter}
      chartFor={(maxTicks) => sessionChart(overview, parameter.key, session.seconds, maxTicks)}
      summary={`Chart of ${parameter.name} over ${formatDuration(session.seconds)}: ${course}`}
      {...props}
    />
  );
}

export function TrendChart({ trend, measure, ...props }) {
  const [min, max] = [trend.figures.min, trend.figures.max].map((value) => formatAverage(measure, value));
  const coverage = `${trend.days.length} of ${plural(trend.dayCount, 'day')} with readings`;
  return (
    <LineChart
      testID="trend-chart"
      measure={measure}
      chartFor={(maxTicks) => trendChart(trend, maxTicks)}
      summary={`Chart of daily averages of ${measure.name}, ${coverage}: from ${min} to ${max} ${measure.units.spoken}`}
      {...props}
    />
  );
}
