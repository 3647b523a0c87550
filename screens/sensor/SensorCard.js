import { useCardStyle } from '../../components/Card';
import Icon from '../../components/Icon';
import { Spinner } from '../../components/Message';
import Row, { Fill } from '../../components/Row';
import Text, { Hint } from '../../components/Text';
import Touchable from '../../components/Touchable';
import { sensorOfModel } from '../../rules/sensors/catalogue';

export default function SensorCard({ sensor, status, connecting, onPress }) {
  return (
    <Touchable style={useCardStyle()} onPress={onPress}>
      <Row>
        <Icon name="pulse" size={28} />
        <Fill>
          <Text bold>{sensor.name}</Text>
          <Hint>{sensorOfModel(sensor.model).product}</Hint>
          <Text variant="label" tone="accent">
            {connecting ? 'Connecting…' : status}
          </Text>
        </Fill>
        {connecting ? <Spinner label="Connecting" /> : <Icon name="chevron-forward" tone="label" />}
      </Row>
    </Touchable>
  );
}
