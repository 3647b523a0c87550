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

/** A chart as `layOutChart` gave it, in the palette `colors`. It goes inside an Svg, and `transform` places it there. */
function ChartDrawing({ layout, colors, transform }) {
  const { fontSize, plot, isDense, dotted } = layout;
  const widthOf = (tone) => (isDense ? Math.min(1.2, PENS[tone].width) : PENS[tone].width);
  const centred = (labels, y) =>
    labels.map(({ middle, label }, place) => (
      <Text key={place} x={middle} y={y}>
        {label}
      </Text>
    ));

  return (
    <G transform={transform} fill="none">
      {layout.gaps !== '' && <Path testID="gaps" d={layout.gaps} fill={colors.divider} />}
      {layout.highlights !== '' && <Path testID="band" d={layout.highlights} fill={colors.accent} fillOpacity={0.15} />}
      <Path d={layout.grid} stroke={colors.divider} />
      <Path d={layout.axis} stroke={colors.dim} />
      {layout.limitLines !== '' && (
        <Path testID="limit-lines" d={layout.limitLines} stroke={colors.alarm} strokeDasharray={DASH} />
      )}
      {layout.lines.map(({ tone, path, dots }) => (
        <G key={tone} stroke={colors[PENS[tone].color]} {...ROUND}>
          <Path testID={`line-${tone}`} d={path} strokeWidth={widthOf(tone)} />
          {dots !== '' && <Path testID={`dots-${tone}`} d={dots} strokeWidth={dotted ? 7 : widthOf(tone) + 2} />}
        </G>
      ))}
      {layout.pastLimits !== '' && (
        <Path
          testID="line-outside"
          d={layout.pastLimits}
          stroke={colors.alarm}
          strokeWidth={widthOf('good') + 0.4}
          {...ROUND}
        />
      )}
      <G fontSize={fontSize} fontFamily={CHART_FONT} fill={colors.label} textAnchor="end">
        {layout.yLabels.map(({ label, labelY, side }, place) => (
          <Text key={place} x={plot.left - 6} y={labelY + fontSize * 0.35} fill={side ? colors.alarm : colors.label}>
            {label}
          </Text>
        ))}
      </G>
      <G fontSize={fontSize} fontFamily={CHART_FONT} fill={colors.label} textAnchor="middle">
        {centred(layout.xLabels, plot.bottom + fontSize * 1.6)}
        {centred(layout.spanLabels, plot.top - fontSize * 0.5)}
      </G>
    </G>
  );
}

export default memo(ChartDrawing);
