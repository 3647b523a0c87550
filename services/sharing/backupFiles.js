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

const chooseFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => resolve(input.files[0] ?? null);
    input.click();
  });

/** In a browser a backup is downloaded, and comes back through a file input. SQLite's own storage holds it meanwhile. */
export const backupFiles = {
  canShare: false,
  clear,

  async reserve({ name }) {
    await clear();
    const path = `${defaultDatabaseDirectory}/${NAME}`;
    return { name: NAME, downloadAs: name, path, size: () => 0, empty: clear, discard: clear };
  },

  async save({ downloadAs }) {
    const file = shareSheet.createFile({ name: downloadAs, type: 'application/octet-stream' });
    file.append(await using(open(), (db) => db.serializeAsync()));
    return shareSheet.open({ file });
  },

  async pick() {
    const picked = await chooseFile();
    if (!picked) return null;
    return {
      bytesToCopy: picked.size,
      async takeIn(_, startBytes, check) {
        const result = check(new Uint8Array(await picked.slice(0, startBytes).arrayBuffer()), picked.size);
        const bytes = new Uint8Array(await picked.arrayBuffer()).fill(NO_WAL, ...JOURNAL_MODE_BYTES);
        await using(deserializeDatabaseAsync(bytes), (sourceDatabase) =>
          using(open(), (destDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase })),
        );
        return result;
      },
      release() {},
    };
  },
};
