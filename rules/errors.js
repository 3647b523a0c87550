/** An action that the app's rules do not allow. Its message is written for the user. */
export class Refusal extends Error {}

export function refuseIf(message) {
  if (message) throw new Refusal(message);
}

/** One sentence for the user that names the cause. */
export function explain(error) {
  if (error instanceof Refusal) return error.message;
  const cause = String(error?.message ?? error);
  if (/disk is full|no space|ENOSPC|quota/i.test(cause)) return 'The phone’s storage is full. Free some space.';
  if (/NoModificationAllowed|Access Handle/.test(cause)) return 'The app is open in another tab. Close that one first.';
  return `The phone reported: ${cause}`;
}

export const explainUnsaved = (error) => `Not saved. ${explain(error)}`;
