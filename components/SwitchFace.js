import { Switch, View } from 'react-native';
import { useColors } from '../theme/useColors';

export default function SwitchFace({ on }) {
  const colors = useColors();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch value={on} trackColor={{ true: colors.accent, false: colors.disconnected }} />
    </View>
  );
}
