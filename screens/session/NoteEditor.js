import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../components/Dialog';
import { FieldError, Input } from '../../components/Field';
import Text from '../../components/Text';
import { NOTE_LIMIT, characterCount, cleanNote } from '../../rules/typedInput';
import { useActions, useSelect, useStores } from '../../state/storesContext';
import { useInView } from '../hooks/useInView';
import { useLeaveGuard } from '../hooks/useLeaveGuard';

/** A session's note, saved as it is typed. One that is too long is never cut. It goes inside a card. */
export default function NoteEditor({ session: { id, note }, compact }) {
  const confirm = useConfirm();
  const inView = useInView();
  const { notes } = useStores();
  const { warn } = useActions('notices');
  const { type, finish, forget } = useActions('notes');
  const draft = useSelect('notes', (state) => (state.sessionId === id ? state : null));
  const { text = note ?? '', problem = null } = draft ?? {};
  const count = characterCount(cleanNote(text));

  useEffect(() => {
    if (!inView) return undefined;
    return () => {
      if (notes.getState().problem) finish(id).then((cause) => cause && warn('Your note is not saved', cause));
    };
  }, [inView, id, notes, finish, warn]);

  useLeaveGuard(problem !== null, async () => {
    const cause = await finish(id);
    if (cause && !(await confirm({ title: 'Leave without the note?', text: cause, yes: 'Leave', no: 'Stay' })))
      return false;
    if (cause) forget(id);
    return true;
  });

  return (
    <View style={styles.editor}>
      <Input
        label="Note"
        multiline
        placeholder="Add a note"
        invalid={problem !== null}
        value={text}
        onChangeText={(typed) => type(id, typed)}
        onBlur={() => finish(id)}
        style={[styles.input, !compact && styles.tall]}
      />
      <FieldError message={problem} />
      {draft && !problem && (
        <Text variant="caption" tone="label">{`Saved. ${count} of ${NOTE_LIMIT} characters.`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 4 },
  input: { textAlignVertical: 'top' },
  tall: { minHeight: 88 },
});
