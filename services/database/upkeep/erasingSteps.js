import { Damage, isDamage } from '../../../rules/errors';
import { withRoom } from './reserve';

// A step holds up a recording's write, and its journal must fit into the reserve.
const SESSIONS_PER_STEP = 40;
const OVERVIEWS_PER_STEP = 10;
const GAPS_PER_STEP = 5;
const SAMPLES_PER_STEP = 8000;
const PAGES_PER_STEP = 128;
const BLANK_ROWS = 1000;

/** In a page that is out of order, a row can be read but not found again. Erasing would then never end. */
async function deleteSome(db, sql, values) {
  if ((await db.runAsync(sql, values)).changes === 0) throw new Damage();
}

/** The keys of the rows up to the last one of `limit` that `isCostly`. */
function keysWithin(rows, limit) {
  const last = rows.filter(({ isCostly }) => isCostly)[limit - 1];
  return rows.slice(0, last ? rows.indexOf(last) + 1 : rows.length).map(({ key }) => key);
}

// Newest first throughout: that frees the end of the file, which can be cut off without moving anything.
async function eraseSomeSessions(db, profileKey) {
  const rows = await db.getAllAsync(
    `SELECT key, key IN (SELECT session FROM overviews) AS isCostly FROM sessions
     WHERE profile_id = (SELECT id FROM profiles WHERE key = ?) AND state = 'saved'
     ORDER BY started_at DESC LIMIT ${SESSIONS_PER_STEP}`,
    [profileKey],
  );
  if (rows.length === 0) return deleteSome(db, 'DELETE FROM profiles WHERE key = ?', [profileKey]);
  const keys = JSON.stringify(keysWithin(rows, OVERVIEWS_PER_STEP));
  await deleteSome(db, 'DELETE FROM sessions WHERE key IN (SELECT value FROM json_each(?))', [keys]);
}

// Sessions that lie side by side leave one gap among the samples.
const BEGINS_GAP = 'session - 1 NOT IN (SELECT session FROM erasures)';

/**
 * A page that the sessions shared with their neighbours can keep stale copies of a few samples in its unused part.
 * Blank rows that fill the gap for a moment overwrite those.
 */
const FILL_GAPS = `
  WITH RECURSIVE blanks (second) AS (SELECT 0 UNION ALL SELECT second + 1 FROM blanks LIMIT ${BLANK_ROWS})
  INSERT INTO samples (session, second, flags) SELECT session, second, 0 FROM erasures CROSS JOIN blanks
  WHERE session BETWEEN ? AND ? AND ${BEGINS_GAP}`;

/** Takes several short sessions' samples at once, or the end of a long one's. */
async function eraseSomeSamples(db, newest) {
  const rows = await db.getAllAsync(
    `SELECT session AS key, ${BEGINS_GAP} AS isCostly FROM erasures WHERE session <= ?
     ORDER BY session DESC LIMIT ${SESSIONS_PER_STEP}`,
    [newest],
  );
  const oldest = keysWithin(rows, GAPS_PER_STEP).at(-1);
  const firstLeft = await db.getFirstAsync(
    `SELECT erasures.session, second FROM erasures CROSS JOIN samples ON samples.session = erasures.session
     WHERE erasures.session BETWEEN ? AND ? ORDER BY erasures.session DESC, second DESC
     LIMIT 1 OFFSET ${SAMPLES_PER_STEP}`,
    [oldest, newest],
  );
  if (firstLeft?.session === newest) {
    return deleteSome(db, 'DELETE FROM samples WHERE session = ? AND second > ?', [newest, firstLeft.second]);
  }
  const finished = 'FROM erasures WHERE session BETWEEN ? AND ?';
  const deleteSamples = `DELETE FROM samples WHERE session IN (SELECT session ${finished})`;
  for (const sql of [deleteSamples, FILL_GAPS, deleteSamples, `DELETE ${finished}`]) {
    await db.runAsync(sql, [firstLeft ? firstLeft.session + 1 : oldest, newest]);
  }
}

/**
 * Erases whatever has been deleted, and gives its space back. Each step is a transaction of its own, and what is left
 * to do is in the database. What damage keeps from being erased is stepped round, and then this gives false.
 */
export async function eraseDeleted(connection) {
  let isSound = true;
  const valueOf = async (sql, ...values) => Object.values(await connection.first(sql, ...values))[0];
  // The journal holds earlier copies of the pages.
  const emptyJournal = () => withRoom(() => connection.first('PRAGMA main.wal_checkpoint(TRUNCATE)'));

  async function step(task) {
    const shrinks = isSound;
    try {
      await withRoom(() =>
        connection.unseen.transaction(async (db) => {
          await task?.(db);
          if (shrinks) await db.execAsync(`PRAGMA main.incremental_vacuum(${PAGES_PER_STEP})`);
        }),
      );
    } catch (error) {
      if (!isDamage(error)) throw error;
      isSound = false;
      // Shrinking moves the pages of others, so the damage may be none of this task's.
      return shrinks && step(task);
    }
    await emptyJournal();
    return true;
  }

  /** Does steps of `task(db, key)` on the highest key that `query` finds under a limit, until it finds none. */
  async function workOff(query, task) {
    for (let limit = Number.MAX_SAFE_INTEGER; ;) {
      const key = await valueOf(query, limit);
      if (key === null) return;
      if (!(await step((db) => task(db, key)))) limit = key;
    }
  }

  await emptyJournal();
  await workOff('SELECT max(key) FROM profiles WHERE is_erased AND key < ?', eraseSomeSessions);
  await workOff('SELECT max(session) FROM erasures WHERE session < ?', eraseSomeSamples);
  const freePages = (await valueOf('PRAGMA main.auto_vacuum')) && (await valueOf('PRAGMA main.freelist_count'));
  for (let left = freePages; left > 0 && isSound; left -= PAGES_PER_STEP) await step();
  return isSound;
}
