import { File, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

const RESERVE = 'reserve';
const RESERVE_BYTES = 2 * 2 ** 20;
const LEFT_FREE_BYTES = 2 ** 19;

const fileNamed = (name) => new File(`file://${encodeURI(defaultDatabaseDirectory)}`, name);

function remove(name) {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}

function removeDatabase(name) {
  for (const suffix of ['-wal', '-shm', '-journal', '']) remove(name + suffix);
}

/** What is done to the databases' folder from outside SQLite. */
export const files = {
  freeBytes: () => Paths.availableDiskSpace ?? Infinity,
  sizeOf: (name) => fileNamed(name).size ?? 0,

  /** No call replaces a file in one step, so the app can be killed between these two. */
  async replaceWithDraft(name, draftName) {
    removeDatabase(name);
    await this.settleDraft(name, draftName);
  },

  /** A draft beside its database is unfinished, and goes. One that is alone was about to take the database's place. */
  async settleDraft(name, draftName) {
    if (fileNamed(name).exists) removeDatabase(draftName);
    else if (fileNamed(draftName).exists) await fileNamed(draftName).move(fileNamed(name));
  },

  /** Sets a little space aside, since even deleting has to write. */
  async keepReserve() {
    const reserve = fileNamed(RESERVE);
    const bytes = Math.min(RESERVE_BYTES, this.freeBytes() - LEFT_FREE_BYTES);
    if (bytes > (reserve.size ?? 0)) reserve.write(new Uint8Array(bytes));
  },

  releaseReserve: () => remove(RESERVE),
};
