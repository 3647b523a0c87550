import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card, { Divider } from '../../components/Card';
import TrendChart from '../../components/charts/TrendChart';
import Choices from '../../components/Choices';
import Icon from '../../components/Icon';
import Text, { Caption, Hint } from '../../components/Text';
import { pluralOfKind } from '../../rules/sessions/sessionKinds';
import { isolate } from '../../rules/text/textDirection';
import { RANGES, rangeEndingOn } from '../../rules/trends/dateRanges';
import { limitOf } from '../../rules/trends/measures';
import { describeDaily, nightFigures } from '../../rules/trends/trendWords';
import { SPACE } from '../../theme/spacing';
import { useUnits } from '../hooks/selections';
import NightFigures from './NightFigures';
import RangeStepper from './RangeStepper';
import TrendHeadline from './TrendHeadline';

/** The title for a range with no value, and the reason if it is not plain. */
function describeEmpty({ kind, tag, count, measure }) {
  const sessions = pluralOfKind(kind);
  if (count === 0) return [`No ${sessions} in this range`, tag && `None is tagged ${isolate(tag)}.`];
  const lacking = measure.confidence ? `${measure.label} with high confidence` : measure.label;
  return [`No ${measure.label} in this range`, `None of these ${sessions} has ${lacking}.`];
}

function Empty({ view, onChooseRange }) {
  const { range, latestDate, today } = view;
  const [title, reason] = describeEmpty(view);
  const showLatest = () => onChooseRange(rangeEndingOn(range.days, latestDate, today));
  return (
    <View style={styles.empty}>
      <Icon name="analytics-outline" size={48} />
      <Text variant="section" heading={2} center>
        {title}
      </Text>
      {reason && <Hint center>{reason}</Hint>}
      {latestDate && <Button title="Show the latest" onPress={showLatest} />}
    </View>
  );
}

function Plot({ view, onOpenDay }) {
  const { measure, trend, limits, usual, kind } = view;
  const [day, setDay] = useState(null);
  const units = useUnits();
  const limit = limitOf(measure, limits);
  // The headline has the measure's average already, but not the lowest of all.
  const isNews = ({ key }) => key !== measure.key || key === 'lowest';
  return (
    <>
      <TrendHeadline view={view} day={day} onOpenDay={onOpenDay} onCloseDay={() => setDay(null)} />
      {measure.axis && <Caption aria-hidden>{describeDaily(measure, kind)}</Caption>}
      <TrendChart trend={trend} measure={measure} limit={limit} band={usual?.band} selected={day} onSelect={setDay} />
      {kind === 'night' && <Divider />}
      {kind === 'night' && <NightFigures figures={nightFigures(view, units, day).filter(isNews)} limits={limits} />}
    </>
  );
}

/** The range, and the measure in view over it. The four named ranges end today, so an earlier one is none of them. */
export default function TrendCard({ view, onChooseRange, onOpenDay }) {
  const { kind, dates, tag, range, trend } = view;
  return (
    <Card style={styles.card}>
      <View>
        <Choices
          strip
          label="Range"
          options={RANGES}
          value={range.lastDate ? undefined : range.days}
          onChange={(days) => onChooseRange({ days, lastDate: null })}
        />
        <RangeStepper view={view} onChoose={onChooseRange} />
      </View>
      {trend.figures ? (
        <Plot key={JSON.stringify([kind, dates, tag, trend.firstDay])} view={view} onOpenDay={onOpenDay} />
      ) : (
        <Empty view={view} onChooseRange={onChooseRange} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  empty: { minHeight: 300, alignItems: 'center', justifyContent: 'center', gap: SPACE.gap },
});
