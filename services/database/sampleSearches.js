import { createStretchFinder } from '../../rules/stretches';
import { COLUMNS, FIELDS, forEachColumn, fromRow, gradesOf, readSamples } from './sampleRows';

const SECONDS_PER_PAGE = 2 * 3600;

/** Finds moments in a session. SQLite goes through the samples, and hands over only those that are wanted. */
export const sampleSearches = (connection) => ({
  /**
   * For each column of `width` seconds that has samples, the one whose value of `key` lies furthest from `usual`.
   * Values that count come first, and then the earliest.
   */
  async furthest(sessionId, { from, to, width }, key, usual) {
    const field = FIELDS.find((one) => one.key === key);
    const query = forEachColumn(
      (samples) => `SELECT json_array(${COLUMNS}) FROM (SELECT ${COLUMNS} FROM ${samples}
        ORDER BY iif(${gradesOf(field).good}, abs(${key} - ?), NULL) DESC, second LIMIT 1)`,
    );
    const rows = await readSamples(connection, sessionId, query, from, to, width, usual * field.scale);
    return rows?.filter(Boolean).map(fromRow) ?? [];
  },

  /** For each parameter in `limits`, its stretches in order. Other queries get in between the pages. */
  async stretches({ id, seconds }, limits) {
    const fields = FIELDS.filter(({ key }) => limits[key]);
    const finders = fields.map(({ key }) => createStretchFinder(limits[key]));
    const lists = fields.flatMap((field) => {
      const { key, scale } = field;
      const [low, high] = [limits[key].low, limits[key].high].map((limit) => Math.round(limit * scale));
      const outside = `FILTER (WHERE ${key} NOT BETWEEN ${low} AND ${high} AND ${gradesOf(field).good})`;
      return [`json_group_array(second) ${outside}`, `json_group_array(${key}) ${outside}`];
    });

    for (let from = 0; from < seconds && fields.length > 0; from += SECONDS_PER_PAGE) {
      const query = `SELECT json_array(${lists}) FROM samples WHERE session = key AND second >= ? AND second < ?`;
      const page = await readSamples(connection, id, query, from, from + SECONDS_PER_PAGE);
      fields.forEach(({ scale }, n) =>
        page?.[2 * n].forEach((second, at) => finders[n].add(second, page[2 * n + 1][at] / scale)),
      );
    }
    return Object.fromEntries(fields.map(({ key }, n) => [key, finders[n].stretches]));
  },
});
