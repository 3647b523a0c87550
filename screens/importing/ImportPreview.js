import Button, { ButtonRow } from '../../components/Button';
import Card from '../../components/Card';
import { FieldError } from '../../components/Field';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import StepTitle from '../../components/StepTitle';
import Text, { Hint } from '../../components/Text';
import { isolate } from '../../rules/text/textDirection';
import { formatDateAndTime, formatDuration } from '../../rules/text/time';
import { plural } from '../../rules/text/wording';
import FileProblems from './ImportCard';
import { describeDates, leftOutLines, ungradedLine } from './importWords';
import ShortList from './ShortList';

export default function ImportPreview({ preview, name, problem, confirm, cancel }) {
  const { sessions, leftOut, ungraded, problems } = preview;
  const hasNew = sessions.length > 0;
  const to = `to ${isolate(name)}`;
  const title = hasNew ? `Add ${plural(sessions.length, 'session')} ${to}?` : `Nothing to add ${to}`;
  const lines = leftOutLines(leftOut);
  return (
    <>
      <Card>
        <StepTitle title={title} />
        {hasNew && <Text>{describeDates(sessions)}</Text>}
        {lines.length > 0 && <Notice text={['Left out:', ...lines].join('\n')} />}
        {ungraded.length > 0 && <Hint>{ungraded.map(ungradedLine).join(' ')}</Hint>}
        <FieldError message={problem} />
        <ButtonRow>
          <Button kind="quiet" title={hasNew ? 'Cancel' : 'Close'} onPress={cancel} />
          {hasNew && <Button title="Import" onPress={confirm} />}
        </ButtonRow>
      </Card>
      <FileProblems problems={problems} />
      <ShortList title="Sessions" items={sessions}>
        {({ startedAt, utcOffset, seconds }, place) => (
          <Row key={place} spread accessible>
            <Text>{formatDateAndTime(startedAt, utcOffset)}</Text>
            <Text tone="label">{formatDuration(seconds)}</Text>
          </Row>
        )}
      </ShortList>
    </>
  );
}
