import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../components/Dialog';
import { FieldError, Input } from '../../components/Field';
import Text from '../../components/Text';
import { NOTE_LIMIT, characterCount, cleanNote } from '../../rules/text/typedInput';
import { useActions, useSelect } from '../../state/storesContext';
import { useInView } from '../hooks/useInView';
import { useLeaveGuard } from '../hooks/useLeaveGuard';

const COUNT_FROM = 400;

/** A session's note, saved as it is typed. One that is too long is never cut. It goes inside a card. */
export default function NoteEditor({ session: { id, note }, autoFocus }) {
  const confirm = useConfirm();
  const inView = useInView();
  const { warn } = useActions('notices');
  const { type, finish, forget } = useActions('notes');
  const draft = useSelect('notes', (state) => (state.sessionId === id ? state : null));
  const { text = note ?? '', problem = null, isSaved, isFinished } = draft ?? {};
  const count = characterCount(cleanNote(text));

  useEffect(() => {
    if (!inView) return undefined;
    return () => void finish(id).then((cause) => cause && warn('Your note is not saved', cause));
  }, [inView, id, finish, warn]);

  // Once the session has been read again, the field shows what is stored.
  const isReadBack = isFinished && cleanNote(text) === (note ?? '');
  useEffect(() => {
    if (isReadBack) forget(id);
  }, [isReadBack, id, forget]);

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
        autoFocus={autoFocus}
        placeholder="Add a note"
        invalid={problem !== null}
        value={text}
        onChangeText={(typed) => type(id, typed, note)}
        onBlur={() => finish(id)}
        style={styles.input}
      />
      <FieldError message={problem} />
      {draft && !problem && (
        <Text testID="note-status" variant="caption" tone="label">
          {`${isSaved ? 'Saved.' : 'Saving…'}${count < COUNT_FROM ? '' : ` ${count} of ${NOTE_LIMIT} characters.`}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 4 },
  input: { textAlignVertical: 'top' },
});
