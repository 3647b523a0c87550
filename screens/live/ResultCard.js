import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Button, { ButtonRow } from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Text from '../../components/Text';
import { marksOf } from '../../rules/limits/alarms';
import { limitsOfSession } from '../../rules/limits/stretches';
import { useLimits } from '../hooks/selections';
import { describeEnding, describeUnsettled } from '../recording/recorderWords';
import Headline from '../session/Headline';
import NoteEditor from '../session/NoteEditor';
import SessionChips from '../session/SessionChips';
import TagPicker from '../tags/TagPicker';
import { useUsual } from '../usual/useUsual';

const TALL_PHONE = 780;

/** The result of a session that was just saved. The user need not do anything with it. */
export default function ResultCard({ session, outcome, onDone }) {
  const navigation = useNavigation();
  const [isNoting, setNoting] = useState(false);
  const air = useWindowDimensions().height >= TALL_PHONE && styles.airy;
  const comparison = useUsual(session);
  const marks = marksOf((comparison.night ?? session).summary, limitsOfSession(session, useLimits(session.profileId)));
  const caveats = `${describeEnding(outcome)} ${describeUnsettled(outcome, session)}`.trim();

  function view() {
    onDone();
    navigation.navigate('SessionDetail', { id: session.id });
  }

  return (
    <Card testID="session-result" style={air || styles.tight}>
      <SessionChips session={session} />

      <Headline session={session} comparison={comparison} marks={marks} style={air} />
      {caveats !== '' && (
        <Text variant="label" tone="onNotice">
          {caveats}
        </Text>
      )}
      <TagPicker session={session}>
        {!isNoting && <Chip icon="create-outline" text="Note" onPress={() => setNoting(true)} />}
      </TagPicker>
      {isNoting && <NoteEditor session={session} autoFocus />}
      <ButtonRow minWidth={70}>
        <Button kind="quiet" title="View" onPress={view} />
        <Button title="Done" onPress={onDone} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  tight: { paddingTop: 8, gap: 6 },
  airy: { gap: 16 },
});
