import { USUAL } from '../../rules/usualRange';
import { sessionsMatching } from './sessionFilter';

/** Where a measure's value for each matching session is, and what that session weighs within its day. */
function sourceOf(profileId, measureKey, filter) {
  const { where, values } = sessionsMatching(profileId, filter);
  // Going by date spares a sort, and the sessions outside the range.
  const sessions = 'sessions INDEXED BY sessions_by_date';
  if (measureKey === 'drop') {
    return {
      value: 'pr_drop',
      weight: '1.0',
      tables: `${sessions} CROSS JOIN recoveries ON recoveries.session = key`,
      where,
      values,
    };
  }
  // Recovery tests are taken at effort, so they are left out of averages.
  return {
    value: 'avg',
    weight: 'count',
    tables: `${sessions} CROSS JOIN summaries ON summaries.session = key`,
    where: `${where} AND type = 'spot' AND parameter = ?`,
    values: [...values, measureKey],
  };
}

/** Figures over many sessions, from the stored summaries alone. */
export const trendQueries = (connection) => ({
  /** `{ day, value }` for each date that has one, in order. */
  dailyValues(profileId, measureKey, filter) {
    const { value, weight, tables, where, values } = sourceOf(profileId, measureKey, filter);
    return connection.all(
      `SELECT unixepoch(local_date) / 86400 AS day, sum(${value} * ${weight}) / sum(${weight}) AS value FROM ${tables}
       WHERE ${where} GROUP BY local_date ORDER BY local_date`,
      ...values,
    );
  },

  /** The `count` of the matching sessions and the `total` of their values: for `all` of them, and for each tag. */
  totalsByTag(profileId, measureKey, filter) {
    const { value, tables, where, values } = sourceOf(profileId, measureKey, filter);
    const totals = `count(*) AS count, total(${value}) AS total FROM ${tables}`;
    return connection.enqueue(async (db) => ({
      all: await db.getFirstAsync(`SELECT ${totals} WHERE ${where}`, values),
      tagged: await db.getAllAsync(
        `SELECT tag, ${totals} CROSS JOIN session_tags ON session_tags.session = key WHERE ${where} GROUP BY tag`,
        values,
      ),
    }));
  },

  /** Those of `kinds` that have a matching session. */
  async kindsPresent(profileId, kinds, filter) {
    const conditions = kinds.map((kind) => sessionsMatching(profileId, { ...filter, kind }));
    const columns = conditions.map(({ where }, at) => `EXISTS (SELECT 1 FROM sessions WHERE ${where}) AS ${kinds[at]}`);
    const present = await connection.first(
      `SELECT ${columns.join(', ')}`,
      ...conditions.flatMap(({ values }) => values),
    );
    return kinds.filter((kind) => present[kind]);
  },

  /** `{ parameter, avg }` of the sessions that make the usual range for one of this kind that starts `at` that time. */
  earlierAverages(profileId, kind, at) {
    const { where, values } = sessionsMatching(profileId, { kind });
    return connection.all(
      `SELECT parameter, avg FROM summaries WHERE session IN (
         SELECT key FROM sessions WHERE ${where} AND started_at >= ? AND started_at < ?
         ORDER BY started_at DESC, key DESC LIMIT ${USUAL.sessions})`,
      ...values,
      at - USUAL.withinMs,
      at,
    );
  },
});
