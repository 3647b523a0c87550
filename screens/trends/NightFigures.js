import Figures from '../../components/Figures';
import { nightFigures } from '../../rules/trendWords';
import { useUnits } from '../hooks/selections';

/** Nights are told by more than their average. What the headline gives already is left out. */
export default function NightFigures({ view, day }) {
  const isInHeadline = ({ key }) => key === view.measure.key && key !== 'lowest';
  const figures = nightFigures(view, useUnits(), day).filter((figure) => !isInHeadline(figure));
  return <Figures variant="label" items={Object.fromEntries(figures.map(({ label, text }) => [label, text]))} />;
}
