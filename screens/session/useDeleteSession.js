import { useCallback } from 'react';
import { useConfirm } from '../../components/Dialog';
import { mayBeInStore } from '../../rules/health/healthSync';
import { formatDateAndTime } from '../../rules/text/time';
import { useActions, useCommands } from '../../state/storesContext';
import { useDeleteDamagedFiles } from '../backup/useDeleteDamagedFiles';
import { useAttempt } from '../hooks/useAttempt';

/** Asks, deletes, and resolves to whether the session is gone. */
export function useDeleteSession() {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { deleteSession } = useCommands();
  const { storeName } = useActions('healthSync');
  const askAboutDamagedFiles = useDeleteDamagedFiles();
  return useCallback(
    async (session) => {
      const answer = await confirm({
        title: 'Delete this session?',
        text: `The session of ${formatDateAndTime(session.startedAt, session.utcOffset)} will be gone for good.`,
        option: mayBeInStore(session) && {
          label: `Remove from ${storeName} too`,
          hint: 'Otherwise anything already sent stays there.',
        },
        yes: 'Delete',
      });
      const remove = () => deleteSession(session.id, { fromHealthStore: answer.ticked });
      const isGone = answer && (await attempt('Could not delete', remove));
      if (isGone) askAboutDamagedFiles('session');
      return isGone;
    },
    [confirm, attempt, deleteSession, storeName, askAboutDamagedFiles],
  );
}
