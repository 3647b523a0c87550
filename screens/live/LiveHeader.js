import { StyleSheet, View } from 'react-native';
import AlarmBanner, { Banner, useBannerHeight } from '../../components/AlarmBanner';
import Text from '../../components/Text';
import { useSelect } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import { useIsConnected } from '../hooks/selections';

/** What to do when the sensor is connected and there are no values to show, or null. */
export function useSignalHint() {
  const connected = useIsConnected();
  const signalOk = useSelect('live', ({ reading }) => reading?.signalOk);
  if (!connected || signalOk) return null;
  return `${signalOk === false ? 'Poor signal.' : 'No reading.'} Put your finger all the way in and keep still.`;
}

/** The top of Live. Its height is fixed, and a banner takes the title's place, so nothing below it moves. */
export default function LiveHeader() {
  const alarms = useSelect('alarms', (state) => state.alarms);
  const hint = useSignalHint();
  return (
    <View style={[styles.slot, { height: useBannerHeight() }]}>
      <Text variant="title" tone="onPage" heading={1} style={(hint || alarms.length > 0) && styles.spokenOnly}>
        Live
      </Text>
      {hint && <Banner icon="finger-print" text={hint} variant="bar" tone="onNotice" fill="notice" />}
      {alarms.length > 0 && <AlarmBanner alarms={alarms} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center', marginHorizontal: SPACE.gutter, marginVertical: SPACE.tight },
  spokenOnly: { opacity: 0 },
});
