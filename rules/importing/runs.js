import { refuseIf } from '../errors';
import { THIS_APP, layoutOf } from './columns';
import { createRowReader, isEmptyCell } from './rowReader';
import { LOST_SECONDS } from './stamps';
import { createTable } from './values';

// A file's step and the order of its dates are known only at its end, so its rows are first gathered in *runs*. A run's
// rows follow one another and share a `date`, an `offset` and a `session`. They lie `from` one index `to` another in
// their chunk's `table`. A run that `followsHeading` stands below a header or title in the middle of the file.

const LONGEST_STEP = 5;
// A total, or a row that was cut short, can end a file. Anywhere else, a row that cannot be read makes the whole file
// doubtful.
const MOST_UNREAD_AT_END = 2;

/** How many seconds a row stands for. `distances` maps each time between two rows to how often it occurs. */
function stepOf(distances, source) {
  const tally = [...distances].sort((a, b) => b[1] - a[1] || a[0] - b[0]);
  const [commonest] = tally[0] ?? [];
  const [step] = tally.find(([distance]) => distance > 0) ?? [];
  refuseIf(commonest < 0 && 'Its rows run backwards in time. Sort them with the oldest first.');
  refuseIf(commonest === 0 && !(step <= LONGEST_STEP) && LOST_SECONDS);
  if (source === THIS_APP) return 1;
  refuseIf(
    step > LONGEST_STEP &&
      `Its rows are ${step} seconds apart. The app reads rows that are up to ${LONGEST_STEP} seconds apart.`,
  );
  return step ?? 1;
}

/** Takes what a splitter gives, chunk by chunk. `finish` gives `{ runs, step, layout, ungraded, unreadRows }`. */
export function createRunGatherer(zoneOffsetAt) {
  const runs = [];
  const distances = new Map();
  const faults = [];
  const ungraded = new Set();
  let [layout, reader, run, lastClock] = [null, null, null, null];
  let followsHeading = false;

  function noteFault(number, fault) {
    faults.push(`Row ${number} ${fault}`);
    refuseIf(faults.length > MOST_UNREAD_AT_END && faults[0]);
  }

  /**
   * Files that were joined by hand repeat their header. A different header is refused, since another app may use
   * another step or another order of day and month.
   */
  function addUntimed(row, number) {
    if (row.every(isEmptyCell)) return;
    if (reader.hasFigures(row)) return noteFault(number, reader.whyNoTime(row));
    const { lacking, places } = layoutOf(row);
    const isOtherHeader = lacking.length === 0 && JSON.stringify(places) !== JSON.stringify(layout.places);
    refuseIf(isOtherHeader && `Row ${number} begins a file with other columns. Import the two files separately.`);
    [followsHeading, run, lastClock] = [true, null, null];
  }

  function addRow(row, number, table, taken) {
    const stamp = reader.readTime(row);
    if (!stamp) return addUntimed(row, number);
    const fault = reader.whyMisshapen(row);
    if (fault) return noteFault(number, fault);
    if (faults.length > 0) refuseIf(faults[0]);

    const { date, offset, clock } = stamp;
    const session = reader.sessionOf(row);
    const isSameDate = run && run.date.dmy === date.dmy && run.date.mdy === date.mdy;
    if (!isSameDate || run.offset !== offset || run.session !== session) {
      const isRecovery = reader.isRecovery(row);
      run = { date, offset, session, isRecovery, followsHeading, number, table, from: taken.length, to: 0 };
      runs.push(run);
      followsHeading = false;
    }
    table.clocks[taken.length] = clock;
    run.to = taken.push(row);
    if (lastClock !== null) distances.set(clock - lastClock, (distances.get(clock - lastClock) ?? 0) + 1);
    lastClock = clock;
  }

  return {
    add({ layout: first, rows, number }) {
      layout ??= first;
      reader ??= createRowReader(layout, { zoneOffsetAt, onUngraded: (key) => ungraded.add(key) });
      const [table, taken] = [createTable(rows.length), []];
      run = null;
      for (let i = 0; i < rows.length; i++) addRow(rows[i], number + i, table, taken);
      const found = reader.readValues(taken, table);
      refuseIf(found && `Row ${number + rows.indexOf(found.row)} ${found.fault}`);
    },

    finish() {
      refuseIf(runs.length === 0 && (faults[0] ?? 'It has no rows of readings.'));
      return {
        runs,
        step: stepOf(distances, layout.source),
        layout,
        ungraded: [...ungraded],
        unreadRows: faults.length,
      };
    },
  };
}
