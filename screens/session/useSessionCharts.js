import { useEffect, useMemo, useState } from 'react';
import { isDamage } from '../../rules/errors';
import { limitsOfSession, worstFirst } from '../../rules/stretches';
import { useStores } from '../../state/storesContext';
import { useLimits } from '../hooks/selections';
import { useQuery } from '../hooks/useQuery';

/**
 * What is read from a session's samples: its overview, the store of its charts, and its stretches by today's limits.
 * `charted` is the session as it was first read, so that a note, a tag or a sync does not draw the charts again.
 */
export function useSessionCharts(session, overview) {
  const { readStretches, openView } = useStores().charts;
  const [charted] = useState(session);
  const [order, setOrder] = useState('time');
  const [isDamaged, setDamaged] = useState(false);
  const store = useMemo(() => overview && openView(charted, overview), [openView, charted, overview]);
  useEffect(() => store?.subscribe(({ error }) => isDamage(error) && setDamaged(true)), [store]);

  const profileLimits = useLimits(session.profileId);
  const limits = useMemo(() => limitsOfSession(charted, profileLimits), [charted, profileLimits]);
  const query = useQuery(
    JSON.stringify(limits),
    () =>
      readStretches(charted, limits).catch((error) => {
        setDamaged(isDamage(error));
        throw error;
      }),
    { fixed: true },
  );
  const stretches = useMemo(() => {
    if (!query.data || order === 'time') return query.data;
    return Object.fromEntries(Object.entries(query.data).map(([key, list]) => [key, worstFirst(list, limits[key])]));
  }, [query.data, order, limits]);

  return { charted, store, limits, stretches, stretchesQuery: query, order, setOrder, isDamaged };
}
