import ValueCard from '../../components/ValueCard';
import { quality, shownValue } from '../../rules/readings';
import { useSelect } from '../../state/storesContext';
import { useUnits } from '../hooks/selections';

/** A card that follows the sensor, and renders only when its own value changes. `hint` shows until the value is good. */
export default function LiveValue({ parameter, hint, ...props }) {
  const value = useSelect('live', ({ reading }) => shownValue(reading, parameter));
  const grade = useSelect('live', ({ reading }) => quality(reading, parameter));
  const alarmSide = useSelect('alarms', ({ alarms }) => alarms.find((alarm) => alarm.parameter === parameter)?.side);
  return (
    <ValueCard
      parameter={parameter}
      units={useUnits()}
      value={value}
      isDim={grade === 'low'}
      alarmSide={alarmSide}
      hint={grade === 'good' ? undefined : hint}
      variant="hero"
      statusLines={1}
      {...props}
    />
  );
}
