import { PARAMETERS } from '../../rules/parameters';
import { USUAL } from '../../rules/usualRange';

const AVERAGES = PARAMETERS.flatMap(({ key }) => [`${key}_avg`, `${key}_count`]);

const columnsFor = (kind) => [
  'unixepoch(local_date) / 86400',
  'json((SELECT json_group_array(tag) FROM session_tags WHERE session = key))',
  'pr_drop',
  'spo2_min',
  kind === 'night' ? 'json(spo2_below)' : 'NULL',
  ...AVERAGES,
];

/** As much of a session as its measures need, and its date as a `day`. */
function toOutline(row) {
  const [day, tags, drop, lowest, spo2Below] = row;
  const summary = {};
  let at = row.length - AVERAGES.length;
  for (const { key } of PARAMETERS) {
    summary[key] = row[at + 1] > 0 ? { avg: row[at], count: row[at + 1] } : null;
    at += 2;
  }
  if (summary.spo2) summary.spo2.min = lowest;
  return { day, tags, summary, spo2Below, recovery: drop === null ? null : { drop } };
}

/** Trends' filter follows a tag that is renamed, and goes when the tag does. */
export const replaceTrendTag = (db, profileId, name, newName = null) =>
  db.runAsync('UPDATE trend_choices SET tag = ? WHERE profile_id = ? AND tag = ?', [newName, profileId, name]);

/** Reads many sessions' stored figures, and never a sample. */
export function trendQueries(connection) {
  /** They come as one JSON value, which crosses from the native side much faster than rows. */
  async function outlines(profileId, kind, rest, ...values) {
    const { rows } = await connection.first(
      `SELECT json_group_array(json_array(${columnsFor(kind)})) AS rows
       FROM (SELECT * FROM sessions WHERE profile_id = ? AND kind = ? AND ${rest})`,
      profileId,
      kind,
      ...values,
    );
    return JSON.parse(rows).map(toOutline);
  }

  return {
    /** In time order. */
    between: (profileId, kind, { from, to }) =>
      outlines(profileId, kind, 'local_date BETWEEN ? AND ? ORDER BY local_date, started_at', from, to),

    /** The sessions that make what is usual for one of this kind that starts `at` that time. */
    earlier: (profileId, kind, at) =>
      outlines(
        profileId,
        kind,
        `started_at >= ? AND started_at < ? ORDER BY started_at DESC, key DESC LIMIT ${USUAL.sessions}`,
        at - USUAL.withinMs,
        at,
      ),

    /** The `kinds` that a profile has, commonest first, and its `choice` as it last left Trends, or null. */
    async opening(profileId) {
      const { kinds, choice } = await connection.first(
        `SELECT
           (SELECT json_group_array(kind) FROM (
              SELECT kind FROM sessions WHERE profile_id = ? GROUP BY kind ORDER BY count(*) DESC, max(started_at) DESC)
           ) AS kinds,
           (SELECT json_set(json, '$.tag', tag) FROM trend_choices WHERE profile_id = ?) AS choice`,
        profileId,
        profileId,
      );
      return { kinds: JSON.parse(kinds), choice: JSON.parse(choice) };
    },

    /** No screen needs to hear of this: Trends is showing it already. */
    saveChoice: (profileId, { kind, measureKey, range }) =>
      connection.unseen.run(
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
