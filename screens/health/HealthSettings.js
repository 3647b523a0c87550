import Button from '../../components/Button';
import Card from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Pending } from '../../components/Message';
import { Fact } from '../../components/Row';
import Text from '../../components/Text';
import { SYNCED_PARAMETERS } from '../../rules/healthSync';
import { formatDateAndTime } from '../../rules/time';
import { useActions, useSelect } from '../../state/storesContext';
import { useActiveProfile } from '../hooks/selections';
import { useQuery } from '../hooks/useQuery';
import HealthAccessHint, { useHealthAccess } from './HealthAccessHint';

const PERMISSIONS = { granted: 'Allowed', denied: 'Not allowed', unasked: 'Not asked yet' };

export default function HealthSettings() {
  const access = useHealthAccess();
  const { name, healthSync } = useActiveProfile();
  const { readQueue, run } = useActions('healthSync');
  const busy = useSelect('healthSync', (state) => state.busy);
  const problem = useSelect('healthSync', (state) => state.problem);
  const lastSync = useSelect('preferences', (state) => state.lastSync);
  const queue = useQuery('queue', readQueue);
  if (!queue.data) return <Pending what="the sync status" {...queue} />;

  const { waiting, failed } = queue.data;
  return (
    <Card>
      <Fact label={`Sync for ${name}`} value={healthSync ? 'On' : 'Off'} />
      {access?.store === 'available' &&
        SYNCED_PARAMETERS.map(({ key, name: type }) => (
          <Fact key={key} label={type} value={PERMISSIONS[access.permissions[key]]} />
        ))}
      <Fact label="Last sync" value={lastSync ? formatDateAndTime(lastSync.at, lastSync.offset) : 'Never'} />
      <Fact label="Waiting" value={failed > 0 ? `${waiting} (${failed} failed)` : String(waiting)} />
      <HealthAccessHint access={access} />
      <FieldError message={problem} />
      {waiting > 0 && <Button kind="quiet" title={busy ? 'Syncing…' : 'Retry'} disabled={busy} onPress={run} />}
      <Text variant="label" tone="label">
        Only each session’s averages are written, and nothing is read. Turn sync on or off in Profiles.
      </Text>
    </Card>
  );
}
