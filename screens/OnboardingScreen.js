import { useState } from 'react';
import Page from '../components/Page';
import PageTitle from '../components/PageTitle';
import { useStores } from '../state/storesContext';
import DemoButton from './demo/DemoButton';
import NameStep from './onboarding/NameStep';
import PermissionsStep from './onboarding/PermissionsStep';
import WelcomeStep from './onboarding/WelcomeStep';
import WhoseReadings from './profiles/WhoseReadings';

const TITLES = ['Welcome', 'Permissions', 'Your profile'];

/** A restore replaces only the name step: with the choice of a profile if it brought several, or else with nothing. */
export default function OnboardingScreen({ navigation }) {
  const { profiles } = useStores();
  const [{ step, restored, healthSync }, setProgress] = useState({ step: 0, restored: 0, healthSync: false });
  const finish = () => navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Pairing' }] });
  const afterWelcome = () => setProgress({ step: 1, restored: profiles.getState().profiles.length });
  const afterPermissions = (allowed) =>
    restored === 1 ? finish() : setProgress({ step: 2, restored, healthSync: allowed });

  return (
    <Page key={step} belowStatusBar>
      <PageTitle title={TITLES[step]} subtitle={`Step ${step + 1} of ${restored === 1 ? 2 : 3}`}>
        <DemoButton />
      </PageTitle>
      {step === 0 && <WelcomeStep onDone={afterWelcome} />}
      {step === 1 && <PermissionsStep isRestored={restored > 0} onDone={afterPermissions} />}
      {step === 2 && restored === 0 && <NameStep healthSync={healthSync} onDone={finish} />}
      {step === 2 && restored > 1 && <WhoseReadings onChosen={finish} />}
    </Page>
  );
}
