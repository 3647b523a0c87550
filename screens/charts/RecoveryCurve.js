import { View } from 'react-native';
import { FieldError } from '../../components/Field';
import { Pending } from '../../components/Message';
import { Caption } from '../../components/Text';
import { PARAMETER } from '../../rules/parameters';
import { TEST_WINDOWS } from '../../rules/recording/recovery';
import { formatDate } from '../../rules/text/time';
import { useStores } from '../../state/storesContext';
import { useQuery } from '../hooks/useQuery';
import ChartGroup from './ChartGroup';
import ParameterChart from './ParameterChart';
import SessionChart from './SessionChart';

const SPANS = [
  { ...TEST_WINDOWS.peak, label: 'Peak' },
  { ...TEST_WINDOWS.end, label: 'At 60 s' },
];
const CURVE = { parameter: PARAMETER.pr, spans: SPANS, height: 160 };

function Curve({ charts, places }) {
  const { session } = charts;
  const { readPreviousTest } = useStores().recoveries;
  const { readTrack } = useStores().sessions;
  const { data: previous, error } = useQuery(
    `${session.id} ${session.profileId}`,
    async () => {
      const test = await readPreviousTest(session);
      return test && { ...test, track: await readTrack(test.id) };
    },
    { fixed: true },
  );
  const Chart = places ? ParameterChart : SessionChart;
  const behind = previous ? ` Grey line: the test of ${formatDate(previous.startedAt, previous.utcOffset)}.` : '';

  return (
    <View testID="recovery-curve">
      <ChartGroup charts={charts}>
        <Chart charts={charts} places={places} earlier={previous?.track} {...CURVE} />
      </ChartGroup>
      <Caption>{`The result comes from the two shaded parts.${behind}`}</Caption>
      <FieldError message={error && `Could not read the previous test. ${error}`} />
    </View>
  );
}

/**
 * A recovery test's pulse, with the two windows that decide it, over the profile's previous test. On a page that has
 * `places`, its figures stand above it.
 */
export default function RecoveryCurve(props) {
  const { store, error, retry } = props.charts;
  return store ? <Curve {...props} /> : <Pending what="the curve" error={error} retry={retry} />;
}
