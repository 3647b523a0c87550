import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Text, { useTypeStyle } from '../../components/Text';
import { formatValue, withUnit } from '../../rules/parameters';
import { quality, shownValue } from '../../rules/readings';
import { useUnits } from '../hooks/selections';

/** How far the cursor's value can be trusted, where that needs saying. */
export function trustInWords(sample, parameter) {
  const grade = quality(sample, parameter);
  if (grade === 'missing') return sample && !sample.signalOk ? 'poor signal' : 'no reading';
  return parameter.confidence ? `${grade === 'good' ? 'high' : 'low'} confidence` : '';
}

// Each of these is drawn again only when its own words change.

function Value({ store, parameter }) {
  const units = useUnits();
  const counts = useStore(store, ({ cursor }) => quality(cursor?.sample, parameter) === 'good');
  const text = useStore(store, ({ cursor }) => {
    if (!cursor) return parameter.units[units];
    const value = shownValue(cursor.sample, parameter);
    const number = formatValue(parameter, value);
    return value === null ? number : withUnit(number, parameter, units);
  });
  return (
    <Text variant="bar" bold={counts} digits tone={counts ? 'value' : 'label'} style={styles.topRight}>
      {text}
    </Text>
  );
}

function Caption({ store, wordsFor, style }) {
  return (
    <Text variant="barCaption" tone="label" digits style={style}>
      {useStore(store, ({ cursor }) => wordsFor(cursor))}
    </Text>
  );
}

/** A chart's name, and what the cursor stands on. Its height is fixed, so nothing moves under the finger. */
function ChartHeading({ store, parameter }) {
  const height = useTypeStyle('bar').lineHeight + useTypeStyle('barCaption').lineHeight;
  return (
    <View accessible testID={`readout-${parameter.key}`} style={{ height }}>
      <Text variant="bar" bold style={styles.topLeft}>
        {parameter.label}
      </Text>
      <Value store={store} parameter={parameter} />
      <Caption store={store} style={styles.bottomLeft} wordsFor={(cursor) => cursor?.time ?? parameter.name} />
      <Caption
        store={store}
        style={styles.bottomRight}
        wordsFor={(cursor) => (cursor ? trustInWords(cursor.sample, parameter) : '')}
      />
    </View>
  );
}

export default memo(ChartHeading);

const styles = StyleSheet.create({
  topLeft: { position: 'absolute', top: 0, left: 0 },
  topRight: { position: 'absolute', top: 0, right: 0 },
  bottomLeft: { position: 'absolute', bottom: 0, left: 0 },
  bottomRight: { position: 'absolute', bottom: 0, right: 0 },
});
