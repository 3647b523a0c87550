import { useForm, useWatch } from 'react-hook-form';
import Button from '../components/Button';
import Card from '../components/Card';
import { useConfirm } from '../components/Dialog';
import Field, { FieldError } from '../components/Field';
import Page from '../components/Page';
import Toggle from '../components/Toggle';
import { explainUnsaved } from '../rules/errors';
import { takenNameProblem } from '../rules/profiles/profileNames';
import { birthYearProblem, nameProblem, parseBirthYear } from '../rules/text/typedInput';
import { findProfile } from '../state/profiles/profiles';
import { useActions, useCommands, useSelect } from '../state/storesContext';
import HealthAccessHint from './health/HealthAccessHint';
import { useHealthAccess } from './health/useHealthAccess';
import { useAttempt } from './hooks/useAttempt';
import { useLeaveGuard } from './hooks/useLeaveGuard';
import { useSyncQuestion } from './profiles/useSyncQuestion';

export default function ProfileEditScreen({ route }) {
  const { id, activate } = route.params;
  const confirm = useConfirm();
  const attempt = useAttempt();
  const maySync = useSyncQuestion();
  const access = useHealthAccess();
  const { storeName, requestAccess } = useActions('healthSync');
  const { updateProfile, switchProfile } = useCommands();
  const { profiles, add, thisYear } = useSelect('profiles', (state) => state);
  const { name = '', birthYear, healthSync = false } = findProfile({ profiles }, id) ?? {};
  const { control, handleSubmit, setValue, setError, formState } = useForm({
    defaultValues: { name, birthYear: String(birthYear ?? ''), healthSync },
  });
  const syncs = useWatch({ control, name: 'healthSync' });

  const leave = useLeaveGuard(formState.isDirty, () =>
    confirm({ title: 'Leave without saving?', text: 'Your changes will be lost.', yes: 'Leave', no: 'Stay' }),
  );

  async function setSync(on) {
    if (on && !(await maySync(id))) return;
    setValue('healthSync', on, { shouldDirty: true });
    if (on) await requestAccess();
  }

  async function addProfile(fields) {
    const added = await add(fields);
    if (activate) await attempt('Could not switch', () => switchProfile(added));
  }

  const save = handleSubmit(async (values) => {
    const fields = { ...values, birthYear: parseBirthYear(values.birthYear) };
    try {
      if (id) await updateProfile(id, fields);
      else await addProfile(fields);
      leave();
    } catch (error) {
      setError('root', { message: explainUnsaved(error) });
    }
  });

  return (
    <Page>
      <Card>
        <Field
          control={control}
          name="name"
          label="Name"
          problem={(text) => nameProblem(text) ?? takenNameProblem(text, profiles, id)}
          autoCapitalize="words"
        />
        <Field
          control={control}
          name="birthYear"
          label="Birth year (optional)"
          inputMode="numeric"
          problem={(text) => birthYearProblem(parseBirthYear(text), thisYear())}
        />
        <Toggle label={`Sync to ${storeName}`} hint="Sessions saved from now on" value={syncs} onChange={setSync} />
        {syncs && <HealthAccessHint access={access} />}
        <FieldError message={formState.errors.root?.message} />
      </Card>
      <Button title="Save" onPress={save} />
    </Page>
  );
}
