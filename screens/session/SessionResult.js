import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Button, { ButtonRow } from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import { Pending } from '../../components/Message';
import { useStores } from '../../state/storesContext';
import { useQuery } from '../hooks/useQuery';
import TagPicker from '../tags/TagPicker';
import { useUsual } from '../usual/useUsual';
import Headline from './Headline';
import NoteEditor from './NoteEditor';
import SessionChips from './SessionChips';

const TALL_PHONE = 780;

const ResultHeadline = (props) => <Headline comparison={useUsual(props.session)} {...props} />;

/** The result of a session that was just saved. The user need not do anything with it. */
export default function SessionResult({ sessionId, onDone }) {
  const navigation = useNavigation();
  const { readSession } = useStores().sessions;
  const query = useQuery(sessionId, () => readSession(sessionId));
  const [isNoting, setNoting] = useState(false);
  const air = useWindowDimensions().height >= TALL_PHONE && styles.airy;
  const session = query.data ?? query.lastData;
  if (!session) return <Pending what="this session" {...query} />;

  function view() {
    onDone();
    navigation.navigate('SessionDetail', { id: sessionId });
  }

  return (
    <Card testID="session-result" style={air || styles.tight}>
      <SessionChips session={session} />
      <ResultHeadline session={session} style={air} />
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
