import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { listKey } from '../../state/history';
import { useSelect } from '../../state/storesContext';
import { useEffectInView } from '../hooks/useEffectInView';
import { useTags, withKnownTag } from '../tags/useTags';

/** The filter is a parameter of the route, so that other screens can link to a part of History. */
function useFilter(known) {
  const navigation = useNavigation();
  const { key, params } = useRoute();

  // It lasts while a session is open, but not on another tab: it would hide the next recording.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const { routes, index } = navigation.getState();
        if (routes[index].key !== key) navigation.setParams({ filter: {} });
      }),
    [navigation, key],
  );

  return [withKnownTag(params?.filter ?? {}, known), (filter) => navigation.setParams({ filter })];
}

/** A profile's sessions under the screen's filter, kept up to date while the screen is in view. */
export function useHistory(profileId) {
  const known = useTags(profileId);
  const [filter, setFilter] = useFilter(known);
  const history = useSelect('history', (state) => state);
  const revision = useSelect('revision', (state) => state.count);
  const key = listKey(profileId, filter);
  const retry = () => history.refresh(profileId, filter);

  useEffectInView(() => void retry(), `${key} ${revision}`);

  const { sessions, count, error } = history.key === key ? history : {};
  return { sessions, count, error, retry, loadMore: history.loadMore, tags: known.tags, filter, setFilter };
}
