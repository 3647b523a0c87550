import { openDatabaseAsync } from 'expo-sqlite';
import { isDamage } from '../../rules/errors';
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

/**
 * One connection behind one queue. expo-sqlite lets any query join a transaction that is open, so nothing may
 * reach it except through `enqueue` or `transaction`. Their task gets the connection, and must not call either.
 *
 * `run` and `transaction` announce each commit. Their twins in `unseen` are for writes that no screen reads back.
 * `onDamage` hears of each task that fails on a damaged page, with its query if that was `all` or `first`.
 */
export async function openConnection(name, { directory, clock } = {}) {
  const open = () => openDatabaseAsync(name, { useNewConnection: true }, directory).then(keepingCauses);
  let db = await open();
  const changes = createEmitter();
  const damage = createEmitter();
  const inTurn = createQueue();

  const enqueue = (task, query) =>
    inTurn(() => task(db)).catch((error) => {
      if (isDamage(error)) damage.emit(query);
      throw error;
    });

  const transaction = (task) =>
    enqueue(async () => {
      await db.execAsync('BEGIN IMMEDIATE');
      try {
        const result = await task(db);
        await db.execAsync('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and this second error would hide the cause.
        await db.execAsync('ROLLBACK').catch(() => {});
        throw error;
      }
    });

  const run = (sql, ...values) => enqueue(() => db.runAsync(sql, values));

  const announcing =
    (write) =>
    async (...args) => {
      const result = await write(...args);
      changes.emit();
      return result;
    };

  return {
    name,
    clock,
    path: db.databasePath,
    enqueue,
    onChange: changes.on,
    announce: changes.emit,
    onDamage: damage.on,
    transaction: announcing(transaction),
    run: announcing(run),
    unseen: { transaction, run },
    all: (sql, ...values) => enqueue(() => db.getAllAsync(sql, values), sql),
    first: (sql, ...values) => enqueue(() => db.getFirstAsync(sql, values), sql),
    close: () => enqueue(() => db.closeAsync()),

    /** Only for a task in the queue. Gives the new connection; if `replace` fails, there is none until a relaunch. */
    async reopenAfter(replace) {
      await db.closeAsync();
      await replace();
      db = await open();
      changes.emit();
      return db;
    },
  };
}
