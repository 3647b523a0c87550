import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { TOUCH_ACTION } from '../../components/charts/gestures';
import LineChart, { ChartCursor } from '../../components/charts/LineChart';
import MovingPlot from '../../components/charts/MovingPlot';
import { steppingProps } from '../../components/charts/stepping';
import { useChartSize } from '../../components/charts/useChartSize';
import { useGestureGuard } from '../../components/useTapGuard';
import { sessionChart } from '../../rules/charts/chartData';
import { layOutChart } from '../../rules/charts/layout';
import { frameShapes } from '../../rules/charts/shapes';
import { drawnPartOf } from '../../rules/charts/view';
import { quality, shownValue } from '../../rules/samples/readings';
import { cursorInWords, figuresInWords } from './chartWords';
import Readout from './Readout';
import { useDrawnView } from './useDrawnView';

const CHART_HEIGHT = 124;

function Cursor({ store, parameter, layout }) {
  const cursor = useStore(store, (state) => state.cursor);
  if (!cursor) return null;
  return (
    <ChartCursor
      layout={layout}
      x={cursor.second}
      value={shownValue(cursor.sample, parameter)}
      tone={quality(cursor.sample, parameter) === 'good' ? 'accent' : 'dim'}
    />
  );
}

/** The value axis, on the view that a screen reader steps through. */
function Frame({ charts: { store, session, track }, parameter, layout, children }) {
  const cursor = useStore(store, (state) => state.cursor);
  const stepping = steppingProps({
    first: 0,
    last: session.seconds - 1,
    now: cursor?.second,
    text: cursor ? cursorInWords(track, parameter, cursor) : figuresInWords(session, parameter),
    onStep: store.getState().step,
  });
  return (
    <LineChart
      testID={`chart-${parameter.key}`}
      aria-label={`Chart of ${parameter.name}`}
      layout={layout}
      shapesOf={frameShapes}
      {...stepping}
    >
      {children}
    </LineChart>
  );
}

function Drawn({ charts, parameter, holder, live, adorn, over, height: wanted }) {
  const { store, session, track, limits } = charts;
  const drawn = useDrawnView(store, parameter.key, holder);
  const { width, height, fontSize } = useChartSize(wanted);
  const limit = limits[parameter.key];
  const reach = useMemo(() => drawnPartOf(session, drawn), [session, drawn]);
  const layout = useMemo(() => {
    const chart = sessionChart(session, track, parameter.key, drawn, { reach });
    return layOutChart({ chart: adorn?.(chart, drawn) ?? chart, measure: parameter, limit, width, height, fontSize });
  }, [session, track, parameter, drawn, reach, adorn, limit, width, height, fontSize]);
  return (
    <Frame charts={charts} parameter={parameter} layout={layout}>
      <MovingPlot
        layout={layout}
        drawn={drawn}
        reach={reach}
        live={live}
        over={over?.(layout)}
        marks={<Cursor store={store} parameter={parameter} layout={layout} />}
      />
    </Frame>
  );
}

/**
 * One parameter of a session, under what its cursor stands on. `motion` is from `useChartMotion`.
 * `adorn(chart, view)` may give a chart with more on it, and `over(layout)` views to lay over its lines.
 */
function SessionChart({ motion, height = CHART_HEIGHT, ...props }) {
  const { charts, parameter } = props;
  const { viewProps, isStray } = useGestureGuard();
  const gesture = useMemo(() => motion.forChart(parameter, isStray), [motion, parameter, isStray]);
  return (
    <View {...viewProps}>
      <Readout charts={charts} parameter={parameter} />
      <GestureDetector gesture={gesture} touchAction={TOUCH_ACTION}>
        <View collapsable={false}>
          <Drawn holder={viewProps.ref} live={motion.live} height={height} {...props} />
        </View>
      </GestureDetector>
    </View>
  );
}

export default memo(SessionChart);
