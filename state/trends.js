import { createStore } from 'zustand/vanilla';
import { localDate } from '../rules/time';
import { buildTrend, rangeDates } from '../rules/trends';

/** Reads over a range of dates. */
export const createTrendStore = ({ database, clock }) =>
  createStore(() => {
    const today = () => localDate(clock.now(), clock.utcOffset());

    return {
      async readTrend(profileId, measureKey, rangeKey) {
        const dates = rangeDates(rangeKey, today());
        const days = await (measureKey === 'drop'
          ? database.trends.dailyDrops(profileId, dates)
          : database.trends.dailyAverages(profileId, measureKey, dates));
        return buildTrend(days, dates, today());
      },

      readTotals: (profileId, rangeKey) => database.trends.totals(profileId, rangeDates(rangeKey, today())),

      listRange: (profileId, rangeKey) => database.exports.between(profileId, rangeDates(rangeKey, today())),
    };
  });
