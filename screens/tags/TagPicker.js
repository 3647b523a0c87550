import { useState } from 'react';
import { View } from 'react-native';
import Chip, { Chips } from '../../components/Chip';
import { FieldError } from '../../components/Field';
import { firstFewTags, isStandardTag } from '../../rules/sessions/tags';
import { useStores } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import { useQuery } from '../hooks/useQuery';
import OwnTag from './OwnTag';
import TagField from './TagField';

/** It shows a tap at once, and goes back if `onChange` resolves to false. */
function TagChip({ tag, isStored, onChange }) {
  const [wanted, setWanted] = useState(null);
  if (wanted === isStored) setWanted(null);
  const on = wanted ?? isStored;

  async function toggle() {
    setWanted(!on);
    if (!(await onChange(tag, !on))) setWanted(null);
  }
  return <Chip role="switch" aria-checked={on} on={on} text={tag} onPress={toggle} />;
}

/**
 * A session's tags, each saved as it is tapped. At first it offers those that the profile uses most, and the rest after
 * a tap. Its children are more chips. It goes inside a card.
 */
export default function TagPicker({ session, children }) {
  const { id, profileId, tags: chosen } = session;
  const attempt = useAttempt();
  const { attach, detach, readByUse } = useStores().tags;
  // The session's own tags are not counted, so that no chip moves when one is tapped.
  const { data, lastData, error } = useQuery(`${id} ${profileId}`, () => readByUse(session));
  const [chosenAtFirst] = useState(chosen);
  const [isOpen, setOpen] = useState(false);
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState(false);
  const tags = data ?? lastData ?? [];
  const few = [...firstFewTags(tags), ...chosenAtFirst, ...chosen];
  const own = tags.filter((tag) => !isStandardTag(tag));

  const change = (tag, on) => attempt('Could not save the tag', () => (on ? attach : detach)(id, tag));
  const chipFor = (tag) => <TagChip key={tag} tag={tag} isStored={chosen.includes(tag)} onChange={change} />;

  return (
    <View testID="tag-picker">
      <Chips role="group" aria-label="Tags">
        {tags.filter((tag) => isOpen || few.includes(tag)).map(chipFor)}
        {!isOpen && <Chip icon="pricetag-outline" text="More" aria-label="More tags" onPress={() => setOpen(true)} />}
        {isOpen && <Chip icon="add" text="New tag" onPress={() => setAdding(true)} />}
        {isOpen && own.length > 0 && (
          <Chip
            icon={editing ? 'chevron-up' : 'pencil-outline'}
            text="Edit tags"
            aria-expanded={editing}
            onPress={() => setEditing(!editing)}
          />
        )}
        {children}
      </Chips>
      <FieldError message={error && `Could not read your tags. ${error}`} />
      {adding && <TagField label="New tag" onSave={(text) => attach(id, text)} onClose={() => setAdding(false)} />}
      {editing && own.map((name) => <OwnTag key={name} profileId={profileId} name={name} />)}
    </View>
  );
}
