import { File, FileMode, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { removeIfThere, withHandle } from '../files/entries.native';

const RESERVE = 'reserve';
const RESERVE_BYTES = 2 * 2 ** 20;
const LEFT_FREE_BYTES = 2 ** 19;

const fileNamed = (name) => new File(`file://${encodeURI(defaultDatabaseDirectory)}`, name);

const remove = (name) => removeIfThere(fileNamed(name));

/** The database itself goes first, since without its journal it would be an earlier one. */
function removeDatabase(name) {
  for (const suffix of ['', '-wal', '-shm', '-journal']) remove(name + suffix);
}

/** What is done to the databases' folder from outside SQLite. */
export const files = {
  movesByCopying: false,
  mostDamagedFiles: Infinity,
  freeBytes: () => Paths.availableDiskSpace ?? Infinity,
  sizeOf: async (name) => fileNamed(name).size ?? 0,
  remove: async (name) => removeDatabase(name),
  copy: (name, { file }) => fileNamed(name).copy(file),

  /**
   * The journal may hold the newest sessions, and two files cannot move in one step. So it is copied first: whichever
   * step fails, the database has its journal beside it.
   */
  async move(name, newName) {
    removeDatabase(newName);
    for (const suffix of ['-wal', '-journal']) {
      if (fileNamed(name + suffix).exists) await fileNamed(name + suffix).copy(fileNamed(newName + suffix));
    }
    await fileNamed(name).move(fileNamed(newName));
    removeDatabase(name);
  },

  async overwriteStart(name, bytes) {
    withHandle(fileNamed(name), FileMode.ReadWrite, (handle) => handle.writeBytes(bytes));
  },

  /** Sets a little space aside, since even deleting has to write. */
  async keepReserve() {
    const reserve = fileNamed(RESERVE);
    const bytes = Math.min(RESERVE_BYTES, this.freeBytes() - LEFT_FREE_BYTES);
    if (bytes > (reserve.size ?? 0)) reserve.write(new Uint8Array(bytes));
  },

  releaseReserve: () => remove(RESERVE),
};
