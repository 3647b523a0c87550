import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button, { IconButton } from '../components/Button';
import Card from '../components/Card';
import { Pending } from '../components/Message';
import Page from '../components/Page';
import Row, { Fact, Fill } from '../components/Row';
import { Caption } from '../components/Text';
import { describeCaveats } from '../rules/sessions/sessionWords';
import { useSessionCharts } from './charts/useSessionCharts';
import SyncStatus from './health/SyncStatus';
import TestHeadline from './recovery/TestHeadline';
import Headline from './session/Headline';
import SessionBody from './session/SessionBody';
import SessionChips from './session/SessionChips';
import SessionStepper from './session/SessionStepper';
import { useDeleteSession } from './session/useDeleteSession';
import { usePlaces } from './session/usePlaces';
import { useUsual } from './usual/useUsual';

function Detail({ session, charts, places }) {
  const navigation = useNavigation();
  const deleteSession = useDeleteSession();
  const comparison = useUsual(session);
  const caveats = describeCaveats(session);
  const share = () => navigation.navigate('Share', { sessionId: session.id });

  async function remove() {
    if (await deleteSession(session)) navigation.goBack();
  }

  return (
    <>
      <Card style={styles.top}>
        <SessionStepper session={session} onOpen={(id) => navigation.setParams({ id })} />
        <Row>
          <Fill>
            <SessionChips session={session} />
          </Fill>
          <IconButton icon="share-outline" label="Share" size={24} style={styles.share} onPress={share} />
        </Row>
        {session.recovery ? (
          <TestHeadline session={session} />
        ) : (
          <Headline session={session} comparison={comparison} overCharts />
        )}
        {Boolean(caveats) && <Caption>{caveats}</Caption>}
      </Card>
      <SessionBody key={session.id} session={session} charts={charts} usual={comparison.usual} places={places}>
        <Card testID="session-facts">
          <Fact label="Samples" value={String(session.sampleCount)} />
          <SyncStatus session={session} />
        </Card>
        <Button kind="quietDanger" title="Delete" icon="trash-outline" onPress={remove} />
      </SessionBody>
    </>
  );
}

export default function SessionDetailScreen({ route }) {
  const { id } = route.params;
  const places = usePlaces();
  const { session, charts, error, retry } = useSessionCharts(id);
  // A session stays until its neighbour is read, so that the arrows stay under the finger. A later read of it that fails
  // must not take a half-typed note off the screen.
  const isShown = session && (session.id === id || !error);

  return (
    <Page {...places.pageProps}>
      {(error || !isShown) && <Pending what="this session" error={error} retry={retry} />}
      {isShown && <Detail session={session} charts={charts} places={places} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: 6, paddingBottom: 10, gap: 5 },
  share: { marginRight: -10 },
});
