import { useConfirm } from '../../components/Dialog';
import Toggle from '../../components/Toggle';
import { useActions, useSelect } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';

/** A profile's health sync. Turning it on asks first if another profile syncs, and then prompts for permission. */
export default function SyncSwitch({ profileId, onChange, ...props }) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { storeName, requestAccess } = useActions('healthSync');
  const profiles = useSelect('profiles', (state) => state.profiles);
  const anotherSyncs = profiles.some(({ id, healthSync }) => healthSync && id !== profileId);

  async function change(on) {
    const text = `${storeName} belongs to this phone’s owner. The two people’s readings will mix there.`;
    const question = { title: 'Sync a second person?', text, yes: 'Turn on', kind: 'primary' };
    if (on && anotherSyncs && !(await confirm(question))) return;
    if ((await attempt('Could not save', () => onChange(on))) && on) await requestAccess();
  }

  return <Toggle onChange={change} {...props} />;
}
