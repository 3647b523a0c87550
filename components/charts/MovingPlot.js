import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { dataShapes, timeShapes } from '../../rules/charts/shapes';
import { movePicture } from '../../rules/charts/view';
import { Picture } from './LineChart';

// For the thickness of a line that runs along an edge of the plot.
const BLEED = 3;
// Text that is stretched by more than this is hidden until the chart is drawn again.
const MAX_STRETCH = 0.2;

/** A sheet that is seen through the window `clip`, and is moved to show the view that `live` holds. */
function Sheet({ layout, drawn, reach, live, clip, hasText, testID, children }) {
  const { left, right } = layout.plot;
  const width = right - left;
  const motion = useAnimatedStyle(() => {
    const { scale, shift } = movePicture(drawn, reach, live.get(), width);
    const isHidden = hasText && Math.abs(Math.log(scale)) > MAX_STRETCH;
    return { opacity: isHidden ? 0 : 1, transform: [{ translateX: shift }, { scaleX: scale }] };
  });
  // It is as wide as the plot, so that it is scaled about the plot's middle. Within it, the chart's own pixels hold.
  return (
    <View style={[styles.window, clip]}>
      <Animated.View
        testID={testID}
        style={[styles.sheet, { left: left - clip.left, top: -clip.top, width, height: layout.height }, motion]}
      >
        <View style={[styles.sheet, { left: -left }]}>{children}</View>
      </Animated.View>
    </View>
  );
}

/**
 * The lines and times of a chart that was laid out for the view `drawn` and its `reach`. They follow `live`, a shared
 * value that holds a view, by a transform alone: on a phone that needs no JavaScript. `over` lies on the lines and is
 * stretched with them, and `marks` moves with the times.
 */
function MovingPlot({ layout, drawn, reach, live, over, marks }) {
  const { left, right, top, bottom } = layout.plot;
  const plot = {
    left: left - BLEED,
    top: top - BLEED,
    width: right - left + 2 * BLEED,
    height: bottom - top + 2 * BLEED,
  };
  const all = { left: 0, top: 0, width: layout.width, height: layout.height };
  const edges = {
    left: Math.floor(layout.reach.left) - left,
    right: Math.ceil(layout.reach.right) + layout.width - right,
  };
  const sheet = { layout, drawn, reach, live };
  // New sheets for a new picture, since a style that is changed follows a frame late, and the picture would jump.
  const key = `${drawn.from} ${drawn.to}`;
  return (
    <>
      <Sheet key={`lines ${key}`} testID="moving-lines" clip={plot} {...sheet}>
        <Picture layout={layout} shapesOf={dataShapes} {...edges} />
        {over}
      </Sheet>
      <Sheet key={`times ${key}`} clip={all} hasText {...sheet}>
        <View aria-hidden>
          <Picture layout={layout} shapesOf={timeShapes} {...edges} />
        </View>
        {marks}
      </Sheet>
    </>
  );
}

export default memo(MovingPlot);

const styles = StyleSheet.create({
  window: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  sheet: { position: 'absolute', top: 0 },
});
