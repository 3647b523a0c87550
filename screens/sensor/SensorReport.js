import Constants from 'expo-constants';
import { useState } from 'react';
import { Platform } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { Hint } from '../../components/Text';
import Toggle from '../../components/Toggle';
import { useSelect } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';

const systemVersion = () =>
  Platform.select({ ios: `iOS ${Platform.Version}`, android: `Android API ${Platform.Version}`, default: 'web' });

export default function SensorReport() {
  const attempt = useAttempt();
  const { hasRaw, share } = useSelect('sensorReport');
  const [withRaw, setWithRaw] = useState(false);

  async function send() {
    const report = { app: Constants.expoConfig?.version, system: systemVersion(), withRaw };
    // Readings go only when they were asked for this time.
    if (await attempt('Could not share the report', () => share(report))) setWithRaw(false);
  }

  return (
    <Card>
      <Hint>
        Trouble with the sensor? A report lists recent connections and their errors, with the app, system and firmware
        versions. It holds no names.
      </Hint>
      {hasRaw && (
        <Toggle
          label="Add raw data"
          hint="The last two minutes that the sensor sent, which include your readings."
          value={withRaw}
          onChange={setWithRaw}
        />
      )}
      <Button kind="quiet" icon="share-outline" title="Share sensor report" onPress={send} />
    </Card>
  );
}
