import { Caption } from '../../components/Text';
import { MEASURE, formatMeasure } from '../../rules/trends/measures';
import { useUnits } from '../hooks/selections';
import UsualBand from '../usual/UsualBand';

/** What is usual for one measure: the usual range of SpO2 and pulse, and the median of any other. */
export default function Usual({ measureKey, usual, inline = true }) {
  const units = useUnits();
  const [measure, standing] = [MEASURE[measureKey], usual[measureKey]];
  if (standing?.median == null) return null;
  if (standing.band) return <UsualBand measure={measure} {...standing} inline={inline} />;
  return <Caption>{`Usual ${formatMeasure(measure, standing.median, units)}`}</Caption>;
}
