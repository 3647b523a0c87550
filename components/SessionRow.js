import { StyleSheet, View } from 'react-native';
import { kindLabel } from '../rules/sessionKinds';
import { formatDate, formatTime } from '../rules/time';
import Pill from './Pill';
import Row from './Row';
import Text from './Text';

export function SessionHeading({ session, heading }) {
  const { startedAt, utcOffset, type } = session;
  return (
    <Row spread style={styles.heading}>
      <View style={styles.when}>
        <Text bold heading={heading}>
          {formatDate(startedAt, utcOffset)}
        </Text>
        <Text variant="label" tone="label">
          {formatTime(startedAt, utcOffset)}
        </Text>
      </View>
      <Pill text={kindLabel(session)} fill={type === 'spot' ? 'header' : 'value'} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { rowGap: 6 },
  when: { flexShrink: 1 },
});
