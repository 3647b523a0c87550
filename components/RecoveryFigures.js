import { View } from 'react-native';
import { PARAMETER } from '../rules/parameters';
import Figures from './Figures';
import Text from './Text';

export default function RecoveryFigures({ recovery: { drop, peakPr, pr60 }, units }) {
  const unit = PARAMETER.pr.units[units];
  return (
    <>
      <View accessible>
        <Text testID="recovery-drop" variant="hero" center>
          {String(Math.abs(drop))}
        </Text>
        <Text tone="label" center>
          {drop < 0 ? `${unit} higher: your pulse rose in that minute` : `${unit} drop in one minute`}
        </Text>
      </View>
      <Figures items={{ 'Peak pulse': String(peakPr), 'Pulse at 60 s': String(pr60) }} />
    </>
  );
}
