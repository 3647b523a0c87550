import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text, { Caption } from '../../components/Text';
import { nightMeasures } from '../../rules/limits/timeBelow';
import { PARAMETER, formatAverage, withUnit } from '../../rules/parameters';
import { excerptOf } from '../../rules/sessions/search';
import { KINDS } from '../../rules/sessions/sessionKinds';
import { sortTags } from '../../rules/sessions/tags';
import { sessionDates } from '../../rules/text/dateWords';
import { isolate } from '../../rules/text/textDirection';
import { formatDuration, formatTime } from '../../rules/text/time';
import { LARGE_TEXT } from '../../theme/type';
import { useTextScale } from '../../theme/useTextScale';

const { spo2, pr } = PARAMETER;

function Average({ parameter, figures, units }) {
  const text = formatAverage(parameter, figures?.avg);
  return (
    <Text variant="caption" tone="label">
      {`${parameter.label} `}
      <Text variant="label" bold digits>
        {figures ? withUnit(text, parameter, units) : text}
      </Text>
    </Text>
  );
}

/** A test's drop, or a night's lowest SpO2 and time below. Null for other kinds. */
function ownMeasures(session, limits, units) {
  if (session.recovery) {
    const { drop } = session.recovery;
    return `${drop < 0 ? 'Rose' : 'Drop'} ${withUnit(String(Math.abs(drop)), pr, units)}`;
  }
  if (session.kind !== 'night' || !session.summary.spo2) return null;
  const { lowest, timeBelow } = nightMeasures(session, limits);
  const below = timeBelow === null ? '' : ` · ${formatDuration(timeBelow)} below ${limits.spo2.low}%`;
  return `Lowest ${lowest}%${below}`;
}

/** What a row of History says. `terms` are those of the search that found it. */
export default function SessionFacts({ session, units, limits, terms }) {
  const { kind, startedAt, utcOffset, seconds, summary, tags, note, syncState } = session;
  const measures = ownMeasures(session, limits, units);
  // A test's last few seconds would only push its line onto a second one.
  const duration = formatDuration(session.recovery ? Math.min(seconds, 60) : seconds);
  const isBeside = useTextScale() < LARGE_TEXT;
  const found = note && excerptOf(note, terms);
  return (
    <>
      <Row spread style={styles.close}>
        <View style={[styles.when, { flexBasis: isBeside ? 0 : '100%' }]}>
          <Row style={styles.close}>
            <Icon name={KINDS[kind].icon} size={18} />
            <Text variant="label" bold>
              {sessionDates(session)}
            </Text>
          </Row>
          <Caption style={styles.time}>
            {`${KINDS[kind].label} · ${formatTime(startedAt, utcOffset)} · ${duration}`}
          </Caption>
        </View>
        <View style={[styles.averages, isBeside && styles.beside]}>
          <Average parameter={spo2} figures={summary.spo2} units={units} />
          <Average parameter={pr} figures={summary.pr} units={units} />
        </View>
      </Row>
      {measures && <Text variant="label">{measures}</Text>}
      {(tags.length > 0 || note !== null) && (
        <Row style={styles.wraps}>
          {tags.length > 0 && (
            <Text variant="caption" tone="accent" bold>
              {sortTags(tags).map(isolate).join(' · ')}
            </Text>
          )}
          {note !== null && (
            <Text
              testID="excerpt"
              variant="caption"
              numberOfLines={found ? 2 : 1}
              style={found ? styles.found : styles.note}
            >
              {found ?? note.split(/[\r\n]/, 1)[0]}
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
  close: { columnGap: 4 },
  when: { flexGrow: 1, flexShrink: 1, alignSelf: 'flex-start' },
  time: { paddingTop: 2 },
  averages: { flexShrink: 1, alignSelf: 'flex-start' },
  beside: { alignItems: 'flex-end' },
  wraps: { flexWrap: 'wrap' },
  found: { width: '100%' },
  note: { flexGrow: 1, flexBasis: 100 },
});
