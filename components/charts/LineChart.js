import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useColors } from '../../theme/useColors';
import ChartDrawing from './ChartDrawing';

const DOT = 10;

/** A chart on a screen, or the part of it that `shapesOf` gives. Its children lie over it. */
export default function LineChart({ layout, shapesOf, children, ...props }) {
  return (
    <View accessible collapsable={false} style={styles.chart} {...props}>
      <Picture layout={layout} shapesOf={shapesOf} />
      {children}
    </View>
  );
}

/** What lies within these of the chart's pixels. On Android it is a bitmap, so it should be no larger than it must. */
export const Picture = memo(function Picture({ layout, shapesOf, ...edges }) {
  const { left = 0, top = 0, right = layout.width, bottom = layout.height } = edges;
  const [width, height] = [right - left, bottom - top];
  const viewBox = `${left} ${top} ${width} ${height}`;
  return (
    <Svg width={width} height={height} viewBox={viewBox} style={[styles.picture, { left, top }]}>
      <ChartDrawing layout={layout} shapesOf={shapesOf} colors={useColors()} />
    </Svg>
  );
});

/** A line at `x`, with a dot at `value`. It is made of views, so that moving it does not draw the chart again. */
export function ChartCursor({ layout, x, value, tone = 'accent' }) {
  const colors = useColors();
  const { top, bottom } = layout.plot;
  const y = value == null ? null : layout.toY?.(value);
  const line = { top, height: bottom - top, backgroundColor: colors.label, transform: [{ translateX: layout.toX(x) }] };
  const dot = { backgroundColor: colors[tone], borderColor: colors.solidCard, transform: [{ translateY: y - top }] };
  return (
    <View testID="cursor" style={[styles.cursor, line]}>
      {y >= top && y <= bottom && <View style={[styles.dot, dot]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Time runs to the right in every language, and the cursor must lie where the picture has it.
  chart: Platform.select({ native: { direction: 'ltr' }, default: {} }),
  picture: { position: 'relative', pointerEvents: 'none' },
  cursor: { position: 'absolute', left: -0.5, width: 1, pointerEvents: 'none' },
  dot: { left: (1 - DOT) / 2, top: -DOT / 2, width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 1.5 },
});
