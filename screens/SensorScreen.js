import Page from '../components/Page';
import SensorReport from './sensor/SensorReport';
import SensorSettings from './sensor/SensorSettings';

export default function SensorScreen({ navigation }) {
  return (
    <Page>
      <SensorSettings onPair={() => navigation.navigate('Pairing')} />
      <SensorReport />
    </Page>
  );
}
