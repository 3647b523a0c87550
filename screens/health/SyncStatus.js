import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { isWaiting, isWorthSending, listLabels, storedAverages } from '../../rules/healthSync';
import { findProfile } from '../../state/profiles';
import { useActions, useSelect } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import { useQuery } from '../hooks/useQuery';
import HealthAccessHint, { useHealthAccess } from './HealthAccessHint';

const STATES = {
  synced: { icon: 'checkmark-circle', tone: 'connected', text: (store) => `Synced to ${store}`, send: 'Send again' },
  partly: { icon: 'contrast', tone: 'label', text: (store) => `Partly synced to ${store}`, send: 'Send the rest' },
  pending: { icon: 'time-outline', tone: 'label', text: (store) => `Waiting for ${store}`, send: 'Retry' },
  failed: { icon: 'alert-circle', tone: 'alarm', text: (store) => `Sync to ${store} failed`, send: 'Retry' },
  removing: { icon: 'time-outline', tone: 'label', text: (store) => `Waiting to be removed from ${store}` },
  off: { icon: 'remove-circle-outline', tone: 'label', text: (store) => `Not sent to ${store}`, send: 'Send' },
};

function standingOf(session, stored, isBeingRemoved) {
  if (isWaiting(session)) return session.syncState;
  if (isBeingRemoved) return 'removing';
  if (!stored?.held.length) return session.syncState;
  return stored.leftOut.length > 0 ? 'partly' : 'synced';
}

function remarkOn(standing, stored, syncs) {
  if (standing === 'partly')
    return `Sent: ${listLabels(stored.held, 'and')}. Left out: ${listLabels(stored.leftOut, 'and')}.`;
  if (standing === 'failed') return 'The session is safe here. The app tries again each time you open it.';
  if (standing === 'removing') return 'The app tries again each time you open it.';
  if (standing === 'off' && !syncs) return 'Sync is off for this profile. You can turn it on in Profiles.';
  if (standing === 'synced' && !stored && syncs)
    return 'If any of it is missing there, send it again. Nothing is doubled.';
  return null;
}

/** Where one session stands with the health store. */
export default function SyncStatus({ session }) {
  const attempt = useAttempt();
  const access = useHealthAccess();
  const { storeName, send, isBeingRemoved } = useActions('healthSync');
  const busy = useSelect('healthSync', (state) => state.busy);
  const syncs = useSelect('profiles', (state) => findProfile(state, session.profileId)?.healthSync);
  const removal = useQuery(session.id, () => isBeingRemoved(session.id));
  const stored = storedAverages(session);
  const standing = standingOf(session, stored, removal.data);
  const { icon, tone, text, send: sendTitle = 'Send' } = STATES[standing];
  const remark = remarkOn(standing, stored, syncs);
  const isBeingSent = standing === 'pending' && busy;
  const canSend = syncs && !isBeingSent && (isWaiting(session) || (access && isWorthSending(session, access)));

  return (
    <Card testID="sync-status">
      <Row>
        <Icon name={icon} tone={tone} />
        <Text bold>{text(storeName)}</Text>
      </Row>
      {remark && (
        <Text variant="label" tone="label">
          {remark}
        </Text>
      )}
      {(standing === 'removing' || (syncs && standing !== 'synced')) && <HealthAccessHint access={access} />}
      {canSend && (
        <Button kind="quiet" title={sendTitle} onPress={() => attempt('Could not send', () => send(session.id))} />
      )}
    </Card>
  );
}
