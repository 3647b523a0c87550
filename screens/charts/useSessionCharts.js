import { useMemo } from 'react';
import { explain } from '../../rules/errors';
import { limitsOfSession } from '../../rules/limits/stretches';
import { recordingOf } from '../../rules/sessions/trim';
import { createSessionView } from '../../state/charts/sessionView';
import { useStores } from '../../state/storesContext';
import { useLimits } from '../hooks/selections';
import { useLatest } from '../hooks/useLatest';
import { useQuery } from '../hooks/useQuery';

const CHARTED_FACTS = ['profileId', 'startedAt', 'seconds', 'kind', 'isKindChosen'];

/**
 * Reads a session and its samples together, and gives `{ session, charts, error, retry }`. A session stays until the
 * next one is read. `charts` is what its charts share: `{ session, limits }`, and either its `track` and the `store` of
 * what is in view, or the `error` of reading the samples. A note, a tag or a sync leaves it the same object, so they
 * draw nothing again. With `whole` it is the recording as it was before any trim, and is read only once.
 */
export function useSessionCharts(id, { whole = false } = {}) {
  const { readSession, readWithTrack } = useStores().sessions;
  const { data, error, retry } = useQuery(id, read, { fixed: whole });
  const { session, source } = useLatest(data) ?? {};
  const profileLimits = useLimits(session?.profileId);

  async function read() {
    const now = session?.id === id && source.track && (await readSession(id));
    if (now && CHARTED_FACTS.every((name) => now[name] === session[name])) return { session: now, source };
    const readAlone = async (failure) => ({ session: await readSession(id), error: explain(failure) });
    const found = await readWithTrack(id, { whole }).catch(readAlone);
    return { session: found.session, source: whole ? { ...found, session: recordingOf(found.session) } : found };
  }

  const store = useMemo(() => source?.track && createSessionView(source.session, source.track), [source]);
  const charts = useMemo(
    () => source && { ...source, store, retry, limits: limitsOfSession(source.session, profileLimits) },
    [source, store, retry, profileLimits],
  );
  return { session, charts, error, retry };
}
