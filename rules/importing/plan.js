import { PARAMETERS_WITH_CONFIDENCE } from '../parameters';
import { bytesToStore } from '../storage/diskSpace';
import { sum } from '../trends/statistics';
import { withoutCovered } from './overlap';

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
  const total = (what) => sum(surveyed.map(({ leftOut }) => leftOut[what]));
  const isUngraded = ({ key }) => files.some(({ ungraded }) => ungraded.includes(key));

  return {
    files,
    sessions: [...kept].sort((a, b) => b.startedAt - a.startedAt),
    bytes: bytesToStore({ count: kept.size, seconds: sum([...kept].map(({ seconds }) => seconds)) }),
    leftOut: {
      coveredSessions: found.length - kept.size,
      shortSessions: total('shortSessions'),
      backwardRows: total('backwardRows'),
      unreadRows: total('unreadRows'),
    },
    ungraded: PARAMETERS_WITH_CONFIDENCE.filter(isUngraded),
  };
}
