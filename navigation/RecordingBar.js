import { StyleSheet } from 'react-native';
import { listAlarms } from '../components/AlarmBanner';
import Icon from '../components/Icon';
import { Fill } from '../components/Row';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import Elapsed from '../screens/recording/Elapsed';
import { isRunning } from '../state/recorder';
import { useSelect } from '../state/storesContext';
import { SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';

function headline({ phase, problem }) {
  if (problem) return 'Recording not stored yet';
  if (phase === 'interrupted') return 'Sensor disconnected: save or wait';
  return phase === 'ended' ? 'A recording is waiting to be saved' : 'Recording';
}

function Bar({ onPress, bottomInset = 0 }) {
  const colors = useColors();
  const text = useSelect('recorder', headline);
  const running = useSelect('recorder', isRunning);
  const failing = useSelect('recorder', ({ problem }) => problem !== null);
  const alarms = useSelect('alarms', (state) => (running ? listAlarms(state.alarms) : ''));
  const urgent = alarms !== '' || failing;
  return (
    <Touchable
      testID="recording-bar"
      accessibilityHint="Opens Live"
      onPress={onPress}
      style={[styles.bar, { backgroundColor: urgent ? colors.alarm : colors.header, paddingBottom: 4 + bottomInset }]}
    >
      <Icon name={urgent ? 'warning' : 'radio-button-on'} tone="onFill" />
      <Fill>
        <Text variant={alarms ? 'barCaption' : 'bar'} bold tone="onFill">
          {alarms ? `${text}: ${alarms}` : text}
        </Text>
      </Fill>
      {running && <Elapsed variant="bar" tone="onFill" />}
      <Icon name="chevron-forward" tone="onFill" />
    </Touchable>
  );
}

/** Shown away from Live while a recording is open, with any alarm. It leads back to Live. */
export default function RecordingBar(props) {
  return useSelect('recorder', ({ session }) => session?.type === 'spot') ? <Bar {...props} /> : null;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight, paddingHorizontal: SPACE.gap, paddingTop: 4 },
});
