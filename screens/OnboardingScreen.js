import { useState } from 'react';
import { useForm } from 'react-hook-form';
import Button from '../components/Button';
import Card from '../components/Card';
import Field, { FieldError } from '../components/Field';
import Icon from '../components/Icon';
import Message from '../components/Message';
import Notice from '../components/Notice';
import Page from '../components/Page';
import PageTitle from '../components/PageTitle';
import Row from '../components/Row';
import Text from '../components/Text';
import { explainUnsaved } from '../rules/errors';
import { grantedParameters } from '../rules/healthSync';
import { nameProblem } from '../rules/typedInput';
import { useActions, useSelect } from '../state/storesContext';
import DemoButton from './demo/DemoButton';
import HealthAccessHint from './health/HealthAccessHint';
import { DISCLAIMER } from './info/infoText';

const STEPS = ['Welcome', 'Permissions', 'Your profile'];
const BLUETOOTH_ANSWERS = {
  on: 'Allowed',
  off: 'Bluetooth is off. Turn it on to pair.',
  denied: 'Not allowed. You can change that when you pair.',
  unsupported: 'This phone has no Bluetooth LE.',
};

function Answer({ granted, text }) {
  return (
    <Row>
      <Icon name={granted ? 'checkmark-circle' : 'information-circle'} tone={granted ? 'connected' : 'label'} />
      <Text bold>{text}</Text>
    </Row>
  );
}

export default function OnboardingScreen({ navigation }) {
  const sensor = useActions('sensor');
  const health = useActions('healthSync');
  const { add } = useActions('profiles');
  const radio = useSelect('sensor', (state) => state.radio);
  const access = useSelect('healthSync', (state) => state.access);
  const [step, setStep] = useState(0);
  const [askedHealth, setAskedHealth] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { name: '' } });
  const healthSync = askedHealth && grantedParameters(access).length > 0;

  async function askHealth() {
    await health.requestAccess();
    setAskedHealth(true);
  }

  const finish = handleSubmit(async ({ name }) => {
    try {
      await add({ name, healthSync });
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Pairing' }] });
    } catch (error) {
      setError('root', { message: explainUnsaved(error) });
    }
  });

  return (
    <Page belowStatusBar>
      <PageTitle title={STEPS[step]} subtitle={`Step ${step + 1} of ${STEPS.length}`}>
        <DemoButton />
      </PageTitle>
      {step === 0 && (
        <>
          <Message
            icon="pulse"
            title="Pulse Oximeter Companion"
            text="See blood oxygen and pulse live from your fingertip sensor, record them, and follow them over time. There is no account, and your readings stay on this phone."
          />
          <Notice text={DISCLAIMER} />
          <Button title="Get started" onPress={() => setStep(1)} />
        </>
      )}
      {step === 1 && (
        <>
          <Card title="Bluetooth">
            <Text tone="label">The app needs it to find your sensor and take readings.</Text>
            {radio === 'unknown' ? (
              <Button title="Allow Bluetooth" icon="bluetooth" onPress={sensor.requestAccess} />
            ) : (
              <Answer granted={radio === 'on'} text={BLUETOOTH_ANSWERS[radio]} />
            )}
          </Card>
          <Card title={health.storeName}>
            <Text tone="label">
              Adds each session’s average blood oxygen, pulse and breathing rate. Nothing is read.
            </Text>
            {!healthSync && <Button title={`Allow ${health.storeName}`} icon="heart" onPress={askHealth} />}
            {healthSync && <Answer granted text="Allowed" />}
            {askedHealth && <HealthAccessHint access={access} />}
          </Card>
          <Button
            kind="quiet"
            title={radio === 'unknown' && !askedHealth ? 'Skip for now' : 'Continue'}
            onPress={() => setStep(2)}
          />
        </>
      )}
      {step === 2 && (
        <Card>
          <Text tone="label">
            Readings are kept under a name. Others who use this phone can have their own profile.
          </Text>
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
      )}
    </Page>
  );
}
