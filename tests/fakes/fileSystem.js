// expo-file-system, over real files, so that SQLite can open them too.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { disk } from './disk';
import { life } from './life';
import { wrapped } from './wrappedErrors';

const PROVIDER = 'content://documents';
const onIos = () => Platform.OS === 'ios';

/** A folder of the app's. They lie beside the databases. */
export function appFolder(name) {
  fs.mkdirSync(path.join(disk.folder, name), { recursive: true });
  return path.join(disk.folder, name);
}

export const fileSystem = {
  /** The path that the user picks next, in any picker, or a list of them. With none, they cancel. */
  picks: null,
  dismissesSheet: false,
  /** The provider of what is picked on Android sends it as a stream, as a cloud drive does. */
  streams: false,
  /** The room in a folder outside the app's. */
  folderBytes: Infinity,
  /** How much of the free space iOS would first have to purge. */
  purgeableBytes: 0,

  reset() {
    Object.assign(this, {
      picks: null,
      dismissesSheet: false,
      streams: false,
      folderBytes: Infinity,
      purgeableBytes: 0,
    });
  },

  /** The path of each file in the app's cache and temporary folder. */
  cachedFiles: () =>
    ['cache', 'tmp']
      .map(appFolder)
      .flatMap((folder) => fs.readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name)))
      .filter((file) => fs.statSync(file).isFile()),
};

export const pathOf = (uri) => disk.pathOf(fileURLToPath(uri.replace(PROVIDER, 'file://')));
export const readFile = (uri) => fs.readFileSync(pathOf(uri));

export const uriOf = (file) => pathToFileURL(file).href;
export const providedUriOf = (file) => uriOf(file).replace('file://', PROVIDER);
const hasRoomFor = (bytes) => bytes <= Paths.freeAfterPurging;

function needRoom(bytes) {
  if (hasRoomFor(bytes)) return;
  if (onIos()) throw new Error('You can’t save the file because the volume “Data” is out of space.');
  throw new Error('write failed: ENOSPC (No space left on device)');
}

/** A copy that runs out of room leaves what it has written. */
export function copyWhatFits(from, to) {
  const room = to.startsWith(disk.folder) ? Paths.freeAfterPurging : fileSystem.folderBytes;
  fs.copyFileSync(from, to);
  if (fs.statSync(to).size <= room) return;
  fs.truncateSync(to, room);
  needRoom(Infinity);
}

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w', Append: 'wa', Truncate: 'wt' };

export const Paths = {
  get cache() {
    return new Directory(uriOf(appFolder('cache')));
  },
  get freeAfterPurging() {
    return Math.min(disk.freeBytes(), 64e9);
  },
  get availableDiskSpace() {
    return Math.max(0, this.freeAfterPurging - (onIos() ? fileSystem.purgeableBytes : 0));
  },
};

class Entry {
  constructor(parent, ...names) {
    this.uri = [(parent.uri ?? parent).replace(/\/$/, ''), ...names.map(encodeURIComponent)].join('/');
  }

  get exists() {
    return fs.existsSync(pathOf(this.uri));
  }

  get name() {
    return path.basename(pathOf(this.uri));
  }

  delete() {
    disk.attempt('delete');
    if (!this.exists) throw new Error('Unable to delete file or directory: path does not exist');
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = () =>
    life.answer('pick', () => {
      if (fileSystem.picks) return new Directory((onIos() ? uriOf : providedUriOf)(fileSystem.picks));
      const code = onIos() ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
      throw Object.assign(new Error('The file picker was cancelled by the user'), { code });
    });

  constructor(...parts) {
    super(...parts);
    this.uri += '/';
  }

  list() {
    return fs.readdirSync(pathOf(this.uri)).map((name) => new File(this, name));
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('Unable to create file or directory: it already exists');
    disk.attempt('create');
    needRoom(1);
    fs.mkdirSync(pathOf(this.uri), { recursive: intermediates });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(pathOf(this.uri)).size : null;
  }

  create() {
    disk.attempt('create');
    if (this.exists) throw new Error('Unable to create file or directory: it already exists');
    fs.writeFileSync(pathOf(this.uri), '');
  }

  write(content, { append = false } = {}) {
    disk.attempt('write');
    const bytes = Buffer.from(content);
    // FileHandle.write raises an Objective-C exception, which ends the process.
    if (onIos() && append && this.exists && !hasRoomFor(bytes.length)) {
      life.alive = false;
      return;
    }
    needRoom(bytes.length);
    fs.writeFileSync(pathOf(this.uri), bytes, { flag: append ? 'a' : 'w' });
  }

  open(mode = FileMode.ReadWrite) {
    if (this.uri.startsWith(PROVIDER)) throw new Error(`File handle is not supported for ${this.uri}`);
    if (onIos() && !this.exists) throw new Error(`The file “${this.name}” doesn’t exist.`);
    disk.attempt('open');
    const handle = fs.openSync(pathOf(this.uri), { r: 'r', rw: 'r+', w: 'r+', wa: 'a', wt: 'w' }[mode]);
    return {
      readBytes(length) {
        disk.attempt('read');
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(handle, bytes));
      },
      writeBytes(bytes) {
        disk.attempt('write');
        if (!ArrayBuffer.isView(bytes)) throw new Error('The argument cannot be cast to Data');
        needRoom(bytes.length);
        fs.writeSync(handle, bytes);
      },
      close: () => fs.closeSync(handle),
    };
  }

  #targetIn(destination) {
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    if (target.exists) throw new Error('Destination already exists');
    return target;
  }

  copy = (destination) =>
    life
      .answer('copy', () => {
        disk.attempt('copy');
        const target = pathOf(this.#targetIn(destination).uri);
        // A stream has no length, so nothing of it is copied.
        if (fileSystem.streams && this.uri.startsWith(PROVIDER)) fs.writeFileSync(target, '');
        else copyWhatFits(pathOf(this.uri), target);
      })
      .catch((error) => Promise.reject(wrapped('FileSystemFile.copy', error)));

  move = (destination) =>
    life.answer('move', () => {
      disk.attempt('move');
      const target = this.#targetIn(destination);
      fs.renameSync(pathOf(this.uri), pathOf(target.uri));
      this.uri = target.uri;
    });
}
