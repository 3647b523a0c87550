import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { explain } from '../../rules/errors';
import { useSelect } from '../../state/storesContext';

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
