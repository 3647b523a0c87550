import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import Icon from '../../components/Icon';
import { Fill } from '../../components/Row';
import Text, { Caption } from '../../components/Text';
import Touchable from '../../components/Touchable';
import { worstFirst } from '../../rules/limits/stretches';
import { PARAMETERS } from '../../rules/parameters';
import { plural } from '../../rules/text/wording';
import { useColors } from '../../theme/useColors';
import { useUnits } from '../hooks/selections';
import { describeStretch } from './chartWords';

const FIRST_ROWS = 5;
const MORE_ROWS = 25;
const ORDERS = [
  { key: 'time', label: 'By time' },
  { key: 'worst', label: 'Worst first' },
];

function StretchRow({ when, what, onPress }) {
  return (
    <Touchable testID="stretch" style={[styles.row, { borderColor: useColors().divider }]} onPress={onPress}>
      <Fill>
        <Text variant="label" bold>
          {what}
        </Text>
        <Caption digits>{when}</Caption>
      </Fill>
      <Icon name="search-outline" />
    </Touchable>
  );
}

function StretchList({ charts, parameter, inTime, order, places }) {
  const { key } = parameter;
  const [count, setCount] = useState(FIRST_ROWS);
  const stretches = order === 'worst' ? worstFirst(inTime, charts.limits[key]) : inTime;
  const units = useUnits();
  const describe = (stretch) => describeStretch(charts.session, parameter, stretch, units);
  const left = stretches.length - count;

  function pick(place) {
    charts.store.getState().showStretch({ key, stretches, place });
    places.reveal(key);
  }

  return (
    <>
      <View>
        {stretches.slice(0, count).map((stretch, place) => (
          <StretchRow key={stretch.from} {...describe(stretch)} onPress={() => pick(place)} />
        ))}
      </View>
      {left > 0 && (
        <Button kind="quiet" title={`Show more (${left} left)`} onPress={() => setCount(count + MORE_ROWS)} />
      )}
    </>
  );
}

/** Lists each stretch outside a limit. With none it is not there. */
function StretchesCard({ charts, stretches, places }) {
  const [chosen, choose] = useState(null);
  const [order, setOrder] = useState('time');
  const countOf = ({ key }) => stretches[key]?.length;
  const parameters = PARAMETERS.filter(countOf);
  const parameter = parameters.find(({ key }) => key === chosen) ?? parameters[0];
  if (!parameter) return null;

  const options = parameters.map((one) => ({ key: one.key, label: `${one.label} (${countOf(one)})` }));
  return (
    <Card testID="stretches" title="Outside your limits">
      {options.length > 1 ? (
        <Choices label="Parameter" options={options} value={parameter.key} onChange={choose} />
      ) : (
        <Text tone="label">{`${parameter.label}, ${plural(countOf(parameter), 'time')}`}</Text>
      )}
      {countOf(parameter) > 1 && <Choices label="Order" options={ORDERS} value={order} onChange={setOrder} />}
      <StretchList
        key={`${parameter.key} ${order}`}
        charts={charts}
        parameter={parameter}
        inTime={stretches[parameter.key]}
        order={order}
        places={places}
      />
    </Card>
  );
}

export default memo(StretchesCard);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 6, borderTopWidth: 1 },
});
