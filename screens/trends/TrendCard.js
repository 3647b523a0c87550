import Card from '../../components/Card';
import Figures from '../../components/Figures';
import { TrendChart } from '../../components/MeasureCharts';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { formatAverage } from '../../rules/parameters';
import { useUnits } from '../hooks/selections';
import { describeTrend } from './trendWords';

export default function TrendCard({ view, measure, limit }) {
  const { trend } = view;
  const { min, avg, max } = trend.figures;
  const format = (value) => formatAverage(measure, value);
  return (
    <Card>
      <Row spread>
        <Text variant="section" heading={2}>
          {measure.name}
        </Text>
        <Text variant="label" tone="label">
          {measure.units[useUnits()]}
        </Text>
      </Row>
      <TrendChart trend={trend} measure={measure} limit={limit} />
      <Figures items={{ 'Lowest day': format(min), Average: format(avg), 'Highest day': format(max) }} />
      <Text variant="label" tone="label">
        {describeTrend(view, measure)}
      </Text>
    </Card>
  );
}
