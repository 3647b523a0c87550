import Button from '../components/Button';
import { useConfirm } from '../components/Dialog';
import { ReadFailure } from '../components/Message';
import Notice from '../components/Notice';
import Page from '../components/Page';
import PageTitle from '../components/PageTitle';
import { plural } from '../rules/text/wording';
import { useActions, useCommands, useSelect, useStores } from '../state/storesContext';
import { useDeleteDamagedFiles } from './backup/useDeleteDamagedFiles';
import DemoButton from './demo/DemoButton';
import { useAttempt } from './hooks/useAttempt';
import { useQuery } from './hooks/useQuery';
import ProfileCard, { describeActivity } from './profiles/ProfileCard';

export default function ProfilesScreen({ navigation }) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { recorder } = useStores();
  const { warn } = useActions('notices');
  const { storeName } = useActions('healthSync');
  const { profiles, activeId, beingDeleted, readActivity } = useSelect('profiles');
  const { switchProfile, deleteProfile, profileSwitchProblem, profileDeletionProblem } = useCommands();
  const askAboutDamagedFiles = useDeleteDamagedFiles();
  const switchProblem = useSelect('recorder', profileSwitchProblem);
  const activity = useQuery('activity', readActivity);

  async function askToDelete({ id, name }) {
    const problem = profileDeletionProblem(id);
    if (problem) return warn('Could not delete', problem);
    const count = activity.data?.[id]?.sessionCount;
    const sessions = count === undefined ? 'all its sessions' : `its ${plural(count, 'session')}`;
    const lost = count === 0 ? 'This profile' : `This profile and ${sessions}`;
    const agreed = await confirm({
      title: `Delete ${name}?`,
      text: `${lost} will be gone for good. Anything already sent to ${storeName} stays there.`,
      yes: 'Delete',
      staleWhen: { store: recorder, why: () => profileDeletionProblem(id) },
    });
    if (agreed && (await attempt('Could not delete', () => deleteProfile(id)))) await askAboutDamagedFiles('profile');
  }

  return (
    <Page belowStatusBar aboveTabs>
      <PageTitle title="Profiles" subtitle="Readings go to the active profile">
        <DemoButton />
      </PageTitle>
      {switchProblem && profiles.length > 1 && <Notice text={switchProblem} />}
      {profiles.map((profile) => (
        <ProfileCard
          key={profile.id}
          profile={profile}
          active={profile.id === activeId}
          status={beingDeleted.includes(profile.id) ? 'Deleting…' : describeActivity(activity.data?.[profile.id])}
          onSwitch={() => attempt('Could not switch', () => switchProfile(profile.id))}
          onEdit={() => navigation.navigate('ProfileEdit', { id: profile.id })}
          onDelete={() => askToDelete(profile)}
        />
      ))}
      {activity.error && <ReadFailure what="the last readings" error={activity.error} onRetry={activity.retry} />}
      <Button title="Add profile" icon="add" onPress={() => navigation.navigate('ProfileEdit', {})} />
    </Page>
  );
}
