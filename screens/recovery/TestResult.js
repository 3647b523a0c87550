import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { Chips } from '../../components/Chip';
import Message, { Pending } from '../../components/Message';
import Row from '../../components/Row';
import { useActions } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import RecoveryCurve from '../charts/RecoveryCurve';
import { useSessionCharts } from '../charts/useSessionCharts';
import SessionOwner from '../session/SessionOwner';
import EarlierTests from './EarlierTests';
import RecoveryFrame from './RecoveryFrame';
import TestHeadline from './TestHeadline';

function Result({ session, charts }) {
  return (
    <Card style={{ paddingTop: SPACE.tight, gap: 6 }}>
      <Chips>
        <SessionOwner session={session} />
      </Chips>

      <TestHeadline session={session} />
      <RecoveryCurve charts={charts} />
      <EarlierTests session={session} />
    </Card>
  );
}

function Saved({ sessionId, onAgain }) {
  const navigation = useNavigation();
  const { session, charts, ...query } = useSessionCharts(sessionId);
  // The session can be deleted from its own screen, so this result is not there to come back to.
  const view = () => navigation.replace('SessionDetail', { id: sessionId });
  const buttons = (
    <Row>
      <Button kind="quiet" title="New test" style={{ flexGrow: 1 }} onPress={onAgain} />
      <Button title="View" style={{ flexGrow: 1 }} onPress={view} />
    </Row>
  );
  return (
    <RecoveryFrame title="Saved to History" dated={session} alarmsOnly buttons={buttons}>
      {session ? <Result session={session} charts={charts} /> : <Pending what="the result" {...query} />}
    </RecoveryFrame>
  );
}

/** The result of a test that ran to its end. Once it has been seen here, Live does not repeat it. */
export default function TestResult({ outcome }) {
  const { dismissOutcome } = useActions('recorder');
  useEffect(() => dismissOutcome, [dismissOutcome]);

  if (outcome.kind === 'saved') return <Saved sessionId={outcome.sessionId} onAgain={dismissOutcome} />;
  return (
    <RecoveryFrame title="Test not saved" alarmsOnly buttons={<Button title="Try again" onPress={dismissOutcome} />}>
      <Message
        icon="alert-circle-outline"
        text={`${outcome.problem} Keep the sensor on and your hand still for the whole minute.`}
      />
    </RecoveryFrame>
  );
}
