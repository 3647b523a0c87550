import { createStore } from 'zustand/vanilla';
import { describeRestore } from '../../rules/backup/restorePlan';
import { explain, refuseIf } from '../../rules/errors';
import { bytesToStore, refuseIfNoRoom } from '../../rules/storage/diskSpace';

export const isUnderWay = ({ step }) => step !== 'idle' && step !== 'picking';

/**
 * Restores a backup. Its `step` is
 *
 * - 'idle', with the `problem` of the last try, and the picked file as `readings` if it is one for Import
 * - 'picking' a file, and 'checking' it
 * - 'preview', with the user's `answers` to "Who is this?"
 * - 'adding', and 'stopping' that
 * - 'done', with an `outcome` that is shaped as the preview is, and the `problem` if it stopped early
 *
 * It `wasInterrupted` from when one stops early, or a kill cuts it off, until one finishes.
 */
export const createRestoreStore = ({
  database,
  clock,
  config,
  backupFiles,
  phoneFiles,
  fileJobs,
  preferences,
  unfinished,
  healthSync,
  reloadStored,
}) =>
  createStore((set, get) => {
    const { restores } = database;
    let job = null;
    let found = null;

    const progressOf = (own) => (share) => {
      own.stopIfEnded();
      const percent = Math.floor(share * 100);
      if (percent !== get().percent) set({ percent });
    };

    function begin() {
      job = fileJobs.begin('picked.db', (problem) => {
        job = found = null;
        // If sessions are being added, `confirm` reports how far it got.
        set({ step: get().step === 'adding' ? 'stopping' : 'idle', problem });
      });
      return job;
    }

    /** A file is judged by its first bytes before it is copied, where the phone can give those. */
    async function check(own, picked) {
      const start = await picked.peek(restores.headerBytes);
      if (restores.mayBeReadings(picked, start)) set({ readings: picked });
      restores.checkPicked(picked, start);
      refuseIfNoRoom(picked.bytesToCopy, await phoneFiles.freeBytes());
      const options = { demo: config.demo, onProgress: progressOf(own) };
      const backup = await own.work((file) =>
        restores.survey(file, backupFiles.takeIn(picked, file, restores.headerBytes), options),
      );
      own.stopIfEnded();
      found = backup;
      set({ step: 'preview', readings: null });
    }

    async function refuseUnlessReady({ sessions, isAnswered }) {
      refuseIf(!isAnswered && 'Say who each profile is first.');
      const seconds = sessions.reduce((total, { recordedSeconds }) => total + recordedSeconds, 0);
      refuseIfNoRoom(bytesToStore({ count: sessions.length, seconds }), await phoneFiles.freeBytes());
    }

    /** Fills in `done` as it goes, so that what was added is known however it ends. */
    async function add(own, backup, file, done) {
      own.stopIfEnded();
      done.plan = await restores.begin(backup, get().answers, refuseUnlessReady);
      // A recording may start meanwhile, and its alarms go by the limits that are stored.
      await reloadStored();
      // On an empty phone, everything that is restored is already backed up, so the reminder counts from now.
      if (!(await database.backups.hasSessions())) await preferences.getState().save('backupReminderFrom', clock.now());
      const onDone = (batch) => done.sessions.push(...batch);
      await restores.addSessions(file, done.plan, { config, onProgress: progressOf(own), onDone });
    }

    function forgetProblem() {
      get().readings?.release();
      set({ problem: null, readings: null });
    }

    return {
      step: 'idle',
      percent: 0,
      problem: null,
      readings: null,
      answers: {},
      wasInterrupted: false,
      outcome: null,

      cancel: () => job?.end(),
      forgetProblem: () => get().step !== 'done' && forgetProblem(),
      dismiss: () => get().step === 'done' && set({ step: 'idle', outcome: null, problem: null }),

      /** Hands on the file that is no backup. Whoever takes it releases it. */
      takeReadings() {
        const { readings } = get();
        set({ problem: null, readings: null });
        return readings;
      },

      /** Asks for a file, and finds out what it would add. */
      async pick() {
        if (!['idle', 'done'].includes(get().step)) return;
        forgetProblem();
        const own = begin();
        let picked = null;
        try {
          fileJobs.refuseIfBusy('restore');
          set({ step: 'picking', outcome: null, answers: {} });
          [picked] = await phoneFiles.pickFiles();
          if (!picked) return own.end();
          own.stopIfEnded();
          set({ step: 'checking', percent: 0 });
          await check(own, picked);
        } catch (error) {
          own.end({ why: `Nothing was restored. ${explain(error)}` });
        } finally {
          if (picked !== get().readings) picked?.release();
        }
      },

      answer: (id, answer) => set({ answers: { ...get().answers, [id]: answer }, problem: null }),
      noteInterrupted: () => set({ wasInterrupted: true }),

      /** What the picked file would add to the phone as it now stands. */
      readPreview: async () => found && describeRestore(await restores.plan(found, get().answers), config),

      async confirm() {
        if (get().step !== 'preview') return;
        const [own, backup] = [job, found];
        const done = { plan: null, sessions: [] };
        set({ step: 'adding', percent: 0, problem: null });
        try {
          await own.work(async (file) => {
            fileJobs.refuseIfBusy('restore');
            const adding = () => healthSync.getState().holdDuring(() => add(own, backup, file, done));
            await unfinished.during('restore', adding);
          });
          own.end();
        } catch (error) {
          // Before the first change the preview still holds, and the user can try again from it.
          if (!done.plan && job === own) return set({ step: 'preview', problem: explain(error) });
          own.end({ why: explain(error) });
        }
        if (!done.plan) return set({ step: 'idle' });
        const remaining = done.plan.sessions.length - done.sessions.length;
        const outcome = { ...describeRestore({ ...done.plan, sessions: done.sessions }, config), remaining };
        // A failure after the last session, such as in closing the file, has cost nothing.
        set({ step: 'done', outcome, wasInterrupted: remaining > 0, problem: remaining > 0 ? get().problem : null });
      },
    };
  });
