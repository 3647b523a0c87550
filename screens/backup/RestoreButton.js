import Button from '../../components/Button';
import { FieldError } from '../../components/Field';
import { useActions, useSelect } from '../../state/storesContext';

/** Opens the file picker, and says why the last file was refused. It belongs in a card. */
export default function RestoreButton() {
  const { pick } = useActions('restore');
  const problem = useSelect('restore', (state) => state.problem);
  return (
    <>
      <Button kind="quiet" title="Restore a backup" icon="folder-open-outline" onPress={pick} />
      <FieldError message={problem} />
    </>
  );
}
