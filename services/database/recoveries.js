const TESTS = `
  SELECT id, started_at AS startedAt, utc_offset AS utcOffset, peak_pr AS peakPr, pr60, pr_drop AS "drop"
  FROM sessions CROSS JOIN recoveries ON session = key
  WHERE profile_id = ? AND state = 'saved' AND type = 'recovery'`;
const EARLIER = `${TESTS} AND (started_at, key) < (?, ?)`;
const NEWEST_FIRST = 'started_at DESC, key DESC';

/** A profile's saved recovery tests, from their stored results alone. */
export const recoveryQueries = (connection) => ({
  /** The last `limit` tests before a session, newest first. */
  before: ({ profileId, startedAt, key }, limit) =>
    connection.all(`${EARLIER} ORDER BY ${NEWEST_FIRST} LIMIT ?`, profileId, startedAt, key, limit),

  bestBefore: ({ profileId, startedAt, key }) =>
    connection.first(`${EARLIER} ORDER BY pr_drop DESC, ${NEWEST_FIRST} LIMIT 1`, profileId, startedAt, key),

  /** Newest first. No zone is a day from UTC, so the bound on the start loses nothing, and it ends the search. */
  between: (profileId, { from, to }, { tag, skip, limit }) =>
    connection.all(
      `${TESTS} AND started_at > (strftime('%s', ?) - 86400) * 1000 AND local_date BETWEEN ? AND ?
         AND (? IS NULL OR EXISTS (SELECT 1 FROM session_tags WHERE session_tags.session = key AND tag = ?))
       ORDER BY ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
      profileId,
      from,
      from,
      to,
      tag,
      tag,
      limit,
      skip,
    ),
});
