import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../components/Button';
import Message, { Pending, ReadFailure } from '../components/Message';
import { Backdrop } from '../components/Page';
import Text from '../components/Text';
import { monthInWords } from '../rules/text/dateWords';
import { getHourCycle } from '../rules/text/time';
import { plural } from '../rules/text/wording';
import { SPACE } from '../theme/spacing';
import BackupReminder from './backup/BackupReminder';
import HistoryFilters from './history/HistoryFilters';
import HistoryTitle from './history/HistoryTitle';
import SessionRow from './history/SessionRow';
import ShrinkableList from './history/ShrinkableList';
import { useHistory } from './history/useHistory';
import { useActiveProfile, useLimits, useUnits } from './hooks/selections';
import { useDeleteSession } from './session/useDeleteSession';

const typeOf = (item) => (item.heading ? 'month' : 'session');
const monthOf = (session) => session?.localDate.slice(0, 7);
// A new session comes in at the top, and must be seen there.
const STAY_AT_TOP = { disabled: true };

const withMonthHeadings = (sessions) =>
  sessions.flatMap((session, at) =>
    monthOf(session) === monthOf(sessions[at - 1])
      ? [session]
      : [{ heading: monthInWords(session.localDate) }, session],
  );

const countInWords = (count, total) => `${count === total ? '' : `${count} of `}${plural(total, 'session')}`;

export default function HistoryScreen({ navigation }) {
  const { id: profileId, name } = useActiveProfile();
  const history = useHistory(profileId);
  const { sessions, count, total, terms, error, retry, search, setSearch, filter, setFilter } = history;
  const limits = useLimits(profileId);
  const units = useUnits();
  const onDelete = useDeleteSession();
  const items = useMemo(() => withMonthHeadings(sessions ?? []), [sessions]);

  const isEmpty = Boolean(sessions) && total === 0;

  const onOpen = useCallback(({ id }) => navigation.navigate('SessionDetail', { id }), [navigation]);

  const renderItem = ({ item }) =>
    item.heading ? (
      <Text tone="onPage" bold heading={2} style={styles.month}>
        {item.heading}
      </Text>
    ) : (
      <SessionRow
        session={item}
        units={units}
        hourCycle={getHourCycle()}
        limits={limits}
        terms={terms}
        onOpen={onOpen}
        onDelete={onDelete}
      />
    );

  function showAll() {
    setFilter({});
    setSearch(null);
  }

  function footer() {
    if (sessions.length > 0 || error) return null;
    if (total === 0) {
      return (
        <Message icon="document-text-outline" text="No readings yet — put on your sensor and tap Record.">
          <Button kind="quiet" title="Import readings" onPress={() => navigation.navigate('Import')} />
        </Message>
      );
    }
    return (
      <Message icon="search-outline" text="No sessions match.">
        <Button kind="quiet" title="Show all sessions" onPress={showAll} />
      </Message>
    );
  }

  return (
    <Backdrop belowStatusBar>
      <View style={styles.controls}>
        <HistoryTitle isSearching={search !== null} onSearch={setSearch} canSearch={!isEmpty} />
        {!isEmpty && <HistoryFilters tags={history.tags} filter={filter} onChange={setFilter} />}
      </View>
      {sessions ? (
        <ShrinkableList
          name={history.key}
          data={items}
          getItemType={typeOf}
          renderItem={renderItem}
          onEndReached={history.loadMore}
          onEndReachedThreshold={0.5}
          maintainVisibleContentPosition={STAY_AT_TOP}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.header}>
              <Text testID="history-count" tone="onPage">{`${name}, ${countInWords(count, total)}`}</Text>
              {!history.isNarrowed && <BackupReminder />}
            </View>
          }
          ListFooterComponent={footer()}
        />
      ) : (
        <View style={styles.message}>
          <Pending what="your history" error={error} retry={retry} />
        </View>
      )}
      {sessions && error && (
        <View style={styles.message}>
          <ReadFailure what="your history" error={error} onRetry={retry} />
        </View>
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tight },
  controls: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.gap },
  header: { paddingVertical: 4 },
  month: { paddingVertical: 4 },
  message: { padding: SPACE.gutter },
});
