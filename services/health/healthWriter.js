import { isWritable } from '../../rules/healthSync';

/**
 * The `HealthWriter`, over one platform's `store`:
 * `{ name, access(), requestPermission(), openSettings(), saveRecord(record) }`, where `saveRecord` gives 'ok' or
 * 'refused', or throws.
 */
export function createHealthWriter(store) {
  let request = null;

  return {
    name: store.name,
    access: store.access,
    openSettings: store.openSettings,

    /** Prompts, then reads the permissions: on neither platform does the prompt's own answer tell them. */
    requestAccess() {
      request ??= (async () => {
        if ((await store.access()).store === 'available') await store.requestPermission();
        return store.access();
      })().finally(() => {
        request = null;
      });
      return request;
    },

    /**
     * Writes each of `averages` as one record at the instant `at`, and gives 'ok', 'refused' or 'error'.
     * A record's id is the session's plus the parameter, so a later `version` replaces it and never adds another.
     * Nothing more is written once `stillWanted` says no.
     */
    async write({ sessionId, at, version, averages }, stillWanted = () => true) {
      let outcome = 'ok';
      for (const [key, value] of Object.entries(averages)) {
        if (!stillWanted()) return 'error';
        const record = { id: `${sessionId}-${key}`, key, value, at, version };
        const result = isWritable(record) ? await store.saveRecord(record).catch(() => 'error') : 'refused';
        if (result !== 'ok' && outcome !== 'error') outcome = result;
      }
      return outcome;
    },
  };
}
