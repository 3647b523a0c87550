import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Text, { useTypeStyle } from '../../components/Text';
import { formatValue, withUnit } from '../../rules/parameters';
import { counts, shownValue } from '../../rules/samples/readings';
import { useUnits } from '../hooks/selections';
import { trustInWords } from './chartWords';

// Each of these is drawn again only when its own words change.

function Moment({ store, parameter }) {
  const caption = `${parameter.name}, ${parameter.units[useUnits()]}`;
  return (
    <Text variant="barCaption" tone="label" digits numberOfLines={1} style={styles.left}>
      {useStore(store, ({ cursor }) => cursor?.time ?? caption)}
    </Text>
  );
}

function Value({ store, track, parameter }) {
  const units = useUnits();
  const isGood = useStore(store, ({ cursor }) => counts(cursor?.sample, parameter));
  const text = useStore(store, ({ cursor }) => {
    if (!cursor) return '';
    const value = shownValue(cursor.sample, parameter);
    const amount = value !== null && withUnit(formatValue(parameter, value), parameter, units);
    return [amount, trustInWords(track, parameter, cursor)].filter(Boolean).join(', ');
  });
  return (
    <Text
      variant={isGood ? 'bar' : 'barCaption'}
      bold={isGood}
      digits
      tone={isGood ? 'value' : 'label'}
      style={styles.right}
    >
      {text}
    </Text>
  );
}

/** What the cursor stands on, or else what the chart shows. Its height is fixed, so nothing moves under the finger. */
function Readout({ charts: { store, track }, parameter }) {
  return (
    <View accessible testID={`readout-${parameter.key}`} style={{ height: useTypeStyle('bar').lineHeight }}>
      <Moment store={store} parameter={parameter} />
      <Value store={store} track={track} parameter={parameter} />
    </View>
  );
}

export default memo(Readout);

const styles = StyleSheet.create({
  left: { position: 'absolute', bottom: 0, left: 0, right: 0 },
  right: { position: 'absolute', bottom: 0, right: 0 },
});
