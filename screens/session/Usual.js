import { View } from 'react-native';
import Text from '../../components/Text';
import { MEASURE, formatMeasure } from '../../rules/trends/measures';
import { useUnits } from '../hooks/selections';
import UsualBand from '../usual/UsualBand';

/** One measure on its usual band. A night's stands beside its median too, which it has from the second night on. */
export default function Usual({ measureKey, usual, isNight }) {
  const units = useUnits();
  const [measure, standing] = [MEASURE[measureKey], usual[measureKey]];
  if (!isNight) return standing ? <UsualBand measure={measure} {...standing} /> : null;
  if (!Number.isFinite(standing?.median)) return null;
  return (
    <View style={{ alignSelf: standing.band ? 'stretch' : 'auto' }}>
      <UsualBand measure={measure} {...standing} compact />
      <Text variant="caption" tone="label" center={Boolean(standing.band)}>
        {`Usually ${formatMeasure(measure, standing.median, units)}`}
      </Text>
    </View>
  );
}
