import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import TrendChart from '../../components/charts/TrendChart';
import Chip from '../../components/Chip';
import Figures from '../../components/Figures';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { dateInWords } from '../../rules/dateWords';
import { formatAverage, withUnit } from '../../rules/parameters';
import { dateOfDay } from '../../rules/trends';
import { TOUCH } from '../../theme/spacing';
import { useTextScale } from '../../theme/useTextScale';
import { useUnits } from '../hooks/selections';
import { describeTrend } from './trendWords';

const CHART_HEIGHT = 220;

/** It keeps its room while no day is chosen, so that a touch moves nothing. */
function ChosenDay({ point, measure, onOpen }) {
  const units = useUnits();
  const besideChip = { flexGrow: 1, flexBasis: 120 * useTextScale() };
  const date = point && dateOfDay(point.day);
  return (
    <Row spread testID="trend-day" style={styles.day}>
      <Text variant="label" bold={Boolean(point)} tone={point ? 'value' : 'label'} style={besideChip}>
        {point
          ? `${dateInWords(date)}: ${withUnit(formatAverage(measure, point.value), measure, units)}`
          : 'Touch the chart to see one day.'}
      </Text>
      {point && <Chip text="Sessions" endIcon="chevron-forward" onPress={() => onOpen(date)} />}
    </Row>
  );
}

export default function TrendCard({ view, measure, limit, onOpenDay }) {
  const { trend, usual } = view;
  const { min, avg, max } = trend.figures;
  const [selected, setSelected] = useState(null);
  const format = (value) => formatAverage(measure, value);
  return (
    <Card style={styles.card}>
      <Row spread>
        <Text variant="section" heading={2}>
          {measure.name}
        </Text>
        <Text variant="label" tone="label">
          {measure.units[useUnits()]}
        </Text>
      </Row>
      <TrendChart
        trend={trend}
        measure={measure}
        limit={limit}
        band={usual?.missing === 0 ? usual : null}
        height={CHART_HEIGHT}
        selected={selected}
        onSelect={setSelected}
      />
      <ChosenDay point={trend.days.find(({ day }) => day === selected)} measure={measure} onOpen={onOpenDay} />
      <Figures items={{ 'Lowest day': format(min), Average: format(avg), 'Highest day': format(max) }} />
      <Text variant="label" tone="label">
        {describeTrend(view, measure, limit)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  day: { minHeight: TOUCH, alignContent: 'center' },
});
