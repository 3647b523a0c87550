import { refuseIf } from '../../rules/errors';
import { FORMAT } from './schema';

export const HEADER_BYTES = 100;

/** What a backup has as SQLite's `application_id`: "OXIM" or "OXID". A database that was copied by hand has 0. */
export const applicationId = ({ demo }) => (demo ? 0x4f584944 : 0x4f58494d);

const MAGIC = 'SQLite format 3\0';

/**
 * How any of the app's files can begin: pages of 4,096 bytes, SQLite's fixed values, its schema format 4, and UTF-8.
 * The count of pages is 0, so the file's length stands in for it.
 */
export const SOUND_HEADER = new Uint8Array(60);
SOUND_HEADER.set([...new TextEncoder().encode(MAGIC), 16, 0, 1, 1, 0, 64, 32, 32]);
SOUND_HEADER[47] = 4;
SOUND_HEADER[59] = 1;

/** That header, and after it a list of tables with nothing in it. */
export const EMPTY_START = new Uint8Array(HEADER_BYTES + 8);
EMPTY_START.set(SOUND_HEADER);
EMPTY_START.set([13, 0, 0, 0, 0, 16], HEADER_BYTES);

const FOREIGN = 'This file is not a backup from this app.';
const CUT_SHORT = 'This backup is incomplete: its end is missing. Copy or download it again.';
const NEWER = 'This backup was made by a newer version of the app. Update the app to restore it.';
export const FROM_DEMO = 'This backup was made by the demo, so its readings are not real.';
export const TOO_DAMAGED = 'This backup is too damaged to read. Try another copy of it.';

const isSqlite = (start) => MAGIC.startsWith(String.fromCharCode(...start.slice(0, MAGIC.length)));

/**
 * Refuses what can be refused before a file is copied. `start` is null where the phone cannot give its first bytes, and
 * its type then has to do.
 */
export function checkPicked({ size, mimeType }, start) {
  if (start && size !== null) readHeader(start, size);
  else refuseIf((start ? !isSqlite(start) : /^(video|audio|image|text)\//.test(mimeType)) && FOREIGN);
}

/** Whether a file that is no backup may be a table of readings. */
export const mayBeReadings = ({ name }, start) => /\.(csv|tsv|txt)$/i.test(name) && !(start && isSqlite(start));

/** What a file's first bytes say of it. SQLite would take an empty file for a database, and half of one for damage. */
export function readHeader(bytes, size) {
  refuseIf(size === 0 && 'This file is empty. Copy or download the backup again.');
  refuseIf(!isSqlite(bytes) && FOREIGN);
  refuseIf(size < HEADER_BYTES && CUT_SHORT);
  const header = new DataView(bytes.buffer, bytes.byteOffset, HEADER_BYTES);
  const pageBytes = header.getUint16(16) === 1 ? 65536 : header.getUint16(16);
  const [pages, format, id] = [28, 60, 68].map((offset) => header.getUint32(offset));
  const isMarked = [true, false].some((demo) => id === applicationId({ demo }));
  refuseIf((format === 0 || (id !== 0 && !isMarked)) && FOREIGN);
  refuseIf(size < pages * pageBytes && CUT_SHORT);
  refuseIf(isMarked && format > FORMAT && NEWER);
  return {
    isDemo: id === applicationId({ demo: true }),

    /** Judges the file by the format that its tables show, which is null if they are not the app's. */
    checkTables(ofTables) {
      refuseIf(!ofTables && (isMarked ? TOO_DAMAGED : FOREIGN));
      refuseIf(format > FORMAT && NEWER);
    },
  };
}
