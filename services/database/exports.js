/** What goes into a shared file. */
export const exportQueries = (connection) => ({
  /** Oldest first, with what a CSV needs of each. */
  between: (profileId, { from, to }) =>
    connection.all(
      `SELECT id, type, started_at AS startedAt, utc_offset AS utcOffset, sample_count AS sampleCount FROM sessions
       WHERE profile_id = ? AND state = 'saved' AND local_date BETWEEN ? AND ? ORDER BY started_at, key`,
      profileId,
      from,
      to,
    ),
});
