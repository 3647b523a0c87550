import {
  backupDatabaseAsync,
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import { shareSheet } from './shareSheet';

// SQLite has room for only six files in a browser, journals included, so every backup passes through this one.
const NAME = 'carried.db';
const JOURNAL_MODE_BYTES = [18, 20];
const NO_WAL = 1;

const clear = () => deleteDatabaseAsync(NAME);
const open = () => openDatabaseAsync(NAME, { useNewConnection: true });

async function using(opening, task) {
  const db = await opening;
  try {
    return await task(db);
  } finally {
    await db.closeAsync();
  }
}

/** In a browser a backup is downloaded, and comes back through a file input. SQLite's own storage holds it meanwhile. */
export const backupFiles = {
  canShare: false,
  clear,

  async reserve({ name }) {
    await clear();
    const path = `${defaultDatabaseDirectory}/${NAME}`;
    return { name: NAME, downloadAs: name, path, discard: clear };
  },

  toFolder:
    async () =>
    async ({ downloadAs }) => {
      const file = shareSheet.createFile({ name: downloadAs, type: 'application/octet-stream' });
      file.append(await using(open(), (db) => db.serializeAsync()));
      return shareSheet.open({ file });
    },

  async takeIn(picked, _, startBytes) {
    const bytes = await picked.peek(picked.size);
    const start = bytes.slice(0, startBytes);
    await using(deserializeDatabaseAsync(bytes.fill(NO_WAL, ...JOURNAL_MODE_BYTES)), (sourceDatabase) =>
      using(open(), (destDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase })),
    );
    return { start, size: picked.size };
  },
};
