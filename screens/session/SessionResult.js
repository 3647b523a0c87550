import { useNavigation } from '@react-navigation/native';
import Button, { ButtonRow } from '../../components/Button';
import Card from '../../components/Card';
import { Pending } from '../../components/Message';
import { useStores } from '../../state/storesContext';
import { useQuery } from '../hooks/useQuery';
import TagPicker from '../tags/TagPicker';
import UsualAverages from '../usual/UsualAverages';
import NoteEditor from './NoteEditor';

/** What a session that was just saved came to. None of it needs an answer. */
export default function SessionResult({ sessionId, onDone }) {
  const navigation = useNavigation();
  const { readSession } = useStores().sessions;
  const query = useQuery(sessionId, () => readSession(sessionId));
  if (!query.data) return <Pending what="this session" {...query} />;

  function view() {
    onDone();
    navigation.navigate('SessionDetail', { id: sessionId });
  }

  return (
    <Card testID="session-result">
      <UsualAverages session={query.data} />
      <TagPicker session={query.data} />
      <NoteEditor session={query.data} compact />
      <ButtonRow>
        <Button kind="quiet" title="View" onPress={view} />
        <Button title="Done" onPress={onDone} />
      </ButtonRow>
    </Card>
  );
}
