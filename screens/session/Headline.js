import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/Field';
import Text, { Caption, Hint } from '../../components/Text';
import { useCardWidth } from '../../components/useCardWidth';
import { PARAMETERS, formatAverage, withUnit } from '../../rules/parameters';
import { formatDuration } from '../../rules/text/time';
import { MEASURE, formatMeasure, nameOf } from '../../rules/trends/measures';
import { describeRemark } from '../../rules/trends/usualRange';
import { useLimits, useUnits } from '../hooks/selections';
import NightFigures from '../trends/NightFigures';
import Figure, { FigureRow } from './Figure';
import Usual from './Usual';

export const LEADING = { spo2: MEASURE.spo2, pr: MEASURE.pr };

// What two large figures take: so much for each character of a number, and so much for their units and the gap.
const LARGE = { character: 27, rest: 64 };

/** SpO2 and pulse, each on the band of what is usual, and as large as there is room for. */
function LeadingAverages({ session: { summary }, usual, marks }) {
  const units = useUnits();
  const numbers = Object.keys(LEADING).map((key) => formatAverage(MEASURE[key], summary[key]?.avg));
  const fitsLarge = numbers.join('').length * LARGE.character + LARGE.rest <= useCardWidth();
  return (
    <FigureRow>
      {Object.entries(LEADING).map(([key, { label }], place) => (
        <Figure
          key={key}
          testID={`usual-${key}`}
          label={label}
          mark={marks[key]}
          value={summary[key] ? withUnit(numbers[place], MEASURE[key], units) : numbers[place]}
          variant={fitsLarge ? 'result' : 'tile'}
          style={styles.share}
        >
          <Usual measureKey={key} usual={usual} inline={false} />
        </Figure>
      ))}
    </FigureRow>
  );
}

/** A whole night's time below, times below and lowest value, each beside what is usual. */
function WholeNight({ night, usual }) {
  const units = useUnits();
  const limits = useLimits(night.profileId);
  const figures = [MEASURE.timeBelow, MEASURE.timesBelow, MEASURE.lowest].flatMap((measure) => {
    const value = measure.valueIn(night, limits);
    if (value === null) return [];
    const label = measure === MEASURE.timeBelow ? nameOf(measure, limits) : measure.label;
    return { key: measure.key, label, text: formatMeasure(measure, value, units) };
  });
  return (
    <>
      {night.parts?.length > 1 && (
        <Text variant="label" bold>
          {`The whole night: ${formatDuration(night.seconds)}, in ${night.parts.length} parts`}
        </Text>
      )}
      <NightFigures figures={figures} limits={limits} usual={usual} />
    </>
  );
}

function SmallAverages({ session: { summary }, parameters, marks }) {
  const units = useUnits();
  return (
    <FigureRow style={styles.small}>
      {parameters.map(({ key, label }) => (
        <Hint key={key} testID={`usual-${key}`}>
          {`${label} `}
          <Text variant="label" bold tone={marks[key] && 'alarm'}>
            {`${formatMeasure(MEASURE[key], summary[key].avg, units)} ${marks[key] ?? ''}`.trim()}
          </Text>
        </Hint>
      ))}
    </FigureRow>
  );
}

/**
 * The main figures of a session that is not a test. `comparison` is what `useUsual` gives for it. A night that stands
 * `overCharts` leaves its averages to them. `marks` has a word for each average that is outside a limit.
 */
export default function Headline({ session: part, comparison, marks = {}, overCharts, style }) {
  const { usual, night, note, error } = comparison;
  const session = night ?? part;
  const isNight = session.kind === 'night' && Boolean(session.summary.spo2);
  const isSmall = ({ key }) => (isNight ? !overCharts : !LEADING[key]);
  const small = PARAMETERS.filter((parameter) => session.summary[parameter.key] && isSmall(parameter));
  const remarks = Object.entries(usual)
    .filter(([, { remark }]) => remark)
    .map(([key, { remark }]) => `${describeRemark(MEASURE[key], remark)}.`);

  return (
    <View testID="session-headline" style={[styles.column, style]}>
      {isNight ? (
        <WholeNight night={session} usual={usual} />
      ) : (
        <LeadingAverages session={session} usual={usual} marks={marks} />
      )}
      {remarks.length > 0 && (
        <Text variant="label" bold>
          {remarks.join(' ')}
        </Text>
      )}
      {small.length > 0 && <SmallAverages session={session} parameters={small} marks={marks} />}
      {note && !isNight && <Caption>{`${note}.`}</Caption>}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  share: { flexGrow: 1 },
  small: { justifyContent: 'flex-start', columnGap: 12, rowGap: 2 },
});
