import { placeOfLimit } from '../../rules/limits/timeBelow';
import { PARAMETERS } from '../../rules/parameters';
import { KINDS } from '../../rules/sessions/sessionKinds';
import { USUAL } from '../../rules/trends/usualRange';

// The index sessions_for_trends holds all of these, so a long range does not read the table.
const STORED = `key, local_date, pr_drop, spo2_min, spo2_below, ${PARAMETERS.map(({ key }) => `${key}_avg, ${key}_count`)}`;

// SQLite writes a whole number as text several times faster than a fraction.
const SCALE = 1e9;
const AVERAGES = PARAMETERS.flatMap(({ key }) => [`CAST(round(${key}_avg * ${SCALE}) AS INTEGER)`, `${key}_count`]);

/** Of a night's figures below each limit, only those at `place` are read. */
const columnsFor = (place) => [
  'unixepoch(local_date) / 86400',
  'json((SELECT json_group_array(tag) FROM session_tags WHERE session = key))',
  'pr_drop',
  'CAST(spo2_min AS INTEGER)',
  place === null ? 'NULL' : `spo2_below -> ${place}`,
  ...AVERAGES,
];

/** As much of a session as its measures need, and its date as a `day`. */
function toOutline(row, place) {
  const [day, tags, drop, lowest, below] = row;
  const summary = {};
  let at = row.length - AVERAGES.length;
  for (const { key } of PARAMETERS) {
    summary[key] = row[at + 1] > 0 ? { avg: row[at] / SCALE, count: row[at + 1] } : null;
    at += 2;
  }
  if (summary.spo2) summary.spo2.min = lowest;
  return { day, tags, summary, spo2Below: below ? { [place]: below } : [], recovery: drop === null ? null : { drop } };
}

/** Trends' filter follows a tag that is renamed, and goes when the tag does. */
export const replaceTrendTag = (db, profileId, name, newName = null) =>
  db.runAsync('UPDATE trend_choices SET tag = ? WHERE profile_id = ? AND tag = ?', [newName, profileId, name]);

/** Reads many sessions' stored figures, and never a sample. */
export function trendQueries(connection) {
  /** They come as one JSON value, which crosses from the native side much faster than rows. */
  async function outlines(profileId, kind, limits, rest, ...values) {
    const place = kind === 'night' && limits.spo2 ? placeOfLimit(limits.spo2.low) : null;
    const { rows } = await connection.first(
      `SELECT json_group_array(json_array(${columnsFor(place)})) AS rows
       FROM (SELECT ${STORED} FROM sessions WHERE profile_id = ? AND kind = ? AND ${rest})`,
      profileId,
      kind,
      ...values,
    );
    return JSON.parse(rows).map((row) => toOutline(row, place));
  }

  return {
    /** In time order. */
    between: (profileId, kind, limits, { from, to }) =>
      outlines(profileId, kind, limits, 'local_date BETWEEN ? AND ? ORDER BY local_date, started_at', from, to),

    /** The sessions that make what is usual for one of this kind that starts `at` that time. */
    earlier: (profileId, kind, limits, at) =>
      outlines(
        profileId,
        kind,
        limits,
        `started_at >= ? AND started_at < ? ORDER BY started_at DESC, key DESC LIMIT ${USUAL.sessions}`,
        at - USUAL.withinMs,
        at,
      ),

    /** The `kinds` that a profile has, and its `choice` as it last left Trends. At first that is its commonest kind. */
    async opening(profileId) {
      const { kinds, json, kind, tag } = await connection.first(
        `SELECT json, tag,
           (SELECT json_group_array(value) FROM json_each(?2)
            WHERE EXISTS (SELECT 1 FROM sessions WHERE profile_id = ?1 AND kind = value)) AS kinds,
           coalesce(json ->> 'kind',
             (SELECT kind FROM sessions WHERE profile_id = ?1 GROUP BY kind ORDER BY count(*) DESC LIMIT 1)) AS kind
         FROM (SELECT 1) LEFT JOIN trend_choices ON profile_id = ?1`,
        profileId,
        JSON.stringify(Object.keys(KINDS)),
      );
      return { kinds: JSON.parse(kinds), choice: { ...JSON.parse(json), kind, tag } };
    },

    /** No screen needs to hear of this: Trends is showing it already. */
    saveChoice: (profileId, { kind, measureKey, range }) =>
      connection.unannounced.run(
        'INSERT INTO trend_choices (profile_id, json) VALUES (?, ?) ON CONFLICT DO UPDATE SET json = excluded.json',
        profileId,
        JSON.stringify({ kind, measureKey, range }),
      ),

    saveTag: (profileId, tag) =>
      connection.run(
        'INSERT INTO trend_choices (profile_id, tag) VALUES (?, ?) ON CONFLICT DO UPDATE SET tag = excluded.tag',
        profileId,
        tag,
      ),
  };
}
