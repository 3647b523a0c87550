import { isDamage } from '../../../rules/errors';
import { withRoom } from './reserve';

// A step holds up a recording's write, and its journal must fit into the reserve.
const SESSIONS_PER_STEP = 100;
const OVERVIEWS_PER_STEP = 10;
const GAPS_PER_STEP = 5;
const SAMPLES_PER_STEP = 8000;
const PAGES_PER_STEP = 128;
const BLANK_ROWS = 1000;

/** The keys of the rows up to the last one of `limit` that `isCostly`. */
function keysWithin(rows, limit) {
  const last = rows.filter(({ isCostly }) => isCostly)[limit - 1];
  return rows.slice(0, last ? rows.indexOf(last) + 1 : rows.length).map(({ key }) => key);
}

// Newest first throughout: that frees the end of the file, which can be cut off without moving anything.
async function eraseSomeSessions(db, profileId) {
  const rows = await db.getAllAsync(
    `SELECT key, key IN (SELECT session FROM overviews) AS isCostly FROM sessions
     WHERE profile_id = ? AND state = 'saved' ORDER BY started_at DESC LIMIT ${SESSIONS_PER_STEP}`,
    [profileId],
  );
  if (rows.length === 0) await db.runAsync('DELETE FROM profiles WHERE id = ?', [profileId]);
  else await db.runAsync(`DELETE FROM sessions WHERE key IN (${keysWithin(rows, OVERVIEWS_PER_STEP)})`);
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
  if (firstLeft) {
    await db.runAsync('DELETE FROM samples WHERE session = ? AND second > ?', [firstLeft.session, firstLeft.second]);
    if (firstLeft.session === newest) return;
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

  await emptyJournal();

  for (let above = '', id; (id = await valueOf('SELECT min(id) FROM profiles WHERE is_erased AND id > ?', above));) {
    if (!(await step((db) => eraseSomeSessions(db, id)))) above = id;
  }

  for (
    let below = Number.MAX_SAFE_INTEGER, key;
    (key = await valueOf('SELECT max(session) FROM erasures WHERE session < ?', below));
  ) {
    if (!(await step((db) => eraseSomeSamples(db, key)))) below = key;
  }

  if (await valueOf('PRAGMA main.auto_vacuum')) {
    while (isSound && (await valueOf('PRAGMA main.freelist_count')) > 0) await step();
  }
  return isSound;
}
