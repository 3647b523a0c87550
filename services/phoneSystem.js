import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Linking, Platform, Vibration } from 'react-native';

// Android takes up to a second of vibration for touch feedback, which many people turn off. These two buzzes and the
// pause between them last longer. iOS has one length of buzz.
const ANDROID_PATTERN_MS = [0, 400, 300, 400];

/** The small things that the app asks of the phone. */
export const phoneSystem = {
  appState: () => AppState.currentState,

  onAppStateChange: (listener) => AppState.addEventListener('change', listener),

  openAppSettings: () => Linking.openSettings(),

  vibrate: () => Vibration.vibrate(Platform.OS === 'android' ? ANDROID_PATTERN_MS : undefined),

  readActiveProfileId: () => AsyncStorage.getItem('activeProfileId'),

  writeProfileFlags: (activeProfileId) =>
    AsyncStorage.multiSet([
      ['activeProfileId', activeProfileId ?? ''],
      ['onboardingDone', String(activeProfileId !== null)],
    ]),
};
