import { refuseIf } from '../errors';
import { MIN_VALID_SAMPLES } from '../samples/readings';
import { sum } from '../trends/statistics';
import { createSplitter } from './csvRows';
import { questionOf, settleOrder, withPossibleDates } from './dateOrder';
import { hasEnoughSamples } from './overlap';
import { createRowReader } from './rowReader';
import { createSessionCutter, stepOf, whyTooSlow } from './sessionCutter';
import { LOST_SECONDS } from './stamps';
import { createTimeline, rowsOf } from './timeline';

const LARGEST_BYTES = 100e6;
const CHUNK_BYTES = 16 * 1024;
const RUNS_FOR_PACE = 10;

const refuseIfTooLarge = (size) => refuseIf(size > LARGEST_BYTES && 'It is over 100 MB. Export a shorter period.');

async function readRuns(file, zoneOffsetAt, between) {
  refuseIfTooLarge(file.size);
  const opened = await file.open();
  try {
    refuseIfTooLarge(opened.size);
    const split = createSplitter();
    let reader = null;
    for (let done = 0, isLast = false; !isLast;) {
      const bytes = await opened.read(CHUNK_BYTES);
      done += bytes.length;
      isLast = bytes.length === 0 || done >= opened.size;
      const { layout, rows, number } = split(bytes, isLast);
      reader ??= createRowReader(layout, zoneOffsetAt);
      reader.add(rows, number);
      await between(isLast ? 1 : done / opened.size);
    }
    return reader.finish();
  } finally {
    await opened.close();
  }
}

/** Takes a file's first rows. */
function whyNoSession(rows) {
  const step = stepOf(rows);
  if (step < 0) return 'Its rows run backwards in time. Sort them with the oldest first.';
  return whyTooSlow(step) || `It has no session with ${MIN_VALID_SAMPLES} seconds or more of SpO2 or pulse.`;
}

/**
 * Reads one picked file, or refuses it with the cause. Gives `{ source, sessions, leftOut, ungraded }`, where `ungraded`
 * has the parameters that came without their confidence. `today` is a day, counted from 1970.
 *
 * `askOrder(question)` is for a file that does not settle its day and month. `between(share)` is awaited between small
 * steps, with the share of the file that has been read.
 */
export async function readFile(file, { today, zoneOffsetAt, askOrder, between }) {
  const { layout, runs: all, ungraded, unreadRows } = await readRuns(file, zoneOffsetAt, between);
  const dated = withPossibleDates(all, today);
  const order = settleOrder(dated, file.name, today) ?? (await askOrder(questionOf(dated, file.name, layout)));
  const runs = withPossibleDates(dated, today, [order]);
  const firstRows = runs.slice(0, RUNS_FOR_PACE).flatMap((run) => rowsOf(run, order));
  refuseIf(firstRows.every(({ shown }) => shown % 60 === 0) && stepOf(firstRows) === 0 && LOST_SECONDS);

  const inPlace = createTimeline(zoneOffsetAt);
  const cutter = createSessionCutter(layout, zoneOffsetAt);
  let strayRows = sum(all.map(({ clocks }) => clocks.length));
  for (const run of runs) {
    const rows = inPlace(rowsOf(run, order), run === runs.at(-1));
    strayRows -= rows.length;
    rows.forEach(cutter.add);
    await between(1);
  }
  const found = cutter.finish();
  const sessions = found.filter(hasEnoughSamples);
  refuseIf(sessions.length === 0 && whyNoSession(firstRows));
  const leftOut = { strayRows, unreadRows, shortSessions: found.length - sessions.length };
  return { source: layout.source, sessions, leftOut, ungraded };
}
