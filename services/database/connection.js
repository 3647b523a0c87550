import { openDatabaseAsync } from 'expo-sqlite';
import { createEmitter } from '../emitter';

/**
 * One connection behind one queue. expo-sqlite lets any query join a transaction that is open, so nothing may
 * reach it except through `enqueue` or `transaction`. Their task gets the connection, and must not call either.
 *
 * `run` and `transaction` announce each commit. Their twins in `unseen` are for writes that no screen reads back.
 */
export async function openConnection(name, directory) {
  const db = await openDatabaseAsync(name, { useNewConnection: true }, directory);
  const changes = createEmitter();
  let tail = Promise.resolve();

  function enqueue(task) {
    const result = tail.then(() => task(db));
    tail = result.catch(() => {});
    return result;
  }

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
    enqueue,
    onChange: changes.on,
    transaction: announcing(transaction),
    run: announcing(run),
    unseen: { transaction, run },
    all: (sql, ...values) => enqueue(() => db.getAllAsync(sql, values)),
    first: (sql, ...values) => enqueue(() => db.getFirstAsync(sql, values)),
    close: () => enqueue(() => db.closeAsync()),
  };
}
