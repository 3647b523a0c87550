import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Card, { Divider } from '../../components/Card';
import { FieldError } from '../../components/Field';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { hasLine } from '../../rules/charts/thinning';
import { PARAMETERS, formatAverage, formatValue } from '../../rules/parameters';
import { describeTimeOutside } from '../../rules/stretches';
import { useActions } from '../../state/storesContext';
import { RADIUS } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';
import { useTextScale } from '../../theme/useTextScale';
import { useUnits } from '../hooks/selections';
import { useUsualWords } from '../usual/useUsualWords';
import { formatShare } from './SessionSummary';

// At the usual text size a name and three figures only just fit a small phone.
const useIsStacked = () => useTextScale() > 1;

function Figure({ name, value, parameter, onPress }) {
  const { inset } = useColors();
  const style = [styles.figure, !useIsStacked() && styles.evenShare];
  const content = (
    <>
      <Text variant="barCaption" tone={onPress ? 'value' : 'label'} center>
        {name}
      </Text>
      <Text variant="section" bold center>
        {value}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${name} ${value}: show on the ${parameter.label} chart`}
      style={[style, { backgroundColor: inset }]}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const FigureRow = memo(function FigureRow({ parameter, figures, onExtreme }) {
  const isStacked = useIsStacked();
  const extreme = (name, figure) => (
    <Figure
      name={name}
      value={formatValue(parameter, figures[figure])}
      parameter={parameter}
      onPress={onExtreme && (() => onExtreme(parameter.key, figure))}
    />
  );
  return (
    <Row style={styles.line}>
      <View style={isStacked ? styles.nameAbove : styles.name}>
        <Text bold heading={2}>
          {parameter.label}
        </Text>
        <Text variant="caption" tone="label">
          {parameter.units[useUnits()]}
        </Text>
      </View>
      {figures && extreme('Min', 'min')}
      {figures && <Figure name="Average" value={formatAverage(parameter, figures.avg)} />}
      {figures && extreme('Max', 'max')}
    </Row>
  );
});

const Remark = memo(function Remark({ text }) {
  return (
    <Text variant="caption" tone="label">
      {text}
    </Text>
  );
});

/** Each parameter's figures. The stretches add to them once they are read. */
export default function FiguresCard({ session, overview, limits, stretches, onExtreme }) {
  const usual = useUsualWords(session);
  const hasRrpOrPvi = useActions('sensor').reportsRrpOrPvi(session.deviceId);
  const isDrawn = (parameter) => overview && hasLine(overview, parameter);
  const parameters = PARAMETERS.filter(
    (one) => !one.confidence || hasRrpOrPvi || session.summary[one.key] || isDrawn(one),
  );

  function remarksOn(parameter) {
    const { key } = parameter;
    const figures = session.summary[key];
    if (!figures)
      return [
        `No average: ${isDrawn(parameter) ? 'every value had low confidence' : 'the sensor gave no usable value'}`,
      ];
    return [
      usual.remarkOn(parameter),
      parameter.confidence && `High confidence for ${formatShare(figures.count, session.sampleCount)} of the session`,
      stretches?.[key] && `Outside your limits: ${describeTimeOutside(parameter, stretches[key], limits[key])}`,
    ].filter(Boolean);
  }

  return (
    <Card testID="session-figures">
      {parameters.map((parameter, place) => (
        <Fragment key={parameter.key}>
          {place > 0 && <Divider />}
          <View testID={`series-${parameter.key}`}>
            <FigureRow parameter={parameter} figures={session.summary[parameter.key]} onExtreme={onExtreme} />
            {remarksOn(parameter).map((remark) => (
              <Remark key={remark} text={`${remark}.`} />
            ))}
          </View>
        </Fragment>
      ))}
      {usual.footnote && <Remark text={usual.footnote} />}
      <FieldError message={usual.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexWrap: 'wrap', columnGap: 4, rowGap: 4, marginBottom: 4 },
  name: { width: 52 },
  nameAbove: { width: '100%', flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  figure: { flexGrow: 1, paddingVertical: 2, borderRadius: RADIUS.button },
  evenShare: { flexBasis: 0 },
});
