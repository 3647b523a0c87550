import Button from '../../components/Button';
import Card from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Spinner } from '../../components/Message';
import Notice from '../../components/Notice';
import Progress from '../../components/Progress';
import StepTitle from '../../components/StepTitle';
import Text, { Hint } from '../../components/Text';
import { useSelect } from '../../state/storesContext';
import LeftOut from './LeftOut';

const Choosing = ({ problem, canShare, folderHint, save, share, close }) => (
  <>
    <StepTitle title="Save your backup" />
    <Notice text="The file is not encrypted: anyone who has it can read every profile’s names, notes and readings. Keep it somewhere private, away from this phone." />
    <FieldError message={problem} />
    <Button title={canShare ? 'Save to a folder' : 'Download backup'} icon="download-outline" onPress={save} />
    {folderHint && <Hint>{folderHint}</Hint>}
    {canShare && <Button kind="quiet" title="Share backup" icon="share-outline" onPress={share} />}
    <Button kind="quiet" title="Cancel" onPress={close} />
  </>
);

const Asking = ({ answer }) => (
  <>
    <StepTitle title="Was the backup sent?" />
    <Text>
      Android does not tell the app whether the file was sent. It counts as your last backup only if you say yes.
    </Text>
    <Button title="Yes, it was sent" onPress={() => answer(true)} />
    <Button kind="quiet" title="No" onPress={() => answer(false)} />
  </>
);

const Done = ({ losses, close }) => (
  <>
    <StepTitle title="The backup was made" />
    <LeftOut {...losses} />
    <Button title="Close" onPress={close} />
  </>
);

const STEPS = {
  choosing: Choosing,
  copying: ({ percent, close }) => <Progress label="Making the backup" percent={percent} onCancel={close} />,
  handing: () => <Spinner label="Saving the backup" />,
  asking: Asking,
  done: Done,
};

/** A backup, from the choice of where it goes until it is there. */
export default function BackupSteps() {
  const backup = useSelect('backup');
  const Step = STEPS[backup.step];
  return <Card>{Step && <Step {...backup} />}</Card>;
}
