import { sessionsMatching } from './sessionFilter';
import { SELECT_SESSIONS, toSession } from './sessionRows';

const BEFORE_ALL = { startedAt: Number.MAX_SAFE_INTEGER, key: 0 };

/** A profile's sessions that pass a filter. */
export function historyQueries(connection) {
  return {
    /** Newest first, going on from the session `after`. */
    async page(profileId, limit, after = BEFORE_ALL, filter) {
      const { where, values } = sessionsMatching(profileId, filter);
      const rows = await connection.all(
        `${SELECT_SESSIONS} WHERE key IN (
           SELECT key FROM sessions WHERE ${where} AND (started_at, key) < (?, ?)
           ORDER BY started_at DESC, key DESC LIMIT ?)`,
        ...values,
        after.startedAt,
        after.key,
        limit,
      );
      return rows.map(toSession).sort((a, b) => b.startedAt - a.startedAt || b.key - a.key);
    },

    /** Oldest first. */
    async all(profileId, filter) {
      const { where, values } = sessionsMatching(profileId, filter);
      const rows = await connection.all(`${SELECT_SESSIONS} WHERE ${where} ORDER BY started_at, key`, ...values);
      return rows.map(toSession);
    },

    async count(profileId, filter) {
      const { where, values } = sessionsMatching(profileId, filter);
      return (await connection.first(`SELECT count(*) AS count FROM sessions WHERE ${where}`, ...values)).count;
    },

    /** The months that have a session, newest first. */
    async months(profileId, filter) {
      const { where, values } = sessionsMatching(profileId, filter);
      const sql = `SELECT DISTINCT substr(local_date, 1, 7) AS month FROM sessions WHERE ${where} ORDER BY 1 DESC`;
      return (await connection.all(sql, ...values)).map(({ month }) => month);
    },

    /** All that a search looks through: the `notes` as `[key, note]`, and the profile's `ownTags`. */
    async texts(profileId) {
      // Many rows cross from SQLite much faster as one JSON text.
      const { notes, tags } = await connection.first(
        `SELECT (SELECT json_group_array(name) FROM tags WHERE profile_id = ?1) AS tags,
           json_group_array(json_array(session, note)) AS notes
         FROM notes WHERE session IN (SELECT key FROM sessions WHERE profile_id = ?1)`,
        profileId,
      );
      return { notes: JSON.parse(notes), ownTags: JSON.parse(tags) };
    },
  };
}
