/** An action that the app's rules do not allow. Its message is written for the user. */
export class Refusal extends Error {}

/** Stored data that is known to be lost to damage. */
export class Damage extends Error {}

/** Stops a job that is no longer wanted. It is not a failure. */
export class Cancelled extends Error {}

export function refuseIf(message) {
  if (message) throw new Refusal(message);
}

// Errors are told apart by their text, since the phones' libraries give no usable code.
const causeOf = (error) => String(error?.message ?? error);

export const isDamage = (error) => error instanceof Damage || /is malformed|malformed database/.test(causeOf(error));

/** What `reading` gives, or null if it meets damage. */
export const unlessDamaged = (reading) => reading.catch((error) => (isDamage(error) ? null : Promise.reject(error)));

export const isDiskFull = (error) => /disk is full|(no|out of|enough) space|ENOSPC|quota/i.test(causeOf(error));

/** One sentence for the user that names the cause. */
export function explain(error) {
  if (error instanceof Refusal) return error.message;
  if (isDiskFull(error)) return 'The phone’s storage is full. Free some space.';
  if (isDamage(error)) return 'Some of the data stored on this phone is damaged and cannot be read.';
  const cause = causeOf(error);
  if (/NoModificationAllowed|Access Handle/.test(cause)) return 'The app is open in another tab. Close that one first.';
  return `The phone reported: ${cause.replace(/^.*Error code .{1,2}: /s, '')}`;
}

export const explainUnsaved = (error) => `Not saved. ${explain(error)}`;
