import { StyleSheet } from 'react-native';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { formatDate, formatTime } from '../../rules/text/time';

/** The first line of a result: its chips, and when its session began. */
export default function ResultHeading({ session: { startedAt, utcOffset }, children }) {
  return (
    <Row>
      <Fill>{children}</Fill>
      <Text testID="result-when" variant="barCaption" tone="label" style={styles.when}>
        {`${formatDate(startedAt, utcOffset)}\n${formatTime(startedAt, utcOffset)}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  when: { textAlign: 'right' },
});
