import Button from '../../components/Button';
import Card from '../../components/Card';
import StepTitle from '../../components/StepTitle';
import Text from '../../components/Text';
import { dateInWords } from '../../rules/text/dateWords';
import { isolate } from '../../rules/text/textDirection';

/** Neither answer is the main button, since the app does not guess. */
export default function DateQuestion({ question, answer, cancel }) {
  return (
    <Card>
      <StepTitle title={`Which date is ${isolate(question.text)}?`} />
      <Text tone="label">
        {`“${isolate(question.name)}” does not show whether the day or the month comes first. Your answer also goes for other files like it.`}
      </Text>
      {['dmy', 'mdy'].map((order) => (
        <Button key={order} kind="quiet" title={dateInWords(question[order])} onPress={() => answer(order)} />
      ))}
      <Button kind="quietDanger" title="Cancel the import" onPress={cancel} />
    </Card>
  );
}
