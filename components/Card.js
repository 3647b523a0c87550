import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Text from './Text';

export function useCardStyle() {
  const colors = useColors();
  return [styles.card, { backgroundColor: colors.card, borderColor: colors.border }];
}

export default function Card({ title, style, children, ...props }) {
  return (
    <View style={[useCardStyle(), style]} {...props}>
      {title && (
        <Text variant="section" heading={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

export const Divider = () => <View style={{ height: 1, backgroundColor: useColors().divider }} />;

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACE.gap, gap: 10, boxShadow: SHADOW },
});
