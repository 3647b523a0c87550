import Notice from '../../components/Notice';
import { useSelect } from '../../state/storesContext';
import { describeBattery } from './sensorWords';

const SPOT_CHECK = 'The sensor is in spot-check mode. To keep it measuring, choose Continuous in its menu.';

const warnings = ({ spotCheck, battery }) => [spotCheck && SPOT_CHECK, describeBattery(battery)?.warning];

/** What the sensor says of itself that would cut a recording or a test short. Nothing while all is well. */
export default function SensorNotice() {
  const text = useSelect('sensor', (status) => warnings(status).filter(Boolean).join('\n'));
  return text ? <Notice testID="sensor-notice" text={text} /> : null;
}
