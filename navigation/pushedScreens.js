import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/Button';
import { Fill } from '../components/Row';
import Text from '../components/Text';
import DemoButton from '../screens/demo/DemoButton';
import { HEADER_HEIGHT, SPACE } from '../theme/spacing';
import RecordingBar from './RecordingBar';

// The phones inset a header's buttons themselves.
const BUTTON_INSET = Platform.OS === 'web' ? { marginHorizontal: SPACE.tight } : null;

function Frame({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Fill>
      {useIsFocused() && <StatusBar style="light" />}
      {children}
      <RecordingBar bottomInset={bottom} />
    </Fill>
  );
}

/** A pushed screen stands above the bar of any recording that goes on behind it. */
export const pushedLayout = (props) => <Frame {...props} />;

/** The navigator's own header. Its Back is our button, so that a double tap goes back once. */
export const pushedOptions =
  (colors, { demo }, topInset) =>
  ({ navigation, route }) => ({
    headerShown: true,
    // Only a browser takes the height, and there it includes the status bar.
    headerStyle: { backgroundColor: colors.headerBar, height: topInset + HEADER_HEIGHT },
    headerShadowVisible: false,
    headerBackVisible: false,
    headerTitle: ({ children }) => (
      <Text variant="header" tone="onButton" heading={1} numberOfLines={1}>
        {children}
      </Text>
    ),
    headerLeft: () => (
      <IconButton
        icon="arrow-back"
        label="Back"
        tone="onButton"
        size={24}
        style={BUTTON_INSET}
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
    ),
    ...(demo && route.name !== 'Demo' && { headerRight: () => <DemoButton style={BUTTON_INSET} /> }),
  });
