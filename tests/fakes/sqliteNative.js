// expo-sqlite's native module, over a real SQLite. The library's own JavaScript runs on top of it.
import path from 'node:path';
import Database from 'better-sqlite3';
import { life } from './life';

const connections = new Set();
const inMemory = new Map();

export const disk = {
  /** With no `folder`, databases are held in memory, and still outlive the app. */
  reset({ folder = null } = {}) {
    this.dropConnections();
    for (const db of inMemory.values()) db.close();
    inMemory.clear();
    Object.assign(this, { folder, full: false, unreadable: false, statements: null });
  },

  /** What the system does when the app dies: an open transaction is lost. */
  dropConnections() {
    for (const connection of connections) connection.close();
  },

  /** A look at a database from outside the app. */
  open(name) {
    if (this.folder) return new Database(path.join(this.folder, name));
    if (!inMemory.has(name)) inMemory.set(name, new Database(':memory:'));
    return inMemory.get(name);
  },
};

function failAsTheDiskWould(db, writes) {
  if (disk.unreadable && !writes) throw new Error('Error code 10: disk I/O error');
  if (!disk.full || !writes) return;
  if (db.inTransaction) db.exec('ROLLBACK');
  throw new Error('Error code 13: database or disk is full');
}

/** The native side passes on only an error's text. */
const call = (name, work) =>
  life.answer(name, work).catch(({ message }) => {
    throw new Error(message);
  });

class NativeDatabase {
  constructor(file) {
    this.name = path.basename(file);
    this.prepared = new Map();
  }

  initAsync = () =>
    call('open', () => {
      this.db = disk.open(this.name);
      // better-sqlite3 turns them on; the phone does not.
      this.db.pragma('foreign_keys = OFF');
      connections.add(this);
    });

  close() {
    connections.delete(this);
    if (this.db.inTransaction) this.db.exec('ROLLBACK');
    if (disk.folder) this.db.close();
  }

  closeAsync = () => call('close', () => this.close());

  execAsync = (sql) =>
    call(`exec ${sql.trimStart().slice(0, 6)}`, () => {
      if (!/^(BEGIN|ROLLBACK|PRAGMA)/.test(sql)) failAsTheDiskWould(this.db, true);
      this.db.exec(sql);
    });

  async prepareAsync(statement, sql) {
    statement.sql = sql;
  }
}

class NativeStatement {
  runAsync(connection, values) {
    return call('statement', () => {
      const { db, prepared } = connection;
      if (!prepared.has(this.sql)) prepared.set(this.sql, db.prepare(this.sql));
      this.statement = prepared.get(this.sql);
      disk.statements?.push({ sql: this.sql, values: Object.values(values) });
      failAsTheDiskWould(db, !this.statement.readonly);
      if (!this.statement.reader) {
        const { changes, lastInsertRowid } = this.statement.run(Object.values(values));
        return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
      }
      this.rows = this.statement.raw().all(Object.values(values));
      this.columns = this.statement.columns().map(({ name }) => name);
      return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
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
  defaultDatabaseDirectory: '/Documents/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};
