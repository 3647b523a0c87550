import { createStore } from 'zustand/vanilla';
import { explain, explainUnsaved } from '../rules/errors';
import { refuseIfNoRoom } from '../rules/space';
import { fileStamp } from '../rules/time';

const REMIND_AFTER_MS = 30 * 86_400_000;

/**
 * Makes a backup and hands it over. Its `step` is 'idle', with the `problem` of the last try; 'copying'; 'ready', with
 * its `bytes` and the sessions that were `leftOut`; or 'handing' while it is saved or shared.
 */
export const createBackupStore = ({
  database,
  clock,
  config,
  backupFiles,
  shareSheet,
  fileJobs,
  notices,
  preferences,
}) =>
  createStore((set, get) => {
    let job = null;
    let made = null;

    async function copy(own, file) {
      own.stopIfEnded();
      const expectedBytes = await database.backups.expectedBytes();
      refuseIfNoRoom(expectedBytes, await shareSheet.freeBytes());
      const leftOut = await own.following(
        database.backups.write(file, { demo: config.demo, onProgress: own.stopIfEnded }),
        { readBytes: file.size, expectedBytes },
        (share) => set({ percent: Math.floor(share * 100) }),
      );
      own.stopIfEnded();
      set({ step: 'ready', bytes: file.size() || expectedBytes, leftOut });
    }

    const handOver = (how) => async () => {
      if (get().step !== 'ready') return;
      const [own, lastBackup] = [job, made];
      const stayReady = (problem) => job === own && set({ step: 'ready', problem });
      set({ step: 'handing', problem: null });
      try {
        if (!(await own.work(backupFiles[how]))) return stayReady(null);
      } catch (error) {
        return stayReady(explainUnsaved(error));
      }
      // The app that it was shared with may read it later.
      own.end({ keepFile: how === 'share' });
      if (how === 'save') notices.getState().tell(backupFiles.canShare ? 'Backup saved' : 'Backup downloaded');
      await preferences
        .getState()
        .save('lastBackup', lastBackup)
        .catch((error) => notices.getState().report('Could not note the time of this backup', error));
    };

    return {
      step: 'idle',
      percent: 0,
      problem: null,
      bytes: 0,
      leftOut: [],
      canShare: backupFiles.canShare,

      save: handOver('save'),
      share: handOver('share'),
      cancel: () => job?.end(),
      forgetProblem: () => set({ problem: null }),

      async make() {
        if (job) return;
        made = { at: clock.now(), offset: clock.utcOffset() };
        const own = fileJobs.begin(`oximeter-backup-${fileStamp(made.at, made.offset)}.db`, (problem) => {
          job = null;
          set({ step: 'idle', problem });
        });
        job = own;
        try {
          fileJobs.refuseIfRecording('back up');
          set({ step: 'copying', percent: 0, problem: null });
          await own.work((file) => copy(own, file));
        } catch (error) {
          own.end({ why: `No backup was made. ${explain(error)}` });
        }
      },

      /** Whether one of a profile's sessions has gone 30 days without a backup. */
      isOverdue(profileId) {
        const { lastBackup, backupReminderFrom } = preferences.getState();
        const from = Math.max(lastBackup?.at ?? 0, backupReminderFrom);
        return database.backups.hasSessionBetween(profileId, from, clock.now() - REMIND_AFTER_MS);
      },

      dismissReminder: () => preferences.getState().save('backupReminderFrom', clock.now()),
    };
  });
