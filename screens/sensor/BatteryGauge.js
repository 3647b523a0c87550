import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { BATTERY_BARS, batteryBars } from './sensorWords';

/** The bars that the sensor's own display shows. Decoration: its owner's label gives them in words. */
export default function BatteryGauge({ battery, tone }) {
  const color = useColors()[tone];
  return (
    <View style={styles.gauge} aria-hidden>
      <View style={[styles.body, { borderColor: color }]}>
        {Array.from({ length: BATTERY_BARS }, (_, bar) => (
          <View key={bar} style={[styles.bar, bar < batteryBars(battery) && { backgroundColor: color }]} />
        ))}
      </View>
      <View style={[styles.tip, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', alignItems: 'center' },
  body: { flexDirection: 'row', gap: 1, padding: 1, borderWidth: 1, borderRadius: 3 },
  bar: { width: 5, height: 8, borderRadius: 1 },
  tip: { width: 2, height: 5, borderTopRightRadius: 1, borderBottomRightRadius: 1 },
});
