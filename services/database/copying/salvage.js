import { isDamage } from '../../../rules/errors';

// SQLite's errors for a file that has lost a table, or in which a value's length is damaged.
const UNREADABLE = /no such table|too big/;
// After this many unreadable keys in a row, the search stops trying each one and looks only for where the damage ends.
const PATIENCE = 256;
const BEYOND_LAST_ROW = 2 ** 32;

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
export const rowRange = (table, from, to) => `
  ${table} NOT INDEXED WHERE rowid >= ${from} ${to < BEYOND_LAST_ROW ? `AND rowid < ${to}` : ''}
  ORDER BY rowid LIMIT ${to - from}`;

export const readRowRanges = (read) => salvageRange(0, BEYOND_LAST_ROW, read);

/** The `rows` of a table that can be read, and whether that `isWhole`. `select` makes the query for a range of them. */
export async function readRows(db, table, select = (range) => `SELECT * FROM ${range}`) {
  const { parts, isWhole } = await readRowRanges((from, to) => db.getAllAsync(select(rowRange(table, from, to))));
  return { rows: parts.flat(), isWhole };
}

/** By each session's key, what the SQL `expression` gives for it as `owner.value`. One that is lost has no entry. */
export async function readForEach(db, sessions, expression) {
  const keys = sessions.map(({ key }) => key);
  const sql = `SELECT json_group_array(json_array(owner.value, ${expression})) AS json FROM json_each(?) AS owner`;
  const { parts } = await salvageRange(0, keys.length, (from, to) =>
    db.getFirstAsync(sql, [JSON.stringify(keys.slice(from, to))]),
  );
  return new Map(parts.flatMap(({ json }) => JSON.parse(json)));
}
