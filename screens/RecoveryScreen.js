import { useEffect, useState } from 'react';
import Button from '../components/Button';
import Card from '../components/Card';
import CountdownRing from '../components/CountdownRing';
import { useConfirm } from '../components/Dialog';
import Message from '../components/Message';
import Notice from '../components/Notice';
import Page from '../components/Page';
import RecoveryFigures from '../components/RecoveryFigures';
import Text from '../components/Text';
import { PARAMETER } from '../rules/parameters';
import { counts } from '../rules/readings';
import { COUNTDOWN_SECONDS } from '../rules/recovery';
import { useActions, useSelect } from '../state/storesContext';
import { useActiveProfile, useIsConnected, useUnits } from './hooks/selections';
import { useAttempt } from './hooks/useAttempt';
import { useLeaveGuard } from './hooks/useLeaveGuard';
import { useSignalHint } from './live/LiveHeader';
import LiveValue from './live/LiveValue';
import { useElapsedSeconds } from './recording/Elapsed';
import { describeRecorder } from './recording/recorderWords';
import ConnectionBar from './sensor/ConnectionBar';

function Countdown() {
  const left = Math.max(0, COUNTDOWN_SECONDS - useElapsedSeconds());
  return (
    <CountdownRing share={left / COUNTDOWN_SECONDS} label={left > 0 ? `${left} seconds left` : 'Measuring'}>
      <Text variant={left > 0 ? 'hero' : 'label'} bold digits>
        {left > 0 ? String(left) : 'Measuring…'}
      </Text>
    </CountdownRing>
  );
}

function Result({ outcome, onAgain, onOpen }) {
  const units = useUnits();
  if (outcome.kind === 'invalid') {
    return (
      <Message
        icon="alert-circle-outline"
        title="Test not saved"
        text={`${outcome.problem} Keep the sensor on and your hand still for the whole minute.`}
      >
        <Button title="Try again" onPress={onAgain} />
      </Message>
    );
  }
  return (
    <Card title="Saved to History">
      <RecoveryFigures recovery={outcome.recovery} units={units} />
      <Button title="View session" onPress={onOpen} />
      <Button kind="quiet" title="New test" onPress={onAgain} />
    </Card>
  );
}

export default function RecoveryScreen({ navigation }) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { name } = useActiveProfile();
  const { setAboutToTest } = useActions('alarms');
  const recorder = useSelect('recorder', (state) => state);
  const connected = useIsConnected();
  const hasPulse = useSelect('live', ({ reading }) => counts(reading, PARAMETER.pr));
  const hint = useSignalHint();
  const [earlierOutcome] = useState(recorder.outcome);
  const { session, outcome } = recorder;
  const testing = session?.type === 'recovery';
  const occupied = session?.type === 'spot';

  useEffect(() => {
    setAboutToTest(true);
    return () => setAboutToTest(false);
  }, [setAboutToTest]);

  async function cancel() {
    const question = { title: 'Cancel this test?', text: 'It will not be saved.', yes: 'Cancel test', no: 'Go on' };
    return (await confirm(question)) && attempt('Could not cancel', recorder.discard);
  }
  useLeaveGuard(testing, cancel);

  if (outcome !== earlierOutcome && outcome?.type === 'recovery' && outcome.kind !== 'discarded') {
    const open = () => navigation.navigate('SessionDetail', { id: outcome.sessionId });
    return (
      <Page>
        <Result outcome={outcome} onAgain={recorder.dismissOutcome} onOpen={open} />
      </Page>
    );
  }

  const notice = occupied
    ? 'Save or discard the open recording first.'
    : (testing && describeRecorder(recorder)) || hint || (testing && !connected && 'Reconnecting. The test goes on.');
  return (
    <Page>
      <Card>
        <LiveValue parameter={PARAMETER.pr} />
        {testing && <Countdown />}
        <Text center>
          {testing
            ? 'Rest, and keep your hand still.'
            : `${name}, press Start at the moment your effort ends. Then rest for a minute with the sensor on.`}
        </Text>
        {testing ? (
          <Button kind="quietDanger" title="Cancel" onPress={cancel} />
        ) : (
          <Button
            title="Start"
            icon="play"
            disabled={!hasPulse || occupied}
            onPress={() => attempt('Could not start', () => recorder.start('recovery'))}
          />
        )}
      </Card>
      {Boolean(notice) && <Notice text={notice} />}
      {!connected && !testing && <ConnectionBar />}
    </Page>
  );
}
