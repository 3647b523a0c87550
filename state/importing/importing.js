import { createStore } from 'zustand/vanilla';
import { Cancelled, explain } from '../../rules/errors';
import { planImport } from '../../rules/importing/plan';
import { refuseIfNoRoom } from '../../rules/storage/diskSpace';
import { plural } from '../../rules/text/wording';
import { createPacedJob } from '../storage/pacedJob';
import { addFiles, surveyFiles } from './importFiles';

const IDLE = { step: 'idle', percent: 0, problem: null, profileId: null, question: null, preview: null, outcome: null };

const problemOf = (error) => (error instanceof Cancelled ? null : explain(error));

/**
 * Imports CSV files into the active profile. Its `step` is 'idle'; 'picking' files and 'reading' them, which may stop
 * for 'asking' a `question`; 'preview'; 'adding'; and 'done' with an `outcome`, from which 'undoing' leads back.
 */
export const createImportStore = ({
  database,
  clock,
  newId,
  phoneFiles,
  fileJobs,
  unfinished,
  notices,
  profiles,
  commands,
}) =>
  createStore((set, get) => {
    let job = null;
    let picked = [];
    let surveyed = [];
    let onAnswer = null;
    let isInView = false;

    function begin(step) {
      const own = createPacedJob(clock, (percent) => job === own && percent !== get().percent && set({ percent }));
      job = own;
      set({ step, percent: 0, problem: null });
      return own;
    }

    function releaseFiles() {
      for (const file of picked) file.release();
      [picked, surveyed] = [[], []];
    }

    function reset(problem = null) {
      if (job) job.isCancelled = true;
      job = null;
      onAnswer?.(null);
      releaseFiles();
      set({ ...IDLE, problem });
    }

    /** Asks once for all the files that are alike. */
    function createAsker() {
      const answers = new Map();
      return async (question) => {
        if (!answers.has(question.likeness)) {
          set({ step: 'asking', question });
          const order = await new Promise((resolve) => (onAnswer = resolve));
          if (!order) throw new Cancelled();
          answers.set(question.likeness, order);
        }
        return answers.get(question.likeness);
      };
    }

    const plan = async () => planImport(surveyed, await database.sessions.spansOf(get().profileId));

    /** Finds out what picked files would add. */
    async function read(files) {
      reset();
      picked = files;
      set({ profileId: profiles.getState().activeId });
      const own = begin('reading');
      try {
        fileJobs.refuseIfBusy('import');
        const survey = await surveyFiles(files, { clock, job: own, askOrder: createAsker() });
        surveyed = survey.files;
        const { sessions, leftOut, ungraded } = await plan();
        await own.between(1);
        set({ step: 'preview', preview: { sessions, leftOut, ungraded, problems: survey.problems } });
      } catch (error) {
        if (job === own) reset(problemOf(error));
      }
    }

    const isWriting = () => get().step === 'adding' || get().step === 'undoing';

    profiles.subscribe(({ profiles: people }) => {
      const { profileId } = get();
      if (profileId && !people.some(({ id }) => id === profileId)) reset();
    });

    return {
      ...IDLE,

      async pick() {
        if (get().step !== 'idle') return;
        const own = begin('picking');
        try {
          fileJobs.refuseIfBusy('import');
          const files = await phoneFiles.pickFiles({ multiple: true });
          if (job !== own) return files.forEach((file) => file.release());
          await (files.length > 0 ? read(files) : reset());
        } catch (error) {
          if (job === own) reset(problemOf(error));
        }
      },

      /** For a file that was picked elsewhere. If an import is being written, that goes on and the file is dropped. */
      take: (file) => (isWriting() ? file.release() : read([file])),

      /** Takes 'dmy' or 'mdy'. */
      answer(order) {
        if (get().step !== 'asking') return;
        set({ step: 'reading', question: null });
        onAnswer(order);
      },

      async confirm() {
        if (get().step !== 'preview') return;
        const own = begin('adding');
        const outcome = { added: [], problems: [], planned: null };
        let problem = null;
        try {
          fileJobs.refuseIfBusy('import');
          const { files, sessions, bytes } = await plan();
          refuseIfNoRoom(bytes, await phoneFiles.freeBytes());
          outcome.planned = sessions.length;
          const needs = { database, clock, newId, job: own, profileId: get().profileId };
          await unfinished.during('import', () => addFiles(files, outcome, needs));
        } catch (error) {
          problem = problemOf(error);
        }
        if (job !== own) return;
        // Until something is added the preview still holds, and the user can try again from it.
        if (outcome.added.length === 0 && outcome.problems.length === 0 && outcome.planned !== 0) {
          set({ step: 'preview', problem });
        } else {
          releaseFiles();
          set({ step: 'done', preview: null, outcome, problem });
        }
        if (isInView) return;
        const { tell, warn } = notices.getState();
        if (outcome.added.length === outcome.planned) tell(`Imported ${plural(outcome.planned, 'session')}`);
        else warn('The import did not finish', problem ?? 'See Import readings, in Settings.');
      },

      async undo() {
        if (get().step !== 'done') return;
        const { outcome } = get();
        const left = [...outcome.added];
        const own = begin('undoing');
        try {
          while (left.length > 0) {
            await own.between(1 - left.length / outcome.added.length);
            await commands.deleteSession(left.at(-1).id);
            left.pop();
          }
          reset();
          notices.getState().tell('Import undone');
        } catch (error) {
          if (job === own) set({ step: 'done', outcome: { ...outcome, added: left }, problem: problemOf(error) });
        }
      },

      /** What is being written stops after the sessions in hand, and its result is shown. */
      cancel() {
        if (isWriting()) job.isCancelled = true;
        else reset();
      },

      /**
       * Call this when the screen opens, and call its result when the screen closes. Closing cancels all but writing.
       */
      show() {
        isInView = true;
        return () => {
          isInView = false;
          if (!isWriting()) reset();
        };
      },
    };
  });
