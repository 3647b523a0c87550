import { useRef, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { FieldError, Input } from '../../components/Field';
import Row, { Fill } from '../../components/Row';
import { Refusal, explainUnsaved } from '../../rules/errors';
import { cleanTag } from '../../rules/sessions/tags';
import { useActions } from '../../state/storesContext';
import { useEffectInView } from '../hooks/useEffectInView';
import { useStableCallback } from '../hooks/useStableCallback';

/** A tag's name being typed. It is saved by its button, and when the field, the screen or the app is left. */
export default function TagField({ label, name = '', onSave, onClose }) {
  const { warn } = useActions('notices');
  const [text, setText] = useState(name);
  const [problem, setProblem] = useState(null);
  // A tap on the button also leaves the field, and then closes it. All three share one save.
  const saving = useRef(null);

  async function write() {
    try {
      if (![name, ''].includes(cleanTag(text))) await onSave(text);
      onClose();
      return null;
    } catch (error) {
      const cause = error instanceof Refusal ? error.message : explainUnsaved(error);
      saving.current = null;
      setProblem(cause);
      return cause;
    }
  }

  const save = useStableCallback(() => (saving.current ??= write()));
  useEffectInView(() => () => save().then((cause) => cause && warn('Your tag is not saved', cause)));

  function type(typed) {
    setText(typed);
    setProblem(null);
  }

  return (
    <View>
      {/* Above the field, which may be the last thing in sight. */}
      <FieldError message={problem} />
      <Row>
        <Fill>
          <Input
            label={label}
            placeholder={label}
            autoFocus
            returnKeyType="done"
            invalid={problem !== null}
            value={text}
            onChangeText={type}
            onSubmitEditing={save}
            onBlur={save}
          />
        </Fill>
        <IconButton icon="checkmark" label="Save tag" onPress={save} />
      </Row>
    </View>
  );
}
