import { StyleSheet } from 'react-native';
import Dock from '../../components/Dock';
import Icon from '../../components/Icon';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { isRunning } from '../../state/recording/recorder';
import { useSelect } from '../../state/storesContext';
import { TOUCH } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';
import ProfileSwitcher from '../profiles/ProfileSwitcher';
import Elapsed from '../recording/Elapsed';
import { useSessionOwnerName } from '../recording/useOpenSession';
import DockButtons from './DockButtons';
import DockMessage from './DockMessage';
import { useIsTimed } from './recordingState';
import { useIsRoomy } from './useLiveSizes';

/** Whose session is open. While it runs, its time and the way to dim the screen are beside the name. */
function OpenSession({ running, onDim }) {
  const roomy = useIsRoomy();
  const isTimed = useIsTimed();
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
      {running && !isTimed && <Elapsed variant={roomy ? 'section' : 'bar'} tone={tone} />}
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

/** The foot of Live, in colour while a recording runs. It grows upward, so its buttons stay where the thumb left them. */
export default function RecordDock({ onDim }) {
  const colors = useColors();
  const running = useSelect('recorder', isRunning);
  const isOpen = useSelect('recorder', ({ session }) => session !== null);
  return (
    <Dock style={[styles.dock, running && { backgroundColor: colors.recording }]}>
      <DockMessage />
      {isOpen ? <OpenSession running={running} onDim={onDim} /> : <ProfileSwitcher />}
      <DockButtons running={running} />
    </Dock>
  );
}

const styles = StyleSheet.create({
  dock: { flexShrink: 1 },
  session: { minHeight: TOUCH },
  dim: { alignItems: 'center', justifyContent: 'center' },
});
