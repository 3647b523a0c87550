import Button, { ButtonRow } from '../components/Button';
import Card from '../components/Card';
import { useConfirm } from '../components/Dialog';
import Page from '../components/Page';
import { Fact } from '../components/Row';
import Text, { Hint } from '../components/Text';
import { sensorOfModel } from '../rules/sensors/catalogue';
import { isRunning } from '../state/recording/recorder';
import { useCommands, useSelect } from '../state/storesContext';
import { useAttempt } from './hooks/useAttempt';
import SensorReport from './sensor/SensorReport';
import { describeBattery, linkInBrief } from './sensor/sensorWords';

export default function SensorScreen({ navigation }) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { device, link, silent, battery } = useSelect('sensor');
  const { forgetSensor } = useCommands();
  const recording = useSelect('recorder', isRunning);
  const pair = () => navigation.navigate('Pairing');

  async function askToForget() {
    const text = 'Your sessions are kept. You can pair it again at any time.';
    const agreed = await confirm({ title: `Forget ${device.name}?`, text, yes: 'Forget' });
    if (agreed) await attempt('Could not forget the sensor', forgetSensor);
  }

  return (
    <Page>
      {device ? (
        <Card>
          <Fact label="Name" value={device.name} />
          <Fact label="Model" value={sensorOfModel(device.model).product} />
          <Fact label="Status" value={linkInBrief({ link, silent })} />
          {battery !== null && <Fact label="Battery" value={describeBattery(battery).level} />}
          {device.firmware && <Fact label="Firmware" value={device.firmware} />}
          {recording ? (
            <Hint>Stop the recording to change or forget the sensor.</Hint>
          ) : (
            <ButtonRow>
              <Button kind="quiet" title="Re-pair" onPress={pair} />
              <Button kind="quietDanger" title="Forget" onPress={askToForget} />
            </ButtonRow>
          )}
        </Card>
      ) : (
        <Card>
          <Text tone="label">No sensor is paired.</Text>
          <Button title="Pair a sensor" icon="bluetooth" onPress={pair} />
        </Card>
      )}
      <SensorReport />
    </Page>
  );
}
