import { Platform } from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useActions, useSelect } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';

/** Android ends a recording when the app's battery use is Restricted, and no call tells the app that it is. */
export default function BatteryHint() {
  const wasKilled = useSelect('recorder', ({ because }) => because === 'killed');
  const { openSettings } = useActions('sensor');
  const attempt = useAttempt();
  if (!wasKilled || Platform.OS !== 'android') return null;
  return (
    <>
      <Text variant="label">If you did not close the app, check that its battery use is not set to Restricted.</Text>
      <Button kind="quiet" title="Open app settings" onPress={() => attempt('Could not open', openSettings)} />
    </>
  );
}
