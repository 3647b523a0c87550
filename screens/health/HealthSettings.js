import { useNavigation } from '@react-navigation/native';
import Button, { ButtonRow } from '../../components/Button';
import Card, { Divider } from '../../components/Card';
import { useConfirm } from '../../components/Dialog';
import { FieldError } from '../../components/Field';
import { Pending } from '../../components/Message';
import { Fact } from '../../components/Row';
import Text from '../../components/Text';
import { SYNCED_PARAMETERS } from '../../rules/healthSync';
import { formatDateAndTime } from '../../rules/time';
import { plural } from '../../rules/wording';
import { useActions, useSelect } from '../../state/storesContext';
import { useActiveProfile } from '../hooks/selections';
import { useAttempt } from '../hooks/useAttempt';
import { useQuery } from '../hooks/useQuery';
import HealthAccessHint, { useHealthAccess } from './HealthAccessHint';

const PERMISSIONS = { granted: 'Allowed', denied: 'Not allowed', lacking: 'Not allowed', unasked: 'Not asked yet' };

function describeLastSync({ lastSync, synced }) {
  if (lastSync) return formatDateAndTime(lastSync.at, lastSync.offset);
  return synced > 0 ? 'Not known' : 'Never';
}

const SessionCount = ({ label, count }) => count > 0 && <Fact label={label} value={plural(count, 'session')} />;

/** The active profile's standing with the health store. */
export default function HealthSettings() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const access = useHealthAccess();
  const { id, name, healthSync } = useActiveProfile();
  const { storeName, readFigures, retry, sendAll } = useActions('healthSync');
  const busy = useSelect('healthSync', (state) => state.busy);
  const problem = useSelect('healthSync', (state) => state.problem);
  const query = useQuery(id, () => readFigures(id));
  if (!query.data) return <Pending what="the sync status" {...query} />;

  const { waiting, failed, off, partly, lacking, removals } = query.data;
  const unsent = healthSync ? waiting + off + partly : 0;
  const canSend = healthSync && lacking.some((key) => access?.permissions[key] === 'granted');

  async function askToSendAll() {
    const text = `This adds the averages of all this profile’s unsent sessions to ${storeName}, each at its own date.`;
    if (await confirm({ title: `Send all for ${name}?`, text, yes: 'Send', kind: 'primary' })) {
      await attempt('Could not send', () => sendAll(id));
    }
  }

  return (
    <Card testID="health-settings">
      <Fact label={`Sync for ${name}`} value={healthSync ? 'On' : 'Off'} />
      <Fact label="Last sync" value={describeLastSync(query.data)} />
      <SessionCount label="Waiting" count={waiting - failed} />
      <SessionCount label="Failed" count={failed} />
      <SessionCount label="Not sent" count={healthSync && off} />
      <SessionCount label="Partly sent" count={healthSync && partly} />
      <SessionCount label="Still to be removed, from any profile" count={removals} />
      <FieldError message={problem} />
      {unsent + removals > 0 && (
        <ButtonRow>
          {waiting + removals > 0 && (
            <Button
              kind="quiet"
              title={busy ? 'Syncing…' : 'Retry'}
              disabled={busy}
              onPress={() => attempt('Could not retry', () => retry(id))}
            />
          )}
          {canSend && <Button kind="quiet" title="Send all" onPress={askToSendAll} />}
          {unsent > 0 && (
            <Button
              kind="quiet"
              title="Show unsent"
              onPress={() => navigation.popTo('Tabs', { screen: 'History', params: { filter: { unsent: true } } })}
            />
          )}
        </ButtonRow>
      )}
      <Divider />
      {access?.store === 'available' &&
        SYNCED_PARAMETERS.map(({ key, name: type }) => (
          <Fact key={key} label={type} value={PERMISSIONS[access.permissions[key]]} />
        ))}
      <HealthAccessHint access={access} />
      <Text variant="label" tone="label">
        Only each session’s averages are written, and nothing is read. Turn sync on or off in Profiles.
      </Text>
    </Card>
  );
}
