import { isValidSample } from '../readings';
import { breakSecondsAfter } from '../sessionEnd';
import { JITTER_MS, SECOND_MS } from './pace';

// How far a sample's second may lie after, or before, the time at which it was measured.
const MAX_LEAD_MS = 800;
const MAX_TRAIL_MS = 1250;

/**
 * Gives an entry the `second` for its `time`, after the entry `before` it. Where no reading was missed that is the next
 * second, so that jitter makes no holes. It `isKept` unless it is a fast sensor's surplus or lies past the session's end.
 */
export function fileAfter(before, entry, lastSecond) {
  const { time, reading } = entry;
  const next = before.second + 1;
  const follows = time - before.time <= SECOND_MS + JITTER_MS && time - next * SECOND_MS <= MAX_TRAIL_MS;
  const second = follows ? next : Math.max(next, Math.floor(time / SECOND_MS));
  const isSurplus = second * SECOND_MS - time > MAX_LEAD_MS;

  entry.second = isSurplus ? before.second : second;
  entry.isKept = !isSurplus && second <= Math.min(lastSecond, before.lastValid + breakSecondsAfter(before.lastValid));
  entry.lastValid = entry.isKept && isValidSample(reading) ? second : before.lastValid;
}
