import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/Field';
import Text from '../../components/Text';
import { useCardWidth } from '../../components/useCardWidth';
import { nightMeasures } from '../../rules/limits/timeBelow';
import { PARAMETERS, formatAverage, withUnit } from '../../rules/parameters';
import { MEASURE, formatMeasure } from '../../rules/trends/measures';
import { describeRemark } from '../../rules/trends/usualRange';
import { useLimits, useUnits } from '../hooks/selections';
import Figure, { FigureRow } from './Figure';
import Usual from './Usual';

export const LEADING = { spo2: 'SpO2', pr: 'Pulse' };

// What two large figures take: so much for each character of a number, and so much for their units and the gap.
const LARGE = { character: 27, rest: 64 };

/** SpO2 and pulse, each on the band of what is usual, and as large as there is room for. */
function LeadingAverages({ session: { summary }, usual }) {
  const units = useUnits();
  const numbers = Object.keys(LEADING).map((key) => formatAverage(MEASURE[key], summary[key]?.avg));
  const fitsLarge = numbers.join('').length * LARGE.character + LARGE.rest <= useCardWidth();
  return (
    <FigureRow>
      {Object.entries(LEADING).map(([key, label], place) => (
        <Figure
          key={key}
          testID={`usual-${key}`}
          label={label}
          value={summary[key] ? withUnit(numbers[place], MEASURE[key], units) : numbers[place]}
          variant={fitsLarge ? 'result' : 'tile'}
          style={styles.share}
        >
          <Usual measureKey={key} usual={usual} />
        </Figure>
      ))}
    </FigureRow>
  );
}

/** Time below, times below and the lowest value, each beside what is usual. */
function NightFigures({ session, usual }) {
  const units = useUnits();
  const limits = useLimits(session.profileId);
  const values = nightMeasures(session, limits);
  const labels = { timeBelow: `Below ${limits.spo2?.low}%`, timesBelow: 'Times', lowest: 'Lowest' };
  return (
    <FigureRow>
      {Object.keys(labels)
        .filter((key) => values[key] !== null)
        .map((key) => (
          <Figure
            key={key}
            testID={`usual-${key}`}
            label={labels[key]}
            value={formatMeasure(MEASURE[key], values[key], units)}
            style={styles.share}
          >
            <Usual measureKey={key} usual={usual} isNight />
          </Figure>
        ))}
    </FigureRow>
  );
}

function SmallAverages({ session: { summary }, parameters }) {
  const units = useUnits();
  return (
    <FigureRow style={styles.small}>
      {parameters.map(({ key, label }) => (
        <Text key={key} testID={`usual-${key}`} variant="label" tone="label">
          {`${LEADING[key] ?? label} `}
          <Text variant="label" bold>
            {formatMeasure(MEASURE[key], summary[key].avg, units)}
          </Text>
        </Text>
      ))}
    </FigureRow>
  );
}

/**
 * The main figures of a session that is not a test. `comparison` is what `useUsual` gives for it. A night that stands
 * `overCharts` leaves its averages to them.
 */
export default function Headline({ session, comparison: { usual, note, error }, overCharts, style }) {
  const isNight = session.kind === 'night' && Boolean(session.summary.spo2);
  const isSmall = ({ key }) => (isNight ? !overCharts : !LEADING[key]);
  const small = PARAMETERS.filter((parameter) => session.summary[parameter.key] && isSmall(parameter));
  const remarks = Object.entries(usual)
    .filter(([, { remark }]) => remark)
    .map(([key, { remark }]) => `${describeRemark(MEASURE[key], remark)}.`);

  return (
    <View testID="session-headline" style={[styles.column, style]}>
      {isNight ? <NightFigures session={session} usual={usual} /> : <LeadingAverages session={session} usual={usual} />}
      {remarks.length > 0 && (
        <Text variant="label" bold>
          {remarks.join(' ')}
        </Text>
      )}
      {small.length > 0 && <SmallAverages session={session} parameters={small} />}
      {note && !isNight && (
        <Text variant="caption" tone="label">
          {`${note}.`}
        </Text>
      )}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  share: { flexGrow: 1 },
  small: { justifyContent: 'flex-start', columnGap: 12, rowGap: 2 },
});
