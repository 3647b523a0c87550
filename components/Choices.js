import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Text from './Text';
import Touchable from './Touchable';

/** One of a few. Each option is `{ key, label }`. */
export default function Choices({ label, options, value, onChange }) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.key === value;
        return (
          <Touchable
            key={option.key}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.key)}
            style={[styles.option, { backgroundColor: chosen ? colors.header : colors.inset }]}
          >
            <Text variant="label" bold center tone={chosen ? 'onFill' : 'value'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.button,
  },
});
