import { useState } from 'react';
import Button, { ButtonRow } from '../components/Button';
import Card from '../components/Card';
import { hasLine } from '../components/MeasureCharts';
import { Pending } from '../components/Message';
import Page from '../components/Page';
import RecoveryFigures from '../components/RecoveryFigures';
import { Fact } from '../components/Row';
import SeriesCard from '../components/SeriesCard';
import { SessionHeading } from '../components/SessionRow';
import { PARAMETERS } from '../rules/parameters';
import { formatDuration } from '../rules/time';
import { useActions } from '../state/storesContext';
import SyncStatus from './health/SyncStatus';
import { useLimits, useUnits } from './hooks/selections';
import { useQuery } from './hooks/useQuery';
import NoteEditor from './session/NoteEditor';
import { useDeleteSession } from './session/useDeleteSession';

function Series({ session: first, overview }) {
  // The figures never change, so a saved note or a sync does not draw the charts again.
  const [session] = useState(first);
  const limits = useLimits(session.profileId);
  const units = useUnits();
  const hasRrpOrPvi = useActions('sensor').reportsRrpOrPvi(session.deviceId);
  return PARAMETERS.filter((parameter) => !parameter.confidence || hasRrpOrPvi || hasLine(overview, parameter)).map(
    (parameter) => (
      <SeriesCard
        key={parameter.key}
        session={session}
        overview={overview}
        parameter={parameter}
        limit={limits[parameter.key]}
        units={units}
      />
    ),
  );
}

export default function SessionDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const { readSession, readOverview } = useActions('sessions');
  const deleteSession = useDeleteSession();
  const units = useUnits();
  const query = useQuery(id, () => readSession(id));
  const overview = useQuery(id, () => readOverview(id), { fixed: true });
  // A later read that fails must not take a half-typed note off the screen.
  const session = query.data ?? query.lastData;

  async function remove() {
    if (await deleteSession(session)) navigation.goBack();
  }

  return (
    <Page>
      {!query.data && <Pending what="this session" {...query} />}
      {session && (
        <>
          <Card testID="session-facts">
            <SessionHeading session={session} heading={2} />
            {session.recovery && <RecoveryFigures recovery={session.recovery} units={units} />}
            <Fact label="Duration" value={formatDuration(session.seconds)} />
            <Fact label="Samples" value={String(session.sampleCount)} />
            <ButtonRow>
              <Button
                title="Share"
                icon="share-outline"
                onPress={() => navigation.navigate('Share', { sessionId: id })}
              />
              <Button kind="quietDanger" title="Delete" icon="trash-outline" onPress={remove} />
            </ButtonRow>
          </Card>
          <SyncStatus session={session} />
          {overview.data ? (
            <Series session={session} overview={overview.data} />
          ) : (
            <Pending what="the charts" {...overview} />
          )}
          <NoteEditor session={session} />
        </>
      )}
    </Page>
  );
}
