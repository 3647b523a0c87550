import Button, { ButtonRow } from '../components/Button';
import Card from '../components/Card';
import { useConfirm } from '../components/Dialog';
import { FieldError } from '../components/Field';
import { Pending } from '../components/Message';
import Notice from '../components/Notice';
import Page from '../components/Page';
import { Fact } from '../components/Row';
import { Hint } from '../components/Text';
import { grantedKeys } from '../rules/health/healthAccess';
import { SYNCED_PARAMETERS } from '../rules/parameters';
import { formatDateAndTime } from '../rules/text/time';
import { plural } from '../rules/text/wording';
import HealthAccessHint from './health/HealthAccessHint';
import { describeQuota } from './health/syncWords';
import { useHealthSync } from './health/useHealthSync';
import { useSyncCounts } from './health/useSyncCounts';
import { useActiveProfile } from './hooks/selections';
import { useAttempt } from './hooks/useAttempt';

const PERMISSIONS = { granted: 'Allowed', denied: 'Not allowed', lacking: 'Not allowed', unasked: 'Not asked yet' };

/** What the health store lacks of the active profile's sessions, the ways to send it, and what the app may write. */
export default function SyncStatusScreen({ navigation }) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { id, name, healthSync } = useActiveProfile();
  const { storeName, access, busy, problem, isThrottled, retry, sendAll } = useHealthSync();
  const { data, counts, ...query } = useSyncCounts();
  const granted = healthSync && access ? grantedKeys(access) : [];

  const retryAll = () => attempt('Could not retry', () => retry(id));
  const showUnsent = () => navigation.popTo('Tabs', { screen: 'History', params: { filter: { unsent: true } } });

  async function askToSend({ restored }) {
    const text = restored
      ? `${storeName} on this phone may lack what was sent before the backup. Sending it again makes no duplicates.`
      : `This adds the averages of all this profile’s unsent sessions to ${storeName}, each at its own date.`;
    const agreed = await confirm({ title: `Send all for ${name}?`, text, yes: 'Send', kind: 'primary' });
    if (agreed) await attempt('Could not send', () => sendAll(id, { restored }));
  }

  return (
    <Page>
      {!data && <Pending what="the sync status" {...query} />}
      {data && (
        <Card testID="health-settings">
          <Fact label={`Sync for ${name}`} value={healthSync ? 'On' : 'Off'} />
          {data.lastSync && (
            <Fact label="Last sync" value={formatDateAndTime(data.lastSync.at, data.lastSync.offset)} />
          )}
          {counts.map(({ key, label, count }) => (
            <Fact key={key} label={label} value={plural(count, 'session')} />
          ))}
          {isThrottled && <Notice spoken text={describeQuota(storeName)} />}
          <FieldError message={problem} />
          {counts.length > 0 && (
            <ButtonRow>
              {data.waiting + data.removals > 0 && (
                <Button kind="quiet" title={busy ? 'Syncing…' : 'Retry'} disabled={busy} onPress={retryAll} />
              )}
              {data.lacking.some((key) => granted.includes(key)) && (
                <Button kind="quiet" title="Send all" onPress={() => askToSend({ restored: false })} />
              )}
              {data.restored > 0 && granted.length > 0 && (
                <Button kind="quiet" title="Send all again" onPress={() => askToSend({ restored: true })} />
              )}
              {counts.some(({ key }) => key !== 'removals') && (
                <Button kind="quiet" title="Show unsent" onPress={showUnsent} />
              )}
            </ButtonRow>
          )}
        </Card>
      )}
      <Card testID="health-access">
        {access?.store === 'available' &&
          SYNCED_PARAMETERS.map((parameter) => (
            <Fact key={parameter.key} label={parameter.name} value={PERMISSIONS[access.permissions[parameter.key]]} />
          ))}
        <HealthAccessHint />
        <Hint>Only each session’s averages are written, and nothing is read.</Hint>
      </Card>
    </Page>
  );
}
