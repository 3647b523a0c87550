import { useForm, useWatch } from 'react-hook-form';
import Button from '../components/Button';
import Card from '../components/Card';
import { useConfirm } from '../components/Dialog';
import Field, { FieldError } from '../components/Field';
import Page from '../components/Page';
import Toggle from '../components/Toggle';
import { explainUnsaved } from '../rules/errors';
import { takenNameProblem } from '../rules/profileNames';
import { birthYearProblem, nameProblem, parseBirthYear } from '../rules/typedInput';
import { findProfile } from '../state/profiles';
import { useActions, useCommands, useSelect } from '../state/storesContext';
import HealthAccessHint, { useHealthAccess } from './health/HealthAccessHint';
import { useLeaveGuard } from './hooks/useLeaveGuard';

export default function ProfileEditScreen({ route }) {
  const { id } = route.params;
  const confirm = useConfirm();
  const access = useHealthAccess();
  const { storeName, requestAccess } = useActions('healthSync');
  const { updateProfile } = useCommands();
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
    const shared = profiles[0].id !== id || profiles.some((other) => other.id !== id && other.healthSync);
    const question = {
      title: 'Sync a second person?',
      text: `${storeName} belongs to this phone’s owner. The two people’s readings will mix there.`,
      yes: 'Turn on',
      kind: 'primary',
    };
    if (on && shared && !(await confirm(question))) return;
    setValue('healthSync', on, { shouldDirty: true });
    if (on) await requestAccess();
  }

  const save = handleSubmit(async (values) => {
    const fields = { ...values, birthYear: parseBirthYear(values.birthYear) };
    try {
      await (id ? updateProfile(id, fields) : add(fields));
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
