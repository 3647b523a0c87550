import { useState } from 'react';
import { IconButton } from '../../components/Button';
import { useConfirm } from '../../components/Dialog';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { isolate } from '../../rules/text/textDirection';
import { useStores } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import TagField from './TagField';

/** One of a profile's own tags, to rename or remove. */
export default function OwnTag({ profileId, name }) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { rename, remove } = useStores().tags;
  const [renaming, setRenaming] = useState(false);

  async function askToRemove() {
    const question = {
      title: 'Remove this tag?',
      text: `“${isolate(name)}” will be taken off every session that has it. The sessions stay.`,
      yes: 'Remove',
    };
    if (await confirm(question)) await attempt('Could not remove the tag', () => remove(profileId, name));
  }

  if (renaming) {
    const save = (text) => rename(profileId, name, text);
    return <TagField label="Tag name" name={name} onSave={save} onClose={() => setRenaming(false)} />;
  }
  return (
    <Row>
      <Fill>
        <Text>{name}</Text>
      </Fill>
      <IconButton icon="pencil-outline" label={`Rename ${name}`} onPress={() => setRenaming(true)} />
      <IconButton icon="trash-outline" tone="alarm" label={`Remove ${name}`} onPress={askToRemove} />
    </Row>
  );
}
