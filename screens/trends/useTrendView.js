import { useCallback, useEffect, useState } from 'react';
import { datesOfRange, rangeBetween } from '../../rules/trends/dateRanges';
import { NIGHT_SUMMARY, measuresOf } from '../../rules/trends/measures';
import { useStores } from '../../state/storesContext';
import { useLimits } from '../hooks/selections';
import { useAttempt } from '../hooks/useAttempt';
import { useEffectInView } from '../hooks/useEffectInView';
import { useLatest } from '../hooks/useLatest';
import { useQuery } from '../hooks/useQuery';

const DAYS_AT_FIRST = 7;

/** Never a remembered date: a screen that was out of view overnight renders before it hears that it is back. */
export function useToday() {
  const { today, atMidnight } = useStores().trends;
  const [, setDate] = useState(today);
  useEffectInView(() => {
    let cancel;
    function follow() {
      setDate(today());
      cancel = atMidnight(follow);
    }
    follow();
    return () => cancel();
  });
  return today();
}

/** What has not been `chosen` since Trends opened is as the profile left it, but ending today and with no tag. */
async function readView({ trends, tags }, profileId, chosen, { today, limits }) {
  const { kinds, choice } = await trends.readOpening(profileId);
  if (kinds.length === 0) return { kinds };
  const { days = DAYS_AT_FIRST } = choice.range ?? {};
  const { kind: wanted, measureKey, range } = { ...choice, range: { days, lastDate: null }, ...chosen };
  const kind = kinds.includes(wanted) ? wanted : kinds[0];
  // A tag can be renamed or removed while it is chosen.
  const tag = chosen.tag && (await tags.readTags(profileId)).includes(chosen.tag) ? chosen.tag : null;
  const measures = measuresOf(kind, limits);
  const measure = measures.find(({ key }) => key === measureKey) ?? measures[0];

  const filter = { kind, tag, ...datesOfRange(range, today) };
  const isShown = (one) => one === measure || (kind === 'night' && NIGHT_SUMMARY.includes(one));
  const [usual, summed] = await Promise.all([
    trends.readUsualRange(profileId, filter, measure),
    trends.readTrends(profileId, filter, isShown),
  ]);
  const trend = summed.trends[measure.key];
  const latestDate = trend.figures ? null : await trends.readLatestDate(profileId, filter, measure);
  return { ...summed, kinds, measure, trend, range, usual, latestDate, today, reach: trends.reach(filter) };
}

/**
 * What Trends shows of one profile. The `view` is the range as the trends store sums it up, with the `measure` in view,
 * its `trend` and its `usual` range. It stays until the next is read, so that the page does not jump. `choose` takes a
 * `kind`, `measureKey`, `range` or `tag`. Another screen can ask it to `show` a kind between two dates.
 */
export function useTrendView(profileId, today, show) {
  const stores = useStores();
  const attempt = useAttempt();
  const limits = useLimits(profileId);
  const [{ shown, ...chosen }, setChosen] = useState({});
  if (show && show !== shown) {
    setChosen({ shown: show, kind: show.kind, measureKey: null, range: rangeBetween([show.from, show.to], today) });
  }

  const query = useQuery(JSON.stringify([chosen, limits]), () =>
    readView(stores, profileId, chosen, { today, limits }),
  );
  const read = useLatest(query.data);

  // It is stored once it is on screen, so that the write holds up no read.
  const { kind, measure, range } = query.data ?? {};
  const [days, isChanged] = [range?.days, Object.keys(chosen).length > 0];
  useEffect(() => {
    if (!kind || !isChanged) return;
    const choice = { kind, measureKey: measure.key, range: { days } };
    attempt('Could not remember this view', () => stores.trends.saveChoice(profileId, choice));
  }, [attempt, stores, profileId, isChanged, kind, measure, days]);

  return {
    view: !query.error && read?.kind ? read : null,
    isEmpty: !query.error && read?.kinds.length === 0,
    query,
    choose: useCallback((change) => setChosen((before) => ({ ...before, ...change })), []),
  };
}
