import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatValue } from '../rules/parameters';
import { RADIUS } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Icon from './Icon';
import Text, { useTypeStyle } from './Text';
import Touchable from './Touchable';

const ALARM = { low: { word: 'Low', icon: 'arrow-down-circle' }, high: { word: 'High', icon: 'arrow-up-circle' } };

function spokenLabel({ parameter, value, isDim, alarmSide, hint }) {
  return [
    `${parameter.label}, ${parameter.name}`,
    value === null ? 'no value' : `${formatValue(parameter, value)} ${parameter.units.spoken}`,
    isDim && 'low confidence',
    alarmSide && `${ALARM[alarmSide].word} alarm`,
    hint,
  ]
    .filter(Boolean)
    .join(', ');
}

/** One live value. It always has room for `statusLines`, so that its size does not depend on what it shows. */
function ValueCard(props) {
  const { parameter, units, value, isDim, alarmSide, hint, variant, statusLines, onPress } = props;
  const colors = useColors();
  const statusVariant = variant === 'hero' ? 'label' : 'caption';
  const { lineHeight } = useTypeStyle(statusVariant);
  const tone = (normal) => (alarmSide ? 'onFill' : normal);
  const Face = onPress ? Touchable : View;

  return (
    <Face
      accessible
      testID={`card-${parameter.key}`}
      aria-label={spokenLabel(props)}
      {...(onPress ? { onPress: () => onPress(parameter) } : { role: 'img' })}
      style={[styles.card, alarmSide && { backgroundColor: colors.alarm }]}
    >
      <Text variant="label" bold center tone={tone('value')}>
        {parameter.label}
        <Text variant="caption" tone={tone('label')}>{` ${parameter.units[units]}`}</Text>
      </Text>
      <Text testID={`value-${parameter.key}`} variant={variant} digits center tone={tone(isDim ? 'dim' : 'value')}>
        {formatValue(parameter, value)}
      </Text>
      <View style={{ minHeight: lineHeight * statusLines }}>
        <View style={styles.status}>
          {alarmSide && <Icon name={ALARM[alarmSide].icon} size={lineHeight - 2} tone="onFill" />}
          <Text variant={statusVariant} bold={Boolean(alarmSide)} center tone={tone('label')}>
            {ALARM[alarmSide]?.word ?? (isDim ? 'low confidence' : parameter.shortName)}
          </Text>
        </View>
        {hint && (
          <Text variant="caption" bold center tone="accent">
            {hint}
          </Text>
        )}
      </View>
    </Face>
  );
}

export default memo(ValueCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: 6, borderRadius: RADIUS.button },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 3 },
});
