import { StyleSheet } from 'react-native';
import Card, { Divider } from '../../components/Card';
import Icon from '../../components/Icon';
import { Pending } from '../../components/Message';
import Row, { Fill } from '../../components/Row';
import Text, { Caption, Hint } from '../../components/Text';
import { pluralOfKind } from '../../rules/sessions/sessionKinds';
import { NEAR_DAYS, NEEDED_OCCASIONS } from '../../rules/trends/nearDays';
import { describeCounts, describeOtherTags, findingInParts } from '../../rules/trends/trendWords';
import { useStores } from '../../state/storesContext';
import { useUnits } from '../hooks/selections';
import { useLatest } from '../hooks/useLatest';
import { useQuery } from '../hooks/useQuery';

function Finding({ finding, kind, limits }) {
  const [subject, difference, likely] = findingInParts(finding, limits, useUnits());
  return (
    <Row accessible testID="finding" style={styles.finding}>
      <Icon name={finding.difference > 0 ? 'arrow-up-circle-outline' : 'arrow-down-circle-outline'} size={24} />
      <Fill>
        <Text>
          {`${subject} `}
          <Text bold>{difference}</Text>
          <Text tone="label">{` ${likely}`}</Text>
        </Text>
        <Caption>{describeCounts(finding, kind)}</Caption>
      </Fill>
    </Row>
  );
}

/** What goes with each tag, across all the measures of the kind in view. It is read after the plot, and never holds that up. */
export default function Findings({ profileId, view }) {
  const { readFindings } = useStores().trends;
  const asked = { kind: view.kind, tag: view.tag, limits: view.limits, ...view.dates };
  const query = useQuery(JSON.stringify(asked), async () => ({ ...asked, ...(await readFindings(profileId, asked)) }));
  const findings = useLatest(query.data);
  if (query.error) return <Pending what="the findings" {...query} />;
  if (!findings) return null;
  const { found, tooFew, kind, limits, tag } = findings;
  const others = describeOtherTags(findings);
  if (found.length + others.length === 0) return null;
  const notes = [
    tooFew.length > 0 &&
      `A finding needs ${NEEDED_OCCASIONS} separate occasions, with untagged ${pluralOfKind(kind)} within ${NEAR_DAYS} days.`,
    !tag && 'Choose a tag to see the figures with it and without.',
  ].filter(Boolean);
  return (
    <Card title="Findings" testID="findings" aria-busy={!query.data}>
      {found.map((finding) => (
        <Finding key={`${finding.measure.key} ${finding.tag}`} finding={finding} kind={kind} limits={limits} />
      ))}
      {found.length > 0 && others.length > 0 && <Divider />}
      {others.map((sentence) => (
        <Text key={sentence} variant="label">
          {sentence}
        </Text>
      ))}
      {notes.length > 0 && <Hint>{notes.join(' ')}</Hint>}
    </Card>
  );
}

const styles = StyleSheet.create({
  finding: { alignItems: 'flex-start' },
});
