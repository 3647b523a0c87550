import { StyleSheet, View } from 'react-native';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatAverage, formatValue } from '../../rules/parameters';
import { RADIUS, TOUCH } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';

function Figure({ name, value, parameter, isMain, onPress }) {
  const button = { 'aria-label': `${name} ${value}: show on the ${parameter.label} chart`, onPress };
  const fill = { backgroundColor: useColors().inset };
  const Holder = onPress ? Touchable : View;
  return (
    <Holder accessible style={[styles.figure, isMain && styles.main, onPress && fill]} {...(onPress && button)}>
      <Text variant="barCaption" tone={onPress ? 'value' : 'label'} center>
        {name}
      </Text>
      <Text variant={isMain ? 'section' : 'bar'} center>
        {value}
      </Text>
    </Holder>
  );
}

/** A parameter's name and `figures`. With `onExtreme`, its minimum and maximum lead to their moments. */
export default function ChartHeading({ parameter, figures, onExtreme }) {
  const extreme = (name, figure) => (
    <Figure
      name={name}
      value={formatValue(parameter, figures[figure])}
      parameter={parameter}
      onPress={onExtreme && (() => onExtreme(figure))}
    />
  );
  return (
    <Row spread>
      <Text variant="section" heading={2}>
        {parameter.label}
      </Text>
      {figures && (
        <Row style={styles.figures}>
          {extreme('Min', 'min')}
          <Figure name="Average" value={formatAverage(parameter, figures.avg)} parameter={parameter} isMain />
          {extreme('Max', 'max')}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: 4 },
  figure: {
    minWidth: 50,
    minHeight: TOUCH,
    paddingHorizontal: 4,
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  main: { minWidth: 70 },
});
