import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useChoose } from '../../components/Dialog';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useCommands, useStores } from '../../state/storesContext';
import { SPACE } from '../../theme/spacing';
import { useActiveProfile } from '../hooks/selections';
import { useAttempt } from '../hooks/useAttempt';
import { profileOptions } from './profileOptions';

const ADD = { key: 'add', label: 'Add profile', icon: 'add' };

/** The active profile's name. Tapping it, and then another name, switches profile. */
export default function ProfileSwitcher() {
  const navigation = useNavigation();
  const choose = useChoose();
  const attempt = useAttempt();
  const { profiles, recorder } = useStores();
  const { switchProfile, profileSwitchProblem } = useCommands();
  const active = useActiveProfile();

  async function ask() {
    const key = await choose({
      title: 'Switch profile',
      text: `Readings now go to ${active.name}.`,
      options: [...profileOptions(profiles.getState().profiles, active.id), ADD],
      staleWhen: { store: recorder, why: profileSwitchProblem },
    });
    if (key === ADD.key) navigation.navigate('ProfileEdit', { activate: true });
    else if (key) await attempt('Could not switch', () => switchProfile(key));
  }

  return (
    <Touchable aria-label={`${active.name}, switch profile`} onPress={ask} style={styles.row}>
      <Icon name="person-circle-outline" size={18} />
      <Text testID="recording-for" variant="bar" bold>
        {active.name}
      </Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
});
