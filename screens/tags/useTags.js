import { useActions } from '../../state/storesContext';
import { useQuery } from '../hooks/useQuery';

/** A query for the tags that a profile can use. */
export function useTags(profileId) {
  const { readTags } = useActions('tags');
  return useQuery(profileId, () => readTags(profileId));
}
