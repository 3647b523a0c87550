import { StyleSheet, View } from 'react-native';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { kindLabel } from '../../rules/sessionKinds';
import { formatDate, formatDayAndMonth, formatDuration, formatTime, localDate } from '../../rules/time';

/** Rounding must not turn "nearly all" into all, nor "a little" into none. */
export function formatShare(part, whole) {
  const percent = (part * 100) / whole;
  return `${percent > 0 && percent < 1 ? 'under 1' : Math.floor(percent)}%`;
}

/** When a session began and ended, and with its `overview`, how much of that time had a good signal. */
export default function SessionSummary({ session, overview }) {
  const { startedAt, endedAt, utcOffset, seconds, type } = session;
  const isOneDay = localDate(startedAt, utcOffset) === localDate(endedAt, utcOffset);
  const dates = [!isOneDay && formatDayAndMonth(startedAt, utcOffset), formatDate(endedAt, utcOffset)];
  const times = new Set([startedAt, endedAt].map((at) => formatTime(at, utcOffset)));
  return (
    <View testID="session-summary" style={styles.summary}>
      <Row spread style={styles.summary}>
        <Text bold heading={2}>
          {dates.filter(Boolean).join(' – ')}
        </Text>
        <Pill text={kindLabel(session)} fill={type === 'spot' ? 'button' : 'value'} />
      </Row>
      <Text>{`${[...times].join(' – ')}, ${formatDuration(seconds)}`}</Text>
      {overview && (
        <Text
          variant="label"
          tone="label"
        >{`Good signal for ${formatShare(overview.validCount, seconds)} of the time`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { rowGap: 4 },
});
