import { sessionsMatching } from './sessionFilter';
import { SELECT_SESSIONS, toSession } from './sessionRows';

const SESSIONS_PER_PAGE = 200;
const BEFORE_ALL = { startedAt: -Number.MAX_SAFE_INTEGER, key: 0 };

/** A selection is a profile's sessions that pass a filter. With `lastKey`, none that was saved after that joins it. */
function conditionOf({ profileId, lastKey = Number.MAX_SAFE_INTEGER, ...filter }) {
  const { where, values } = sessionsMatching(profileId, filter);
  return { where: `${where} AND +key <= ?`, values: [...values, lastKey] };
}

/** What goes into a shared text or file. */
export function exportQueries(connection) {
  async function sessionsOf(selection, { after = BEFORE_ALL, order = 'ASC', limit }) {
    const { where, values } = conditionOf(selection);
    const rows = await connection.all(
      `${SELECT_SESSIONS} WHERE ${where} AND (started_at, key) > (?, ?) ORDER BY started_at ${order}, key ${order} LIMIT ?`,
      ...values,
      after.startedAt,
      after.key,
      limit,
    );
    return rows.map(toSession);
  }

  return {
    totals(selection) {
      const { where, values } = conditionOf(selection);
      return connection.first(
        `SELECT count(*) AS count, max(key) AS lastKey, min(local_date) AS firstDate, max(local_date) AS lastDate,
           total(type = 'spot' AND NOT is_long) AS shortCount, total(is_long) AS longCount,
           total(type = 'recovery') AS recoveryCount, total(sample_count) AS sampleCount,
           total(sample_count * sample_count) / total(sample_count) / 2 AS usualSecond,
           total(EXISTS (SELECT 1 FROM notes WHERE session = key)) > 0 AS hasNotes,
           total(EXISTS (SELECT 1 FROM session_tags WHERE session = key)) > 0 AS hasTags
         FROM sessions WHERE ${where}`,
        ...values,
      );
    },

    oldest: (selection, limit) => sessionsOf(selection, { limit }),

    newest: (selection, limit) => sessionsOf(selection, { limit, order: 'DESC' }),

    /** Awaits `onPage` with the sessions, oldest first. */
    async readPages(selection, onPage) {
      for (let after; ;) {
        const page = await sessionsOf(selection, { after, limit: SESSIONS_PER_PAGE });
        if (page.length === 0) return;
        await onPage(page);
        after = page.at(-1);
      }
    },
  };
}
