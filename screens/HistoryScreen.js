import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Message, { Pending, ReadFailure } from '../components/Message';
import { Backdrop } from '../components/Page';
import PageTitle from '../components/PageTitle';
import Text from '../components/Text';
import { monthInWords } from '../rules/dateWords';
import { plural } from '../rules/wording';
import { SPACE } from '../theme/spacing';
import BackupReminder from './backup/BackupReminder';
import DemoButton from './demo/DemoButton';
import HistoryFilters from './history/HistoryFilters';
import SessionRow from './history/SessionRow';
import ShrinkableList from './history/ShrinkableList';
import { useHistory } from './history/useHistory';
import { useActiveProfile, useUnits } from './hooks/selections';
import { useDeleteSession } from './session/useDeleteSession';

const idOf = (item) => item.id;
const typeOf = (item) => (item.heading ? 'month' : 'session');
const monthOf = (session) => session?.localDate.slice(0, 7);
// A new session comes in at the top, and must be seen there.
const STAY_AT_TOP = { disabled: true };

const withMonthHeadings = (sessions) =>
  sessions.flatMap((session, at) =>
    monthOf(session) === monthOf(sessions[at - 1])
      ? [session]
      : [{ id: `before ${session.id}`, heading: monthInWords(session.localDate) }, session],
  );

export default function HistoryScreen({ navigation }) {
  const { id: profileId, name } = useActiveProfile();
  const { sessions, count, error, retry, loadMore, tags, filter, setFilter } = useHistory(profileId);
  const units = useUnits();
  const onDelete = useDeleteSession();
  const items = useMemo(() => withMonthHeadings(sessions ?? []), [sessions]);

  const onOpen = useCallback(({ id }) => navigation.navigate('SessionDetail', { id }), [navigation]);

  const renderItem = ({ item }) =>
    item.heading ? (
      <Text tone="onPage" bold heading={2} style={styles.month}>
        {item.heading}
      </Text>
    ) : (
      <SessionRow session={item} units={units} onOpen={onOpen} onDelete={onDelete} />
    );

  function footer() {
    if (!sessions) return <Pending what="your history" error={error} retry={retry} />;
    if (sessions.length > 0 || error) return null;
    if (count === 0)
      return <Message icon="document-text-outline" text="No readings yet — put on your sensor and tap Record." />;
    return (
      <Message icon="funnel-outline" text="No sessions match this filter.">
        <Button kind="quiet" title="Show all sessions" onPress={() => setFilter({})} />
      </Message>
    );
  }

  return (
    <Backdrop belowStatusBar>
      <ShrinkableList
        data={items}
        keyExtractor={idOf}
        getItemType={typeOf}
        renderItem={renderItem}
        onEndReached={loadMore}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={STAY_AT_TOP}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageTitle title="History" subtitle={sessions ? `${name}, ${plural(count, 'session')}` : name}>
              <DemoButton />
            </PageTitle>
            {!Object.values(filter).some(Boolean) && <BackupReminder />}
            {!(sessions && count === 0) && <HistoryFilters tags={tags} filter={filter} onChange={setFilter} />}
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
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tight },
  header: { paddingTop: SPACE.gap, paddingBottom: 4, gap: 4 },
  month: { paddingVertical: 4 },
  failure: { padding: SPACE.gutter },
});
