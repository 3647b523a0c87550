import { useConfirm } from '../../components/Dialog';
import { useActions, useStores } from '../../state/storesContext';

/** Gives a function that says whether sync may go on for a profile. It asks first if another profile syncs. */
export function useSyncQuestion() {
  const confirm = useConfirm();
  const { profiles } = useStores();
  const { storeName } = useActions('healthSync');

  return async function maySync(id) {
    if (!profiles.getState().profiles.some((other) => other.id !== id && other.healthSync)) return true;
    return confirm({
      title: 'Sync a second person?',
      text: `${storeName} belongs to this phone’s owner. The two people’s readings will mix there.`,
      yes: 'Turn on',
      kind: 'primary',
    });
  };
}
