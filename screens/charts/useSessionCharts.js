import { useMemo, useState } from 'react';
import { findStretches, limitsOfSession } from '../../rules/limits/stretches';
import { createSessionView } from '../../state/charts/sessionView';
import { useStores } from '../../state/storesContext';
import { useLimits } from '../hooks/selections';
import { useQuery } from '../hooks/useQuery';

/** `value` as it was when `key` last changed. */
function useUntilChanged(value, key) {
  const [held, hold] = useState({ value, key });
  if (held.key === key) return held.value;
  hold({ value, key });
  return value;
}

/** Finds a parameter's stretches when they are first asked for, so that the first chart does not wait for the others'. */
function lazyStretches(track, limits) {
  const found = {};
  return (parameter) => {
    const limit = limits[parameter.key];
    return (found[parameter.key] ??= limit ? findStretches(track, parameter, limit) : []);
  };
}

/**
 * What a session's charts share: `{ session, profileId, limits, error, retry }`, and once its samples are read their `track`, the
 * `store` of what is in view, and `stretchesOf(parameter)`. A note, a tag or a sync changes none of it, so they draw
 * nothing again. With `whole` the charts show the recording as it was before any trim.
 */
export function useSessionCharts(latest, { whole = false } = {}) {
  const { readTrack } = useStores().sessions;
  const part = `${latest.id} ${latest.startedAt} ${latest.seconds}`;
  const session = useUntilChanged(latest, `${part} ${latest.kind} ${latest.isKindChosen}`);
  const { data: track, error, retry } = useQuery(part, () => readTrack(session.id, { whole }), { fixed: true });
  const { profileId } = latest;
  const profileLimits = useLimits(profileId);
  const store = useMemo(() => track && createSessionView(session, track), [session, track]);
  const retryIfFailed = error && retry;

  return useMemo(() => {
    const limits = limitsOfSession(session, profileLimits);
    return {
      session,
      profileId,
      limits,
      error,
      retry: retryIfFailed,
      track,
      store,
      stretchesOf: lazyStretches(track, limits),
    };
  }, [session, profileId, profileLimits, error, retryIfFailed, track, store]);
}
