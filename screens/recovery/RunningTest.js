import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import { Hint } from '../../components/Text';
import { COUNTDOWN_SECONDS } from '../../rules/recording/recovery';
import { useSelect } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import ValuePair from '../live/ValuePair';
import Countdown from '../recording/Countdown';
import { describeOutcome } from '../recording/recorderWords';
import { useRecorderMessage } from '../recording/useOpenSession';
import { radioProblem } from '../sensor/sensorWords';
import RecoveryFrame from './RecoveryFrame';

const COUNTDOWN = { end: COUNTDOWN_SECONDS, length: COUNTDOWN_SECONDS, until: 'until your pulse is taken again' };

const describeLostLink = (sensor) =>
  sensor.link === 'connected' ? null : `${radioProblem(sensor) ?? 'Reconnecting'}. The test keeps running.`;

export default function RunningTest({ onCancel }) {
  const message = useRecorderMessage();
  const lostLink = useSelect('sensor', describeLostLink);
  const recording = useSelect('recorder', (state) => state.outcome);
  const notice = lostLink ?? message;
  return (
    <RecoveryFrame
      title="Rest, and keep your hand still"
      buttons={<Button kind="quietDanger" title="Cancel" onPress={onCancel} />}
    >
      {notice && <Notice variant="bar" text={notice} />}
      <Card style={styles.card}>
        <Countdown {...COUNTDOWN} atZero="Measuring…" size={180} variant="hero" />
        <ValuePair />
        {recording && <Hint center>{describeOutcome(recording)}</Hint>}
      </Card>
    </RecoveryFrame>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.tight, paddingTop: SPACE.gap },
});
