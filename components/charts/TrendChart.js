import { useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layOutChart } from '../../rules/charts/layout';
import { onAxis, trendChart } from '../../rules/charts/trendChart';
import { dateInWords } from '../../rules/text/dateWords';
import { plural } from '../../rules/text/wording';
import { dateOfDay } from '../../rules/trends/dateRanges';
import { formatMeasure } from '../../rules/trends/measures';
import { TOUCH_ACTION, sidewaysGesture, tapGesture } from './gestures';
import LineChart, { ChartCursor } from './LineChart';
import { steppingProps } from './stepping';
import { useChartSize } from './useChartSize';

const HEIGHT = 220;
/** Where days lie closer than this many pixels, a finger cannot mean one of them and not the next. */
const AIM = 3;

/** The day under a finger, with data or without. Only a day with data that is as good as under it is preferred. */
function dayAt(pixel, days, { xAt, toX }) {
  const under = xAt(pixel);
  const distance = (day) => Math.abs(toX(day) - toX(under));
  const { day } = days.reduce((best, one) => (distance(one.day) < distance(best.day) ? one : best));
  return distance(day) < AIM ? day : under;
}

/** A trend that has data. A touch calls `onSelect` with a day, and the cursor stands on the one that is `selected`. */
export default function TrendChart({ trend, measure, limit, band, selected, onSelect }) {
  const { days, dayCount, figures } = trend;
  const { width, height, fontSize } = useChartSize(HEIGHT);
  const chart = useMemo(() => trendChart(trend, measure), [trend, measure]);
  const layout = useMemo(() => {
    const usual = band && { low: onAxis(measure, band.low), high: onAxis(measure, band.high) };
    return layOutChart({ chart, measure, limit, usual, width, height, fontSize });
  }, [chart, measure, limit, band, width, height, fontSize]);
  const point = days.find(({ day }) => day === selected);

  const pick = (pixel) => onSelect(dayAt(pixel, days, layout));
  const drag = sidewaysGesture()
    .runOnJS(true)
    .onUpdate(({ x }) => pick(x));

  /** A screen reader goes from one day with data to the next. */
  function onStep(direction) {
    if (selected === null) return onSelect(days.at(-1).day);
    const next = direction > 0 ? days.find(({ day }) => day > selected) : days.findLast(({ day }) => day < selected);
    onSelect(next?.day ?? selected);
  }

  const say = (value) => formatMeasure(measure, value, 'spoken');
  const text =
    selected === null
      ? `from ${measure.format(figures.min)} to ${say(figures.max)}`
      : `${dateInWords(dateOfDay(selected))}: ${point ? say(point.value) : 'no data'}`;
  return (
    <GestureDetector gesture={Gesture.Race(drag, tapGesture(pick))} touchAction={TOUCH_ACTION}>
      <LineChart
        testID="trend-chart"
        layout={layout}
        aria-label={`Chart of ${measure.name}, with data on ${days.length} of ${plural(dayCount, 'day')}`}
        {...steppingProps({ ...chart, now: selected, text, onStep })}
      >
        {selected !== null && (
          <ChartCursor layout={layout} x={selected} value={point && onAxis(measure, point.value)} />
        )}
      </LineChart>
    </GestureDetector>
  );
}
