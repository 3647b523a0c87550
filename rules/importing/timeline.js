import { secondsInDay } from 'date-fns/constants';

// Far less than any clock change.
const CLOSE_SECONDS = 300;

/**
 * Gives a function from what a file's clock showed, row by row, to Unix seconds in the phone's zone. Some files follow
 * a clock change, and others keep counting as if there were none. So a row close to the one before it keeps that row's
 * offset. Any other row takes the first offset that keeps time moving forward.
 */
export function createInstantFinder(zoneOffsetAt) {
  const offsetAt = (unix) => zoneOffsetAt(unix * 1000) * 60;
  let [lastShown, offset] = [-Infinity, 0];

  return (shown) => {
    if (Math.abs(shown - lastShown) > CLOSE_SECONDS) {
      const around = [offsetAt(shown - secondsInDay), offsetAt(shown + secondsInDay)];
      // In an hour that comes twice both offsets are possible. In an hour that is skipped, neither is.
      const truths = around.filter((one) => offsetAt(shown - one) === one);
      const goesOn = (one) => shown - one > lastShown - offset;
      offset = [...truths, around[0]].find(goesOn) ?? truths[0] ?? around[0];
    }
    lastShown = shown;
    return shown - offset;
  };
}
