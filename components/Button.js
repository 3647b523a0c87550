import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import { useTextScale } from '../theme/useTextScale';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const KINDS = {
  primary: { fill: 'button', edge: 'button', tone: 'onButton' },
  danger: { fill: 'alarm', edge: 'alarm', tone: 'onFill' },
  quiet: { fill: 'solidCard', edge: 'divider', tone: 'accent' },
  quietDanger: { fill: 'solidCard', edge: 'divider', tone: 'alarm' },
};

export default function Button({ title, icon, kind = 'primary', variant = 'body', style, ...props }) {
  const colors = useColors();
  const { fill, edge, tone } = KINDS[kind];
  return (
    <Touchable
      meaning={title}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[edge] }, style]}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Text variant={variant} bold center tone={tone}>
        {title}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, tone, size = 22, style, ...props }) {
  return (
    <Touchable meaning={label} aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} tone={tone} size={size} />
    </Touchable>
  );
}

/** Buttons side by side, as many to a line as their text has room for. */
export function ButtonRow({ children, minWidth = 110 }) {
  const flexBasis = minWidth * useTextScale();
  const inCell = (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>;
  return <View style={styles.row}>{Children.map(children, inCell)}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  cell: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
