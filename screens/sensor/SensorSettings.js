import Button, { ButtonRow } from '../../components/Button';
import Card from '../../components/Card';
import { useConfirm } from '../../components/Dialog';
import { Fact } from '../../components/Row';
import Text from '../../components/Text';
import { sensorOfModel } from '../../rules/sensors/catalogue';
import { isRunning } from '../../state/recording/recorder';
import { useCommands, useSelect } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import { describeBattery, linkInBrief } from './sensorWords';

export default function SensorSettings({ onPair }) {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { device, link, silent, battery } = useSelect('sensor', (state) => state);
  const { forgetSensor } = useCommands();
  const recording = useSelect('recorder', isRunning);

  async function askToForget() {
    const question = {
      title: `Forget ${device.name}?`,
      text: 'Your sessions are kept. You can pair it again at any time.',
      yes: 'Forget',
    };
    if (await confirm(question)) await attempt('Could not forget the sensor', forgetSensor);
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
      <Fact label="Status" value={linkInBrief({ link, silent })} />
      {battery !== null && <Fact label="Battery" value={describeBattery(battery)} />}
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
