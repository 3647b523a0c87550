import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { RADIUS } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';
import { useTextScale } from '../../theme/useTextScale';

const isLong = (label) => label.length > 8;

/** One of a few, in one strip. Each option is `{ key, label }`; a long label is set small, and may take two lines. */
export default function Segments({ label, options, value, onChange }) {
  const colors = useColors();
  const scale = useTextScale();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.strip, { backgroundColor: colors.inset }]}>
      {options.map((option) => {
        const chosen = option.key === value;
        const long = isLong(option.label);
        return (
          <Touchable
            key={option.key}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.key)}
            style={[
              styles.option,
              long ? { flexBasis: 60 * scale } : { paddingHorizontal: 2 * scale ** 2 },
              chosen && { backgroundColor: colors.header },
            ]}
          >
            <Text variant={long ? 'caption' : 'label'} bold center tone={chosen ? 'onFill' : 'value'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.button },
  option: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.button },
});
