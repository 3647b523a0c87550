import Button from '../../components/Button';
import Card from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Spinner } from '../../components/Message';
import Notice from '../../components/Notice';
import Progress from '../../components/Progress';
import { Fact } from '../../components/Row';
import { formatBytes } from '../../rules/space';
import { useSelect } from '../../state/storesContext';
import LeftOut from './LeftOut';
import StepTitle from './StepTitle';

/** A backup, from the copying until it is handed over. */
export default function BackupSteps() {
  const { step, percent, problem, bytes, leftOut, canShare, save, share, cancel } = useSelect(
    'backup',
    (state) => state,
  );
  if (step === 'copying') {
    return (
      <Card>
        <Progress label="Making the backup" percent={percent} onCancel={cancel} />
      </Card>
    );
  }
  return (
    <Card>
      <StepTitle title="Save your backup" />
      <Fact label="Size" value={formatBytes(bytes)} />
      <LeftOut sessions={leftOut} />
      <Notice text="The file is not encrypted: anyone who has it can read every profile’s names, notes and readings. Keep it somewhere private, away from this phone." />
      <FieldError message={problem} />
      {step === 'handing' ? (
        <Spinner label="Saving the backup" />
      ) : (
        <>
          <Button title={canShare ? 'Save to a folder' : 'Download backup'} icon="download-outline" onPress={save} />
          {canShare && <Button kind="quiet" title="Share backup" icon="share-outline" onPress={share} />}
          <Button kind="quiet" title="Cancel" onPress={cancel} />
        </>
      )}
    </Card>
  );
}
