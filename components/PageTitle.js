import { View } from 'react-native';
import Row from './Row';
import Text from './Text';

/** The top of a screen that has no header. Its children stand beside the title. */
export default function PageTitle({ title, subtitle, children }) {
  return (
    <View>
      <Row spread>
        <Text variant="title" tone="onPage" heading={1}>
          {title}
        </Text>
        {children}
      </Row>
      {subtitle && <Text tone="onPage">{subtitle}</Text>}
    </View>
  );
}
