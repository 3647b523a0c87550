import { useImperativeHandle, useMemo, useRef } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import Svg, { Path, Rect, TSpan, Text } from 'react-native-svg';
import ChartDrawing, { CHART_FONT } from '../../components/charts/ChartDrawing';
import { useCardWidth } from '../../components/useCardWidth';
import { PIXELS_PER_UNIT, REPORT_WIDTH, layOutReport } from '../../rules/sharing/reportLayout';
import { DAY, GRADIENT } from '../../theme/palettes';
import { FONT } from '../../theme/type';

const IN_BROWSER = Platform.OS === 'web';
// Anything beyond Latin, Greek, Cyrillic and punctuation.
const NEEDS_SHAPING = /[^ -\u052f\u2010-\u205f]/;
const BOLD = IN_BROWSER ? { fontFamily: `${FONT.bold}, sans-serif`, fontWeight: 'bold' } : { fontFamily: FONT.bold };

function Line({ text, x, y, width, size, bold, tone }) {
  return (
    <Text x={x} y={y} fontSize={size} fontFamily={CHART_FONT} fill={DAY[tone]} {...(bold && BOLD)}>
      {/* Only with an inline size do the phones lay text out themselves, and so join Arabic letters and emoji. */}
      {!IN_BROWSER && NEEDS_SHAPING.test(text) ? <TSpan inlineSize={width}>{text}</TSpan> : text}
    </Text>
  );
}

/** A report as one picture, always in the day's colours. Its `ref` has `capture()`, which gives a PNG as base64. */
export default function ReportImage({ report, units, ref }) {
  const svg = useRef(null);
  const { texts, charts, rules, height } = useMemo(() => layOutReport(report, units), [report, units]);
  const shownWidth = useCardWidth();

  useImperativeHandle(ref, () => ({
    capture() {
      // iOS takes the size in points, and Android and the browser in pixels.
      const scale = PIXELS_PER_UNIT / (Platform.OS === 'ios' ? PixelRatio.get() : 1);
      const size = { width: Math.ceil(REPORT_WIDTH * scale), height: Math.floor(height * scale) };
      return new Promise((resolve) => svg.current.toDataURL(resolve, size));
    },
  }));

  return (
    <View
      accessible
      role="img"
      aria-label="The report image: the text below, with a chart of each value"
      testID="report-image"
    >
      <Svg
        ref={svg}
        width={shownWidth}
        height={(shownWidth * height) / REPORT_WIDTH}
        viewBox={`0 0 ${REPORT_WIDTH} ${height}`}
      >
        {/* Past the edges, so that rounding leaves no transparent line. */}
        <Rect x={-9} y={-9} width={REPORT_WIDTH + 18} height={height + 18} fill={DAY.solidCard} />
        {GRADIENT.map((fill, place) => (
          <Rect key={fill} x={(place * REPORT_WIDTH) / GRADIENT.length} width={REPORT_WIDTH} height={5} fill={fill} />
        ))}
        <Path d={rules} stroke={DAY.divider} />
        {texts.map((line) => (
          <Line key={line.y} {...line} />
        ))}
        {charts.map(({ x, y, layout }) => (
          <ChartDrawing key={y} layout={layout} colors={DAY} transform={`translate(${x} ${y})`} />
        ))}
      </Svg>
    </View>
  );
}
