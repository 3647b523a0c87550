import { Fragment, memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Card, { Divider } from '../../components/Card';
import { TOUCH_ACTION } from '../../components/charts/gestures';
import { FieldError } from '../../components/Field';
import { Pending } from '../../components/Message';
import { hasLowConfidence } from '../../rules/charts/thinning';
import { canZoomIn, wholeView } from '../../rules/charts/view';
import { PARAMETERS } from '../../rules/parameters';
import { describeDamage } from '../../rules/sessions/sessionWords';
import { SPACE } from '../../theme/spacing';
import { useAfterPaint } from '../hooks/useAfterPaint';
import TrimButton from '../trim/TrimButton';
import ChartHeading from './ChartHeading';
import ParameterChart from './ParameterChart';
import { useChartMotion } from './useChartMotion';
import ZoomBar from './ZoomBar';

/** Those that the sensor gave. A recovery test's pulse has its own curve. */
const chartedParameters = (session, track) =>
  PARAMETERS.filter((one) => session.summary[one.key] || (track && hasLowConfidence(track, one))).filter(
    ({ key }) => !(session.kind === 'recovery' && key === 'pr'),
  );

function Charts({ charts, places, underAverage }) {
  const { session, track } = charts;
  const motion = useChartMotion(charts);
  // The first frame has one chart. The rest follow, and give way to a touch.
  const isComplete = useAfterPaint(true, false);
  const parameters = useMemo(
    () => (isComplete ? chartedParameters(session, track) : chartedParameters(session).slice(0, 1)),
    [session, track, isComplete],
  );
  const zooms = session.type !== 'recovery' && canZoomIn(wholeView(session));
  const trim = <TrimButton charts={charts} />;
  return (
    <Card testID="session-charts">
      <FieldError message={describeDamage(session, track)} />
      <GestureDetector gesture={motion.forAll} touchAction={TOUCH_ACTION}>
        <View collapsable={false} style={styles.charts}>
          {parameters.map((parameter, place) => (
            <Fragment key={parameter.key}>
              {place > 0 && <Divider />}
              <ParameterChart
                charts={charts}
                parameter={parameter}
                motion={motion}
                places={places}
                underAverage={underAverage}
              />
              {place === 0 && zooms && <ZoomBar charts={charts}>{trim}</ZoomBar>}
            </Fragment>
          ))}
        </View>
      </GestureDetector>
      {!zooms && isComplete && trim}
    </Card>
  );
}

/**
 * Each parameter's figures and chart, one under the other and moving together. `charts` is from `useSessionCharts`, and
 * `underAverage(parameter)` may give more to show there. The figures do not need the samples, so a failed read leaves them.
 */
function ChartsCard(props) {
  const { session, store, error, retry } = props.charts;
  if (store) return <Charts {...props} />;
  return (
    <>
      <Pending what="the charts" error={error} retry={retry} />
      {error && (
        <Card>
          {chartedParameters(session).map((parameter) => (
            <ChartHeading key={parameter.key} parameter={parameter} figures={session.summary[parameter.key]} />
          ))}
        </Card>
      )}
    </>
  );
}

export default memo(ChartsCard);

const styles = StyleSheet.create({
  charts: { gap: SPACE.tight },
});
