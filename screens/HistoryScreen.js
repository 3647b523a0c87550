import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Message, { Pending, ReadFailure } from '../components/Message';
import { Backdrop } from '../components/Page';
import PageTitle from '../components/PageTitle';
import SessionRow from '../components/SessionRow';
import { plural } from '../rules/wording';
import { useSelect } from '../state/storesContext';
import { SPACE } from '../theme/spacing';
import DemoButton from './demo/DemoButton';
import { useActiveProfile, useUnits } from './hooks/selections';
import { useInView } from './hooks/useInView';
import { useDeleteSession } from './session/useDeleteSession';

const idOf = (session) => session.id;
// A new session comes in at the top, and must be seen there.
const STAY_AT_TOP = { disabled: true };

export default function HistoryScreen({ navigation }) {
  const { id: profileId, name } = useActiveProfile();
  const history = useSelect('history', (state) => state);
  const revision = useSelect('revision', (state) => state.count);
  const inView = useInView();
  const units = useUnits();
  const onDelete = useDeleteSession();
  const { refresh, loadMore } = history;
  const { sessions, count, error } = history.profileId === profileId ? history : {};

  useEffect(() => {
    if (inView) refresh(profileId);
  }, [inView, profileId, revision, refresh]);

  const onOpen = useCallback(({ id }) => navigation.navigate('SessionDetail', { id }), [navigation]);
  const retry = () => refresh(profileId);

  function footer() {
    if (!sessions) return <Pending what="your history" error={error} retry={retry} />;
    return count === 0 && !error ? (
      <Message icon="document-text-outline" text="No readings yet — put on your sensor and tap Record." />
    ) : null;
  }

  return (
    <Backdrop belowStatusBar>
      <FlashList
        key={profileId}
        data={sessions ?? []}
        keyExtractor={idOf}
        renderItem={({ item }) => <SessionRow session={item} units={units} onOpen={onOpen} onDelete={onDelete} />}
        onEndReached={loadMore}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={STAY_AT_TOP}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageTitle title="History" subtitle={sessions ? `${name}, ${plural(count, 'session')}` : name}>
              <DemoButton />
            </PageTitle>
          </View>
        }
        ListFooterComponent={footer()}
      />
      {sessions && error && (
        <View style={styles.failure}>
          <ReadFailure what="your history" error={error} onRetry={retry} />
        </View>
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter },
  header: { paddingVertical: SPACE.gap },
  failure: { padding: SPACE.gutter },
});
