import { useNavigation } from '@react-navigation/native';
import { Platform, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import Button, { IconButton } from '../../components/Button';
import { useConfirm } from '../../components/Dialog';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { findProfile } from '../../state/profiles';
import { isRunning } from '../../state/recorder';
import { useSelect } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import { LARGE_TEXT } from '../../theme/type';
import { useColors } from '../../theme/useColors';
import { useTextScale } from '../../theme/useTextScale';
import { useIsConnected } from '../hooks/selections';
import { useAttempt } from '../hooks/useAttempt';
import Elapsed from '../recording/Elapsed';
import { describeOutcome, describeRecorder } from '../recording/recorderWords';

function Outcome({ outcome, onDismiss }) {
  const navigation = useNavigation();

  function view() {
    onDismiss();
    navigation.navigate('SessionDetail', { id: outcome.sessionId });
  }

  return (
    <Row>
      <Fill>
        <Text variant="bar" bold>
          {describeOutcome(outcome)}
        </Text>
      </Fill>
      {outcome.kind === 'saved' && <Button kind="quiet" title="View" style={styles.view} onPress={view} />}
      <IconButton icon="close" label="Dismiss" tone="label" onPress={onDismiss} />
    </Row>
  );
}

/** The foot of Live. It grows upward, so its buttons stay where the thumb left them. */
export default function RecordDock() {
  const navigation = useNavigation();
  const colors = useColors();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const recorder = useSelect('recorder', (state) => state);
  const connected = useIsConnected();
  const { phase, session, outcome } = recorder;
  const name = useSelect('profiles', (state) => findProfile(state, session?.profileId ?? state.activeId).name);
  const roomy = useTextScale() < LARGE_TEXT;
  const maxHeight = useWindowDimensions().height / 4;
  const message = describeRecorder(recorder);
  const running = isRunning(recorder);

  async function discard() {
    const question = {
      title: 'Discard this recording?',
      text: 'Its readings will be deleted.',
      yes: 'Discard',
      no: 'Keep',
    };
    if (await confirm(question)) await attempt('Could not discard', recorder.discard);
  }

  function mainAction() {
    if (phase === 'recording')
      return { title: roomy ? 'Stop Recording' : 'Stop', icon: 'stop', onPress: recorder.stop };
    if (phase === 'closing') return { title: 'Finishing…', disabled: true };
    if (phase !== 'idle') return { title: 'Save', icon: 'checkmark', onPress: recorder.stop };
    if (!connected) return { title: 'Connect', icon: 'bluetooth', onPress: () => navigation.navigate('Pairing') };
    const start = () => attempt('Could not start', () => recorder.start('spot'));
    return { title: roomy ? 'Start Recording' : 'Record', icon: 'radio-button-on', onPress: start };
  }

  return (
    <View style={[styles.dock, { backgroundColor: colors.solidCard, borderColor: colors.divider }]}>
      {(message || outcome?.type === 'spot') && (
        <ScrollView style={{ maxHeight }} {...(Platform.OS === 'web' && { tabIndex: 0 })}>
          {message ? (
            <Notice variant="bar" text={message} />
          ) : (
            <Outcome outcome={outcome} onDismiss={recorder.dismissOutcome} />
          )}
        </ScrollView>
      )}
      <Row>
        <Icon name={running ? 'radio-button-on' : 'person-circle-outline'} size={18} />
        <Fill>
          <Text testID="recording-for" variant="bar" bold>
            {running && roomy ? `Recording for ${name}` : name}
          </Text>
        </Fill>
        {running && <Elapsed variant="bar" />}
      </Row>
      <Row>
        {phase !== 'idle' &&
          (roomy ? (
            <Button kind="quietDanger" title="Discard" onPress={discard} />
          ) : (
            <IconButton icon="trash" label="Discard" tone="alarm" size={28} onPress={discard} />
          ))}
        <Button style={styles.main} {...mainAction()} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.tight, gap: 6, borderTopWidth: 1 },
  main: { flex: 1 },
  view: { minHeight: 44, paddingVertical: 0 },
});
