import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { useChoose } from '../../components/Dialog';
import Icon from '../../components/Icon';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { dateOfDay } from '../../rules/dateRanges';
import { dateInWords } from '../../rules/dateWords';
import { nameOf } from '../../rules/measures';
import { describeChange } from '../../rules/trendWords';
import { useUnits } from '../hooks/selections';
import Legend from './Legend';

/** One line that sets the range beside the one before. */
function Change({ trend, measure }) {
  const words = describeChange(trend, measure, useUnits());
  const clear = trend.change?.clear;
  if (!words) return null;
  return (
    <Row testID="trend-change">
      {clear && <Icon name={clear.difference > 0 ? 'trending-up' : 'trending-down'} />}
      <Text variant="label" tone={clear ? 'value' : 'label'}>
        {words}
      </Text>
    </Row>
  );
}

/** The range's average, or the value of the `day` that was touched. The plot stays where it is between the two. */
export default function TrendHeadline({ view, usual, day, onOpenDay, onCloseDay }) {
  const { measure, limits, trends } = view;
  const show = useChoose();
  const unit = measure.units[useUnits()];
  const trend = trends[measure.key];
  const date = day === null ? null : dateOfDay(day);
  const value = date ? trend.days.find((one) => one.day === day)?.value : trend.figures.avg;
  const hasValue = value !== undefined;
  const explain = () =>
    show({ title: 'About this chart', no: 'Close', body: () => <Legend view={view} usual={usual} /> });

  return (
    <View>
      <Row style={styles.top}>
        <Fill accessible testID="trend-figure">
          <Text variant="label" tone="label">
            {date ? dateInWords(date) : `${nameOf(measure, limits)}, average`}
          </Text>
          <Text variant="tile" digits tone={hasValue ? 'value' : 'dim'}>
            {hasValue ? measure.format(value) : 'No data'}
            {hasValue && unit !== '' && <Text tone="label">{` ${unit}`}</Text>}
          </Text>
        </Fill>
        {date && hasValue && (
          <IconButton icon="list-outline" label="This day’s sessions" onPress={() => onOpenDay(date)} />
        )}
        {date ? (
          <IconButton icon="close-circle-outline" label="Show the whole range" onPress={onCloseDay} />
        ) : (
          <IconButton icon="information-circle-outline" label="About this chart" onPress={explain} />
        )}
      </Row>
      <View aria-hidden={Boolean(date)} style={date && styles.unseen}>
        <Change trend={trend} measure={measure} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { columnGap: 0 },
  unseen: { opacity: 0 },
});
