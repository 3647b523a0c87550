import { useStores } from '../../state/storesContext';
import { useQuery } from '../hooks/useQuery';

/** The query for the earlier tests that a saved test is compared with. */
export function useComparison(session) {
  const { readComparison } = useStores().recoveries;
  return useQuery(`${session.id} ${session.profileId}`, () => readComparison(session));
}
