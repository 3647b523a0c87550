import { createStore } from 'zustand/vanilla';
import { explainUnsaved } from '../../rules/errors';
import { cleanNote } from '../../rules/text/typedInput';

const NO_DRAFT = { sessionId: null, text: '', problem: null, isSaved: false, isFinished: false };

/**
 * The note that was typed last. Each keystroke joins the database's queue at once, so nothing can read or close the
 * app ahead of it. Text that cannot be stored is kept here, with its `problem`.
 */
export const createNoteStore = ({ database }) =>
  createStore((set, get) => {
    /** Gives why the draft is not stored, or null. */
    async function store(write, isLast) {
      const { sessionId, text } = get();
      const problem = await write(sessionId, cleanNote(text) || null).then(() => null, explainUnsaved);
      const isLatest = get().sessionId === sessionId && get().text === text;
      if (isLatest) set({ problem, isSaved: !problem, isFinished: isLast && !problem });
      return problem;
    }

    return {
      ...NO_DRAFT,

      type(sessionId, text) {
        // A problem stays on show until a write has worked.
        set({ ...NO_DRAFT, sessionId, text, problem: get().sessionId === sessionId ? get().problem : null });
        return store(database.notes.keepWhileTyping, false);
      },

      /** Typing has stopped. */
      finish: async (sessionId) =>
        get().sessionId === sessionId && !get().isFinished ? store(database.notes.save, true) : null,

      forget(sessionId) {
        if (get().sessionId === sessionId) set(NO_DRAFT);
      },
    };
  });
