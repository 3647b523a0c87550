import Card from '../components/Card';
import Page from '../components/Page';
import Text from '../components/Text';
// It is JSON because the Android build also makes a page of it, for Health Connect's link.
import POLICY from './info/privacyPolicy.json';

export default function PrivacyScreen() {
  return (
    <Page>
      {POLICY.map(({ title, text }) => (
        <Card key={title} title={title}>
          <Text>{text}</Text>
        </Card>
      ))}
    </Page>
  );
}
