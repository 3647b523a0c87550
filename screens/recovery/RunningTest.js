import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CountdownRing from '../../components/CountdownRing';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { COUNTDOWN_SECONDS } from '../../rules/recording/recovery';
import { plural } from '../../rules/text/wording';
import { useSelect } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import ValuePair from '../live/ValuePair';
import { useElapsedSeconds } from '../recording/Elapsed';
import { KEEP_SCREEN_ON } from '../recording/recorderWords';
import { useRecorderMessage } from '../recording/useOpenSession';
import { radioProblem } from '../sensor/sensorWords';
import RecoveryFrame from './RecoveryFrame';

const UNTIL = 'until your pulse is taken again';

function Countdown() {
  const left = Math.max(0, COUNTDOWN_SECONDS - useElapsedSeconds());
  return (
    <CountdownRing
      share={left / COUNTDOWN_SECONDS}
      label={left > 0 ? `${plural(left, 'second')} ${UNTIL}` : 'Measuring'}
    >
      <Text variant={left > 0 ? 'hero' : 'bar'} bold digits>
        {left > 0 ? String(left) : 'Measuring…'}
      </Text>
      {left > 0 && (
        <Text variant="barCaption" tone="label" center style={styles.counted}>
          {`${left === 1 ? 'second' : 'seconds'} ${UNTIL}`}
        </Text>
      )}
    </CountdownRing>
  );
}

const describeLostLink = (sensor) =>
  sensor.link === 'connected' ? null : `${radioProblem(sensor) ?? 'Reconnecting'}. The test keeps running.`;

export default function RunningTest({ onCancel }) {
  const message = useRecorderMessage();
  const lostLink = useSelect('sensor', describeLostLink);
  const mustStayOn = useSelect('recorder', (state) => state.screenMustStayOn);
  const notice = message ?? lostLink ?? (mustStayOn && KEEP_SCREEN_ON);
  return (
    <RecoveryFrame
      title="Rest, and keep your hand still"
      buttons={<Button kind="quietDanger" title="Cancel" onPress={onCancel} />}
    >
      {notice && <Notice variant="bar" text={notice} />}
      <Card style={styles.card}>
        <Countdown />
        <ValuePair />
      </Card>
    </RecoveryFrame>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.tight, paddingTop: SPACE.gap },
  counted: { maxWidth: '74%' },
});
