import { memo, useContext, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { TOUCH_ACTION } from '../../components/charts/gestures';
import LineChart, { ChartCursor } from '../../components/charts/LineChart';
import MovingPlot from '../../components/charts/MovingPlot';
import { steppingProps } from '../../components/charts/stepping';
import { useChartSize } from '../../components/charts/useChartSize';
import { sessionChart } from '../../rules/charts/chartData';
import { layOutChart } from '../../rules/charts/layout';
import { frameShapes } from '../../rules/charts/shapes';
import { drawnPartOf } from '../../rules/charts/view';
import { counts, shownValue } from '../../rules/samples/readings';
import { MotionContext } from './ChartGroup';
import { cursorInWords, figuresInWords } from './chartWords';
import Readout from './Readout';
import { useShownState } from './useShownState';

function Cursor({ shown, parameter, layout }) {
  const cursor = useStore(shown, (state) => state.cursor);
  if (!cursor) return null;
  const tone = counts(cursor.sample, parameter) ? 'accent' : 'dim';
  return <ChartCursor layout={layout} x={cursor.second} value={shownValue(cursor.sample, parameter)} tone={tone} />;
}

/** The value axis, on the view that a screen reader steps through. */
function Frame({ charts: { store, session, track }, shown, parameter, ...props }) {
  const cursor = useStore(shown, (state) => state.cursor);
  const text = cursor
    ? `${cursor.time}, ${cursorInWords(track, parameter, cursor, 'spoken')}`
    : figuresInWords(session, parameter);
  const onStep = store.getState().step;
  return (
    <LineChart
      testID={`chart-${parameter.key}`}
      aria-label={`Chart of ${parameter.name}`}
      shapesOf={frameShapes}
      {...steppingProps({ first: 0, last: session.seconds - 1, now: cursor?.second, text, onStep })}
      {...props}
    />
  );
}

function Plot({ charts, shown, parameter, earlier, spans, over, height: wanted = 148 }) {
  const { session, track, limits } = charts;
  const drawn = useStore(shown, (state) => state.drawn);
  const reach = drawnPartOf(session, drawn);
  const chart = { ...sessionChart(session, track, parameter.key, drawn, { reach, earlier }), spans };
  const layout = layOutChart({ chart, measure: parameter, limit: limits[parameter.key], ...useChartSize(wanted) });
  const picture = { drawn, reach, jumps: shown.getState().jumps };
  return (
    <Frame charts={charts} shown={shown} parameter={parameter} layout={layout}>
      <MovingPlot layout={layout} picture={picture} motion={useContext(MotionContext)} over={over?.(layout)}>
        <Cursor shown={shown} parameter={parameter} layout={layout} />
      </MovingPlot>
    </Frame>
  );
}

/**
 * One parameter of a session, under what its cursor stands on. It goes in a ChartGroup. It may have an `earlier` track
 * behind its own, `spans` to point out, and `over(layout)`, which gives views to lay over its lines.
 */
function SessionChart(props) {
  const { charts, parameter } = props;
  const holder = useRef(null);
  const shown = useShownState(charts.store, parameter.key, holder);
  const { forChart } = useContext(MotionContext);
  const gesture = useMemo(() => forChart(parameter), [forChart, parameter]);
  return (
    <View ref={holder} collapsable={false}>
      <Readout shown={shown} track={charts.track} parameter={parameter} />
      <GestureDetector gesture={gesture} touchAction={TOUCH_ACTION}>
        <View collapsable={false}>
          <Plot shown={shown} {...props} />
        </View>
      </GestureDetector>
    </View>
  );
}

export default memo(SessionChart);
