import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useActions, useSelect } from '../../state/storesContext';
import { RADIUS, SPACE } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';
import { useActiveProfile } from '../hooks/selections';
import { useAttempt } from '../hooks/useAttempt';
import { useQuery } from '../hooks/useQuery';

/** One line, once a session has gone 30 days without a backup. */
export default function BackupReminder() {
  const colors = useColors();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { id } = useActiveProfile();
  const { isOverdue, dismissReminder } = useActions('backup');
  const since = useSelect('preferences', (state) => `${state.lastBackup?.at} ${state.backupReminderFrom}`);
  const overdue = useQuery(`${id} ${since}`, () => isOverdue(id));
  if (!overdue.data) return null;
  return (
    <Row style={[styles.line, { backgroundColor: colors.notice }]}>
      <Touchable style={styles.link} onPress={() => navigation.navigate('Backup')}>
        <Text variant="label" tone="onNotice" bold style={styles.underlined}>
          Back up your readings
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        tone="onNotice"
        label="Dismiss the backup reminder"
        onPress={() => attempt('Could not dismiss the reminder', dismissReminder)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { borderRadius: RADIUS.button, marginTop: SPACE.tight },
  underlined: { textDecorationLine: 'underline' },
  link: { flex: 1, justifyContent: 'center', paddingLeft: 12 },
});
