import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/Field';
import Text from '../../components/Text';
import { MEASURE, formatMeasure } from '../../rules/measures';
import { PARAMETERS } from '../../rules/parameters';
import { nightMeasures } from '../../rules/timeBelow';
import { describeRemark } from '../../rules/usualRange';
import { useTextScale } from '../../theme/useTextScale';
import { useLimits, useUnits } from '../hooks/selections';
import { useUsual } from '../usual/useUsual';
import UsualBand from '../usual/UsualBand';
import Figure, { FigureRow } from './Figure';

const LEADING = { spo2: 'SpO2', pr: 'Pulse' };

/** SpO2 and pulse, each on the band of what is usual. */
function LeadingAverages({ session: { summary }, usual }) {
  const units = useUnits();
  const share = { flexGrow: 1, flexBasis: 110 * useTextScale() };
  return (
    <FigureRow>
      {Object.entries(LEADING).map(([key, label]) => (
        <Figure
          key={key}
          testID={`usual-${key}`}
          label={label}
          value={summary[key] ? formatMeasure(MEASURE[key], summary[key].avg, units) : '--'}
          style={share}
        >
          {usual[key] && <UsualBand measure={MEASURE[key]} {...usual[key]} />}
        </Figure>
      ))}
    </FigureRow>
  );
}

/** Time below, times below and the lowest value, each over its median of the earlier nights. */
function NightFigures({ session, usual }) {
  const units = useUnits();
  const limits = useLimits(session.profileId);
  const values = nightMeasures(session, limits);
  const labels = { timeBelow: `Below ${limits.spo2?.low}%`, timesBelow: 'Times', lowest: 'Lowest' };
  const inWords = (key, value) => formatMeasure(MEASURE[key], value, units);
  return (
    <FigureRow>
      {Object.keys(labels)
        .filter((key) => values[key] !== null)
        .map((key) => (
          <Figure key={key} testID={`usual-${key}`} label={labels[key]} value={inWords(key, values[key])}>
            {Number.isFinite(usual[key]?.median) && (
              <Text variant="caption" tone="label">{`Usually ${inWords(key, usual[key].median)}`}</Text>
            )}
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

/** What a session that is not a test came to, beside what is usual for its profile and kind. */
export default function Headline({ session }) {
  const { usual, note, error } = useUsual(session);
  const isNight = session.kind === 'night' && Boolean(session.summary.spo2);
  const small = PARAMETERS.filter(({ key }) => session.summary[key] && (isNight || !LEADING[key]));
  const remarks = Object.entries(usual)
    .filter(([, { remark }]) => remark)
    .map(([key, { remark }]) => `${describeRemark(MEASURE[key], remark)}.`);

  return (
    <View testID="session-headline" style={styles.column}>
      {isNight ? <NightFigures session={session} usual={usual} /> : <LeadingAverages session={session} usual={usual} />}
      {small.length > 0 && <SmallAverages session={session} parameters={small} />}
      {remarks.length > 0 && (
        <Text variant="label" bold>
          {remarks.join(' ')}
        </Text>
      )}
      {note && (
        <Text variant="caption" tone="label">
          {note}
        </Text>
      )}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 6 },
  small: { justifyContent: 'flex-start', columnGap: 12, rowGap: 2 },
});
