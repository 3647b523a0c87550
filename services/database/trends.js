import { millisecondsInDay } from 'date-fns/constants';
import { placeOfLimit } from '../../rules/limits/timeBelow';
import { PARAMETER, inRange } from '../../rules/parameters';
import { KINDS } from '../../rules/sessions/sessionKinds';
import { addDays } from '../../rules/trends/dateRanges';
import { USUAL } from '../../rules/trends/usualRange';
import { SELECT_SESSIONS, toSession } from './sessionRows';

// A *selection* is a `profileId`, a `kind`, the `limits` in force and the `measures` to read. Most have the dates `from`
// and `to`, and some a `tag` that the sessions have, or with `isWithout`, lack. The index sessions_for_trends holds
// every column that is read, so a long range does not read the table.

const DAYS = 'unixepoch(local_date) / 86400 AS days';
const TAGS = '(SELECT json_group_array(tag) FROM session_tags WHERE session = key)';
const HAS_TAG = 'EXISTS (SELECT 1 FROM session_tags WHERE session = key AND tag = ?)';
const LAST_NIGHTS = 'local_date >= ? AND local_date < ? GROUP BY local_date ORDER BY local_date DESC';
const LAST_SESSIONS = 'started_at >= ? AND started_at < ? ORDER BY started_at DESC, key DESC';

// SQLite writes a whole number as text several times faster than a fraction.
const SCALE = 1e9;

function valueOfSession({ key }, limits) {
  if (PARAMETER[key]) return `${key}_avg`;
  if (key === 'lowest') return 'spo2_min';
  if (key === 'drop') return 'pr_drop';
  const path = `$[${placeOfLimit(limits.spo2.low)}][${key === 'timeBelow' ? 0 : 1}]`;
  return `iif(spo2_count > 0, ifnull(spo2_below ->> '${path}', 0), NULL)`;
}

function valueOfDay(measure, limits) {
  const { key, ofDay } = measure;
  if (PARAMETER[key]) return `sum(${key}_avg * ${key}_count) / sum(${key}_count)`;
  return `${ofDay}(${valueOfSession(measure, limits)})`;
}

const valueColumns = ({ measures, limits }, byDay) =>
  measures.map((measure) => `${(byDay ? valueOfDay : valueOfSession)(measure, limits)} AS "${measure.key}"`);

/**
 * A query and its values, for a row for each session, or `byDay` for each date. A date's nights are always one row. It
 * has a column for each measure, and the `others`.
 */
function rowsOf(selection, others = [], byDay = selection.kind === 'night') {
  const { profileId, kind, from, to, tag, isWithout } = selection;
  const wanted = isWithout ? 0 : 1;
  const sql = `SELECT ${[...valueColumns(selection, byDay), ...others]} FROM sessions
    WHERE profile_id = ? AND kind = ? AND local_date BETWEEN ? AND ?
    ${tag && kind !== 'night' ? `AND ${HAS_TAG} = ${wanted}` : ''}
    ${byDay ? 'GROUP BY local_date' : ''}
    ${tag && kind === 'night' ? `HAVING max(${HAS_TAG}) = ${wanted}` : ''}
    ORDER BY ${byDay ? 'local_date' : 'local_date, started_at'}`;
  return [sql, profileId, kind, from, to, ...(tag ? [tag] : [])];
}

/** A damaged figure that is impossible counts as missing. */
const unscaled = (measure, scaled) => (scaled !== null && inRange(measure, scaled / SCALE) ? scaled / SCALE : null);

/** Reads many sessions' stored figures, and never a sample. */
export function trendQueries(connection) {
  /**
   * Rows as one list for each column: each measure's `values` by its key, and those that `others` names. As JSON they
   * cross from the native side much faster than rows do.
   */
  async function readLists([sql, ...bound], measures, others = []) {
    const lists = [
      ...measures.map(({ key }) => `json_group_array(CAST(round("${key}" * ${SCALE}) AS INTEGER)) AS "${key}"`),
      ...others.map((name) => `'[' || ifnull(group_concat(${name}), '') || ']' AS ${name}`),
    ];
    const row = await connection.first(`SELECT ${lists} FROM (${sql})`, ...bound);
    const read = { values: {} };
    for (const name of others) read[name] = JSON.parse(row[name]);
    for (const one of measures) read.values[one.key] = JSON.parse(row[one.key]).map((value) => unscaled(one, value));
    return read;
  }

  return {
    /** The `days` that have a session, and each one's `values`. */
    daily: (selection) => readLists(rowsOf(selection, [DAYS], true), selection.measures, ['days']),

    /** The `days`, `tags` and `values` of the sessions or whole nights, in time order. */
    async tagged(selection) {
      const isNight = selection.kind === 'night';
      const tags = `${isNight ? `json_group_array(json(${TAGS}))` : TAGS} AS tags`;
      const read = await readLists(rowsOf(selection, [DAYS, tags]), selection.measures, ['days', 'tags']);
      return isNight ? { ...read, tags: read.tags.map((ofParts) => [].concat(...ofParts)) } : read;
    },

    /** How many sessions or whole nights there are in `all`, and how many have each measure, by its key. */
    counts({ measures, ...selection }) {
      const [sql, ...bound] = rowsOf({ ...selection, measures: measures.filter(({ comesWith }) => !comesWith) });
      const counts = measures.map(({ key, comesWith = key }) => `count("${comesWith}") AS "${key}"`);
      return connection.first(`SELECT count(*) AS "all", ${counts} FROM (${sql})`, ...bound);
    },

    /** Each measure's values in what is usual for a session that starts `at` that time, or for the night of `date`. */
    async earlier(selection, { at, date }) {
      const { profileId, kind, measures } = selection;
      const isNight = kind === 'night';
      const bounds = isNight ? [addDays(date, -USUAL.days), date] : [at - USUAL.days * millisecondsInDay, at];
      const sql = `SELECT ${valueColumns(selection, isNight)} FROM sessions WHERE profile_id = ? AND kind = ?
        AND ${isNight ? LAST_NIGHTS : LAST_SESSIONS} LIMIT ${USUAL.sessions}`;
      return (await readLists([sql, profileId, kind, ...bounds], measures)).values;
    },

    /** The other Night sessions of this one's date. */
    async otherParts({ profileId, localDate, key }) {
      const sql = `${SELECT_SESSIONS} WHERE profile_id = ? AND kind = 'night' AND local_date = ? AND key != ?`;
      return (await connection.all(sql, profileId, localDate, key)).map(toSession);
    },

    /** The `kinds` that a profile has, and its `choice` as it last left Trends. At first that is its commonest kind. */
    async opening(profileId) {
      const { kinds, json, kind } = await connection.first(
        `SELECT json,
           (SELECT json_group_array(value) FROM json_each(?2)
            WHERE EXISTS (SELECT 1 FROM sessions WHERE profile_id = ?1 AND kind = value)) AS kinds,
           coalesce(json ->> 'kind',
             (SELECT kind FROM sessions WHERE profile_id = ?1 GROUP BY kind ORDER BY count(*) DESC LIMIT 1)) AS kind
         FROM (SELECT 1) LEFT JOIN trend_choices ON profile_id = ?1`,
        profileId,
        JSON.stringify(Object.keys(KINDS)),
      );
      return { kinds: JSON.parse(kinds), choice: { ...JSON.parse(json), kind } };
    },

    /** No screen needs to hear of this: Trends is showing it already. */
    saveChoice: (profileId, { kind, measureKey, range }) =>
      connection.unannounced.run(
        'INSERT INTO trend_choices (profile_id, json) VALUES (?, ?) ON CONFLICT DO UPDATE SET json = excluded.json',
        profileId,
        JSON.stringify({ kind, measureKey, range }),
      ),
  };
}
