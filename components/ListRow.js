import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/spacing';
import Card, { Divider } from './Card';
import Icon from './Icon';
import Row from './Row';
import Text, { Hint } from './Text';
import Touchable from './Touchable';

/** One line of a list: what it is, its present `value` in a word or two, and a mark that it leads on. */
export default function ListRow({ icon, title, value, endIcon = 'chevron-forward', ...props }) {
  return (
    <Touchable meaning={title} aria-label={value ? `${title}, ${value}` : title} style={styles.row} {...props}>
      {icon && <Icon name={icon} size={22} />}
      <Row spread style={styles.words}>
        <Text>{title}</Text>
        {Boolean(value) && <Hint>{value}</Hint>}
      </Row>
      {endIcon && <Icon name={endIcon} size={18} tone={endIcon === 'checkmark' ? 'accent' : 'label'} />}
    </Touchable>
  );
}

/** Its children, with a line between them. */
export const Ruled = ({ children }) => (
  <View>
    {Children.toArray(children).map((child, place) => (
      <Fragment key={child.key}>
        {place > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </View>
);

export const ListCard = ({ children, ...props }) => (
  <Card style={styles.card} {...props}>
    <Ruled>{children}</Ruled>
  </Card>
);

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: SPACE.tight },
  words: { flex: 1 },
  card: { paddingVertical: 2 },
});
