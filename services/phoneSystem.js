import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Linking, Vibration } from 'react-native';

const SHORT_VIBRATION_MS = 200;

/** The small things that the app asks of the phone. */
export const phoneSystem = {
  appState: () => AppState.currentState,

  onAppStateChange: (listener) => AppState.addEventListener('change', listener),

  openAppSettings: () => Linking.openSettings(),

  vibrate: () => Vibration.vibrate(SHORT_VIBRATION_MS),

  readActiveProfileId: () => AsyncStorage.getItem('activeProfileId'),

  writeProfileFlags: (activeProfileId) =>
    AsyncStorage.multiSet([
      ['activeProfileId', activeProfileId ?? ''],
      ['onboardingDone', String(activeProfileId !== null)],
    ]),
};
