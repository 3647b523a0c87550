import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/Field';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { PARAMETERS, PARAMETERS_WITH_CONFIDENCE, formatAverage, withUnit } from '../../rules/parameters';
import { kindOf } from '../../rules/sessionKinds';
import { useActions } from '../../state/storesContext';
import { useTextScale } from '../../theme/useTextScale';
import { useUnits } from '../hooks/selections';
import { useQuery } from '../hooks/useQuery';
import { describeMissing, describePlace } from './usualWords';

function Average({ parameter, value, remark }) {
  const scale = useTextScale();
  return (
    <Row accessible testID={`usual-${parameter.key}`} style={styles.row}>
      <Text variant="label" tone="label" style={{ width: 40 * scale }}>
        {parameter.label}
      </Text>
      <Text variant="label" bold digits style={{ minWidth: 80 * scale }}>
        {withUnit(formatAverage(parameter, value), parameter, useUnits())}
      </Text>
      {remark && <Text variant="caption">{remark}</Text>}
    </Row>
  );
}

function Remark({ text }) {
  return (
    <Text variant="label" tone="label">
      {text}
    </Text>
  );
}

/** A session's averages, each beside the profile's usual range. It goes inside a card. */
export default function UsualAverages({ session }) {
  const { id, profileId, deviceId, summary } = session;
  const { readUsualFor } = useActions('trends');
  const { reportsRrpOrPvi } = useActions('sensor');
  const { data: usual, error } = useQuery(`${id} ${profileId}`, () => readUsualFor(session));
  const averaged = PARAMETERS.filter(({ key }) => summary[key]);
  const unsettled = PARAMETERS_WITH_CONFIDENCE.filter(({ key }) => !summary[key]).map(({ label }) => label);
  const expected = reportsRrpOrPvi(deviceId) || unsettled.length < PARAMETERS_WITH_CONFIDENCE.length;
  // A newcomer is told once, and not beside each average.
  const missing = new Set(averaged.map(({ key }) => usual?.[key].missing));
  const [allMissing] = missing.size === 1 ? missing : [];

  function remarkOn(parameter) {
    const range = usual?.[parameter.key];
    if (!range || allMissing) return null;
    if (range.missing) return describeMissing(kindOf(session), range.missing);
    return describePlace(parameter, summary[parameter.key].avg, range);
  }

  return (
    <View style={styles.list}>
      {averaged.map((parameter) => (
        <Average
          key={parameter.key}
          parameter={parameter}
          value={summary[parameter.key].avg}
          remark={remarkOn(parameter)}
        />
      ))}
      {expected && unsettled.length > 0 && (
        <Remark text={`${unsettled.join(' and ')} never reached high confidence.`} />
      )}
      {allMissing > 0 && <Remark text={`${describeMissing(kindOf(session), allMissing)}.`} />}
      <FieldError message={error && `Could not read your usual range. ${error}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
});
