import { createStore } from 'zustand/vanilla';

export const createPreferenceStore = ({ database }) =>
  createStore((set) => ({
    units: 'named',
    sensorId: null,
    lastExportAt: null,
    // Null follows the phone.
    csvDecimalComma: null,
    lastBackup: null,
    backupReminderFrom: 0,

    load: async () => set(await database.config.read()),

    async save(name, value) {
      await database.config.write(name, value);
      set({ [name]: value });
    },
  }));
