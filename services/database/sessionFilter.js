import { UNSENT } from './syncQueue';

const KINDS = {
  short: "type = 'spot' AND is_long = 0",
  long: "type = 'spot' AND is_long = 1",
  recovery: "type = 'recovery' AND is_long = 0",
};

/** The condition on `sessions` for a profile's saved sessions that pass a filter, and the values that it binds. */
export function sessionsMatching(profileId, { from, to, kind, tag, unsent } = {}) {
  const parts = [
    ["profile_id = ? AND state = 'saved'", profileId],
    from && ['local_date BETWEEN ? AND ?', from, to],
    kind && [KINDS[kind]],
    tag && ['EXISTS (SELECT 1 FROM session_tags WHERE session = sessions.key AND tag = ?)', tag],
    unsent && [UNSENT],
  ].filter(Boolean);
  return { where: parts.map(([sql]) => sql).join(' AND '), values: parts.flatMap(([, ...values]) => values) };
}
