import { sessionsMatching } from './sessionFilter';
import { SELECT_SESSIONS, toSession } from './sessionRows';

const BEFORE_ALL = { startedAt: Number.MAX_SAFE_INTEGER, key: 0 };
const RARE_TAG = 100;

/** The History list. */
export function historyQueries(connection) {
  const isRare = async (tag) =>
    !(await connection.first(`SELECT 1 FROM session_tags WHERE tag = ? LIMIT 1 OFFSET ${RARE_TAG}`, tag));

  return {
    /** Newest first, going on from the session `after`. */
    async page(profileId, limit, after = BEFORE_ALL, filter = {}) {
      const { where, values } = sessionsMatching(profileId, filter);
      // To fill a page with a rare tag, going by date would look through the whole history.
      const byTag = filter.tag && (await isRare(filter.tag));
      const source = byTag ? 'session_tags CROSS JOIN sessions NOT INDEXED ON key = session AND tag = ?' : 'sessions';
      const rows = await connection.all(
        `${SELECT_SESSIONS} WHERE key IN (
           SELECT key FROM ${source} WHERE ${where} AND (started_at, key) < (?, ?)
           ORDER BY started_at DESC, key DESC LIMIT ?)`,
        ...(byTag ? [filter.tag] : []),
        ...values,
        after.startedAt,
        after.key,
        limit,
      );
      return rows.map(toSession).sort((a, b) => b.startedAt - a.startedAt || b.key - a.key);
    },
  };
}
