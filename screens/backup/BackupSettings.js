import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Fact } from '../../components/Row';
import { Hint } from '../../components/Text';
import { formatDateAndTime } from '../../rules/text/time';
import { isUnderWay } from '../../state/backup/restore';
import { useActions, useSelect } from '../../state/storesContext';
import BackupSteps from './BackupSteps';
import RestoreButton from './RestoreButton';
import RestoreSteps from './RestoreSteps';

/** Clears an error message when the screen is left, since it may no longer be true when the user comes back. */
function useForgettingProblem(store) {
  const { forgetProblem } = useActions(store);
  useFocusEffect(useCallback(() => forgetProblem, [forgetProblem]));
}

export default function BackupSettings() {
  const { begin } = useActions('backup');
  const isBackingUp = useSelect('backup', ({ step }) => step !== 'idle');
  const isRestoring = useSelect('restore', isUnderWay);
  const isRestoreDue = useSelect('restore', (state) => state.wasInterrupted);
  const problem = useSelect('backup', (state) => state.problem);
  const last = useSelect('preferences', (state) => state.lastBackup);
  useForgettingProblem('backup');
  useForgettingProblem('restore');
  if (isBackingUp) return <BackupSteps />;
  if (isRestoring) return <RestoreSteps />;
  return (
    <Card>
      <Fact label="Last backup" value={last ? formatDateAndTime(last.at, last.offset) : 'Never'} />
      <Hint>
        Your data is left out of this phone’s cloud backup. A backup is one file with every profile in it, and it is not
        encrypted. A restore only adds, and overwrites nothing.
      </Hint>
      <Button kind={isRestoreDue ? 'quiet' : 'primary'} title="Back up now" icon="archive-outline" onPress={begin} />
      <FieldError message={problem} />
      <RestoreButton />
    </Card>
  );
}
