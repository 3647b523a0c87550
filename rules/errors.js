/** An action that the app's rules do not allow. Its message is written for the user. */
export class Refusal extends Error {}

/** The app's own file says that it is of a later format. It `mayBeDamage` if its tables are those of a known one. */
export class NewerData extends Refusal {
  constructor({ mayBeDamage }) {
    super('Your data was saved by a newer version of this app. Update the app to open it.');
    this.mayBeDamage = mayBeDamage;
  }
}

/** Stops a job that is no longer wanted. It is not a failure. */
export class Cancelled extends Error {}

export function refuseIf(message) {
  if (message) throw new Refusal(message);
}

const messageOf = (error) => String(error?.message ?? error);

// A quoted name, or a path or address up to the cause that follows it.
const NAMES = /“.*”|(^|[\s'"])(\w+:\/)?\/.*?(?=: | \(|$)/gm;

/**
 * Errors are told apart by their text, since the phones' libraries give no usable code. This leaves out all that a user
 * may have written: a file's name, and a refusal, which can quote a name or a tag.
 */
export const systemWords = (error) =>
  error instanceof Refusal ? '' : `${error?.name} ${messageOf(error).replace(NAMES, ' ')}`;

// The last three are caused by a damaged header. Nothing else makes one of the app's files read-only.
const DAMAGE =
  /image is malformed|malformed (database|JSON)|cannot hold BLOB|is not a database|unsupported file format|readonly database/;

export const isDamage = (error) => DAMAGE.test(systemWords(error));

/** What `reading` gives, or null if it meets damage. */
export const unlessDamaged = (reading) => reading.catch((error) => (isDamage(error) ? null : Promise.reject(error)));

export const isDiskFull = (error) =>
  /disk is full|(no|out of|enough) space|ENOSPC|QuotaExceeded|storage quota/i.test(systemWords(error));

const KNOWN_CAUSES = [
  [/NoModificationAllowed|Access Handle/, 'The app is open in another tab. Close that one first.'],
  [/ENOENT|FileNotFound|doesn’t exist|does not exist/, 'The file or folder is no longer there.'],
  [/EACCES|EROFS|Permission denied|don’t have permission/i, 'The phone does not let the app use that file or folder.'],
  [/disk I\/O error|\bEIO\b/, 'The phone’s storage did not answer. Try again.'],
];

/** The libraries wrap a cause in the names of their functions, classes and source files. */
const unwrapped = (text) =>
  text
    .split('Caused by: ')
    .at(-1)
    .replace(/\s*\(at \S+:\d+\)/g, '')
    .replace(/^([\w.]*(Exception|Error): |Error code .{1,2}: )+/s, '')
    .trim();

/** One sentence for the user that names the cause. */
export function explain(error) {
  if (error instanceof Refusal) return error.message;
  if (isDiskFull(error)) return 'The phone’s storage is full. Free some space.';
  if (isDamage(error)) return 'Some of the data stored on this phone is damaged and cannot be read.';
  const known = KNOWN_CAUSES.find(([pattern]) => pattern.test(systemWords(error)));
  return known?.[1] ?? `The phone reported: ${unwrapped(messageOf(error))}`;
}

export const explainUnsaved = (error) => `Not saved. ${explain(error)}`;
