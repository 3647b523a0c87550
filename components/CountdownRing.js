import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../theme/useColors';

const SIZE = 180;
const STROKE = 8;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

/** `share` of the ring is drawn, clockwise from the top. */
export default function CountdownRing({ share, label, children }) {
  const colors = useColors();
  return (
    <View accessible role="timer" aria-label={label} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...RING} stroke={colors.divider} />
        {share > 0 && (
          <Circle {...RING} stroke={colors.accent} strokeLinecap="round" strokeDasharray={[LENGTH * share, LENGTH]} />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
