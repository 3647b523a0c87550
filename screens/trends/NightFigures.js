import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Card';
import Text from '../../components/Text';
import { nightFigures } from '../../rules/trends/trendWords';
import { SPACE } from '../../theme/spacing';
import { useTextScale } from '../../theme/useTextScale';
import { useUnits } from '../hooks/selections';

const LEAST_WIDTH = 76;

/** A night needs more figures than its average. Any that the headline already shows is left out. */
export default function NightFigures({ view, day }) {
  const flexBasis = LEAST_WIDTH * useTextScale();
  const isInHeadline = ({ key }) => key === view.measure.key && key !== 'lowest';
  const figures = nightFigures(view, useUnits(), day).filter((figure) => !isInHeadline(figure));
  return (
    <>
      <Divider />
      <View style={styles.line}>
        {figures.map(({ key, label, text }) => (
          <View key={key} accessible style={[styles.figure, { flexBasis }]}>
            <Text variant="caption" tone="label" center>
              {label}
            </Text>
            <Text bold center>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight, paddingTop: 4 },
  figure: { flexGrow: 1 },
});
