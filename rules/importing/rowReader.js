import { refuseIf } from '../errors';
import { createStampReader, createUnixReader, unixSecondsOf, whyNoStamp } from './stamps';
import { createValueReader } from './values';

export const isEmptyCell = (cell) => cell.trim() === '';

/**
 * Reads the rows below a header. The functions whose names begin with `why` give the rest of a sentence that starts
 * "Row 12".
 */
export function createRowReader({ places, width, doubled }, { zoneOffsetAt, onUngraded }) {
  refuseIf(doubled && `It has more than one column for “${doubled}”.`);
  const readStamp = createStampReader();
  const readUnix = createUnixReader(zoneOffsetAt);
  const { timestamp, date, time = timestamp ?? date, session, type } = places;
  const cellAt = (row, place) => (place === undefined ? '' : (row[place] ?? ''));
  let [firstWidth, sessionCell, sessionName] = [null, null, null];

  /** If a row has a Unix time, only that is used. When it cannot be read, the clock time beside it is no fallback. */
  const hasUnixTime = (row) => timestamp !== undefined && Boolean(row[timestamp]) && !row[timestamp].includes(':');

  /** Whether it has a figure for SpO2 or the pulse, as a title or a row of units does not. */
  const hasFigures = (row) => [places.spo2, places.pr].some((place) => /^\s*[\d.,]/.test(cellAt(row, place)));

  return {
    hasFigures,
    readValues: createValueReader(places, onUngraded),

    sessionOf(row) {
      if (session !== undefined && row[session] !== sessionCell) {
        sessionCell = row[session];
        sessionName = cellAt(row, session).normalize('NFKC').trim();
      }
      return sessionName;
    },

    isRecovery: (row) => cellAt(row, type).trim().toLowerCase() === 'recovery',

    readTime(row) {
      if (!hasUnixTime(row)) return readStamp(cellAt(row, time), cellAt(row, date));
      const unix = unixSecondsOf(row[timestamp]);
      return unix === null ? null : readUnix(unix, cellAt(row, time), cellAt(row, date));
    },

    whyNoTime: (row) =>
      hasUnixTime(row) ? whyNoStamp(row[timestamp], '') : whyNoStamp(cellAt(row, time), cellAt(row, date)),

    /** A cell too many or too few moves values into the wrong columns. Null for a row that is as it should be. */
    whyMisshapen(row) {
      if (row.length === firstWidth && firstWidth <= width) return null;
      if (!row.slice(width).every(isEmptyCell)) return 'has more cells than the header has names.';
      const wanted = Math.min(width, firstWidth ?? Math.max(...Object.values(places)) + 1);
      if (row.length < wanted) return hasFigures(row) ? 'has too few cells.' : null;
      firstWidth ??= row.length;
      return null;
    },
  };
}
