import { useState } from 'react';
import { explain } from '../../rules/errors';
import { useSelect } from '../../state/storesContext';
import { useEffectInView } from './useEffectInView';

/**
 * `{ data, error, retry }` of a read. It reads again when `key` changes, and unless it is `fixed`, when stored
 * data changes, or the screen or the app comes back. After a failure, `lastData` is what was read before. What was
 * read for another key is never given.
 */
export function useQuery(key, read, { fixed = false } = {}) {
  const revision = useSelect('revision', ({ count }) => (fixed ? 0 : count));
  const [tries, setTries] = useState(0);
  const [result, setResult] = useState(null);

  function start() {
    let wanted = true;
    read().then(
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
  }
  useEffectInView(start, `${key} ${revision} ${tries}`, { always: fixed });

  const { data, error, lastData } = result?.key === key ? result : {};
  return { data, error, lastData, retry: () => setTries(tries + 1) };
}
