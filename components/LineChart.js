import { Platform, View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { linePath, valueAxis } from '../rules/chartGeometry';
import { roundTo } from '../rules/parameters';
import { FONT } from '../theme/type';
import { useColors } from '../theme/useColors';
import { useTextScale } from '../theme/useTextScale';
import { useCardWidth } from './useCardWidth';

const PLOT_HEIGHT = 130;
const NO_CAPTIONS = [];
// An image made from the chart in a browser cannot reach the app's fonts.
const FONT_FAMILY = Platform.OS === 'web' ? `${FONT.regular}, sans-serif` : FONT.regular;

/**
 * `chartFor(maxTicks)` gives the chart, and `summary` says it in words. `limit` is a threshold to draw.
 * With `captions` it stands alone, as an image: they go on top, and the ground is opaque.
 */
export default function LineChart({ chartFor, measure, limit, summary, captions = NO_CAPTIONS, svgRef, testID }) {
  const colors = useColors();
  const width = useCardWidth();
  const textScale = useTextScale();
  const standsAlone = captions.length > 0;
  const fontSize = 12 * (standsAlone ? 1 : Math.min(textScale, 1.4));
  const margin = standsAlone ? 6 : 0;
  const left = fontSize * 2.6 + margin;
  const right = width - 6 - margin;
  const top = fontSize + captions.length * 17;
  const bottom = top + PLOT_HEIGHT;
  const height = bottom + fontSize * 1.8 + margin;

  const chart = chartFor(Math.max(2, Math.min(5, Math.floor((right - left) / (fontSize * 5)))));
  const limits = limit ? [limit.low, limit.high] : [];
  const axis = valueAxis(chart, measure, limits);
  const toX = (x) => roundTo(left + (x / chart.span) * (right - left), 1);
  const toY = (value) => roundTo(bottom - ((value - axis.from) / (axis.to - axis.from)) * PLOT_HEIGHT, 1);
  const across = (values) => values.map((value) => `M${left} ${toY(value)}H${right}`).join('');
  const dots = (runs) =>
    runs
      .filter((run) => run.length === 1 || chart.markEveryColumn)
      .flat()
      .map(({ x, lowest }) => `M${toX(x)} ${toY(lowest)}h0.01`)
      .join('');
  const label = { fontSize, fontFamily: FONT_FAMILY, fill: colors.label };

  return (
    <View accessible role="img" aria-label={summary} testID={testID}>
      <Svg ref={svgRef} width={width} height={height}>
        {standsAlone && <Rect width={width} height={height} fill={colors.solidCard} />}
        {captions.map((caption, line) => (
          <SvgText key={caption} {...label} fill={colors.value} x={margin} y={17 * (line + 1) - 2}>
            {caption}
          </SvgText>
        ))}
        <Path
          d={across(axis.ticks) + chart.ticks.map(({ x }) => `M${toX(x)} ${bottom}v4`).join('')}
          stroke={colors.divider}
        />
        {axis.ticks.map((value) => (
          <SvgText key={value} {...label} x={left - 6} y={toY(value) + fontSize / 3} textAnchor="end">
            {String(value)}
          </SvgText>
        ))}
        {chart.ticks.map(({ x, label: text }) => {
          const half = text.length * fontSize * 0.3;
          return (
            <SvgText
              key={x}
              {...label}
              x={Math.min(toX(x), width - margin - half)}
              y={bottom + fontSize * 1.5}
              textAnchor="middle"
            >
              {text}
            </SvgText>
          );
        })}
        {limit && (
          <Path
            testID="limit-lines"
            d={across(limits)}
            stroke={colors.alarm}
            strokeWidth={1.5}
            strokeDasharray={[5, 4]}
          />
        )}
        {chart.lines.flatMap(({ tone, runs }) => {
          if (runs.length === 0) return [];
          const isDim = tone === 'low';
          const pen = {
            fill: 'none',
            stroke: isDim ? colors.dim : colors.accent,
            strokeLinecap: 'round',
            strokeLinejoin: 'round',
          };
          return [
            <Path
              key={tone}
              testID={`line-${tone}`}
              d={linePath(runs, toX, toY)}
              strokeWidth={isDim ? 1.2 : 2}
              {...pen}
            />,
            <Path
              key={`${tone}-dots`}
              testID={`dots-${tone}`}
              d={dots(runs)}
              strokeWidth={chart.markEveryColumn ? 7 : 4}
              {...pen}
            />,
          ];
        })}
      </Svg>
    </View>
  );
}
