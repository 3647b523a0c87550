import { StyleSheet, View } from 'react-native';
import AlarmBanner from '../../components/AlarmBanner';
import Banner from '../../components/Banner';
import { SPACE } from '../../theme/spacing';
import { useUnits } from '../hooks/selections';
import { useAlarms, useSignalHint } from './current';
import { useLiveSizes } from './useLiveSizes';

/**
 * The top of a screen that follows the sensor. Its height is fixed, and a banner takes the place of its children,
 * so nothing below it moves. With `alarmsOnly` it gives no advice on a missing signal. A `notice`
 * shows while there is no alarm.
 */
export default function BannerSlot({ alarmsOnly, notice, children }) {
  const alarms = useAlarms();
  const hint = useSignalHint();
  const units = useUnits();
  const height = useLiveSizes().bannerHeight;
  const advice = alarms.length === 0 && (notice || (!alarmsOnly && hint));
  return (
    <View style={[styles.slot, { height }]}>
      <View style={(advice || alarms.length > 0) && styles.spokenOnly}>{children}</View>
      {advice && (
        <Banner
          icon={notice ? 'information-circle-outline' : 'finger-print'}
          variant="bar"
          tone="onNotice"
          fill="notice"
        >
          {advice}
        </Banner>
      )}
      {alarms.length > 0 && <AlarmBanner alarms={alarms} units={units} height={height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center', marginHorizontal: SPACE.gutter, marginVertical: 6 },
  spokenOnly: { opacity: 0 },
});
