import { createStore } from 'zustand/vanilla';
import { kindOf } from '../rules/sessionKinds';
import { compareByTag } from '../rules/tagComparison';
import { localDate } from '../rules/time';
import { MEASURES, buildTrend, rangeDates } from '../rules/trends';
import { usualRanges } from '../rules/usualRange';

/** Reads over many sessions. A `filter` can have a `kind` and a `tag`. */
export const createTrendStore = ({ database, clock }) =>
  createStore(() => {
    const datesOf = (rangeKey) => rangeDates(rangeKey, localDate(clock.now(), clock.utcOffset()));

    const trendOver = async (profileId, measureKey, dates, filter) =>
      buildTrend(await database.trends.dailyValues(profileId, measureKey, { ...filter, ...dates }), dates);

    const usualAt = async (profileId, kind, at) =>
      usualRanges(await database.trends.earlierAverages(profileId, kind, at));

    return {
      datesOf,

      readTrend: (profileId, measureKey, rangeKey, filter) =>
        trendOver(profileId, measureKey, datesOf(rangeKey), filter),

      /** The trend of each measure, by its key. */
      async readRange(profileId, dates, filter) {
        const read = async ({ key }) => [key, await trendOver(profileId, key, dates, filter)];
        return Object.fromEntries(await Promise.all(MEASURES.map(read)));
      },

      /** For the sessions of one kind, since a night and a spot reading differ more than a tag can explain. */
      async readTagComparisons(profileId, measureKey, dates, kind) {
        const { all, tagged } = await database.trends.totalsByTag(profileId, measureKey, { ...dates, kind });
        return compareByTag(all, tagged);
      },

      hasSessions: database.trends.hasSessions,

      /** Null for a recovery test, which has none. */
      readUsualFor: async (session) =>
        session.type === 'spot' ? usualAt(session.profileId, kindOf(session), session.startedAt) : null,

      readUsualToday: (profileId, kind) => usualAt(profileId, kind, clock.now()),

      readTotals: (profileId, rangeKey) => database.trends.totals(profileId, datesOf(rangeKey)),

      listRange: (profileId, rangeKey) => database.exports.between(profileId, datesOf(rangeKey)),
    };
  });
