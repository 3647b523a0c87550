import { useWindowDimensions } from 'react-native';
import { describeAlarm } from '../rules/limits/alarms';
import { APP_WIDTH, SPACE } from '../theme/spacing';
import Banner from './Banner';
import { useTypeStyle } from './Text';

// In points: what the gutters, the bar and the icon take of a line, and the room above and below the text.
const BESIDE_TEXT = 2 * SPACE.gutter + 42;
const AROUND_TEXT = 6;
// As shares of the font size: a line's height, and a little more than the average width of a bold letter.
const LINE = 1.23;
const LETTER = 0.52;

/** `lines` as one text, in the largest font that fits the box. */
function fit(lines, width, height) {
  const letters = Math.max(...lines.map(({ length }) => length));
  return { text: lines.join('\n'), size: Math.min(height / (lines.length * LINE), width / (letters * LETTER)) };
}

/** Each alarm has a line, or two where that makes the text clearly larger within `height`. */
export default function AlarmBanner({ alarms, units, height }) {
  const width = Math.min(useWindowDimensions().width, APP_WIDTH) - BESIDE_TEXT;
  const sentences = alarms.map((alarm) => describeAlarm(alarm, units));
  const halves = sentences.flatMap((sentence) => sentence.replace(', ', ',\n').split('\n'));
  const [whole, halved] = [sentences, halves].map((lines) => fit(lines, width, height - AROUND_TEXT));
  const { text, size } = halved.size > 1.2 * whole.size ? halved : whole;
  const fontSize = Math.min(size, useTypeStyle('section').fontSize);
  return (
    <Banner
      testID="alarm-banner"
      icon="warning"
      tone="alarm"
      fill="solidCard"
      variant="section"
      style={{ fontSize, lineHeight: fontSize * LINE }}
    >
      {text}
    </Banner>
  );
}
