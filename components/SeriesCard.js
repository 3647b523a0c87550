import { memo } from 'react';
import { formatAverage, formatValue } from '../rules/parameters';
import Card from './Card';
import Figures from './Figures';
import { SessionChart, hasLine } from './MeasureCharts';
import Row from './Row';
import Text from './Text';

function confidenceLine({ summary, sampleCount }, { key }, { low }) {
  const exact = ((summary[key]?.count ?? 0) * 100) / sampleCount;
  // Rounding must not turn "nearly all" into all, nor "a little" into none.
  const percent = exact > 0 && exact < 1 ? 'under 1' : Math.floor(exact);
  const dimmed = low.length > 0 ? ' The thin grey line is low confidence, and is not counted.' : '';
  return `High confidence for ${percent}% of the session.${dimmed}`;
}

/** One parameter of a saved session. */
function SeriesCard({ session, overview, parameter, limit, units }) {
  const figures = session.summary[parameter.key];
  const series = overview.series[parameter.key];
  const drawn = hasLine(overview, parameter);
  const remarks = [drawn && parameter.confidence && confidenceLine(session, parameter, series)];

  return (
    <Card testID={`series-${parameter.key}`}>
      <Row spread>
        <Text variant="section" heading={2}>
          {parameter.label}
        </Text>
        <Text variant="label" tone="label">{`${parameter.name}, ${parameter.units[units]}`}</Text>
      </Row>
      {figures ? (
        <Figures
          items={{
            Min: formatValue(parameter, figures.min),
            Average: formatAverage(parameter, figures.avg),
            Max: formatValue(parameter, figures.max),
          }}
        />
      ) : (
        <Text>{`No average: ${drawn ? 'every value had low confidence' : 'the sensor gave no usable value'}.`}</Text>
      )}
      {drawn && <SessionChart session={session} overview={overview} parameter={parameter} limit={limit} />}
      {remarks.filter(Boolean).map((remark) => (
        <Text key={remark} variant="label" tone="label">
          {remark}
        </Text>
      ))}
    </Card>
  );
}

export default memo(SeriesCard);
