import { reloadAppAsync } from 'expo';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { startApp } from './bootstrap';
import Button from './components/Button';
import { DialogProvider } from './components/Dialog';
import ErrorBoundary from './components/ErrorBoundary';
import { ICON_FONT } from './components/Icon';
import Message from './components/Message';
import Page, { Backdrop } from './components/Page';
import Announcements from './navigation/Announcements';
import RootNavigator from './navigation/RootNavigator';
import { explain } from './rules/errors';
import { StoresContext } from './state/storesContext';
import { APP_WIDTH } from './theme/spacing';
import ThemeProvider from './theme/ThemeProvider';
import { FONT_FILES } from './theme/type';
import { useColors } from './theme/useColors';

SplashScreen.preventAutoHideAsync();
// In a browser too, so that a tab that is not shown is out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

function Failure({ title, text, onRetry }) {
  return (
    <Page belowStatusBar>
      <Message icon="alert-circle-outline" title={title} text={text}>
        <Button title="Try again" onPress={onRetry} />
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

function Launch({ launching }) {
  const [{ value: stores, reason: error }, setResult] = useState({});

  useEffect(() => {
    launching.then(([started]) => {
      setResult(started);
      SplashScreen.hide();
    });
  }, [launching]);

  if (error)
    return (
      <Failure
        title="Could not open your data"
        text={`${explain(error)} Nothing was changed.`}
        onRetry={() => reloadAppAsync()}
      />
    );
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
  const launching = Promise.allSettled([startApp(config), loadAsync({ ...FONT_FILES, ...ICON_FONT })]);
  return function App() {
    return (
      <ThemeProvider>
        <Frame>
          <StatusBar style="auto" />
          <Launch launching={launching} />
        </Frame>
      </ThemeProvider>
    );
  };
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  phone: { flex: 1, width: '100%', maxWidth: APP_WIDTH, overflow: 'hidden' },
});
