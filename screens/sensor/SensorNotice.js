import Notice from '../../components/Notice';
import { useSelect } from '../../state/storesContext';
import { batteryWarning, spotCheckWarning } from './sensorWords';

const warnings = (status) => [spotCheckWarning(status), batteryWarning(status)].filter(Boolean).join('\n');

/** What the sensor says of itself that would cut a recording or a test short. Nothing while all is well. */
export default function SensorNotice() {
  const text = useSelect('sensor', warnings);
  return text ? <Notice testID="sensor-notice" text={text} /> : null;
}
