import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Text, { useTypeStyle } from '../../components/Text';
import { counts } from '../../rules/samples/readings';
import { useUnits } from '../hooks/selections';
import { cursorInWords } from './chartWords';

const COUNTED = { variant: 'bar', bold: true };
const QUIET = { variant: 'barCaption', tone: 'label' };

/** What the cursor stands on, or else what the chart shows. Its height is fixed, so nothing moves under the finger. */
export default function Readout({ shown, track, parameter }) {
  const units = useUnits();
  const cursor = useStore(shown, (state) => state.cursor);
  const size = { height: useTypeStyle('bar').lineHeight };
  return (
    <View accessible testID={`readout-${parameter.key}`} style={[styles.row, size]}>
      <Text digits numberOfLines={1} {...QUIET}>
        {cursor?.time ?? `${parameter.name}, ${parameter.units[units]}`}
      </Text>
      {cursor && (
        <Text digits style={styles.amount} {...(counts(cursor.sample, parameter) ? COUNTED : QUIET)}>
          {cursorInWords(track, parameter, cursor, units)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'flex-end', columnGap: 6 },
  amount: { flexShrink: 0 },
});
