import { backupDatabaseAsync, deleteDatabaseAsync, deserializeDatabaseAsync } from 'expo-sqlite';
import { isDamage, unlessDamaged } from '../../rules/errors';
import { withFile } from './connection';
import { SOUND_HEADER } from './fileHeader';

// expo-sqlite keeps each database in a file with a random name, after this many bytes that begin with its path.
const STORED_PREFIX_BYTES = 4096;

async function remove(name) {
  for (const suffix of ['', '-journal']) await deleteDatabaseAsync(name + suffix);
}

async function readSize(db) {
  await db.execAsync('PRAGMA writable_schema = ON');
  const { page_count: pages } = await db.getFirstAsync('PRAGMA page_count');
  return pages * (await db.getFirstAsync('PRAGMA page_size')).page_size;
}

/** It goes page by page, damaged ones too, in one transaction. */
const copyFrom = (sourceDatabase, place) =>
  withFile(place, (destDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase }));

const copy = (name, place) => withFile({ name }, (db) => copyFrom(db, place));

/** Makes a database of `bytes`, which must not have the header of one with a WAL. */
export async function writeDatabase(place, bytes) {
  const db = await deserializeDatabaseAsync(bytes);
  await copyFrom(db, place).finally(() => db.closeAsync());
}

/** For a file that SQLite cannot read as it is. */
async function copyWithStart(name, start, newName) {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
    const stored = await handle.getFile();
    if (!(await stored.slice(0, STORED_PREFIX_BYTES).text()).startsWith(`/${name}\0`)) continue;
    const bytes = new Uint8Array(await stored.slice(STORED_PREFIX_BYTES).arrayBuffer());
    bytes.set(start);
    return writeDatabase({ name: newName }, bytes);
  }
  throw new Error('The browser does not give the damaged file.');
}

/** A browser's storage cannot rename a database, and holds six files, journals included. */
export const files = {
  movesByCopying: true,
  mostDamagedFiles: 2,
  freeBytes: () => Infinity,
  remove,
  copy,

  /** Looking makes an empty file, which must not stay. One that cannot be read has some size. */
  async sizeOf(name) {
    const bytes = (await unlessDamaged(withFile({ name }, readSize))) ?? 1;
    if (bytes === 0) await remove(name);
    return bytes;
  },

  async move(name, newName) {
    await remove(newName);
    await copy(name, { name: newName }).catch((error) =>
      isDamage(error) ? copyWithStart(name, SOUND_HEADER, newName) : Promise.reject(error),
    );
    await remove(name);
  },

  overwriteStart: (name, start) => copyWithStart(name, start, name),
  async keepReserve() {},
  releaseReserve() {},
};
