import ValueCard from '../../components/ValueCard';
import { quality, shownValue } from '../../rules/samples/readings';
import { useUnits } from '../hooks/selections';
import { useAlarms, useReading } from './current';

/**
 * A card that follows the sensor, and renders only when its own value changes. `hint` shows while a finger is in
 * and the value is not good yet.
 */
export default function LiveValue({ parameter, hint, ...props }) {
  const value = useReading((reading) => shownValue(reading, parameter));
  const grade = useReading((reading) => reading?.signalOk && quality(reading, parameter));
  const alarmSide = useAlarms((alarms) => alarms.find((alarm) => alarm.parameter === parameter)?.side);
  return (
    <ValueCard
      parameter={parameter}
      units={useUnits()}
      value={value}
      isDim={grade === 'low'}
      alarmSide={alarmSide}
      hint={grade && grade !== 'good' ? hint : undefined}
      variant="hero"
      statusLines={1}
      {...props}
    />
  );
}
