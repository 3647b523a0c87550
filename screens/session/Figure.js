import { StyleSheet, View } from 'react-native';
import Text, { Hint } from '../../components/Text';
import { SPACE } from '../../theme/spacing';

const NUMBER = /(\d[\d.]*)/;

/** A `value` in words, such as "12 min 5 s", with its numbers large and its units small. Its children go below. */
export default function Figure({ label, value, mark, variant = 'tile', labelVariant = 'label', ...props }) {
  const { accessible = true, children, style, ...whole } = props;
  const parts = value.split(NUMBER);
  return (
    <View style={[styles.figure, style]} {...whole}>
      <View accessible={accessible}>
        <Text variant={labelVariant} tone="label">
          {label}
          {mark && <Text variant={labelVariant} bold tone="alarm">{` ${mark}`}</Text>}
        </Text>
        <Text variant={variant} tone={mark && 'alarm'}>
          {parts.map((part, place) => (place % 2 === 1 || parts.length === 1 ? part : <Hint key={place}>{part}</Hint>))}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Figures side by side, as many to a line as there is room for. */
export const FigureRow = ({ style, ...props }) => <View style={[styles.row, style]} {...props} />;

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.gap, rowGap: 6 },
});
