import { useState } from 'react';
import Button from '../components/Button';
import Card, { Divider } from '../components/Card';
import Choices from '../components/Choices';
import Figures from '../components/Figures';
import { TrendChart } from '../components/MeasureCharts';
import Message, { Pending } from '../components/Message';
import Page from '../components/Page';
import PageTitle from '../components/PageTitle';
import Row from '../components/Row';
import Text from '../components/Text';
import { formatAverage, formatValue } from '../rules/parameters';
import { RANGES, trendMeasures } from '../rules/trends';
import { useActions, useStores } from '../state/storesContext';
import DemoButton from './demo/DemoButton';
import { useActiveProfile, useLimits, useUnits } from './hooks/selections';
import { useQuery } from './hooks/useQuery';

function TrendCard({ trend, measure, limit }) {
  const { min, avg, max } = trend.figures;
  const format = (value) => formatAverage(measure, value);
  const remarks = [
    `Daily averages, on ${trend.days.length} of ${trend.dayCount} days.`,
    measure.confidence && 'High-confidence values only.',
    limit && `Dashed: your limits, ${formatValue(measure, limit.low)} and ${formatValue(measure, limit.high)}.`,
  ];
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
        {remarks.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}

export default function TrendsScreen({ navigation }) {
  const { id: profileId, name } = useActiveProfile();
  const measures = trendMeasures(useStores().config);
  const limits = useLimits(profileId);
  const { readTrend } = useActions('trends');
  const [measureKey, setMeasureKey] = useState('spo2');
  const [rangeKey, setRangeKey] = useState('7');
  const measure = measures.find(({ key }) => key === measureKey);
  const query = useQuery(`${profileId} ${measureKey} ${rangeKey}`, () => readTrend(profileId, measureKey, rangeKey));
  const trend = query.data;
  const advice = measureKey === 'drop' ? 'Take a recovery test on Live' : 'Record a session on Live';

  return (
    <Page belowStatusBar aboveTabs>
      <PageTitle title="Trends" subtitle={name}>
        <DemoButton />
      </PageTitle>
      <Card>
        <Choices label="Parameter" options={measures} value={measureKey} onChange={setMeasureKey} />
        <Divider />
        <Choices label="Range" options={RANGES} value={rangeKey} onChange={setRangeKey} />
      </Card>
      {!trend && <Pending what="your trends" {...query} />}
      {trend?.figures && <TrendCard trend={trend} measure={measure} limit={limits[measureKey]} />}
      {trend && !trend.figures && (
        <Message
          icon="analytics-outline"
          title={`No ${measure.label} in this range`}
          text={`${advice}, or pick another range.`}
        />
      )}
      <Button
        title="Share this range"
        icon="share-outline"
        onPress={() => navigation.navigate('Share', { rangeKey, measureKey })}
      />
    </Page>
  );
}
