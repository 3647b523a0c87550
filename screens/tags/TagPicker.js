import { useState } from 'react';
import { View } from 'react-native';
import Chip, { Chips } from '../../components/Chip';
import { FieldError } from '../../components/Field';
import { isStandardTag } from '../../rules/tags';
import { useStores } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import OwnTags from './OwnTags';
import TagField from './TagField';
import { useTags } from './useTags';

/** A session's tags, each saved as it is tapped. It goes inside a card. */
export default function TagPicker({ session: { id, profileId, tags: chosen } }) {
  const attempt = useAttempt();
  const { attach, detach } = useStores().tags;
  const { tags, error } = useTags(profileId);
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState(false);
  const own = tags.filter((tag) => !isStandardTag(tag));

  return (
    <View testID="tag-picker">
      <Chips role="group" aria-label="Tags">
        {tags.map((tag) => {
          const on = chosen.includes(tag);
          const toggle = () => attempt('Could not save the tag', () => (on ? detach : attach)(id, tag));
          return <Chip key={tag} role="switch" aria-checked={on} on={on} text={tag} onPress={toggle} />;
        })}
        <Chip icon="add" text="New tag" onPress={() => setAdding(true)} />
        {own.length > 0 && (
          <Chip
            icon={editing ? 'chevron-up' : 'pencil-outline'}
            text="Edit tags"
            aria-expanded={editing}
            onPress={() => setEditing(!editing)}
          />
        )}
      </Chips>
      <FieldError message={error && `Could not read your own tags. ${error}`} />
      {adding && <TagField label="New tag" onSave={(text) => attach(id, text)} onClose={() => setAdding(false)} />}
      {editing && <OwnTags profileId={profileId} names={own} />}
    </View>
  );
}
