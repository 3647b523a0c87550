import { useImperativeHandle, useMemo, useRef } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, TSpan, Text } from 'react-native-svg';
import ChartDrawing, { CHART_FONT } from '../../components/charts/ChartDrawing';
import { useCardWidth } from '../../components/useCardWidth';
import { PIXELS_PER_UNIT, IMAGE_WIDTH, layOutImage } from '../../rules/sharing/imageLayout';
import { DAY, GRADIENT } from '../../theme/palettes';
import { FONT } from '../../theme/type';
import { captureSvg } from './captureSvg';

const IN_BROWSER = Platform.OS === 'web';
// Anything beyond Latin, Greek, Cyrillic and punctuation.
const NEEDS_SHAPING = /[^ -\u052f\u2010-\u205f]/;
const BOLD = IN_BROWSER ? { fontFamily: `${FONT.bold}, sans-serif`, fontWeight: 'bold' } : { fontFamily: FONT.bold };

function Line({ text, x, y, width, size, bold, tone, anchor }) {
  return (
    <Text x={x} y={y} textAnchor={anchor} fontSize={size} fontFamily={CHART_FONT} fill={DAY[tone]} {...(bold && BOLD)}>
      {/* Only with an inline size do the phones lay text out themselves, and so join Arabic letters and emoji. */}
      {!IN_BROWSER && NEEDS_SHAPING.test(text) ? <TSpan inlineSize={width}>{text}</TSpan> : text}
    </Text>
  );
}

/** Whole points that come to about the image's pixels, so that it is as sharp from any phone. */
function sizeOf(height) {
  const ratio = PixelRatio.get();
  const [width, tall] = [IMAGE_WIDTH, height].map((units) => Math.round((units * PIXELS_PER_UNIT) / ratio));
  return {
    points: { width, height: tall },
    pixels: { width: Math.round(width * ratio), height: Math.round(tall * ratio) },
  };
}

/**
 * A report as one picture, always in the day's colours. It is drawn at its full size, and a transform fits it to the
 * card. Its `ref` has `capture()`, which gives a PNG as base64.
 */
export default function ReportImage({ report, ref }) {
  const svg = useRef(null);
  const { texts, charts, rules, height } = useMemo(() => layOutImage(report), [report]);
  const size = sizeOf(height);
  const scale = useCardWidth() / size.points.width;
  useImperativeHandle(ref, () => ({ capture: () => captureSvg(svg.current, size) }));

  return (
    <View
      accessible
      role="img"
      aria-label="The image: the text below, with charts"
      testID="report-image"
      style={[styles.window, { height: size.points.height * scale }]}
    >
      <View style={[size.points, { transform: [{ scale }] }]}>
        <Svg ref={svg} {...size.points} viewBox={`0 0 ${IMAGE_WIDTH} ${height}`}>
          {/* Past the edges, so that rounding leaves no transparent line. */}
          <Rect x={-9} y={-9} width={IMAGE_WIDTH + 18} height={height + 18} fill={DAY.solidCard} />
          {GRADIENT.map((fill, place) => (
            <Rect key={fill} x={(place * IMAGE_WIDTH) / GRADIENT.length} width={IMAGE_WIDTH} height={5} fill={fill} />
          ))}
          <Path d={rules} stroke={DAY.divider} />
          {texts.map((line) => (
            <Line key={`${line.x} ${line.y}`} {...line} />
          ))}
          {charts.map(({ x, y, layout }) => (
            <ChartDrawing key={y} layout={layout} colors={DAY} transform={`translate(${x} ${y})`} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
