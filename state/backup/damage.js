import { createStore } from 'zustand/vanilla';
import { refuseIfNoRoom } from '../../rules/storage/diskSpace';
import { keepTrying } from '../storage/keepTrying';

/** The damaged files that repairs have `kept`. What the last repair lost is the preference `lastRepair`. */
export const createDamageStore = ({ database, clock, backupFiles, phoneFiles, fileJobs, preferences, reloadStored }) =>
  createStore((set) => {
    const { damagedFiles } = database;
    const load = async () => set({ kept: await damagedFiles.list() });

    // The user is told last, once the profiles and the files that the news names are known.
    database.onRepair(() =>
      reloadStored().then(() => keepTrying(clock, () => load().then(preferences.getState().load))),
    );

    return {
      kept: [],
      canShare: backupFiles.canShare,
      load,
      dismissRepair: () => preferences.getState().save('lastRepair', null),

      async share(kept) {
        const send = await (backupFiles.canShare ? backupFiles.toShareSheet() : backupFiles.toFolder());
        refuseIfNoRoom(kept.bytes, await phoneFiles.freeBytes());
        const job = fileJobs.begin('oximeter-damaged.db', () => {});
        try {
          await job.work((file) => damagedFiles.copy(kept, file).then(() => send(file)));
          // The app that it was shared with may read it later.
          job.end({ keepFile: backupFiles.canShare });
        } finally {
          job.end();
        }
      },

      /** A copy that was shared goes too. */
      async removeKept() {
        await database.erasing.erase(() => true);
        await damagedFiles.removeAll().finally(load);
      },
    };
  });
