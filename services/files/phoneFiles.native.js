import { toByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync, getFreeDiskStorageAsync, readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { readStart, removeIfThere } from './entries.native';

const pickedFolder = () => new Directory(Paths.cache, 'picked');

function newCopy() {
  pickedFolder().create({ idempotent: true });
  return new File(pickedFolder(), randomUUID());
}

/** A copy that stays is cleared at the next launch, so this never fails the job that it ends. */
function discard(copy) {
  try {
    removeIfThere(copy);
  } catch {}
}

function reader(file, onClose) {
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    read: async (length) => handle.readBytes(length),
    close() {
      handle.close();
      onClose?.();
    },
  };
}

/** What iOS gives is already a copy, in a folder of the app's that nothing would clear after a kill. */
async function ownCopy({ uri }) {
  const copy = new File(uri);
  // One that cannot be moved is read, and released, where it lies.
  try {
    await copy.move(newCopy());
  } catch {}
  return {
    bytesToCopy: 0,
    peek: async (length) => readStart(copy, length),
    open: async () => reader(copy),
    copyTo: (file) => new File(copy.uri).move(file),
    release: () => discard(copy),
  };
}

/** Android gives a provider's address. Only the legacy module copies from a provider that streams. */
function provided({ uri, size }) {
  const copyTo = (file) => copyAsync({ from: uri, to: file.uri });
  return {
    bytesToCopy: size ?? 0,
    // Only the phone's own storage can be read in place.
    peek: (length) => readAsStringAsync(uri, { encoding: 'base64', position: 0, length }).then(toByteArray, () => null),
    async open() {
      const copy = newCopy();
      try {
        await copyTo(copy);
        return reader(copy, () => discard(copy));
      } catch (error) {
        discard(copy);
        throw error;
      }
    },
    copyTo,
    release() {},
  };
}

/** The phone's storage beyond the app's own database. */
export const phoneFiles = {
  /** It counts what iOS would purge to make room, which is often most of it. */
  freeBytes: getFreeDiskStorageAsync,

  /**
   * The files that the user picks; none if they cancel. Each has its `name`, its `mimeType` and `size` where those are
   * known, and the `bytesToCopy` that reading it needs free.
   *
   * - `peek(length)` gives its first bytes, or null where that would take a copy.
   * - `open()` gives `{ size, read(length), close() }`. Each read goes on from the last, and is empty at the end.
   * - `release()` is due once it is no longer needed.
   */
  async pickFiles({ multiple = false } = {}) {
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: false });
    const picked = [];
    for (const asset of assets ?? []) {
      const { name, size = null, mimeType } = asset;
      picked.push({ name, size, mimeType, ...(Platform.OS === 'ios' ? await ownCopy(asset) : provided(asset)) });
    }
    return picked;
  },

  /** What a killed app left behind. */
  clearPicked: async () => removeIfThere(pickedFolder()),
};
