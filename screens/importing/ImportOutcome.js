import Button, { ButtonRow } from '../../components/Button';
import Card from '../../components/Card';
import { FieldError } from '../../components/Field';
import StepTitle from '../../components/StepTitle';
import Text from '../../components/Text';
import { isolate } from '../../rules/text/textDirection';
import { plural } from '../../rules/text/wording';
import FileProblems from './FileProblems';
import { describeDates } from './importWords';

export default function ImportOutcome({ outcome, name, problem, undo, onDone }) {
  const { added, planned, problems } = outcome;
  const remaining = planned - added.length;
  return (
    <>
      <Card>
        <StepTitle title={`Added ${plural(added.length, 'session')} to ${isolate(name)}`} isDone={remaining === 0} />
        {added.length > 0 && <Text>{describeDates(added)}</Text>}
        <FieldError message={problem} />
        {remaining > 0 && <Text>{`Import the same files again to add the other ${remaining}.`}</Text>}
        <ButtonRow>
          {added.length > 0 && <Button kind="quiet" title="Undo" onPress={undo} />}
          <Button title="Done" onPress={onDone} />
        </ButtonRow>
      </Card>
      <FileProblems problems={problems} />
    </>
  );
}
