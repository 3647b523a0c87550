import { Directory, File, Paths } from 'expo-file-system';

// Android lets other apps read only from the cache.
const exportsFolder = () => new Directory(Paths.cache, 'exports');

function remove(folder) {
  if (folder.exists) folder.delete();
}

/**
 * A place for a file, which is not made yet. Each has a folder of its own, since a receiving app may read an
 * earlier one of the same name later.
 */
export function reserveFile({ id, name }) {
  const folder = new Directory(exportsFolder(), id);
  folder.create({ intermediates: true });
  return { file: new File(folder, name), discard: () => remove(folder) };
}

export const clearExports = async () => remove(exportsFolder());
