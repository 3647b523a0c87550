import { createStore } from 'zustand/vanilla';
import { DEFAULT_THRESHOLDS, limitsInForce } from '../../rules/limits/thresholds';
import { createQueue } from '../../rules/queue';

export const thresholdsOf = ({ byProfile }, profileId) => byProfile[profileId] ?? DEFAULT_THRESHOLDS;

const withThreshold = (state, { profileId, parameter, ...threshold }) => ({
  byProfile: { ...state.byProfile, [profileId]: { ...thresholdsOf(state, profileId), [parameter]: threshold } },
});

export const createThresholdStore = ({ database, config }) =>
  createStore((set, get) => {
    const inTurn = createQueue();

    return {
      byProfile: {},

      /** Replaces all that is in memory with what is stored. */
      load: () => inTurn(async () => set((await database.thresholds.list()).reduce(withThreshold, { byProfile: {} }))),

      limitsFor: (profileId) => limitsInForce(thresholdsOf(get(), profileId), config),

      /** `change` may have only some of the fields. The rest keep their last saved values. */
      save: (profileId, key, change) =>
        inTurn(async () => {
          const threshold = { ...thresholdsOf(get(), profileId)[key], ...change };
          await database.thresholds.save(profileId, key, threshold);
          set(withThreshold(get(), { profileId, parameter: key, ...threshold }));
        }),
    };
  });
