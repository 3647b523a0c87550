/** The events of the sensor report. The format's trigger keeps only the last 500. */
export const linkEventTable = (connection) => ({
  /** One that repeats the last is counted there, so a night of failed connects does not push out what led to it. */
  append: (events) =>
    connection.unannounced.transaction(async (db) => {
      for (const { at, what, code } of events) {
        const { changes } = await db.runAsync(
          `UPDATE link_events SET times = times + 1, last_at = ?
           WHERE key = (SELECT max(key) FROM link_events) AND what = ? AND code = ?`,
          [at, what, code],
        );
        if (changes > 0) continue;
        await db.runAsync('INSERT INTO link_events (at, what, code) VALUES (?, ?, ?)', [at, what, code]);
      }
    }),

  list: () => connection.all('SELECT at, what, code, times, last_at AS lastAt FROM link_events ORDER BY key'),
});
