import { Damage } from '../../rules/errors';
import { LAST_SECOND } from '../../rules/recording/sessionEnd';
import { lostSpans, unpackPieces } from '../../rules/samples/pieces';
import { sliceTrack } from '../../rules/samples/track';
import { partOf } from '../../rules/sessions/trim';
import { readPieces } from './pieces';
import { findSession } from './sessionRows';

const TOUCH_PIECES =
  'SELECT total(length(hex(bytes))) FROM pieces WHERE session = (SELECT key FROM sessions WHERE id = ?)';

const isWholeBetween = (value, low, high) => Number.isInteger(value) && low <= value && value <= high;

/** The seconds of the recording that a session keeps. Null for times that do not fit, and would misplace every sample. */
export function findKeptPart(session) {
  const { seconds, recordedSeconds } = session;
  const part = partOf(session);
  const fits =
    isWholeBetween(recordedSeconds, 1, LAST_SECOND.spot + 1) &&
    isWholeBetween(part.from, 0, recordedSeconds) &&
    isWholeBetween(seconds, 1, recordedSeconds - part.from);
  return fits ? part : null;
}

export function keptPart(session) {
  const part = findKeptPart(session);
  if (!part) throw new Damage();
  return part;
}

/** The track of the part that a session keeps, or of the `whole` recording. What is `damaged` in it is a gap. */
export async function readTrack(db, session, { whole = false } = {}) {
  const kept = keptPart(session);
  const part = whole ? { from: 0, to: session.recordedSeconds } : kept;
  const pieces = await readPieces(db, session);
  const track = sliceTrack(unpackPieces(pieces, session.recordedSeconds), part.from, part.to);
  return { ...track, damaged: lostSpans(pieces, part) };
}

/** The one way to a saved session's samples. */
export const sampleReader = (connection) => ({
  async read(sessionId, options) {
    const track = await connection.enqueue(async (db) => readTrack(db, await findSession(db, sessionId), options));
    // If SQLite itself cannot read the pieces, this meets that and starts a repair, which may find more of them.
    if (track.damaged.length > 0) connection.first(TOUCH_PIECES, sessionId).catch(() => {});
    return track;
  },
});
