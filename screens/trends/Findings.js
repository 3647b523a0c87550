import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Card, { Divider } from '../../components/Card';
import Icon from '../../components/Icon';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { pluralOfKind } from '../../rules/sessions/sessionKinds';
import { findingsOf } from '../../rules/trends/findings';
import { NEEDED_ON_EACH_SIDE } from '../../rules/trends/statistics';
import { describeCounts, describeUnclear, findingInParts } from '../../rules/trends/trendWords';
import { useAfterPaint } from '../hooks/useAfterPaint';

function Finding({ finding, kind, limits }) {
  const [subject, difference, likely] = findingInParts(finding, limits);
  return (
    <Row accessible testID="finding" style={styles.finding}>
      <Icon name={finding.difference > 0 ? 'arrow-up-circle-outline' : 'arrow-down-circle-outline'} size={24} />
      <Fill>
        <Text>
          {`${subject} `}
          <Text bold>{difference}</Text>
          <Text tone="label">{` ${likely}`}</Text>
        </Text>
        <Text variant="caption" tone="label">
          {describeCounts(finding, kind)}
        </Text>
      </Fill>
    </Row>
  );
}

/** What goes with each tag, across all the measures of the kind in view. With no tags it is not there. */
export default function Findings({ view }) {
  // They are worked out after the plot is drawn, so that years of sessions do not hold it up.
  const range = useAfterPaint(view, null);
  const { sessions, kind, limits, tag } = range ?? {};
  const findings = useMemo(
    () => sessions && findingsOf({ sessions, kind, limits, tag }),
    [sessions, kind, limits, tag],
  );
  if (!findings) return null;
  const { found, unclear, tries } = findings;
  if (found.length + unclear.length === 0) return null;
  const needed = `A tag is compared once the range has ${NEEDED_ON_EACH_SIDE} ${pluralOfKind(kind)} with it and ${NEEDED_ON_EACH_SIDE} without.`;
  return (
    <Card title="Findings" testID="findings" aria-busy={sessions !== view.sessions}>
      {found.map((finding) => (
        <Finding key={`${finding.measure.key} ${finding.tag}`} finding={finding} kind={kind} limits={limits} />
      ))}
      {found.length > 0 && unclear.length > 0 && <Divider />}
      {unclear.length > 0 && (
        <Text variant="label" tone="label">
          {tries > 0 ? describeUnclear(unclear) : `${describeUnclear(unclear)} ${needed}`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  finding: { alignItems: 'flex-start' },
});
