import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { TOUCH_ACTION } from '../../components/charts/gestures';
import LineChart, { ChartCursor } from '../../components/charts/LineChart';
import { steppingProps } from '../../components/charts/stepping';
import { useChartSize } from '../../components/charts/useChartSize';
import { excerptChart } from '../../rules/charts/chartData';
import { layOutChart } from '../../rules/charts/layout';
import { holds } from '../../rules/charts/view';
import { formatValue } from '../../rules/parameters';
import { quality, shownValue } from '../../rules/readings';
import ChartHeading, { trustInWords } from './ChartHeading';
import { usePacedStore } from './usePacedStore';

const CHART_HEIGHT = 120;

function cursorInWords(parameter, { time, sample }) {
  const value = shownValue(sample, parameter);
  const amount = value !== null && `${formatValue(parameter, value)} ${parameter.units.spoken}`;
  return [time, amount, trustInWords(sample, parameter)].filter(Boolean).join(', ');
}

function figuresInWords({ summary }, parameter) {
  const figures = summary[parameter.key];
  if (!figures) return 'low-confidence values only';
  const [min, max] = [figures.min, figures.max].map((value) => formatValue(parameter, value));
  return `from ${min} to ${max} ${parameter.units.spoken}`;
}

function Plot({ store, session, parameter, layout, view }) {
  const cursor = useStore(store, (state) => state.cursor);
  const stepping = steppingProps({
    first: 0,
    last: session.seconds - 1,
    now: cursor?.second,
    text: cursor ? cursorInWords(parameter, cursor) : figuresInWords(session, parameter),
    onStep: store.getState().step,
  });
  return (
    <LineChart
      testID={`chart-${parameter.key}`}
      aria-label={`Chart of ${parameter.name}`}
      layout={layout}
      {...stepping}
    >
      {holds(view, cursor?.second) && (
        <ChartCursor
          layout={layout}
          x={cursor.second}
          value={shownValue(cursor.sample, parameter)}
          tone={quality(cursor.sample, parameter) === 'good' ? 'accent' : 'dim'}
        />
      )}
    </LineChart>
  );
}

function Drawn({ store, session, parameter, limit, adorn, height: wanted }) {
  const view = useStore(store, (state) => state.view);
  const excerpts = useStore(store, (state) => state.excerpts);
  const { width, height, fontSize } = useChartSize(wanted);
  const layout = useMemo(() => {
    const chart = excerptChart(session, parameter.key, view, excerpts);
    return layOutChart({ chart: adorn?.(chart, view) ?? chart, measure: parameter, limit, width, height, fontSize });
  }, [session, parameter, view, excerpts, adorn, limit, width, height, fontSize]);
  return <Plot store={store} session={session} parameter={parameter} layout={layout} view={view} />;
}

/** One parameter of the session that `store` shows. `adorn(chart, view)` may give a chart with more on it. */
function SessionChart({ store: shared, places, gestures, height = CHART_HEIGHT, ...props }) {
  const { parameter } = props;
  const store = usePacedStore(shared, places, parameter.key);
  const gesture = useMemo(() => gestures.forChart(parameter.key), [gestures, parameter]);
  return (
    <>
      <ChartHeading store={store} parameter={parameter} />
      <GestureDetector gesture={gesture} touchAction={TOUCH_ACTION}>
        <View collapsable={false}>
          <Drawn store={store} height={height} {...props} />
        </View>
      </GestureDetector>
    </>
  );
}

export default memo(SessionChart);
