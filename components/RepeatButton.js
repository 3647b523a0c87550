import { useEffect, useRef } from 'react';
import { RADIUS } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import { IconButton } from './Button';

const HOLD_MS = 400;
const REPEAT_MS = 90;

/** Calls `onStep` for a press, and again and again while held, until it gives false. */
export default function RepeatButton({ onStep, ...props }) {
  const timer = useRef(null);
  const stop = () => clearTimeout(timer.current);
  useEffect(() => stop, []);

  function repeat() {
    if (onStep()) timer.current = setTimeout(repeat, REPEAT_MS);
  }

  return (
    <IconButton
      tone="value"
      style={{ backgroundColor: useColors().inset, borderRadius: RADIUS.button, alignSelf: 'stretch', width: 52 }}
      onPress={onStep}
      delayLongPress={HOLD_MS}
      onLongPress={repeat}
      onPressOut={stop}
      {...props}
    />
  );
}
