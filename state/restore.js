import { createStore } from 'zustand/vanilla';
import { explain } from '../rules/errors';
import { describeAdditions } from '../rules/restorePlan';
import { refuseIfNoRoom } from '../rules/space';

// How much of the progress bar goes to copying the samples, where they go first.
const PRELOAD_SHARE = 0.9;

export const isUnderWay = ({ step }) => step !== 'idle' && step !== 'picking';

/**
 * Restores a backup. Its `step` is 'idle', with the `problem` of the last try; 'picking' a file, and 'checking' it; 'preview';
 * 'adding', and 'stopping' that; or 'done', with an `outcome` that is shaped as the preview is, and the `problem` if it stopped early.
 */
export const createRestoreStore = ({
  database,
  clock,
  config,
  backupFiles,
  shareSheet,
  fileJobs,
  preferences,
  profiles,
  thresholds,
  healthSync,
}) =>
  createStore((set, get) => {
    const { restores } = database;
    let job = null;
    let found = null;

    const progressOf =
      (own, from = 0, to = 1) =>
      (share) => {
        own.stopIfEnded();
        const percent = Math.floor((from + share * (to - from)) * 100);
        if (percent !== get().percent) set({ percent });
      };

    /** Damage in the backup is dealt with where it is read. What is left is the phone's own, which can be repaired. */
    const onSoundDatabase = (task) => task();

    function describe(backup, plan, sessions) {
      const { alreadyHere, unreadable, lostThresholds, lostTags } = backup;
      const nameOf = (id) => plan.find((profile) => profile.id === id)?.name;
      return {
        profiles: describeAdditions(plan, sessions),
        sessionCount: sessions.length,
        unreadable: unreadable.map((session) => ({ ...session, name: nameOf(session.profileId) })),
        lostThresholds: lostThresholds && !config.regionFeaturesDisabled,
        lostTags,
        alreadyHere,
      };
    }

    function begin() {
      job = fileJobs.begin('picked.db', (problem) => {
        job = found = null;
        // Adding says for itself how far it got.
        if (get().step !== 'adding') set({ step: 'idle', problem });
        else set({ step: 'stopping', problem });
      });
      return job;
    }

    async function check(own, picked, file) {
      refuseIfNoRoom(picked.bytesToCopy, await shareSheet.freeBytes());
      const header = await picked.takeIn(file, restores.headerBytes, restores.readHeader);
      const options = { demo: config.demo, onProgress: progressOf(own) };
      const backup = await onSoundDatabase(() => restores.survey(file, header, options));
      own.stopIfEnded();
      found = backup;
      set({ step: 'preview' });
    }

    async function addProfiles(backup) {
      refuseIfNoRoom(backup.bytesToAdd, await shareSheet.freeBytes());
      // All that is on this phone will be in the backup that it came from.
      if (!(await database.backups.hasSessions())) await preferences.getState().save('backupReminderFrom', clock.now());
      return healthSync.getState().holdDuring(() => {
        fileJobs.refuseIfRecording('restore');
        return profiles.getState().reloadAfter(async () => {
          const plan = await restores.addProfiles(backup);
          await thresholds.getState().load();
          return plan;
        });
      });
    }

    /** Fills in `done` as it goes, so that what was added is known however it ends, and it can be taken up again. */
    async function add(own, backup, file, done) {
      own.stopIfEnded();
      done.plan ??= await addProfiles(backup);
      const sessions = backup.sessions.slice(done.sessions.length);
      const preloaded =
        backup.canPreload &&
        (await own.following(
          restores.preloadSamples(file, backup, own.stopIfEnded),
          { readBytes: restores.preloadedBytes, expectedBytes: backup.bytesToAdd },
          progressOf(own, 0, PRELOAD_SHARE),
        ));
      const onProgress = progressOf(own, preloaded ? PRELOAD_SHARE : 0);
      const onAdded = (batch) => done.sessions.push(...batch);
      await restores.addSessions(file, { ...backup, sessions, preloaded }, { onProgress, onAdded });
    }

    return {
      step: 'idle',
      percent: 0,
      problem: null,
      outcome: null,

      cancel: () => job?.end(),
      forgetProblem: () => get().step !== 'done' && set({ problem: null }),
      dismiss: () => get().step === 'done' && set({ step: 'idle', outcome: null, problem: null }),

      /** Asks for a file, and finds out what it would add. */
      async pick() {
        if (!['idle', 'done'].includes(get().step)) return;
        const own = begin();
        let picked = null;
        try {
          fileJobs.refuseIfRecording('restore');
          set({ step: 'picking', problem: null, outcome: null });
          picked = await backupFiles.pick();
          if (!picked) return own.end();
          own.stopIfEnded();
          set({ step: 'checking', percent: 0 });
          await own.work((file) => check(own, picked, file));
        } catch (error) {
          own.end({ why: `Nothing was restored. ${explain(error)}` });
        } finally {
          picked?.release();
        }
      },

      /** What the picked file would add to the phone as it now stands. */
      async readPreview() {
        const backup = found;
        return backup && describe(backup, await restores.plan(backup), backup.sessions);
      },

      async confirm() {
        if (get().step !== 'preview') return;
        const [own, backup] = [job, found];
        const done = { plan: null, sessions: [] };
        set({ step: 'adding', percent: 0, problem: null });
        try {
          await own.work((file) => onSoundDatabase(() => add(own, backup, file, done)));
          own.end();
        } catch (error) {
          // Before the first change the preview still holds, and the user can try again from it.
          if (!done.plan && job === own) return set({ step: 'preview', problem: explain(error) });
          own.end({ why: explain(error) });
        }
        if (!done.plan) return set({ step: 'idle' });
        const remaining = backup.sessions.length - done.sessions.length;
        set({ step: 'done', outcome: { ...describe(backup, done.plan, done.sessions), remaining } });
      },
    };
  });
