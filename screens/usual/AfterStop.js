import { StyleSheet, View } from 'react-native';
import { Pending } from '../../components/Message';
import { useStores } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import { useQuery } from '../hooks/useQuery';
import NoteEditor from '../session/NoteEditor';
import TagPicker from '../tags/TagPicker';
import UsualAverages from './UsualAverages';

/** What a session that was just saved came to, with its tags and note. None of it needs an answer. */
export default function AfterStop({ sessionId }) {
  const { readSession } = useStores().sessions;
  const query = useQuery(sessionId, () => readSession(sessionId));
  if (!query.data) return query.error ? <Pending what="this session" {...query} /> : null;
  return (
    <View testID="after-stop" style={styles.column}>
      <UsualAverages session={query.data} />
      <TagPicker session={query.data} />
      <NoteEditor session={query.data} compact />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACE.tight },
});
