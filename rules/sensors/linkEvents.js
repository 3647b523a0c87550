export const KEPT_EVENTS = 500;

const NUMBERED = { errorCode: 'ble', attErrorCode: 'att', iosErrorCode: 'ios', androidErrorCode: 'android' };

/**
 * What the log keeps of a cause: one of the app's own words as it is, and of an error only its codes. An error's
 * text is never kept, as the libraries put addresses, names and values into it.
 */
export function codeOf(cause = '') {
  if (typeof cause === 'string') return cause;
  const codes = Object.entries(NUMBERED)
    .filter(([field]) => Number.isInteger(cause?.[field]))
    .map(([field, label]) => `${label} ${cause[field]}`);
  if (/^[A-Z_]+$/.test(cause?.code)) codes.push(cause.code);
  return codes.join(', ') || 'no code';
}
