import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { formatMeasure } from '../../rules/trends/measures';
import { formatBand } from '../../rules/trends/usualRange';
import { useColors } from '../../theme/useColors';

const DOT = 14;
const TRACK = 8;

/** The band lies in the middle. A value far outside it makes it narrower, so that the dot stays on the track. */
function placesOf(value, { low, high }, minSpread) {
  const middle = (low + high) / 2;
  const reach = Math.max(high - low, Math.abs(value - middle), 4 * minSpread);
  const percent = (length) => `${(50 * length) / reach}%`;
  return { band: percent(high - low), dot: percent(reach + value - middle) };
}

/** A session's value as a dot on its usual range. The picture gives no verdict: one ordinary value in five lies outside. */
export default function UsualBand({ measure, value, band, compact }) {
  const { divider, accent, value: ink, solidCard } = useColors();
  if (!band) return null;
  const places = placesOf(value, band, measure.minSpread);
  const range = formatBand(measure, band);
  return (
    <View
      accessible
      role="img"
      aria-label={`${measure.name} ${formatMeasure(measure, value, 'spoken')}. Your usual range is ${range}.`}
      testID={`band-${measure.key}`}
      style={styles.whole}
    >
      <View style={styles.picture}>
        <View style={[styles.track, { backgroundColor: divider }]} />
        <View style={[styles.band, { width: places.band, backgroundColor: accent }]} />
        <View style={[styles.dot, { start: places.dot, backgroundColor: ink, borderColor: solidCard }]} />
      </View>
      {!compact && (
        <Text variant="caption" tone="label" center>
          {`Usual ${range}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { alignSelf: 'stretch', gap: 2 },
  picture: { height: 16, marginHorizontal: DOT / 2, alignItems: 'center', justifyContent: 'center' },
  track: { position: 'absolute', start: -DOT / 2, end: -DOT / 2, height: 2, borderRadius: 1 },
  band: { minWidth: DOT + TRACK, height: TRACK, borderRadius: TRACK / 2, opacity: 0.45 },
  dot: { position: 'absolute', marginStart: -DOT / 2, width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2 },
});
