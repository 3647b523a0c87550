import { createStore } from 'zustand/vanilla';
import { explain } from '../../rules/errors';
import { UNREACHABLE, accessProblem, grantedKeys, isStoreDown } from '../../rules/health/healthAccess';
import { LATE_CALL_MS } from '../../rules/health/healthSync';
import { onReturn } from '../app/appState';
import { findProfile } from '../profiles/profiles';
import { createHealthJobs } from './healthJobs';
import { createWorkLoop } from './workLoop';

const CAUSES = { refused: 'declined it', error: 'reported an error', noAnswer: 'did not answer' };

/** Works through the writes and removals that wait for the health store, one at a time, and never prompts. */
export const createHealthSyncStore = ({ database, clock, healthWriter, appState, notices, eventLog, profiles }) =>
  createStore((set, get) => {
    const storeName = healthWriter.name;
    const { warn } = notices.getState();
    // Sessions that the user has just 'saved' or 'sent' go first, and the user hears if they do not get through.
    const awaited = new Map();
    let lastOutcome = null;
    let cancelTimer = null;

    const describeFailure = () =>
      CAUSES[lastOutcome] ? `${storeName} ${CAUSES[lastOutcome]}.` : accessProblem(get().access, storeName)?.message;

    /**
     * Tries again after a while, when the store's quota is used up or an earlier call may still land. Coming back to
     * the app tries again too.
     */
    function runLater() {
      cancelTimer?.();
      cancelTimer = clock.after(LATE_CALL_MS, () => appState.getState().inFront && loop.run());
    }

    function tellOutcome(id, state) {
      const why = awaited.get(id);
      awaited.delete(id);
      if (why === 'sent' && state !== 'synced') warn('Still not sent', describeFailure());
      if (why === 'saved' && state === 'off') {
        warn('Saved on this phone only', `${storeName} is not taking readings. Settings says why.`);
      }
    }

    const noteProblem = (error) => set({ problem: explain(error) });

    async function onLateAnswer(kind, id) {
      if (kind === 'remove') await loop.holdDuring(() => database.syncQueue.sendAgain(id)).catch(noteProblem);
      loop.run();
    }

    const { readAccess, write, remove } = createHealthJobs(
      { database, clock, healthWriter, eventLog },
      { onAccess: (access) => set({ access }), onLateAnswer, runAgain: () => void loop.run(), runLater },
    );

    const loop = createWorkLoop({
      onStart: () => set({ busy: true, problem: null, isThrottled: false }),
      onError: noteProblem,
      onEnd: () => set({ busy: false }),

      /** Jobs with the fewest tries come first, so that one which keeps failing does not hold up the rest. */
      async listJobs() {
        const [removals, writes] = await Promise.all([database.healthRemovals.waiting(), database.syncQueue.waiting()]);
        const rank = ({ id, attempts }) => (awaited.has(id) ? -1 : attempts);
        const jobs = [...removals.map((removal) => ({ ...removal, isRemoval: true })), ...writes];
        return jobs.sort((one, other) => rank(one) - rank(other));
      },

      async doJob(job, attempt) {
        const access = await readAccess();
        if (isStoreDown(access)) {
          lastOutcome = null;
          await database.syncQueue.failAll();
          for (const id of awaited.keys()) tellOutcome(id, 'failed');
          return false;
        }
        const { state, outcome } = (await (job.isRemoval ? remove : write)(job, access, attempt)) ?? {};
        if (outcome === 'throttled') {
          set({ isThrottled: true });
          runLater();
          return false;
        }
        if (CAUSES[outcome] || state === 'off') lastOutcome = state === 'off' ? null : outcome;
        if (state) tellOutcome(job.id, state);
        return true;
      },
    });

    onReturn(appState, loop.run);

    async function readFigures(profileId) {
      const figures = await database.syncQueue.figures(profileId);
      return { ...figures, waiting: figures.pending + figures.failed, removals: await database.healthRemovals.count() };
    }

    /** Tries all that waits, and says so if some of it failed. */
    async function retry(profileId) {
      lastOutcome = null;
      await loop.run();
      if (get().isThrottled) return;
      const { failed, removals } = await readFigures(profileId);
      if (failed + removals > 0) warn(failed > 0 ? 'Still not sent' : 'Still not removed', describeFailure());
    }

    return {
      storeName,
      access: null,
      busy: false,
      problem: null,
      /** The store's quota is used up, and what waits goes on by itself. */
      isThrottled: false,
      readAccess,
      readFigures,
      isBeingRemoved: database.healthRemovals.has,
      retry,
      run: loop.run,

      /** For a change that turns sync off, moves, trims or deletes, so that no record follows it. */
      holdDuring: loop.holdDuring,

      sessionSaved({ id, profileId }) {
        if (findProfile(profiles.getState(), profileId)?.healthSync) awaited.set(id, 'saved');
        loop.run();
      },

      async send(id) {
        await database.syncQueue.send(id);
        awaited.set(id, 'sent');
        await loop.run();
        awaited.delete(id);
      },

      /** Sends the sessions that were sent before a backup if `restored`, or else all others that the store lacks. */
      async sendAll(profileId, { restored = false } = {}) {
        await database.syncQueue.sendAll(profileId, grantedKeys(await readAccess()), restored);
        await retry(profileId);
      },

      /** The only path that shows the system's prompt. */
      async requestAccess() {
        const access = await healthWriter.requestAccess().catch(() => UNREACHABLE);
        set({ access });
        return access;
      },

      async openSettings() {
        await healthWriter.openSettings();
        await readAccess();
      },
    };
  });
