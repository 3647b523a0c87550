import { useDeferredValue } from 'react';
import Button from '../components/Button';
import Card from '../components/Card';
import { Pending } from '../components/Message';
import Page from '../components/Page';
import { Fact } from '../components/Row';
import { unlessDamaged } from '../rules/errors';
import { useStores } from '../state/storesContext';
import SyncStatus from './health/SyncStatus';
import { useQuery } from './hooks/useQuery';
import SessionOwner from './session/SessionOwner';
import SessionResults from './session/SessionResults';
import { useDeleteSession } from './session/useDeleteSession';
import { usePlaces } from './session/usePlaces';

export default function SessionDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const { readSession } = useStores().sessions;
  const { readOverview } = useStores().charts;
  const deleteSession = useDeleteSession();
  const places = usePlaces();
  const query = useQuery(id, () => readSession(id));
  const overviewQuery = useQuery(id, () => unlessDamaged(readOverview(id)), { fixed: true });
  // A later read that fails must not take a half-typed note off the screen.
  const session = query.data ?? query.lastData;
  const isRead = Boolean(session) && (overviewQuery.data !== undefined || Boolean(overviewQuery.error));
  // The first frame has the figures and one chart. The rest follows, and gives way to a touch.
  const isComplete = useDeferredValue(isRead);

  async function remove() {
    if (await deleteSession(session)) navigation.goBack();
  }

  return (
    <Page {...places.pageProps}>
      {!(query.data && isRead) && <Pending what="this session" {...query} />}
      {isRead && (
        <SessionResults
          key={id}
          session={session}
          overviewQuery={overviewQuery}
          places={places}
          isComplete={isComplete}
          onShare={() => navigation.navigate('Share', { sessionId: id })}
        />
      )}
      {isRead && isComplete && (
        <>
          <Card testID="session-facts">
            <SessionOwner session={session} />
            <Fact label="Samples" value={String(session.sampleCount)} />
          </Card>
          <SyncStatus session={session} />
          <Button kind="quietDanger" title="Delete" icon="trash-outline" onPress={remove} />
        </>
      )}
    </Page>
  );
}
