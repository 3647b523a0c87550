import { useNavigation } from '@react-navigation/native';
import { findProfile } from '../../state/profiles/profiles';
import { useSelect } from '../../state/storesContext';
import { describeRecorder, headlineOf } from './recorderWords';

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

/** For a place away from the open session's own screen. */
export const useRecorderHeadline = () => useSelect('recorder', headlineOf);

/** Gives a function that goes back to the screen of a session of this `type`. */
export function useReturnToSession(type) {
  const navigation = useNavigation();
  const [route, params] = type === 'recovery' ? ['Recovery'] : ['Tabs', { screen: 'Live' }];
  return () => navigation.navigate(route, params, { pop: true });
}
