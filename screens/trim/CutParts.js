import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useColors } from '../../theme/useColors';

/** Veils what a trim would cut, on a chart's `layout`. It is made of views, so that moving an end draws no chart again. */
export default function CutParts({ trim, layout: { plot, reach, toX } }) {
  const { start, end } = useStore(trim);
  const { inset, accent } = useColors();
  const within = (x) => Math.max(reach.left, Math.min(reach.right, toX(x)));
  const veils = [
    ['start', reach.left, within(start), { borderRightWidth: 1 }],
    ['end', within(end), reach.right, { borderLeftWidth: 1 }],
  ];
  const box = { top: plot.top - 2, height: plot.bottom - plot.top + 4, backgroundColor: inset, borderColor: accent };
  return veils
    .filter(([, left, right]) => right > left)
    .map(([side, left, right, edge]) => (
      <View key={side} testID={`cut-${side}`} style={[styles.veil, box, edge, { left, width: right - left }]} />
    ));
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', opacity: 0.75 },
});
