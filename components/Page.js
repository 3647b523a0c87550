import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GRADIENT } from '../theme/palettes';
import { HEADER_HEIGHT, SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';

/** The ground of every screen. One that has no header asks to be kept `belowStatusBar`. */
export function Backdrop({ belowStatusBar, children }) {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingTop: belowStatusBar ? top : 0 }]}>
      {!colors.isNight && <LinearGradient colors={GRADIENT} style={StyleSheet.absoluteFill} />}
      {colors.isNight && belowStatusBar && (
        <LinearGradient colors={GRADIENT} start={[0, 0]} end={[1, 0]} style={[styles.strip, { top }]} />
      )}
      {children}
    </View>
  );
}

/** A scrolling column of cards that stays usable with the keyboard open. */
export default function Page({ belowStatusBar, aboveTabs, children, ...scrollProps }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Backdrop belowStatusBar={belowStatusBar}>
      <KeyboardAvoidingView
        style={styles.fill}
        behavior="padding"
        enabled={Platform.OS === 'android'}
        keyboardVerticalOffset={belowStatusBar ? 0 : top + HEADER_HEIGHT}
      >
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          {...(Platform.OS === 'web' && { tabIndex: 0 })}
          contentContainerStyle={[styles.column, { paddingBottom: SPACE.gutter + (aboveTabs ? 0 : bottom) }]}
          {...scrollProps}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { position: 'absolute', left: 0, right: 0, height: 3 },
  column: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.gap, gap: SPACE.gap },
});
