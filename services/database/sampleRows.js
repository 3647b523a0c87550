import { Damage } from '../../rules/errors';
import { PARAMETERS } from '../../rules/parameters';

// Stored formats: a value is a whole number of its smallest unit, and these are the bits of `flags`.
export const SIGNAL_OK = 1;
const LOW_CONFIDENCE = { rrp: 2, pvi: 4 };

export const FIELDS = PARAMETERS.map(({ key, decimals, confidence }) => ({
  key,
  scale: 10 ** decimals,
  confidence: confidence?.sample,
  lowBit: LOW_CONFIDENCE[key],
}));
export const COLUMNS = `second, ${FIELDS.map(({ key }) => key).join(', ')}, flags`;

export function toRow(sessionKey, sample) {
  const row = [sessionKey, sample.second];
  let flags = sample.signalOk ? SIGNAL_OK : 0;
  for (const { key, scale, confidence, lowBit } of FIELDS) {
    row.push(sample[key] === null ? null : Math.round(sample[key] * scale));
    if (confidence && sample[confidence] === 'low') flags |= lowBit;
  }
  row.push(flags);
  return row;
}

export function fromRow(row) {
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

/** `quality` of rules/readings.js, as the SQL conditions under which a field's value is `good` or `low`. */
export const gradesOf = ({ lowBit = 0 }) => ({
  good: `flags & ${SIGNAL_OK | lowBit} = ${SIGNAL_OK}`,
  ...(lowBit && { low: `flags & ${SIGNAL_OK | lowBit} = ${SIGNAL_OK | lowBit}` }),
});

/**
 * For `readSamples`: a list with the JSON that `queryOf(samples)` gives for each column of a chart. Its first three values
 * are the first second, the one to stop before, and a column's width. Each column is a range of the primary key, so
 * nothing is sorted, as GROUP BY would do.
 */
export const forEachColumn = (queryOf) => `
  WITH RECURSIVE span (first, stop, width) AS (SELECT CAST(? AS INTEGER), CAST(? AS INTEGER), CAST(? AS INTEGER)),
    starts (start) AS (
      SELECT first / width * width FROM span UNION ALL SELECT start + width FROM starts, span WHERE start + width < stop)
  SELECT json_group_array(json((
    ${queryOf('samples WHERE session = key AND second >= max(start, first) AND second < min(start + width, stop)')}
  ))) FROM starts, span`;

/**
 * Runs `query`, which gives one JSON text about the session whose key is `key`; null if there is no such session.
 * One text crosses from the native side far faster than rows would.
 */
export async function readSamples(connection, sessionId, query, ...values) {
  const row = await connection.first(
    `SELECT is_damaged AS isDamaged, (${query}) AS json FROM sessions WHERE id = ?`,
    ...values,
    sessionId,
  );
  if (row?.isDamaged) throw new Damage();
  return row && JSON.parse(row.json);
}
