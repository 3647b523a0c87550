import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { TOUCH_ACTION } from '../../components/charts/gestures';
import { canZoomIn, wholeView } from '../../rules/charts/view';
import { VITAL_PARAMETERS } from '../../rules/samples/readings';
import SessionChart from '../charts/SessionChart';
import { useChartMotion } from '../charts/useChartMotion';
import ZoomBar from '../charts/ZoomBar';
import CutParts from './CutParts';

const HEIGHT = 104;

/** A whole recording's SpO2 and pulse, with what `trim` would cut veiled. */
function TrimCharts({ charts, trim }) {
  const motion = useChartMotion(charts, { exact: true });
  const over = useCallback((layout) => <CutParts trim={trim} layout={layout} />, [trim]);
  return (
    <>
      <GestureDetector gesture={motion.forAll} touchAction={TOUCH_ACTION}>
        <View collapsable={false} style={styles.charts}>
          {VITAL_PARAMETERS.map((parameter) => (
            <SessionChart
              key={parameter.key}
              charts={charts}
              parameter={parameter}
              motion={motion}
              over={over}
              height={HEIGHT}
            />
          ))}
        </View>
      </GestureDetector>
      {canZoomIn(wholeView(charts.session)) && <ZoomBar charts={charts} />}
    </>
  );
}

export default memo(TrimCharts);

const styles = StyleSheet.create({
  charts: { gap: 2 },
});
