import Constants from 'expo-constants';
import Card from '../components/Card';
import Choices from '../components/Choices';
import Page from '../components/Page';
import PageTitle from '../components/PageTitle';
import { Fact } from '../components/Row';
import Text from '../components/Text';
import { useActions } from '../state/storesContext';
import BackupSettings from './backup/BackupSettings';
import DemoButton from './demo/DemoButton';
import HealthSettings from './health/HealthSettings';
import { useUnits } from './hooks/selections';
import { useAttempt } from './hooks/useAttempt';
import { DISCLAIMER } from './info/infoText';
import SensorReport from './sensor/SensorReport';
import SensorSettings from './sensor/SensorSettings';

const UNITS = [
  { key: 'named', label: 'bpm and br/min' },
  { key: 'perMinute', label: '/min' },
];

const Section = ({ title }) => (
  <Text variant="section" tone="onPage" heading={2}>
    {title}
  </Text>
);

export default function SettingsScreen({ navigation }) {
  const attempt = useAttempt();
  const { save } = useActions('preferences');
  return (
    <Page belowStatusBar aboveTabs>
      <PageTitle title="Settings">
        <DemoButton />
      </PageTitle>
      <Section title="Sensor" />
      <SensorSettings onPair={() => navigation.navigate('Pairing')} />
      <SensorReport />
      <Section title="Backup" />
      <BackupSettings />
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
          Your data stays on this phone, unless you share it or back it up.
        </Text>
      </Card>
    </Page>
  );
}
