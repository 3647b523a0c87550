import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/spacing';
import Text from './Text';

/** Things side by side. With `spread` they go to both ends, and wrap when they do not fit. */
export default function Row({ spread, style, ...props }) {
  return <View style={[styles.row, spread && styles.spread, style]} {...props} />;
}

/** The part of a row that takes the width left over. */
export const Fill = ({ style, ...props }) => <View style={[styles.fill, style]} {...props} />;

export function Fact({ label, value }) {
  return (
    <Row spread accessible>
      <Text tone="label">{label}</Text>
      <Text bold>{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.tight },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
  fill: { flex: 1 },
});
