import { sessionsMatching } from './sessionFilter';

const NEWEST_FIRST = 'started_at DESC, key DESC';

/** A profile's saved recovery tests, from their stored results alone. */
export function recoveryQueries(connection) {
  function select(profileId, filter, rest, ...restValues) {
    const { where, values } = sessionsMatching(profileId, { ...filter, kind: 'recovery' });
    return connection.all(
      `SELECT id, started_at AS startedAt, utc_offset AS utcOffset, peak_pr AS peakPr, pr60, pr_drop AS "drop"
       FROM sessions INDEXED BY sessions_by_kind
       WHERE ${where} ${rest}`,
      ...values,
      ...restValues,
    );
  }

  const earlier = ({ profileId, startedAt, key }, order, limit) =>
    select(profileId, {}, `AND (started_at, key) < (?, ?) ORDER BY ${order} LIMIT ?`, startedAt, key, limit);

  return {
    /** The last `limit` tests before a session, newest first. */
    before: (session, limit) => earlier(session, NEWEST_FIRST, limit),

    bestBefore: async (session) => (await earlier(session, `pr_drop DESC, ${NEWEST_FIRST}`, 1))[0],

    /**
     * Newest first. The bound on `started_at` lets SQLite stop early. It drops no test, since no zone is a whole day
     * from UTC.
     */
    page: (profileId, filter, { skip, limit }) =>
      select(
        profileId,
        filter,
        `AND started_at > (strftime('%s', ?) - 86400) * 1000 ORDER BY ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
        filter.from,
        limit,
        skip,
      ),
  };
}
