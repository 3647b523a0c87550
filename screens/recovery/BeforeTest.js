import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { PARAMETER } from '../../rules/parameters';
import { counts } from '../../rules/samples/readings';
import { useActions, useSelect } from '../../state/storesContext';
import { RADIUS, SPACE } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';
import { useActiveProfile, useIsConnected } from '../hooks/selections';
import { useAttempt } from '../hooks/useAttempt';
import { useReading } from '../live/current';
import ValuePair from '../live/ValuePair';
import { describeOutcome } from '../recording/recorderWords';
import ConnectionBar from '../sensor/ConnectionBar';
import SensorNotice from '../sensor/SensorNotice';
import RecoveryFrame from './RecoveryFrame';

/** Large, for someone who is out of breath. */
const StartButton = (props) => (
  <Touchable style={[styles.start, { backgroundColor: useColors().button }]} {...props}>
    <Icon name="play" size={28} tone="onFill" />
    <Text variant="title" tone="onFill">
      Start
    </Text>
  </Touchable>
);

function whyNotYet({ occupied, connected, hasPulse }) {
  if (occupied) return 'Save or discard the open recording first.';
  if (!connected) return 'Connect the sensor to start.';
  return hasPulse ? null : 'Start needs a pulse. Put a finger in and keep still.';
}

function noticeBeforeTest({ outcome }) {
  const wasCutShort = outcome?.type === 'recovery' && ['discarded', 'killed'].includes(outcome.kind);
  return wasCutShort ? describeOutcome(outcome) : null;
}

export default function BeforeTest() {
  const attempt = useAttempt();
  const { start } = useActions('recorder');
  const { name } = useActiveProfile();
  const connected = useIsConnected();
  const hasPulse = useReading((reading) => counts(reading, PARAMETER.pr));
  const occupied = useSelect('recorder', ({ session }) => session !== null);
  const notice = useSelect('recorder', noticeBeforeTest);
  const begin = () => attempt('Could not start', () => start('recovery'));
  const obstacle = whyNotYet({ occupied, connected, hasPulse });
  const buttons = (
    <>
      {obstacle && (
        <Text variant="bar" center style={styles.obstacle}>
          {obstacle}
        </Text>
      )}
      <StartButton disabled={Boolean(obstacle)} onPress={begin} />
    </>
  );

  return (
    <RecoveryFrame title="Before you start" buttons={buttons}>
      {notice && <Notice text={notice} />}
      <SensorNotice />
      {!connected && <ConnectionBar />}
      <Card>
        <ValuePair />
        <Text center>
          {`${name}, press Start at the moment your effort ends. Then rest for a minute with the sensor on.`}
        </Text>
      </Card>
    </RecoveryFrame>
  );
}

const styles = StyleSheet.create({
  obstacle: { paddingBottom: SPACE.tight },
  start: {
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    borderRadius: RADIUS.hero,
  },
});
