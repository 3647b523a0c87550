import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { explain } from '../../rules/errors';
import { limitsInForce } from '../../rules/thresholds';
import { activeProfile } from '../../state/profiles';
import { useActions, useSelect, useStores } from '../../state/storesContext';
import { thresholdsOf } from '../../state/thresholds';

export const useUnits = () => useSelect('preferences', (state) => state.units);

export const useActiveProfile = () => useSelect('profiles', activeProfile);

export const useIsConnected = () => useSelect('sensor', ({ link }) => link === 'connected');

export function useLimits(profileId) {
  const { config } = useStores();
  const thresholds = useSelect('thresholds', (state) => thresholdsOf(state, profileId));
  return useMemo(() => limitsInForce(thresholds, config), [thresholds, config]);
}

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

/**
 * `{ data, error, retry }` of a read. It reads again when `key` changes, and unless it is `fixed`, when sessions
 * change or the screen comes back. After a failure, `lastData` is what was read before. What was read for another
 * key is never given.
 */
export function useQuery(key, read, { fixed = false } = {}) {
  const focused = useIsFocused() || fixed;
  const revision = useSelect('sessions', (state) => (fixed ? 0 : state.revision));
  const [tries, setTries] = useState(0);
  const [result, setResult] = useState(null);
  const readNow = useEffectEvent(() => read());

  useEffect(() => {
    if (!focused) return undefined;
    let wanted = true;
    readNow().then(
      (data) => wanted && setResult({ key, data }),
      (error) =>
        wanted &&
        setResult((old) => ({
          key,
          error: explain(error),
          lastData: old?.key === key ? (old.data ?? old.lastData) : undefined,
        })),
    );
    return () => {
      wanted = false;
    };
  }, [key, focused, revision, tries]);

  const { data, error, lastData } = result?.key === key ? result : {};
  return { data, error, lastData, retry: () => setTries(tries + 1) };
}

/** While `guarded`, going back waits for `mayLeave`. Returns a function that goes back without asking. */
export function useLeaveGuard(guarded, mayLeave) {
  const navigation = useNavigation();
  const allowed = useRef(false);
  usePreventRemove(guarded, async ({ data }) => {
    if (allowed.current || (await mayLeave())) navigation.dispatch(data.action);
  });
  return () => {
    allowed.current = true;
    navigation.goBack();
  };
}
