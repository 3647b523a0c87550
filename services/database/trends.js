const IN_RANGE = "profile_id = ? AND state = 'saved' AND local_date BETWEEN ? AND ?";
const DAY = "CAST(strftime('%s', local_date) AS INTEGER) / 86400 AS day";
const WEIGHTED_AVERAGE = 'sum(avg * count) / sum(count)';
// Recovery tests are taken at effort, so they are left out of averages.
const SPOT_SUMMARIES = `sessions CROSS JOIN summaries ON session = key WHERE ${IN_RANGE} AND type = 'spot'`;

/** Figures over a range of local dates, from the stored summaries alone. */
export const trendQueries = (connection) => ({
  dailyAverages: (profileId, parameter, { from, to }) =>
    connection.all(
      `SELECT ${DAY}, ${WEIGHTED_AVERAGE} AS value, sum(count) AS count FROM ${SPOT_SUMMARIES} AND parameter = ?
       GROUP BY local_date ORDER BY local_date`,
      profileId,
      from,
      to,
      parameter,
    ),

  dailyDrops: (profileId, { from, to }) =>
    connection.all(
      `SELECT ${DAY}, avg(pr_drop) AS value, count(*) AS count FROM sessions CROSS JOIN recoveries ON session = key
       WHERE ${IN_RANGE} GROUP BY local_date ORDER BY local_date`,
      profileId,
      from,
      to,
    ),

  totals: (profileId, { from, to }) =>
    connection.enqueue(async (db) => {
      const range = [profileId, from, to];
      const totals = await db.getFirstAsync(
        `SELECT min(local_date) AS firstDate, max(local_date) AS lastDate, total(sample_count) AS sampleCount,
           total(type = 'spot') AS spotCount, total((type = 'spot') * (ended_at - started_at)) / 1000 AS spotSeconds,
           count(pr_drop) AS recoveryCount, avg(pr_drop) AS averageDrop
         FROM sessions LEFT JOIN recoveries ON session = key WHERE ${IN_RANGE}`,
        range,
      );
      const figures = await db.getAllAsync(
        `SELECT parameter, min(min) AS min, ${WEIGHTED_AVERAGE} AS avg, max(max) AS max FROM ${SPOT_SUMMARIES}
         GROUP BY parameter`,
        range,
      );
      return { ...totals, summary: Object.fromEntries(figures.map((row) => [row.parameter, row])) };
    }),
});
