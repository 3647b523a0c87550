import { JITTER_MS, SECOND_MS, createPace } from './pace';

// Readings that come sooner than this share of the sensor's period are catching up.
const CATCHING_UP = 0.96;
const PLAINLY_FAST_MS = 850;
// A backlog whose readings would be further apart than this has lost some.
const SLOWEST_MS = 1250;
// A sensor's clock can run slow, so up to this share of a backlog's time may be empty with no reading lost.
const DRIFT = 0.025;
// How many later readings must come before a run is settled: a few, plus more for each empty second before the run.
const PATIENCE = { least: 8, perEmptySecond: 25, most: 600 };
// How far a sample's second may lie after, or before, the time at which it was measured.
const MAX_LEAD_MS = 900;
const MAX_TRAIL_MS = 1250;

/**
 * Gives a reading that was measured at `time` its second. Where no reading was missed that is the next one, so that
 * jitter makes no holes. If a sensor sends more than one reading a second, the extra ones are dropped: their `reading`
 * is null.
 */
function placeAfter(before, reading, time) {
  const next = before.second + 1;
  const follows = time - before.time <= SECOND_MS + JITTER_MS && time - next * SECOND_MS <= MAX_TRAIL_MS;
  const second = follows ? next : Math.max(next, Math.floor(time / SECOND_MS));
  const isSurplus = second * SECOND_MS - time > MAX_LEAD_MS;
  return isSurplus ? { reading: null, time, second: before.second } : { reading, time, second };
}

/**
 * Works out when each reading was measured, and gives it a second. Times are milliseconds from the session's start.
 *
 * A reading was measured no later than it arrived, and one period before the next reading. So when a reading arrives
 * early, those before it must have been held up, and together they form a *run*. A run that is later than jitter can
 * explain is a backlog. Once enough later readings have come on time, the backlog is *settled*: its readings are spread
 * back over the seconds that they missed.
 *
 * `onSettled(reading, second)` gets each sample once, in order. `breakMs()` is the gap that would end the session.
 */
export function createSampler({ onSettled, breakMs }) {
  const pace = createPace();
  let settled = { time: -SECOND_MS / 2, second: -1, isLinkStart: true };
  // The readings that are not settled, as `{ reading, arrival }`.
  const pending = [];
  // The same in runs, as `{ count, arrival, lateBy }`, with the arrival of a run's last reading.
  const runs = [];

  const isBacklog = (run) => run.lateBy > JITTER_MS;
  /** How late a reading must have been, given that another one came `count` readings after it, at `laterArrival`. */
  const overlapOf = (arrival, laterArrival, count, share = CATCHING_UP) =>
    arrival - (laterArrival - count * pace.period() * share);

  function joinRuns(arrival) {
    const run = { count: 1, arrival, lateBy: 0 };
    while (runs.length > 0) {
      const before = runs.at(-1);
      const overlap = overlapOf(before.arrival, arrival, run.count);
      const lateBy = before.lateBy + overlap;
      // Readings that were on time, apart from jitter, do not join the backlog that follows them.
      const seemsOnTime = overlap <= 0 || (isBacklog(run) && lateBy <= JITTER_MS);
      // Over a long backlog, the allowance for a fast sensor would hide that the reading before it was late too.
      const wasLate = isBacklog(run) && overlapOf(before.arrival, arrival, run.count, 1) > JITTER_MS;
      if (seemsOnTime && !wasLate) break;
      run.count += runs.pop().count;
      run.lateBy = Math.max(run.lateBy, lateBy);
    }
    runs.push(run);
  }

  /**
   * Gives a function that says when each of a backlog's readings was measured. If some readings were lost, the rest are
   * placed just before the backlog's arrival. But if nothing came after the backlog, the lost readings are taken to be
   * its last, and the rest are placed at its start.
   */
  function timingOf(backlog, start, isLast) {
    // It ends with the first of the readings that came on time.
    let last = backlog.length - 1;
    while (last > 0 && overlapOf(backlog[last - 1].arrival, backlog.at(-1).arrival, backlog.length - last) <= JITTER_MS)
      last -= 1;
    const [count, end] = [last + 1, backlog[last].arrival];
    const span = end - start;
    const empty = span - count * SECOND_MS;

    if (isLast && count === backlog.length && empty > Math.max(SECOND_MS, span * DRIFT) && empty < breakMs()) {
      // A sensor that seems only a little fast may be normal, so it is given whole seconds and loses no reading.
      const period = pace.period() < PLAINLY_FAST_MS ? pace.period() : SECOND_MS;
      return (_, before) => before.time + period;
    }
    const spacing = span <= JITTER_MS + count * SLOWEST_MS ? span / count : SECOND_MS;
    return (index) => (index > last ? Infinity : end - (last - index) * spacing);
  }

  /** The places of the run that begins at `from` among the pending readings, and follows the place `before`. */
  function placeRun(run, from, before, isLast) {
    const readings = pending.slice(from, from + run.count);
    const timeOf = isBacklog(run) ? timingOf(readings, before.time, isLast) : () => Infinity;
    return readings.map(
      ({ reading, arrival }, index) => (before = placeAfter(before, reading, Math.min(arrival, timeOf(index, before)))),
    );
  }

  function settle(places) {
    pending.splice(0, places.length);
    for (const place of places) {
      pace.learn(settled.isLinkStart ? Infinity : place.time - settled.time);
      settled = place;
      if (place.reading) onSettled(place.reading, place.second);
    }
  }

  function isRipe(run) {
    if (overlapOf(settled.time, run.arrival, run.count) >= 0) return true;
    const emptySeconds = Math.max(0, run.arrival - settled.time - run.count * pace.period()) / SECOND_MS;
    const later = pending.length - run.count - runs.at(-1).count;
    return later >= Math.min(PATIENCE.most, PATIENCE.least + emptySeconds * PATIENCE.perEmptySecond);
  }

  function placeRest() {
    const places = [];
    for (const run of runs) {
      for (const place of placeRun(run, places.length, places.at(-1) ?? settled, run === runs.at(-1)))
        places.push(place);
    }
    return places;
  }

  return {
    add(reading, arrival) {
      pending.push({ reading, arrival });
      joinRuns(arrival);
      while (runs.length > 0 && isRipe(runs[0])) settle(placeRun(runs.shift(), 0, settled, false));
    },

    /** A backlog ends when its link does. Readings on a new link were all measured after that link was made. */
    changeLink(at) {
      settle(placeRest());
      runs.length = 0;
      settled = { time: Math.max(settled.time, at - SECOND_MS / 2), second: settled.second, isLinkStart: true };
    },

    /** The `{ reading, second }` of those that are not settled, if no more were to come. Asking changes nothing. */
    rest: () => placeRest().filter(({ reading }) => reading),

    /** How much of the time up to `at` no reading accounts for. A backlog may yet come for it. */
    unaccountedFor: (at) => at - settled.time - pending.length * pace.period(),
  };
}
