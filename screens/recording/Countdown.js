import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import Text from '../../components/Text';
import { useColors } from '../../theme/useColors';
import { useElapsedSeconds } from './Elapsed';

const STROKE = 8;

/**
 * A ring that empties over the `length` seconds before the open session's second `end`, which is null until it is
 * known. `until` follows the word "seconds".
 */
export default function Countdown({ end, length, until = '', atZero, size, variant }) {
  const colors = useColors();
  const left = Math.max(0, Math.min(length, (end ?? Infinity) - useElapsedSeconds()));
  const pause = end === null ? 'Waiting…' : left === 0 && atZero;
  const caption = `${left === 1 ? 'second' : 'seconds'} ${until}`.trim();
  const ring = { cx: size / 2, cy: size / 2, r: (size - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
  const dashes = [left / length, 1].map((share) => share * 2 * Math.PI * ring.r);
  const box = [styles.ring, { width: size, height: size }];
  return (
    <View accessible role="timer" aria-label={pause || `${left} ${caption}`} style={box}>
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...ring} stroke={colors.divider} />
        {left > 0 && <Circle {...ring} stroke={colors.accent} strokeLinecap="round" strokeDasharray={dashes} />}
      </Svg>
      <Text testID="countdown" variant={pause ? 'bar' : variant} bold digits>
        {pause || String(left)}
      </Text>
      {!pause && (
        <Text variant="barCaption" tone="label" center style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', marginBottom: 4 },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  caption: { maxWidth: '70%' },
});
