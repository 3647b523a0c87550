import { STANDARD_TAGS } from '../../rules/sessions/tags';
import { useStores } from '../../state/storesContext';
import { useQuery } from '../hooks/useQuery';

/** The `tags` that a profile can use. Until its own `areRead`, they are the standard ones. */
export function useTags(profileId) {
  const { readTags } = useStores().tags;
  const { data, lastData } = useQuery(profileId, () => readTags(profileId));
  return { tags: data ?? lastData ?? STANDARD_TAGS, areRead: Boolean(data) };
}

/** `filter` without a tag that has been renamed or removed since it was chosen. */
export const withKnownTag = (filter, { tags, areRead }) =>
  areRead && filter.tag && !tags.includes(filter.tag) ? { ...filter, tag: null } : filter;
