import { useForm } from 'react-hook-form';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Field, { FieldError } from '../../components/Field';
import Text from '../../components/Text';
import { explainUnsaved } from '../../rules/errors';
import { nameProblem } from '../../rules/text/typedInput';
import { useActions } from '../../state/storesContext';

export default function NameStep({ healthSync, onDone }) {
  const { add } = useActions('profiles');
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { name: '' } });

  const finish = handleSubmit(async ({ name }) => {
    try {
      await add({ name, healthSync });
      onDone();
    } catch (error) {
      setError('root', { message: explainUnsaved(error) });
    }
  });

  return (
    <Card>
      <Text tone="label">Readings are kept under a name. Others who use this phone can have their own profile.</Text>
      <Field
        control={control}
        name="name"
        label="Name"
        problem={nameProblem}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => !formState.isSubmitting && finish()}
      />
      <FieldError message={formState.errors.root?.message} />
      <Button title="Create profile" disabled={formState.isSubmitting} onPress={finish} />
    </Card>
  );
}
