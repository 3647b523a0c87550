import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useConfirm } from '../../components/Dialog';
import { FieldError, Input } from '../../components/Field';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { explainUnsaved } from '../../rules/errors';
import { NOTE_LIMIT, characterCount, cleanNote, noteProblem } from '../../rules/typedInput';
import { useActions } from '../../state/storesContext';
import { useLeaveGuard } from '../hooks/useLeaveGuard';

/** A note is saved by its button, and when the field or the screen is left. One that is too long is never cut. */
export default function NoteEditor({ session }) {
  const confirm = useConfirm();
  const { saveNote } = useActions('sessions');
  const [text, setText] = useState(session.note ?? '');
  const [failure, setFailure] = useState(null);
  const unsaved = cleanNote(text) !== (session.note ?? '');
  const problem = noteProblem(text) ?? failure;

  async function save() {
    try {
      if (unsaved) await saveNote(session.id, text);
      setFailure(null);
      return true;
    } catch (error) {
      if (!noteProblem(text)) setFailure(explainUnsaved(error));
      return false;
    }
  }

  const question = {
    title: 'Leave without the note?',
    text: 'Your changes to it could not be saved.',
    yes: 'Leave',
    no: 'Stay',
  };
  useLeaveGuard(unsaved, async () => (await save()) || confirm(question));

  return (
    <Card title="Note">
      <Input
        label="Note"
        multiline
        placeholder="Sleep, training, how you felt"
        invalid={Boolean(problem)}
        value={text}
        onChangeText={setText}
        onBlur={save}
        style={{ minHeight: 96, textAlignVertical: 'top' }}
      />
      <FieldError message={problem} />
      <Row spread>
        <Text variant="label" tone="label">{`${characterCount(cleanNote(text))} of ${NOTE_LIMIT}`}</Text>
        <Button
          kind="quiet"
          title={unsaved || !session.note ? 'Save note' : 'Saved'}
          disabled={!unsaved}
          onPress={save}
        />
      </Row>
    </Card>
  );
}
