import { breakSecondsAfter } from '../sessionEnd';
import { fileAfter } from './filing';
import { JITTER_MS, SECOND_MS, createPace } from './pace';

// Readings that come sooner than this share of the sensor's period are catching up.
const CATCHING_UP = 0.96;
const PLAINLY_FAST_MS = 850;
// A backlog whose readings would be further apart than this has lost some.
const SLOWEST_MS = 1250;
// A sensor's own clock may leave this share of a whole backlog's time empty.
const DRIFT = 0.025;
// How many later readings a run waits for: a few, and more for each second that is empty before it.
const PATIENCE = { least: 8, perEmptySecond: 25, most: 600 };

const toSample = ({ reading, second }) => ({ ...reading, second });

/**
 * Works out when each reading was measured, and gives it a second. Times are milliseconds from the session's start.
 *
 * A reading was measured no later than it arrived, and a period before the next one. So one that comes early shows that
 * those before it were late, and joins them in a *run*. A run that is later than jitter explains is a backlog. It is
 * *settled*, spread over the time that it missed, once later readings have come on time for long enough.
 *
 * Until then every reading still has a second, so that it can be stored: that of its arrival, or in a backlog the next
 * free one. This moves a reading only a few times, however long the backlog. `onSettled` gets each sample once, in order.
 */
export function createSampler({ lastSecond, onSettled }) {
  const pace = createPace();
  let settled = { number: -1, time: -SECOND_MS / 2, second: -1, lastValid: -1 };
  const pending = [];
  // The pending entries in order, as `{ count, arrival, lateBy }`, with the arrival of a run's last reading.
  const runs = [];
  // The numbers of the pending entries that still stand where they arrived.
  let unmoved = [];
  let changedFrom = Infinity;

  const newest = () => pending.at(-1) ?? settled;
  const indexOf = (number) => number - settled.number - 1;
  const isBacklog = (run) => run.lateBy > JITTER_MS;
  /** How much later a reading came than one that arrived `count` readings after it allows. */
  const overlapOf = (arrival, laterArrival, count) => arrival - (laterArrival - count * pace.period() * CATCHING_UP);
  // A sensor that seems only a little fast may not be, and must then lose nothing.
  const nextInLine = (before, { arrival }) =>
    Math.min(arrival, before.time + (pace.period() < PLAINLY_FAST_MS ? pace.period() : SECOND_MS));

  function file(entry, before) {
    const { second, isKept } = entry;
    fileAfter(before, entry, lastSecond);
    const hasChanged = entry.isKept !== isKept || (isKept && entry.second !== second);
    if (hasChanged) changedFrom = Math.min(changedFrom, before.second + 1, isKept ? second : Infinity);
  }

  function fileFrom(index, timeOf = (_, entry) => entry.time) {
    for (let at = index; at < pending.length; at++) {
      const before = pending[at - 1] ?? settled;
      pending[at].time = timeOf(before, pending[at]);
      file(pending[at], before);
    }
  }

  function joinRuns(arrival) {
    const run = { count: 1, arrival, lateBy: 0 };
    while (runs.length > 0) {
      const before = runs.at(-1);
      const overlap = overlapOf(before.arrival, arrival, run.count);
      const lateBy = before.lateBy + overlap;
      // What came on time, but for jitter, is no part of the backlog after it.
      if (overlap <= 0 || (isBacklog(run) && lateBy <= JITTER_MS)) break;
      run.count += runs.pop().count;
      run.lateBy = Math.max(run.lateBy, lateBy);
    }
    runs.push(run);
    return run;
  }

  /** Whether the newest reading shows that it, or one in its run that has not moved yet, belongs to a backlog. */
  function showsBacklog(run) {
    const { number, arrival } = newest();
    const oldest = unmoved[unmoved.findLastIndex((one) => one <= number - run.count) + 1];
    const earlier = Math.min(oldest, number - 1);
    return overlapOf(pending[indexOf(earlier)].arrival, arrival, number - earlier) > JITTER_MS;
  }

  /** To move readings again it reaches twice as far back, so that a backlog that is found out bit by bit costs little. */
  function closeUp(run) {
    const end = newest().number + 1;
    const before = unmoved.length;
    let from = end;
    while (unmoved.at(-1) >= end - run.count) from = unmoved.pop();
    const reach = end - from > before - unmoved.length ? from - (end - from) : from;
    while (unmoved.at(-1) >= reach) from = unmoved.pop();
    fileFrom(indexOf(from), nextInLine);
  }

  /** The first of the readings that end the oldest run on time. */
  function endOfBacklog({ count, arrival }) {
    let at = count - 1;
    while (at > 0 && overlapOf(pending[at - 1].arrival, arrival, count - at) <= JITTER_MS) at -= 1;
    return pending[at];
  }

  /** A backlog that lost readings ends where it arrived, unless it `isCutShort`: then the lost ones were its last. */
  function timingOf(run, isCutShort) {
    if (!isBacklog(run)) return (_, { arrival }) => arrival;
    const end = endOfBacklog(run);
    const count = end.number - settled.number;
    const span = end.arrival - settled.time;
    const empty = span - count * SECOND_MS;
    const mayGoOn = isCutShort && count === run.count && empty < breakSecondsAfter(settled.lastValid) * SECOND_MS;
    if (mayGoOn && empty > Math.max(SECOND_MS, span * DRIFT)) return nextInLine;
    const spacing = span <= JITTER_MS + count * SLOWEST_MS ? span / count : SECOND_MS;
    return (_, { arrival, number }) =>
      number > end.number ? arrival : Math.min(arrival, end.arrival - (end.number - number) * spacing);
  }

  function settleOldestRun(isCutShort = false) {
    const run = runs.shift();
    const timeOf = timingOf(run, isCutShort);
    for (const entry of pending.splice(0, run.count)) {
      entry.time = timeOf(settled, entry);
      file(entry, settled);
      if (settled.reading) pace.learn(entry.time - settled.time);
      settled = entry;
      if (entry.isKept) onSettled(toSample(entry));
    }
  }

  function isRipe(run) {
    if (overlapOf(settled.time, run.arrival, run.count) >= 0) return true;
    const emptySeconds = Math.max(0, run.arrival - settled.time - run.count * pace.period()) / SECOND_MS;
    const later = pending.length - run.count - runs.at(-1).count;
    return later >= Math.min(PATIENCE.most, PATIENCE.least + emptySeconds * PATIENCE.perEmptySecond);
  }

  function settleRipeRuns() {
    const before = settled;
    while (runs.length > 0 && isRipe(runs[0])) settleOldestRun();
    if (settled === before) return;
    unmoved = unmoved.filter((number) => number > settled.number);
    fileFrom(0);
  }

  function settleAll() {
    while (runs.length > 0) settleOldestRun(runs.length === 1);
    unmoved = [];
  }

  return {
    add(reading, arrival) {
      const entry = { reading, arrival, time: arrival, number: newest().number + 1, isKept: false };
      pending.push(entry);
      unmoved.push(entry.number);
      const run = joinRuns(arrival);
      if (isBacklog(run) && showsBacklog(run)) closeUp(run);
      else fileFrom(pending.length - 1);
      settleRipeRuns();
    },

    settleAll,

    /** Nothing that a new link brings was measured before it was made. */
    startLink(at) {
      settleAll();
      settled = { ...settled, reading: null, time: Math.max(settled.time, at - SECOND_MS / 2) };
    },

    /** The first second whose sample has come, gone or changed since the last call, or Infinity. */
    takeChangedFrom() {
      const from = changedFrom;
      changedFrom = Infinity;
      return from;
    },

    /** The samples from a second on that are not settled yet, where they stand now. */
    pendingFrom: (second) =>
      pending
        .slice(pending.findLastIndex((entry) => entry.second < second) + 1)
        .filter(({ isKept }) => isKept)
        .map(toSample),

    lastValidSecond: () => newest().lastValid,
    newestSecond: () => newest().second,
    settledSecond: () => settled.second,

    /** How much of the time up to `at` no reading accounts for. A backlog may yet come for it. */
    unaccountedFor: (at) => at - settled.time - pending.length * pace.period(),
  };
}
