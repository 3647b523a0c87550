import { createStore } from 'zustand/vanilla';
import { DEFAULT_THRESHOLDS, limitsInForce } from '../../rules/limits/thresholds';
import { createQueue } from '../../rules/queue';

export const thresholdsOf = ({ byProfile }, profileId) => byProfile[profileId] ?? DEFAULT_THRESHOLDS;

export const createThresholdStore = ({ database, config }) =>
  createStore((set, get) => {
    const inTurn = createQueue();

    const hold = (profileId, key, threshold) =>
      set((state) => ({
        byProfile: { ...state.byProfile, [profileId]: { ...thresholdsOf(state, profileId), [key]: threshold } },
      }));

    return {
      byProfile: {},

      /** Replaces all that is in memory with what is stored. */
      load: () =>
        inTurn(async () => {
          const byProfile = {};
          for (const { profileId, parameter, ...threshold } of await database.thresholds.list()) {
            byProfile[profileId] = { ...thresholdsOf({ byProfile }, profileId), [parameter]: threshold };
          }
          set({ byProfile });
        }),

      limitsFor: (profileId) => limitsInForce(thresholdsOf(get(), profileId), config),

      /** `change` may have only some of the fields. The rest keep their last saved values. */
      save: (profileId, key, change) =>
        inTurn(async () => {
          const threshold = { ...thresholdsOf(get(), profileId)[key], ...change };
          await database.thresholds.save(profileId, key, threshold);
          hold(profileId, key, threshold);
        }),
    };
  });
