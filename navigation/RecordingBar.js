import { useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Icon from '../components/Icon';
import { Fill } from '../components/Row';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { summariseAlarms } from '../rules/limits/alarms';
import { useUnits } from '../screens/hooks/selections';
import { useAlarms } from '../screens/live/current';
import Elapsed from '../screens/recording/Elapsed';
import { useRecorderHeadline, useReturnToSession } from '../screens/recording/useOpenSession';
import { isRunning } from '../state/recording/recorder';
import { useSelect } from '../state/storesContext';
import { SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';

function Bar({ type, bottomInset = 0 }) {
  const colors = useColors();
  const units = useUnits();
  const text = useRecorderHeadline();
  const running = useSelect('recorder', isRunning);
  const failing = useSelect('recorder', ({ problem }) => problem !== null);
  const alarm = useAlarms((alarms) => (running && alarms.length > 0 ? summariseAlarms(alarms, units) : null));
  const urgent = alarm !== null || failing;
  const tone = urgent ? 'onFill' : 'onButton';
  return (
    <Touchable
      testID="recording-bar"
      accessibilityHint={type === 'recovery' ? 'Opens the test' : 'Opens Live'}
      onPress={useReturnToSession(type)}
      style={[
        styles.bar,
        { backgroundColor: urgent ? colors.alarm : colors.recording, paddingBottom: 4 + bottomInset },
      ]}
    >
      <Icon name={urgent ? 'warning' : 'radio-button-on'} tone={tone} />
      <Fill>
        <Text variant={alarm ? 'barCaption' : 'bar'} bold tone={tone}>
          {alarm ? `${text}: ${alarm}` : text}
        </Text>
      </Fill>
      {running && <Elapsed variant="bar" tone={tone} />}
      <Icon name="chevron-forward" tone={tone} />
    </Touchable>
  );
}

/** Shown away from the screen of an open recording or recovery test, with any alarm. It leads back there. */
export default function RecordingBar({ bottomInset }) {
  const type = useSelect('recorder', ({ session }) => session?.type);
  const isOwnScreen = useRoute().name === 'Recovery' && type === 'recovery';
  return type && !isOwnScreen ? <Bar type={type} bottomInset={bottomInset} /> : null;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight, paddingHorizontal: SPACE.gap, paddingTop: 4 },
});
