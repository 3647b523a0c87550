import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatValue } from '../rules/parameters';
import { RADIUS } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Icon from './Icon';
import Text, { useTypeStyle } from './Text';
import Touchable from './Touchable';

const ALARM = { low: { word: 'Low', icon: 'arrow-down-circle' }, high: { word: 'High', icon: 'arrow-up-circle' } };

const Heading = memo(function Heading({ label, unit, onAlarm }) {
  return (
    <Text variant="label" bold center tone={onAlarm ? 'onFill' : 'value'}>
      {label}
      <Text variant="caption" tone={onAlarm ? 'onFill' : 'label'}>{` ${unit}`}</Text>
    </Text>
  );
});

/** One live value. It always has room for `statusLines`, so that its size does not depend on what it shows. */
function ValueCard({ parameter, units, value, isDim, alarmSide, hint, variant, zoom = 1, statusLines, onPress }) {
  const colors = useColors();
  const statusVariant = variant === 'hero' ? 'label' : 'caption';
  const { lineHeight } = useTypeStyle(statusVariant);
  const digits = useTypeStyle(variant);
  const tone = (normal) => (alarmSide ? 'onFill' : normal);
  const Face = onPress ? Touchable : View;
  const status = ALARM[alarmSide]?.word ?? (isDim ? 'low confidence' : parameter.shortName);
  // It begins with the words on the card, in their order, so that voice control can name it.
  const spoken = [
    `${parameter.label} ${parameter.units[units]}`,
    value !== null && formatValue(parameter, value),
    alarmSide ? `${status} alarm` : status,
    hint,
    value === null && 'no value',
  ];

  return (
    <Face
      accessible
      testID={`card-${parameter.key}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      {...(onPress ? { onPress: () => onPress(parameter) } : { role: 'img' })}
      style={[styles.card, alarmSide && { backgroundColor: colors.alarm }]}
    >
      <Heading label={parameter.label} unit={parameter.units[units]} onAlarm={Boolean(alarmSide)} />
      <Text
        testID={`value-${parameter.key}`}
        variant={variant}
        digits={value !== null}
        center
        tone={tone(isDim ? 'dim' : 'value')}
        style={{ fontSize: digits.fontSize * zoom, lineHeight: digits.lineHeight * zoom }}
      >
        {formatValue(parameter, value)}
      </Text>
      <View style={{ minHeight: lineHeight * statusLines }}>
        <View style={styles.status}>
          {alarmSide && <Icon name={ALARM[alarmSide].icon} size={lineHeight - 2} tone="onFill" />}
          <Text variant={statusVariant} bold={Boolean(alarmSide)} center tone={tone('label')}>
            {status}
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
