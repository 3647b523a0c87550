import { useCallback } from 'react';
import { View } from 'react-native';
import { FieldError } from '../../components/Field';
import Text from '../../components/Text';
import { excerptChart } from '../../rules/charts/chartData';
import { PARAMETER } from '../../rules/parameters';
import { TEST_WINDOWS } from '../../rules/recovery';
import { formatDate } from '../../rules/time';
import { useStores } from '../../state/storesContext';
import { useQuery } from '../hooks/useQuery';
import SessionChart from './SessionChart';
import { useChartGestures } from './useChartGestures';

const SPANS = [
  { ...TEST_WINDOWS.peak, label: 'Peak' },
  { ...TEST_WINDOWS.end, label: 'At 60 s' },
];

/** A recovery test's pulse, with the two windows that decide it, over the profile's previous test. */
export default function RecoveryCurve({ store, session, profileId, places }) {
  const { readPreviousTest } = useStores().recoveries;
  const { readOverview } = useStores().charts;
  const { data: previous, error } = useQuery(
    `${session.id} ${profileId}`,
    async () => {
      const test = await readPreviousTest({ ...session, profileId });
      return test && { ...test, overview: await readOverview(test.id) };
    },
    { fixed: true },
  );
  const adorn = useCallback(
    (chart, view) => {
      const earlier = previous ? excerptChart(session, 'pr', view, [previous.overview]).lines.good : [];
      return { ...chart, spans: SPANS, lines: { earlier, ...chart.lines } };
    },
    [session, previous],
  );
  const behind = previous ? ` Grey line: the test of ${formatDate(previous.startedAt, previous.utcOffset)}.` : '';

  return (
    <View ref={places.refFor('pr')} collapsable={false} testID="recovery-curve">
      <SessionChart
        store={store}
        session={session}
        parameter={PARAMETER.pr}
        gestures={useChartGestures(store, session)}
        adorn={adorn}
        places={places}
        height={180}
      />
      <Text variant="caption" tone="label">{`The result comes from the two shaded parts.${behind}`}</Text>
      <FieldError message={error && `Could not read the previous test. ${error}`} />
    </View>
  );
}
