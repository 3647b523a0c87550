import { excerptQueries } from './sampleExcerpts';
import { COLUMNS, fromRow, readSamples, toRow } from './sampleRows';
import { sampleSearches } from './sampleSearches';

const ROWS_PER_INSERT = 500;
const ROWS_PER_PAGE = 1000;
const PLACES = `(?, ${COLUMNS.replace(/\w+/g, '?')})`;

/** A sample replaces whatever its second held. */
export async function writeSamples(db, sessionKey, samples) {
  for (let from = 0; from < samples.length; from += ROWS_PER_INSERT) {
    const rows = samples.slice(from, from + ROWS_PER_INSERT).map((sample) => toRow(sessionKey, sample));
    const places = rows.map(() => PLACES).join(', ');
    await db.runAsync(`REPLACE INTO samples (session, ${COLUMNS}) VALUES ${places}`, rows.flat());
  }
}

export const sampleTable = (connection) => ({
  ...excerptQueries(connection),
  ...sampleSearches(connection),

  /** Null if that second has no sample. */
  async at(sessionId, second) {
    const query = `SELECT json_array(${COLUMNS}) FROM samples WHERE session = key AND second = ?`;
    const row = await readSamples(connection, sessionId, query, second);
    return row && fromRow(row);
  },

  /** Hands a session's samples to `onPage` in order, a page at a time, until it gives false. Other queries get in between. */
  async readPages(sessionId, onPage) {
    let after = -1;
    for (;;) {
      const rows = await readSamples(
        connection,
        sessionId,
        `SELECT json_group_array(json_array(${COLUMNS})) FROM (
           SELECT ${COLUMNS} FROM samples WHERE session = key AND second > ? ORDER BY second LIMIT ${ROWS_PER_PAGE})`,
        after,
      );
      const samples = rows?.map(fromRow) ?? [];
      if (samples.length === 0 || onPage(samples) === false || samples.length < ROWS_PER_PAGE) return;
      after = samples.at(-1).second;
    }
  },
});
