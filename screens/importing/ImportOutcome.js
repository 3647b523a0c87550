import Button from '../../components/Button';
import { isolate } from '../../rules/text/textDirection';
import { plural } from '../../rules/text/wording';
import ImportCard from './ImportCard';
import LastImportButtons from './LastImportButtons';

export default function ImportOutcome({ outcome: { added, planned, problems }, last, name, problem, onDone }) {
  const title = `Added ${plural(added, 'session')} to ${isolate(name)}`;
  const sessions = added > 0 ? last : [];
  const shortfalls = [
    problems.length > 0 && `Nothing was added from the ${problems.length > 1 ? 'files' : 'file'} below.`,
    added < planned && `Import the same files again to add the other ${plural(planned - added, 'session')}.`,
  ];
  const notice = shortfalls.filter(Boolean).join('\n');
  return (
    <ImportCard title={title} isDone={!notice} {...{ sessions, notice, problem, problems }}>
      {sessions.length > 0 && <LastImportButtons sessions={sessions} />}
      <Button title="Done" onPress={onDone} />
    </ImportCard>
  );
}
