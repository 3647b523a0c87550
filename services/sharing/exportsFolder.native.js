import { Directory, File, Paths } from 'expo-file-system';
import { removeIfThere } from '../files/entries.native';

// Android lets other apps read only from the cache.
const exportsFolder = () => new Directory(Paths.cache, 'exports');

/**
 * A place for a file, which is not made yet. Each `id` has a folder of its own, since a receiving app may read an
 * earlier file of the same name later. What that folder held goes.
 */
export function reserveFile({ id, name }) {
  const folder = new Directory(exportsFolder(), id);
  removeIfThere(folder);
  folder.create({ intermediates: true });
  return { file: new File(folder, name), discard: () => removeIfThere(folder) };
}

/** A report is printed into a folder of expo-print's, where a kill or a failure can leave it. */
export const clearExports = async () => [exportsFolder(), new Directory(Paths.cache, 'Print')].forEach(removeIfThere);
