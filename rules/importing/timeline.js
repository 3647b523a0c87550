import { secondsInDay } from 'date-fns/constants';

// Far less than any clock change.
const CLOSE_SECONDS = 300;

/** A run's rows, each with what the file's clock `shown` as seconds since 1970. */
export function rowsOf(run, order) {
  const midnight = run.date[order] * secondsInDay;
  return run.clocks.map((clock, place) => ({ run, index: run.from + place, shown: midnight + clock, at: 0 }));
}

/**
 * Gives a function that takes a file's next rows, and gives those that are in their place, each `at` its Unix second.
 * It holds the last two back until it has seen what follows them.
 */
export function createTimeline(zoneOffsetAt) {
  const offsetAt = (unix) => zoneOffsetAt(unix * 1000) * 60;
  let last = { at: -Infinity, shown: -Infinity };
  let held = [];

  /**
   * Some files follow a clock change, and others keep counting as if there were none. So a row close to the last one
   * keeps that row's offset. Any other takes the first offset that keeps time moving forward.
   */
  function instantOf({ shown, run }) {
    if (run.offset !== null) return shown - run.offset * 60;
    const countedOn = last.at + shown - last.shown;
    if (Math.abs(shown - last.shown) <= CLOSE_SECONDS) return countedOn;
    const around = [-secondsInDay, secondsInDay].map((away) => shown - offsetAt(shown + away));
    // In an hour that comes twice both are possible. In an hour that is skipped, neither is.
    const possible = around.filter((at) => at + offsetAt(at) === shown);
    return [...possible, countedOn].find((at) => at > last.at) ?? possible[0] ?? around[0];
  }

  /** Where a row is later than the next, the `third` shows which of the two has strayed. */
  function isInPlace(row, next = row, third = next) {
    row.at = instantOf(row);
    const nextAt = instantOf(next);
    const strays = row.at < last.at || (row.at > nextAt && row.at > instantOf(third));
    if (row.at === last.at || (strays && last.at <= nextAt)) return false;
    last = row;
    return true;
  }

  return (more, isLast) => {
    const rows = held.concat(more);
    held = isLast ? [] : rows.slice(-2);
    return rows.slice(0, rows.length - held.length).filter((row, i) => isInPlace(row, rows[i + 1], rows[i + 2]));
  };
}
