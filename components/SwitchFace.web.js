import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/useColors';

/** The web's own switch is a second control, which cannot sit inside the row that is the switch. */
export default function SwitchFace({ on }) {
  const colors = useColors();
  return (
    <View style={[styles.track, { backgroundColor: on ? colors.accent : colors.disconnected }, on && styles.on]}>
      <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
