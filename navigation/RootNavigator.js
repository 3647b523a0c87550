import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../components/useReducedMotion';
import { pauseTaps } from '../components/useTapGuard';
import BackupScreen from '../screens/BackupScreen';
import DemoScreen from '../screens/DemoScreen';
import ImportScreen from '../screens/ImportScreen';
import OnboardingScreen from '../screens/OnboardingScreen';
import PairingScreen from '../screens/PairingScreen';
import ParameterInfoScreen from '../screens/ParameterInfoScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import ProfileEditScreen from '../screens/ProfileEditScreen';
import RecoveryScreen from '../screens/RecoveryScreen';
import SensorScreen from '../screens/SensorScreen';
import SessionDetailScreen from '../screens/SessionDetailScreen';
import ShareScreen from '../screens/ShareScreen';
import SyncStatusScreen from '../screens/SyncStatusScreen';
import ThresholdsScreen from '../screens/ThresholdsScreen';
import TrimScreen from '../screens/TrimScreen';
import { useStores } from '../state/storesContext';
import { useColors } from '../theme/useColors';
import { navigationRef } from './navigationRef';
import NotificationTap from './NotificationTap';
import { pushedLayout, pushedOptions } from './pushedScreens';
import StorageNews from './StorageNews';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const DOCUMENT_TITLE = { formatter: () => 'Pulse Oximeter Companion' };
// iOS 26 goes back on a swipe from anywhere, which would take every drag on a chart. From the edge it still does.
const WITH_CHARTS = { fullScreenGestureEnabled: false };

/** Android may rebuild the screens in the middle of a recovery test. The test's screen must then be on top again. */
function firstScreens({ activeId }, { session }) {
  const names = activeId ? ['Tabs', ...(session?.type === 'recovery' ? ['Recovery'] : [])] : ['Onboarding'];
  return { routes: names.map((name) => ({ name })) };
}

export default function RootNavigator() {
  const { config, profiles, recorder } = useStores();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const base = colors.isNight ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, background: colors.page, card: colors.solidCard, border: colors.divider },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      initialState={firstScreens(profiles.getState(), recorder.getState())}
    >
      <Stack.Navigator
        screenListeners={{ focus: pauseTaps }}
        screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'none' : 'default' }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenLayout={pushedLayout} screenOptions={pushedOptions(colors, config, top)}>
          <Stack.Screen name="Pairing" component={PairingScreen} options={{ title: 'Device Pairing' }} />
          <Stack.Screen name="Sensor" component={SensorScreen} options={{ title: 'Sensor' }} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} options={{ title: 'Sync Status' }} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} options={{ title: 'Privacy Policy' }} />
          <Stack.Screen
            name="SessionDetail"
            component={SessionDetailScreen}
            options={{ title: 'Session', ...WITH_CHARTS }}
          />
          <Stack.Screen name="Trim" component={TrimScreen} options={{ title: 'Trim', ...WITH_CHARTS }} />
          <Stack.Screen name="Share" component={ShareScreen} options={{ title: 'Share' }} />
          <Stack.Screen name="Backup" component={BackupScreen} options={{ title: 'Backup' }} />
          <Stack.Screen name="Import" component={ImportScreen} options={{ title: 'Import Readings' }} />
          <Stack.Screen name="ParameterInfo" component={ParameterInfoScreen} options={{ title: 'Parameter Info' }} />
          <Stack.Screen
            name="ProfileEdit"
            component={ProfileEditScreen}
            options={({ route }) => ({ title: route.params.id ? 'Edit Profile' : 'New Profile' })}
          />
          {!config.regionFeaturesDisabled && (
            <>
              <Stack.Screen name="Recovery" component={RecoveryScreen} options={{ title: 'Recovery Test' }} />
              <Stack.Screen name="Thresholds" component={ThresholdsScreen} options={{ title: 'Thresholds' }} />
            </>
          )}
          {config.demo && <Stack.Screen name="Demo" component={DemoScreen} options={{ title: 'Demo' }} />}
        </Stack.Group>
      </Stack.Navigator>
      <NotificationTap />
      <StorageNews />
    </NavigationContainer>
  );
}
