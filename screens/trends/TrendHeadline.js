import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { useChoose } from '../../components/Dialog';
import Text, { Hint } from '../../components/Text';
import Touchable from '../../components/Touchable';
import { dateInWords } from '../../rules/text/dateWords';
import { capitalised } from '../../rules/text/wording';
import { dateOfDay } from '../../rules/trends/dateRanges';
import { nameOf } from '../../rules/trends/measures';
import { describeBefore, tagFigures } from '../../rules/trends/trendWords';
import { TOUCH } from '../../theme/spacing';
import { useUnits } from '../hooks/selections';
import Figure, { FigureRow } from '../session/Figure';
import Legend from './Legend';

function Value({ measure, value }) {
  const unit = measure.units[useUnits()];
  return (
    <Text variant="tile" digits>
      {measure.format(value)}
      {unit !== '' && <Text tone="label">{` ${unit}`}</Text>}
    </Text>
  );
}

/** The range's average, or those with its tag and without, beside that of the range before. */
function Average({ view, trend, measure, onLayout }) {
  const sides = tagFigures(view, measure, useUnits());
  const before = describeBefore(trend, measure);
  return (
    <View accessible testID="trend-figure" onLayout={onLayout}>
      <Hint>{`${nameOf(measure, view.limits)}, average`}</Hint>
      {view.tag ? (
        <FigureRow style={styles.sides}>
          {sides.map(({ label, text, count }) => (
            <Figure key={label} label={label} value={text}>
              <Text variant="caption" tone="label">
                {count}
              </Text>
            </Figure>
          ))}
        </FigureRow>
      ) : (
        <Value measure={measure} value={trend.figures.avg} />
      )}
      {before && <Text variant="label">{view.tag ? `With it, ${before}` : capitalised(before)}</Text>}
    </View>
  );
}

/** The day that was touched. One with data leads to its sessions. */
function Day({ day, trend, measure, onOpen }) {
  const date = dateOfDay(day);
  const point = trend.days.find((one) => one.day === day);
  if (!point) {
    return (
      <View accessible testID="trend-day">
        <Hint>{dateInWords(date)}</Hint>
        <Text variant="tile" tone="dim">
          No data
        </Text>
      </View>
    );
  }
  return (
    <Touchable testID="trend-day" accessibilityHint="Lists its sessions" onPress={() => onOpen(date)}>
      <Text variant="label" bold tone="accent">{`${dateInWords(date)} ›`}</Text>
      <Value measure={measure} value={point.value} />
    </Touchable>
  );
}

/** A `day` takes the average's place and keeps its height, so that touching the plot does not move it. */
export default function TrendHeadline({ view, day, onOpenDay, onCloseDay }) {
  const { measure, trends } = view;
  const show = useChoose();
  const [height, setHeight] = useState(0);
  const shown = { trend: trends[measure.key], measure };
  const hasDay = day !== null;
  const explain = () => show({ title: 'About this chart', no: 'Close', body: () => <Legend view={view} /> });

  return (
    <View style={[styles.headline, hasDay && { minHeight: height }]}>
      {hasDay ? (
        <Day {...shown} day={day} onOpen={onOpenDay} />
      ) : (
        <Average {...shown} view={view} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />
      )}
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
  headline: { paddingEnd: TOUCH },
  sides: { marginTop: 4, justifyContent: 'flex-start' },
  corner: { position: 'absolute', top: 0, end: 0 },
});
