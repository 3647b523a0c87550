import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { FieldError } from '../../components/Field';
import Notice from '../../components/Notice';
import { useActions, useSelect } from '../../state/storesContext';

function OfferToImport() {
  const navigation = useNavigation();
  const { takeReadings } = useActions('restore');
  const { take } = useActions('importing');
  const hasProfile = useSelect('profiles', ({ activeId }) => activeId !== null);

  function importIt() {
    const picked = takeReadings();
    if (!picked) return;
    take(picked);
    navigation.navigate('Import');
  }

  const next = hasProfile ? '' : ' Get started first, and then import it from Settings.';
  return (
    <Notice spoken text={`This file is not a backup, but it may hold readings.${next}`}>
      {hasProfile && <Button title="Import it instead" onPress={importIt} />}
    </Notice>
  );
}

/** Opens the file picker, and says why the last file was refused. It belongs in a card. */
export default function RestoreButton() {
  const { pick, problem, readings, wasInterrupted } = useSelect('restore');
  const kind = wasInterrupted ? 'primary' : 'quiet';
  return (
    <>
      <Button kind={kind} title="Restore a backup" icon="folder-open-outline" onPress={pick} />
      {readings ? <OfferToImport /> : <FieldError message={problem} />}
    </>
  );
}
