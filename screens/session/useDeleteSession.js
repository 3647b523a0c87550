import { useCallback } from 'react';
import { useConfirm } from '../../components/Dialog';
import { formatDateAndTime } from '../../rules/time';
import { useActions, useCommands } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';

export const leftInHealthStore = (storeName) => `Anything already sent to ${storeName} stays there.`;

/** Asks, deletes, and resolves to whether the session is gone. */
export function useDeleteSession() {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { deleteSession } = useCommands();
  const { storeName } = useActions('healthSync');
  return useCallback(
    async ({ id, startedAt, utcOffset }) => {
      const text = `The session of ${formatDateAndTime(startedAt, utcOffset)} will be gone for good. ${leftInHealthStore(storeName)}`;
      return (
        (await confirm({ title: 'Delete this session?', text, yes: 'Delete' })) &&
        attempt('Could not delete', () => deleteSession(id))
      );
    },
    [confirm, attempt, deleteSession, storeName],
  );
}
