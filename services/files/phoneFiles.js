const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

const picked = (file) => ({
  name: file.name,
  size: file.size,
  mimeType: file.type,
  bytesToCopy: 0,
  peek: (length) => bytesOf(file.slice(0, length)),
  async open() {
    let at = 0;
    return { size: file.size, read: (length) => bytesOf(file.slice(at, (at += length))), close() {} };
  },
  release() {},
});

/** A browser's storage and file input. The phone's twin describes the calls. */
export const phoneFiles = {
  async freeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },

  pickFiles: ({ multiple = false } = {}) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', multiple });
      input.onchange = input.oncancel = () => resolve(Array.from(input.files, picked));
      input.click();
    }),

  clearPicked: async () => {},
};
