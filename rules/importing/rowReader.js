import { refuseIf } from '../errors';
import { layoutOf, tidy } from './columns';
import { createStampReader, whyNoStamp } from './stamps';
import { createValueReader } from './values';

// The order of a file's day and month is known only at its end, so its rows are first gathered in *runs*. A run's rows
// follow one another, and share a `date`, an `offset`, a `session` and its `kind`. It has the first one's `number` and
// `elapsed` seconds, and the `clocks` of all. Their values lie in its `track`, `from` that index on.

// A total, or a row that was cut short, can end a file. Anywhere else, a row that cannot be read makes the whole file
// doubtful.
const MOST_UNREAD_AT_END = 2;

const cellAt = (row, place) => (place === undefined ? '' : (row[place] ?? ''));
const isEmptyCell = (cell) => cell.trim() === '';

/** Reads the rows below a header, chunk by chunk. `finish` gives `{ layout, runs, ungraded, unreadRows }`. */
export function createRowReader(layout, zoneOffsetAt) {
  const { places, width, doubled, isUtc } = layout;
  refuseIf(doubled && `It has more than one column for ${doubled}.`);
  const { timestamp, date, time = timestamp ?? date } = places;
  const [runs, faults, ungraded] = [[], [], new Set()];
  const readStamp = createStampReader(zoneOffsetAt);
  const readValues = createValueReader(places, ungraded);
  let [run, firstWidth] = [null, null];
  let [session, lastName, lastElapsed] = [0, '', 0];

  const withTimeCells = (row, read) => read(cellAt(row, time), cellAt(row, date), cellAt(row, timestamp));

  /** Whether it has a figure for SpO2 or the pulse, as a title or a row of units does not. */
  const hasFigures = (row) => [places.spo2, places.pr].some((place) => /^\s*[\d.,]/.test(cellAt(row, place)));

  /** Files that were joined by hand repeat their header. Another app's may have its day and month the other way. */
  function whyUntimed(row, number) {
    if (hasFigures(row)) return withTimeCells(row, whyNoStamp);
    const other = !row.every(isEmptyCell) && layoutOf(row);
    const isOtherHeader = other.lacking?.length === 0 && JSON.stringify(other.places) !== JSON.stringify(places);
    refuseIf(isOtherHeader && `Row ${number} begins a file with other columns. Import the two files separately.`);
    return null;
  }

  /** A cell too many or too few moves values into the wrong columns. */
  function whyMisshapen(row) {
    if (row.length > width && !row.slice(width).every(isEmptyCell)) return 'has more cells than the header has names.';
    const wanted = Math.min(width, firstWidth ?? Math.max(...Object.values(places)) + 1);
    if (row.length < wanted) return hasFigures(row) ? 'has too few cells.' : null;
    firstWidth ??= row.length;
    return null;
  }

  /** Our own file of one session has no session column. Where two were joined, the elapsed time starts again. */
  function followSession(row) {
    const name = cellAt(row, places.session);
    const elapsed = Number(cellAt(row, places.elapsed));
    if ((name !== lastName && tidy(name) !== tidy(lastName)) || elapsed < lastElapsed) session += 1;
    lastName = name;
    lastElapsed = elapsed;
  }

  function addRow(row, number, taken) {
    const stamp = withTimeCells(row, readStamp);
    const fault = stamp ? whyMisshapen(row) : whyUntimed(row, number);
    if (fault) faults.push(`Row ${number} ${fault}`);
    if (fault || !stamp) return refuseIf(faults.length > MOST_UNREAD_AT_END && faults[0]);
    refuseIf(faults[0]);

    followSession(row);
    const offset = stamp.offset ?? (isUtc ? 0 : null);
    const isSameDate = run?.date.dmy === stamp.date.dmy && run.date.mdy === stamp.date.mdy;
    if (!isSameDate || run.offset !== offset || run.session !== session) {
      const kind = tidy(cellAt(row, places.kind));
      run = { date: stamp.date, offset, session, kind, number, elapsed: lastElapsed, from: taken.length, clocks: [] };
      runs.push(run);
    }
    run.clocks.push(stamp.clock);
    taken.push(row);
  }

  return {
    /** The first of `rows` has that `number` in a spreadsheet. */
    add(rows, number) {
      const [taken, firstRun] = [[], runs.length];
      run = null;
      rows.forEach((row, i) => addRow(row, number + i, taken));
      const track = readValues(taken, (row) => number + rows.indexOf(row));
      for (const one of runs.slice(firstRun)) one.track = track;
    },

    finish() {
      refuseIf(runs.length === 0 && (faults[0] ?? 'It has no rows of readings.'));
      return { layout, runs, ungraded: [...ungraded], unreadRows: faults.length };
    },
  };
}
