import { mapParameters } from '../../rules/parameters';
import { USUAL } from '../../rules/usualRange';
import { sessionsMatching } from './sessionFilter';

// Each query here is `{ sql, values }` and gives one JSON value, which crosses from the native side faster than rows.

/** Where a measure's value for each matching session is, and what that session weighs within its day. */
function sourceOf(profileId, measureKey, filter) {
  const { where, values } = sessionsMatching(profileId, filter);
  if (measureKey === 'drop') {
    return { value: 'pr_drop', weight: '1.0', tables: 'sessions', where: `${where} AND kind = 'recovery'`, values };
  }
  const weight = `${measureKey}_count`;
  return {
    value: `${measureKey}_avg`,
    weight,
    tables: 'sessions',
    where: `${where} AND type = 'spot' AND ${weight}`,
    values,
  };
}

const dailyValues = ({ value, weight, tables, where, values }) => ({
  sql: `SELECT json_object('days', json_group_array(json_object('day', day, 'value', value)),
          'hasShort', total(NOT allLong) > 0, 'hasLong', total(anyLong) > 0)
        FROM (SELECT unixepoch(local_date) / 86400 AS day, sum(${value} * ${weight}) / sum(${weight}) AS value,
                min(is_long) AS allLong, max(is_long) AS anyLong
              FROM ${tables} WHERE ${where} GROUP BY local_date ORDER BY local_date)`,
  values,
});

function anySession(profileId, type, filter) {
  const { where, values } = sessionsMatching(profileId, filter);
  return { sql: `SELECT EXISTS (SELECT 1 FROM sessions WHERE ${where} AND type = ?)`, values: [...values, type] };
}

/** Of the sessions that make the usual range for one of this kind that starts `at` that time. */
function earlierAverages(profileId, parameterKey, kind, at) {
  const { where, values } = sessionsMatching(profileId, { kind });
  return {
    sql: `SELECT json_group_array(avg) FILTER (WHERE avg IS NOT NULL) FROM (
            SELECT ${parameterKey}_avg AS avg FROM sessions WHERE ${where} AND started_at >= ? AND started_at < ?
            ORDER BY started_at DESC, key DESC LIMIT ${USUAL.sessions})`,
    values: [...values, at - USUAL.withinMs, at],
  };
}

/** Figures over many sessions, from the stored summaries alone. */
export function trendQueries(connection) {
  /** Gives each query's result under its name. They go as one statement, since each costs several crossings. */
  async function readTogether(queries) {
    const named = Object.entries(queries);
    const columns = named.map(([name, { sql }]) => `(${sql}) AS ${name}`);
    const row = await connection.first(`SELECT ${columns.join(', ')}`, ...named.flatMap(([, { values }]) => values));
    return Object.fromEntries(named.map(([name]) => [name, JSON.parse(row[name])]));
  }

  return {
    /** `{ day, value }` for each date that has one, in order. */
    async dailyValues(profileId, measureKey, filter) {
      return (await readTogether({ daily: dailyValues(sourceOf(profileId, measureKey, filter)) })).daily.days;
    },

    /**
     * The `daily` values with the kinds of session behind them, whether the filter takes in any reading or test, and
     * the averages for the usual range of a `short` and of a `long` session that would start `now`.
     */
    overview: (profileId, measureKey, filter, now) =>
      readTogether({
        daily: dailyValues(sourceOf(profileId, measureKey, filter)),
        hasReadings: anySession(profileId, 'spot', filter),
        hasTests: anySession(profileId, 'recovery', filter),
        reading: earlierAverages(profileId, measureKey === 'drop' ? 'pr' : measureKey, 'reading', now),
        night: earlierAverages(profileId, measureKey === 'drop' ? 'pr' : measureKey, 'night', now),
      }),

    /** For each parameter. */
    earlierAverages: (profileId, kind, at) =>
      readTogether(mapParameters(({ key }) => earlierAverages(profileId, key, kind, at))),

    /** The `count` of the matching sessions and the `total` of their values: for `everything`, and for each tag. */
    totalsByTag(profileId, measureKey, filter) {
      const { value, tables, where, values } = sourceOf(profileId, measureKey, filter);
      const totals = `'count', count(*), 'total', total(${value})`;
      const byTag = `SELECT json_object('tag', tag, ${totals}) AS one
        FROM ${tables} CROSS JOIN session_tags ON session_tags.session = key WHERE ${where} GROUP BY tag`;
      return readTogether({
        everything: { sql: `SELECT json_object(${totals}) FROM ${tables} WHERE ${where}`, values },
        tagged: { sql: `SELECT json_group_array(json(one)) FROM (${byTag})`, values },
      });
    },
  };
}
