import { createStore } from 'zustand/vanilla';
import { KIND_NAMES } from '../rules/sessionFilter';
import { kindOf } from '../rules/sessionKinds';
import { compareByTag } from '../rules/tagComparison';
import { localDate } from '../rules/time';
import { MEASURES, buildTrend, rangeDates } from '../rules/trends';
import { usualRanges } from '../rules/usualRange';

/** Reads over many sessions. A `filter` can have a `kind` and a `tag`. */
export const createTrendStore = ({ database, clock, config }) =>
  createStore(() => {
    const datesOf = (rangeKey) => rangeDates(rangeKey, localDate(clock.now(), clock.utcOffset()));

    const trendOver = async (profileId, measureKey, dates, filter) => ({
      ...buildTrend(await database.trends.dailyValues(profileId, measureKey, { ...filter, ...dates }), dates),
      // Nobody takes a test each day, so the days between two are not missing.
      isOccasional: measureKey === 'drop',
    });

    const usualAt = async (profileId, kind, at) =>
      usualRanges(await database.trends.earlierAverages(profileId, kind, at));

    return {
      datesOf,

      readTrend: (profileId, measureKey, rangeKey, filter) =>
        trendOver(profileId, measureKey, datesOf(rangeKey), filter),

      /** What Trends draws: a `trend`, the `kinds` of session in it, and today's `usual` range if that is one kind. */
      async readView(profileId, measureKey, rangeKey, filter = {}) {
        const dates = datesOf(rangeKey);
        const ofTests = measureKey === 'drop';
        const asked = ofTests ? ['recovery'] : filter.kind ? [filter.kind] : Object.keys(KIND_NAMES);
        const trend = await trendOver(profileId, measureKey, dates, filter);
        const present = await database.trends.kindsPresent(profileId, asked, { ...filter, ...dates });
        const kinds = present.filter((kind) => ofTests || kind !== 'recovery');
        const hasBand = kinds.length === 1 && !ofTests;
        const usual = hasBand ? (await usualAt(profileId, kinds[0], clock.now()))[measureKey] : null;
        return {
          dates,
          trend,
          kinds,
          usual,
          leavesOutTests: kinds.length < present.length && !config.regionFeaturesDisabled,
        };
      },

      /** The trend of each measure, by its key. */
      async readRange(profileId, dates, filter) {
        const read = async ({ key }) => [key, await trendOver(profileId, key, dates, filter)];
        return Object.fromEntries(await Promise.all(MEASURES.map(read)));
      },

      /** For the sessions of one kind, since a night and a spot reading differ more than a tag can explain. */
      async readTagComparisons(profileId, measureKey, dates, kind) {
        const { all, tagged } = await database.trends.totalsByTag(profileId, measureKey, { ...dates, kind });
        return { kind, hasTags: tagged.length > 0, lines: compareByTag(all, tagged) };
      },

      /** Null for a recovery test, which has none. */
      readUsualFor: async (session) =>
        session.type === 'spot' ? usualAt(session.profileId, kindOf(session), session.startedAt) : null,
    };
  });
