import { reloadAppAsync } from 'expo';
import { loadAsync } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { useStore } from 'zustand';
import { startApp } from './bootstrap';
import Button from './components/Button';
import Card from './components/Card';
import { DialogProvider } from './components/Dialog';
import ErrorBoundary from './components/ErrorBoundary';
import { ICON_FONT } from './components/Icon';
import Message from './components/Message';
import Page, { Backdrop } from './components/Page';
import PageTitle from './components/PageTitle';
import Progress from './components/Progress';
import Text, { Hint } from './components/Text';
import Announcements from './navigation/Announcements';
import RootNavigator from './navigation/RootNavigator';
import { explain } from './rules/errors';
import { createLaunchStore } from './state/app/launch';
import { StoresContext } from './state/storesContext';
import { APP_WIDTH } from './theme/spacing';
import ThemeProvider from './theme/ThemeProvider';
import { FONT_FILES } from './theme/type';
import { useColors } from './theme/useColors';

SplashScreen.preventAutoHideAsync();
// In a browser too, so that a tab that is not shown is out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

function Failure({ title, text, onRetry, children }) {
  return (
    <Page belowStatusBar>
      <Message icon="alert-circle-outline" title={title} text={text}>
        <Button title="Try again" onPress={onRetry} />
        {children}
      </Message>
    </Page>
  );
}

// The stores live outside the screens, so a recording goes on through this.
const screenFailure = (error, retry) => (
  <Failure
    title="This screen failed"
    text={`Your data is safe, and any recording goes on. ${explain(error)}`}
    onRetry={retry}
  />
);

const Rebuilding = ({ isUpgrade, percent }) => (
  <Page belowStatusBar>
    <PageTitle title={isUpgrade ? 'Updating your data' : 'Repairing your data'} />
    <Card>
      <Progress label="Copying sessions" percent={percent} />
      <Text tone="label">
        {`${isUpgrade ? 'This happens once.' : 'Some of it is damaged.'} If the app is closed meanwhile, nothing is lost.`}
      </Text>
    </Card>
  </Page>
);

function Launch({ launch }) {
  const { stores, error, rebuild, repair } = useStore(launch);
  if (error) {
    return (
      <Failure
        title="Could not open your data"
        text={`${explain(error)} Nothing was lost.`}
        onRetry={() => reloadAppAsync()}
      >
        {error.mayBeDamage && (
          <>
            <Hint center>If you never had a newer version, your data is damaged.</Hint>
            <Button kind="quiet" title="Repair my data" onPress={repair} />
          </>
        )}
      </Failure>
    );
  }
  if (!stores && rebuild) return <Rebuilding {...rebuild} />;
  if (!stores) return <Backdrop belowStatusBar />;
  return (
    <StoresContext value={stores}>
      <ErrorBoundary fallback={screenFailure}>
        <DialogProvider onStale={stores.notices.getState().tell}>
          <RootNavigator />
        </DialogProvider>
        <Announcements />
      </ErrorBoundary>
    </StoresContext>
  );
}

function Frame({ children }) {
  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: useColors().surround }]}>
      <View role="main" style={styles.phone}>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

/**
 * Starts the services and gives the root component. They last as long as the process, not the screens: Android may
 * take the screens down and build them again in the middle of a recording.
 */
export function createApp(config) {
  // Without its own fonts the app is still usable.
  const fonts = loadAsync({ ...FONT_FILES, ...ICON_FONT }).catch(() => {});
  const launch = createLaunchStore({ start: (opening) => startApp(config, opening), fonts });
  const stopWatching = launch.subscribe(() => {
    stopWatching();
    SplashScreen.hide();
  });
  return function App() {
    return (
      <ThemeProvider>
        <Frame>
          <StatusBar style="auto" />
          <NavigationBar hidden={false} />
          <Launch launch={launch} />
        </Frame>
      </ThemeProvider>
    );
  };
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  phone: { flex: 1, width: '100%', maxWidth: APP_WIDTH, overflow: 'hidden' },
});
