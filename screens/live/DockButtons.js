import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Button, { IconButton } from '../../components/Button';
import Row from '../../components/Row';
import { useActions, useSelect } from '../../state/storesContext';
import { useTextScale } from '../../theme/useTextScale';
import { useIsConnected } from '../hooks/selections';
import { useAttempt } from '../hooks/useAttempt';
import { useDiscard } from '../recording/useDiscard';
import { useReturnToSession } from '../recording/useOpenSession';
import { useIsRoomy } from './useLiveSizes';

// The screen's width that both full titles need, at the usual text size.
const FULL_TITLES_WIDTH = 320;

function StartButtons() {
  const attempt = useAttempt();
  const { start } = useActions('recorder');
  const isFull = useWindowDimensions().width / useTextScale() >= FULL_TITLES_WIDTH;
  const button = (what) => ({ style: styles.start, onPress: () => attempt('Could not start', () => start(what)) });
  return (
    <>
      <Button kind="quiet" title={isFull ? 'Start Recording' : 'Record'} {...button('spot')} />
      <Button title={isFull ? 'Timed Reading' : 'Timed'} {...button('timed')} />
    </>
  );
}

function DiscardButton({ running }) {
  const discard = useDiscard();
  if (useIsRoomy()) return <Button kind="quietDanger" title="Discard" onPress={discard} />;
  return <IconButton icon="trash" label="Discard" tone={running ? 'onButton' : 'alarm'} size={28} onPress={discard} />;
}

export default function DockButtons({ running }) {
  const navigation = useNavigation();
  const returnToTest = useReturnToSession('recovery');
  const { phase, session, isWaitingForPvi, stop } = useSelect('recorder');
  const { type, isTimed } = session ?? {};
  const connected = useIsConnected();
  const roomy = useIsRoomy();

  function mainAction() {
    if (type === 'recovery') return { title: 'Back to the test', icon: 'stopwatch-outline', onPress: returnToTest };
    if (phase === 'recording' && isWaitingForPvi) return { title: 'Finish', icon: 'checkmark', onPress: stop };
    if (phase === 'recording')
      return { title: roomy && !isTimed ? 'Stop Recording' : 'Stop', icon: 'stop', onPress: stop };
    if (phase === 'closing') return { title: 'Finishing…', disabled: true };
    if (phase !== 'idle') return { title: 'Save', icon: 'checkmark', onPress: stop };
    return { title: 'Connect', icon: 'bluetooth', onPress: () => navigation.navigate('Pairing') };
  }

  return (
    <Row style={styles.buttons}>
      {type === 'spot' && <DiscardButton running={running} />}
      {phase === 'idle' && connected ? (
        <StartButtons />
      ) : (
        <Button kind={running ? 'quiet' : 'primary'} style={styles.main} {...mainAction()} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingTop: 2 },
  main: { flex: 1 },
  start: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
});
