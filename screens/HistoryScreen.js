import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pending } from '../components/Message';
import { Backdrop } from '../components/Page';
import { listKey } from '../state/sessions/history';
import { useActions, useSelect } from '../state/storesContext';
import { SPACE } from '../theme/spacing';
import HistoryFilters from './history/HistoryFilters';
import HistoryTitle from './history/HistoryTitle';
import SessionList from './history/SessionList';
import { useActiveProfile } from './hooks/selections';
import { useRefresh } from './hooks/useRefresh';
import { useTags, withKnownTag } from './tags/useTags';

/** The filter is a parameter of the route, so that other screens can link to a part of History. */
export default function HistoryScreen({ navigation, route }) {
  const profile = useActiveProfile();
  const known = useTags(profile.id);
  const { refresh } = useActions('history');
  const error = useSelect('history', (list) => list.error);
  const isRead = useSelect('history', (list) => list.profileId === profile.id && list.sessions !== null);
  const isEmpty = useSelect('history', (list) => list.total === 0) && isRead;
  // What is searched for, or null while the search field is closed.
  const [text, setText] = useState(null);
  const filter = withKnownTag(route.params?.filter ?? {}, known);

  const read = () => refresh(profile.id, { ...filter, text });
  useRefresh(read, listKey(profile.id, { ...filter, text }));

  const changeFilter = (change) => navigation.setParams({ filter: { ...filter, ...change } });
  const showAll = useCallback(() => {
    navigation.setParams({ filter: {} });
    setText(null);
  }, [navigation]);

  // A filter lasts while a session is open, but not on another tab: it would hide the next recording.
  useEffect(() => {
    const isOtherTab = ({ routes, index }) => routes[index].key !== route.key;
    return navigation.addListener('blur', () => isOtherTab(navigation.getState()) && showAll());
  }, [navigation, route.key, showAll]);

  return (
    <Backdrop belowStatusBar>
      <View style={styles.controls}>
        <HistoryTitle isSearching={text !== null} onSearch={setText} canSearch={!isEmpty} />
        {!isEmpty && <HistoryFilters tags={known.tags} filter={filter} onChange={changeFilter} />}
      </View>
      {isRead && <SessionList profile={profile} onShowAll={showAll} />}
      {(error || !isRead) && (
        <View style={styles.message}>
          <Pending what="your history" error={error} retry={read} />
        </View>
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.gap },
  message: { padding: SPACE.gutter },
});
