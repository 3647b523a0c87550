import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { useChoose } from '../../components/Dialog';
import Text, { Hint } from '../../components/Text';
import Touchable from '../../components/Touchable';
import { dateInWords } from '../../rules/text/dateWords';
import { capitalised } from '../../rules/text/wording';
import { dateOfDay } from '../../rules/trends/dateRanges';
import { formatMeasure, nameOf } from '../../rules/trends/measures';
import { describeBefore, tagFigures } from '../../rules/trends/trendWords';
import { TOUCH } from '../../theme/spacing';
import { useUnits } from '../hooks/selections';
import Figure, { FigureRow } from '../session/Figure';
import Legend from './Legend';

/** The range's average, or those with its tag and without, beside that of the range before. */
function Average({ view, onLayout }) {
  const { trend, measure, limits, tag } = view;
  const units = useUnits();
  const title = `${nameOf(measure, limits)}, average`;
  const before = describeBefore(trend, measure);
  return (
    <View testID="trend-figure" onLayout={onLayout}>
      {tag && <Hint>{title}</Hint>}
      {tag ? (
        <FigureRow style={styles.sides}>
          {tagFigures(view, measure, units).map(({ label, text, count }) => (
            <Figure key={label} label={label} value={text}>
              <Text variant="caption">{count}</Text>
            </Figure>
          ))}
        </FigureRow>
      ) : (
        <Figure label={title} value={formatMeasure(measure, trend.figures.avg, units)} />
      )}
      {before && <Text variant="label">{tag ? `With it, ${before}` : capitalised(before)}</Text>}
    </View>
  );
}

/** The day that was touched. One with data leads to its sessions. */
function Day({ view: { trend, measure }, day, onOpen }) {
  const units = useUnits();
  const date = dateOfDay(day);
  const point = trend.days.find((one) => one.day === day);
  if (!point) return <Figure testID="trend-day" label={dateInWords(date)} value="No data" />;
  const link = <Text variant="label" bold tone="accent">{`${dateInWords(date)}\u00a0›`}</Text>;
  return (
    <Touchable testID="trend-day" accessibilityHint="Lists its sessions" onPress={() => onOpen(date)}>
      <Figure label={link} value={formatMeasure(measure, point.value, units)} accessible={false} />
    </Touchable>
  );
}

/** A `day` takes the average's place and keeps its height, so that touching the plot does not move it. */
export default function TrendHeadline({ view, day, onOpenDay, onCloseDay }) {
  const show = useChoose();
  const [height, setHeight] = useState(0);
  const hasDay = day !== null;
  const explain = () => show({ title: 'About this chart', no: 'Close', body: () => <Legend view={view} /> });

  return (
    <View style={[styles.headline, hasDay && { minHeight: height }]}>
      {hasDay ? (
        <Day view={view} day={day} onOpen={onOpenDay} />
      ) : (
        <Average view={view} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />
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
