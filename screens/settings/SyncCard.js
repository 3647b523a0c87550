import ListRow, { ListCard } from '../../components/ListRow';
import { useCommands } from '../../state/storesContext';
import HealthAccessHint from '../health/HealthAccessHint';
import SyncSwitch from '../health/SyncSwitch';
import { useSyncCounts } from '../health/useSyncCounts';
import { useActiveProfile } from '../hooks/selections';

/** The active profile's sync switch, and the most pressing thing about its sync. */
export default function SyncCard({ onOpen }) {
  const profile = useActiveProfile();
  const { updateProfile } = useCommands();
  const { counts, error } = useSyncCounts();
  const summary = error ? 'Could not be read' : counts.map(({ count, brief }) => `${count} ${brief}`)[0];
  return (
    <>
      <ListCard>
        <SyncSwitch
          icon="heart-outline"
          label={`Sync for ${profile.name}`}
          profileId={profile.id}
          value={profile.healthSync}
          onChange={(healthSync) => updateProfile(profile.id, { ...profile, healthSync })}
        />
        <ListRow icon="sync-outline" title="Sync status" value={summary} onPress={onOpen} />
      </ListCard>
      {profile.healthSync && <HealthAccessHint />}
    </>
  );
}
