import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import { useSpoken } from './useSpoken';

/** Heads a card whose content has just changed, and tells a screen reader so. */
export default function StepTitle({ title, isDone }) {
  useSpoken(title);
  return (
    <Row>
      {isDone && <Icon name="checkmark-circle" tone="connected" size={24} />}
      <Text variant="section" heading={2}>
        {title}
      </Text>
    </Row>
  );
}
