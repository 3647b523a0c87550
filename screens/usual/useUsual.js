import { useStores } from '../../state/storesContext';
import { useLimits } from '../hooks/selections';
import { useQuery } from '../hooks/useQuery';

const UNREAD = { usual: {}, night: null, note: null };

/** What `readUsual` gives for a session, and the `error` of a failed read or null. `usual` is empty until it is read. */
export function useUsual(session) {
  const { readUsual } = useStores().trends;
  const { id, profileId, kind, startedAt, seconds, validCount } = session;
  const key = JSON.stringify([id, profileId, kind, startedAt, seconds, validCount, useLimits(profileId).spo2]);
  const { data = UNREAD, error } = useQuery(key, () => readUsual(session));
  return { ...data, error: error ? `Could not read your usual range. ${error}` : null };
}
