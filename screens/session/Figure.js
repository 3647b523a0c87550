import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { SPACE } from '../../theme/spacing';

const NUMBER = /(\d[\d.]*)/;

/** A `value` in words, such as "12 min 5 s", with its numbers large and its units small. Its children go below. */
export default function Figure({ label, value, variant = 'tile', children, ...props }) {
  return (
    <View {...props}>
      <View accessible>
        <Text variant="label" tone="label">
          {label}
        </Text>
        <Text variant={variant}>
          {value.split(NUMBER).map((part, place) =>
            place % 2 === 1 ? (
              part
            ) : (
              <Text key={place} variant="label" tone="label">
                {part}
              </Text>
            ),
          )}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Figures side by side, as many to a line as there is room for. */
export const FigureRow = ({ style, ...props }) => <View style={[styles.row, style]} {...props} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.gap, rowGap: 6 },
});
