import { createStore } from 'zustand/vanilla';
import { Refusal, refuseIf } from '../rules/errors';
import { cleanNote, noteProblem } from '../rules/typedInput';
import { summariseStoredSamples } from './unsavedSession';

/** Reads and changes one saved session. */
export const createSessionStore = ({ database }) =>
  createStore(() => ({
    async readSession(id) {
      const session = await database.sessions.get(id);
      if (!session) throw new Refusal('This session has been deleted.');
      return session;
    },

    readOverview: async (id) =>
      (await database.samples.overview(id)) ?? (await summariseStoredSamples(database, id)).overview,

    async saveNote(id, text) {
      refuseIf(noteProblem(text));
      await database.sessions.setNote(id, cleanNote(text) || null);
    },

    remove: database.erasure.removeSession,
  }));
