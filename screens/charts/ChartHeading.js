import { View } from 'react-native';
import { useStore } from 'zustand';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { formatMoment } from '../../rules/charts/ticks';
import { formatValue, withUnit } from '../../rules/parameters';
import { quality, shownValue } from '../../rules/readings';
import { useUnits } from '../hooks/selections';

/** How far the cursor's value can be trusted, where that needs saying. */
export function trustInWords(sample, parameter) {
  const grade = quality(sample, parameter);
  if (grade === 'missing') return sample && !sample.signalOk ? 'poor signal' : 'no reading';
  return parameter.confidence ? `${grade === 'good' ? 'high' : 'low'} confidence` : '';
}

/** A chart's name, and what the cursor stands on. It has two lines either way, so nothing moves under the finger. */
export default function ChartHeading({ store, session, parameter }) {
  const units = useUnits();
  const cursor = useStore(store, (state) => state.cursor);
  const value = cursor && shownValue(cursor.sample, parameter);
  const shown =
    value === null ? formatValue(parameter, null) : withUnit(formatValue(parameter, value), parameter, units);
  const counts = cursor && quality(cursor.sample, parameter) === 'good';
  return (
    <View accessible testID={`readout-${parameter.key}`}>
      <Row spread>
        <Text variant="bar" bold>
          {parameter.label}
        </Text>
        <Text variant="bar" bold={counts} digits tone={counts ? 'value' : 'label'}>
          {cursor ? shown : parameter.units[units]}
        </Text>
      </Row>
      <Row spread>
        <Text variant="barCaption" tone="label" digits>
          {cursor ? formatMoment(session, cursor.second) : parameter.name}
        </Text>
        <Text variant="barCaption" tone="label">
          {cursor ? trustInWords(cursor.sample, parameter) : ''}
        </Text>
      </Row>
    </View>
  );
}
