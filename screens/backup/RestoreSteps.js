import Button, { ButtonRow } from '../../components/Button';
import Card from '../../components/Card';
import { FieldError } from '../../components/Field';
import { ReadFailure, Spinner } from '../../components/Message';
import Progress from '../../components/Progress';
import StepTitle from '../../components/StepTitle';
import Text, { Hint } from '../../components/Text';
import { plural } from '../../rules/text/wording';
import { useActions, useSelect } from '../../state/storesContext';
import { useLatest } from '../hooks/useLatest';
import { useQuery } from '../hooks/useQuery';
import Additions from './Additions';
import { describeAdditions, listNames } from './backupWords';

function Preview({ problem }) {
  const { readPreview, confirm, cancel } = useActions('restore');
  const answers = useSelect('restore', (state) => state.answers);
  const { data, error, retry } = useQuery(JSON.stringify(answers), readPreview);
  // The last preview stays on screen while it is worked out again for a new answer.
  const preview = useLatest(data);
  const changes = preview && describeAdditions(preview);
  const question = changes ? `Add ${changes}?` : 'Nothing to add';
  const unanswered = preview?.profiles.filter(({ answer }) => answer === null).map(({ inBackup }) => inBackup);
  return (
    <>
      {error && <ReadFailure what="your profiles" error={error} onRetry={retry} />}
      {!error && !preview && <Spinner label="Checking the backup" />}
      {preview && (
        <>
          <StepTitle title={preview.isAnswered ? question : 'Who is in this backup?'} />
          <Additions {...preview} isPreview />
        </>
      )}
      {unanswered?.length > 0 && <Hint>{`To restore, first answer “Who is this?” for ${listNames(unanswered)}.`}</Hint>}
      <FieldError message={problem} />
      <ButtonRow>
        <Button kind="quiet" title={changes ? 'Cancel' : 'Close'} onPress={cancel} />
        {changes && <Button title="Restore" disabled={!preview.isAnswered} onPress={confirm} />}
      </ButtonRow>
    </>
  );
}

function Outcome({ outcome, problem, onDone }) {
  const { dismiss, pick } = useActions('restore');
  const { storeName } = useActions('healthSync');
  const { remaining, profiles } = outcome;
  const notSyncing = profiles.filter(({ isNew }) => isNew);

  function done() {
    dismiss();
    onDone?.();
  }

  return (
    <>
      <StepTitle title={`Added ${describeAdditions(outcome) ?? 'nothing'}`} isDone={remaining === 0} />
      <FieldError message={problem} />
      {remaining > 0 && (
        <Text>{`The restore stopped with ${plural(remaining, 'session')} to go. Restore the same file again to add the rest.`}</Text>
      )}
      <Additions {...outcome} />
      <Hint>
        {`Nothing was sent to ${storeName}.`}
        {notSyncing.length > 0 && ` Sync is off for ${listNames(notSyncing)}. You can turn it on in Settings.`}
      </Hint>
      {remaining > 0 && <Button title="Restore again" onPress={pick} />}
      <Button kind={remaining > 0 ? 'quiet' : 'primary'} title={onDone ? 'Continue' : 'Done'} onPress={done} />
    </>
  );
}

/** A restore, from the picked file on. */
export default function RestoreSteps({ onDone }) {
  const { step, percent, problem, outcome, cancel } = useSelect('restore');
  return (
    <Card>
      {step === 'checking' && <Progress label="Checking the backup" percent={percent} onCancel={cancel} />}
      {step === 'preview' && <Preview problem={problem} />}
      {step === 'adding' && <Progress label="Restoring" percent={percent} onCancel={cancel} />}
      {step === 'stopping' && <Spinner label="Finishing" />}
      {step === 'done' && <Outcome outcome={outcome} problem={problem} onDone={onDone} />}
    </Card>
  );
}
