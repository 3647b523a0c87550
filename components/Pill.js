import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/useColors';
import Text from './Text';

export default function Pill({ text, fill = 'header' }) {
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[fill] }]}>
      <Text variant="caption" bold tone="onFill">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: 11 },
});
