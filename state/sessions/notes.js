import { createStore } from 'zustand/vanilla';
import { explainUnsaved } from '../../rules/errors';
import { cleanNote, noteProblem } from '../../rules/text/typedInput';

const NO_DRAFT = { sessionId: null, text: '', before: null, problem: null, isSaved: false, isFinished: false };

/**
 * The note that was typed last. Each keystroke joins the database's queue at once, so nothing can read or close the
 * app ahead of it. Text that cannot be stored is kept here, uncut, with its `problem`. While it is too long, the stored
 * note is the one from `before` the typing began, and not as much of the new one as happened to fit.
 */
export const createNoteStore = ({ database }) =>
  createStore((set, get) => {
    const isDraft = (sessionId, text) => get().sessionId === sessionId && get().text === text;

    async function store(write) {
      const { sessionId, text, before } = get();
      const tooLong = noteProblem(text);
      const note = tooLong ? before : cleanNote(text) || null;
      const problem = (await write(sessionId, note).then(() => null, explainUnsaved)) ?? tooLong;
      if (isDraft(sessionId, text)) set({ problem, isSaved: !problem });
      return problem;
    }

    return {
      ...NO_DRAFT,

      /** `stored` is the session's note as it was last read. Gives why `text` is not stored, or null. */
      type(sessionId, text, stored = null) {
        // A problem stays on show until a write has worked.
        const draft = get().sessionId === sessionId ? get() : { ...NO_DRAFT, sessionId, before: stored };
        set({ ...draft, text, problem: noteProblem(text) ?? draft.problem, isSaved: false, isFinished: false });
        return store(database.notes.keepWhileTyping);
      },

      /** Typing has stopped. Gives why the note is not stored, or null. */
      async finish(sessionId) {
        const { text, isFinished } = get();
        if (get().sessionId !== sessionId || isFinished) return null;
        const problem = await store(database.notes.save);
        if (!problem && isDraft(sessionId, text)) set({ isFinished: true, before: cleanNote(text) || null });
        return problem;
      },

      forget(sessionId) {
        if (get().sessionId === sessionId) set(NO_DRAFT);
      },
    };
  });
