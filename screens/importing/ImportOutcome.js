import Button from '../../components/Button';
import Card from '../../components/Card';
import { FieldError } from '../../components/Field';
import Notice from '../../components/Notice';
import StepTitle from '../../components/StepTitle';
import { isolate } from '../../rules/text/textDirection';
import { plural } from '../../rules/text/wording';
import FileProblems from './ImportCard';
import LastImport from './LastImportButtons';

export default function ImportOutcome({ outcome, last, name, problem, onDone }) {
  const { added, planned, problems } = outcome;
  const shortfalls = [
    problems.length > 0 && `Nothing was added from the ${plural(problems.length, 'file')} below.`,
    added < planned && `Import the same files again to add the other ${plural(planned - added, 'session')}.`,
  ].filter(Boolean);
  return (
    <>
      <Card>
        <StepTitle title={`Added ${plural(added, 'session')} to ${isolate(name)}`} isDone={shortfalls.length === 0} />
        {shortfalls.length > 0 && <Notice text={shortfalls.join('\n')} />}
        <FieldError message={problem} />
        {added > 0 && last.length > 0 && <LastImport sessions={last} />}
        <Button title="Done" onPress={onDone} />
      </Card>
      <FileProblems problems={problems} />
    </>
  );
}
