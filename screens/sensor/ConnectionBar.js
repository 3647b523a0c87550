import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useActions, useSelect } from '../../state/storesContext';
import { RADIUS, SHADOW, SPACE } from '../../theme/spacing';
import { useColors } from '../../theme/useColors';

const RADIO_PROBLEMS = { off: 'Turn on Bluetooth', denied: 'Allow Bluetooth', unsupported: 'No Bluetooth' };
const LINK_STATES = {
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  lost: 'Reconnect',
  idle: 'Connect a sensor',
};

function describeLink({ link, radio, sensor }) {
  if (link === 'connected') return `Connected: ${sensor.name}`;
  return (link !== 'idle' && RADIO_PROBLEMS[radio]) || LINK_STATES[link];
}

export default function ConnectionBar({ style }) {
  const navigation = useNavigation();
  const colors = useColors();
  const { followRemembered } = useActions('sensor');
  const link = useSelect('sensor', (state) => state.link);
  const batteryLow = useSelect('sensor', ({ battery }) => battery === 0);
  const text = useSelect('sensor', describeLink);
  const connected = link === 'connected';

  return (
    <Touchable
      testID="connection"
      onPress={() => (link === 'lost' ? followRemembered({ ask: true }) : navigation.navigate('Pairing'))}
      style={[styles.bar, { backgroundColor: connected ? colors.connected : colors.disconnected }, style]}
    >
      <Icon name={batteryLow ? 'battery-dead' : 'bluetooth'} tone="onFill" size={18} />
      <Text variant="bar" bold tone="onFill">
        {batteryLow ? 'Connected: battery low' : text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.button,
    boxShadow: SHADOW,
  },
});
