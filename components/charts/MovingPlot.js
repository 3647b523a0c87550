import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { dataShapes, timeShapes } from '../../rules/charts/shapes';
import { movePicture } from '../../rules/charts/view';
import { Picture } from './LineChart';

// For a line, a dot or a gap's bar that lies on an edge of the plot.
const BLEED = 4;
// Times are never stretched. Past this change of scale they are hidden, until the chart is drawn again.
const MAX_STRETCH = 0.03;

/** A layer that is seen from `left` to `right`, and is moved to show the `live` view. It has the chart's own pixels. */
function Layer({ layout, picture, motion: { live, jumps }, left, right, stretches, ...props }) {
  const { plot, height } = layout;
  const plotWidth = plot.right - plot.left;
  const moved = useAnimatedStyle(() => {
    // A picture can be on screen before the UI thread has heard of the jump that it was drawn for.
    const wanted = jumps.get() < picture.jumps ? picture.drawn : live.get();
    const { scale, shift } = movePicture(picture.drawn, picture.reach, wanted, plotWidth);
    if (stretches) return { transform: [{ translateX: shift }, { scaleX: scale }] };
    return { transform: [{ translateX: shift }], opacity: Math.abs(scale - 1) > MAX_STRETCH ? 0 : 1 };
  });
  // Its width puts its middle, about which it is scaled, on the plot's.
  const box = { left: -left, width: plot.left + plot.right, height };
  return (
    <View style={[styles.window, { left, width: right - left, height }]}>
      <Animated.View style={[box, moved]} {...props} />
    </View>
  );
}

/**
 * The lines and times of a chart. Its `picture` was laid out for the view `drawn` and its `reach`, after so many
 * `jumps`. They follow `motion` by a transform alone: on a phone that needs no JavaScript. `over` lies on the lines and
 * is stretched with them, and the children move with the times.
 */
export default function MovingPlot({ over, children, ...layer }) {
  const { layout, picture } = layer;
  const { plot, width } = layout;
  const [from, to] = [Math.floor(layout.reach.left) - BLEED, Math.ceil(layout.reach.right) + BLEED];
  const [left, right, bottom] = [plot.left - BLEED, plot.right + BLEED, plot.bottom + BLEED];
  // New layers for a new picture, since a style that is changed follows a frame late, and the picture would jump.
  const key = `${picture.drawn.from} ${picture.drawn.to}`;
  return (
    <>
      <Layer key={`lines ${key}`} testID="moving-lines" left={left} right={right} stretches {...layer}>
        <Picture layout={layout} shapesOf={dataShapes} left={from} right={to} bottom={bottom} />
        {over}
      </Layer>
      <Layer key={`times ${key}`} left={0} right={width} {...layer}>
        <View aria-hidden>
          <Picture layout={layout} shapesOf={timeShapes} left={from - left} right={to} top={bottom} />
        </View>
        {children}
      </Layer>
    </>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, overflow: 'hidden', pointerEvents: 'none' },
});
