import { PARAMETER } from '../../../rules/parameters';
import { COLUMNS, FIELDS, HAS_SAMPLE, createTrack } from '../../../rules/samples/track';
import { salvageRange } from './salvage';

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

/**
 * The places in `seconds` between which there is no gap, so that values can be copied in one go. A lone second that is
 * out of order, or beyond the `end`, is a damaged one.
 */
function unbrokenRuns(seconds, end) {
  const runs = [];
  for (let [from, to] = [0, 1]; to <= seconds.length; to++) {
    if (seconds[to] === seconds[to - 1] + 1) continue;
    const isInOrder = to - from > 1 || !(seconds[from - 1] >= seconds[from] || seconds[from] >= seconds[to]);
    if (isInOrder && seconds[from] >= 0 && seconds[to - 1] < end) runs.push({ from, to });
    from = to;
  }
  return runs;
}

/** A session's track from a file of format 1 or 2. An impossible or unreadable sample costs only itself. */
export async function readOldTrack(db, { key, recordedSeconds, sampleCount = 0 }) {
  const track = createTrack(recordedSeconds);
  const { parts, isWhole } = await salvageRange(0, recordedSeconds, (from, to) =>
    db.getFirstAsync(SELECT_COLUMNS, [key, from, to]),
  );
  let count = 0;
  for (const part of parts) {
    const seconds = JSON.parse(part.seconds);
    const runs = unbrokenRuns(seconds, recordedSeconds);
    for (const name of COLUMNS) {
      const values = JSON.parse(part[name]);
      for (const { from, to } of runs) track[name].set(values.slice(from, to), seconds[from]);
    }
    for (const { from, to } of runs) count += to - from;
  }
  return { ...track, damaged: [], isWhole: isWhole && count >= sampleCount };
}
