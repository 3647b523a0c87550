import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { readStart } from '../files/entries.native';
import { reserveFile } from './exportsFolder.native';
import { shareSheet } from './shareSheet.native';

const TYPE = 'application/octet-stream';
const CANCELLED = ['CANCELLED', 'ERR_PICKER_CANCELLED'];

const unlessCancelled = (asking) =>
  asking.catch((error) => (CANCELLED.includes(error.code) ? null : Promise.reject(error)));

/** A copy that fails leaves a cut-off file, which would pass for the backup. */
async function copyInto(folder, file) {
  const namesakes = () => folder.list().filter(({ name }) => name === file.name);
  const wasThere = namesakes().length > 0;
  try {
    await file.copy(folder);
  } catch (error) {
    if (!wasThere) for (const cutOff of namesakes()) cutOff.delete();
    throw error;
  }
}

/**
 * Backups on their way out and in. Such a file has a `name`, `directory` and `path` for SQLite, and `discard()`. It
 * lies among the exports, is cleared with them, and takes the place of the one before.
 */
export const backupFiles = {
  canShare: true,
  folderHint:
    Platform.OS === 'android' &&
    'Android does not let apps save straight into Download or the top folder. Pick Documents, or make a folder inside Download.',
  clear: async () => {},

  async reserve({ name }) {
    const { file, discard } = reserveFile({ id: 'backup', name });
    const path = decodeURIComponent(file.uri.replace('file://', ''));
    return { file, name, directory: path.slice(0, -name.length), path, discard };
  },

  // Each way out gives a function that hands a file over, or null if the user cancels. That function tells whether the
  // file went, or gives null where the phone cannot say.

  async toFolder() {
    if (Platform.OS === 'ios') {
      return async ({ file }) => Boolean(await unlessCancelled(Share.open({ url: file.uri, saveToFiles: true })));
    }
    const folder = await unlessCancelled(Directory.pickDirectoryAsync());
    return folder && (({ file }) => copyInto(folder, file).then(() => true));
  },

  toShareSheet:
    async () =>
    async ({ file }) => {
      const isSent = await shareSheet.open({ file: { url: file.uri, type: TYPE } });
      // Android reports most real sends as dismissed.
      return isSent || (Platform.OS === 'android' ? null : false);
    },

  /** Puts a picked file at a place that was reserved. Gives its first `startBytes` and its size. */
  async takeIn(picked, { file }, startBytes) {
    await picked.copyTo(file);
    const copy = new File(file.uri);
    return { start: readStart(copy, startBytes), size: copy.size };
  },
};
