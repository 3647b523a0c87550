import { useCallback, useEffect, useMemo, useState } from 'react';
import { datesOfRange, queryDatesOf } from '../../rules/trends/dateRanges';
import { measuresOf } from '../../rules/trends/measures';
import { useStores } from '../../state/storesContext';
import { useLimits } from '../hooks/selections';
import { useAttempt } from '../hooks/useAttempt';
import { useEffectInView } from '../hooks/useEffectInView';
import { useLatest } from '../hooks/useLatest';
import { useQuery } from '../hooks/useQuery';

const AT_FIRST = { range: { days: 7, lastDate: null } };

function useToday() {
  const { today, atMidnight } = useStores().trends;
  const [date, setDate] = useState(today);
  useEffectInView(() => {
    let cancel;
    function follow() {
      setDate(today());
      cancel = atMidnight(follow);
    }
    follow();
    return () => cancel();
  });
  return date;
}

/**
 * What Trends shows of one profile. The `view` is the range as the trends store sums it up, with the `measure` in view,
 * the `recent` sessions behind its usual range, and what was chosen. It stays until the next is read, so that the page
 * does not jump. `choose` takes a `kind`, `measureKey` or `range`.
 */
export function useTrendView(profileId) {
  const { readOpening, readTrends, readRecent, saveChoice, saveTag } = useStores().trends;
  const attempt = useAttempt();
  const today = useToday();
  const limits = useLimits(profileId);
  const [changes, setChanges] = useState({});
  const { measureKey: chosenKey, ...chosen } = changes;

  // The tag is always read back, since it can be renamed or removed elsewhere.
  const query = useQuery(JSON.stringify([chosen, today, limits]), async () => {
    const { kinds, choice } = await readOpening(profileId);
    if (kinds.length === 0) return { kinds };
    const { kind: wanted, measureKey, range, tag } = { ...AT_FIRST, ...choice, ...chosen };
    const kind = kinds.includes(wanted) ? wanted : kinds[0];
    const dates = datesOfRange(range, today);
    const [summed, recent] = await Promise.all([
      readTrends(profileId, { kind, tag, ...dates }),
      readRecent(profileId, kind, dates.to),
    ]);
    return { ...summed, kinds, measureKey, range, recent, today, reach: queryDatesOf(dates, today) };
  });
  const read = useLatest(query.data);

  const view = useMemo(() => {
    if (!read?.kind) return null;
    const measures = measuresOf(read.kind, read.limits);
    return { ...read, measure: measures.find(({ key }) => key === (chosenKey ?? read.measureKey)) ?? measures[0] };
  }, [read, chosenKey]);

  // It is stored once it is on screen, so that the write holds up no read.
  const toStore =
    view && Object.keys(changes).length > 0 && query.data === read
      ? JSON.stringify({ kind: view.kind, measureKey: view.measure.key, range: view.range })
      : null;
  useEffect(() => {
    if (toStore) attempt('Could not remember this view', () => saveChoice(profileId, JSON.parse(toStore)));
  }, [attempt, saveChoice, profileId, toStore]);

  return {
    view: query.error ? null : view,
    isEmpty: !query.error && read?.kinds.length === 0,
    isBusy: !query.data,
    error: query.error,
    retry: query.retry,
    choose: useCallback((change) => setChanges((before) => ({ ...before, ...change })), []),
    chooseTag: useCallback(
      (tag) => attempt('Could not filter by that tag', () => saveTag(profileId, tag)),
      [attempt, saveTag, profileId],
    ),
  };
}
