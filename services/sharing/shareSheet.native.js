import { FileMode, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import { clearExports, reserveFile } from './exportsFolder.native';

/** Through a handle, because on a full iPhone `write` with `append` raises an exception that nothing can catch. */
function append(file, piece) {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof piece === 'string' ? new TextEncoder().encode(piece) : piece);
  } finally {
    handle.close();
  }
}

export const shareSheet = {
  kind: 'sheet',
  clearExports,
  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,

  createFile({ id, name, type }) {
    const { file, discard } = reserveFile({ id, name });
    file.create();
    return { url: file.uri, type, append: (piece) => append(file, piece), discard };
  },

  /** Gives false if the sheet was dismissed. True does not mean that anything was sent. */
  async open({ subject, message, file }) {
    const attachment = file && { url: file.url, type: file.type };
    return (await Share.open({ subject, message, ...attachment, failOnCancel: false })).success;
  },
};
