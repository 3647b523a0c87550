import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useConfirm } from '../../components/Dialog';
import { explainUnsaved } from '../../rules/errors';
import { SIDES, defaultThreshold, stepThreshold } from '../../rules/limits/thresholds';
import { readTypedLimits } from '../../rules/limits/typedLimits';
import { PARAMETERS, formatValue, mapParameters } from '../../rules/parameters';
import { thresholdsOf } from '../../state/limits/thresholds';
import { useActions, useSelect, useStores } from '../../state/storesContext';
import { useInView } from '../hooks/useInView';
import { useLeaveGuard } from '../hooks/useLeaveGuard';

const toText = (parameter, { low, high }) => ({ low: formatValue(parameter, low), high: formatValue(parameter, high) });

/**
 * The text of a profile's ten limits. Every change goes through `commit`, which stores what is valid and leaves the
 * rest as typed, with a message. Leaving a field, the screen or the app commits.
 */
export function useLimitsForm(profileId) {
  const confirm = useConfirm();
  const inView = useInView();
  const { thresholds } = useStores();
  const { warn } = useActions('notices');
  // Read afresh, because a held stepper goes on calling the functions of the render in which it was pressed.
  const stored = ({ key }) => thresholdsOf(thresholds.getState(), profileId)[key];
  const { control, getValues, getFieldState, setValue, resetField, setError, clearErrors, formState } = useForm({
    defaultValues: mapParameters((parameter) => toText(parameter, stored(parameter))),
  });

  const read = (parameter) => readTypedLimits(parameter, stored(parameter), getValues(parameter.key));

  const show = (parameter, side, pair) =>
    resetField(`${parameter.key}.${side}`, { defaultValue: formatValue(parameter, pair[side]) });

  /** Gives a sentence for each thing that was not stored. */
  async function commit(parameter, change) {
    const { key, label } = parameter;
    const { pair, problems } = read(parameter);
    const taken = SIDES.filter((side) => !problems[side]);
    const causes = Object.values(problems);
    const isChanged = change || taken.some((side) => getFieldState(`${key}.${side}`).isDirty);

    for (const side of taken) show(parameter, side, pair);
    for (const [side, message] of Object.entries(problems)) setError(`${key}.${side}`, { message });
    if (isChanged) {
      try {
        await thresholds.getState().save(profileId, key, { ...pair, ...change });
        clearErrors(`root.${key}`);
      } catch (error) {
        for (const side of taken) show(parameter, side, stored(parameter));
        setError(`root.${key}`, { message: explainUnsaved(error) });
        causes.push(explainUnsaved(error));
      }
    }
    return causes.map((cause) => `${label}: ${cause}`);
  }

  const commitAll = async () => (await Promise.all(PARAMETERS.map((parameter) => commit(parameter)))).flat().join('\n');

  function enter(parameter, sides, pair) {
    for (const side of sides)
      setValue(`${parameter.key}.${side}`, formatValue(parameter, pair[side]), { shouldDirty: true });
    commit(parameter);
  }

  // Neither going back nor going away blurs a field.
  const leftView = useEffectEvent(() => commitAll().then((causes) => causes && warn('A limit is not saved', causes)));
  useEffect(() => void (inView || leftView()), [inView]);
  useLeaveGuard(formState.isDirty, async () => {
    const text = await commitAll();
    return !text || confirm({ title: 'Leave without this limit?', text, yes: 'Leave', no: 'Stay' });
  });

  return {
    thresholds: useSelect('thresholds', (state) => thresholdsOf(state, profileId)),
    control,
    errors: formState.errors,
    commit,
    reset: (parameter) => enter(parameter, SIDES, defaultThreshold(parameter)),

    /** Gives whether it could. */
    step(parameter, side, direction) {
      const next = stepThreshold(parameter, read(parameter).pair, side, direction);
      if (next) enter(parameter, [side], next);
      return next !== null;
    },
  };
}
