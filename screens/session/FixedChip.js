import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { TOUCH } from '../../theme/spacing';

/** Stands where a chip would, for something that cannot be changed. */
export default function FixedChip({ icon, text, ...props }) {
  return (
    <Row style={styles.row} {...props}>
      <Icon name={icon} size={16} tone="value" />
      <Text variant="label">{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, maxWidth: '100%', columnGap: 4, paddingRight: 6 },
});
