import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useActions, useSelect } from '../../state/storesContext';
import { RADIUS, SHADOW, SPACE } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';
import { describeBattery, describeLink } from './sensorWords';

// While all is well the bar is quieter than the readings.
const LOOKS = {
  well: { fill: 'card', edge: 'border', tone: 'label', mark: 'connected' },
  silent: { fill: 'notice', edge: 'notice', tone: 'onNotice', mark: 'onNotice' },
  down: { fill: 'solidCard', edge: 'accent', tone: 'accent', mark: 'disconnected' },
};

const healthOf = ({ link, silent }) => (link !== 'connected' ? 'down' : silent ? 'silent' : 'well');

export default function ConnectionBar({ style }) {
  const navigation = useNavigation();
  const from = useRoute().name;
  const colors = useColors();
  const { followRemembered } = useActions('sensor');
  const lost = useSelect('sensor', ({ link }) => link === 'lost');
  const battery = useSelect('sensor', (state) => describeBattery(state.battery));
  const text = useSelect('sensor', describeLink);
  const health = useSelect('sensor', healthOf);
  const { fill, edge, tone, mark } = LOOKS[health];

  return (
    <Touchable
      testID="connection"
      aria-label={battery ? `${text}, battery ${battery.level}` : text}
      onPress={() => (lost ? followRemembered({ ask: true }) : navigation.navigate('Pairing', { from }))}
      style={[styles.bar, { backgroundColor: colors[fill], borderColor: colors[edge] }, style]}
    >
      <Icon name="bluetooth" tone={mark} size={18} />
      <Text variant="bar" bold={health !== 'well'} tone={tone}>
        {text}
      </Text>
      {battery && <Icon name={battery.icon} tone={tone} size={22} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    boxShadow: SHADOW,
  },
});
