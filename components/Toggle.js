import { StyleSheet } from 'react-native';
import { LARGE_TEXT } from '../theme/type';
import { useTextScale } from '../theme/useTextScale';
import Icon from './Icon';
import { Fill } from './Row';
import SwitchFace from './SwitchFace';
import Text, { Hint } from './Text';
import Touchable from './Touchable';

/** The whole row is the switch. */
export default function Toggle({ icon, label, hint, value, onChange }) {
  const hasRoom = useTextScale() < LARGE_TEXT;
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && hasRoom && <Icon name={icon} size={22} />}
      <Fill>
        <Text>{label}</Text>
        {hint && <Hint>{hint}</Hint>}
      </Fill>
      <SwitchFace on={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
