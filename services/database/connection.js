import { openDatabaseAsync } from 'expo-sqlite';

/**
 * One connection behind one queue. expo-sqlite lets any query join a transaction that is open, so nothing may
 * reach it except through `enqueue` or `transaction`. Their task gets the connection, and must not call either.
 */
export async function openConnection(name) {
  const db = await openDatabaseAsync(name, { useNewConnection: true });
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

  return {
    enqueue,
    transaction,
    run: (sql, ...values) => enqueue(() => db.runAsync(sql, values)),
    all: (sql, ...values) => enqueue(() => db.getAllAsync(sql, values)),
    first: (sql, ...values) => enqueue(() => db.getFirstAsync(sql, values)),
    close: () => enqueue(() => db.closeAsync()),
  };
}
