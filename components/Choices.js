import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import { useTextScale } from '../theme/useTextScale';
import Text from './Text';
import Touchable from './Touchable';

const LONG_LABEL = 8;

/** One of a few. Each option is `{ key, label }`. As a `strip` they take less room, and a long label is set small. */
export default function Choices({ label, options, value, onChange, strip }) {
  const colors = useColors();
  const scale = useTextScale();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, strip ? { backgroundColor: colors.inset } : styles.apart]}
    >
      {options.map((option) => {
        const chosen = option.key === value;
        const small = strip && option.label.length > LONG_LABEL;
        return (
          <Touchable
            key={option.key}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.key)}
            style={[
              styles.option,
              small ? { flexBasis: 60 * scale } : { paddingHorizontal: strip ? 2 * scale ** 2 : 8 },
              { backgroundColor: chosen ? colors.button : colors.inset },
            ]}
          >
            <Text variant={small ? 'caption' : 'label'} bold center tone={chosen ? 'onButton' : 'value'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.button },
  apart: { gap: 6 },
  option: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center', borderRadius: RADIUS.button },
});
