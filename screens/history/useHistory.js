import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { listKey } from '../../state/sessions/history';
import { useSelect } from '../../state/storesContext';
import { useRefresh } from '../hooks/useRefresh';
import { useTags, withKnownTag } from '../tags/useTags';

/**
 * The filter is a parameter of the route, so that other screens can link to a part of History. `search` is the text in
 * the search field, or null while that is closed.
 */
function useFilter(known) {
  const navigation = useNavigation();
  const { key, params } = useRoute();
  const [search, setSearch] = useState(null);

  // Both last while a session is open, but not on another tab: they would hide the next recording.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const { routes, index } = navigation.getState();
        if (routes[index].key === key) return;
        navigation.setParams({ filter: {} });
        setSearch(null);
      }),
    [navigation, key],
  );

  const setFilter = (filter) => navigation.setParams({ filter });
  return { filter: withKnownTag(params?.filter ?? {}, known), setFilter, search, setSearch };
}

/** A profile's sessions under the screen's filter and search, kept up to date while the screen is in view. */
export function useHistory(profileId) {
  const known = useTags(profileId);
  const choices = useFilter(known);
  const history = useSelect('history', (state) => state);
  const wanted = { ...choices.filter, text: choices.search };
  const retry = () => history.refresh(profileId, wanted);

  useRefresh(retry, listKey(profileId, wanted));

  const list = history.profileId === profileId ? history : {};
  return { ...list, ...choices, isNarrowed: Object.values(wanted).some(Boolean), retry, tags: known.tags };
}
