import { StyleSheet, View } from 'react-native';
import { SHADOW, SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import Icon from './Icon';
import Text from './Text';

/** Fills the room that it is given, so that nothing else has to move. */
export default function Banner({ icon, tone, fill, testID, ...text }) {
  const colors = useColors();
  return (
    <View testID={testID} style={[styles.banner, { backgroundColor: colors[fill], borderLeftColor: colors[tone] }]}>
      <Icon name={icon} tone={tone} />
      <Text tone={tone} {...text} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACE.tight,
    paddingRight: 4,
    borderLeftWidth: 4,
    borderRadius: 10,
    boxShadow: SHADOW,
  },
});
