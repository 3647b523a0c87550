import { clearPrinted, createPdf } from './pdf';

const DOWNLOAD_START_MS = 60_000;

function download(blob, name) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

/** A browser has no share sheet: a file downloads, a report prints, and the text can be copied. */
export const shareSheet = {
  canShare: false,
  createPdf,

  createFile({ name, type }) {
    // A blob is held outside the JavaScript heap, and one made from another does not copy it.
    let blob = new Blob();
    const append = (piece) => {
      blob = new Blob([blob, piece], { type });
    };
    return { handOver: () => download(blob, name), append, discard() {} };
  },

  async open({ message, file }) {
    if (file) file.handOver();
    else await navigator.clipboard.writeText(message);
    return true;
  },

  clearExports: async () => clearPrinted(),
};
