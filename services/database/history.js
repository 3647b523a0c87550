import { searchable } from '../../rules/search';
import { STANDARD_TAGS } from '../../rules/tags';
import { sessionsMatching } from './sessionFilter';
import { SELECT_SESSIONS, toSession } from './sessionRows';

const BEFORE_ALL = { startedAt: Number.MAX_SAFE_INTEGER, key: 0 };

const HAS_TERM = `(key IN (SELECT value FROM json_each(?)) OR EXISTS (
  SELECT 1 FROM session_tags WHERE session = sessions.key AND tag IN (SELECT value FROM json_each(?))))`;

/** History's filter has two more parts: the last `month` to list, as 2027-01, and the `matches` that `search` gave. */
function listed(profileId, { month, matches = [], ...filter } = {}) {
  const { where, values } = sessionsMatching(profileId, filter);
  const parts = [
    [where, ...values],
    month && ['local_date <= ?', `${month}-31`],
    ...matches.map(({ keys, tags }) => [HAS_TERM, JSON.stringify(keys), JSON.stringify(tags)]),
  ].filter(Boolean);
  return { where: parts.map(([sql]) => sql).join(' AND '), values: parts.flatMap(([, ...bound]) => bound) };
}

/** The History list. */
export function historyQueries(connection) {
  /** Many rows cross from SQLite much faster as one JSON text. */
  const allAsOne = async (sql, ...values) => JSON.parse((await connection.first(sql, ...values)).list);

  return {
    /** Newest first, going on from the session `after`. */
    async page(profileId, limit, after = BEFORE_ALL, filter) {
      const { where, values } = listed(profileId, filter);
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

    async count(profileId, filter) {
      const { where, values } = listed(profileId, filter);
      return (await connection.first(`SELECT count(*) AS count FROM sessions WHERE ${where}`, ...values)).count;
    },

    /** The months that have a session, newest first. */
    async months(profileId, filter) {
      const { where, values } = listed(profileId, filter);
      const sql = `SELECT DISTINCT substr(local_date, 1, 7) AS month FROM sessions WHERE ${where} ORDER BY 1 DESC`;
      return (await connection.all(sql, ...values)).map(({ month }) => month);
    },

    /**
     * For each of `terms`, the `keys` of the sessions whose note holds it, and the `tags` that do. SQLite knows the
     * letter case of English only, so the texts are compared here.
     */
    async search(profileId, terms) {
      if (terms.length === 0) return [];
      const [notes, ownTags] = await Promise.all([
        allAsOne(
          `SELECT json_group_array(json_array(session, note)) AS list FROM notes
           WHERE session IN (SELECT key FROM sessions WHERE profile_id = ?)`,
          profileId,
        ),
        allAsOne('SELECT json_group_array(name) AS list FROM tags WHERE profile_id = ?', profileId),
      ]);
      const texts = notes.map(([key, note]) => ({ key, text: searchable(note) }));
      return terms.map((term) => ({
        keys: texts.filter(({ text }) => text.includes(term)).map(({ key }) => key),
        tags: [...STANDARD_TAGS, ...ownTags].filter((tag) => searchable(tag).includes(term)),
      }));
    },
  };
}
