import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';

// Android lets other apps read only from the cache.
const exportsFolder = () => new Directory(Paths.cache, 'exports');

export const shareSheet = {
  kind: 'sheet',

  /** Each export has a folder of its own, since a receiving app may read an earlier one of the same name later. */
  createFile({ id, name, type }) {
    const folder = new Directory(exportsFolder(), id);
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    file.create();
    return {
      url: file.uri,
      type,
      append: (piece) => file.write(piece, { append: true }),
      discard: () => folder.delete(),
    };
  },

  async open({ subject, message, file }) {
    await Share.open({ subject, message, ...(file && { url: file.url, type: file.type }), failOnCancel: false });
  },

  async clearExports() {
    const folder = exportsFolder();
    if (folder.exists) folder.delete();
  },
};
