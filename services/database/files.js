import { backupDatabaseAsync, deleteDatabaseAsync } from 'expo-sqlite';
import { unlessDamaged } from '../../rules/errors';
import { withFile } from './connection';

async function remove(name) {
  for (const suffix of ['', '-journal']) await deleteDatabaseAsync(name + suffix);
}

async function readSize(db) {
  await db.execAsync('PRAGMA writable_schema = ON');
  const { page_count: pages } = await db.getFirstAsync('PRAGMA page_count');
  return pages * (await db.getFirstAsync('PRAGMA page_size')).page_size;
}

/** It goes page by page, damaged ones too, in one transaction. */
const copy = (name, place) =>
  withFile({ name }, (sourceDatabase) =>
    withFile(place, (destDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase })),
  );

/** A browser's databases are within SQLite's reach alone, and it holds six files, journals included. */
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

  /** A file whose header is damaged cannot be copied, and is lost. */
  async move(name, newName) {
    await remove(newName);
    await unlessDamaged(copy(name, { name: newName }));
    await remove(name);
  },

  overwriteStart() {},
  async keepReserve() {},
  releaseReserve() {},
};
