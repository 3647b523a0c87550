import { View } from 'react-native';
import Text from '../../components/Text';
import { plural } from '../../rules/text/wording';
import ShortList from './ShortList';

export default function FileProblems({ problems }) {
  return (
    <ShortList title={`${plural(problems.length, 'file')} could not be read`} items={problems}>
      {({ file, cause }, place) => (
        <View key={place} accessible>
          <Text bold>{file.name}</Text>
          <Text variant="label">{cause}</Text>
        </View>
      )}
    </ShortList>
  );
}
