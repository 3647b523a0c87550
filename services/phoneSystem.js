import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Linking } from 'react-native';

/** The small things that the app asks of the phone. */
export const phoneSystem = {
  appState: () => AppState.currentState,

  onAppStateChange: (listener) => AppState.addEventListener('change', listener),

  openAppSettings: () => Linking.openSettings(),

  readActiveProfileId: () => AsyncStorage.getItem('activeProfileId'),

  writeProfileFlags: (activeProfileId) =>
    AsyncStorage.multiSet([
      ['activeProfileId', activeProfileId ?? ''],
      ['onboardingDone', String(activeProfileId !== null)],
    ]),
};
