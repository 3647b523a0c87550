import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useActions, useSelect } from '../state/storesContext';
import { useLeaveGuard } from './hooks/useLeaveGuard';
import { useDiscard } from './recording/useDiscard';
import BeforeTest from './recovery/BeforeTest';
import RunningTest from './recovery/RunningTest';
import TestResult from './recovery/TestResult';

const ranToItsEnd = (outcome) => outcome?.type === 'recovery' && ['saved', 'invalid'].includes(outcome.kind);

export default function RecoveryScreen() {
  const { setAboutToTest } = useActions('alarms');
  const focused = useIsFocused();
  const cancel = useDiscard();
  const testing = useSelect('recorder', ({ session }) => session?.type === 'recovery');
  const outcome = useSelect('recorder', (state) => state.outcome);

  useLayoutEffect(() => {
    setAboutToTest(focused);
    return () => setAboutToTest(false);
  }, [setAboutToTest, focused]);
  useLeaveGuard(testing, cancel);

  if (testing) return <RunningTest onCancel={cancel} />;
  return ranToItsEnd(outcome) ? <TestResult outcome={outcome} /> : <BeforeTest />;
}
