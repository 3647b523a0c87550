import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Text from './Text';

/** A line of chips. `items` maps each label to its value. */
export default function Figures({ items, variant = 'section' }) {
  const borderColor = useColors().divider;
  return (
    <View style={styles.line}>
      {Object.entries(items).map(([label, value]) => (
        <View key={label} accessible style={[styles.chip, { borderColor }]}>
          <Text variant="caption" tone="label" center>
            {label}
          </Text>
          <Text variant={variant} bold center>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: SPACE.tight,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});
