import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../theme/spacing';

/** Large enough for a thumb, and shows the press. While a promise from `onPress` is open, it ignores presses. */
export default function Touchable({ onPress, disabled, style, role = 'button', ...props }) {
  const busy = useRef(false);

  function press() {
    if (busy.current) return;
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
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
