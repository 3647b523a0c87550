import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Message from '../../components/Message';
import Text from '../../components/Text';
import { monthInWords } from '../../rules/text/dateWords';
import { getHourCycle } from '../../rules/text/time';
import { plural } from '../../rules/text/wording';
import { useSelect } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import BackupReminder from '../backup/BackupReminder';
import { useLimits, useUnits } from '../hooks/selections';
import SessionRow from './SessionRow';
import ShrinkableList from './ShrinkableList';

const typeOf = (item) => (item.heading ? 'month' : 'session');
const monthOf = (session) => session?.localDate.slice(0, 7);

const withMonthHeading = (session, at, sessions) =>
  monthOf(session) === monthOf(sessions[at - 1]) ? session : [{ heading: monthInWords(session.localDate) }, session];

function NoSessions({ total, onShowAll }) {
  const navigation = useNavigation();
  return total === 0 ? (
    <Message icon="document-text-outline" text="No readings yet — put on your sensor and tap Record.">
      <Button kind="quiet" title="Import readings" onPress={() => navigation.navigate('Import')} />
    </Message>
  ) : (
    <Message icon="search-outline" text="No sessions match.">
      <Button kind="quiet" title="Show all sessions" onPress={onShowAll} />
    </Message>
  );
}

function SessionList({ profile, onShowAll }) {
  const { key, sessions, count, total, terms, isNarrowed, error, loadMore } = useSelect('history');
  const howShown = { terms, units: useUnits(), limits: useLimits(profile.id), hourCycle: getHourCycle() };
  const items = useMemo(() => sessions.flatMap(withMonthHeading), [sessions]);
  const counted = `${count === total ? '' : `${count} of `}${plural(total, 'session')}`;

  function renderItem({ item }) {
    if (!item.heading) return <SessionRow session={item} {...howShown} />;
    return (
      <Text tone="onPage" bold heading={2} style={styles.line}>
        {item.heading}
      </Text>
    );
  }

  return (
    <ShrinkableList
      name={key}
      data={items}
      getItemType={typeOf}
      renderItem={renderItem}
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.line}>
          <Text testID="history-count" tone="onPage">{`${profile.name}, ${counted}`}</Text>
          {!isNarrowed && <BackupReminder />}
        </View>
      }
      ListFooterComponent={sessions.length === 0 && !error && <NoSessions total={total} onShowAll={onShowAll} />}
    />
  );
}

// It must not render while it is covered: a browser gives it no size there, so it would lose its place.
export default memo(SessionList);

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tight },
  line: { paddingVertical: 4 },
});
