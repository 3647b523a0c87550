import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import { canTrim, partOf } from '../../rules/sessions/trim';
import { TOUCH } from '../../theme/spacing';

/** Leads to the trim of a session that can have one. It opens with the charts' cursor in view. */
export default function TrimButton({ charts: { session, store } }) {
  const navigation = useNavigation();
  if (!canTrim(session)) return null;

  function open() {
    const { cursor } = store.getState();
    navigation.navigate('Trim', { id: session.id, ...(cursor && { second: partOf(session).from + cursor.second }) });
  }

  return <Button kind="quiet" variant="label" title="Trim" icon="cut-outline" style={styles.button} onPress={open} />;
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH, paddingVertical: 0, paddingHorizontal: 6, gap: 2 },
});
