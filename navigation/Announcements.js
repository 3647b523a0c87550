import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { announce } from '../components/announce';
import Card from '../components/Card';
import Text from '../components/Text';
import { useReducedMotion } from '../components/useReducedMotion';
import { describeAlarm } from '../rules/thresholds';
import { describeOutcome, describeRecorder } from '../screens/recording/recorderWords';
import { useStores } from '../state/storesContext';
import { SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';

function ToastCard({ title, detail, isProblem }) {
  const colors = useColors();
  const paint = { backgroundColor: colors.solidCard, borderColor: isProblem ? colors.alarm : colors.accent };
  return (
    <Card aria-hidden style={[styles.toast, paint]}>
      <Text bold>{title}</Text>
      {detail && <Text variant="label">{detail}</Text>}
    </Card>
  );
}

const TOASTS = { notice: ({ props, isVisible }) => (isVisible ? <ToastCard {...props} /> : null) };
const NO_MOTION = { type: 'timing', duration: 0 };

/** Shows brief notices, and tells a screen reader of them, and of each alarm once, as it comes on. */
export default function Announcements() {
  const { notices, alarms, recorder } = useStores();

  useEffect(() => {
    const stops = [
      notices.subscribe(({ latest }) => {
        Toast.show({ type: 'notice', props: latest, visibilityTime: latest.isProblem ? 7000 : 3000 });
        announce([latest.title, latest.detail].filter(Boolean).join('. '));
      }),
      alarms.subscribe(({ raised }, before) => {
        if (raised !== before.raised) announce(raised.map(describeAlarm).join(', '));
      }),
      recorder.subscribe((now, before) => {
        const message = describeRecorder(now);
        if (message && message !== describeRecorder(before)) announce(message);
        if (now.outcome === before.outcome || now.outcome?.type !== 'spot') return;
        // It may stop by itself while another screen is open.
        if (now.outcome.atLimit) notices.getState().tell(describeOutcome(now.outcome));
        else announce(describeOutcome(now.outcome));
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [notices, alarms, recorder]);

  const topOffset = useSafeAreaInsets().top + 60;
  return <Toast config={TOASTS} topOffset={topOffset} {...(useReducedMotion() && { animationConfig: NO_MOTION })} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: SPACE.gutter, borderWidth: 2, gap: 2 },
});
