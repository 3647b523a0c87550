import { mapParameters } from '../../rules/parameters';

const SELECT_SAVED = `
  SELECT key, id, profile_id AS profileId, device_id AS deviceId, type, started_at AS startedAt,
    utc_offset AS utcOffset, ended_at AS endedAt, sample_count AS sampleCount, note, sync_state AS syncState,
    (SELECT json_group_object(parameter, json_object('min', min, 'avg', avg, 'max', max, 'count', count))
      FROM summaries WHERE session = key) AS summary,
    (SELECT json_object('peakPr', peak_pr, 'pr60', pr60, 'drop', pr_drop) FROM recoveries WHERE session = key) AS recovery
  FROM sessions WHERE state = 'saved'`;

function toSession(row) {
  const summary = JSON.parse(row.summary);
  return {
    ...row,
    seconds: (row.endedAt - row.startedAt) / 1000,
    summary: mapParameters(({ key }) => summary[key] ?? null),
    recovery: JSON.parse(row.recovery),
  };
}

const BEFORE_ALL = { startedAt: Number.MAX_SAFE_INTEGER, key: 0 };

/** Saved sessions. */
export const sessionTable = (connection) => ({
  /** Newest first, going on from the session `after`. */
  async page(profileId, limit, after = BEFORE_ALL) {
    const rows = await connection.all(
      `${SELECT_SAVED} AND profile_id = ? AND (started_at, key) < (?, ?) ORDER BY started_at DESC, key DESC LIMIT ?`,
      profileId,
      after.startedAt,
      after.key,
      limit,
    );
    return rows.map(toSession);
  },

  async get(id) {
    const row = await connection.first(`${SELECT_SAVED} AND id = ?`, id);
    return row && toSession(row);
  },

  /** Null for a short session, which has none stored. */
  async overview(id) {
    const row = await connection.first('SELECT json FROM overviews JOIN sessions ON key = session WHERE id = ?', id);
    return row && JSON.parse(row.json);
  },

  /** Oldest first, with what a CSV needs of each. */
  between: (profileId, { from, to }) =>
    connection.all(
      `SELECT id, type, started_at AS startedAt, utc_offset AS utcOffset, sample_count AS sampleCount FROM sessions
       WHERE profile_id = ? AND state = 'saved' AND local_date BETWEEN ? AND ? ORDER BY started_at, key`,
      profileId,
      from,
      to,
    ),

  setNote: (id, note) => connection.run('UPDATE sessions SET note = ? WHERE id = ?', note, id),

  /** Also discards a recording. */
  remove: (id) => connection.run('DELETE FROM sessions WHERE id = ?', id),
});
