import { millisecondsInDay } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import { explain } from '../../rules/errors';
import { refuseIfNoRoom } from '../../rules/storage/diskSpace';
import { fileStamp } from '../../rules/text/time';

const REMIND_AFTER_MS = 30 * millisecondsInDay;

/**
 * Makes a backup once the user has chosen where it goes, so that it is up to date when it is handed over. Its `step` is
 *
 * - 'idle' or 'choosing', with the `problem` of the last try
 * - 'copying', with a `percent`, and then 'handing' while it is saved or shared
 * - 'asking' whether it was sent, where the phone cannot say
 * - 'done', if it has `losses`: all that a restore of it would lack
 */
export const createBackupStore = ({
  database,
  clock,
  config,
  backupFiles,
  phoneFiles,
  fileJobs,
  notices,
  preferences,
}) =>
  createStore((set, get) => {
    let job = null;
    let made = null;

    const refuse = (error) => `No backup was made. ${explain(error)}`;

    async function write(own, file) {
      refuseIfNoRoom(await database.backups.expectedBytes(), await phoneFiles.freeBytes());
      const onProgress = (share) => {
        own.stopIfEnded();
        set({ percent: Math.floor(share * 100) });
      };
      const losses = await database.backups.write(file, { demo: config.demo, onProgress });
      own.stopIfEnded();
      set({ step: 'handing', losses });
    }

    async function conclude(isSent) {
      if (!isSent) return set({ step: isSent === null ? 'asking' : 'choosing' });
      set({ step: get().losses ? 'done' : 'idle' });
      await preferences
        .getState()
        .save('lastBackup', made)
        .catch((error) => notices.getState().report('Could not note the time of this backup', error));
    }

    /** `keepFile` is for a file that another app may read later. Gives whether it went. */
    async function handOver(chooseWayOut, { keepFile }) {
      if (get().step !== 'choosing') return false;
      set({ step: 'copying', percent: 0, problem: null, losses: null });
      let own = null;
      try {
        const send = await chooseWayOut();
        if (get().step !== 'copying') return false;
        if (!send) return await conclude(false);
        fileJobs.refuseIfBusy('back up');
        made = { at: clock.now(), offset: clock.utcOffset() };
        own = job = fileJobs.begin(`oximeter-backup-${fileStamp(made.at, made.offset)}.db`, (problem) => {
          job = null;
          if (problem) set({ step: 'choosing', problem });
        });
        await own.work((file) => write(own, file));
        const isSent = await own.work(send);
        own.stopIfEnded();
        own.end({ keepFile: keepFile && isSent !== false });
        await conclude(isSent);
        return isSent;
      } catch (error) {
        if (own) own.end({ why: refuse(error) });
        else set({ step: 'choosing', problem: refuse(error) });
        return false;
      }
    }

    return {
      step: 'idle',
      percent: 0,
      problem: null,
      losses: null,
      canShare: backupFiles.canShare,
      folderHint: backupFiles.folderHint,

      begin() {
        if (get().step !== 'idle') return;
        try {
          fileJobs.refuseIfBusy('back up');
          set({ step: 'choosing', problem: null });
        } catch (error) {
          set({ problem: refuse(error) });
        }
      },

      async save() {
        const isSaved = await handOver(backupFiles.toFolder, { keepFile: false });
        if (isSaved) notices.getState().tell(backupFiles.canShare ? 'Backup saved' : 'Backup downloaded');
      },

      share: () => handOver(backupFiles.toShareSheet, { keepFile: true }),
      answer: async (isSent) => get().step === 'asking' && conclude(isSent),
      forgetProblem: () => set({ problem: null }),

      close() {
        job?.end();
        set({ step: 'idle', problem: null });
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
