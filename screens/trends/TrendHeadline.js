import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { useChoose } from '../../components/Dialog';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { dateInWords } from '../../rules/text/dateWords';
import { dateOfDay } from '../../rules/trends/dateRanges';
import { nameOf } from '../../rules/trends/measures';
import { describeChange } from '../../rules/trends/trendWords';
import { TOUCH } from '../../theme/spacing';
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

function Value({ measure, value }) {
  const unit = measure.units[useUnits()];
  return (
    <Text variant="tile" digits>
      {measure.format(value)}
      {unit !== '' && <Text tone="label">{` ${unit}`}</Text>}
    </Text>
  );
}

/** The day that was touched. One with data leads to its sessions. */
function Day({ day, trend, measure, onOpen }) {
  const date = dateOfDay(day);
  const point = trend.days.find((one) => one.day === day);
  if (!point) {
    return (
      <View accessible testID="trend-day" style={styles.day}>
        <Text variant="label" tone="label">
          {dateInWords(date)}
        </Text>
        <Text variant="tile" tone="dim">
          No data
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      testID="trend-day"
      accessibilityHint="Lists its sessions"
      style={styles.day}
      onPress={() => onOpen(date)}
    >
      <Text variant="label" bold tone="accent">{`${dateInWords(date)} ›`}</Text>
      <Value measure={measure} value={point.value} />
    </Touchable>
  );
}

/** The range's average and its change. A `day` lies over them, so that touching the plot does not move it. */
export default function TrendHeadline({ view, usual, day, onOpenDay, onCloseDay }) {
  const { measure, limits, trends } = view;
  const show = useChoose();
  const trend = trends[measure.key];
  const hasDay = day !== null;
  const explain = () =>
    show({ title: 'About this chart', no: 'Close', body: () => <Legend view={view} usual={usual} /> });

  return (
    <View>
      <View aria-hidden={hasDay} style={hasDay && styles.hidden}>
        <View accessible testID="trend-figure" style={styles.figure}>
          <Text variant="label" tone="label">{`${nameOf(measure, limits)}, average`}</Text>
          <Value measure={measure} value={trend.figures.avg} />
        </View>
        <Change trend={trend} measure={measure} />
      </View>
      {hasDay && <Day day={day} trend={trend} measure={measure} onOpen={onOpenDay} />}
      <IconButton
        icon={hasDay ? 'close-circle-outline' : 'information-circle-outline'}
        label={hasDay ? 'Show the whole range' : 'About this chart'}
        style={styles.corner}
        onPress={hasDay ? onCloseDay : explain}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { marginEnd: TOUCH },
  day: { position: 'absolute', top: 0, start: 0, end: TOUCH },
  corner: { position: 'absolute', top: 0, end: 0 },
  hidden: { opacity: 0 },
});
