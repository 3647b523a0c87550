// expo-sqlite's native module, over a real SQLite. The library's own JavaScript runs on top of it.
import fs from 'node:fs';
import Database from 'better-sqlite3';
import { Platform } from 'react-native';
import { DATABASE_DIRECTORY, disk } from './disk';
import { life } from './life';
import { wrapped } from './wrappedErrors';

export { disk };

const CODES = {
  BUSY: 5,
  LOCKED: 6,
  READONLY: 8,
  IOERR: 10,
  CORRUPT: 11,
  FULL: 13,
  CANTOPEN: 14,
  CONSTRAINT: 19,
  NOTADB: 26,
};
const WAL_INDEX_BYTES = 32_768;
const NEEDS_NO_ROOM = /^\s*(BEGIN|ROLLBACK|ATTACH|DETACH|PRAGMA (?!.*incremental_vacuum))/;
const NAMES_A_FILE = /^\s*(ATTACH|VACUUM)/;
// better-sqlite3 is built with these, and the phones are not.
const EXTRAS = /\bdbstat\b|\b(median|percentile\w*|soundex)\(|^\s*(UPDATE|DELETE)\b.*\bLIMIT\b[^)]*$/s;

const failure = (code, message) => Object.assign(new Error(message), { code: `SQLITE_${code}` });

/** The native side passes on only an error's text. In Android's, the code is a control character. */
const call = (name, work) =>
  life.answer(name, work).catch(({ code, message }) => {
    const number = CODES[code?.split('_')[1]] ?? 1;
    const shown = Platform.OS === 'android' ? String.fromCharCode(number) : number;
    throw wrapped('NativeStatement.runAsync', { message: `Error code ${shown}: ${message}` });
  });

/** iOS binds every number as a real, and Android a whole one as an integer. */
const bound = (value) => (Platform.OS === 'android' && Number.isInteger(value) ? BigInt(value) : value);

const withPlainBlobs = (row) =>
  row.map((value) => (Buffer.isBuffer(value) ? new Uint8Array(value.buffer, value.byteOffset, value.length) : value));

class NativeDatabase {
  constructor(file) {
    this.file = disk.pathOf(file);
    this.isOnDisk = file !== ':memory:';
    this.prepared = new Map();
  }

  initAsync = () =>
    call('open', () => {
      if (this.isOnDisk && disk.fails?.('open')) throw failure('CANTOPEN', 'unable to open database file');
      this.db = new Database(this.file, { timeout: 0 }).unsafeMode();
      disk.connections.add(this);
    });

  /** The file is first read by the first statement. The settings are those that the phones' SQLite is built with. */
  begin() {
    const lacksRoom = disk.capacity < Infinity && disk.freeBytes() < WAL_INDEX_BYTES;
    if (this.isOnDisk && lacksRoom && !fs.existsSync(`${this.file}-shm`)) {
      throw failure('IOERR', 'disk I/O error');
    }
    this.begun = true;
    this.db.exec('PRAGMA foreign_keys = OFF; PRAGMA temp_store = MEMORY');
    try {
      this.db.exec(`PRAGMA cache_size = -2000; PRAGMA synchronous = ${disk.syncs ? 'FULL' : 'OFF'}`);
    } catch {
      // These two read the list of tables. On a phone, damage in that is met by the app's own statement.
    }
  }

  prepare(sql) {
    if (!this.begun) this.begin();
    if (!this.prepared.has(sql)) {
      if (EXTRAS.test(sql)) throw new Error('The phones’ SQLite is built without what this statement uses.');
      this.prepared.set(sql, this.db.prepare(sql));
    }
    return this.prepared.get(sql);
  }

  /** A write that begins with some room left is let through, unless it makes a file of its own. */
  perform(sql, writes, work) {
    if (!this.isOnDisk) return work();
    if ((disk.unreadable && !writes) || disk.fails?.(sql)) throw failure('IOERR', 'disk I/O error');
    if (writes && disk.freeBytes() === 0) this.failForRoom();
    const result = work();
    if (NAMES_A_FILE.test(sql) && writes && disk.freeBytes() === 0) this.failForRoom();
    return result;
  }

  failForRoom() {
    if (this.db.inTransaction) this.db.exec('ROLLBACK');
    throw failure('FULL', 'database or disk is full');
  }

  close() {
    disk.connections.delete(this);
    this.db.close();
  }

  closeAsync = () => call('close', () => this.close());

  execAsync = (sql) =>
    call(`exec ${sql.trimStart().slice(0, 6)}`, () => {
      if (!this.begun) this.begin();
      if (!NEEDS_NO_ROOM.test(sql)) this.perform(sql, true, () => this.db.exec(sql));
      else if (this.isOnDisk && disk.fails?.(sql)) throw failure('IOERR', 'disk I/O error');
      else this.db.exec(sql);
    });

  async prepareAsync(statement, sql) {
    statement.sql = sql;
  }
}

class NativeStatement {
  runAsync(connection, primitives, blobs) {
    // A blob is copied on its way to the native side.
    const parameters = { ...primitives };
    for (const [at, bytes] of Object.entries(blobs)) parameters[at] = Buffer.from(bytes);
    return call('statement', () => {
      const { sql } = this;
      const statement = connection.prepare(sql);
      disk.statements?.push({ sql, values: Object.values(parameters) });
      const listed = Object.values(parameters).map(NAMES_A_FILE.test(sql) ? disk.pathOf : bound);
      // better-sqlite3 takes ?1 for a name.
      const values = /\?\d/.test(sql) ? Object.fromEntries(listed.map((value, at) => [at + 1, value])) : listed;
      return connection.perform(sql, !statement.readonly && !NEEDS_NO_ROOM.test(sql), () => {
        if (!statement.reader) {
          const { changes, lastInsertRowid } = statement.run(values);
          return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
        }
        this.rows = statement.raw().all(values).map(withPlainBlobs);
        this.columns = statement.columns().map(({ name }) => name);
        return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
      });
    });
  }

  async stepAsync() {
    return this.rows.shift() ?? null;
  }

  async getAllAsync() {
    return this.rows;
  }

  async getColumnNamesAsync() {
    return this.columns;
  }

  async finalizeAsync() {}
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: DATABASE_DIRECTORY,
  deleteDatabaseAsync: (file) =>
    call('delete', () => {
      disk.attempt('delete');
      fs.rmSync(disk.pathOf(file));
    }),
  ensureDatabasePathExistsAsync: async () => {},
};
