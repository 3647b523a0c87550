import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { Fill } from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { SOMEONE_NEW } from '../../rules/backup/profilePlan';
import { isolate } from '../../rules/text/textDirection';
import { useActions } from '../../state/storesContext';
import { RADIUS, SPACE } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';
import { describePerson } from './backupWords';

/** Asks whether a backup's profile, which this phone does not know, is one of the `candidates` here. */
export default function WhoIsThis({ inBackup, candidates, answer }) {
  const { inset } = useColors();
  const { answer: giveAnswer } = useActions('restore');
  const options = [
    { id: SOMEONE_NEW, title: 'Someone new' },
    ...candidates.map((own) => ({ id: own.id, title: `${isolate(own.name)} on this phone`, own })),
  ];
  return (
    <View role="radiogroup" aria-label={`Who is ${isolate(inBackup.name)}?`} style={styles.group}>
      <Text variant="label" bold>
        Who is this?
      </Text>
      {options.map(({ id, title, own }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === answer}
          style={[styles.option, { backgroundColor: inset }]}
          onPress={() => giveAnswer(inBackup.id, id)}
        >
          <Icon name={id === answer ? 'radio-button-on' : 'radio-button-off'} size={24} />
          <Fill>
            <Text variant="label" bold>
              {title}
            </Text>
            {own && <Text variant="label">{describePerson(own.birthYear, own.owned)}</Text>}
          </Fill>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  option: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACE.tight, borderRadius: RADIUS.button },
});
