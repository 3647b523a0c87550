import { refuseIf } from '../errors';

// What is left for a recording, and for the phone itself.
const SPARE_BYTES = 5e6;

// The samples with their share of SQLite's pages, and a session's row with its indexes.
const STORED_BYTES = { perSecond: 8, perSession: 2000 };

/** About how much space `count` sessions take in the database, if they last `seconds` in all. */
export const bytesToStore = ({ count, seconds }) => seconds * STORED_BYTES.perSecond + count * STORED_BYTES.perSession;

/** In the decimal units that phones show, rounded up. */
export function formatBytes(bytes) {
  if (bytes > 999e6) return `${(Math.ceil(bytes / 1e8) / 10).toFixed(1)} GB`;
  return bytes > 999e3 ? `${Math.ceil(bytes / 1e6)} MB` : `${Math.ceil(bytes / 1e3)} kB`;
}

export function refuseIfNoRoom(neededBytes, freeBytes) {
  const lacking = neededBytes + SPARE_BYTES - freeBytes;
  refuseIf(lacking > 0 && `There is not enough space on this phone. Free ${formatBytes(lacking)} and try again.`);
}
