import { PARAMETER, inRange, roundTo } from './parameters';

/** PI and PVI have no type in either health store. */
export const SYNCED_PARAMETERS = [PARAMETER.spo2, PARAMETER.pr, PARAMETER.rrp];

/**
 * Access is `{ store, permissions }`. `store` is 'available', 'needsUpdate', 'missing' or 'unreachable';
 * `permissions` gives 'granted', 'denied' or 'unasked' for each synced parameter.
 */
export const accessOf = (store, permissionOf = () => 'denied') => ({
  store,
  permissions: Object.fromEntries(SYNCED_PARAMETERS.map(({ key }) => [key, permissionOf(key)])),
});

export const grantedParameters = (access) =>
  SYNCED_PARAMETERS.filter(({ key }) => access.permissions[key] === 'granted');

/** The averages of a session that may be written. */
export function writableAverages(summary, access) {
  const present = grantedParameters(access).filter(({ key }) => summary[key]);
  return Object.fromEntries(present.map(({ key }) => [key, roundTo(summary[key].avg, 1)]));
}

export const hasWritableAverage = (summary, access) => Object.keys(writableAverages(summary, access)).length > 0;

/** An invalid sample crashes HealthKit past any catch, so each is checked first. */
export const isWritable = ({ key, value, at }) => inRange(PARAMETER[key], value) && Number.isFinite(at) && at > 0;

/** What stands between the user and a full sync, as `{ message, action }`, or null. */
export function accessProblem(access, storeName) {
  if (access.store === 'missing') return { message: `${storeName} is not available on this phone.` };
  if (access.store === 'unreachable') return { message: `${storeName} is not answering. Try again in a moment.` };
  if (access.store === 'needsUpdate') {
    return { message: `${storeName} needs to be installed or updated before it can take readings.`, action: 'install' };
  }
  const lacking = SYNCED_PARAMETERS.filter(({ key }) => access.permissions[key] !== 'granted');
  if (lacking.length === 0) return null;
  if (lacking.every(({ key }) => access.permissions[key] === 'unasked')) {
    return { message: `${storeName} has not been asked for permission yet.`, action: 'ask' };
  }
  const what = lacking.length === SYNCED_PARAMETERS.length ? 'anything' : lacking.map((p) => p.label).join(' or ');
  return { message: `This app is not allowed to write ${what} to ${storeName}.`, action: 'settings' };
}
