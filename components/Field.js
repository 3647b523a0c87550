import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { RADIUS, TOUCH } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Text, { useTypeStyle } from './Text';
import { useSpoken } from './useSpoken';

export function Input({ label, invalid, style, ...props }) {
  const colors = useColors();
  const { fontFamily, fontSize } = useTypeStyle('body');
  const paint = {
    color: colors.value,
    backgroundColor: colors.solidCard,
    borderColor: invalid ? colors.alarm : colors.dim,
  };
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      placeholderTextColor={colors.label}
      style={[styles.input, paint, { fontFamily, fontSize }, style]}
      {...props}
    />
  );
}

export function FieldError({ message }) {
  useSpoken(message);
  if (!message) return null;
  return (
    <Text variant="label" tone="alarm">
      {message}
    </Text>
  );
}

/** A labelled react-hook-form field. `problem(text)` gives its error message, or null. */
export default function Field({ control, name, label, problem, ...props }) {
  const { field, fieldState } = useController({ control, name, rules: { validate: (text) => problem(text) ?? true } });
  const { ref, value, onChange, onBlur } = field;
  return (
    <View style={styles.field}>
      <Text variant="label" bold>
        {label}
      </Text>
      <Input
        ref={ref}
        label={label}
        invalid={fieldState.invalid}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        {...props}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: TOUCH + 4,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
});
