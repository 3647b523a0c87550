import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';

/** The foot of a screen, where its main button never scrolls away. */
export default function Dock({ style, children }) {
  const colors = useColors();
  return (
    <View style={[styles.dock, { backgroundColor: colors.solidCard, borderColor: colors.divider }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.tight, borderTopWidth: 1 },
});
