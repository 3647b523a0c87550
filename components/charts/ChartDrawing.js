import { memo } from 'react';
import { Platform } from 'react-native';
import { G, Path, Text } from 'react-native-svg';
import { FONT } from '../../theme/type';

// An image made from a chart in a browser cannot reach the app's fonts.
export const CHART_FONT = Platform.OS === 'web' ? `${FONT.regular}, sans-serif` : FONT.regular;

const PENS = {
  good: { color: 'accent', width: 2 },
  low: { color: 'dim', width: 1 },
  earlier: { color: 'dim', width: 1.5 },
};
const DASH = [5, 4];
const ROUND = { strokeLinecap: 'round', strokeLinejoin: 'round' };

// A step of a zoom leaves many of these as they were.

const Shape = memo(function Shape(props) {
  return props.d === '' ? null : <Path {...props} />;
});

const Label = memo(function Label({ text, ...props }) {
  return <Text {...props}>{text}</Text>;
});

/** A chart as `layOutChart` gave it, in the palette `colors`. It goes inside an Svg, and `transform` places it there. */
function ChartDrawing({ layout, colors, transform }) {
  const { fontSize, plot, isDense, dotted } = layout;
  const widthOf = (tone) => (isDense ? Math.min(1.2, PENS[tone].width) : PENS[tone].width);
  const centred = (labels, y, row) =>
    labels.map(({ middle, label }, place) => (
      <Label key={`${row} ${place}`} text={label} x={middle} y={y} fill={colors.label} textAnchor="middle" />
    ));

  return (
    <G transform={transform} fill="none" fontSize={fontSize} fontFamily={CHART_FONT}>
      <Shape testID="gaps" d={layout.gaps} fill={colors.divider} />
      <Shape testID="band" d={layout.highlights} fill={colors.accent} fillOpacity={0.15} />
      <Shape d={layout.grid} stroke={colors.divider} />
      <Shape d={layout.axis} stroke={colors.dim} />
      <Shape testID="limit-lines" d={layout.limitLines} stroke={colors.alarm} strokeDasharray={DASH} />
      {layout.lines.flatMap(({ tone, path, dots }) => {
        const pen = { stroke: colors[PENS[tone].color], ...ROUND };
        return [
          <Shape key={tone} testID={`line-${tone}`} d={path} strokeWidth={widthOf(tone)} {...pen} />,
          <Shape
            key={`${tone} dots`}
            testID={`dots-${tone}`}
            d={dots}
            strokeWidth={dotted ? 7 : widthOf(tone) + 2}
            {...pen}
          />,
        ];
      })}
      <Shape
        testID="line-outside"
        d={layout.pastLimits}
        stroke={colors.alarm}
        strokeWidth={widthOf('good') + 0.4}
        {...ROUND}
      />
      {layout.yLabels.map(({ label, labelY, side }) => (
        <Label
          key={side ?? label}
          text={label}
          x={plot.left - 6}
          y={labelY + fontSize * 0.35}
          fill={side ? colors.alarm : colors.label}
          textAnchor="end"
        />
      ))}
      {centred(layout.xLabels, plot.bottom + fontSize * 1.6, 'axis')}
      {centred(layout.spanLabels, plot.top - fontSize * 0.5, 'span')}
    </G>
  );
}

export default memo(ChartDrawing);
