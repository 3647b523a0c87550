import { useCallback, useMemo } from 'react';
import Button, { ButtonRow } from '../../components/Button';
import Card from '../../components/Card';
import Message, { Pending } from '../../components/Message';
import RecoveryFigures from '../../components/RecoveryFigures';
import { hasLine } from '../../rules/charts/thinning';
import { PARAMETERS } from '../../rules/parameters';
import { useStores } from '../../state/storesContext';
import ChartsCard from '../charts/ChartsCard';
import RecoveryCurve from '../charts/RecoveryCurve';
import StretchesCard from '../charts/StretchesCard';
import { useUnits } from '../hooks/selections';
import RecoveryComparison from '../recovery/RecoveryComparison';
import TagPicker from '../tags/TagPicker';
import FiguresCard from './FiguresCard';
import NoteEditor from './NoteEditor';
import SessionSummary from './SessionSummary';
import { useSessionCharts } from './useSessionCharts';

/** All that a session has to say, in the order in which it matters. `overviewQuery` gives null for a damaged one. */
export default function SessionResults({ session, overviewQuery, places, isComplete, onShare }) {
  const overview = overviewQuery.data;
  const units = useUnits();
  const { charted, store, limits, stretches, stretchesQuery, order, setOrder, ...charts } = useSessionCharts(
    session,
    overview,
  );
  const isDamaged = overview === null || charts.isDamaged;
  const isCharted = Boolean(store) && !isDamaged;
  const isTest = !useStores().config.regionFeaturesDisabled && session.type === 'recovery';
  const listsStretches = isCharted && isComplete && Object.keys(limits).length > 0;

  const parameters = useMemo(
    () => PARAMETERS.filter((one) => overview && hasLine(overview, one) && !(isTest && one.key === 'pr')),
    [overview, isTest],
  );

  const goTo = useCallback(
    (key, jump) => jump.then(() => places.reveal(key, isTest && key === 'pr' ? key : 'charts')),
    [places, isTest],
  );
  const showStretch = useCallback(
    (key, stretch) => goTo(key, store.getState().showStretch(key, stretch)),
    [goTo, store],
  );
  const showExtreme = useCallback((key, figure) => goTo(key, store.getState().showExtreme(key, figure)), [goTo, store]);

  return (
    <>
      <Card>
        <SessionSummary session={session} overview={overview} />
        {isTest && isCharted && (
          <RecoveryCurve store={store} session={charted} profileId={session.profileId} places={places} />
        )}
        {isTest && session.recovery && <RecoveryComparison session={session} />}
        {!isTest && session.recovery && <RecoveryFigures recovery={session.recovery} units={units} />}
        <ButtonRow>
          {!isDamaged && (
            <Button kind="quiet" title="Charts" icon="analytics-outline" onPress={() => places.scrollTo('charts')} />
          )}
          <Button title="Share" icon="share-outline" onPress={onShare} />
        </ButtonRow>
      </Card>
      {isDamaged && (
        <Message
          icon="alert-circle-outline"
          title="This session cannot be read"
          text="Its samples are damaged, so there are no charts. Its figures below are still right. You can delete it at the foot of this page."
        />
      )}
      <FiguresCard
        session={session}
        overview={overview}
        limits={limits}
        stretches={stretches}
        onExtreme={isCharted ? showExtreme : undefined}
      />
      {isComplete && (
        <Card title="Note and tags">
          <NoteEditor session={session} compact />
          <TagPicker session={session} />
        </Card>
      )}
      {!isCharted && !isDamaged && <Pending what="the charts" {...overviewQuery} />}
      {isCharted && (
        <ChartsCard
          store={store}
          session={charted}
          overview={overview}
          parameters={parameters}
          limits={limits}
          stretches={stretches}
          places={places}
          isComplete={isComplete}
        />
      )}
      {listsStretches && !stretches && <Pending what="the stretches" {...stretchesQuery} />}
      {listsStretches && stretches && (
        <StretchesCard session={charted} stretches={stretches} order={order} onOrder={setOrder} onPick={showStretch} />
      )}
    </>
  );
}
