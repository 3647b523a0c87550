import { RECENT_TESTS, averageOfTests } from '../../rules/recording/recovery';

/** Reads a profile's saved recovery tests. */
export const createRecoveries = ({ database }) => ({
  readPreviousTest: async (session) => (await database.recoveries.before(session, 1))[0] ?? null,

  /**
   * What a test is compared with. Only earlier tests count, so that a later one never changes the comparison. Null for
   * a first test.
   */
  async readComparison(session) {
    const [recent, best] = await Promise.all([
      database.recoveries.before(session, RECENT_TESTS),
      database.recoveries.bestBefore(session),
    ]);
    if (recent.length === 0) return null;
    const isNewBest = session.recovery.drop > Math.max(0, best.drop);
    return { previous: recent[0], best, average: averageOfTests(recent), isNewBest };
  },

  /** `filter` has the local dates `from` and `to`, and may have a `tag`. */
  async listTests(profileId, filter, { skip, limit }) {
    const tests = await database.recoveries.page(profileId, filter, { skip, limit: limit + 1 });
    return { tests: tests.slice(0, limit), hasMore: tests.length > limit };
  },
});
