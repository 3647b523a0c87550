// A file that a repair could not copy whole is kept beside the database, until the user deletes it.
import { files } from './files';

const nameOf = (database, number) => `${database}.damaged-${number}`;

async function listKept(database) {
  const kept = [];
  for (;;) {
    const name = nameOf(database, kept.length + 1);
    const bytes = await files.sizeOf(name);
    if (bytes === 0) return kept;
    kept.push({ name, bytes });
  }
}

/** If no more damaged files can be kept, this one replaces the newest. */
export async function keepDamagedFile(database, name) {
  const number = Math.min((await listKept(database)).length + 1, files.mostDamagedFiles);
  await files.move(name, nameOf(database, number));
}

export const damagedFiles = ({ name: database }) => ({
  list: () => listKept(database),

  /** `place` is one that was reserved for a backup. */
  copy: ({ name }, place) => files.copy(name, place),

  /**
   * Removes the newest first. The list ends at the first missing number, so this way a kill cannot hide a file from it.
   */
  async removeAll() {
    for (const { name } of (await listKept(database)).reverse()) await files.remove(name);
  },
});
