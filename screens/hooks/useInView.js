import { useIsFocused } from '@react-navigation/native';
import { useSelect } from '../../state/storesContext';

/** Whether this screen is the one on top, and the app is in front. */
export function useInView() {
  const inFront = useSelect('appState', (state) => state.inFront);
  return useIsFocused() && inFront;
}
