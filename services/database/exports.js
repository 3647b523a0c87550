import { sessionsMatching } from './sessionFilter';
import { SELECT_SESSIONS, toSession } from './sessionRows';

export const exportQueries = (connection) => ({
  /** A profile's sessions that pass a filter, oldest first. */
  async sessions(profileId, filter) {
    const { where, values } = sessionsMatching(profileId, filter);
    const rows = await connection.all(`${SELECT_SESSIONS} WHERE ${where} ORDER BY started_at, key`, ...values);
    return rows.map(toSession);
  },
});
