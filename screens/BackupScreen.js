import Page from '../components/Page';
import BackupSettings from './backup/BackupSettings';
import DamagedFiles from './backup/DamagedFiles';

export default function BackupScreen() {
  return (
    <Page>
      <BackupSettings />
      <DamagedFiles />
    </Page>
  );
}
