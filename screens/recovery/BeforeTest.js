import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { explain } from '../../rules/errors';
import { PARAMETER } from '../../rules/parameters';
import { counts } from '../../rules/samples/readings';
import { useActions, useSelect } from '../../state/storesContext';
import { RADIUS, SPACE } from '../../theme/spacing';
import { useActiveProfile, useIsConnected } from '../hooks/selections';
import { useReading } from '../live/current';
import ValuePair from '../live/ValuePair';
import { describeOutcome } from '../recording/recorderWords';
import ConnectionBar from '../sensor/ConnectionBar';
import SensorNotice from '../sensor/SensorNotice';
import RecoveryFrame from './RecoveryFrame';

function whyNotYet({ phase, connected, hasPulse }) {
  if (phase === 'closing') return 'Saving your recording…';
  if (phase === 'ended') return 'Save or discard the open recording first.';
  if (!connected) return 'Connect the sensor to start.';
  return hasPulse ? null : 'Start needs a pulse. Put a finger in and keep still.';
}

function noticeBeforeTest({ outcome }) {
  const wasCutShort = outcome?.type === 'recovery' && ['discarded', 'killed'].includes(outcome.kind);
  return wasCutShort ? describeOutcome(outcome) : null;
}

export default function BeforeTest() {
  const { start } = useActions('recorder');
  const { name } = useActiveProfile();
  const connected = useIsConnected();
  const hasPulse = useReading((reading) => counts(reading, PARAMETER.pr));
  const phase = useSelect('recorder', (state) => state.phase);
  const lastTest = useSelect('recorder', noticeBeforeTest);
  const [failure, setFailure] = useState(null);
  const notice = failure ?? lastTest;
  const begin = () => start('recovery').catch((error) => setFailure(explain(error)));
  const obstacle = whyNotYet({ phase, connected, hasPulse });
  const aboveStart = obstacle ?? (phase !== 'idle' && 'Start also stops and saves your recording.');
  const buttons = (
    <>
      {aboveStart && (
        <Text variant="bar" center style={styles.aboveStart}>
          {aboveStart}
        </Text>
      )}
      <Button
        title="Start"
        icon="play"
        variant="title"
        style={styles.start}
        disabled={Boolean(obstacle)}
        onPress={begin}
      />
    </>
  );

  return (
    <RecoveryFrame title="Before you start" buttons={buttons}>
      {notice && <Notice text={notice} spoken={notice === failure} />}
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
  aboveStart: { paddingBottom: SPACE.tight },
  // Large, for someone who is out of breath.
  start: { minHeight: 88, borderRadius: RADIUS.hero },
});
