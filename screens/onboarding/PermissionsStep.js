import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text, { Hint } from '../../components/Text';
import { grantedKeys } from '../../rules/health/healthAccess';
import { useActions, useSelect } from '../../state/storesContext';
import HealthAccessHint from '../health/HealthAccessHint';

const BLUETOOTH_ANSWERS = {
  on: 'Allowed',
  off: 'Bluetooth is off. Turn it on to pair.',
  denied: 'Not allowed. You can change that when you pair.',
  unsupported: 'This phone has no Bluetooth LE.',
};

function Answer({ granted, text }) {
  return (
    <Row>
      <Icon name={granted ? 'checkmark-circle' : 'information-circle'} tone={granted ? 'connected' : 'label'} />
      <Text bold>{text}</Text>
    </Row>
  );
}

/** `onDone` is told whether the health store was allowed. */
export default function PermissionsStep({ isRestored, onDone }) {
  const sensor = useActions('sensor');
  const health = useActions('healthSync');
  const radio = useSelect('sensor', (state) => state.radio);
  const access = useSelect('healthSync', (state) => state.access);
  const [askedHealth, setAskedHealth] = useState(false);
  const healthSync = askedHealth && grantedKeys(access).length > 0;
  // Once the store has answered, the hint has the buttons that can still help.
  const mayAsk = !askedHealth || access.store === 'unreachable';

  async function askHealth() {
    await health.requestAccess();
    setAskedHealth(true);
  }

  return (
    <>
      <Card title="Bluetooth">
        <Text tone="label">The app needs it to find your sensor and take readings.</Text>
        {radio === 'unknown' ? (
          <Button title="Allow Bluetooth" icon="bluetooth" onPress={sensor.requestAccess} />
        ) : (
          <Answer granted={radio === 'on'} text={BLUETOOTH_ANSWERS[radio]} />
        )}
      </Card>
      <Card title={health.storeName}>
        <Text tone="label">Adds each session’s average blood oxygen, pulse and respiration rate. Nothing is read.</Text>
        {mayAsk && <Button title={`Allow ${health.storeName}`} icon="heart" onPress={askHealth} />}
        {healthSync && <Answer granted text="Allowed" />}
        {healthSync && isRestored && (
          <Hint>Sync stays off for a restored profile until you turn it on in Settings.</Hint>
        )}
        {askedHealth && <HealthAccessHint />}
      </Card>
      <Button
        kind="quiet"
        title={radio === 'unknown' && !askedHealth ? 'Skip for now' : 'Continue'}
        onPress={() => onDone(healthSync)}
      />
    </>
  );
}
