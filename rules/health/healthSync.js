import { PARAMETER, inRange } from '../parameters';
import { SYNCED_KEYS, grantedKeys } from './healthAccess';

// What a session has for the health store, and where it stands there.

/** The keys of the averages that a session has for the store. */
export const presentKeys = ({ summary }) => SYNCED_KEYS.filter((key) => summary[key]);

/** Those of them that the app has permission to write. */
export const writableKeys = ({ summary }, access) => grantedKeys(access).filter((key) => summary[key]);

export const isWaiting = ({ syncState }) => syncState === 'pending' || syncState === 'failed';

/** Whether the store has, or is about to get, any record of this session. */
export const mayBeInStore = (session) => session.syncState !== 'off' || session.triedParameters.length > 0;

/** The keys of the averages that were not sent. None for a session from a release that did not note what it sent. */
export const leftOutKeys = (session, sent = session.syncedParameters) =>
  presentKeys(session).filter((key) => sent && !sent.includes(key));

/** The keys of the averages that this phone's store is known to hold as they are now. */
const knownKeys = ({ syncCaveat, syncedParameters }) => (syncCaveat !== 'restored' && syncedParameters) || [];

/** Whether sending a session that is not waiting could add anything to the store. */
export function isWorthSending(session, access) {
  const held = session.syncState === 'synced' ? knownKeys(session) : [];
  return writableKeys(session, access).some((key) => !held.includes(key));
}

/** What is known of a session once the store has taken its averages for `keys`. */
export function afterWrite(session, keys) {
  const held = [...new Set([...knownKeys(session), ...keys])];
  const leftOut = leftOutKeys(session, held);
  const isOutdated = session.syncCaveat === 'outdated' && leftOut.some((key) => session.triedParameters.includes(key));
  return { held, isPartial: leftOut.length > 0, caveat: isOutdated ? 'outdated' : null };
}

/**
 * One word for where a session stands with the health store. It is the sync state, unless the store lacks part of a
 * synced session: then it says why.
 */
export function syncStatusOf(session, isBeingRemoved) {
  if (isWaiting(session)) return session.syncState;
  if (session.syncState === 'off') return isBeingRemoved ? 'removing' : 'off';
  if (isBeingRemoved) return 'outdated';
  return session.syncCaveat ?? (leftOutKeys(session).length > 0 ? 'partly' : 'synced');
}

// A call that the store has been handed can still take effect for this long, even if the app was killed meanwhile.
export const LATE_CALL_MS = 2 * 60_000;

export const mayStillLand = (calledAt, now) => Boolean(calledAt) && Math.abs(now - calledAt) < LATE_CALL_MS;

/** An invalid sample crashes HealthKit past any catch, so each is checked first. */
export const isWritable = ({ key, value, at }) => inRange(PARAMETER[key], value) && Number.isFinite(at) && at > 0;
