// Readings closer together than this were held up and delivered at once.
const BURST_SPACING_MS = 300;
// How far ahead of its arrival a reading may be filed when jitter, or one burst upon another, has used up its second.
const MAX_LEAD_SECONDS = 2;

/**
 * Gives each reading a second of its own.
 *
 * Seconds are counted, rounded, from the link's first reading. When a second is taken, the samples that have only
 * just arrived move back into the empty seconds before them. With no room there, the reading takes the next second;
 * if that is too far ahead, the stream is too fast and the reading is dropped.
 *
 * `onSettled` gets each sample once, in order, when it can no longer move. Times are milliseconds from the start.
 */
export function createSampler(onSettled) {
  let anchor = null;
  let settledThrough = -1;
  // What may still move, as unbroken runs of `{ start, readings }`, so that moving a run costs the same at any length.
  const runs = [];
  let movableCount = 0;
  let burstSize = 0;
  let lastArrival = -Infinity;

  const endOf = (run) => run.start + run.readings.length - 1;
  const lastSecond = () => (runs.length > 0 ? endOf(runs.at(-1)) : settledThrough);
  const hasRoom = () => lastSecond() - settledThrough > movableCount;

  function settleAllBut(kept) {
    while (movableCount > kept) {
      const [run] = runs;
      for (const reading of run.readings.splice(0, movableCount - kept)) {
        settledThrough = run.start++;
        movableCount -= 1;
        onSettled({ ...reading, second: settledThrough });
      }
      if (run.readings.length === 0) runs.shift();
    }
  }

  /** Moves the newest run one second back, and gives its new start. */
  function moveBack() {
    const [run, before] = [runs.at(-1), runs.at(-2)];
    run.start -= 1;
    if (before && endOf(before) + 1 === run.start) before.readings = before.readings.concat(runs.pop().readings);
    return run.start;
  }

  /** Beside the burst under way, only what came just before may move: another burst, or one reading within a second. */
  function settleEarlierArrivals(at) {
    const pause = at - lastArrival;
    lastArrival = at;
    if (pause < BURST_SPACING_MS) return;
    settleAllBut(pause >= 1000 && burstSize <= 1 ? 0 : burstSize);
    burstSize = 0;
  }

  /** Gives the first second whose sample is new or has changed, or Infinity if the reading was dropped. */
  function place(reading, at) {
    settleEarlierArrivals(at);
    const last = lastSecond();
    anchor ??= { at, second: Math.max(Math.floor(at / 1000), last + 1) };
    const position = anchor.second + (at - anchor.at) / 1000;

    let second = Math.max(Math.round(position), last + 1);
    let changedFrom = second;
    if (Math.round(position) <= last && hasRoom()) {
      changedFrom = moveBack();
      second = last;
    } else if (second - position > MAX_LEAD_SECONDS) {
      return Infinity;
    }

    if (runs.length > 0 && second === lastSecond() + 1) runs.at(-1).readings.push(reading);
    else runs.push({ start: second, readings: [reading] });
    movableCount += 1;
    burstSize += 1;
    if (!hasRoom()) settleAllBut(0);
    return changedFrom;
  }

  /** Nothing that a new link brings can belong to the time before it was made. */
  function startLink(at) {
    settleAllBut(0);
    anchor = null;
    settledThrough = Math.max(settledThrough, Math.floor(at / 1000) - 1);
  }

  return {
    place,
    startLink,
    settleAll: () => settleAllBut(0),
    settledThrough: () => settledThrough,
    /** The samples that are not settled yet, where they stand now. */
    movable: () =>
      runs.flatMap(({ start, readings }) => readings.map((reading, at) => ({ ...reading, second: start + at }))),
  };
}
