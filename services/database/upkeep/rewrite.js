import { files } from '../files';
import { configure } from '../migrations';
import { copyReadable } from './readableCopy';
import { diskFull } from './reserve';

const SPARE_BYTES = 4 * 2 ** 20;

const draftOf = (name) => `${name}.draft`;

/** Finishes or clears away a rewrite that was cut short. */
export const settleRewrite = (name) => files.settleDraft(name, draftOf(name));

export const draftBytes = ({ name }) => files.sizeOf(draftOf(name));

/** A file from format 1 cannot give space back, and may hold what was deleted from it long ago. */
export const isOldFile = async (connection) => !(await connection.first('PRAGMA main.auto_vacuum')).auto_vacuum;

/** About what a copy of the database takes. */
export async function usedBytes(connection) {
  const { bytes } = await connection.first(`
    SELECT (page_count - freelist_count) * page_size AS bytes
    FROM pragma_page_count, pragma_freelist_count, pragma_page_size`);
  return bytes;
}

/**
 * Replaces the app's file with a copy of what can be read in it. SQLite's own VACUUM would not do: it takes the file's
 * size in memory, holds up every write until it ends, and stops at a damaged page.
 */
export async function rewrite(connection, beforeStep, prepare) {
  const { name } = connection;
  if (files.freeBytes() < (await usedBytes(connection)) + SPARE_BYTES) throw diskFull();

  async function replaceFile(db) {
    // A journal that was left would be played onto the new file.
    const { busy } = await db.getFirstAsync('PRAGMA main.wal_checkpoint(TRUNCATE)');
    if (busy) throw new Error('The database is in use.');
    let failure = null;
    const replace = () =>
      files.replaceWithDraft(name, draftOf(name)).catch((error) => {
        failure = error;
        // Opening a missing file would make an empty one, so the app goes on only with the old file or the new.
        return settleRewrite(name);
      });
    await configure(await connection.reopenAfter(replace));
    if (failure) throw failure;
  }

  try {
    return await copyReadable(
      connection,
      { name: draftOf(name) },
      { prepare, onProgress: beforeStep, whenCopied: replaceFile },
    );
  } finally {
    await settleRewrite(name);
  }
}
