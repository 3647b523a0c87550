import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { formatMeasure } from '../../rules/trends/measures';
import { useColors } from '../../theme/useColors';

const DOT = 14;
const BAND = 8;

const caption = (words) => (
  <Text variant="barCaption" tone="label" center>
    {words}
  </Text>
);

/**
 * The usual range as a band between its two numbers, and a session's value as a dot. A value outside the range lies
 * beyond the number that it has passed. `inline`, it all takes one line.
 */
export default function UsualBand({ measure, value, band: { low, high }, remark, inline }) {
  const { accent, value: ink, solidCard } = useColors();
  const [from, to] = [low, high].map(measure.format);
  const dot = <View style={[styles.dot, { backgroundColor: ink, borderColor: solidCard }]} />;
  return (
    <View
      accessible
      role="img"
      aria-label={`${measure.name} ${formatMeasure(measure, value, 'spoken')}. Your usual range is ${from} to ${to}.`}
      testID={`band-${measure.key}`}
      style={styles.whole}
    >
      <View style={styles.line}>
        {inline && caption('Usual')}
        {remark === 'below' && dot}
        {caption(from)}
        <View style={styles.track}>
          <View style={[styles.band, { backgroundColor: accent }]} />
          {!remark && <View style={{ flexGrow: value - low }} />}
          {!remark && dot}
          {!remark && <View style={{ flexGrow: high - value }} />}
        </View>
        {caption(to)}
        {remark === 'above' && dot}
      </View>
      {!inline && caption('Usual')}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { alignSelf: 'stretch' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  track: { flexGrow: 1, minWidth: 2 * DOT, height: DOT, flexDirection: 'row', alignItems: 'center' },
  band: { position: 'absolute', start: 0, end: 0, height: BAND, borderRadius: BAND / 2, opacity: 0.45 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2 },
});
