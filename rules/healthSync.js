import { PARAMETER, inRange, roundTo } from './parameters';
import { listed } from './wording';

/** PI and PVI have no type in either health store. */
export const SYNCED_PARAMETERS = [PARAMETER.spo2, PARAMETER.pr, PARAMETER.rrp];

/**
 * Access is `{ store, permissions }`. `store` is 'available', 'needsUpdate', 'missing' or 'unreachable'.
 * `permissions` gives 'granted', 'denied' or 'unasked' for each synced parameter, or 'lacking' where the store does
 * not say which of the last two it is.
 */
export const accessOf = (store, permissionOf = () => 'denied') => ({
  store,
  permissions: Object.fromEntries(SYNCED_PARAMETERS.map(({ key }) => [key, permissionOf(key)])),
});

export const UNREACHABLE = accessOf('unreachable');

/** The store is there but cannot be used for now, which says nothing about its permissions. */
export const isStoreDown = ({ store }) => store === 'unreachable' || store === 'needsUpdate';

export const grantedParameters = (access) =>
  SYNCED_PARAMETERS.filter(({ key }) => access.permissions[key] === 'granted');

export const grantedKeys = (access) => grantedParameters(access).map(({ key }) => key);

/** The averages of a session that may be written. */
export function writableAverages(summary, access) {
  const present = grantedParameters(access).filter(({ key }) => summary[key]);
  return Object.fromEntries(present.map(({ key }) => [key, roundTo(summary[key].avg, 1)]));
}

export const hasWritableAverage = (summary, access) => Object.keys(writableAverages(summary, access)).length > 0;

export const isWaiting = ({ syncState }) => syncState === 'pending' || syncState === 'failed';

/** Whether the store has, or is about to get, any record of this session. */
export const mayBeInStore = (session) => session.syncState !== 'off' || session.triedParameters.length > 0;

/** The averages that a session has for the store. */
export const presentParameters = ({ summary }) => SYNCED_PARAMETERS.filter(({ key }) => summary[key]);

/**
 * Which of a session's averages were sent, and which are `leftOut`. Null for one from a release that did not note it.
 */
export function storedAverages(session) {
  const { syncedParameters } = session;
  if (!syncedParameters) return null;
  const present = presentParameters(session);
  return {
    held: present.filter(({ key }) => syncedParameters.includes(key)),
    leftOut: present.filter(({ key }) => !syncedParameters.includes(key)),
  };
}

/** The keys of the averages that this phone's store is known to hold as they are now. */
const knownKeys = ({ syncCaveat, syncedParameters }) => (syncCaveat !== 'restored' && syncedParameters) || [];

/** Whether sending a session that is not waiting could add anything to the store. */
export function isWorthSending(session, access) {
  const held = session.syncState === 'synced' ? knownKeys(session) : [];
  return Object.keys(writableAverages(session.summary, access)).some((key) => !held.includes(key));
}

/** What is known of a session once the store has taken its averages for `keys`. */
export function afterWrite(session, keys) {
  const held = [...new Set([...knownKeys(session), ...keys])];
  const leftOut = presentParameters(session).filter(({ key }) => !held.includes(key));
  const isOutdated =
    session.syncCaveat === 'outdated' && leftOut.some(({ key }) => session.triedParameters.includes(key));
  return { held, isPartial: leftOut.length > 0, caveat: isOutdated ? 'outdated' : null };
}

/**
 * One word for where a session stands with the health store. It is the sync state, unless the store lacks part of a
 * synced session: then it says why.
 */
export function standingOf(session, isBeingRemoved) {
  if (isWaiting(session)) return session.syncState;
  if (session.syncState === 'off') return isBeingRemoved ? 'removing' : 'off';
  if (isBeingRemoved) return 'outdated';
  return session.syncCaveat ?? (storedAverages(session)?.leftOut.length ? 'partly' : 'synced');
}

// A call that the store has been handed can still take effect for this long, even if the app was killed meanwhile.
export const LATE_CALL_MS = 2 * 60_000;

export const mayStillLand = (calledAt, now) => Boolean(calledAt) && Math.abs(now - calledAt) < LATE_CALL_MS;

/** An invalid sample crashes HealthKit past any catch, so each is checked first. */
export const isWritable = ({ key, value, at }) => inRange(PARAMETER[key], value) && Number.isFinite(at) && at > 0;

export const listLabels = (parameters, word) =>
  listed(
    parameters.map(({ label }) => label),
    word,
  );

/** What the user must fix before everything can sync, as `{ message, actions }`, or null. */
export function accessProblem(access, storeName) {
  const problem = (message, ...actions) => ({ message, actions });
  if (access.store === 'missing') return problem(`${storeName} is not available on this phone.`);
  if (access.store === 'unreachable') return problem(`${storeName} is not answering. Try again in a moment.`);
  if (access.store === 'needsUpdate') {
    return problem(`${storeName} needs to be installed or updated before it can take readings.`, 'install');
  }
  const lacking = SYNCED_PARAMETERS.filter(({ key }) => access.permissions[key] !== 'granted');
  if (lacking.length === 0) return null;
  const allAre = (permission) => lacking.every(({ key }) => access.permissions[key] === permission);
  if (allAre('unasked')) return problem(`${storeName} has not been asked for permission yet.`, 'ask');
  const what = lacking.length === SYNCED_PARAMETERS.length ? 'anything' : listLabels(lacking, 'or');
  const message = `This app is not allowed to write ${what} to ${storeName}.`;
  // A prompt that has been turned down too often no longer shows, so the settings are offered beside it.
  return allAre('denied') ? problem(message, 'settings') : problem(message, 'ask', 'settings');
}
