import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { FieldError, Input } from '../../components/Field';
import RepeatButton from '../../components/RepeatButton';
import Row from '../../components/Row';
import Text, { Hint } from '../../components/Text';
import Toggle from '../../components/Toggle';
import { SIDES, stepThreshold } from '../../rules/limits/thresholds';
import { formatValue } from '../../rules/parameters';
import { capitalised } from '../../rules/text/wording';

/** One parameter's card. `form` comes from `useLimitsForm`. */
export default function ThresholdForm({ form, parameter, units }) {
  const { key, label, name } = parameter;
  const threshold = form.thresholds[key];
  const errors = form.errors[key] ?? {};
  const defaults = parameter.defaults.map((value) => formatValue(parameter, value));

  const stepper = (side, direction) => (
    <RepeatButton
      icon={direction > 0 ? 'add' : 'remove'}
      label={`${direction > 0 ? 'Raise' : 'Lower'} ${label} ${side} limit`}
      disabled={!stepThreshold(parameter, threshold, side, direction)}
      onStep={() => form.step(parameter, side, direction)}
    />
  );

  return (
    <Card testID={`threshold-${key}`}>
      <Toggle
        label={`${label} alarm`}
        hint={name === label ? parameter.units[units] : `${name}, ${parameter.units[units]}`}
        value={threshold.enabled}
        onChange={(enabled) => form.commit(parameter, { enabled })}
      />
      {SIDES.map((side) => (
        <View key={side} style={styles.side}>
          <Row spread>
            <Text>{capitalised(side)}</Text>
            <Row style={styles.stepper}>
              {stepper(side, -1)}
              <Controller
                control={form.control}
                name={`${key}.${side}`}
                render={({ field }) => (
                  <Input
                    label={`${label} ${side} limit`}
                    inputMode="decimal"
                    returnKeyType="done"
                    selectTextOnFocus
                    invalid={Boolean(errors[side])}
                    value={field.value}
                    onChangeText={field.onChange}
                    onBlur={() => form.commit(parameter)}
                    style={styles.input}
                  />
                )}
              />
              {stepper(side, 1)}
            </Row>
          </Row>
          <FieldError message={errors[side]?.message} />
        </View>
      ))}
      <FieldError message={form.errors.root?.[key]?.message} />
      <Row spread>
        <Hint>{`Default ${defaults.join(' to ')}`}</Hint>
        <Button kind="quiet" title="Reset" aria-label={`Reset ${label}`} onPress={() => form.reset(parameter)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  side: { gap: 6 },
  stepper: { width: 200, columnGap: 6 },
  input: { flex: 1, minWidth: 0, paddingHorizontal: 2, textAlign: 'center' },
});
