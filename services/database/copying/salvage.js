import { isDamage } from '../../../rules/errors';

// SQLite's errors for a file that has lost a table, or in which a value's length is damaged.
const UNREADABLE = /no such table|too big/;
// After this many unreadable keys in a row, the search stops trying each one and looks only for where the damage ends.
const PATIENCE = 256;
const BEYOND_LAST_ROW = 2 ** 32;
const ROWS_A_PART = 512;

/** Ends a subquery whose columns are costly. Without it, SQLite works one out again wherever it is named. */
export const ONCE_A_ROW = 'LIMIT -1 OFFSET 0';

export const isText = (value) => typeof value === 'string' && !value.includes('\0');

/** Undefined for anything but JSON. */
export function parseJson(text) {
  try {
    return typeof text === 'string' ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

/** What the user is told of a session that is lost, or a part of which is. */
export const describeLost = ({ id, profileId, startedAt, utcOffset }) => ({ id, profileId, startedAt, utcOffset });

/** What `reading` gives, or null if the file cannot give it. A full disk or an I/O error is thrown. */
export const ifReadable = (reading) =>
  reading.catch((error) => (isDamage(error) || UNREADABLE.test(error.message) ? null : Promise.reject(error)));

/**
 * Does `read(from, to)`, and where that meets damage, each half of the range in turn. Gives the `parts` that could be
 * read, in order, and whether that `isWhole`.
 */
export async function salvageRange(first, end, read) {
  const parts = [];
  let isWhole = true;
  let misses = 0;

  async function visit(from, to) {
    const part = await ifReadable(read(from, to));
    if (part) {
      parts.push(part);
      misses = 0;
    } else if (to - from > 1 && (misses < PATIENCE || (await ifReadable(read(to - 1, to))))) {
      const middle = Math.floor((from + to) / 2);
      await visit(from, middle);
      await visit(middle, to);
    } else {
      isWhole = false;
      misses += 1;
    }
  }

  await visit(first, end);
  return { parts, isWhole };
}

/**
 * Picks a range of a table's rows, with no index. The limit keeps SQLite from looking at the page after the last. The
 * last range has no end, since a row whose number is damaged could otherwise end it early.
 */
const rowRange = (table, from, to) => `
  ${table} NOT INDEXED WHERE rowid >= ${from} ${to < BEYOND_LAST_ROW ? `AND rowid < ${to}` : ''}
  ORDER BY rowid LIMIT ${to - from}`;

/** In parts, so that what only passes through is soon collected. */
async function readSoundTable(db, table, read) {
  const { count } = await db.getFirstAsync(`SELECT count(rowid) AS count FROM ${table} NOT INDEXED`);
  const parts = [];
  for (let done = 0; done < count; done += ROWS_A_PART) {
    parts.push(await read(`${table} NOT INDEXED LIMIT ${ROWS_A_PART} OFFSET ${done}`));
  }
  return { parts, isWhole: true };
}

/** The `rows` that `read(range)` gives for all that can be read of a table, and whether that `isWhole`. */
export async function readRows(db, table, read = (range) => db.getAllAsync(`SELECT * FROM ${range}`)) {
  const { parts, isWhole } =
    (await ifReadable(readSoundTable(db, table, read))) ??
    (await salvageRange(0, BEYOND_LAST_ROW, (from, to) => read(rowRange(table, from, to))));
  return { rows: parts.flat(), isWhole };
}

/** By each session's key, what the SQL `expression` gives for it as `owner.value`. One that is lost has no entry. */
export async function readForEach(db, sessions, expression) {
  const keys = sessions.map(({ key }) => key);
  const sql = `SELECT json_group_array(${expression}) AS json FROM json_each(?) AS owner`;
  const found = new Map();
  await salvageRange(0, keys.length, async (from, to) => {
    const { json } = await db.getFirstAsync(sql, [JSON.stringify(keys.slice(from, to))]);
    JSON.parse(json).forEach((value, place) => found.set(keys[from + place], value));
    return true;
  });
  return found;
}
