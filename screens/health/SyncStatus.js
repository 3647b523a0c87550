import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { hasWritableAverage } from '../../rules/healthSync';
import { findProfile } from '../../state/profiles';
import { useActions, useSelect } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import HealthAccessHint, { useHealthAccess } from './HealthAccessHint';

const STATES = {
  synced: { icon: 'checkmark-circle', tone: 'connected', text: (store) => `Synced to ${store}` },
  pending: { icon: 'time-outline', tone: 'label', text: (store) => `Waiting for ${store}` },
  failed: { icon: 'alert-circle', tone: 'alarm', text: (store) => `Sync to ${store} failed` },
  off: { icon: 'remove-circle-outline', tone: 'label', text: (store) => `Not sent to ${store}` },
};

/** Where one session stands with the health store. */
export default function SyncStatus({ session }) {
  const attempt = useAttempt();
  const access = useHealthAccess();
  const { storeName, send } = useActions('healthSync');
  const busy = useSelect('healthSync', (state) => state.busy);
  const syncs = useSelect('profiles', (state) => findProfile(state, session.profileId)?.healthSync);
  const state = session.syncState;
  const { icon, tone, text } = STATES[state];
  const open = syncs && state !== 'synced';
  const mayWrite = access && hasWritableAverage(session.summary, access);
  const remark = {
    failed: 'The session is safe here. It is tried again each time you open the app.',
    off: !syncs && 'Sync is off for this profile. You can turn it on in Profiles.',
  }[state];

  return (
    <Card testID="sync-status">
      <Row>
        <Icon name={icon} tone={tone} />
        <Text bold>{text(storeName)}</Text>
      </Row>
      {Boolean(remark) && (
        <Text variant="label" tone="label">
          {remark}
        </Text>
      )}
      {open && <HealthAccessHint access={access} />}
      {open && (state !== 'off' || mayWrite) && (
        <Button
          kind="quiet"
          title={state === 'off' ? 'Send' : 'Retry'}
          disabled={busy}
          onPress={() => attempt('Could not send', () => send(session.id))}
        />
      )}
    </Card>
  );
}
