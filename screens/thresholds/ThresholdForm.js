import { useEffect, useEffectEvent, useRef } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { FieldError, Input } from '../../components/Field';
import RepeatButton from '../../components/RepeatButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Toggle from '../../components/Toggle';
import { explainUnsaved } from '../../rules/errors';
import { formatValue } from '../../rules/parameters';
import { defaultThreshold, stepThreshold, thresholdProblem } from '../../rules/thresholds';
import { parseNumber } from '../../rules/typedInput';

const SIDES = { low: 'Low', high: 'High' };

const parse = (values) => ({ ...values, low: parseNumber(values.low), high: parseNumber(values.high) });

/** One parameter's limits. Each valid change goes to `onSave` at once; a typed one when the field is left. */
export default function ThresholdForm({ parameter, threshold, units, onSave }) {
  const { label } = parameter;
  const toText = ({ low, high, enabled }) => ({
    low: formatValue(parameter, low),
    high: formatValue(parameter, high),
    enabled,
  });

  function resolver(values) {
    const problem = thresholdProblem(parameter, parse(values));
    return problem ? { values: {}, errors: { [problem.side]: problem } } : { values: parse(values), errors: {} };
  }

  const { control, handleSubmit, getValues, reset, setError, formState } = useForm({
    defaultValues: toText(threshold),
    resolver,
    reValidateMode: 'onSubmit',
    shouldFocusError: false,
  });
  const { errors, isDirty } = formState;

  // A held stepper goes on calling the functions of the render in which it was pressed.
  const stored = useRef(threshold);
  useEffect(() => {
    stored.current = threshold;
  }, [threshold]);

  async function apply(next) {
    reset(toText(next));
    try {
      await onSave(next);
    } catch (error) {
      reset(toText(stored.current));
      setError('root', { message: explainUnsaved(error) });
    }
  }

  const commit = () => handleSubmit((typed) => isDirty && apply(typed))();

  /** What is typed if that is valid, otherwise what is stored. */
  function current() {
    const typed = parse(getValues());
    return thresholdProblem(parameter, typed) ? threshold : typed;
  }

  function step(side, direction) {
    const next = stepThreshold(parameter, current(), side, direction);
    if (next) apply(next);
    return next !== null;
  }

  // Going back does not blur a field.
  const saveOnLeaving = useEffectEvent(() => isDirty && apply(current()));
  useEffect(() => () => saveOnLeaving(), []);

  const defaults = toText(defaultThreshold(parameter));
  const stepper = (side, direction) => (
    <RepeatButton
      icon={direction > 0 ? 'add' : 'remove'}
      label={`${direction > 0 ? 'Raise' : 'Lower'} ${label} ${side} limit`}
      disabled={!stepThreshold(parameter, threshold, side, direction)}
      onStep={() => step(side, direction)}
    />
  );

  return (
    <Card testID={`threshold-${parameter.key}`}>
      <Toggle
        label={`${label} alarm`}
        hint={`${parameter.name}, ${parameter.units[units]}`}
        value={threshold.enabled}
        onChange={(enabled) => apply({ ...current(), enabled })}
      />
      {Object.entries(SIDES).map(([side, name]) => (
        <View key={side} style={styles.side}>
          <Row spread>
            <Text>{name}</Text>
            <Row style={styles.stepper}>
              {stepper(side, -1)}
              <Controller
                control={control}
                name={side}
                render={({ field }) => (
                  <Input
                    label={`${label} ${side} limit`}
                    inputMode="decimal"
                    returnKeyType="done"
                    selectTextOnFocus
                    invalid={Boolean(errors[side])}
                    value={field.value}
                    onChangeText={field.onChange}
                    onBlur={commit}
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
      <FieldError message={errors.root?.message} />
      <Row spread>
        <Text variant="label" tone="label">{`Default ${defaults.low} to ${defaults.high}`}</Text>
        <Button
          kind="quiet"
          title="Reset"
          aria-label={`Reset ${label}`}
          onPress={() => apply(defaultThreshold(parameter))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  side: { gap: 6 },
  stepper: { width: 200, columnGap: 6 },
  input: { flex: 1, minWidth: 0, paddingHorizontal: 2, textAlign: 'center' },
});
