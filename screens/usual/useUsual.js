import { useStores } from '../../state/storesContext';
import { useLimits } from '../hooks/selections';
import { useQuery } from '../hooks/useQuery';

/**
 * A session beside what is usual for its profile. `usual` is what `besideUsual` gives, and is empty until it is read.
 * `note` says why there is no usual range, and `error` is a failed read. Each may be null.
 */
export function useUsual(session) {
  const { readUsual } = useStores().trends;
  const limits = useLimits(session.profileId);
  const { id, profileId, kind, changedAt } = session;
  const key = JSON.stringify([id, profileId, kind, changedAt, limits.spo2]);
  const { data, error } = useQuery(key, () => readUsual(session));
  return { usual: {}, note: null, ...data, error: error ? `Could not read your usual range. ${error}` : null };
}
