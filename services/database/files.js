import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** A browser's databases are within SQLite's reach alone, and it does not say how much room is left. */
export const files = {
  freeBytes: () => Infinity,
  sizeOf: () => 0,

  /** This copy is one transaction. */
  async replaceWithDraft(name, draftName) {
    const destDatabase = await openDatabaseAsync(name, { useNewConnection: true });
    const sourceDatabase = await openDatabaseAsync(draftName, { useNewConnection: true });
    try {
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
    } finally {
      await sourceDatabase.closeAsync();
      await destDatabase.closeAsync();
    }
  },

  settleDraft: (name, draftName) => deleteDatabaseAsync(draftName),
  async keepReserve() {},
  releaseReserve() {},
};
