import { Caption } from '../../components/Text';
import { useStores } from '../../state/storesContext';
import Figure, { FigureRow } from '../session/Figure';
import Usual from '../session/Usual';

/** The `figures` of one night or many, each as `{ key, label, text }`, and why the time below is missing if it is. */
export default function NightFigures({ figures, limits, usual = {} }) {
  const { regionFeaturesDisabled } = useStores().config;
  return (
    <>
      <FigureRow style={{ columnGap: 6 }}>
        {figures.map(({ key, label, text }) => (
          <Figure key={key} testID={`usual-${key}`} label={label} value={text} variant="section" labelVariant="caption">
            <Usual measureKey={key} usual={usual} />
          </Figure>
        ))}
      </FigureRow>
      {!limits.spo2 && !regionFeaturesDisabled && <Caption>Time below needs the SpO2 alarm, which is off.</Caption>}
    </>
  );
}
