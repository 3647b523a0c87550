import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/Field';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { PARAMETERS, formatAverage, withUnit } from '../../rules/parameters';
import { useTextScale } from '../../theme/useTextScale';
import { useUnits } from '../hooks/selections';
import { useUsualWords } from './useUsualWords';

function Average({ parameter, value, remark }) {
  const scale = useTextScale();
  return (
    <Row accessible testID={`usual-${parameter.key}`} style={styles.row}>
      <Text variant="label" tone="label" style={{ width: 40 * scale }}>
        {parameter.label}
      </Text>
      <Text variant="label" bold digits style={{ minWidth: 88 * scale }}>
        {withUnit(formatAverage(parameter, value), parameter, useUnits())}
      </Text>
      {remark && <Text variant="caption">{remark}</Text>}
    </Row>
  );
}

/** A session's averages, each beside the profile's usual range. It goes inside a card. */
export default function UsualAverages({ session }) {
  const { summary } = session;
  const { remarkOn, footnote, error } = useUsualWords(session);
  return (
    <View style={styles.list}>
      <Text variant="caption" tone="label">
        Averages
      </Text>
      {PARAMETERS.filter(({ key }) => summary[key]).map((parameter) => (
        <Average
          key={parameter.key}
          parameter={parameter}
          value={summary[parameter.key].avg}
          remark={remarkOn(parameter)}
        />
      ))}
      {footnote && (
        <Text variant="label" tone="label">
          {footnote}
        </Text>
      )}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
});
