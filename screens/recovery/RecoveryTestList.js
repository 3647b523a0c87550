import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button, { ButtonRow } from '../../components/Button';
import Card from '../../components/Card';
import { Pending } from '../../components/Message';
import { formatDate, formatTime } from '../../rules/text/time';
import { useStores } from '../../state/storesContext';
import { useLatest } from '../hooks/useLatest';
import { useQuery } from '../hooks/useQuery';
import TestTable from './TestTable';

const PAGE = 10;

function Pages({ profileId, dates, tag }) {
  const navigation = useNavigation();
  const { listTests } = useStores().recoveries;
  const [page, setPage] = useState(0);
  const query = useQuery(page, () => listTests(profileId, { ...dates, tag }, { skip: page * PAGE, limit: PAGE }));
  // The page before stays until this one is read, so that the list does not close up under the finger.
  const shown = useLatest(query.data);
  if (query.data?.tests.length === 0 && page > 0) setPage(page - 1);

  if (query.error) return <Pending what="the tests" {...query} />;
  if (!shown?.tests.length) return null;
  const rows = shown.tests.map((test) => ({
    key: test.id,
    title: formatDate(test.startedAt, test.utcOffset),
    detail: formatTime(test.startedAt, test.utcOffset),
    test,
    onPress: () => navigation.navigate('SessionDetail', { id: test.id }),
  }));
  return (
    <Card title="Recovery tests" testID="recovery-tests">
      <TestTable rows={rows} />
      {(page > 0 || shown.hasMore) && (
        <ButtonRow>
          <Button kind="quiet" title="Newer" disabled={page === 0} onPress={() => setPage(page - 1)} />
          <Button kind="quiet" title="Older" disabled={!shown.hasMore} onPress={() => setPage(page + 1)} />
        </ButtonRow>
      )}
    </Card>
  );
}

/** A profile's tests on the local `dates` `from` and `to`, with `tag` if one is given. Newest first, ten at a time. */
export default function RecoveryTestList({ profileId, dates, tag }) {
  return <Pages key={JSON.stringify([profileId, dates, tag])} profileId={profileId} dates={dates} tag={tag} />;
}
