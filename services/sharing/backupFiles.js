import { defaultDatabaseDirectory, deleteDatabaseAsync } from 'expo-sqlite';
import { withFile } from '../database/connection';
import { writeDatabase } from '../database/files.js';
import { shareSheet } from './shareSheet';

// SQLite has room for only six files in a browser, journals included, so every backup passes through this one.
const NAME = 'carried.db';
const JOURNAL_MODE_BYTES = [18, 20];
const NO_WAL = 1;

const clear = () => deleteDatabaseAsync(NAME);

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
      file.append(await withFile({ name: NAME }, (db) => db.serializeAsync()));
      return shareSheet.open({ file });
    },

  async takeIn(picked, _, startBytes) {
    const bytes = await picked.peek(picked.size);
    const start = bytes.slice(0, startBytes);
    await writeDatabase({ name: NAME }, bytes.fill(NO_WAL, ...JOURNAL_MODE_BYTES));
    return { start, size: picked.size };
  },
};
