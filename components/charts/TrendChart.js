import { millisecondsInDay } from 'date-fns/constants';
import { useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { trendChart } from '../../rules/charts/chartData';
import { layOutChart } from '../../rules/charts/layout';
import { formatAverage } from '../../rules/parameters';
import { formatDate } from '../../rules/time';
import { plural } from '../../rules/wording';
import { TOUCH_ACTION, dragGesture, tapGesture } from './gestures';
import LineChart, { ChartCursor } from './LineChart';
import { steppingProps } from './stepping';
import { useChartSize } from './useChartSize';

const nearest = (days, to) =>
  days.reduce((best, one) => (Math.abs(one.day - to) < Math.abs(best.day - to) ? one : best));

/** Daily averages. A touch calls `onSelect` with the nearest day that has one, and the cursor stands on `selected`. */
export default function TrendChart({ trend, measure, limit, band, selected, onSelect, height: wanted = 170 }) {
  const { days, dayCount, figures } = trend;
  const { width, height, fontSize } = useChartSize(wanted);
  const chart = useMemo(() => trendChart(trend), [trend]);
  const layout = useMemo(
    () => layOutChart({ chart, measure, limit, band, width, height, fontSize }),
    [chart, measure, limit, band, width, height, fontSize],
  );
  const place = days.findIndex(({ day }) => day === selected);
  const point = days[place];

  const pick = (pixel) => onSelect?.(nearest(days, layout.xAt(pixel)).day);
  const drag = dragGesture().onUpdate(({ x }) => pick(x));
  const onStep = (direction) => onSelect?.((point ? (days[place + direction] ?? point) : days.at(-1)).day);

  const say = (value) => `${formatAverage(measure, value)} ${measure.units.spoken}`;
  const coverage = `${days.length} of ${plural(dayCount, 'day')} with readings`;
  const text = point
    ? `${formatDate(point.day * millisecondsInDay)}: ${say(point.value)}`
    : `from ${formatAverage(measure, figures.min)} to ${say(figures.max)}`;
  return (
    <GestureDetector gesture={Gesture.Race(drag, tapGesture(pick))} touchAction={TOUCH_ACTION}>
      <LineChart
        testID="trend-chart"
        layout={layout}
        aria-label={`Chart of daily averages of ${measure.name}, ${coverage}`}
        {...steppingProps({ ...chart, now: point?.day, text, onStep })}
      >
        {point && <ChartCursor layout={layout} x={point.day} value={point.value} />}
      </LineChart>
    </GestureDetector>
  );
}
