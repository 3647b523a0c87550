import { isDamage } from '../../../rules/errors';
import { openConnection } from '../connection';
import { migrate } from '../migrations';

const SAMPLES_PER_STEP = 30_000;
const BEYOND_LAST_SECOND = 2 ** 17;
const OF_KEPT_PROFILE = 'profile_id IN (SELECT id FROM main.profiles WHERE NOT is_erased)';
const KEYS = 'SELECT value FROM json_each(?)';
const APART = ['profiles', 'sessions', 'samples', 'erasures', 'sqlite_sequence'];
// The user need not be told of these. An overview is worked out again from its samples.
const DISPENSABLE = ['overviews', 'session_tags', 'link_events'];

const succeeds = (promise) =>
  promise.then(
    () => true,
    (error) => (isDamage(error) ? false : Promise.reject(error)),
  );

/** Does `task(from, to)`, and where that meets damage, each half of the range. Gives where each lost part begins. */
async function roundDamage(from, to, task, isAllLost) {
  if (await succeeds(task(from, to))) return [];
  if (to - from <= 1 || (await isAllLost?.(from, to))) return [from];
  const middle = Math.floor((from + to) / 2);
  const lost = await roundDamage(from, middle, task, isAllLost);
  return lost.concat(await roundDamage(middle, to, task, isAllLost));
}

const copyRows = (db, table, where, values = []) =>
  db.runAsync(`INSERT OR IGNORE INTO draft.${table} SELECT * FROM main.${table} NOT INDEXED WHERE ${where}`, values);

const keyLimit = async (db) =>
  (await db.getFirstAsync("SELECT total(seq) + 1 AS next FROM main.sqlite_sequence WHERE name = 'sessions'")).next;

/** The saved sessions, in batches of a step's size. */
async function planBatches(db) {
  const batches = [];
  let room = 0;
  await roundDamage(0, await keyLimit(db), async (from, to) => {
    const sessions = await db.getAllAsync(
      `SELECT key, sample_count AS sampleCount FROM main.sessions NOT INDEXED
       WHERE key >= ? AND key < ? AND state = 'saved' AND ${OF_KEPT_PROFILE}`,
      [from, to],
    );
    for (const { key, sampleCount } of sessions) {
      if (batches.length === 0 || sampleCount > room) {
        batches.push([]);
        room = SAMPLES_PER_STEP;
      }
      batches.at(-1).push(key);
      room -= sampleCount;
    }
  });
  return batches;
}

/** Copies each of a session's samples that can be read. */
function salvageSamples(db, key) {
  const copy = (from, to) => copyRows(db, 'samples', 'session = ? AND second >= ? AND second < ?', [key, from, to]);
  const isLost = async (second) => !(await succeeds(copy(second, second + 1)));
  return roundDamage(0, BEYOND_LAST_SECOND, copy, async (from, to) => (await isLost(from)) && isLost(to - 1));
}

/** Gives the keys of the sessions that could not be read whole. */
async function copySamples(db, keys) {
  const lost = await roundDamage(0, keys.length, (from, to) =>
    copyRows(db, 'samples', `session IN (${KEYS})`, [JSON.stringify(keys.slice(from, to))]),
  );
  for (const index of lost) await salvageSamples(db, keys[index]);
  return lost.map((index) => keys[index]);
}

/** Every table but the samples. `lostResults` are the keys of the sessions whose results could not be read. */
async function copyTables(db) {
  const limit = await keyLimit(db);
  const copyByKey = (table, key, where) =>
    roundDamage(0, limit, (from, to) => copyRows(db, table, `${key} >= ? AND ${key} < ? AND ${where}`, [from, to]));

  await copyRows(db, 'profiles', 'NOT is_erased');
  await copyByKey('sessions', 'key', OF_KEPT_PROFILE);
  // No key is used twice, since samples may still wait to be erased under it.
  await db.execAsync(`
    DELETE FROM draft.sqlite_sequence;
    INSERT INTO draft.sqlite_sequence SELECT 'sessions', max(${limit - 1}, coalesce(max(session), 0)) FROM draft.erasures`);

  const tables = await db.getAllAsync(`
    SELECT name, (SELECT "table" FROM pragma_foreign_key_list(tables.name)) AS parent
    FROM draft.sqlite_schema AS tables WHERE type = 'table'`);
  let lostResults = [];
  let lostSettings = false;
  for (const { name, parent } of tables.filter((table) => !APART.includes(table.name))) {
    if (parent === 'sessions') {
      const lost = await copyByKey(name, 'session', 'EXISTS (SELECT 1 FROM draft.sessions WHERE key = session)');
      if (!DISPENSABLE.includes(name)) lostResults = lostResults.concat(lost);
    } else {
      // Settings and logs are not worth the sessions that giving up would cost.
      const isWhole = await succeeds(copyRows(db, name, parent === 'profiles' ? OF_KEPT_PROFILE : 'true'));
      lostSettings ||= !isWhole && !DISPENSABLE.includes(name);
    }
  }
  return { lostResults, lostSettings };
}

/** Takes in all that can change, in one turn. */
async function catchUp(db, copied, damaged) {
  const { lostResults, lostSettings } = await copyTables(db);
  const rest = await db.getAllAsync(`SELECT key FROM draft.sessions WHERE key NOT IN (${KEYS})`, [copied]);
  const lostSamples = await copySamples(
    db,
    rest.map(({ key }) => key),
  );
  // A recording has no results yet, so it goes on with a gap where its samples were lost.
  await db.runAsync(`UPDATE draft.sessions SET is_damaged = 1 WHERE state = 'saved' AND key IN (${KEYS})`, [
    JSON.stringify(damaged.concat(lostResults, lostSamples)),
  ]);
  await db.runAsync(`INSERT INTO draft.erasures ${KEYS} WHERE value NOT IN (SELECT key FROM draft.sessions)`, [copied]);

  await db.execAsync(`UPDATE draft.profiles SET session_count = (
    SELECT count(*) FROM draft.sessions WHERE profile_id = profiles.id AND state = 'saved')`);
  const countIn = (schema) => `(SELECT total(session_count) FROM ${schema}.profiles WHERE NOT is_erased)`;
  const { lostCount } = await db.getFirstAsync(`SELECT ${countIn('main')} - ${countIn('draft')} AS lostCount`);
  return { lostCount, lostSettings };
}

async function createDraft(name, directory, prepare) {
  const draft = await openConnection(name, directory);
  try {
    await migrate(draft);
    await prepare?.(draft);
    return draft.path;
  } finally {
    await draft.close();
  }
}

/**
 * Makes a new database of all that can be read and has not been deleted. The samples go in short steps, with other
 * work in between. A saved session that cannot be read whole is marked `is_damaged`.
 *
 * `prepare(draft)` gets a connection of the new database's own, while that is empty.
 * `onProgress(share)` is awaited before each step, and may throw to stop. `whenCopied(db)` runs in the same turn as the
 * last step, so nothing has changed since. Gives `lostCount`, the sessions that are not in the copy at all, and
 * `lostSettings`, whether a table of settings is not.
 */
export async function copyReadable(connection, { name, directory }, { prepare, onProgress, whenCopied } = {}) {
  const path = await createDraft(name, directory, prepare);
  await connection.unseen.run('ATTACH ? AS draft', path);
  let isAttached = true;
  const detach = (db) => db.execAsync('DETACH draft').then(() => (isAttached = false));
  try {
    // An unfinished copy is thrown away, so its journal need not outlive the app.
    await connection.first('PRAGMA draft.journal_mode = MEMORY');
    const batches = await connection.enqueue(planBatches);
    const damaged = [];
    for (const [index, keys] of batches.entries()) {
      await onProgress?.(index / batches.length);
      damaged.push(...(await connection.enqueue((db) => copySamples(db, keys))));
    }
    await onProgress?.(1);
    return await connection.enqueue(async (db) => {
      const loss = await catchUp(db, JSON.stringify(batches.flat()), damaged);
      await detach(db);
      await whenCopied?.(db);
      return loss;
    });
  } finally {
    if (isAttached) await connection.enqueue(detach);
  }
}
