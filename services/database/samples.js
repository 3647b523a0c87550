import { PARAMETERS } from '../../rules/parameters';

const ROWS_PER_INSERT = 500;
const ROWS_PER_PAGE = 1000;

// Stored formats: a value is a whole number of its smallest unit, and these are the bits of `flags`.
const SIGNAL_OK = 1;
const LOW_CONFIDENCE = { rrp: 2, pvi: 4 };

const FIELDS = PARAMETERS.map(({ key, decimals, confidence }) => ({
  key,
  scale: 10 ** decimals,
  confidence: confidence?.sample,
  lowBit: LOW_CONFIDENCE[key],
}));
const COLUMNS = `second, ${FIELDS.map(({ key }) => key).join(', ')}, flags`;
const PLACES = `(?, ${COLUMNS.replace(/\w+/g, '?')})`;

function toRow(sessionKey, sample) {
  const row = [sessionKey, sample.second];
  let flags = sample.signalOk ? SIGNAL_OK : 0;
  for (const { key, scale, confidence, lowBit } of FIELDS) {
    row.push(sample[key] === null ? null : Math.round(sample[key] * scale));
    if (confidence && sample[confidence] === 'low') flags |= lowBit;
  }
  row.push(flags);
  return row;
}

function fromRow(row) {
  const flags = row[FIELDS.length + 1];
  const sample = { second: row[0], signalOk: (flags & SIGNAL_OK) !== 0 };
  for (let i = 0; i < FIELDS.length; i++) {
    const { key, scale, confidence, lowBit } = FIELDS[i];
    const stored = row[i + 1];
    sample[key] = stored === null ? null : stored / scale;
    if (confidence) sample[confidence] = stored === null ? null : flags & lowBit ? 'low' : 'high';
  }
  return sample;
}

/** A sample replaces whatever its second held. */
export async function writeSamples(db, sessionKey, samples) {
  for (let from = 0; from < samples.length; from += ROWS_PER_INSERT) {
    const rows = samples.slice(from, from + ROWS_PER_INSERT).map((sample) => toRow(sessionKey, sample));
    const places = rows.map(() => PLACES).join(', ');
    await db.runAsync(`REPLACE INTO samples (session, ${COLUMNS}) VALUES ${places}`, rows.flat());
  }
}

export const sampleTable = (connection) => ({
  /** Null for a short session, which has none stored. */
  async overview(id) {
    const row = await connection.first('SELECT json FROM overviews JOIN sessions ON key = session WHERE id = ?', id);
    return row && JSON.parse(row.json);
  },

  /**
   * Hands a session's samples to `onPage` in order, a page at a time, until it gives false. Other queries get in between.
   * A page comes as one JSON text, which crosses from the native side far faster than its rows would.
   */
  async readPages(sessionId, onPage) {
    let after = -1;
    for (;;) {
      const { page } = await connection.first(
        `SELECT json_group_array(json_array(${COLUMNS})) AS page FROM (
           SELECT ${COLUMNS} FROM samples WHERE session = (SELECT key FROM sessions WHERE id = ?) AND second > ?
           ORDER BY second LIMIT ${ROWS_PER_PAGE})`,
        sessionId,
        after,
      );
      const samples = JSON.parse(page).map(fromRow);
      if (samples.length === 0 || onPage(samples) === false || samples.length < ROWS_PER_PAGE) return;
      after = samples.at(-1).second;
    }
  },
});
