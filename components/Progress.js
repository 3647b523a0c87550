import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Button from './Button';
import Row from './Row';
import Text from './Text';
import { useSpoken } from './useSpoken';

/** Work that is under way. */
export default function Progress({ label, percent, onCancel }) {
  const colors = useColors();
  useSpoken(label);
  return (
    <>
      <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.progress}>
        <Row spread>
          <Text bold>{label}</Text>
          <Text tone="label" digits>{`${percent}%`}</Text>
        </Row>
        <View style={[styles.track, { backgroundColor: colors.divider }]}>
          <View style={[styles.bar, { backgroundColor: colors.accent, width: `${percent}%` }]} />
        </View>
      </View>
      {onCancel && <Button kind="quiet" title="Cancel" onPress={onCancel} />}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.tight },
  track: { height: 8, borderRadius: 4, overflow: 'hidden' },
  bar: { height: '100%' },
});
