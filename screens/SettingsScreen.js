import Constants from 'expo-constants';
import Button, { ButtonRow } from '../components/Button';
import Card from '../components/Card';
import Choices from '../components/Choices';
import { useConfirm } from '../components/Dialog';
import Page from '../components/Page';
import { Fact } from '../components/Row';
import Text from '../components/Text';
import { sensorOfModel } from '../rules/sensors/catalogue';
import { isRunning } from '../state/recorder';
import { useActions, useSelect } from '../state/storesContext';
import HealthSettings from './parts/HealthSettings';
import { useAttempt, useUnits } from './parts/hooks';
import { DISCLAIMER } from './parts/infoText';
import PageTitle from './parts/PageTitle';

const UNITS = [
  { key: 'named', label: 'bpm and br/min' },
  { key: 'perMinute', label: '/min' },
];

const Section = ({ title }) => (
  <Text variant="section" tone="onPage" heading={2}>
    {title}
  </Text>
);

function SensorSettings({ onPair }) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { device, link, battery, forget } = useSelect('sensor', (state) => state);
  const recording = useSelect('recorder', isRunning);

  async function askToForget() {
    const question = {
      title: `Forget ${device.name}?`,
      text: 'Your sessions are kept. You can pair it again at any time.',
      yes: 'Forget',
    };
    if (await confirm(question)) await attempt('Could not forget the sensor', forget);
  }

  if (!device) {
    return (
      <Card>
        <Text tone="label">No sensor is paired.</Text>
        <Button title="Pair a sensor" icon="bluetooth" onPress={onPair} />
      </Card>
    );
  }
  return (
    <Card>
      <Fact label="Name" value={device.name} />
      <Fact label="Model" value={sensorOfModel(device.model).product} />
      <Fact label="Status" value={link === 'connected' ? 'Connected' : 'Not connected'} />
      {battery !== null && <Fact label="Battery" value={`${Math.round(battery * 3)} of 3 bars`} />}
      {device.firmware && <Fact label="Firmware" value={device.firmware} />}
      {recording ? (
        <Text variant="label" tone="label">
          Stop the recording to change or forget the sensor.
        </Text>
      ) : (
        <ButtonRow>
          <Button kind="quiet" title="Re-pair" onPress={onPair} />
          <Button kind="quietDanger" title="Forget" onPress={askToForget} />
        </ButtonRow>
      )}
    </Card>
  );
}

export default function SettingsScreen({ navigation }) {
  const attempt = useAttempt();
  const { save } = useActions('preferences');
  return (
    <Page belowStatusBar aboveTabs>
      <PageTitle title="Settings" />
      <Section title="Sensor" />
      <SensorSettings onPair={() => navigation.navigate('Pairing')} />
      <Section title={useActions('healthSync').storeName} />
      <HealthSettings />
      <Section title="Units" />
      <Card>
        <Choices
          label="Units for rates"
          options={UNITS}
          value={useUnits()}
          onChange={(units) => attempt('Could not save', () => save('units', units))}
        />
      </Card>
      <Section title="About" />
      <Card>
        <Fact label="Pulse Oximeter Companion" value={Constants.expoConfig?.version} />
        <Text variant="label">{DISCLAIMER}</Text>
        <Text variant="label" tone="label">
          Your data stays on this phone, and is left out of cloud backups. To keep a copy, open Trends, pick All, and
          share it as a CSV.
        </Text>
      </Card>
    </Page>
  );
}
