import { UNSENT } from './syncQueue';

// A filter narrows a profile's sessions. Each of its parts is optional: `kind`, `tag`, the local dates `from` and `to`,
// and `unsent`, for those that are not in the health store.

/** The condition on `sessions` for a profile's sessions that pass a filter, and the values that it binds. */
export function sessionsMatching(profileId, { from, to, kind, tag, unsent } = {}) {
  const parts = [
    ['profile_id = ?', profileId],
    from && ['local_date BETWEEN ? AND ?', from, to],
    kind && ['kind = ?', kind],
    tag && ['EXISTS (SELECT 1 FROM session_tags WHERE session = sessions.key AND tag = ?)', tag],
    unsent && [UNSENT],
  ].filter(Boolean);
  return { where: parts.map(([sql]) => sql).join(' AND '), values: parts.flatMap(([, ...values]) => values) };
}
