import { useActions } from '../../state/storesContext';
import { useActiveProfile } from '../hooks/selections';
import { useQuery } from '../hooks/useQuery';

/** The most pressing thing about the active profile's sync, in a few words, or null if all is well. */
export function useSyncSummary() {
  const { id, healthSync } = useActiveProfile();
  const { readFigures } = useActions('healthSync');
  const { data } = useQuery(id, () => readFigures(id));
  if (!data) return null;
  const { failed, waiting, removals, off, partly, outdated } = data;
  const counts = { failed, waiting, 'to remove': removals, 'not sent': healthSync && off + partly + outdated };
  const words = Object.keys(counts).find((key) => counts[key] > 0);
  return words ? `${counts[words]} ${words}` : null;
}
