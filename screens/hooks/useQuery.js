import equal from 'fast-deep-equal/es6';
import { useCallback, useRef, useState } from 'react';
import { explain } from '../../rules/errors';
import { getHourCycle } from '../../rules/text/time';
import { useRefresh } from './useRefresh';

/**
 * `{ data, error, retry }` of a read, which `useRefresh` repeats. A result that equals the one before renders nothing,
 * and `data` stays the same object. After a failure, `lastData` is what was read before. What was read for another key
 * is never given.
 */
export function useQuery(key, read, options) {
  const [tries, setTries] = useState(0);
  const [result, setResult] = useState({});
  const last = useRef(result);

  async function refresh(isWanted) {
    const before = last.current.key === key ? last.current : {};
    const next = await read().then(
      // The same data reads otherwise once the phone's 24-hour switch has moved.
      (data) => ({ key, data, hourCycle: getHourCycle() }),
      (error) => ({ key, error: explain(error), lastData: before.data ?? before.lastData }),
    );
    if (isWanted() && !equal(next, last.current)) {
      last.current = next;
      setResult(next);
    }
    return !next.error;
  }
  useRefresh(refresh, `${key} ${tries}`, options);

  const retry = useCallback(() => setTries((count) => count + 1), []);
  const { data, error, lastData } = result.key === key ? result : {};
  return { data, error, lastData, retry };
}
