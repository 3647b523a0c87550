import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../theme/spacing';
import { useTapGuard } from './useTapGuard';

/**
 * Large enough for a thumb, and shows the press. It ignores presses while a promise from `onPress` is open, and the
 * second tap of a double tap if it has only just come under the finger, or taken on another `meaning`.
 */
export default function Touchable({ onPress, meaning, selected, disabled, style, role = 'button', ...props }) {
  const busy = useRef(false);
  const isStray = useTapGuard(meaning);

  function press(event) {
    if (isStray(event) || busy.current) return;
    const result = onPress();
    if (!result?.finally) return;
    busy.current = true;
    result.finally(() => {
      busy.current = false;
    });
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      // A browser allows only the first on a button, and a phone hears only the second.
      {...(selected && { 'aria-current': true, accessibilityState: { selected } })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
