import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Button, { IconButton } from '../../components/Button';
import Dock from '../../components/Dock';
import Icon from '../../components/Icon';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { isRunning } from '../../state/recorder';
import { useActions, useSelect } from '../../state/storesContext';
import { TOUCH } from '../../theme/spacing';
import { LARGE_TEXT } from '../../theme/type';
import { useColors } from '../../theme/useColors';
import { useTextScale } from '../../theme/useTextScale';
import { useIsConnected } from '../hooks/selections';
import { useAttempt } from '../hooks/useAttempt';
import ProfileSwitcher from '../profiles/ProfileSwitcher';
import Elapsed from '../recording/Elapsed';
import { useDiscard } from '../recording/useDiscard';
import { useReturnToSession, useSessionOwnerName } from '../recording/useOpenSession';
import DockMessage from './DockMessage';

const useIsRoomy = () => useTextScale() < LARGE_TEXT;

/** Whose session is open. While it runs, its time and the way to dim the screen are beside the name. */
function OpenSession({ running, onDim }) {
  const roomy = useIsRoomy();
  const name = useSessionOwnerName();
  const tone = running ? 'onButton' : 'value';
  return (
    <Row style={styles.session}>
      {(roomy || !running) && (
        <Icon name={running ? 'radio-button-on' : 'person-circle-outline'} size={18} tone={tone} />
      )}
      <Fill>
        <Text testID="recording-for" variant={roomy ? 'bar' : 'barCaption'} bold tone={tone}>
          {running && roomy ? `Recording for ${name}` : name}
        </Text>
      </Fill>
      {running && <Elapsed variant={roomy ? 'section' : 'bar'} tone={tone} />}
      {running && (
        <Touchable aria-label="Dim the screen" onPress={onDim} style={styles.dim}>
          <Icon name="moon" size={16} tone={tone} />
          <Text variant="barCaption" bold tone={tone}>
            Dim
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

function Buttons({ running }) {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const discard = useDiscard();
  const returnToTest = useReturnToSession('recovery');
  const { start, stop } = useActions('recorder');
  const phase = useSelect('recorder', (state) => state.phase);
  const type = useSelect('recorder', ({ session }) => session?.type);
  const connected = useIsConnected();
  const roomy = useIsRoomy();

  function mainAction() {
    if (type === 'recovery') return { title: 'Back to the test', icon: 'stopwatch-outline', onPress: returnToTest };
    if (phase === 'recording') return { title: roomy ? 'Stop Recording' : 'Stop', icon: 'stop', onPress: stop };
    if (phase === 'closing') return { title: 'Finishing…', disabled: true };
    if (phase !== 'idle') return { title: 'Save', icon: 'checkmark', onPress: stop };
    if (!connected) return { title: 'Connect', icon: 'bluetooth', onPress: () => navigation.navigate('Pairing') };
    const record = () => attempt('Could not start', () => start('spot'));
    return { title: roomy ? 'Start Recording' : 'Record', icon: 'radio-button-on', onPress: record };
  }

  return (
    <Row style={styles.buttons}>
      {type === 'spot' &&
        (roomy ? (
          <Button kind="quietDanger" title="Discard" onPress={discard} />
        ) : (
          <IconButton icon="trash" label="Discard" tone={running ? 'onButton' : 'alarm'} size={28} onPress={discard} />
        ))}
      <Button kind={running ? 'quiet' : 'primary'} style={styles.main} {...mainAction()} />
    </Row>
  );
}

/** The foot of Live, in colour while a recording runs. It grows upward, so its buttons stay where the thumb left them. */
export default function RecordDock({ onDim }) {
  const colors = useColors();
  const running = useSelect('recorder', isRunning);
  const isOpen = useSelect('recorder', ({ session }) => session !== null);
  return (
    <Dock style={[styles.dock, running && { backgroundColor: colors.recording }]}>
      <DockMessage />
      {isOpen ? <OpenSession running={running} onDim={onDim} /> : <ProfileSwitcher />}
      <Buttons running={running} />
    </Dock>
  );
}

const styles = StyleSheet.create({
  dock: { flexShrink: 1 },
  session: { minHeight: TOUCH },
  dim: { alignItems: 'center', justifyContent: 'center' },
  buttons: { paddingTop: 6 },
  main: { flex: 1 },
});
