import { useController, useForm } from 'react-hook-form';
import Button from '../components/Button';
import Card from '../components/Card';
import { useConfirm } from '../components/Dialog';
import Field, { FieldError } from '../components/Field';
import Page from '../components/Page';
import { explainUnsaved } from '../rules/errors';
import { takenNameProblem } from '../rules/profiles/profileNames';
import { birthYearProblem, nameProblem, parseBirthYear } from '../rules/text/typedInput';
import { findProfile } from '../state/profiles/profiles';
import { useActions, useCommands, useSelect } from '../state/storesContext';
import HealthAccessHint from './health/HealthAccessHint';
import SyncSwitch from './health/SyncSwitch';
import { useAttempt } from './hooks/useAttempt';
import { useLeaveGuard } from './hooks/useLeaveGuard';

export default function ProfileEditScreen({ route }) {
  const { id, activate } = route.params;
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { storeName } = useActions('healthSync');
  const { updateProfile, switchProfile } = useCommands();
  const { profiles, add, thisYear } = useSelect('profiles');
  const { name = '', birthYear, healthSync = false } = findProfile({ profiles }, id) ?? {};
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name, birthYear: String(birthYear ?? ''), healthSync },
  });
  const { value: syncs, onChange: setSync } = useController({ control, name: 'healthSync' }).field;

  const leave = useLeaveGuard(formState.isDirty, () =>
    confirm({ title: 'Leave without saving?', text: 'Your changes will be lost.', yes: 'Leave', no: 'Stay' }),
  );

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
        <SyncSwitch
          profileId={id}
          label={`Sync to ${storeName}`}
          hint="Sessions saved from now on"
          value={syncs}
          onChange={setSync}
        />
        {syncs && <HealthAccessHint />}
        <FieldError message={formState.errors.root?.message} />
      </Card>
      <Button title="Save" onPress={save} />
    </Page>
  );
}
