import { PARAMETER, SYNCED_PARAMETERS } from '../parameters';
import { listed } from '../text/wording';

// Whether the health store is there, and what the app may write to it.

export const SYNCED_KEYS = SYNCED_PARAMETERS.map(({ key }) => key);

/**
 * Access is `{ store, permissions }`. `store` is 'available', 'needsUpdate', 'missing' or 'unreachable'.
 * `permissions` gives 'granted', 'denied' or 'unasked' for each synced parameter, or 'lacking' where the store does
 * not say which of the last two it is.
 */
export const accessOf = (store, permissionOf = () => 'denied') => ({
  store,
  permissions: Object.fromEntries(SYNCED_KEYS.map((key) => [key, permissionOf(key)])),
});

export const UNREACHABLE = accessOf('unreachable');

/** The store is there but cannot be used for now, which says nothing about its permissions. */
export const isStoreDown = ({ store }) => store === 'unreachable' || store === 'needsUpdate';

export const grantedKeys = (access) => SYNCED_KEYS.filter((key) => access.permissions[key] === 'granted');

export const labelsOf = (keys) => keys.map((key) => PARAMETER[key].label);

/** What the user must fix before everything can sync, as `{ message, actions }`, or null. */
export function accessProblem(access, storeName) {
  const problem = (message, ...actions) => ({ message, actions });
  if (access.store === 'missing') return problem(`${storeName} is not available on this phone.`);
  if (access.store === 'unreachable') return problem(`${storeName} is not answering. Try again in a moment.`);
  if (access.store === 'needsUpdate') {
    return problem(`${storeName} needs to be installed or updated before it can take readings.`, 'install');
  }
  const lacking = SYNCED_KEYS.filter((key) => access.permissions[key] !== 'granted');
  if (lacking.length === 0) return null;
  const allAre = (permission) => lacking.every((key) => access.permissions[key] === permission);
  if (allAre('unasked')) return problem(`${storeName} has not been asked for permission yet.`, 'ask');
  const what = lacking.length === SYNCED_KEYS.length ? 'anything' : listed(labelsOf(lacking), 'or');
  const message = `This app is not allowed to write ${what} to ${storeName}.`;
  // A prompt that has been turned down too often no longer shows, so the settings are offered beside it.
  return allAre('denied') ? problem(message, 'settings') : problem(message, 'ask', 'settings');
}
