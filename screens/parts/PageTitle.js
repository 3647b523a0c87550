import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import DemoButton from './DemoButton';

/** The top of a screen that has no header. */
export default function PageTitle({ title, subtitle }) {
  return (
    <Row>
      <Fill>
        <Text variant="title" tone="onPage" heading={1}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="label" tone="onPage">
            {subtitle}
          </Text>
        )}
      </Fill>
      <DemoButton />
    </Row>
  );
}
