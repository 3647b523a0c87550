/** Readings are not held up for longer than this while the phone is awake: by then the link counts as silent. */
export const BACKLOG_WAIT_MS = 15_000;

const CAUGHT_UP_MS = 750;
// One missed reading does not make a stream unsteady.
const STEADY_WITHIN_MS = 1500;

/**
 * Tells whether a backlog may still be on its way. Gives a function to call with each reading's arrival time, and with
 * how much time no reading accounts for. It returns true when no time is missing, or when the missing time has stayed
 * the same for so long that no backlog is coming.
 */
export function createBacklogWatch() {
  let steady = { since: 0, unaccounted: 0 };
  return (at, unaccounted) => {
    if (Math.abs(unaccounted - steady.unaccounted) > STEADY_WITHIN_MS) steady = { since: at, unaccounted };
    return unaccounted <= CAUGHT_UP_MS || at - steady.since >= BACKLOG_WAIT_MS;
  };
}
