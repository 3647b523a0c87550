import { View } from 'react-native';
import Row from '../../components/Row';
import Text from '../../components/Text';
import DemoButton from './DemoButton';

/** The top of a screen that has no header. */
export default function PageTitle({ title, subtitle }) {
  return (
    <View>
      <Row spread>
        <Text variant="title" tone="onPage" heading={1}>
          {title}
        </Text>
        <DemoButton />
      </Row>
      {subtitle && (
        <Text variant="label" tone="onPage">
          {subtitle}
        </Text>
      )}
    </View>
  );
}
