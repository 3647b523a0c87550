import { useCallback } from 'react';
import { View } from 'react-native';
import { FieldError } from '../../components/Field';
import { Pending } from '../../components/Message';
import Text from '../../components/Text';
import { sessionChart } from '../../rules/charts/chartData';
import { PARAMETER } from '../../rules/parameters';
import { TEST_WINDOWS } from '../../rules/recording/recovery';
import { formatDate } from '../../rules/text/time';
import { useStores } from '../../state/storesContext';
import { useQuery } from '../hooks/useQuery';
import ParameterChart from './ParameterChart';
import { useChartMotion } from './useChartMotion';

const SPANS = [
  { ...TEST_WINDOWS.peak, label: 'Peak' },
  { ...TEST_WINDOWS.end, label: 'At 60 s' },
];

function Curve({ charts, places, withFigures }) {
  const { session, profileId } = charts;
  const { readPreviousTest } = useStores().recoveries;
  const { readTrack } = useStores().sessions;
  const { data: previous, error } = useQuery(
    `${session.id} ${profileId}`,
    async () => {
      const test = await readPreviousTest({ ...session, profileId });
      return test && { ...test, track: await readTrack(test.id) };
    },
    { fixed: true },
  );
  const adorn = useCallback(
    (chart, view) => {
      const earlier = previous ? sessionChart(session, previous.track, 'pr', view).lines.good : [];
      return { ...chart, spans: SPANS, lines: { earlier, ...chart.lines } };
    },
    [session, previous],
  );
  const behind = previous ? ` Grey line: the test of ${formatDate(previous.startedAt, previous.utcOffset)}.` : '';

  return (
    <View testID="recovery-curve">
      <ParameterChart
        charts={charts}
        parameter={PARAMETER.pr}
        motion={useChartMotion(charts)}
        places={places}
        withFigures={withFigures}
        adorn={adorn}
        height={160}
      />
      <Text variant="caption" tone="label">{`The result comes from the two shaded parts.${behind}`}</Text>
      <FieldError message={error && `Could not read the previous test. ${error}`} />
    </View>
  );
}

/** A recovery test's pulse, with the two windows that decide it, over the profile's previous test. */
export default function RecoveryCurve(props) {
  const { store, error, retry } = props.charts;
  return store ? <Curve {...props} /> : <Pending what="the curve" error={error} retry={retry} />;
}
