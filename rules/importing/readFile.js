import { refuseIf } from '../errors';
import { MIN_VALID_SAMPLES } from '../samples/readings';
import { createSplitter } from './csvRows';
import { questionOf, settleOrder, withoutStrayDates } from './dateOrder';
import { createRunGatherer } from './runs';
import { createSessionCutter } from './sessionCutter';

const LARGEST_BYTES = 100e6;
const CHUNK_BYTES = 16 * 1024;

const refuseIfTooLarge = (size) => refuseIf(size > LARGEST_BYTES && 'It is over 100 MB. Export a shorter period.');
const rowsIn = (runs) => runs.reduce((count, run) => count + run.to - run.from, 0);

async function gatherRuns(file, zoneOffsetAt, between) {
  refuseIfTooLarge(file.size);
  const opened = await file.open();
  try {
    refuseIfTooLarge(opened.size);
    const split = createSplitter();
    const gatherer = createRunGatherer(zoneOffsetAt);
    for (let done = 0, isLast = false; !isLast;) {
      const bytes = await opened.read(CHUNK_BYTES);
      done += bytes.length;
      isLast = bytes.length === 0 || done >= opened.size;
      gatherer.add(split(bytes, isLast));
      await between(isLast ? 1 : done / opened.size);
    }
    return gatherer.finish();
  } finally {
    await opened.close();
  }
}

/**
 * Reads one picked file, or refuses it with the cause. Each session goes to `onSession` as the cutter gives it. The
 * result is `{ source, order, ungraded, leftOut: { backwardRows, unreadRows, shortSessions } }`, where `ungraded` has the
 * keys of the parameters that came without their confidence.
 *
 * `askOrder(question)` is for a file that does not settle its day and month. `between(share)` is awaited between small
 * steps, with the share of the file that has been read.
 */
export async function readFile(file, { zoneOffsetAt, askOrder, between, trackFor = () => null, onSession }) {
  const { runs: allRuns, step, layout, ungraded, unreadRows } = await gatherRuns(file, zoneOffsetAt, between);
  const runs = withoutStrayDates(allRuns);
  const order = settleOrder(runs, file.name) ?? (await askOrder(questionOf(runs, layout)));

  const ready = [];
  const cutter = createSessionCutter({ step, order, zoneOffsetAt, trackFor, onSession: (one) => ready.push(one) });
  let count = 0;
  async function handOver() {
    count += ready.length;
    for (const session of ready.splice(0)) await onSession(session);
    await between(1);
  }
  for (const run of runs) {
    cutter.add(run);
    await handOver();
  }
  const { backwardRows, shortSessions } = cutter.finish();
  await handOver();
  refuseIf(count === 0 && `It has no session with ${MIN_VALID_SAMPLES} seconds or more of SpO2 or pulse.`);

  const strayRows = rowsIn(allRuns) - rowsIn(runs);
  return {
    source: layout.source,
    order,
    ungraded,
    leftOut: { backwardRows: backwardRows + strayRows, unreadRows, shortSessions },
  };
}
