import { createStore } from 'zustand/vanilla';
import { Refusal, refuseIf } from '../rules/errors';
import { localDate } from '../rules/time';
import { buildTrend, rangeDates } from '../rules/trends';
import { cleanNote, noteProblem } from '../rules/typedInput';
import { summariseStoredSamples } from './unsavedSession';

/** Reads and changes saved sessions. Whatever shows them reads again when `revision` moves. */
export const createSessionStore = ({ database, clock }, stores) =>
  createStore((set, get) => {
    const today = () => localDate(clock.now(), clock.utcOffset());

    async function readSession(id) {
      const session = await database.sessions.get(id);
      if (!session) throw new Refusal('This session has been deleted.');
      return session;
    }

    return {
      revision: 0,
      changed: () => set({ revision: get().revision + 1 }),
      readSession,
      readOverview: async (id) =>
        (await database.sessions.overview(id)) ?? (await summariseStoredSamples(database, id)).overview,

      async readTrend(profileId, measureKey, rangeKey) {
        const dates = rangeDates(rangeKey, today());
        const days = await (measureKey === 'drop'
          ? database.trends.dailyDrops(profileId, dates)
          : database.trends.dailyAverages(profileId, measureKey, dates));
        return buildTrend(days, dates, today());
      },

      readTotals: (profileId, rangeKey) => database.trends.totals(profileId, rangeDates(rangeKey, today())),

      listRange: (profileId, rangeKey) => database.sessions.between(profileId, rangeDates(rangeKey, today())),

      async saveNote(id, text) {
        refuseIf(noteProblem(text));
        await database.sessions.setNote(id, cleanNote(text) || null);
        get().changed();
      },

      async remove(id) {
        await stores.healthSync.getState().holdDuring(() => database.sessions.remove(id));
        const { outcome, dismissOutcome } = stores.recorder.getState();
        if (outcome?.sessionId === id) dismissOutcome();
      },
    };
  });
