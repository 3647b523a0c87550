import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../theme/spacing';
import { isStrayTap } from './doubleTap';

/**
 * Large enough for a thumb, and shows the press. It ignores presses while a promise from `onPress` is open, and the
 * second half of a double tap that was meant for something else, or for another `meaning` of its own.
 */
export default function Touchable({ onPress, meaning, disabled, style, role = 'button', ...props }) {
  const busy = useRef(false);

  function press(event) {
    if (isStrayTap(event, busy, meaning) || busy.current) return;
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
