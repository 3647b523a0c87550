import { StyleSheet, View } from 'react-native';
import AlarmBanner, { Banner, useBannerHeight } from '../../components/AlarmBanner';
import Text from '../../components/Text';
import { useSelect } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';

/** What to do when the sensor is connected and there are no values to show, or null. */
export function useSignalHint() {
  const connected = useSelect('sensor', ({ link }) => link === 'connected');
  const signalOk = useSelect('live', ({ reading }) => reading?.signalOk);
  if (!connected || signalOk) return null;
  return `${signalOk === false ? 'Poor signal.' : 'No reading.'} Put your finger all the way in and keep still.`;
}

function LiveBanner() {
  const alarms = useSelect('live', (state) => state.alarms);
  const hint = useSignalHint();
  if (hint) return <Banner icon="finger-print" text={hint} variant="bar" tone="onNotice" fill="notice" />;
  return alarms.length > 0 ? <AlarmBanner alarms={alarms} /> : null;
}

/** The top of Live. Its height is fixed, and a banner covers the title, so nothing below it moves. */
export default function LiveHeader() {
  const height = useBannerHeight();
  return (
    <View style={[styles.slot, { height }]}>
      <Text variant="title" tone="onPage" heading={1} style={styles.title}>
        Live
      </Text>
      <LiveBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center', marginHorizontal: SPACE.gutter, marginVertical: SPACE.tight },
  title: { marginLeft: 4 },
});
