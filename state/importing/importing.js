import { createStore } from 'zustand/vanilla';
import { Cancelled, explain } from '../../rules/errors';
import { mayBeInStore } from '../../rules/health/healthSync';
import { bytesToStore, refuseIfNoRoom } from '../../rules/storage/diskSpace';
import { plural } from '../../rules/text/wording';
import { sum } from '../../rules/trends/statistics';
import { createPacedJob } from '../storage/pacedJob';
import { createImportFiles } from './importFiles';

const IDLE = { step: 'idle', percent: 0, problem: null, profileId: null, question: null, preview: null, outcome: null };

const problemOf = (error) => (error instanceof Cancelled ? null : explain(error));

/**
 * Imports CSV files into the active profile. Its `step` is 'idle'; 'picking' files and 'reading' them, which may stop
 * for 'asking' a `question`; 'preview'; 'adding'; 'done' with an `outcome`; or 'undoing' the last import.
 */
export const createImportStore = ({ phoneFiles, fileJobs, unfinished, notices, profiles, commands, ...forFiles }) =>
  createStore((set, get) => {
    const { database, clock } = forFiles;
    let job = null;
    let files = null;
    let onAnswer = null;
    let isInView = false;

    function begin(step) {
      const own = createPacedJob(clock, (percent) => job === own && percent !== get().percent && set({ percent }));
      job = own;
      set({ step, percent: 0, problem: null });
      return own;
    }

    function reset(state) {
      if (job) job.isCancelled = true;
      onAnswer?.(null);
      files?.release();
      [job, files] = [null, null];
      set({ ...IDLE, ...state });
    }

    async function askOrder(question) {
      set({ step: 'asking', question });
      const order = await new Promise((resolve) => (onAnswer = resolve));
      if (!order) throw new Cancelled();
      return order;
    }

    /** Finds out what the files would add that `pickFiles` gives. */
    async function read(pickFiles) {
      reset();
      const own = begin('picking');
      try {
        const picked = await pickFiles();
        const profileId = profiles.getState().activeId;
        const ownFiles = createImportFiles(picked, { ...forFiles, profileId, askOrder });
        if (job !== own) return ownFiles.release();
        files = ownFiles;
        if (picked.length === 0) return reset();
        set({ step: 'reading', profileId });
        const preview = await files.preview(own);
        if (job === own) set({ step: 'preview', preview });
      } catch (error) {
        if (job === own) reset({ problem: problemOf(error) });
      }
    }

    function pickIfFree() {
      fileJobs.refuseIfBusy('import');
      return phoneFiles.pickFiles({ multiple: true });
    }

    const isWriting = () => get().step === 'adding' || get().step === 'undoing';

    profiles.subscribe(({ profiles: people }) => {
      const { profileId } = get();
      if (profileId && !people.some(({ id }) => id === profileId)) reset();
    });

    return {
      ...IDLE,
      readLast: (profileId) => database.imports.last(profileId),
      pick: async () => get().step === 'idle' && read(pickIfFree),

      /** For a file that was picked elsewhere. If an import is being written, that goes on and the file is dropped. */
      take: (file) => (isWriting() ? file.release() : read(() => [file])),

      /** Takes 'dmy' or 'mdy'. */
      answer(order) {
        if (get().step !== 'asking') return;
        set({ step: 'reading', question: null });
        onAnswer(order);
      },

      async confirm() {
        const { step, preview, profileId } = get();
        if (step !== 'preview') return;
        const own = begin('adding');
        const planned = preview.sessions.length;
        const outcome = { added: 0, planned, problems: preview.problems };
        let problem = null;
        try {
          fileJobs.refuseIfBusy('import');
          const seconds = sum(preview.sessions.map((one) => one.seconds));
          refuseIfNoRoom(bytesToStore({ count: planned, seconds }), await phoneFiles.freeBytes());
          await unfinished.during('import', () => files.add(own, outcome));
        } catch (error) {
          problem = problemOf(error);
          // Until something is added the preview still holds, and the user can try again from it.
          if (job === own && outcome.added === 0) set({ step: 'preview', problem });
        }
        if (job !== own) return;
        if (get().step === 'adding') reset({ step: 'done', profileId, outcome, problem });
        if (isInView) return;
        const { tell, warn } = notices.getState();
        if (outcome.added >= planned) tell(`Imported ${plural(outcome.added, 'session')}`);
        else warn('The import did not finish', problem ?? 'See Import readings, in Settings.');
      },

      /** Deletes the `sessions` that `readLast` gave, but none that is moved meanwhile. Gives whether it finished. */
      async undo(sessions, { fromHealthStore } = {}) {
        if (get().step !== 'idle' && get().step !== 'done') return false;
        const own = begin('undoing');
        try {
          for (const [place, { id, profileId }] of sessions.entries()) {
            await own.between(place / sessions.length);
            const session = await database.sessions.get(id);
            if (session?.profileId !== profileId) continue;
            await commands.deleteSession(id, { fromHealthStore: fromHealthStore && mayBeInStore(session) });
          }
          reset();
          notices.getState().tell('Import undone');
          return true;
        } catch (error) {
          if (job === own) reset({ problem: problemOf(error) });
          return false;
        }
      },

      /** What is being written stops after the sessions in hand, and its result is shown. */
      cancel() {
        if (isWriting()) job.isCancelled = true;
        else reset();
      },

      /** Call this when the screen opens, and its result when the screen closes. Closing cancels all but writing. */
      show() {
        isInView = true;
        return () => {
          isInView = false;
          if (!isWriting()) reset();
        };
      },
    };
  });
