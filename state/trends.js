import { mapParameters } from '../rules/parameters';
import { compareByTag } from '../rules/tagComparison';
import { localDate } from '../rules/time';
import { MEASURES, buildTrend, rangeDates } from '../rules/trends';
import { usualRange } from '../rules/usualRange';

// Nobody takes a test each day, so the days between two are not missing.
const trendOf = (measureKey, days, dates) => ({ ...buildTrend(days, dates), isOccasional: measureKey === 'drop' });

/** Reads over many sessions. A `filter` can have a `kind` and a `tag`. */
export function createTrends({ database, clock, config }) {
  const datesOf = (rangeKey) => rangeDates(rangeKey, localDate(clock.now(), clock.utcOffset()));

  async function usualAt(at, session) {
    if (session.type !== 'spot') return null;
    const averages = await database.trends.earlierAverages(session.profileId, session.kind, at);
    return mapParameters(({ key }) => usualRange(averages[key]));
  }

  return {
    datesOf,

    /** What Trends draws: a `trend`, the `kinds` of session in it, and today's `usual` range if that is one kind. */
    async readView(profileId, measureKey, rangeKey, filter = {}) {
      const dates = datesOf(rangeKey);
      const read = await database.trends.overview(profileId, measureKey, { ...filter, ...dates }, clock.now());
      const { days, hasShort, hasLong } = read.daily;
      const view = { dates, trend: trendOf(measureKey, days, dates) };
      if (measureKey === 'drop') return { ...view, kinds: ['recovery'], usual: null };

      const kinds = [hasShort && 'reading', hasLong && 'night'].filter(Boolean);
      return {
        ...view,
        kinds,
        usual: kinds.length === 1 ? usualRange(read[kinds[0]]) : null,
        hasReadings: Boolean(read.hasReadings),
        leavesOutTests: Boolean(read.hasTests) && !config.regionFeaturesDisabled,
      };
    },

    /** The trend of each measure, by its key. */
    async readRange(profileId, dates, filter) {
      const read = async ({ key }) => {
        const days = await database.trends.dailyValues(profileId, key, { ...filter, ...dates });
        return [key, trendOf(key, days, dates)];
      };
      return Object.fromEntries(await Promise.all(MEASURES.map(read)));
    },

    /** For the sessions of one kind, since a night and a spot reading differ more than a tag can explain. */
    async readTagComparisons(profileId, measureKey, dates, kind) {
      const { everything, tagged } = await database.trends.totalsByTag(profileId, measureKey, { ...dates, kind });
      return { kind, hasTags: tagged.length > 0, lines: compareByTag(everything, tagged) };
    },

    /** For each parameter. Null for a recovery test, which has none. */
    readUsualFor: (session) => usualAt(session.startedAt, session),

    /** The same for a session of its kind that began now. */
    readUsualToday: (session) => usualAt(clock.now(), session),
  };
}
