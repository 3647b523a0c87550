import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { announce } from '../components/announce';
import Card from '../components/Card';
import Text from '../components/Text';
import { useReducedMotion } from '../components/useReducedMotion';
import { describeAlarm } from '../rules/limits/alarms';
import { PVI_WAIT, describeOutcome } from '../screens/recording/recorderWords';
import { useRecorderMessage } from '../screens/recording/useOpenSession';
import { useActions, useSelect } from '../state/storesContext';
import { HEADER_HEIGHT, SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import { navigationRef } from './navigationRef';

function ToastCard({ title, detail, isProblem }) {
  const colors = useColors();
  const paint = { backgroundColor: colors.solidCard, borderColor: isProblem ? colors.alarm : colors.accent };
  return (
    <Card testID="toast" aria-hidden style={[styles.toast, paint]}>
      <Text bold>{title}</Text>
      {detail && <Text variant="label">{detail}</Text>}
    </Card>
  );
}

const TOASTS = { notice: ({ props, isVisible }) => (isVisible ? <ToastCard {...props} /> : null) };
const NO_MOTION = { type: 'timing', duration: 0 };

// The height of the tab bar and of Live's dock, with a gap. There a toast hides no alarm, SpO2, pulse or Stop.
const ABOVE_DOCK = 172;

function show(notice) {
  Toast.show({
    type: 'notice',
    props: notice,
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: notice.isProblem ? 7000 : 3000,
  });
  announce([notice.title, notice.detail].filter(Boolean).join('. '));
}

/** Calls `listener` with each new value of `value`, but not with the one that it has at first. */
function useEachNew(value, listener) {
  const last = useRef(value);
  const tell = useEffectEvent(listener);
  useEffect(() => {
    if (value && value !== last.current) tell(value);
    last.current = value;
  }, [value]);
}

/**
 * Shows brief notices, and tells a screen reader of them, of alarms and of what became of a recording. What happens
 * while the app is not in front waits until it is.
 */
export default function Announcements() {
  const { tell } = useActions('notices');
  const notice = useSelect('notices', (state) => state.latest);
  const { outcome, session, isWaitingForPvi } = useSelect('recorder');
  const toSpeak = useSelect('alarms', (state) => state.toSpeak);

  useEachNew(notice, show);
  useEachNew(toSpeak, () => announce(toSpeak.map((alarm) => describeAlarm(alarm, 'spoken')).join('. ')));
  useEachNew(useRecorderMessage(), announce);
  useEachNew(isWaitingForPvi, () => announce(`${PVI_WAIT.title}. ${PVI_WAIT.text}`));
  useEachNew(outcome, ({ type }) => {
    // A recording may stop by itself while another screen is open. A test that has taken over from one says so itself.
    if (type === 'spot' && !session && navigationRef.getCurrentRoute()?.name !== 'Live') tell(describeOutcome(outcome));
    else announce(describeOutcome(outcome));
  });

  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOASTS}
      topOffset={top + HEADER_HEIGHT}
      bottomOffset={bottom + ABOVE_DOCK}
      {...(useReducedMotion() && { animationConfig: NO_MOTION })}
    />
  );
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: SPACE.gutter, borderWidth: 2, gap: 2 },
});
