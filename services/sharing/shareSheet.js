const DOWNLOAD_START_MS = 60_000;

function download(file) {
  const href = file.toUrl();
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

/** A browser has no share sheet: the file downloads, and the text can be copied. */
export const shareSheet = {
  kind: 'download',

  createFile({ name, type }) {
    // A blob is held outside the JavaScript heap, and one made from another does not copy it.
    let blob = new Blob();
    const append = (piece) => {
      blob = new Blob([blob, piece], { type });
    };
    return { name, toUrl: () => URL.createObjectURL(blob), append, discard() {} };
  },

  async open({ message, file }) {
    if (file) download(file);
    else await navigator.clipboard.writeText(message);
    return true;
  },

  clearExports: async () => {},
};
