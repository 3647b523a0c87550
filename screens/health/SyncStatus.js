import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { Divider } from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text, { Hint } from '../../components/Text';
import { isWaiting, isWorthSending, mayBeInStore, syncStatusOf } from '../../rules/health/healthSync';
import { findProfile } from '../../state/profiles/profiles';
import { useSelect } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import { useQuery } from '../hooks/useQuery';
import HealthAccessHint from './HealthAccessHint';
import { SYNC_STATUSES, describeQuota, remarkOn } from './syncWords';
import { useHealthSync } from './useHealthSync';

/** Where one session stands with the health store, if it has to do with it at all. It goes at the foot of a card. */
export default function SyncStatus({ session }) {
  const attempt = useAttempt();
  const { storeName, access, busy, isThrottled, send, isBeingRemoved } = useHealthSync();
  const syncs = useSelect('profiles', (state) => findProfile(state, session.profileId)?.healthSync);
  const removal = useQuery(session.id, () => isBeingRemoved(session.id));
  if (!syncs && !removal.data && !mayBeInStore(session)) return null;

  const status = syncStatusOf(session, removal.data);
  const { icon, tone = 'label', text, send: sendTitle } = SYNC_STATUSES[status];
  const remark = isThrottled && isWaiting(session) ? describeQuota(storeName) : remarkOn(status, session, syncs);
  const isBeingSent = status === 'pending' && busy;
  const canSend = syncs && !isBeingSent && (isWaiting(session) || (access && isWorthSending(session, access)));

  return (
    <View testID="sync-status" style={styles.column}>
      <Divider />
      <Row>
        <Icon name={icon} tone={tone} />
        <Text>{text(storeName)}</Text>
      </Row>
      {Boolean(remark) && <Hint>{remark}</Hint>}
      {(status === 'removing' || (syncs && status !== 'synced')) && <HealthAccessHint />}
      {canSend && (
        <Button kind="quiet" title={sendTitle} onPress={() => attempt('Could not send', () => send(session.id))} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 10 },
});
