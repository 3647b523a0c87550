import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../theme/useColors';

const STROKE = 8;

/** `share` of the ring is drawn, clockwise from the top. */
export default function CountdownRing({ share, label, size = 180, children }) {
  const colors = useColors();
  const ring = { cx: size / 2, cy: size / 2, r: (size - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
  const length = 2 * Math.PI * ring.r;
  return (
    <View accessible role="timer" aria-label={label} style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...ring} stroke={colors.divider} />
        {share > 0 && (
          <Circle {...ring} stroke={colors.accent} strokeLinecap="round" strokeDasharray={[length * share, length]} />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
