import { UNSENT } from './syncQueue';

// A filter narrows a profile's sessions. Each of its parts is optional:
//   kind, tag   that the sessions have
//   from, to    local dates
//   month       the last month to include, as 2027-01
//   matches     of a search: for each of its terms, the `keys` of the notes and the `tags` that hold it
//   unsent      for those that are not in the health store

const HAS_TERM = `key IN (
  SELECT value FROM json_each(?)
  UNION ALL SELECT session FROM session_tags WHERE tag IN (SELECT value FROM json_each(?)))`;

/** The condition on `sessions` for a profile's sessions that pass a filter, and the values that it binds. */
export function sessionsMatching(profileId, { from, to, kind, tag, unsent, month, matches = [] } = {}) {
  const parts = [
    ['profile_id = ?', profileId],
    from && ['local_date BETWEEN ? AND ?', from, to],
    kind && ['kind = ?', kind],
    tag && ['EXISTS (SELECT 1 FROM session_tags WHERE session = sessions.key AND tag = ?)', tag],
    unsent && [UNSENT],
    month && ['local_date <= ?', `${month}-31`],
    ...matches.map(({ keys, tags }) => [HAS_TERM, JSON.stringify(keys), JSON.stringify(tags)]),
  ].filter(Boolean);
  return { where: parts.map(([sql]) => sql).join(' AND '), values: parts.flatMap(([, ...values]) => values) };
}
