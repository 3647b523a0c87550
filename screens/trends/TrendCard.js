import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import TrendChart from '../../components/charts/TrendChart';
import Choices from '../../components/Choices';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { pluralOfKind } from '../../rules/sessions/sessionKinds';
import { isolate } from '../../rules/text/textDirection';
import { RANGES } from '../../rules/trends/dateRanges';
import { limitOf } from '../../rules/trends/measures';
import { usualRange } from '../../rules/trends/usualRange';
import { SPACE } from '../../theme/spacing';
import NightFigures from './NightFigures';
import RangeStepper from './RangeStepper';
import TrendHeadline from './TrendHeadline';

/** The title and text for a range with no value, naming the reason. */
function describeEmpty({ kind, tag, count, measure }) {
  const sessions = pluralOfKind(kind);
  if (count > 0) {
    const lacking = measure.confidence ? `${measure.label} with high confidence` : measure.label;
    return [`No ${measure.label} in this range`, `None of these ${sessions} has ${lacking}.`];
  }
  const text = tag
    ? `None is tagged ${isolate(tag)}. Pick another tag or range.`
    : 'Go to an earlier range, or pick a longer one.';
  return [`No ${sessions} in this range`, text];
}

function Empty({ view }) {
  const [title, text] = describeEmpty(view);
  return (
    <View style={styles.empty}>
      <Icon name="analytics-outline" size={48} />
      <Text variant="section" heading={2} center>
        {title}
      </Text>
      <Text tone="label" center>
        {text}
      </Text>
    </View>
  );
}

function Plot({ view, trend, onOpenDay }) {
  const { measure, limits, recent, kind } = view;
  const [day, setDay] = useState(null);
  const usual = useMemo(
    () => (kind === 'recovery' ? null : usualRange(recent, measure, limits)),
    [kind, recent, measure, limits],
  );
  const limit = limitOf(measure, limits);
  return (
    <>
      <TrendHeadline view={view} usual={usual} day={day} onOpenDay={onOpenDay} onCloseDay={() => setDay(null)} />
      {measure.axis && (
        <Text variant="caption" tone="label" aria-hidden>
          {measure.axis.name}
        </Text>
      )}
      <TrendChart trend={trend} measure={measure} limit={limit} band={usual?.band} selected={day} onSelect={setDay} />
      {kind === 'night' && <NightFigures view={view} day={day} />}
    </>
  );
}

/** The range, and the measure in view over it. */
export default function TrendCard({ view, onChooseRange, onOpenDay }) {
  const { kind, dates, tag, range, measure, trends } = view;
  const trend = trends[measure.key];
  return (
    <Card style={styles.card}>
      <View>
        <Choices
          strip
          label="Range"
          options={RANGES}
          value={range.days}
          onChange={(days) => onChooseRange({ days, lastDate: null })}
        />
        <RangeStepper view={view} onChoose={onChooseRange} />
      </View>
      {trend.figures ? (
        <Plot
          key={JSON.stringify([kind, dates, tag, trend.firstDay])}
          view={view}
          trend={trend}
          onOpenDay={onOpenDay}
        />
      ) : (
        <Empty view={view} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  empty: { minHeight: 300, alignItems: 'center', justifyContent: 'center', gap: SPACE.tight },
});
