import { PARAMETERS_WITH_CONFIDENCE } from '../parameters';
import { withoutCovered } from './overlap';

// A piece's bytes with the pages' own, and a session's row with its indexes.
const BYTES = { perSecond: 8, perSession: 2000 };

/**
 * What surveyed `files` would add to a profile that has the `stored` spans: the `files` with only their new sessions, those
 * `sessions` with the newest first, the `bytes` that they need, what is `leftOut`, and the parameters that are `ungraded`.
 */
export function planImport(surveyed, stored) {
  const found = surveyed.flatMap(({ sessions }) => sessions);
  const kept = new Set(withoutCovered(found, stored));
  const files = surveyed
    .map((file) => ({ ...file, sessions: file.sessions.filter((session) => kept.has(session)) }))
    .filter(({ sessions }) => sessions.length > 0);
  const total = (what) => surveyed.reduce((sum, { leftOut }) => sum + leftOut[what], 0);
  const isUngraded = ({ key }) => files.some(({ ungraded }) => ungraded.includes(key));

  return {
    files,
    sessions: [...kept].sort((a, b) => b.startedAt - a.startedAt),
    bytes: [...kept].reduce((sum, { seconds }) => sum + seconds * BYTES.perSecond + BYTES.perSession, 0),
    leftOut: {
      coveredSessions: found.length - kept.size,
      shortSessions: total('shortSessions'),
      backwardRows: total('backwardRows'),
      unreadRows: total('unreadRows'),
    },
    ungraded: PARAMETERS_WITH_CONFIDENCE.filter(isUngraded),
  };
}
