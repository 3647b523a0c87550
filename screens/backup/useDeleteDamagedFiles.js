import { useCallback } from 'react';
import { useConfirm } from '../../components/Dialog';
import { useStores } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';

/** Asks, if a damaged file is kept. `deleted` names what was just deleted, as 'session', and may still be in it. */
export function useDeleteDamagedFiles() {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { damage } = useStores();
  return useCallback(
    async (deleted) => {
      const { kept, removeKept } = damage.getState();
      if (kept.length === 0) return;
      const cause = deleted ? `The app kept it after a repair, and this ${deleted} may still be in it. ` : '';
      const agreed = await confirm({
        title: `Delete the damaged ${kept.length === 1 ? 'file' : 'files'}${deleted ? ' too' : ''}?`,
        text: `${cause}Whatever the repair could not read will be gone for good.`,
        yes: 'Delete',
        no: 'Keep',
      });
      if (agreed) await attempt('Could not delete', removeKept);
    },
    [confirm, attempt, damage],
  );
}
