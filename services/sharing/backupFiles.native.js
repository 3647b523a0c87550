import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { reserveFile } from './exportsFolder.native';
import { shareSheet } from './shareSheet.native';

const TYPE = 'application/octet-stream';
const CANCELLED = ['CANCELLED', 'ERR_PICKER_CANCELLED'];

function describe({ file, discard }) {
  const { name } = file;
  const path = decodeURIComponent(file.uri.replace('file://', ''));
  const directory = path.slice(0, -name.length);
  return {
    file,
    name,
    directory,
    path,
    discard,
    size: () => file.size ?? 0,
    empty: () => file.exists && file.delete(),
  };
}

function readStart(file, length) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/**
 * Backups on their way out and in. Such a file has a `name`, `directory` and `path` for SQLite, `size()`, `empty()` and `discard()`. It lies among the
 * exports, and is cleared with them.
 */
export const backupFiles = {
  canShare: true,
  reserve: async (naming) => describe(reserveFile(naming)),
  clear: async () => {},

  share: ({ file }) => shareSheet.open({ file: { url: file.uri, type: TYPE } }),

  /** Gives false if the user picks no folder. */
  async save({ file }) {
    try {
      if (Platform.OS === 'ios') await Share.open({ url: file.uri, saveToFiles: true });
      else await file.copy(await Directory.pickDirectoryAsync());
      return true;
    } catch (error) {
      if (CANCELLED.includes(error.code)) return false;
      throw error;
    }
  },

  /**
   * Null if the user picks none. `takeIn` puts the file at a place that was reserved, in `bytesToCopy` of space, and
   * gives what `check` makes of its start and size.
   */
  async pick() {
    const { result: picked } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (!picked) return null;
    // What iOS gives is already a copy, in a folder of the app's that nothing else would clear.
    const isOwnCopy = Platform.OS === 'ios';
    return {
      bytesToCopy: isOwnCopy ? 0 : (picked.size ?? 0),
      async takeIn({ file }, startBytes, check) {
        await (isOwnCopy ? new File(picked.uri).move(file) : picked.copy(file));
        return check(readStart(file, startBytes), file.size);
      },
      release() {
        if (isOwnCopy && picked.exists) picked.delete();
      },
    };
  },
};
