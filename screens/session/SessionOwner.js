import Chip from '../../components/Chip';
import { useChoose, useConfirm } from '../../components/Dialog';
import { mayBeInStore } from '../../rules/health/healthSync';
import { findProfile } from '../../state/profiles/profiles';
import { useActions, useCommands, useSelect } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import { profileOptions } from '../profiles/profileOptions';
import FixedChip from './FixedChip';

/** What a move to `target` does in the health store, or null if nothing. */
function healthEffect(session, { name, healthSync }, storeName) {
  if (healthSync) return `Sync is on for ${name}, so this session’s averages will go to ${storeName}.`;
  return mayBeInStore(session)
    ? `Sync is off for ${name}, so anything sent from this session will be removed from ${storeName}.`
    : null;
}

/** Names the profile that a session belongs to, and offers to move it to another. */
export default function SessionOwner({ session }) {
  const choose = useChoose();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { moveSession } = useCommands();
  const { tell } = useActions('notices');
  const { storeName } = useActions('healthSync');
  const profiles = useSelect('profiles', (state) => state.profiles);
  const owner = findProfile({ profiles }, session.profileId);

  async function move() {
    const id = await choose({
      title: 'Whose session is this?',
      text: 'It moves to that profile, with its note and tags.',
      options: profileOptions(profiles, session.profileId),
    });
    const target = findProfile({ profiles }, id);
    if (!target) return;
    const text = healthEffect(session, target, storeName);
    if (text && !(await confirm({ title: `Move to ${target.name}?`, text, yes: 'Move', kind: 'primary' }))) return;
    if (await attempt('Could not move', () => moveSession(session.id, id))) tell(`Moved to ${target.name}`);
  }

  if (profiles.length === 1) return <FixedChip testID="session-owner" icon="person-outline" text={owner?.name} />;
  return (
    <Chip
      testID="session-owner"
      icon="person-outline"
      text={owner?.name}
      endIcon="chevron-down"
      aria-label={`${owner?.name}, move to another profile`}
      onPress={move}
    />
  );
}
