import { PARAMETER } from '../../../rules/parameters';
import { COLUMNS, FIELDS, HAS_SAMPLE, createTrack } from '../../../rules/samples/track';
import { readRoundDamage } from './roundDamage';

// Formats 1 and 2 have a row for each sample, with the same whole numbers and flags as a track.
const IS_POSSIBLE = FIELDS.map(({ key, scale }) => {
  const [low, high] = PARAMETER[key].range.map((limit) => Math.round(limit * scale));
  return `(${key} ISNULL OR ${key} BETWEEN ${low} AND ${high} AND ${key} = ${key} | 0)`;
}).join(' AND ');

// A column at a time: a few texts cross from the native side far faster than rows would.
const SELECT_COLUMNS = `
  SELECT json_group_array(second) AS seconds, json_group_array(flags | ${HAS_SAMPLE}) AS flags,
    ${FIELDS.map(({ key, missing }) => `json_group_array(ifnull(${key}, ${missing})) AS ${key}`)}
  FROM samples WHERE session = ? AND second >= ? AND second < ?
    AND second = second | 0 AND flags = flags & ${HAS_SAMPLE - 1} AND ${IS_POSSIBLE}`;

/** A session's track from a file of format 1 or 2. An impossible or unreadable sample costs only itself. */
export async function readOldTrack(db, { key, recordedSeconds, sampleCount = 0 }) {
  const track = createTrack(recordedSeconds);
  const { parts, isWhole } = await readRoundDamage(0, recordedSeconds, (from, to) =>
    db.getFirstAsync(SELECT_COLUMNS, [key, from, to]),
  );
  let count = 0;
  for (const part of parts) {
    const seconds = JSON.parse(part.seconds);
    for (const name of COLUMNS) {
      const [values, column] = [JSON.parse(part[name]), track[name]];
      for (let at = 0; at < seconds.length; at++) column[seconds[at]] = values[at];
    }
    count += seconds.length;
  }
  return { ...track, damaged: [], isWhole: isWhole && count >= sampleCount };
}
