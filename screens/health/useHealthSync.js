import { useSelect } from '../../state/storesContext';
import { useEffectInView } from '../hooks/useEffectInView';

/** The health sync's state. Its `access` is null until known, and is read whenever the screen or the app comes back. */
export function useHealthSync() {
  const state = useSelect('healthSync');
  useEffectInView(() => void state.readAccess());
  return state;
}
