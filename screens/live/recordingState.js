import { isRunning } from '../../state/recording/recorder';
import { useSelect } from '../../state/storesContext';

export const useIsTimed = () => useSelect('recorder', (state) => isRunning(state) && state.session.isTimed);

/** The outcome of a recording that has just been saved, or null. A recovery test's result has its own screen. */
export const savedOutcome = ({ outcome }) => (outcome?.kind === 'saved' && outcome.type === 'spot' ? outcome : null);
