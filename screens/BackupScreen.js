import Page from '../components/Page';
import BackupSettings from './backup/BackupSettings';

export default function BackupScreen() {
  return (
    <Page>
      <BackupSettings />
    </Page>
  );
}
