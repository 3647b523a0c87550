import { createStore } from 'zustand/vanilla';
import { DEFAULT_THRESHOLDS, limitsInForce } from '../rules/thresholds';

export const thresholdsOf = ({ byProfile }, profileId) => byProfile[profileId] ?? DEFAULT_THRESHOLDS;

export const createThresholdStore = ({ database, config }) =>
  createStore((set, get) => {
    const hold = (profileId, key, threshold) =>
      set((state) => ({
        byProfile: { ...state.byProfile, [profileId]: { ...thresholdsOf(state, profileId), [key]: threshold } },
      }));

    return {
      byProfile: {},

      async load() {
        for (const { profileId, parameter, ...threshold } of await database.thresholds.list()) {
          hold(profileId, parameter, threshold);
        }
      },

      limitsFor: (profileId) => limitsInForce(thresholdsOf(get(), profileId), config),

      async save(profileId, key, { low, high, enabled }) {
        await database.thresholds.save(profileId, key, { low, high, enabled });
        hold(profileId, key, { low, high, enabled });
      },
    };
  });
