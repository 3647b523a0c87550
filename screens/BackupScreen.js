import Page from '../components/Page';
import BackupSettings from './backup/BackupSettings';

/** Settings' backup card by itself, for History's reminder to lead to. */
export default function BackupScreen() {
  return (
    <Page>
      <BackupSettings />
    </Page>
  );
}
