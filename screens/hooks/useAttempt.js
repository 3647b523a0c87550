import { useCallback } from 'react';
import { useActions } from '../../state/storesContext';

/** `attempt(title, action)` shows a failure under that title, and resolves to whether the action worked. */
export function useAttempt() {
  const { report } = useActions('notices');
  return useCallback(
    async (title, action) => {
      try {
        await action();
        return true;
      } catch (error) {
        report(title, error);
        return false;
      }
    },
    [report],
  );
}
