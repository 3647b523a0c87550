import Button from '../../components/Button';
import Card from '../../components/Card';
import { useConfirm } from '../../components/Dialog';
import { Hint } from '../../components/Text';
import { formatBytes } from '../../rules/storage/diskSpace';
import { isUnderWay } from '../../state/backup/restore';
import { useActions, useSelect } from '../../state/storesContext';
import { useAttempt } from '../hooks/useAttempt';
import { useDeleteDamagedFiles } from './useDeleteDamagedFiles';

/** The files that repairs have set aside. */
export default function DamagedFiles() {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const askToDelete = useDeleteDamagedFiles();
  const { share, canShare } = useActions('damage');
  const kept = useSelect('damage', (state) => state.kept);
  // Sharing or deleting would end either.
  const isRestoring = useSelect('restore', isUnderWay);
  const isBackingUp = useSelect('backup', ({ step }) => step !== 'idle');
  const verb = canShare ? 'Share' : 'Download';
  const isOne = kept.length === 1;
  if (kept.length === 0 || isRestoring || isBackingUp) return null;

  async function askToShare(file) {
    const agreed = await confirm({
      title: `${verb} the damaged file?`,
      text: 'It holds every profile’s names, notes and readings, and it is not encrypted.',
      yes: verb,
      kind: 'primary',
    });
    if (agreed) await attempt(`Could not ${verb.toLowerCase()} the file`, () => share(file));
  }

  return (
    <Card title={isOne ? 'Damaged file' : 'Damaged files'}>
      <Hint>The app could not read all of its data, so it kept the file. A recovery tool may get more out of it.</Hint>
      {kept.map((file, place) => (
        <Button
          key={file.name}
          kind="quiet"
          icon={canShare ? 'share-outline' : 'download-outline'}
          title={`${verb} ${isOne ? 'the file' : `file ${place + 1}`} (${formatBytes(file.bytes)})`}
          onPress={() => askToShare(file)}
        />
      ))}
      <Button
        kind="quiet"
        icon="trash-outline"
        title={isOne ? 'Delete the file' : 'Delete the files'}
        onPress={() => askToDelete()}
      />
    </Card>
  );
}
