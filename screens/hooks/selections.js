import { useMemo } from 'react';
import { limitsInForce } from '../../rules/thresholds';
import { activeProfile } from '../../state/profiles';
import { useSelect, useStores } from '../../state/storesContext';
import { thresholdsOf } from '../../state/thresholds';

export const useUnits = () => useSelect('preferences', (state) => state.units);

export const useActiveProfile = () => useSelect('profiles', activeProfile);

export const useIsConnected = () => useSelect('sensor', ({ link }) => link === 'connected');

export function useLimits(profileId) {
  const { config } = useStores();
  const thresholds = useSelect('thresholds', (state) => thresholdsOf(state, profileId));
  return useMemo(() => limitsInForce(thresholds, config), [thresholds, config]);
}
