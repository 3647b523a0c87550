import { memo } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { formatValue } from '../rules/parameters';
import { RADIUS } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Text, { useTypeStyle } from './Text';
import Touchable from './Touchable';

// One reading can change five cards. To keep that fast, a card has only three texts, and its alarm icon is a character.
const ALARM = { low: { word: 'Low', icon: '▼' }, high: { word: 'High', icon: '▲' } };

/** It has no colour of its own, so it follows its heading's without rendering again. */
const Unit = memo(function Unit({ unit }) {
  return <NativeText allowFontScaling={false} style={useTypeStyle('barCaption')}>{` ${unit}`}</NativeText>;
});

const Heading = memo(function Heading({ label, unit, tone }) {
  return (
    <Text variant="label" bold center tone={tone}>
      {label}
      <Unit unit={unit} />
    </Text>
  );
});

const Status = memo(function Status({ text, hint, variant, lines, ...look }) {
  const minHeight = useTypeStyle(variant).lineHeight * lines;
  return (
    <Text variant={variant} center style={{ minHeight }} {...look}>
      {text}
      {hint && '\n'}
      {hint && (
        <Text variant="caption" bold tone="accent">
          {hint}
        </Text>
      )}
    </Text>
  );
});

/** One live value. It always has room for `statusLines`, so that its size does not depend on what it shows. */
function ValueCard({ parameter, units, value, isDim, alarmSide, hint, variant, zoom = 1, statusLines, onPress }) {
  const colors = useColors();
  const digits = useTypeStyle(variant);
  const alarm = ALARM[alarmSide];
  const tone = (normal) => (alarm ? 'onFill' : normal);
  const Face = onPress ? Touchable : View;
  const calm = isDim ? 'low confidence' : parameter.shortName;
  // It begins with the words on the card, in their order, so that voice control can name it.
  const spoken = [
    `${parameter.label} ${parameter.units[units]}`,
    value !== null && formatValue(parameter, value),
    alarm ? `${alarm.word} alarm` : calm,
    hint,
    value === null && 'no value',
  ];

  return (
    <Face
      accessible
      testID={`card-${parameter.key}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      {...(onPress ? { onPress: () => onPress(parameter) } : { role: 'img' })}
      style={[styles.card, alarm && { backgroundColor: colors.alarm }]}
    >
      <Heading label={parameter.label} unit={parameter.units[units]} tone={tone('value')} />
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
      <Status
        text={alarm ? `${alarm.icon} ${alarm.word}` : calm}
        hint={hint}
        variant={variant === 'hero' ? 'label' : 'caption'}
        lines={statusLines}
        bold={Boolean(alarm)}
        tone={tone('label')}
      />
    </Face>
  );
}

export default memo(ValueCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: 6, borderRadius: RADIUS.button },
});
