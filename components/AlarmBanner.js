import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { describeAlarm } from '../rules/thresholds';
import { SHADOW, SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Icon from './Icon';
import Text from './Text';

/** A line breaks between alarms, never inside one. */
export const listAlarms = (alarms) => alarms.map((alarm) => describeAlarm(alarm).replaceAll(' ', '\u00A0')).join(', ');

/** Fills the room that it is given. What does not fit at a large text size scrolls, so nothing else has to move. */
export function Banner({ icon, text, variant, tone, fill, testID }) {
  const colors = useColors();
  return (
    <View testID={testID} style={[styles.banner, { backgroundColor: colors[fill], borderLeftColor: colors[tone] }]}>
      <Icon name={icon} tone={tone} />
      <ScrollView
        style={styles.scroll}
        contentContainerStyle={styles.text}
        {...(Platform.OS === 'web' && { tabIndex: 0 })}
      >
        <Text variant={variant} bold={tone === 'alarm'} tone={tone}>
          {text}
        </Text>
      </ScrollView>
    </View>
  );
}

export default function AlarmBanner({ alarms }) {
  const variant = alarms.length > 2 ? 'caption' : 'label';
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
  scroll: { alignSelf: 'stretch' },
  text: { flexGrow: 1, justifyContent: 'center' },
});
