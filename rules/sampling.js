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
  const movable = [];
  let burstSize = 0;
  let lastArrival = -Infinity;

  function settle(count = movable.length) {
    for (const sample of movable.splice(0, count)) {
      settledThrough = sample.second;
      onSettled(sample);
    }
  }

  const lastSecond = () => movable.at(-1)?.second ?? settledThrough;
  const hasRoom = () => lastSecond() - settledThrough > movable.length;

  /** Moves the newest unbroken run of samples one second back, and gives them. */
  function moveBack() {
    let from = movable.length - 1;
    while (from > 0 && movable[from - 1].second === movable[from].second - 1) from -= 1;
    for (let at = from; at < movable.length; at++) movable[at] = { ...movable[at], second: movable[at].second - 1 };
    return movable.slice(from);
  }

  /** Beside the burst under way, only what came just before may move: another burst, or one reading within a second. */
  function settleEarlierArrivals(at) {
    const pause = at - lastArrival;
    lastArrival = at;
    if (pause < BURST_SPACING_MS) return;
    settle(pause >= 1000 && burstSize <= 1 ? movable.length : Math.max(0, movable.length - burstSize));
    burstSize = 0;
  }

  /** Returns the samples to write: the new one, after any that moved. Together they cover every second they held. */
  function place(reading, at) {
    settleEarlierArrivals(at);
    const last = lastSecond();
    anchor ??= { at, second: Math.max(Math.floor(at / 1000), last + 1) };
    const position = anchor.second + (at - anchor.at) / 1000;

    let second = Math.max(Math.round(position), last + 1);
    let moved = [];
    if (Math.round(position) <= last && hasRoom()) {
      moved = moveBack();
      second = last;
    } else if (second - position > MAX_LEAD_SECONDS) {
      return [];
    }

    const sample = { ...reading, second };
    movable.push(sample);
    burstSize += 1;
    if (!hasRoom()) settle();
    return [...moved, sample];
  }

  /** Nothing that a new link brings can belong to the time before it was made. */
  function startLink(at) {
    settle();
    anchor = null;
    settledThrough = Math.max(settledThrough, Math.floor(at / 1000) - 1);
  }

  return { place, startLink, settleAll: () => settle(), settledThrough: () => settledThrough };
}
