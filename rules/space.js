import { refuseIf } from './errors';

// What is left for a recording, and for the phone itself.
const SPARE_BYTES = 5e6;

/** In the decimal units that phones show, rounded up. */
export function formatBytes(bytes) {
  if (bytes > 999e6) return `${(Math.ceil(bytes / 1e8) / 10).toFixed(1)} GB`;
  return bytes > 999e3 ? `${Math.ceil(bytes / 1e6)} MB` : `${Math.ceil(bytes / 1e3)} kB`;
}

export function refuseIfNoRoom(neededBytes, freeBytes) {
  const lacking = neededBytes + SPARE_BYTES - freeBytes;
  refuseIf(lacking > 0 && `There is not enough space on this phone. Free ${formatBytes(lacking)} and try again.`);
}
