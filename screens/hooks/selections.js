import { useMemo } from 'react';
import { limitsInForce } from '../../rules/limits/thresholds';
import { thresholdsOf } from '../../state/limits/thresholds';
import { activeProfile } from '../../state/profiles/profiles';
import { useSelect, useStores } from '../../state/storesContext';

export const useUnits = () => useSelect('preferences', (state) => state.units);

export const useActiveProfile = () => useSelect('profiles', activeProfile);

export const useIsConnected = () => useSelect('sensor', ({ link }) => link === 'connected');

export function useLimits(profileId) {
  const { config } = useStores();
  const thresholds = useSelect('thresholds', (state) => thresholdsOf(state, profileId));
  return useMemo(() => limitsInForce(thresholds, config), [thresholds, config]);
}
