import { StyleSheet, View } from 'react-native';
import Pill from '../../components/Pill';
import { PARAMETER, withUnit } from '../../rules/parameters';
import { useUnits } from '../hooks/selections';
import Figure, { FigureRow } from '../session/Figure';
import { useComparison } from './useComparison';

/** A saved test's drop, and the two pulses that it comes from. */
export default function TestHeadline({ session }) {
  const { drop, peakPr, pr60 } = session.recovery;
  const label = drop < 0 ? 'In one minute your pulse rose' : 'Drop in one minute';
  const value = withUnit(Math.abs(drop), PARAMETER.pr, useUnits());
  const isNewBest = useComparison(session).data?.isNewBest;
  return (
    <FigureRow style={styles.row}>
      <Figure testID="recovery-drop" label={label} value={value} variant="hero" style={styles.drop} />
      <View style={styles.beside}>
        {isNewBest && <Pill text="New best" />}
        <FigureRow>
          <Figure label="Peak" value={String(peakPr)} variant="section" />
          <Figure label="At 60 s" value={String(pr60)} variant="section" />
        </FigureRow>
      </View>
    </FigureRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  drop: { maxWidth: '100%' },
  beside: { alignItems: 'flex-start', gap: 4, paddingBottom: 6 },
});
