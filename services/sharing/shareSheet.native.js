import { FileMode } from 'expo-file-system';
import Share from 'react-native-share';
import { withHandle } from '../files/entries.native';
import { clearExports, reserveFile } from './exportsFolder.native';
import { createPdf } from './pdf.native';

/** Through a handle, because on a full iPhone `write` with `append` raises an exception that nothing can catch. */
function append(file, piece) {
  const bytes = typeof piece === 'string' ? new TextEncoder().encode(piece) : piece;
  withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
}

export const shareSheet = {
  canShare: true,
  clearExports,
  createPdf,

  createFile({ id, name, type }) {
    const { file, discard } = reserveFile({ id, name });
    file.create();
    return { url: file.uri, type, append: (piece) => append(file, piece), discard };
  },

  /** True does not mean that anything was sent, and on Android false does not mean that nothing was. */
  async open({ subject, message, file }) {
    const attachment = file && { url: file.url, type: file.type };
    return (await Share.open({ subject, message, ...attachment, failOnCancel: false })).success;
  },
};
