const DOWNLOAD_START_MS = 60_000;

/** A browser has no share sheet: the file downloads, and the text can be copied. */
export const shareSheet = {
  kind: 'download',

  createFile({ name, type }) {
    // Blobs are held outside the JavaScript heap.
    const pieces = [];
    const append = (piece) => pieces.push(new Blob([piece]));
    return { name, type, pieces, appendText: append, appendBytes: append, discard: () => pieces.splice(0) };
  },

  async open({ message, file }) {
    if (!file) return navigator.clipboard.writeText(message);
    const href = URL.createObjectURL(new Blob(file.pieces, { type: file.type }));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },

  clearExports: async () => {},
};
