import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Text from './Text';
import { useSpoken } from './useSpoken';

/** One that is `spoken` is also said by a screen reader as it appears. */
export default function Notice({ text, spoken, variant = 'label', children, ...props }) {
  useSpoken(spoken && text);
  const colors = useColors();
  return (
    <View style={[styles.notice, { backgroundColor: colors.notice, borderLeftColor: colors.onNotice }]} {...props}>
      <Text variant={variant} tone="onNotice">
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderLeftWidth: 4,
    borderRadius: 10,
    paddingHorizontal: 12,
    paddingVertical: SPACE.tight,
    gap: SPACE.tight,
  },
});
