import { openDatabaseAsync } from 'expo-sqlite';
import { isDamage, systemWords, unlessDamaged } from '../../rules/errors';
import { createQueue } from '../../rules/queue';
import { createEmitter } from '../emitter';

/** Finalizing a statement that failed fails too, and in a browser that second error would hide the cause. */
function keepingCauses(db) {
  const prepare = db.prepareAsync.bind(db);
  db.prepareAsync = async (sql) => {
    const statement = await prepare(sql);
    const finalize = statement.finalizeAsync.bind(statement);
    statement.finalizeAsync = () =>
      finalize().catch((error) => /Error finalizing/.test(error.message) || Promise.reject(error));
    return statement;
  };
  return db;
}

export const openFile = ({ name, directory }) =>
  openDatabaseAsync(name, { useNewConnection: true }, directory).then(keepingCauses);

/** For a file that only `task(db)` uses. */
export async function withFile(file, task) {
  const db = await openFile(file);
  try {
    return await task(db);
  } finally {
    await db.closeAsync();
  }
}

export async function inTransaction(db, task) {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await task(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and this second error would hide the cause.
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

/**
 * On iOS only a checkpoint makes the drive itself write what it holds. It also lets the journal start over, so that a
 * night needs little room. If it fails, the rows are still in the journal.
 */
export const flush = (db) => db.getFirstAsync('PRAGMA main.wal_checkpoint(PASSIVE)').catch(() => {});

/** Damage can also show as a constraint error: a page whose rows are out of order makes a valid write fail. */
async function isDueToDamage(db, error) {
  if (!/constraint failed/.test(systemWords(error))) return isDamage(error);
  return (await unlessDamaged(db.getFirstAsync('PRAGMA quick_check(1)')))?.quick_check !== 'ok';
}

/**
 * The app's one connection, behind one queue. expo-sqlite lets any query join a transaction that is open, so nothing
 * may reach it except through `enqueue` or `transaction`. Their task gets the connection, and must not call either.
 * `run` and `transaction` announce each commit. Their twins in `unannounced` are for writes that no screen reads back.
 *
 * A task that meets damage is run again after `open({ isDamaged: true })`, which repairs the file. The others wait.
 */
export function connect(opened, { name, clock, open }) {
  let db = opened;
  let isBeyondRepair = false;
  const changes = createEmitter();
  const inTurn = createQueue();

  /** If this fails there is no connection, and the next task tries again. */
  async function reopen(options) {
    await db?.closeAsync();
    db = null;
    db = await open(options);
  }

  const enqueue = (task) =>
    inTurn(async () => {
      if (!db) await reopen();
      try {
        return await task(db);
      } catch (error) {
        if (isBeyondRepair || !(await isDueToDamage(db, error))) throw error;
      }
      await reopen({ isDamaged: true });
      return task(db).catch((error) => {
        // If the task still meets damage, another repair would not help.
        isBeyondRepair = isDamage(error);
        throw error;
      });
    });

  const transaction = (task) => enqueue(() => inTransaction(db, task));
  const run = (sql, ...values) => enqueue(() => db.runAsync(sql, values));

  // A write that fails is announced too, since unannounced ones may have come before it.
  const announcing =
    (write) =>
    (...args) =>
      write(...args).finally(changes.emit);

  return {
    name,
    clock,
    enqueue,
    onChange: changes.on,
    announce: changes.emit,
    transaction: announcing(transaction),
    run: announcing(run),
    unannounced: { transaction, run },
    all: (sql, ...values) => enqueue(() => db.getAllAsync(sql, values)),
    first: (sql, ...values) => enqueue(() => db.getFirstAsync(sql, values)),

    /** For damage that was met outside the queue. */
    repair: () => inTurn(() => reopen({ isDamaged: true })),
  };
}
