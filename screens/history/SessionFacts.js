import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { sessionDates } from '../../rules/dateWords';
import { PARAMETER, formatAverage, withUnit } from '../../rules/parameters';
import { kindLabel } from '../../rules/sessionKinds';
import { sortTags } from '../../rules/tags';
import { isolate } from '../../rules/textDirection';
import { formatDuration, formatTime } from '../../rules/time';

function Average({ parameter, figures, units }) {
  const text = formatAverage(parameter, figures?.avg);
  return (
    <Text variant="caption" tone="label">
      {`${parameter.label} `}
      <Text variant="label" bold>
        {figures ? withUnit(text, parameter, units) : text}
      </Text>
    </Text>
  );
}

function dropInWords({ drop }, units) {
  return `${drop < 0 ? 'Rose' : 'Drop'} ${withUnit(String(Math.abs(drop)), PARAMETER.pr, units)}`;
}

/** What a row of History says, in two lines, and a third for tags and the note. */
export default function SessionFacts({ session, units }) {
  const { startedAt, utcOffset, seconds, summary, recovery, tags, note, syncState } = session;
  const dates = sessionDates(session);
  return (
    <>
      <Row spread>
        <Text variant="label" bold>
          {recovery ? `${dropInWords(recovery, units)} · ${dates}` : dates}
        </Text>
        <Text variant="caption" tone="label">
          {kindLabel(session)}
        </Text>
      </Row>
      <Row spread style={styles.line}>
        <Text variant="caption" tone="label">{`${formatTime(startedAt, utcOffset)} · ${formatDuration(seconds)}`}</Text>
        <Row spread style={styles.averages}>
          <Average parameter={PARAMETER.spo2} figures={summary.spo2} units={units} />
          <Average parameter={PARAMETER.pr} figures={summary.pr} units={units} />
        </Row>
      </Row>
      {(tags.length > 0 || note !== null) && (
        <Row style={styles.wraps}>
          {tags.length > 0 && (
            <Text variant="caption" tone="accent" bold>
              {sortTags(tags).map(isolate).join(' · ')}
            </Text>
          )}
          {note !== null && (
            <Text testID="excerpt" variant="caption" numberOfLines={1} style={styles.note}>
              {note.split(/[\r\n]/, 1)[0]}
            </Text>
          )}
        </Row>
      )}
      {syncState === 'failed' && (
        <Row>
          <Icon name="alert-circle" tone="alarm" size={14} />
          <Text variant="caption" tone="alarm">
            Health sync failed
          </Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'baseline' },
  averages: { flexShrink: 1 },
  wraps: { flexWrap: 'wrap' },
  note: { flexGrow: 1, flexBasis: 100 },
});
