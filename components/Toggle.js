import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/spacing';
import { Fill } from './Row';
import SwitchFace from './SwitchFace';
import Text from './Text';
import Touchable from './Touchable';

/** The whole row is the switch. */
export default function Toggle({ label, hint, value, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Fill>
        <Text bold>{label}</Text>
        {hint && (
          <Text variant="label" tone="label">
            {hint}
          </Text>
        )}
      </Fill>
      <SwitchFace on={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
});
