import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { PARAMETERS } from '../rules/parameters';
import { describeAlarm } from '../rules/thresholds';
import { APP_WIDTH, SHADOW, SPACE } from '../theme/spacing';
import { TYPE } from '../theme/type';
import { useColors } from '../theme/useColors';
import Icon from './Icon';
import Text, { useTypeStyle } from './Text';

/** A line breaks between alarms, never inside one. */
export const listAlarms = (alarms) => alarms.map((alarm) => describeAlarm(alarm).replaceAll(' ', '\u00A0')).join(', ');

// In points at the normal text size: the longest alarm, and what the gutters, the bar and the icon take of a line.
const ALARM_WIDTH = 125;
const BESIDE_TEXT = 2 * SPACE.gutter + 46;

/** The room that all five alarms need on this screen, at this text size. */
export function useBannerHeight() {
  const { lineHeight } = useTypeStyle('barCaption');
  const alarmWidth = (ALARM_WIDTH * lineHeight) / TYPE.barCaption.line;
  const perLine = Math.max(
    1,
    Math.floor((Math.min(useWindowDimensions().width, APP_WIDTH) - BESIDE_TEXT) / alarmWidth),
  );
  return Math.max(3, Math.ceil(PARAMETERS.length / perLine)) * lineHeight + SPACE.tight;
}

/** Fills the room that it is given, so that nothing else has to move. */
export function Banner({ icon, text, variant, tone, fill, testID }) {
  const colors = useColors();
  return (
    <View testID={testID} style={[styles.banner, { backgroundColor: colors[fill], borderLeftColor: colors[tone] }]}>
      <Icon name={icon} tone={tone} />

      <Text variant={variant} bold={tone === 'alarm'} tone={tone}>
        {text}
      </Text>
    </View>
  );
}

export default function AlarmBanner({ alarms }) {
  const variant = alarms.length > 2 ? 'barCaption' : 'bar';
  return (
    <Banner
      testID="alarm-banner"
      icon="warning"
      text={listAlarms(alarms)}
      variant={variant}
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
    paddingHorizontal: SPACE.tight,
    borderLeftWidth: 4,
    borderRadius: 10,
    boxShadow: SHADOW,
  },
});
