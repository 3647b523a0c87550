import { View } from 'react-native';
import Card from '../../components/Card';
import { FieldError } from '../../components/Field';
import Notice from '../../components/Notice';
import StepTitle from '../../components/StepTitle';
import Text from '../../components/Text';
import { plural } from '../../rules/text/wording';
import { describeDates } from './importWords';
import ShortList from './ShortList';

/** An import before or after it is made, above the files that could not be read. */
export default function ImportCard({ title, isDone, sessions, notice, problem, problems = [], children }) {
  return (
    <>
      <Card>
        <StepTitle title={title} isDone={isDone} />
        {sessions.length > 0 && <Text>{describeDates(sessions)}</Text>}
        {Boolean(notice) && <Notice text={notice} />}
        <FieldError message={problem} />
        {children}
      </Card>
      <ShortList title={`${plural(problems.length, 'file')} could not be read`} items={problems}>
        {({ file, cause }, place) => (
          <View key={place} accessible>
            <Text bold>{file.name}</Text>
            <Text variant="label">{cause}</Text>
          </View>
        )}
      </ShortList>
    </>
  );
}
