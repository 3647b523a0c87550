import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { TOUCH_ACTION } from '../../components/charts/gestures';
import { FieldError } from '../../components/Field';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { hasLowConfidence } from '../../rules/charts/thinning';
import { passableLimits } from '../../rules/charts/valueScale';
import { canZoomIn, spanOf, wholeView } from '../../rules/charts/view';
import { explain } from '../../rules/errors';
import { formatDuration } from '../../rules/time';
import { SPACE } from '../../theme/spacing';
import SessionChart from './SessionChart';
import StretchStepper from './StretchStepper';
import { useChartGestures } from './useChartGestures';
import ZoomBar from './ZoomBar';

const NO_STRETCHES = [];

function Span({ store }) {
  return (
    <Text testID="chart-span" variant="bar" tone="label" digits>
      {formatDuration(useStore(store, ({ view }) => spanOf(view)))}
    </Text>
  );
}

function ReadProblem({ store }) {
  const error = useStore(store, (state) => state.error);
  if (!error) return null;
  return (
    <>
      <FieldError message={`Could not read this part. ${explain(error)}`} />
      <Button kind="quiet" title="Try again" onPress={store.getState().retry} />
    </>
  );
}

function legend({ session, overview, parameters, limits }, zooms) {
  return [
    'Touch a chart to read it.',
    zooms && 'Pinch to zoom, then drag the chart to move along it.',
    parameters.some((one) => passableLimits(one, limits[one.key]).length > 0) && 'Dashed: your current limits.',
    parameters.some((one) => hasLowConfidence(overview, one)) && 'Thin grey line: low confidence, not counted.',
    overview.validCount < session.seconds && 'Grey bands: no reading.',
  ].filter(Boolean);
}

/** A session's charts, one under the other and moving together. Until it `isComplete` it has only the first. */
function ChartsCard(props) {
  const { store, session, parameters, limits, stretches, places, isComplete } = props;
  const gestures = useChartGestures(store, session);
  const zooms = session.type !== 'recovery' && canZoomIn(wholeView(session));
  return (
    <Card ref={places.refFor('charts')} testID="session-charts">
      <Row spread style={styles.title}>
        <Text variant="section" heading={2}>
          Charts
        </Text>
        <Span store={store} />
      </Row>
      {isComplete && zooms && <ZoomBar store={store} session={session} />}
      <ReadProblem store={store} />
      <GestureDetector gesture={gestures.forAll} touchAction={TOUCH_ACTION}>
        <View collapsable={false} style={styles.charts}>
          {(isComplete ? parameters : parameters.slice(0, 1)).map((parameter) => (
            <View key={parameter.key} ref={places.refFor(parameter.key)} collapsable={false}>
              <SessionChart
                store={store}
                session={session}
                parameter={parameter}
                limit={limits[parameter.key]}
                gestures={gestures}
                places={places}
              />
              <StretchStepper
                store={store}
                session={session}
                parameter={parameter}
                stretches={stretches?.[parameter.key] ?? NO_STRETCHES}
              />
            </View>
          ))}
        </View>
      </GestureDetector>
      <Text variant="caption" tone="label">
        {isComplete && legend(props, zooms).join(' ')}
      </Text>
    </Card>
  );
}

export default memo(ChartsCard);

const styles = StyleSheet.create({
  title: { flexWrap: 'nowrap' },
  charts: { gap: SPACE.tight },
});
