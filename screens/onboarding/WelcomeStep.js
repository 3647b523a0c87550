import Button from '../../components/Button';
import Card from '../../components/Card';
import Message from '../../components/Message';
import Notice from '../../components/Notice';
import { Hint } from '../../components/Text';
import { isUnderWay } from '../../state/backup/restore';
import { useSelect } from '../../state/storesContext';
import RestoreButton from '../backup/RestoreButton';
import RestoreSteps from '../backup/RestoreSteps';
import { DISCLAIMER } from '../info/infoText';

export default function WelcomeStep({ onDone }) {
  if (useSelect('restore', isUnderWay)) return <RestoreSteps onDone={onDone} />;
  return (
    <>
      <Message
        icon="pulse"
        title="Pulse Oximeter Companion"
        text="See blood oxygen and pulse live from your fingertip sensor, record them, and follow them over time. There is no account, and your readings stay on this phone."
      />
      <Notice text={DISCLAIMER} />
      <Button title="Get started" onPress={onDone} />
      <Card>
        <Hint center>Used this app on another phone?</Hint>
        <RestoreButton />
      </Card>
    </>
  );
}
