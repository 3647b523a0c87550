import { StyleSheet } from 'react-native';
import Button, { IconButton } from '../components/Button';
import Card from '../components/Card';
import { useConfirm } from '../components/Dialog';
import Icon from '../components/Icon';
import { ReadFailure } from '../components/Message';
import Notice from '../components/Notice';
import Page from '../components/Page';
import PageTitle from '../components/PageTitle';
import Pill from '../components/Pill';
import Row, { Fill } from '../components/Row';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { formatDate } from '../rules/time';
import { plural } from '../rules/wording';
import { isRunning } from '../state/recorder';
import { useActions, useCommands, useSelect } from '../state/storesContext';
import { SPACE } from '../theme/spacing';
import DemoButton from './demo/DemoButton';
import { useAttempt } from './hooks/useAttempt';
import { useQuery } from './hooks/useQuery';
import { leftInHealthStore } from './session/useDeleteSession';

function describeActivity(activity) {
  if (!activity) return ' ';
  return activity.lastDate ? `Last reading ${formatDate(Date.parse(activity.lastDate))}` : 'No readings yet';
}

export default function ProfilesScreen({ navigation }) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { warn } = useActions('notices');
  const { storeName } = useActions('healthSync');
  const { profiles, activeId, beingDeleted, readActivity } = useSelect('profiles', (state) => state);
  const { switchProfile, deleteProfile, profileDeletionProblem } = useCommands();
  const recording = useSelect('recorder', isRunning);
  const activity = useQuery('activity', readActivity);

  async function askToDelete({ id, name }) {
    const problem = profileDeletionProblem(id);
    if (problem) return warn('Could not delete', problem);
    const count = activity.data?.[id]?.sessionCount;
    const sessions = count === undefined ? 'all its sessions' : `its ${plural(count, 'session')}`;
    const text = `This profile and ${sessions} will be gone for good. ${leftInHealthStore(storeName)}`;
    if (await confirm({ title: `Delete ${name}?`, text, yes: 'Delete' }))
      await attempt('Could not delete', () => deleteProfile(id));
  }

  return (
    <Page belowStatusBar aboveTabs>
      <PageTitle title="Profiles" subtitle="Readings go to the active profile">
        <DemoButton />
      </PageTitle>
      {recording && <Notice text="You can switch profile once the recording has stopped." />}
      {profiles.map((profile) => {
        const { id, name } = profile;
        const active = id === activeId;
        return (
          <Card key={id} testID="profile" style={styles.card}>
            <Touchable
              aria-label={active ? `${name}, active` : `Switch to ${name}`}
              onPress={() => attempt('Could not switch', () => switchProfile(id))}
              style={styles.person}
            >
              <Icon
                name={active ? 'checkmark-circle' : 'ellipse-outline'}
                size={28}
                tone={active ? 'connected' : 'label'}
              />
              <Row spread style={styles.name}>
                <Text variant="section">{name}</Text>
                {active && <Pill text="Active" fill="connected" />}
              </Row>
            </Touchable>
            <Row>
              <Fill>
                <Text variant="label" tone="label">
                  {beingDeleted.includes(id) ? 'Deleting…' : describeActivity(activity.data?.[id])}
                </Text>
              </Fill>
              <IconButton
                icon="create-outline"
                label={`Edit ${name}`}
                onPress={() => navigation.navigate('ProfileEdit', { id })}
              />
              <IconButton
                icon="trash-outline"
                label={`Delete ${name}`}
                tone="alarm"
                onPress={() => askToDelete(profile)}
              />
            </Row>
          </Card>
        );
      })}
      {activity.error && <ReadFailure what="the last readings" error={activity.error} onRetry={activity.retry} />}
      <Button title="Add profile" icon="add" onPress={() => navigation.navigate('ProfileEdit', {})} />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.tight },
  name: { flex: 1 },
  person: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
});
