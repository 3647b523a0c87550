import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConfirm } from '../../components/Dialog';
import { FieldError, Input } from '../../components/Field';
import { Caption } from '../../components/Text';
import { useSpoken } from '../../components/useSpoken';
import { NOTE_LIMIT, characterCount, cleanNote, fitNote } from '../../rules/text/typedInput';
import { useActions, useSelect } from '../../state/storesContext';
import { useEffectInView } from '../hooks/useEffectInView';
import { useLeaveGuard } from '../hooks/useLeaveGuard';

const COUNT_FROM = 400;

function describeRoom(count, wasCut) {
  if (wasCut) return `What you added was cut to fit ${NOTE_LIMIT} characters.`;
  if (count >= NOTE_LIMIT) return `The note is full, at ${NOTE_LIMIT} characters.`;
  return count < COUNT_FROM ? '' : `${count} of ${NOTE_LIMIT} characters.`;
}

/** A session's note, saved as it is typed. It goes inside a card. */
export default function NoteEditor({ session: { id, note }, autoFocus }) {
  const confirm = useConfirm();
  const { warn } = useActions('notices');
  const { type, finish, forget } = useActions('notes');
  const draft = useSelect('notes', (state) => (state.sessionId === id ? state : null));
  const { text = note ?? '', problem = null, isSaved = true, isFinished } = draft ?? {};
  const [wasCut, setCut] = useState(false);
  const count = characterCount(text);
  const room = describeRoom(count, wasCut);
  useSpoken(draft && (wasCut || count >= NOTE_LIMIT) && room);

  function change(typed) {
    // One character too many is a key that was pressed in a full note, and not a paste.
    setCut(characterCount(typed) > Math.max(NOTE_LIMIT, count + 1));
    type(id, fitNote(typed, text));
  }

  useEffectInView(() => () => finish(id).then((cause) => cause && warn('Your note is not saved', cause)), id);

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
        onChangeText={change}
        onBlur={() => finish(id)}
        style={styles.input}
      />
      <FieldError message={problem} />
      {(draft || wasCut) && !problem && (
        <Caption testID="note-status">{`${isSaved ? 'Saved.' : 'Saving…'} ${room}`.trim()}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 4 },
  input: { textAlignVertical: 'top' },
});
