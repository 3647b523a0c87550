import { Platform } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEYS = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

/** Props that let a screen reader, or the arrow keys, step a chart's cursor. `text` says where it stands. */
export function steppingProps({ first, last, now, text, onStep }) {
  const props = { 'aria-valuetext': text };
  if (Platform.OS !== 'web') {
    return {
      ...props,
      // On iOS, only this name gives the trait. A range is left out, as it would be read as a percentage.
      accessibilityRole: 'adjustable',
      accessibilityActions: ACTIONS,
      onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
    };
  }
  return {
    ...props,
    role: 'slider',
    tabIndex: 0,
    'aria-valuemin': first,
    'aria-valuemax': last,
    'aria-valuenow': now ?? first,
    onKeyDown(event) {
      if (!KEYS[event.key]) return;
      event.preventDefault();
      onStep(KEYS[event.key]);
    },
  };
}
