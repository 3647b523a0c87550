import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { describeAlarm } from '../rules/thresholds';
import { APP_WIDTH, SHADOW, SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Icon from './Icon';
import Text, { useTypeStyle } from './Text';

// In points: what the gutters, the bar and the icon take of a line, and the room above and below the text.
const BESIDE_TEXT = 2 * SPACE.gutter + 42;
const AROUND_TEXT = 6;
// As shares of the font size: a line's height, and a little more than the average width of a bold letter.
const LINE = 1.23;
const LETTER = 0.52;
// A sentence that wraps leaves the end of each row empty.
const USE_OF_ROWS = [1, 1.7, 2.4];

/** The largest font size at which each of `sentences`, from a line of its own, fits the box. */
function fittingSize(sentences, width, height) {
  const letters = Math.max(...sentences.map(({ length }) => length));
  const sizeIn = (use, index) =>
    Math.min(height / (sentences.length * (index + 1) * LINE), (width * use) / (letters * LETTER));
  return Math.max(...USE_OF_ROWS.map(sizeIn));
}

/** Fills a place of a fixed `height`, with text up to the size of `variant`, so that nothing else has to move. */
export function Banner({ icon, sentences, height, variant, tone, fill, testID }) {
  const colors = useColors();
  const width = Math.min(useWindowDimensions().width, APP_WIDTH) - BESIDE_TEXT;
  const fontSize = Math.min(useTypeStyle(variant).fontSize, fittingSize(sentences, width, height - AROUND_TEXT));
  return (
    <View testID={testID} style={[styles.banner, { backgroundColor: colors[fill], borderLeftColor: colors[tone] }]}>
      <Icon name={icon} tone={tone} />
      <Text variant={variant} tone={tone} style={{ fontSize, lineHeight: fontSize * LINE }}>
        {sentences.join('\n')}
      </Text>
    </View>
  );
}

export default function AlarmBanner({ alarms, units, height }) {
  return (
    <Banner
      testID="alarm-banner"
      icon="warning"
      sentences={alarms.map((alarm) => describeAlarm(alarm, units))}
      height={height}
      variant="section"
      tone="alarm"
      fill="solidCard"
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACE.tight,
    paddingRight: 4,
    borderLeftWidth: 4,
    borderRadius: 10,
    boxShadow: SHADOW,
  },
});
