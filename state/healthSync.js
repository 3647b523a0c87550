import { createStore } from 'zustand/vanilla';
import { explain } from '../rules/errors';
import { accessOf, hasWritableAverage, writableAverages } from '../rules/healthSync';
import { onReturn } from './appState';
import { findProfile } from './profiles';

const ANSWER_MS = 30_000;

/** Works through the sessions that wait for the health store, one at a time, and never prompts. */
export const createHealthSyncStore = ({ database, clock, healthWriter, appState, notices, preferences, profiles }) =>
  createStore((set, get) => {
    const justSaved = new Set();
    let working = null;
    let queueChanged = false;
    let holds = 0;
    let attempt = null;

    async function readAccess() {
      const access = await clock.within(ANSWER_MS, healthWriter.access()).catch(() => accessOf('unreachable'));
      set({ access });
      return access;
    }

    /** The state that a session gets from one try, or null if the try was called off. */
    async function tryOnce(id, current) {
      const access = await readAccess();
      const session = await database.sessions.get(id);
      const version = await database.syncQueue.beginAttempt(id);
      if (!session || version === null || !current.wanted) return null;

      if (access.store === 'unreachable') return 'failed';
      if (!hasWritableAverage(session.summary, access)) return 'off';

      const summary = {
        sessionId: id,
        at: session.startedAt,
        version,
        averages: writableAverages(session.summary, access),
      };
      const writing = healthWriter.write(summary, () => current.wanted);
      const outcome = await clock.within(ANSWER_MS, writing).catch(() => 'error');
      if (outcome === 'ok') return 'synced';
      if (!current.wanted) return null;
      // A write that answers after its time is up must not go on to the next record.
      current.wanted = false;
      const after = await readAccess();
      return after.store === 'unreachable' || hasWritableAverage(session.summary, after) ? 'failed' : 'off';
    }

    async function sync(id) {
      attempt = { wanted: true };
      const state = await tryOnce(id, attempt);
      if (!state) return;
      await database.syncQueue.settle(id, state);
      if (justSaved.delete(id) && state === 'off') {
        notices
          .getState()
          .warn('Saved on this phone only', `${healthWriter.name} cannot be written to. Settings says why.`);
      }
      if (state === 'synced') {
        await preferences.getState().save('lastSync', { at: clock.now(), offset: clock.utcOffset() });
      }
    }

    async function work() {
      let problem = null;
      const note = (error) => {
        problem = explain(error);
        return [];
      };
      set({ busy: true });
      while (queueChanged && holds === 0) {
        queueChanged = false;
        for (const id of await database.syncQueue.waiting().catch(note)) {
          if (queueChanged || holds > 0) break;
          await sync(id).catch(note);
        }
      }
      working = null;
      set({ busy: false, problem });
    }

    onReturn(appState, () => get().run());

    return {
      storeName: healthWriter.name,
      access: null,
      busy: false,
      problem: null,
      readAccess,
      readQueue: database.syncQueue.count,

      /** A call during a run makes it read the queue again, so that a new session does not wait behind old failures. */
      run() {
        queueChanged = true;
        if (holds === 0) working ??= work();
        return working;
      },

      sessionSaved({ id, profileId }) {
        if (findProfile(profiles.getState(), profileId)?.healthSync) justSaved.add(id);
        get().run();
      },

      /** Calls off the write under way while `change` turns sync off or deletes, so that no record follows it. */
      async holdDuring(change) {
        const interrupted = working !== null;
        holds += 1;
        if (attempt) attempt.wanted = false;
        try {
          return await change();
        } finally {
          holds -= 1;
          if (interrupted || queueChanged) get().run();
        }
      },

      async send(id) {
        await database.syncQueue.requeue(id);
        await get().run();
      },

      /** The only path that shows the system's prompt. */
      async requestAccess() {
        const access = await healthWriter.requestAccess().catch(() => accessOf('unreachable'));
        set({ access });
        return access;
      },

      async openSettings() {
        await healthWriter.openSettings();
        await readAccess();
      },
    };
  });
