import { memo } from 'react';
import { Platform } from 'react-native';
import { G, Path, Text } from 'react-native-svg';
import { chartShapes } from '../../rules/charts/shapes';
import { FONT } from '../../theme/type';

// An image made from a chart in a browser cannot reach the app's fonts.
export const CHART_FONT = Platform.OS === 'web' ? `${FONT.regular}, sans-serif` : FONT.regular;

const Shape = memo(function Shape({ name, text, ...style }) {
  return text === undefined ? <Path testID={name} {...style} /> : <Text {...style}>{text}</Text>;
});

/**
 * A chart as `layOutChart` gave it, in the palette `colors`, or the part of it that `shapesOf` gives. It goes inside
 * an Svg, and `transform` places it there.
 */
function ChartDrawing({ layout, colors, shapesOf = chartShapes, transform }) {
  return (
    <G transform={transform} fill="none" fontSize={layout.fontSize} fontFamily={CHART_FONT}>
      {shapesOf(layout, colors).map((shape) => (
        <Shape key={shape.name} {...shape} />
      ))}
    </G>
  );
}

export default memo(ChartDrawing);
