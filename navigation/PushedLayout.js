import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/Button';
import Row, { Fill } from '../components/Row';
import Text from '../components/Text';
import DemoButton from '../screens/demo/DemoButton';
import { HEADER_HEIGHT, SPACE } from '../theme/spacing';
import { useColors } from '../theme/useColors';
import RecordingBar from './RecordingBar';

/** The frame of a pushed screen: its header, and the bar of any recording that goes on behind it. */
export default function PushedLayout({ navigation, route, options, children }) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Fill>
      {useIsFocused() && <StatusBar style={colors.isNight ? 'dark' : 'light'} />}
      <Row style={[styles.header, { backgroundColor: colors.header, paddingTop: top, minHeight: top + HEADER_HEIGHT }]}>
        <IconButton
          icon="arrow-back"
          label="Back"
          tone="onFill"
          size={24}
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
        <Fill>
          <Text variant="section" tone="onFill" heading={1}>
            {options.title}
          </Text>
        </Fill>
        {route.name !== 'Demo' && <DemoButton />}
      </Row>
      {children}
      <RecordingBar bottomInset={bottom} onPress={() => navigation.popTo('Tabs', { screen: 'Live' })} />
    </Fill>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 4, paddingRight: SPACE.tight, columnGap: 4 },
});
