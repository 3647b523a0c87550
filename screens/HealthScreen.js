import Page from '../components/Page';
import HealthSettings from './health/HealthSettings';

export default function HealthScreen() {
  return (
    <Page>
      <HealthSettings />
    </Page>
  );
}
