import { useCallback } from 'react';
import { useConfirm } from '../../components/Dialog';
import { mayBeInStore } from '../../rules/health/healthSync';
import { formatDateAndTime } from '../../rules/text/time';
import { useActions, useCommands } from '../../state/storesContext';
import { useDeleteDamagedFiles } from '../backup/useDeleteDamagedFiles';
import { useAttempt } from '../hooks/useAttempt';

/** Asks about `sessions`, and then calls `remove({ fromHealthStore })`. Both resolve to whether they are gone. */
export function useAskToDelete() {
  const confirm = useConfirm();
  const { storeName } = useActions('healthSync');
  const askAboutDamagedFiles = useDeleteDamagedFiles();
  return useCallback(
    async (sessions, { what, ...question }, remove) => {
      const option = { label: `Remove from ${storeName} too`, hint: 'Otherwise anything already sent stays there.' };
      const answer = await confirm({ ...question, option: sessions.some(mayBeInStore) && option, yes: 'Delete' });
      const isGone = answer && (await remove({ fromHealthStore: answer.ticked }));
      if (isGone) askAboutDamagedFiles(what);
      return isGone;
    },
    [confirm, storeName, askAboutDamagedFiles],
  );
}

export function useDeleteSession() {
  const askToDelete = useAskToDelete();
  const attempt = useAttempt();
  const { deleteSession } = useCommands();
  return useCallback(
    (session) => {
      const text = `The session of ${formatDateAndTime(session.startedAt, session.utcOffset)} will be gone for good.`;
      const remove = (options) => attempt('Could not delete', () => deleteSession(session.id, options));
      return askToDelete([session], { what: 'session', title: 'Delete this session?', text }, remove);
    },
    [askToDelete, attempt, deleteSession],
  );
}
