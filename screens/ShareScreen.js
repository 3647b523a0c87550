import { SessionChart, TrendChart, hasLine } from '../components/MeasureCharts';
import Message, { Pending } from '../components/Message';
import Page from '../components/Page';
import { PARAMETERS } from '../rules/parameters';
import { rangeText, sessionText } from '../rules/shareText';
import { formatDateAndTime } from '../rules/time';
import { trendMeasures } from '../rules/trends';
import { findProfile } from '../state/profiles';
import { useActions, useSelect, useStores } from '../state/storesContext';
import { useActiveProfile } from './hooks/selections';
import { useQuery } from './hooks/useQuery';
import ShareForm from './share/ShareForm';

function ShareSession({ sessionId }) {
  const { readSession, readOverview } = useActions('sessions');
  const query = useQuery(sessionId, () => Promise.all([readSession(sessionId), readOverview(sessionId)]), {
    fixed: true,
  });
  const [session, overview] = query.data ?? [];
  const name = useSelect('profiles', (state) => findProfile(state, session?.profileId)?.name);
  if (!session) return <Pending what="this session" {...query} />;

  const captionsOf = ({ key }) => [
    formatDateAndTime(session.startedAt, session.utcOffset),
    ...(overview.series[key].lowCount > 0 ? ['Thin grey line: low confidence'] : []),
  ];
  return (
    <ShareForm
      subject={{ session }}
      name={name}
      note={session.note}
      sampleCount={session.sampleCount}
      textFor={(options) => sessionText(session, options)}
      measures={PARAMETERS.filter((parameter) => hasLine(overview, parameter))}
      chartFor={(parameter, { svgRef, captions }) => (
        <SessionChart
          session={session}
          overview={overview}
          parameter={parameter}
          svgRef={svgRef}
          captions={[...captions, ...captionsOf(parameter)]}
        />
      )}
    />
  );
}

function RangeChart({ profileId, rangeKey, measure, svgRef, captions }) {
  const { readTrend } = useActions('trends');
  const query = useQuery(measure.key, () => readTrend(profileId, measure.key, rangeKey), { fixed: true });
  if (!query.data) return <Pending what="the chart" {...query} />;
  return <TrendChart trend={query.data} measure={measure} svgRef={svgRef} captions={[...captions, 'Daily averages']} />;
}

function ShareRange({ rangeKey, measureKey }) {
  const { id: profileId, name } = useActiveProfile();
  const { config } = useStores();
  const { readTotals } = useActions('trends');
  const query = useQuery(rangeKey, () => readTotals(profileId, rangeKey), { fixed: true });
  const totals = query.data;
  if (!totals) return <Pending what="this range" {...query} />;
  if (totals.sampleCount === 0) {
    return (
      <Message
        icon="share-outline"
        title="Nothing to share"
        text="This range has no sessions. Go back and pick a longer one."
      />
    );
  }

  const hasTrend = ({ key }) => (key === 'drop' ? totals.recoveryCount > 0 : totals.summary[key]);
  return (
    <ShareForm
      subject={{ profileId, rangeKey }}
      name={name}
      sampleCount={totals.sampleCount}
      textFor={(options) => rangeText(totals, options)}
      measures={trendMeasures(config).filter(hasTrend)}
      firstMeasure={measureKey}
      chartFor={(measure, props) => (
        <RangeChart profileId={profileId} rangeKey={rangeKey} measure={measure} {...props} />
      )}
    />
  );
}

export default function ShareScreen({ route: { params } }) {
  return <Page>{params.sessionId ? <ShareSession {...params} /> : <ShareRange {...params} />}</Page>;
}
