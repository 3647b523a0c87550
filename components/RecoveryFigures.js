import { PARAMETER } from '../rules/parameters';
import Figures from './Figures';
import Text from './Text';

export default function RecoveryFigures({ recovery, units }) {
  return (
    <>
      <Text testID="recovery-drop" variant="hero" center>
        {String(recovery.drop)}
      </Text>
      <Text tone="label" center>{`${PARAMETER.pr.units[units]} drop in one minute`}</Text>
      <Figures items={{ 'Peak pulse': String(recovery.peakPr), 'Pulse at 60 s': String(recovery.pr60) }} />
    </>
  );
}
