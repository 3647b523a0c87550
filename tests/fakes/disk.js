// The phone's storage: a real folder, which a test can fill up.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';

export const DATABASE_DIRECTORY = '/Documents/SQLite';

const handles = new Set();
let scratch = null;

export const disk = {
  /** The app's open databases. */
  connections: new Set(),
  /** Whether a commit waits for the disk, as on a phone. It changes nothing but the time, so only benchmarks ask. */
  syncs: false,

  /**
   * With no `folder`, the files are in an empty temporary one. While `full` is set every write fails, as if another
   * app took each byte that came free. While `unreadable` is set every read does. `fails(operation)` is asked before
   * each statement and file operation.
   */
  reset({ folder } = {}) {
    this.remove();
    this.folder = folder ?? (scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'oximeter-disk-')));
    Object.assign(this, { full: false, capacity: Infinity, unreadable: false, fails: null, statements: null });
  },

  remove() {
    this.dropConnections();
    for (const db of handles) db.close();
    handles.clear();
    if (scratch) fs.rmSync(scratch, { recursive: true, force: true });
    scratch = null;
  },

  /** What the system does when the app dies: an open transaction is lost. */
  dropConnections() {
    for (const connection of this.connections) connection.close();
  },

  /** For the file system's operations. */
  attempt(operation) {
    if (this.fails?.(operation)) throw new Error(`${operation} failed: EIO (I/O error)`);
  },

  /** The real path of one that the app knows. */
  pathOf: (file) => (file.startsWith(DATABASE_DIRECTORY) ? disk.folder + file.slice(DATABASE_DIRECTORY.length) : file),

  /** The path of every file. */
  files: () =>
    fs
      .readdirSync(disk.folder, { recursive: true })
      .map((name) => path.join(disk.folder, name))
      .filter((file) => fs.statSync(file).isFile()),

  usedBytes: () => disk.files().reduce((sum, file) => sum + fs.statSync(file).size, 0),

  freeBytes() {
    if (this.full) return 0;
    return this.capacity === Infinity ? Infinity : Math.max(0, this.capacity - this.usedBytes());
  },

  /** Fills the disk but for `bytesLeft`. What the app frees after that, it can use again. */
  fill(bytesLeft = 0) {
    this.capacity = this.usedBytes() + bytesLeft;
  },

  /** A look at a database from outside the app. */
  open(name) {
    for (const db of handles) if (!db.open) handles.delete(db);
    const db = new Database(path.join(this.folder, name));
    handles.add(db);
    return db;
  },
};

process.on('exit', () => disk.remove());
