import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import Icon from '../../components/Icon';
import { Fill } from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { PARAMETER, PARAMETERS } from '../../rules/parameters';
import { plural } from '../../rules/wording';
import { useColors } from '../../theme/useColors';
import { useUnits } from '../hooks/selections';
import { describeStretch } from './stretchWords';

const FIRST_ROWS = 5;
const MORE_ROWS = 25;
const ORDERS = [
  { key: 'time', label: 'By time' },
  { key: 'worst', label: 'Worst first' },
];

const StretchRow = memo(function StretchRow({ session, parameter, stretch, onPick }) {
  const { when, what } = describeStretch(session, parameter, stretch, useUnits());
  return (
    <Touchable
      testID="stretch"
      style={[styles.row, { borderColor: useColors().divider }]}
      onPress={() => onPick(parameter.key, stretch)}
    >
      <Fill>
        <Text variant="label" bold>
          {what}
        </Text>
        <Text variant="caption" tone="label" digits>
          {when}
        </Text>
      </Fill>
      <Icon name="search-outline" />
    </Touchable>
  );
});

function StretchList({ stretches, ...row }) {
  const [count, setCount] = useState(FIRST_ROWS);
  const left = stretches.length - count;
  return (
    <>
      <View>
        {stretches.slice(0, count).map((stretch) => (
          <StretchRow key={stretch.from} stretch={stretch} {...row} />
        ))}
      </View>
      {left > 0 && (
        <Button kind="quiet" title={`Show more (${left} left)`} onPress={() => setCount(count + MORE_ROWS)} />
      )}
    </>
  );
}

/** `stretches` has each limited parameter's, in the chosen `order`. */
function StretchesCard({ session, stretches, order, onOrder, onPick }) {
  const options = PARAMETERS.filter(({ key }) => stretches[key]?.length > 0).map(({ key, label }) => ({
    key,
    label: `${label} (${stretches[key].length})`,
  }));
  const [chosen, choose] = useState(null);
  const key = (options.find((option) => option.key === chosen) ?? options[0])?.key;
  return (
    <Card testID="stretches" title="Outside your limits">
      {!key && <Text tone="label">Nothing went outside your current limits.</Text>}
      {key && (
        <>
          {options.length > 1 ? (
            <Choices label="Parameter" options={options} value={key} onChange={choose} />
          ) : (
            <Text tone="label">{`${PARAMETER[key].label}, ${plural(stretches[key].length, 'time')}`}</Text>
          )}
          {stretches[key].length > 1 && <Choices label="Order" options={ORDERS} value={order} onChange={onOrder} />}
          <StretchList
            key={`${key} ${order}`}
            session={session}
            parameter={PARAMETER[key]}
            stretches={stretches[key]}
            onPick={onPick}
          />
        </>
      )}
    </Card>
  );
}

export default memo(StretchesCard);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 6, borderTopWidth: 1 },
});
