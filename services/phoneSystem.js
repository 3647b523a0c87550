import AsyncStorage from '@react-native-async-storage/async-storage';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';

const AWAKE_TAG = 'recording';

/** The small things that the app asks of the phone. */
export const phoneSystem = {
  appState: () => AppState.currentState,

  onAppStateChange: (listener) => AppState.addEventListener('change', listener),

  /** A screen that cannot be kept on is no reason to stop a recording. */
  keepAwake(awake) {
    (awake ? activateKeepAwakeAsync(AWAKE_TAG) : deactivateKeepAwake(AWAKE_TAG)).catch(() => {});
  },

  openAppSettings: () => Linking.openSettings(),

  readActiveProfileId: () => AsyncStorage.getItem('activeProfileId'),

  writeProfileFlags: (activeProfileId) =>
    AsyncStorage.multiSet([
      ['activeProfileId', activeProfileId ?? ''],
      ['onboardingDone', String(activeProfileId !== null)],
    ]),
};
