import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/useColors';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A small pill to tap, filled while it is `on`. Its touch target is taller than it looks. */
export default function Chip({ text, icon, endIcon, on, ...props }) {
  const colors = useColors();
  const tone = on ? 'onButton' : 'value';
  return (
    <Touchable meaning={text} style={styles.target} {...props}>
      <View style={[styles.pill, { backgroundColor: on ? colors.button : colors.inset }]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone}>
          {text}
        </Text>
        {endIcon && <Icon name={endIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

export const Chips = (props) => <View style={styles.chips} {...props} />;

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: 4 },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 18,
  },
});
