import { useNavigation } from '@react-navigation/native';
import { findProfile } from '../../state/profiles';
import { useSelect } from '../../state/storesContext';
import { describeRecorder } from './recorderWords';

/** The name of the profile that the open session belongs to. */
export function useSessionOwnerName() {
  const profileId = useSelect('recorder', ({ session }) => session?.profileId);
  return useSelect('profiles', (state) => findProfile(state, profileId)?.name);
}

/** What the user must know or answer about the open session, or null. */
export function useRecorderMessage() {
  const name = useSessionOwnerName();
  return useSelect('recorder', (recorder) => describeRecorder(recorder, name));
}

/** The open session's state in a few words, for a place away from its own screen. */
export const useRecorderHeadline = () =>
  useSelect('recorder', ({ phase, problem, session }) => {
    if (session?.type === 'recovery') return phase === 'recording' ? 'Recovery test running' : 'Recovery test';
    if (problem) return 'Recording not stored yet';
    if (phase === 'interrupted') return 'Sensor disconnected: save or wait';
    return phase === 'ended' ? 'A recording is waiting to be saved' : 'Recording';
  });

/** Gives a function that goes back to the screen of a session of this `type`. */
export function useReturnToSession(type) {
  const navigation = useNavigation();
  const [route, params] = type === 'recovery' ? ['Recovery'] : ['Tabs', { screen: 'Live' }];
  return () => navigation.navigate(route, params, { pop: true });
}
