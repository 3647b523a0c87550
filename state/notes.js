import { createStore } from 'zustand/vanilla';
import { explainUnsaved } from '../rules/errors';
import { cleanNote, noteProblem } from '../rules/typedInput';

const NO_DRAFT = { sessionId: null, text: '', problem: null };

/**
 * The note that was typed last. Each keystroke joins the database's queue at once, so nothing can read or close the
 * app ahead of it. Text that cannot be stored is kept here, uncut, with its `problem`.
 */
export const createNoteStore = ({ database }) =>
  createStore((set, get) => {
    async function store(sessionId, text, write) {
      const problem = noteProblem(text);
      // A failure stays on show until a write has worked.
      const standing = get().sessionId === sessionId && !noteProblem(get().text) ? get().problem : null;
      set({ sessionId, text, problem: problem ?? standing });
      if (problem) return problem;
      const failure = await write(sessionId, cleanNote(text) || null).then(() => null, explainUnsaved);
      if (get().sessionId === sessionId && get().text === text) set({ problem: failure });
      return failure;
    }

    return {
      ...NO_DRAFT,

      type: (sessionId, text) => store(sessionId, text, database.notes.keepWhileTyping),

      /** Typing has stopped. Gives why the note is not stored, or null. */
      finish: async (sessionId) =>
        get().sessionId === sessionId ? store(sessionId, get().text, database.notes.save) : null,

      forget(sessionId) {
        if (get().sessionId === sessionId) set(NO_DRAFT);
      },
    };
  });
