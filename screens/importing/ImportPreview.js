import Button, { ButtonRow } from '../../components/Button';
import { Fact } from '../../components/Row';
import { Hint } from '../../components/Text';
import { isolate } from '../../rules/text/textDirection';
import { formatDateAndTime, formatDuration } from '../../rules/text/time';
import { plural } from '../../rules/text/wording';
import ImportCard from './ImportCard';
import { describeLeftOut, describeUngraded } from './importWords';
import ShortList from './ShortList';

export default function ImportPreview({ preview, name, problem, confirm, cancel }) {
  const { sessions, leftOut, ungraded } = preview;
  const hasNew = sessions.length > 0;
  const to = `to ${isolate(name)}`;
  const title = hasNew ? `Add ${plural(sessions.length, 'session')} ${to}?` : `Nothing to add ${to}`;
  return (
    <>
      <ImportCard {...preview} title={title} notice={describeLeftOut(leftOut)} problem={problem}>
        {ungraded.length > 0 && <Hint>{describeUngraded(ungraded)}</Hint>}
        <ButtonRow>
          <Button kind="quiet" title={hasNew ? 'Cancel' : 'Close'} onPress={cancel} />
          {hasNew && <Button title="Import" onPress={confirm} />}
        </ButtonRow>
      </ImportCard>
      <ShortList title="Sessions" items={sessions}>
        {({ startedAt, utcOffset, seconds }) => (
          <Fact key={startedAt} label={formatDateAndTime(startedAt, utcOffset)} value={formatDuration(seconds)} />
        )}
      </ShortList>
    </>
  );
}
