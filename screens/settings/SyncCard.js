import { useNavigation } from '@react-navigation/native';
import ListRow, { ListCard } from '../../components/ListRow';
import Toggle from '../../components/Toggle';
import { useActions, useCommands } from '../../state/storesContext';
import HealthAccessHint from '../health/HealthAccessHint';
import { useHealthAccess } from '../health/useHealthAccess';
import { useSyncSummary } from '../health/useSyncSummary';
import { useActiveProfile } from '../hooks/selections';
import { useAttempt } from '../hooks/useAttempt';
import { useSyncQuestion } from '../profiles/useSyncQuestion';

/** The active profile's sync switch, and the way to its details. */
export default function SyncCard() {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const maySync = useSyncQuestion();
  const { updateProfile } = useCommands();
  const { requestAccess } = useActions('healthSync');
  const access = useHealthAccess();
  const summary = useSyncSummary();
  const profile = useActiveProfile();

  async function setSync(healthSync) {
    if (healthSync && !(await maySync(profile.id))) return;
    const saved = await attempt('Could not save', () => updateProfile(profile.id, { ...profile, healthSync }));
    if (saved && healthSync) await requestAccess();
  }

  return (
    <>
      <ListCard>
        <Toggle icon="heart-outline" label={`Sync for ${profile.name}`} value={profile.healthSync} onChange={setSync} />
        <ListRow
          icon="sync-outline"
          title="Sync status"
          value={summary}
          onPress={() => navigation.navigate('Health')}
        />
      </ListCard>
      {profile.healthSync && <HealthAccessHint access={access} />}
    </>
  );
}
