import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Row from '../../components/Row';
import Text, { Hint } from '../../components/Text';
import { passableLimits } from '../../rules/charts/valueScale';
import { formatValue } from '../../rules/parameters';
import { listed, plural } from '../../rules/text/wording';
import { formatMeasure, limitOf } from '../../rules/trends/measures';
import { describeDaily } from '../../rules/trends/trendWords';
import { describeNeeds } from '../../rules/trends/usualRange';
import { SPACE } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';
import { useUnits } from '../hooks/selections';

function Key({ text, tone = 'accent', d = 'M2 10H26', ...pen }) {
  return (
    <Row>
      <Svg width={28} height={20} style={styles.sample} aria-hidden>
        <Path d={d} stroke={useColors()[tone]} {...pen} />
      </Svg>
      <Text variant="label">{text}</Text>
    </Row>
  );
}

/** Names what the chart draws, and only that. */
export default function Legend({ view: { kind, measure, limits, trend, usual } }) {
  const units = useUnits();
  const { days, weekly, dayCount, figures } = trend;
  const drawnLimits = passableLimits(measure, limitOf(measure, limits)).map(({ value }) => formatValue(measure, value));
  const band = usual?.band && [usual.band.low, usual.band.high].map(measure.format);
  const daily = describeDaily(measure, kind);
  const [least, most] = [measure.format(figures.min), formatMeasure(measure, figures.max, units)];
  const notes = [
    `There is data on ${days.length} of ${plural(dayCount, 'day')}${figures.min === figures.max ? '' : `, from ${least} to ${most}`}.`,
    'Touch the chart to see one day.',
    figures.min < 0 && 'Below 0, your pulse rose.',
    measure.confidence && 'Only values with high confidence count.',
    usual?.needs > 0 && `${describeNeeds(kind, usual.needs)}.`,
  ];
  return (
    <View testID="legend" style={styles.legend}>
      {weekly ? (
        <>
          <Key text="The seven-day average" strokeWidth={2.5} />
          <Key text={daily} strokeOpacity={0.4} />
        </>
      ) : (
        <Key text={daily} d="M14 10h0.01" strokeWidth={7} strokeLinecap="round" />
      )}
      {band && <Key text={`Your usual range, ${band.join(' to ')}`} strokeWidth={16} strokeOpacity={0.15} />}
      {drawnLimits.length > 0 && (
        <Key
          text={`Your ${drawnLimits.length > 1 ? 'limits' : 'limit'}, ${listed(drawnLimits)}`}
          tone="alarm"
          strokeDasharray="5 4"
        />
      )}
      <Hint>{notes.filter(Boolean).join(' ')}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { flexShrink: 0 },
  legend: { gap: SPACE.tight },
});
