import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/useColors';
import Text from './Text';

export default function Pill({ text, fill = 'button', tone = fill === 'button' ? 'onButton' : 'onFill' }) {
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[fill] }]}>
      <Text variant="barCaption" bold tone={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 5, borderRadius: 13 },
});
