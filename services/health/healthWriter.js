import { isWritable } from '../../rules/health/healthSync';
import { createEmitter } from '../emitter';

/** Never undefined, and the same at each try, so that a later write replaces a record and never adds another. */
const recordId = (sessionId, key) => `${sessionId}-${key}`;

/** Takes each key in turn while `stillWanted`, and gives the worst of the outcomes. A used-up quota ends it. */
async function forEachKey(keys, stillWanted, outcomeOf) {
  let outcome = 'ok';
  for (const key of keys) {
    if (!stillWanted()) return 'error';
    const result = await outcomeOf(key);
    if (result === 'throttled') return result;
    if (result !== 'ok' && outcome !== 'error') outcome = result;
  }
  return outcome;
}

/**
 * The `HealthWriter`, over one platform's `store`:
 * `{ name, access(), requestPermission(), openSettings(), saveRecord(record), deleteRecord(record), outcomeOf(error) }`,
 * where `saveRecord` gives whether the record was taken, and `outcomeOf` is for a store whose errors can be told apart.
 * `onFailure` tells the `step` and `cause` of each failure.
 */
export function createHealthWriter(store) {
  const failures = createEmitter();
  let request = null;

  const reporting = (step, promise) =>
    promise.catch((error) => {
      failures.emit({ step, cause: error });
      throw error;
    });

  const { outcomeOf = () => 'error' } = store;
  const access = () => reporting('access', store.access());

  function refuse(cause) {
    failures.emit({ step: 'write', cause });
    return 'refused';
  }

  return {
    name: store.name,
    access,
    openSettings: store.openSettings,
    onFailure: failures.on,

    /** Prompts, then reads the permissions: on neither platform does the prompt's own answer tell them. */
    requestAccess() {
      request ??= (async () => {
        if ((await access()).store === 'available') await reporting('prompt', store.requestPermission());
        return access();
      })().finally(() => {
        request = null;
      });
      return request;
    },

    /**
     * Writes each of `averages` as one record at the instant `at`, and gives 'ok', 'refused', 'error' or, when the
     * store's quota is used up, 'throttled'. Nothing more is written once `stillWanted` says no.
     */
    write: ({ sessionId, at, version, averages }, stillWanted = () => true) =>
      forEachKey(Object.keys(averages), stillWanted, (key) => {
        const record = { id: recordId(sessionId, key), key, value: averages[key], at, version };
        if (!isWritable(record)) return refuse('invalid');
        return reporting('write', store.saveRecord(record)).then(
          (taken) => (taken ? 'ok' : refuse('refused')),
          outcomeOf,
        );
      }),

    /** Takes out a session's records for the parameters `keys`, with the same outcomes. One that is not there is 'ok'. */
    remove: ({ sessionId, keys }, stillWanted = () => true) =>
      forEachKey(keys, stillWanted, (key) =>
        reporting('remove', store.deleteRecord({ id: recordId(sessionId, key), key })).then(() => 'ok', outcomeOf),
      ),
  };
}
