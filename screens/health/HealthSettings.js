import { useNavigation } from '@react-navigation/native';
import Button, { ButtonRow } from '../../components/Button';
import Card from '../../components/Card';
import { useConfirm } from '../../components/Dialog';
import { FieldError } from '../../components/Field';
import { Pending } from '../../components/Message';
import Notice from '../../components/Notice';
import { Fact } from '../../components/Row';
import Text from '../../components/Text';
import { grantedKeys } from '../../rules/health/healthAccess';
import { SYNCED_PARAMETERS } from '../../rules/parameters';
import { formatDateAndTime } from '../../rules/text/time';
import { plural } from '../../rules/text/wording';
import { useActions, useSelect } from '../../state/storesContext';
import { useActiveProfile } from '../hooks/selections';
import { useAttempt } from '../hooks/useAttempt';
import { useQuery } from '../hooks/useQuery';
import HealthAccessHint from './HealthAccessHint';
import { describeQuota } from './syncWords';
import { useHealthAccess } from './useHealthAccess';

const PERMISSIONS = { granted: 'Allowed', denied: 'Not allowed', lacking: 'Not allowed', unasked: 'Not asked yet' };

const SessionCount = ({ label, count }) => count > 0 && <Fact label={label} value={plural(count, 'session')} />;

/** What of the active profile's sessions the health store lacks, and the ways to send it. */
function Standing({ access }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { id, name, healthSync } = useActiveProfile();
  const { storeName, readFigures, retry, sendAll } = useActions('healthSync');
  const busy = useSelect('healthSync', (state) => state.busy);
  const problem = useSelect('healthSync', (state) => state.problem);
  const isThrottled = useSelect('healthSync', (state) => state.isThrottled);
  const query = useQuery(id, () => readFigures(id));
  if (!query.data) return <Pending what="the sync status" {...query} />;

  const { lastSync, waiting, pending, failed, off, partly, outdated, restored, lacking, removals } = query.data;
  const granted = healthSync && access ? grantedKeys(access) : [];

  async function askToSend(text, options) {
    if (await confirm({ title: `Send all for ${name}?`, text, yes: 'Send', kind: 'primary' })) {
      await attempt('Could not send', () => sendAll(id, options));
    }
  }

  const buttons = [
    waiting + removals > 0 && {
      title: busy ? 'Syncing…' : 'Retry',
      disabled: busy,
      onPress: () => attempt('Could not retry', () => retry(id)),
    },
    lacking.some((key) => granted.includes(key)) && {
      title: 'Send all',
      onPress: () =>
        askToSend(
          `This adds the averages of all this profile’s unsent sessions to ${storeName}, each at its own date.`,
        ),
    },
    restored > 0 &&
      granted.length > 0 && {
        title: 'Send all again',
        onPress: () =>
          askToSend(
            `${storeName} on this phone may lack what was sent before the backup. Sending it again makes no duplicates.`,
            {
              restored: true,
            },
          ),
      },
    healthSync &&
      waiting + off + partly + outdated + restored > 0 && {
        title: 'Show unsent',
        onPress: () => navigation.popTo('Tabs', { screen: 'History', params: { filter: { unsent: true } } }),
      },
  ].filter(Boolean);

  return (
    <Card testID="health-settings">
      <Fact label={`Sync for ${name}`} value={healthSync ? 'On' : 'Off'} />
      {lastSync && <Fact label="Last sync" value={formatDateAndTime(lastSync.at, lastSync.offset)} />}
      <SessionCount label="Waiting" count={pending} />
      <SessionCount label="Failed" count={failed} />
      <SessionCount label="Not sent" count={healthSync && off} />
      <SessionCount label="Partly sent" count={healthSync && partly} />
      <SessionCount label="Changed since they were sent" count={healthSync && outdated} />
      <SessionCount label="Sent before the backup" count={healthSync && restored} />
      <SessionCount label="Still to be removed, from any profile" count={removals} />
      {isThrottled && <Notice spoken text={describeQuota(storeName)} />}
      <FieldError message={problem} />
      {buttons.length > 0 && (
        <ButtonRow>
          {buttons.map((button) => (
            <Button key={button.title} kind="quiet" {...button} />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
}

/** The active profile's standing with the health store, and what the app may write there. */
export default function HealthSettings() {
  const access = useHealthAccess();
  return (
    <>
      <Standing access={access} />
      <Card testID="health-access">
        {access?.store === 'available' &&
          SYNCED_PARAMETERS.map(({ key, name }) => (
            <Fact key={key} label={name} value={PERMISSIONS[access.permissions[key]]} />
          ))}
        <HealthAccessHint access={access} />
        <Text variant="label" tone="label">
          Only each session’s averages are written, and nothing is read.
        </Text>
      </Card>
    </>
  );
}
