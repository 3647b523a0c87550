import { sessionsMatching } from './sessionFilter';
import { SELECT_SAVED, toSession } from './sessionRows';

const BEFORE_ALL = { startedAt: Number.MAX_SAFE_INTEGER, key: 0 };

/** The History list. */
export const historyQueries = (connection) => ({
  /** Newest first, going on from the session `after`. */
  async page(profileId, limit, after = BEFORE_ALL, filter = {}) {
    const { where, values } = sessionsMatching(profileId, filter);
    const rows = await connection.all(
      `${SELECT_SAVED} AND ${where} AND (started_at, key) < (?, ?) ORDER BY started_at DESC, key DESC LIMIT ?`,
      ...values,
      after.startedAt,
      after.key,
      limit,
    );
    return rows.map(toSession);
  },
});
